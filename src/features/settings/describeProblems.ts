import { identifySetting, type SettingParam } from '@/domain/settings/settingParam';
import { findSetting } from '@/domain/settings/settingRecord';
import { findSettingProblems, getEffectiveValue, type SettingProblem } from '@/domain/settings/validation';

import { formatRange, formatValue } from './formatSetting';
import { getSettingParams, type SettingsState } from './settingsState';

function describeParam(param: SettingParam): string {
  return `${param.name} (${formatValue(param, getEffectiveValue(param))})`;
}

function describeProblem(problem: SettingProblem): string {
  switch (problem.kind) {
    case 'invalid_value':
      return `${describeParam(problem.param)} must be ${formatRange(problem.param)}.`;
    case 'contradiction':
      return `${describeParam(problem.lower)} must be below ${describeParam(problem.upper)}.`;
  }
}

/** Returns the first thing that the user must correct in the pending edits, or null. */
export function describePendingProblem(state: SettingsState): string | null {
  const { snapshot, pendingValues } = state;
  const missingCode = [...pendingValues.keys()].find((code) => !findSetting(snapshot?.settings ?? [], code));
  if (snapshot !== null && missingCode !== undefined) {
    const { name } = identifySetting(snapshot.device.type, missingCode);
    return `The device no longer has ${name}. Read from device to discard your changes.`;
  }
  const [problem] = findSettingProblems(getSettingParams(state));
  return problem ? describeProblem(problem) : null;
}

/** Returns why the pending edits cannot be written, in the user's words, or null. The link is not considered. */
export function getSettingsWriteDisabledReason(state: SettingsState): string | null {
  if (state.activeWrite !== null) return 'Waiting for the read-back';
  if (state.pendingValues.size === 0) return 'There are no changes to write';
  if (state.readError !== null) return 'The device’s values could not be read';
  if (!state.isSnapshotCurrent) return 'Waiting for the device’s values';
  return describePendingProblem(state);
}
