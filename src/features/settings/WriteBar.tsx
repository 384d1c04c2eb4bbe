import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isApplied, isRevertible } from '@/domain/settings/settingChange';
import { getWriteDisabledReason } from '@/session/controlAvailability';
import { useSessionState } from '@/session/SessionContext';
import { Button } from '@/ui/Button';
import { formatCount } from '@/ui/formatNumber';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import { describePendingProblem, getSettingsWriteDisabledReason } from './describeProblems';
import { ReviewSheet } from './ReviewSheet';
import { useDeviceSettings, useSettingsState } from './SettingsProvider';
import type { SettingsState } from './settingsState';
import { useHasShortLabels } from './useHasShortLabels';

interface Summary {
  title: string;
  detail: string;
}

/** `obstacle` is what keeps the pending edits from being written. */
function getSummary({ activeWrite, pendingValues, lastWrite }: SettingsState, obstacle: string | null): Summary {
  if (activeWrite !== null) {
    return { title: activeWrite.isInterrupted ? 'Not confirmed' : 'Writing', detail: 'Waiting for the read-back' };
  }
  if (pendingValues.size > 0) {
    return { title: formatCount(pendingValues.size, 'change'), detail: obstacle ?? 'Not on the device yet' };
  }
  if (lastWrite === null) return { title: 'No changes', detail: 'Nothing to write' };
  const notAppliedCount = lastWrite.filter((outcome) => !isApplied(outcome)).length;
  if (notAppliedCount === 0) {
    return { title: `${formatCount(lastWrite.length, 'change')} written`, detail: 'Confirmed by the device' };
  }
  return {
    title: `${notAppliedCount} of ${lastWrite.length} not applied`,
    detail: lastWrite.some(isRevertible) ? 'Revert undoes what changed' : 'As read from the device',
  };
}

/** The footer of the settings screens: the pending edits and Write, or the last write and Revert. */
export function WriteBar(): ReactElement {
  const deviceSettings = useDeviceSettings();
  const state = useSettingsState();
  const disabledReason = useSessionState(getWriteDisabledReason) ?? getSettingsWriteDisabledReason(state);
  const [isReviewing, setIsReviewing] = useState(false);
  const hasShortLabels = useHasShortLabels();
  const { activeWrite, pendingValues, lastWrite } = state;
  const problem = describePendingProblem(state);
  const { title, detail } = getSummary(state, problem === null ? disabledReason : 'Correct this first');
  const offersRevert = activeWrite === null && pendingValues.size === 0 && lastWrite?.some(isRevertible);

  function openReview(): void {
    // The old values and the contradiction check must include changes made at the device's panel.
    void deviceSettings.refreshSettings();
    setIsReviewing(true);
  }

  return (
    <>
      {problem !== null && (
        <Text role="alert" variant="captionStrong" color="danger">
          {problem}
        </Text>
      )}
      <View style={styles.bar}>
        <View accessible style={styles.summary}>
          <Text variant="row">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
        {offersRevert ? (
          <Button
            label="Revert"
            icon={Undo2}
            variant="secondary"
            accessibilityHint="Makes the previous values pending changes"
            onPress={() => deviceSettings.revertLastWrite()}
          />
        ) : (
          <Button
            label={hasShortLabels ? 'Write' : 'Write to device'}
            accessibilityLabel="Write to device"
            icon={Upload}
            isDisabled={disabledReason !== null}
            accessibilityHint={disabledReason ?? undefined}
            onPress={openReview}
          />
        )}
      </View>
      {isReviewing && <ReviewSheet onClose={() => setIsReviewing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  summary: { flex: 1 },
});
