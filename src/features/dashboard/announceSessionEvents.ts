import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { getEnumLabel } from '@/domain/enumValue';
import { TRIP_CAUSE_LABELS } from '@/domain/tripCause';
import type { SessionState } from '@/session/sessionState';

function announceWarning(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  void notificationAsync(NotificationFeedbackType.Warning);
}

/** Tells a user who is not looking at the screen about a trip or a change of the link. */
export function announceSessionEvents(state: SessionState, previousState: SessionState): void {
  const { info, link, status } = state;
  if (link === 'lost' && previousState.link === 'connected') announceWarning(`Link to ${info.name} lost`);
  if (link === 'connected' && previousState.link !== 'connected') {
    AccessibilityInfo.announceForAccessibility(`Link to ${info.name} restored`);
  }
  if (status?.deviceState === 'tripped' && previousState.lastStatus?.deviceState !== 'tripped') {
    const alarmLabels = (status.alarms ?? []).map((alarm) => getEnumLabel(TRIP_CAUSE_LABELS, alarm));
    announceWarning([`${info.name} has tripped`, ...alarmLabels].join('. '));
  }
}
