import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DISPLAY_GROUP_LABELS, DISPLAY_GROUPS } from '@/domain/settings/settingParam';
import { useSessionState } from '@/session/SessionContext';
import { formatTime } from '@/ui/formatTime';
import { HeaderButton } from '@/ui/Header';

import { AppHeader } from '../dashboard/AppHeader';
import { goBack } from '../startup/goBack';
import { SettingList } from './SettingList';
import { getMarkedParams } from './settingMarks';
import { SettingsPage } from './SettingsPage';
import { useSettingsState } from './SettingsProvider';
import { useHasShortLabels } from './useHasShortLabels';
import { useReadFromDevice } from './useReadFromDevice';
import { WriteBar } from './WriteBar';

function GroupHeader({ title }: { title: string }): ReactElement {
  const { snapshot } = useSettingsState();
  const deviceName = useSessionState((state) => state.info.name);
  const { requestRead, isReading, disabledReason, sheet } = useReadFromDevice();
  const hasShortLabels = useHasShortLabels();
  return (
    <>
      <AppHeader
        title={title}
        subtitle={snapshot ? `${deviceName} · Read ${formatTime(snapshot.readAt)}` : deviceName}
        onBack={goBack}
        action={
          <HeaderButton
            label={isReading || hasShortLabels ? 'Read' : 'Read from device'}
            accessibilityLabel="Read from device"
            accessibilityHint={disabledReason ?? undefined}
            isLoading={isReading}
            isDisabled={disabledReason !== null}
            onPress={requestRead}
          />
        }
      />
      {sheet}
    </>
  );
}

export function SettingsGroupScreen(): ReactElement {
  const { group: groupName } = useLocalSearchParams<{ group: string }>();
  const params = getMarkedParams(useSettingsState());
  const group = DISPLAY_GROUPS.find((candidate) => candidate === groupName);
  if (group === undefined) return <Redirect href="/device/settings" />;
  return (
    <SettingsPage header={<GroupHeader title={DISPLAY_GROUP_LABELS[group]} />} footer={<WriteBar />}>
      <SettingList params={params.filter((param) => param.group === group)} />
    </SettingsPage>
  );
}
