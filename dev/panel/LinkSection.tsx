import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardGroup } from '@/ui/Card';
import { formatCount } from '@/ui/formatNumber';
import { ListRow } from '@/ui/ListRow';
import { SectionTitle } from '@/ui/SectionTitle';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SwitchRow } from '@/ui/SwitchRow';

import { LINK_PRESETS, getByteRate } from '../simulator/linkPresets';
import type { SectionProps } from './sectionProps';

const PRESET_OPTIONS = [
  { value: 'slow', label: 'Slow' },
  { value: 'typical', label: 'Typical' },
  { value: 'fast', label: 'Fast' },
] as const;

/** Enough for the app's "Communication errors" warning, and too few for a lost link. */
const CORRUPT_FRAME_COUNT = 3;
const NOISY_LINK_ERROR_RATE = 0.05;

export function LinkSection({ simulator: { link, faults }, applyChange }: SectionProps): ReactElement {
  const { connectedDevice } = link;
  return (
    <View>
      <SectionTitle title="Link" />
      <CardGroup>
        <ListRow
          title="Speed"
          subtitle={`${formatCount(Math.round(getByteRate(LINK_PRESETS[link.preset])), 'byte')} a second`}
        >
          <SegmentedControl
            label="Link speed"
            options={PRESET_OPTIONS}
            value={link.preset}
            onChange={(preset) => applyChange(({ link }) => (link.preset = preset))}
          />
        </ListRow>
        <SwitchRow
          title="Corrupt frames"
          subtitle={`The next ${CORRUPT_FRAME_COUNT} frames arrive damaged`}
          value={faults.isCorruptingFrames}
          onChange={(isOn) => applyChange(() => faults.corruptNextFrames(isOn ? CORRUPT_FRAME_COUNT : 0))}
        />
        <SwitchRow
          title="Lose a response"
          subtitle="The next command runs, but its answer is lost"
          value={faults.isLosingResponse}
          onChange={(isOn) =>
            applyChange(() => (isOn ? faults.loseNextResponse('control') : faults.cancelLostResponses()))
          }
        />
        <SwitchRow
          title="Noisy link"
          subtitle="About one frame in ten is lost or damaged"
          value={faults.lossRate > 0}
          onChange={(isOn) =>
            applyChange(({ faults }) => {
              faults.lossRate = isOn ? NOISY_LINK_ERROR_RATE : 0;
              faults.corruptionRate = faults.lossRate;
            })
          }
        />
        <ListRow
          title="Drop the link"
          subtitle={connectedDevice === null ? 'No device is connected' : `Connected to ${connectedDevice.config.name}`}
          hasChevron
          isDisabled={connectedDevice === null}
          onPress={() => applyChange(() => link.dropConnection())}
        />
      </CardGroup>
    </View>
  );
}
