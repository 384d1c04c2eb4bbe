import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { SavedFile } from '@/storage/schema';
import { Button } from '@/ui/Button';
import { CardGroup } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { formatCount } from '@/ui/formatNumber';
import { ProgressBar } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { SectionTitle } from '@/ui/SectionTitle';

import { AppHeader } from '../dashboard/AppHeader';
import { FILE_KINDS } from '../files/fileKinds';
import { goBack } from '../startup/goBack';
import { useStorage } from '../startup/StorageContext';
import { ChoiceRow } from './ChoiceRow';
import {
  createFilesContent,
  describeUsage,
  findSelectionProblem,
  isUsable,
  selectDefaultFiles,
  toggleReportFile,
  type ReportFile,
} from './reportFiles';
import { ReportForm } from './ReportForm';
import { useReportFiles } from './useReportFiles';

function FilesForm({ header, reportFiles }: { header: ReactElement; reportFiles: ReportFile[] }): ReactElement {
  const [includedFiles, setIncludedFiles] = useState(() => selectDefaultFiles(reportFiles));

  function renderRow(entry: ReportFile, isBusy: boolean): ReactElement {
    const { id, name, kind, isTrip } = entry.file;
    return (
      <ChoiceRow
        key={id}
        title={name}
        subtitle={describeUsage(entry, includedFiles)}
        icon={FILE_KINDS[kind].icon}
        tone={isTrip ? 'danger' : FILE_KINDS[kind].tone}
        isChecked={includedFiles.includes(entry)}
        isDisabled={isBusy || !isUsable(entry)}
        onToggle={() => setIncludedFiles(toggleReportFile(includedFiles, entry))}
      />
    );
  }

  return (
    <ReportForm
      Frame={Screen}
      header={header}
      collectContent={async () => createFilesContent(includedFiles)}
      disabledReason={includedFiles.length === 0 ? 'Include at least one readable file.' : null}
      renderChoices={(isBusy) => (
        <View>
          <SectionTitle title="Files in the report" />
          <CardGroup>{reportFiles.map((entry) => renderRow(entry, isBusy))}</CardGroup>
        </View>
      )}
    />
  );
}

function FilesLoader({ files }: { files: readonly SavedFile[] }): ReactElement {
  const state = useReportFiles(files);
  const deviceName = files.find((file) => file.kind !== 'report' && file.deviceName !== null)?.deviceName;
  const subtitle = [deviceName, formatCount(files.length, 'file')].filter(Boolean).join(' · ');
  const header = <AppHeader title="Service report" subtitle={subtitle} onBack={goBack} />;
  if (state.status === 'loaded') return <FilesForm header={header} reportFiles={state.reportFiles} />;
  return (
    <Screen header={header} footer={<Button label="Cancel" variant="secondary" onPress={goBack} />}>
      <EmptyState icon={FileText} title="Reading the files" isBusy>
        <ProgressBar label="Reading the files" fraction={state.fraction} />
      </EmptyState>
    </Screen>
  );
}

/** The route's `ids` is a comma-separated list of file ids. */
export function FilesReportScreen(): ReactElement {
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  const { savedFiles } = useStorage();
  // Saving the report changes the list, which must not reload the form.
  const [files] = useState(() => {
    const selectedIds = new Set(ids.split(','));
    return savedFiles.list().filter(({ id }) => selectedIds.has(id));
  });
  const problem = findSelectionProblem(files);
  if (problem === null) return <FilesLoader files={files} />;
  return (
    <Screen header={<AppHeader title="Service report" onBack={goBack} />}>
      <EmptyState icon={FileX} tone="warning" {...problem}>
        <Button label="Change the selection" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
