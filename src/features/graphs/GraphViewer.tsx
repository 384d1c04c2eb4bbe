import type { ReactElement } from 'react';

import type { Recording } from '@/domain/recording';
import { Screen } from '@/ui/Screen';

import { DeviceCard } from '../files/DeviceCard';
import { AnalyzedRecordingView } from './AnalyzedRecordingView';

/** The read-only viewer of a graph file. */
export function GraphViewer({ recording, name }: { recording: Recording; name: string }): ReactElement {
  return (
    <Screen isScrollable={false}>
      <AnalyzedRecordingView
        recording={recording}
        name={name}
        below={recording.device && <DeviceCard device={recording.device} />}
      />
    </Screen>
  );
}
