import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { compareSettings } from '@/domain/settings/comparison';
import { DISPLAY_GROUP_LABELS, groupSettings } from '@/domain/settings/settingParam';
import { AppHeader } from '@/features/dashboard/AppHeader';
import { useFileList } from '@/features/files/useFileList';
import { goBack } from '@/features/startup/goBack';
import { NotFoundScreen } from '@/features/startup/NotFoundScreen';
import { CardGroup } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { formatCount } from '@/ui/formatNumber';
import { Screen } from '@/ui/Screen';
import { SectionTitle } from '@/ui/SectionTitle';

import { ChangeRow } from '../ChangeRow';
import { ComparisonSides } from './ComparisonSides';
import { SettingsFileLoader, type LoadedSettingsFile } from './SettingsFileLoader';
import { SettingsFilePicker } from './SettingsFilePicker';

const TITLE = 'Compare files';

function FileComparison({ base, other }: { base: LoadedSettingsFile; other: LoadedSettingsFile }): ReactElement {
  const differences = compareSettings(base.device.type, base.settings, other.settings);
  return (
    <Screen
      header={<AppHeader title={TITLE} subtitle={formatCount(differences.length, 'difference')} onBack={goBack} />}
    >
      <ComparisonSides base={base} other={other} />
      {differences.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="No differences"
          message="Both files hold the same values."
        />
      )}
      {groupSettings(differences).map(({ group, settings }) => (
        <View key={group}>
          <SectionTitle title={DISPLAY_GROUP_LABELS[group]} />
          <CardGroup>
            {settings.map((setting) => (
              <ChangeRow
                key={setting.code}
                setting={setting}
                oldValue={setting.baseValue}
                newValue={setting.otherValue}
              />
            ))}
          </CardGroup>
        </View>
      ))}
    </Screen>
  );
}

/** Compares the file `fileId` with one that the user picks. It needs no device. */
export function FileComparisonScreen(): ReactElement {
  const { fileId } = useLocalSearchParams<{ fileId?: string }>();
  const [otherFileId, setOtherFileId] = useState<string | null>(null);
  const files = useFileList();
  const baseFile = files.find(({ id }) => id === fileId);
  const otherFile = files.find(({ id }) => id === otherFileId);

  if (baseFile === undefined) return <NotFoundScreen />;
  if (otherFile === undefined) {
    return (
      <SettingsFilePicker
        subtitle={`To compare with ${baseFile.name}`}
        files={files.filter((file) => file !== baseFile)}
        onPick={({ id }) => setOtherFileId(id)}
      />
    );
  }
  const header = <AppHeader title={TITLE} onBack={goBack} />;
  return (
    <SettingsFileLoader file={baseFile} expectedDeviceType={null} header={header} onChooseAnother={goBack}>
      {(base) => (
        <SettingsFileLoader
          file={otherFile}
          expectedDeviceType={base.device.type}
          header={header}
          onChooseAnother={() => setOtherFileId(null)}
        >
          {(other) => <FileComparison base={base} other={other} />}
        </SettingsFileLoader>
      )}
    </SettingsFileLoader>
  );
}
