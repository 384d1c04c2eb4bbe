import { useState, type ReactElement } from 'react';

import { useSessionState } from '@/session/SessionContext';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { useIsShortWindow } from '@/ui/useIsShortWindow';
import { useKeepAwakeWhile } from '@/ui/useKeepAwakeWhile';

import { DeviceScreen } from '../dashboard/DeviceScreen';
import { LivePanel } from './live/LivePanel';
import { LiveSaveButton } from './live/LiveSaveButton';
import { useSaveLiveGraph } from './live/useSaveLiveGraph';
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
  const saver = useSaveLiveGraph();
  // In a short window a footer would take the chart's height, so Save moves to the top row.
  const isShortWindow = useIsShortWindow();
  // The collection continues on Pre-trip and on other tabs, and a locked screen would interrupt it.
  useKeepAwakeWhile(wasLiveOpened && !isDisconnected);

  function selectMode(nextMode: Mode): void {
    setMode(nextMode);
    if (nextMode === 'live') setWasLiveOpened(true);
  }

  // It scrolls with each panel, because a small phone has no height to spare above a chart.
  const modeSelector = <SegmentedControl label="Graph" options={MODE_OPTIONS} value={mode} onChange={selectMode} />;
  return (
    <DeviceScreen isScrollable={false} footer={mode === 'live' && !isShortWindow && <LiveSaveButton saver={saver} />}>
      {mode === 'live' ? (
        <LivePanel modeSelector={modeSelector} saver={saver} showsSaveButton={isShortWindow} />
      ) : (
        <TripsPanel modeSelector={modeSelector} />
      )}
    </DeviceScreen>
  );
}
