import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardGroup } from '@/ui/Card';
import { SectionTitle } from '@/ui/SectionTitle';
import { SwitchRow } from '@/ui/SwitchRow';

import type { SectionProps } from './sectionProps';

const ADAPTER_FAULTS = [
  { state: 'off', title: 'Bluetooth off' },
  { state: 'unauthorized', title: 'Permission denied' },
  { state: 'unsupported', title: 'Bluetooth unsupported' },
] as const;

export function PhoneSection({ simulator, applyChange }: SectionProps): ReactElement {
  return (
    <View>
      <SectionTitle title="Phone" />
      <CardGroup>
        {ADAPTER_FAULTS.map(({ state, title }) => (
          <SwitchRow
            key={state}
            title={title}
            value={simulator.adapter.state === state}
            onChange={(isOn) => applyChange(({ adapter }) => adapter.setState(isOn ? state : 'on'))}
          />
        ))}
        <SwitchRow
          title="Location off"
          value={!simulator.adapter.isLocationOn}
          onChange={(isOff) => applyChange(({ adapter }) => (adapter.isLocationOn = !isOff))}
        />
        <SwitchRow
          title="No devices"
          value={!simulator.adapter.findsDevices}
          onChange={(isEmpty) => applyChange(({ adapter }) => (adapter.findsDevices = !isEmpty))}
        />
      </CardGroup>
    </View>
  );
}
