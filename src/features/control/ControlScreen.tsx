import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CONTROL_ACTION_LABELS, type ControlAction } from '@/domain/control';
import { DeviceScreen } from '@/features/dashboard/DeviceScreen';
import { CurrentTripLink } from '@/features/graphs/trips/CurrentTripLink';
import { getControlDisabledReason } from '@/session/controlAvailability';
import { useSessionState } from '@/session/SessionContext';
import { Button } from '@/ui/Button';
import { Card, CardGroup } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { SPACING, type Tone } from '@/ui/theme';

import { ControlSheet } from './ControlSheet';
import { CONTROL_TEXTS } from './controlTexts';
import { StateSummary } from './StateSummary';

interface CommandAppearance {
  action: ControlAction;
  icon: LucideIcon;
  tone: Tone;
}

/** The order is fixed, so that a change of state never puts another command under the user's finger. */
const LISTED_COMMANDS: CommandAppearance[] = [
  { action: 'start', icon: Play, tone: 'success' },
  { action: 'start_with_delay', icon: Timer, tone: 'warning' },
  { action: 'reset_trip', icon: RotateCcw, tone: 'accent' },
  { action: 'block', icon: Lock, tone: 'neutral' },
  { action: 'unblock', icon: LockOpen, tone: 'neutral' },
];

function CommandRow({ action, icon, tone, onPress }: CommandAppearance & { onPress: () => void }): ReactElement {
  const disabledReason = useSessionState((state) => getControlDisabledReason(state, action));
  return (
    <ListRow
      title={CONTROL_ACTION_LABELS[action]}
      subtitle={disabledReason ?? CONTROL_TEXTS[action].summary}
      leading={<IconTile icon={icon} tone={tone} />}
      isDisabled={disabledReason !== null}
      hasChevron
      onPress={onPress}
    />
  );
}

export function ControlScreen(): ReactElement {
  const stopDisabledReason = useSessionState((state) => getControlDisabledReason(state, 'stop'));
  const [confirmingAction, setConfirmingAction] = useState<ControlAction | null>(null);
  const stopCaption = stopDisabledReason ?? CONTROL_TEXTS.stop.summary;
  return (
    <DeviceScreen>
      <Card style={styles.stateCard}>
        <StateSummary />
        <Button
          label="Stop"
          icon={Square}
          variant={stopDisabledReason === null ? 'danger' : 'secondary'}
          isDisabled={stopDisabledReason !== null}
          accessibilityHint={stopCaption}
          onPress={() => setConfirmingAction('stop')}
        />
        <Text variant="caption" color="textSecondary" align="center" style={styles.stopCaption}>
          {stopCaption}
        </Text>
        <CurrentTripLink />
      </Card>
      <CardGroup>
        {LISTED_COMMANDS.map((command) => (
          <CommandRow key={command.action} {...command} onPress={() => setConfirmingAction(command.action)} />
        ))}
      </CardGroup>
      {confirmingAction && (
        <ControlSheet key={confirmingAction} action={confirmingAction} onClose={() => setConfirmingAction(null)} />
      )}
    </DeviceScreen>
  );
}

const styles = StyleSheet.create({
  stateCard: { gap: SPACING.lg, paddingTop: SPACING.lg },
  stopCaption: { marginTop: -SPACING.sm },
});
