import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';

import { useSessionState } from '@/session/SessionContext';
import { Button } from '@/ui/Button';

/** Links to the graph of the current trip while the device is tripped, and otherwise shows nothing. */
export function CurrentTripLink(): ReactElement | null {
  // The last status keeps the link, and the controls below it, in place while the status is stale.
  const isTripped = useSessionState((state) => state.lastStatus?.deviceState === 'tripped');
  if (!isTripped) return null;
  return (
    <Button
      label="Open trip graph"
      icon={ChartLine}
      variant="secondary"
      onPress={() => router.navigate('/device/trips/current')}
    />
  );
}
