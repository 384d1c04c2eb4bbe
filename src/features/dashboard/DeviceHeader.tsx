import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { DEVICE_TYPE_LABELS } from '@/domain/device';
import { getEnumLabel } from '@/domain/enumValue';
import { useSessionState } from '@/session/SessionContext';
import { Header } from '@/ui/Header';
import { useIsNarrowWindow } from '@/ui/useIsNarrowWindow';

import { DeviceStatusRows } from './DeviceStatusRows';
import { LinkBadge } from './LinkBadge';

/** The header of a dashboard tab. Its back button leaves the device. */
export function DeviceHeader(): ReactElement {
  const router = useRouter();
  const { name, type, firmware } = useSessionState((state) => state.info);
  const firmwarePrefix = useIsNarrowWindow() ? 'v' : 'Firmware\u00A0';
  return (
    <Header
      title={name}
      subtitle={`${getEnumLabel(DEVICE_TYPE_LABELS, type)} · ${firmwarePrefix}${firmware}`}
      onBack={() => router.dismissTo('/')}
      action={<LinkBadge />}
    >
      <DeviceStatusRows showsLink={false} />
    </Header>
  );
}
