import { useState, type ReactElement } from 'react';

import { getPendingChanges, isSwitchingProtectionOff, type SettingChange } from '@/domain/settings/settingChange';
import { useSessionState } from '@/session/SessionContext';
import { Banner } from '@/ui/Banner';
import { CardGroup } from '@/ui/Card';
import { formatCount } from '@/ui/formatNumber';

import { DeviceActionSheet } from '../dashboard/DeviceActionSheet';
import { ChangeRow } from './ChangeRow';
import { getSettingsWriteDisabledReason } from './describeProblems';
import { formatList } from './formatSetting';
import { useDeviceSettings, useSettingsState } from './SettingsProvider';
import { getSettingParams } from './settingsState';

function formatNames(changes: readonly SettingChange[]): string {
  const names = changes.map(({ name }) => name);
  return formatList(names, 'and');
}

/** Lists the pending edits and their risks, takes the password, and writes. */
export function ReviewSheet({ onClose }: { onClose: () => void }): ReactElement {
  const deviceSettings = useDeviceSettings();
  const state = useSettingsState();
  const deviceName = useSessionState(({ info }) => info.name);
  // The sheet keeps its content while its own write changes the state.
  const [sentChanges, setSentChanges] = useState<SettingChange[] | null>(null);
  const changes = sentChanges ?? getPendingChanges(getSettingParams(state));
  const protectionChanges = changes.filter(isSwitchingProtectionOff);
  const linkChanges = changes.filter(({ definition }) => definition?.canDropLink);

  async function writeChanges(): Promise<void> {
    setSentChanges(changes);
    await deviceSettings.writePendingValues().finally(() => setSentChanges(null));
  }

  return (
    <DeviceActionSheet
      title={`Write ${formatCount(changes.length, 'change')} to ${deviceName}?`}
      confirmLabel="Write"
      requiresPassword
      disabledReason={sentChanges === null ? getSettingsWriteDisabledReason(state) : null}
      onConfirm={writeChanges}
      onClose={onClose}
    >
      {protectionChanges.length > 0 && (
        <Banner
          title="This switches a protection off"
          message={`${formatNames(protectionChanges)} will no longer protect the motor.`}
        />
      )}
      {linkChanges.length > 0 && (
        <Banner
          title="This can drop the link"
          message={`After changing ${formatNames(linkChanges)}, you may have to move closer.`}
        />
      )}
      <CardGroup>
        {changes.map((change) => (
          <ChangeRow key={change.code} setting={change} oldValue={change.oldValue} newValue={change.newValue} />
        ))}
      </CardGroup>
    </DeviceActionSheet>
  );
}
