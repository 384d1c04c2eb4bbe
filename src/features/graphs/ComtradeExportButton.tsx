import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';

import type { Recording } from '@/domain/recording';
import { writeComtradeZip } from '@/formats/comtrade/writeComtradeZip';
import { CancelledError } from '@/formats/parseProgress';
import { useServices } from '@/services/ServicesProvider';
import { encodeExportName } from '@/storage/exportName';
import { Button, BUTTON_ROW_ITEM } from '@/ui/Button';
import { showError } from '@/ui/toast';

import { describeFileError } from '../files/describeFileError';
import { ProgressSheet } from '../files/ProgressSheet';
import { useExclusiveTask } from '../files/useExclusiveTask';

interface ComtradeExportButtonProps {
  recording: Recording;
  /** The display name, from which the zip and its two files take theirs. */
  name: string;
}

/** Opens the share sheet with `recording` as a zip of a .cfg and a .dat file. */
export function ComtradeExportButton({ recording, name }: ComtradeExportButtonProps): ReactElement {
  const { shareFile } = useServices();
  const { runTask, abortTask } = useExclusiveTask();
  // Progress is reported only for an export that takes long enough to yield.
  const [fraction, setFraction] = useState<number | null>(null);

  async function exportRecording(signal: AbortSignal): Promise<void> {
    const baseName = encodeExportName(name);
    try {
      const bytes = await writeComtradeZip(recording, baseName, { signal, onProgress: setFraction }).finally(() =>
        setFraction(null),
      );
      await shareFile({ fileName: `${baseName} COMTRADE.zip`, mimeType: 'application/zip', bytes });
    } catch (error) {
      if (!(error instanceof CancelledError)) showError('Not exported', describeFileError(error));
    }
  }

  return (
    <>
      <Button
        label="Export COMTRADE"
        icon={Share2}
        variant="secondary"
        onPress={() => runTask(exportRecording)}
        style={BUTTON_ROW_ITEM}
      />
      {fraction !== null && <ProgressSheet title="Exporting COMTRADE" fraction={fraction} onCancel={abortTask} />}
    </>
  );
}
