import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '@/ui/SegmentedControl';

import { DeviceScreen } from '../dashboard/DeviceScreen';
import { LivePanel } from './live/LivePanel';
import { TripsPanel } from './trips/TripsPanel';

const MODE_OPTIONS = [
  { value: 'pre_trip', label: 'Pre-trip' },
  { value: 'live', label: 'Live' },
] as const;

type Mode = (typeof MODE_OPTIONS)[number]['value'];

export function GraphsScreen(): ReactElement {
  const [mode, setMode] = useState<Mode>('pre_trip');
  // It scrolls with each panel, because a small phone has no height to spare above a chart.
  const modeSelector = <SegmentedControl label="Graph" options={MODE_OPTIONS} value={mode} onChange={setMode} />;
  return (
    <DeviceScreen isScrollable={false}>
      {mode === 'live' ? <LivePanel modeSelector={modeSelector} /> : <TripsPanel modeSelector={modeSelector} />}
    </DeviceScreen>
  );
}
