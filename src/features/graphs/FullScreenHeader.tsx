import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SessionContext, useSessionState } from '@/session/SessionContext';
import { useActiveSession } from '@/session/SessionManagerProvider';
import { Header } from '@/ui/Header';
import { SPACING } from '@/ui/theme';

import { HeaderStopButton } from '../control/HeaderStopButton';
import { AppHeader } from '../dashboard/AppHeader';
import { describeExpectedStart } from '../dashboard/describePendingStart';
import { DeviceStateBadge } from '../dashboard/DeviceStateBadge';
import { LinkBadge } from '../dashboard/LinkBadge';
import { useIsStartOverdue } from '../dashboard/useIsStartOverdue';

/** The width, at a font scale of 1, that holds a title, the longest state, the link and Stop. */
const MIN_SINGLE_ROW_WIDTH = 560;

interface FullScreenHeaderProps {
  title: string;
  onBack: () => void;
}

function SingleRowHeader(props: FullScreenHeaderProps): ReactElement {
  const deviceState = useSessionState((state) => state.status?.deviceState ?? null);
  const deviceName = useSessionState((state) => state.info.name);
  const isStartOverdue = useIsStartOverdue();
  const startText = useSessionState(
    ({ pendingStart }) => pendingStart && describeExpectedStart(pendingStart, isStartOverdue),
  );
  return (
    <Header
      {...props}
      subtitle={[`Connected device: ${deviceName}`, startText].filter(Boolean).join(' · ')}
      action={
        <View style={styles.status}>
          <DeviceStateBadge deviceState={deviceState} />
          <LinkBadge />
          <HeaderStopButton />
        </View>
      }
    />
  );
}

/** Keeps the device state, the link and Stop beside the title where they fit, which leaves the height to the chart. */
export function FullScreenHeader(props: FullScreenHeaderProps): ReactElement {
  const session = useActiveSession();
  const { width, fontScale } = useWindowDimensions();
  if (session === null || width < MIN_SINGLE_ROW_WIDTH * fontScale) return <AppHeader {...props} />;
  return (
    <SessionContext value={session}>
      <SingleRowHeader {...props} />
    </SessionContext>
  );
}

const styles = StyleSheet.create({ status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm } });
