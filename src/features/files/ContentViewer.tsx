import type { ReactElement } from 'react';

import type { FileContent } from '@/domain/fileContent';
import type { SavedFile } from '@/storage/schema';
import { Screen } from '@/ui/Screen';

import { AppHeader } from '../dashboard/AppHeader';
import { RecordingView } from '../graphs/RecordingView';
import { StatusViewer } from './StatusViewer';

interface ContentViewerProps {
  file: SavedFile;
  content: FileContent;
}

/** Selects the read-only viewer for `content`. Each viewer fills the area below the header with its own `Screen`. */
export function ContentViewer({ file, content }: ContentViewerProps): ReactElement | null {
  switch (content.kind) {
    case 'status':
      return <StatusViewer content={content} />;
    case 'graph':
      return (
        <Screen isScrollable={false}>
          <RecordingView
            recording={content.recording}
            renderFullScreenHeader={(exitFullScreen) => <AppHeader title={file.name} onBack={exitFullScreen} />}
          />
        </Screen>
      );
    case 'log':
    case 'settings':
      return null;
  }
}
