import type { ReactElement } from 'react';

import type { FileContent } from '@/domain/fileContent';
import type { SavedFile } from '@/storage/schema';

import { GraphViewer } from '../graphs/GraphViewer';
import { LogViewer } from '../logs/LogViewer';
import { SettingsViewer } from '../settings/files/SettingsViewer';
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
      return <GraphViewer recording={content.recording} name={file.name} />;
    case 'settings':
      return <SettingsViewer fileId={file.id} content={content} />;
    case 'log':
      return <LogViewer content={content} />;
  }
}
