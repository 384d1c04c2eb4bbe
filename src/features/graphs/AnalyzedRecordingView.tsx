import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement, ReactNode } from 'react';

import type { Recording } from '@/domain/recording';
import { ButtonRow } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { formatCount } from '@/ui/formatNumber';

import { ComtradeExportButton } from './ComtradeExportButton';
import { FindingCard } from './finding/FindingCard';
import { FullScreenHeader } from './FullScreenHeader';
import { RecordingView } from './RecordingView';
import { useAnalysis } from './useAnalysis';

interface AnalyzedRecordingViewProps {
  recording: Recording;
  /** The title of the full screen, and the name of the export. */
  name: string;
  /** A button beside the export. */
  action?: ReactNode;
  below?: ReactNode;
}

/** A complete recording with its finding and its export, for a trip and for a graph file. */
export function AnalyzedRecordingView({ recording, name, action, below }: AnalyzedRecordingViewProps): ReactElement {
  const analysis = useAnalysis(recording);
  const sampleCount = recording.timesS.length;
  if (analysis === null) {
    return (
      <EmptyState icon={ScanSearch} title="Checking the graph" message={formatCount(sampleCount, 'sample')} isBusy />
    );
  }

  const { finding, rmsRecording } = analysis;
  return (
    <RecordingView
      recording={recording}
      rmsRecording={rmsRecording}
      shadedInterval={finding?.interval}
      above={finding && <FindingCard finding={finding} deviceCause={recording.trip?.cause ?? null} />}
      below={
        <>
          <ButtonRow>
            {sampleCount > 0 && <ComtradeExportButton recording={recording} name={name} />}
            {action}
          </ButtonRow>
          {below}
        </>
      }
      renderFullScreenHeader={(exitFullScreen) => <FullScreenHeader title={name} onBack={exitFullScreen} />}
    />
  );
}
