import { router } from 'expo-router';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SettingsContent } from '@/domain/fileContent';
import { DISPLAY_GROUP_LABELS, groupSettings, identifySettings } from '@/domain/settings/settingParam';
import { DeviceCard } from '@/features/files/DeviceCard';
import { useActiveSession } from '@/session/SessionManagerProvider';
import { Button } from '@/ui/Button';
import { CardGroup } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { SectionTitle } from '@/ui/SectionTitle';

import { formatRange, formatValue } from '../formatSetting';
import { SettingValueText } from '../SettingValueText';

interface SettingsViewerProps {
  fileId: string;
  content: SettingsContent;
}

export function SettingsViewer({ fileId, content: { device, settings } }: SettingsViewerProps): ReactElement {
  const hasSession = useActiveSession() !== null;
  const params = { fileId };
  return (
    <Screen
      footer={
        <>
          {hasSession && (
            <Button
              label="Compare with device"
              icon={GitCompareArrows}
              onPress={() => router.dismissTo({ pathname: '/device/settings/compare', params }, { withAnchor: true })}
            />
          )}
          <Button
            label="Compare with a file"
            icon={GitCompareArrows}
            variant={hasSession ? 'secondary' : 'primary'}
            onPress={() => router.navigate({ pathname: '/files/compare', params })}
          />
        </>
      }
    >
      <DeviceCard device={device} />
      {groupSettings(identifySettings(device.type, settings)).map(({ group, settings: groupedSettings }) => (
        <View key={group}>
          <SectionTitle title={DISPLAY_GROUP_LABELS[group]} />
          <CardGroup>
            {groupedSettings.map((setting) => (
              <ListRow
                key={setting.code}
                title={setting.name}
                subtitle={formatRange(setting)}
                trailing={<SettingValueText text={formatValue(setting, setting.value)} />}
              />
            ))}
          </CardGroup>
        </View>
      ))}
    </Screen>
  );
}
