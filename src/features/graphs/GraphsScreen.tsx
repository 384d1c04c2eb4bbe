import { useState, type ReactElement } from 'react';

import { useSessionState } from '@/session/SessionContext';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { useKeepAwakeWhile } from '@/ui/useKeepAwakeWhile';

import { DeviceScreen } from '../dashboard/DeviceScreen';
import { LiveScreen } from './live/LiveScreen';
import { TripsPanel } from './trips/TripsPanel';

const MODE_OPTIONS = [
  { value: 'pre_trip', label: 'Pre-trip' },
  { value: 'live', label: 'Live' },
] as const;

type Mode = (typeof MODE_OPTIONS)[number]['value'];

export function GraphsScreen(): ReactElement {
  const [mode, setMode] = useState<Mode>('pre_trip');
  const [wasLiveOpened, setWasLiveOpened] = useState(false);
  const isDisconnected = useSessionState((state) => state.link === 'disconnected');
  // The collection continues on Pre-trip and on other tabs, and a locked screen would interrupt it.
  useKeepAwakeWhile(wasLiveOpened && !isDisconnected);

  function selectMode(nextMode: Mode): void {
    setMode(nextMode);
    if (nextMode === 'live') setWasLiveOpened(true);
  }

  // It scrolls with each panel, because a small phone has no height to spare above a chart.
  const modeSelector = <SegmentedControl label="Graph" options={MODE_OPTIONS} value={mode} onChange={selectMode} />;
  if (mode === 'live') return <LiveScreen modeSelector={modeSelector} />;
  return (
    <DeviceScreen isScrollable={false}>
      <TripsPanel modeSelector={modeSelector} />
    </DeviceScreen>
  );
}
