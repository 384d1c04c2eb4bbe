import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useSession } from '@/session/SessionContext';

import { DeviceTrips } from './deviceTrips';

const DeviceTripsContext = createContext<DeviceTrips | null>(null);

export function TripsProvider({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const [deviceTrips] = useState(() => new DeviceTrips(session));
  useEffect(() => deviceTrips.start(), [deviceTrips]);
  return <DeviceTripsContext value={deviceTrips}>{children}</DeviceTripsContext>;
}

export function useDeviceTrips(): DeviceTrips {
  const deviceTrips = use(DeviceTripsContext);
  if (deviceTrips === null) throw new Error('useDeviceTrips was called outside TripsProvider');
  return deviceTrips;
}
