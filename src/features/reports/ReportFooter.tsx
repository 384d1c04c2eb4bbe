import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/ui/Banner';
import { Button, BUTTON_ROW_ITEM, ButtonRow } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { useExclusiveTask } from '../files/useExclusiveTask';
import { useShareFiles } from '../files/useShareFiles';
import type { CreationState } from './useReportCreation';

interface ReportFooterProps {
  state: CreationState;
  /** The running download, with its own Cancel. */
  downloadProgress: ReactNode;
  disabledReason: string | null;
  onCreate: () => void;
  onCancel: () => void;
}

export function ReportFooter({
  state,
  downloadProgress,
  disabledReason,
  onCreate,
  onCancel,
}: ReportFooterProps): ReactNode {
  const shareFiles = useShareFiles();
  const { runTask } = useExclusiveTask();

  if (state.status === 'collecting' && downloadProgress) return downloadProgress;
  if (state.status === 'collecting' || state.status === 'printing' || state.status === 'saving') {
    return (
      <ButtonRow>
        {state.status !== 'saving' && <Button label="Cancel" variant="secondary" onPress={onCancel} />}
        <Button label="Creating…" isLoading onPress={onCreate} style={BUTTON_ROW_ITEM} />
      </ButtonRow>
    );
  }
  return (
    <>
      {state.status === 'failed' && <Banner tone="danger" title="Report not created" message={state.message} />}
      {disabledReason !== null && <Caption text={disabledReason} />}
      {disabledReason === null && state.status === 'saved' && <Caption text={`Saved as “${state.file.name}”`} />}
      <ButtonRow>
        {state.status === 'saved' && (
          <Button
            label="Share"
            icon={Share2}
            onPress={() => runTask(() => shareFiles([state.file]))}
            style={BUTTON_ROW_ITEM}
          />
        )}
        <Button
          label={CREATE_LABELS[state.status]}
          icon={state.status === 'idle' ? FileText : undefined}
          variant={state.status === 'saved' ? 'secondary' : 'primary'}
          isDisabled={disabledReason !== null}
          accessibilityHint={disabledReason ?? undefined}
          onPress={onCreate}
          style={BUTTON_ROW_ITEM}
        />
      </ButtonRow>
    </>
  );
}

const CREATE_LABELS = { idle: 'Create report', failed: 'Retry', saved: 'Create again' };

function Caption({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {text}
    </Text>
  );
}
