import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';

import { useSession, useSessionState } from '@/session/SessionContext';
import { Banner } from '@/ui/Banner';
import { formatDuration } from '@/ui/formatTime';
import { showSuccess } from '@/ui/toast';

import { DeviceActionSheet } from '../dashboard/DeviceActionSheet';

const MAX_CLOCK_OFFSET_MS = 120_000;

/** Offers to set the device's clock when it is more than 2 minutes from the phone's. */
export function ClockBanner(): ReactElement {
  const session = useSession();
  const { name, clockOffsetMs } = useSessionState((state) => state.info);
  const [isConfirming, setIsConfirming] = useState(false);
  const offsetText = `${formatDuration(Math.abs(clockOffsetMs) / 1000)} ${clockOffsetMs > 0 ? 'ahead' : 'behind'}`;

  async function setClock(): Promise<void> {
    await session.synchronizeClock();
    showSuccess('Clock set', name);
  }

  return (
    <>
      {Math.abs(clockOffsetMs) > MAX_CLOCK_OFFSET_MS && (
        <Banner
          icon={Clock}
          title={`Device clock is ${offsetText}`}
          message="Its records carry that time."
          action={{ label: 'Set clock', onPress: () => setIsConfirming(true) }}
        />
      )}
      {isConfirming && (
        <DeviceActionSheet
          title={`Set the clock of ${name}?`}
          message="It gets this phone’s date and time. Stored events keep the times that they have. The clock cannot be set during a recording."
          confirmLabel="Set clock"
          requiresPassword
          onConfirm={setClock}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
