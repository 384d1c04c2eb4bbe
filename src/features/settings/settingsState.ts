import type { DeviceError } from '@/domain/deviceError';
import type { SettingsContent } from '@/domain/fileContent';
import { SETTING_CODES } from '@/domain/settings/catalogue';
import { isApplied, type SettingChange, type SettingOutcome } from '@/domain/settings/settingChange';
import { identifySettings, type SettingParam } from '@/domain/settings/settingParam';
import { findSetting } from '@/domain/settings/settingRecord';

const RATED_CURRENT_STEPS_PER_A = 10;

/** A write that no read-back has settled. */
export interface ActiveWrite {
  changes: readonly SettingChange[];
  isAcknowledged: boolean;
  /** True once the response, the link or the read-back has failed. */
  isInterrupted: boolean;
}

export interface SettingsState {
  /** The latest complete read. The device may no longer hold its values for the codes of `activeWrite`. */
  snapshot: SettingsContent | null;
  /** False from a link loss, backgrounding, a write or the start of a read, until a read completes. */
  isSnapshotCurrent: boolean;
  readError: DeviceError | null;
  /** Scaled values by code. None equals the value in `snapshot`. */
  pendingValues: ReadonlyMap<number, number>;
  /** The written values that the device does not hold, by code. */
  notAppliedValues: ReadonlyMap<number, number>;
  activeWrite: ActiveWrite | null;
  lastWrite: readonly SettingOutcome[] | null;
}

export const INITIAL_SETTINGS_STATE: SettingsState = {
  snapshot: null,
  isSnapshotCurrent: false,
  readError: null,
  pendingValues: new Map(),
  notAppliedValues: new Map(),
  activeWrite: null,
  lastWrite: null,
};

export function isAwaitingReadBack({ activeWrite }: SettingsState, code: number): boolean {
  return findSetting(activeWrite?.changes ?? [], code) !== undefined;
}

/** Returns the device's settings in display order; empty before the first read. */
export function getSettingParams(state: SettingsState): SettingParam[] {
  const { snapshot, pendingValues, notAppliedValues } = state;
  if (snapshot === null) return [];
  return identifySettings(snapshot.device.type, snapshot.settings).map((setting) => ({
    ...setting,
    value: isAwaitingReadBack(state, setting.code) ? null : setting.value,
    pendingValue: pendingValues.get(setting.code) ?? null,
    notAppliedValue: notAppliedValues.get(setting.code) ?? null,
  }));
}

/** Returns the settings as the device reported them, with no pending edit. Null while any value is unknown. */
export function getConfirmedSettings({ snapshot, activeWrite }: SettingsState): SettingsContent | null {
  return activeWrite === null ? snapshot : null;
}

/** Returns null while the value is unknown, and for a device that has no rated current. */
export function getRatedCurrentA(state: SettingsState): number | null {
  const record = findSetting(state.snapshot?.settings ?? [], SETTING_CODES.ratedCurrent);
  if (record === undefined || record.value <= 0 || isAwaitingReadBack(state, record.code)) return null;
  return record.value / RATED_CURRENT_STEPS_PER_A;
}

/** Returns the entries of `values` that differ from the value in `snapshot`. */
function removeHeldValues(values: ReadonlyMap<number, number>, { settings }: SettingsContent): Map<number, number> {
  return new Map([...values].filter(([code, value]) => findSetting(settings, code)?.value !== value));
}

/** Returns the state after a complete read, which settles the active write. */
export function applySnapshot(state: SettingsState, snapshot: SettingsContent): SettingsState {
  const { activeWrite } = state;
  const pendingValues = removeHeldValues(state.pendingValues, snapshot);
  const notAppliedValues = removeHeldValues(state.notAppliedValues, snapshot);
  const outcomes = activeWrite?.changes.map((change) => ({
    ...change,
    readBackValue: findSetting(snapshot.settings, change.code)?.value ?? null,
  }));

  for (const outcome of outcomes ?? []) {
    const { code, oldValue, newValue, readBackValue } = outcome;
    if (isApplied(outcome)) notAppliedValues.delete(code);
    else notAppliedValues.set(code, newValue);
    // An edit that may never have reached the device stays pending, so that the user can write it again.
    if (activeWrite?.isAcknowledged || readBackValue !== oldValue) pendingValues.delete(code);
  }
  return {
    snapshot,
    isSnapshotCurrent: true,
    readError: null,
    pendingValues,
    notAppliedValues,
    activeWrite: null,
    lastWrite: outcomes ?? state.lastWrite,
  };
}
