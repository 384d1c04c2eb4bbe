import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DEVICE_STATE_LABELS } from '@/domain/status';
import { TRIP_CAUSE_LABELS } from '@/domain/tripCause';
import { CardGroup } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { ListRow } from '@/ui/ListRow';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import type { SimulatedDevice } from '../simulator/simulatedDevice';
import type { SectionProps } from './sectionProps';

export function DeviceSection({ simulator, applyChange }: SectionProps): ReactElement {
  const [device, setDevice] = useState(simulator.link.connectedDevice ?? simulator.device);
  return (
    <>
      <View role="radiogroup" aria-label="Device" style={styles.chips}>
        {simulator.devices.map((option) => (
          <Chip
            key={option.id}
            label={option.config.name}
            isSelected={option === device}
            onPress={() => setDevice(option)}
          />
        ))}
      </View>
      <CardGroup>
        <ListRow title="Password" trailing={<Text variant="valueSmall">{device.config.password}</Text>} />
        <ListRow title="State" trailing={<Text color="textSecondary">{describeState(device)}</Text>} />
        {device === simulator.link.connectedDevice ? (
          <ListRow
            title="Trip now"
            subtitle="By a lost phase. Disconnect first for an overnight trip"
            hasChevron
            onPress={() => applyChange(() => device.tripNow())}
          />
        ) : (
          <ListRow
            title="Trip overnight"
            subtitle="Tripped by a lost phase at 02:14"
            hasChevron
            onPress={() => applyChange(() => device.tripOvernight())}
          />
        )}
        <SwitchRow
          title="Device off"
          subtitle="The motor stops and the device goes silent"
          value={!device.isPowered}
          onChange={(isOff) => applyChange(() => device.setPowered(!isOff))}
        />
        <SwitchRow
          title="Out of range"
          subtitle="Silent, but the motor carries on"
          value={!device.isInRange}
          onChange={(isOutOfRange) => applyChange(() => device.setInRange(!isOutOfRange))}
        />
        <ListRow title="Motor fault" subtitle={describeFault(device)}>
          <View role="radiogroup" aria-label="Motor fault" style={styles.chips}>
            {[null, ...device.detectableFaults].map((fault) => (
              <Chip
                key={fault ?? 'none'}
                label={fault === null ? 'No fault' : TRIP_CAUSE_LABELS[fault]}
                isSelected={fault === device.fault}
                onPress={() => applyChange(() => device.setFault(fault))}
              />
            ))}
          </View>
        </ListRow>
      </CardGroup>
    </>
  );
}

function describeState(device: SimulatedDevice): string {
  return device.isPowered ? DEVICE_STATE_LABELS[device.getStatus().deviceState] : 'Off';
}

function describeFault(device: SimulatedDevice): string {
  const { deviceState } = device.getStatus();
  if (device.fault !== null && deviceState === 'tripped') return 'Choose No fault before you reset the trip';
  if (device.fault === 'long_start') return 'Trips at the next start';
  if (device.fault !== null && deviceState !== 'running') return 'Start the motor to see it trip';
  return 'Trips after the delay in the settings';
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm } });
