import { useState, type ReactElement } from 'react';

import { getPendingChanges, isSwitchingProtectionOff, type SettingChange } from '@/domain/settings/settingChange';
import { useSessionState } from '@/session/SessionContext';
import { CardGroup } from '@/ui/Card';
import { formatCount } from '@/ui/formatNumber';

import { DeviceActionSheet } from '../dashboard/DeviceActionSheet';
import { ChangeRow } from './ChangeRow';
import { getSettingsWriteDisabledReason } from './describeProblems';
import { useDeviceSettings, useSettingsState } from './SettingsProvider';
import { getSettingParams } from './settingsState';

function getWarning(changes: readonly SettingChange[]): string | undefined {
  const canDropLink = changes.some(({ definition }) => definition?.canDropLink);
  if (!changes.some(isSwitchingProtectionOff)) return canDropLink ? 'This can drop the link' : undefined;
  return canDropLink ? 'This switches a protection off and can drop the link' : 'This switches a protection off';
}

function describeRisk(change: SettingChange): string | undefined {
  if (isSwitchingProtectionOff(change)) return 'Will no longer protect the motor';
  return change.definition?.canDropLink ? 'You may have to move closer' : undefined;
}

/** Lists the pending edits and their risks, takes the password, and writes. */
export function ReviewSheet({ onClose }: { onClose: () => void }): ReactElement {
  const deviceSettings = useDeviceSettings();
  const state = useSettingsState();
  const deviceName = useSessionState(({ info }) => info.name);
  // The sheet keeps its content while its own write changes the state.
  const [sentChanges, setSentChanges] = useState<SettingChange[] | null>(null);
  const changes = sentChanges ?? getPendingChanges(getSettingParams(state));
  const riskyChanges = changes.filter((change) => describeRisk(change) !== undefined);
  const otherChanges = changes.filter((change) => describeRisk(change) === undefined);
  const isReadingOldValues = !state.isSnapshotCurrent && state.readError === null;

  async function writeChanges(): Promise<void> {
    setSentChanges(changes);
    await deviceSettings.writePendingValues().finally(() => setSentChanges(null));
  }

  return (
    <DeviceActionSheet
      title={`Write ${formatCount(changes.length, 'change')} to ${deviceName}?`}
      warning={getWarning(changes)}
      confirmLabel="Write"
      requiresPassword
      isLoading={isReadingOldValues}
      disabledReason={sentChanges === null && !isReadingOldValues ? getSettingsWriteDisabledReason(state) : null}
      onConfirm={writeChanges}
      onClose={onClose}
    >
      <CardGroup>
        {[...riskyChanges, ...otherChanges].map((change) => (
          <ChangeRow
            key={change.code}
            setting={change}
            oldValue={change.oldValue}
            newValue={change.newValue}
            note={describeRisk(change)}
            noteColor="warning"
          />
        ))}
      </CardGroup>
    </DeviceActionSheet>
  );
}
