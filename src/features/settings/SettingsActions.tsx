import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Save from 'lucide-react-native/icons/save';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardGroup } from '@/ui/Card';
import { formatTime } from '@/ui/formatTime';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { SectionTitle } from '@/ui/SectionTitle';

import { useSaveFile } from '../files/useSaveFile';
import { useConfirmedSettings, useSettingsState } from './SettingsProvider';
import { useReadFromDevice } from './useReadFromDevice';

/** The actions on all settings at once. */
export function SettingsActions(): ReactElement {
  const { snapshot, pendingValues } = useSettingsState();
  const confirmedSettings = useConfirmedSettings();
  const { saveFile, isSaving } = useSaveFile();
  const { requestRead, isReading, disabledReason, sheet } = useReadFromDevice();

  function getSaveSubtitle(): string {
    if (confirmedSettings === null) return 'Waiting for the read-back';
    return pendingValues.size > 0 ? 'The device’s values, without your changes' : 'Back up, share or copy';
  }

  const readSubtitle = isReading || snapshot === null ? 'Reading…' : `Last read at ${formatTime(snapshot.readAt)}`;
  return (
    <View>
      <SectionTitle title="All settings" />
      <CardGroup>
        <ListRow
          title="Compare or apply a file"
          subtitle="Copy settings from another panel"
          leading={<IconTile icon={GitCompareArrows} />}
          hasChevron
          onPress={() => router.navigate('/device/settings/compare')}
        />
        <ListRow
          title="Save to file"
          subtitle={getSaveSubtitle()}
          leading={<IconTile icon={Save} />}
          isDisabled={confirmedSettings === null || isSaving}
          onPress={() => confirmedSettings && void saveFile(confirmedSettings)}
        />
        <ListRow
          title="Read from device"
          subtitle={disabledReason ?? readSubtitle}
          leading={<IconTile icon={Download} />}
          isDisabled={disabledReason !== null || isReading}
          onPress={requestRead}
        />
      </CardGroup>
      {sheet}
    </View>
  );
}
