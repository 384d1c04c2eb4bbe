import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getEnumLabel, isUnknownEnumValue } from '@/domain/enumValue';
import type { LoggingChannel, LoggingConfig } from '@/domain/logging';
import { useSessionState } from '@/session/SessionContext';
import type { SessionState } from '@/session/sessionState';
import { CardGroup } from '@/ui/Card';
import { formatQuantity } from '@/ui/formatNumber';
import { ListRow } from '@/ui/ListRow';
import { SectionTitle } from '@/ui/SectionTitle';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import { INTERVAL_HINT, IntervalSheet } from './IntervalSheet';
import type { Logger } from './logger';
import { RECORDING_REASON } from './loggerAvailability';
import { LOGGING_CHANNELS, STOP_MODE_EFFECTS, STOP_MODE_LABELS } from './loggingTexts';

const STOP_MODE_OPTIONS = [
  { value: 'manual', label: STOP_MODE_LABELS.manual },
  { value: 'full', label: STOP_MODE_LABELS.full },
] as const;

function getUnmeasuredChannels({ lastStatus }: SessionState): LoggingChannel[] {
  return LOGGING_CHANNELS.filter(({ keys }) => keys.every((key) => lastStatus?.[key] === null)).map(
    ({ channel }) => channel,
  );
}

/** While the device records, it shows the parameters in use and keeps any edits for later. */
export function LoggingParameterForm({ logger, config }: { logger: Logger; config: LoggingConfig }): ReactElement {
  const edits = useStore(logger.store, (state) => state.edits);
  const isReadOnly = useSessionState((state) => state.info.isReadOnly);
  const unmeasuredChannels = useSessionState(useShallow(getUnmeasuredChannels));
  const [isEditingInterval, setIsEditingInterval] = useState(false);
  const isRecording = config.state === 'recording';
  const isDisabled = isRecording || isReadOnly;
  const { intervalS, channels, stopMode } = isRecording ? config : { ...config, ...edits };
  const isIntervalEdited = intervalS !== config.intervalS;

  function describeChannel(channel: LoggingChannel, names: string): string {
    const isOnDevice = config.channels.includes(channel);
    if (channels.includes(channel) !== isOnDevice) return `${names} · Device has ${isOnDevice ? 'On' : 'Off'}`;
    return unmeasuredChannels.includes(channel) ? 'Not measured by this device' : names;
  }

  function setChannel(channel: LoggingChannel, isOn: boolean): void {
    logger.editParameters({ channels: isOn ? [...channels, channel] : channels.filter((other) => other !== channel) });
  }

  return (
    <>
      <View>
        {isRecording && <SectionTitle title={RECORDING_REASON} />}
        <CardGroup>
          <ListRow
            title="Interval"
            subtitle={isIntervalEdited ? `Device has ${formatQuantity(config.intervalS, 's')}` : INTERVAL_HINT}
            accessibilityLabel={`Interval: ${intervalS} s`}
            trailing={
              <Text variant="row" color={isIntervalEdited ? 'accent' : 'text'} isTabular>
                {formatQuantity(intervalS, 's')}
              </Text>
            }
            hasChevron
            isDisabled={isDisabled}
            onPress={() => setIsEditingInterval(true)}
          />
          {LOGGING_CHANNELS.map(({ channel, label, names }) => (
            <SwitchRow
              key={channel}
              title={label}
              subtitle={describeChannel(channel, names)}
              value={channels.includes(channel)}
              isDisabled={isDisabled}
              onChange={(isOn) => setChannel(channel, isOn)}
            />
          ))}
        </CardGroup>
      </View>
      <View>
        <SectionTitle title="End the recording" />
        <SegmentedControl
          label="End the recording"
          options={STOP_MODE_OPTIONS}
          value={stopMode}
          isDisabled={isDisabled}
          onChange={(value) => {
            if (!isUnknownEnumValue(value)) logger.editParameters({ stopMode: value });
          }}
        />
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {getEnumLabel(STOP_MODE_EFFECTS, stopMode)}
        </Text>
      </View>
      {isEditingInterval && (
        <IntervalSheet
          initialIntervalS={intervalS}
          onChange={(value) => logger.editParameters({ intervalS: value })}
          onClose={() => setIsEditingInterval(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm } });
