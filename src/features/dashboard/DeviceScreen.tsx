import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CONTENT_PADDING, Screen } from '@/ui/Screen';

import { DeviceHeader } from './DeviceHeader';
import { SessionBanners } from './SessionBanners';

/** A `Screen` under /device, with the session's banners. A screen with its own title passes an `AppHeader`. */
export function DeviceScreen({
  header = <DeviceHeader />,
  isScrollable = true,
  children,
  ...screenProps
}: ComponentProps<typeof Screen>): ReactElement {
  return (
    <Screen header={header} isScrollable={isScrollable} {...screenProps}>
      <SessionBanners style={!isScrollable && styles.fixedBanners} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ fixedBanners: { ...CONTENT_PADDING, paddingBottom: 0 } });
