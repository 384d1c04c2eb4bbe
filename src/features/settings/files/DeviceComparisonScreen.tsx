import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { createApplyPlan } from '@/domain/settings/comparison';
import { AppHeader } from '@/features/dashboard/AppHeader';
import { useFileList } from '@/features/files/useFileList';
import { goBack } from '@/features/startup/goBack';
import { useSessionState } from '@/session/SessionContext';
import { Button } from '@/ui/Button';
import { formatCount } from '@/ui/formatNumber';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import { SettingsPage } from '../SettingsPage';
import { useDeviceSettings, useSettingsState } from '../SettingsProvider';
import { getConfirmedSettings, getSettingParams } from '../settingsState';
import { ApplyPlanView } from './ApplyPlanView';
import { ComparisonSides } from './ComparisonSides';
import { SettingsFileLoader, type LoadedSettingsFile } from './SettingsFileLoader';
import { SettingsFilePicker } from './SettingsFilePicker';

function DeviceComparison({ file, header }: { file: LoadedSettingsFile; header: ReactNode }): ReactElement {
  const deviceSettings = useDeviceSettings();
  const state = useSettingsState();
  const [includesPerDevice, setIncludesPerDevice] = useState(false);
  useEffect(() => void deviceSettings.refreshSettings(), [deviceSettings]);

  const confirmedSettings = getConfirmedSettings(state);
  if (confirmedSettings === null) {
    return (
      <SettingsPage header={header}>
        <Skeleton label="Waiting for the read-back" />
      </SettingsPage>
    );
  }

  const plan = createApplyPlan(file.device.type, confirmedSettings.settings, file.settings);
  const valuesToApply = [...plan.shared, ...(includesPerDevice ? plan.perDevice : [])]
    .map(({ code, otherValue }) => ({ code, value: otherValue }))
    .filter(({ code, value }) => state.pendingValues.get(code) !== value);
  const applyFooter = (
    <>
      <Button
        label={`Apply ${formatCount(valuesToApply.length, 'difference')}`}
        onPress={() => deviceSettings.setPendingValues(valuesToApply)}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {plan.inapplicable.length > 0 && `Skips the ${plan.inapplicable.length} that cannot be applied. `}
        You review before writing.
      </Text>
    </>
  );

  function includePerDevice(isIncluded: boolean): void {
    setIncludesPerDevice(isIncluded);
    if (isIncluded) return;
    const appliedDifferences = plan.perDevice.filter(
      ({ code, otherValue }) => state.pendingValues.get(code) === otherValue,
    );
    deviceSettings.discardPendingValues(appliedDifferences.map(({ code }) => code));
  }

  return (
    <SettingsPage header={header} footer={valuesToApply.length > 0 ? applyFooter : undefined}>
      <ComparisonSides base={{ ...confirmedSettings, name: 'This device', warnings: [] }} other={file} />
      <ApplyPlanView
        plan={plan}
        params={getSettingParams(state)}
        includesPerDevice={includesPerDevice}
        onIncludePerDevice={includePerDevice}
      />
    </SettingsPage>
  );
}

/** Compares the connected device with the file `fileId`, or with one that the user picks, and applies that file. */
export function DeviceComparisonScreen(): ReactElement {
  const { fileId } = useLocalSearchParams<{ fileId?: string }>();
  const { name, type } = useSessionState((state) => state.info);
  const files = useFileList();
  const file = files.find(({ id }) => id === fileId);

  if (file === undefined) {
    const subtitle = `To compare with ${name}`;
    return (
      <SettingsFilePicker subtitle={subtitle} files={files} onPick={({ id }) => router.setParams({ fileId: id })} />
    );
  }
  const header = <AppHeader title="Compare with file" subtitle={name} onBack={goBack} />;
  return (
    <SettingsFileLoader
      file={file}
      expectedDeviceType={type}
      header={header}
      onChooseAnother={() => router.setParams({ fileId: '' })}
    >
      {(loadedFile) => <DeviceComparison file={loadedFile} header={header} />}
    </SettingsFileLoader>
  );
}
