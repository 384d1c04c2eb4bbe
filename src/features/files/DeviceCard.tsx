import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DEVICE_TYPE_LABELS, type DeviceIdentity } from '@/domain/device';
import { getEnumLabel } from '@/domain/enumValue';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

/** Identifies the device that a file came from. */
export function DeviceCard({ device }: { device: DeviceIdentity }): ReactElement {
  const details = [
    getEnumLabel(DEVICE_TYPE_LABELS, device.type),
    device.serial && `Serial ${device.serial}`,
    device.firmware && `Firmware ${device.firmware}`,
  ];
  return (
    <Card accessible style={styles.card}>
      <Text variant="row">{device.name}</Text>
      <Text variant="caption" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 2 } });
