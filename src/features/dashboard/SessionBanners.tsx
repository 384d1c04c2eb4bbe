import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_ACTION_LABELS } from '@/domain/control';
import { getEnumLabel } from '@/domain/enumValue';
import type { LinkErrorCode } from '@/domain/linkError';
import { DEVICE_STATE_LABELS } from '@/domain/status';
import { MAX_RECONNECT_ATTEMPTS } from '@/session/reconnect';
import { useSession, useSessionState } from '@/session/SessionContext';
import type { SessionState, UnknownOutcome } from '@/session/sessionState';
import { Banner } from '@/ui/Banner';
import { formatTimeWithSeconds } from '@/ui/formatTime';
import { SPACING } from '@/ui/theme';

import { useIsStartOverdue } from './useIsStartOverdue';

const RECONNECT_ADVICE: Partial<Record<LinkErrorCode, string>> = {
  bluetooth_off: 'Switch Bluetooth on.',
  permission_denied: 'Allow Bluetooth for this app in Settings.',
  different_device: 'A device with another serial number answered.',
};

function getHazardText({ lastStatus, pendingStart, isStartUnconfirmed }: SessionState, isOverdue: boolean): string {
  if (lastStatus?.deviceState === 'running') return 'The motor may still be running.';
  if (pendingStart !== null && !isOverdue) return 'The motor will start without the link.';
  return isOverdue || isStartUnconfirmed ? 'The motor may have started.' : 'The motor’s state is unknown.';
}

function LinkBanner(): ReactElement {
  const session = useSession();
  const link = useSessionState((state) => state.link);
  const reconnectAttempt = useSessionState((state) => state.reconnectAttempt);
  const linkErrorCode = useSessionState((state) => state.linkErrorCode);
  const isStartOverdue = useIsStartOverdue();
  const hazardText = useSessionState((state) => getHazardText(state, isStartOverdue));

  if (link === 'disconnected') {
    const advice = (linkErrorCode && RECONNECT_ADVICE[linkErrorCode]) ?? 'Check that the device has power.';
    const action = { label: 'Reconnect', onPress: () => session.reconnect() };
    return (
      <Banner icon={BluetoothOff} title="Could not reconnect" message={`${hazardText} ${advice}`} action={action} />
    );
  }
  const title =
    link === 'lost'
      ? `Reconnecting, attempt\u00A0${reconnectAttempt}\u00A0of\u00A0${MAX_RECONNECT_ATTEMPTS}`
      : 'Reconnecting';
  return <Banner icon={RefreshCw} title={title} message={`${hazardText} Move closer.`} />;
}

function describeUnknownOutcome({ nextStatus }: UnknownOutcome): string {
  if (nextStatus === null) return 'The outcome is unknown. The command was not sent again.';
  const stateLabel = getEnumLabel(DEVICE_STATE_LABELS, nextStatus.deviceState);
  return `At ${formatTimeWithSeconds(nextStatus.at)} the device reported: ${stateLabel}.`;
}

/** Problems of the link and of the last command. Every connected screen shows them above its content. */
export function SessionBanners({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const session = useSession();
  const isLinkDown = useSessionState((state) => state.link !== 'connected');
  const hasCommunicationErrors = useSessionState((state) => state.hasCommunicationErrors);
  const unknownOutcome = useSessionState((state) => state.unknownOutcome);
  if (!isLinkDown && !hasCommunicationErrors && unknownOutcome === null) return null;

  return (
    <View style={[styles.banners, style]}>
      {isLinkDown && <LinkBanner />}
      {hasCommunicationErrors && (
        <Banner title="Communication errors" message="Data is arriving damaged. Move closer to the device." />
      )}
      {unknownOutcome && (
        <Banner
          title={`No answer to ${CONTROL_ACTION_LABELS[unknownOutcome.action]}`}
          message={describeUnknownOutcome(unknownOutcome)}
          action={{ label: 'OK', onPress: () => session.dismissUnknownOutcome() }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: SPACING.sm } });
