import { use, type ReactElement } from 'react';

import { SessionContext, useSessionState } from '@/session/SessionContext';
import { useActiveSession } from '@/session/SessionManagerProvider';
import { Header, type HeaderProps } from '@/ui/Header';
import { MAX_HEADER_FONT_SCALE, Text } from '@/ui/Text';
import { createStyles, SPACING } from '@/ui/theme';

import { DeviceStatusRows } from './DeviceStatusRows';

interface AppHeaderProps extends HeaderProps {
  /** False leaves the height of the alarm row to a chart. */
  showsAlarms?: boolean;
}

function ConnectedDeviceName(): ReactElement {
  const styles = useStyles();
  const name = useSessionState((state) => state.info.name);
  return (
    <Text variant="caption" color="onHeaderSecondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} style={styles.name}>
      {'Connected device: '}
      <Text variant="captionStrong" color="onHeader" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {name}
      </Text>
    </Text>
  );
}

/**
 * A header with its own title. While a session is active, it adds the device state, the link and Stop. Outside /device
 * the title can be about another device, so it also names the one that Stop is sent to.
 */
export function AppHeader({ children, showsAlarms, ...headerProps }: AppHeaderProps): ReactElement {
  const session = useActiveSession();
  const isOutsideDeviceRoute = use(SessionContext) === null;
  return (
    <Header {...headerProps}>
      {session && (
        <SessionContext value={session}>
          {isOutsideDeviceRoute && <ConnectedDeviceName />}
          <DeviceStatusRows showsLink showsAlarms={showsAlarms} />
        </SessionContext>
      )}
      {children}
    </Header>
  );
}

const useStyles = createStyles(({ colors }) => ({
  name: { marginTop: SPACING.sm, paddingTop: SPACING.sm, borderTopWidth: 1, borderColor: colors.headerControl },
}));
