import type { SettingIdentity, SettingParam } from './settingParam';

export interface SettingChange extends SettingIdentity {
  oldValue: number;
  newValue: number;
}

/** A written change and the result of its read-back. */
export interface SettingOutcome extends SettingChange {
  /** Null when the device no longer has the setting. */
  readBackValue: number | null;
}

export function getPendingChanges(params: readonly SettingParam[]): SettingChange[] {
  return params.flatMap(({ code, name, group, definition, value, pendingValue }) =>
    value === null || pendingValue === null
      ? []
      : [{ code, name, group, definition, oldValue: value, newValue: pendingValue }],
  );
}

export function isSwitchingProtectionOff({ definition, newValue }: SettingChange): boolean {
  return newValue === definition?.protectionOffValue;
}

export function isApplied({ newValue, readBackValue }: SettingOutcome): boolean {
  return readBackValue === newValue;
}

/** Also true for a value that the device clamped to something other than the old value. */
export function isRevertible({ oldValue, readBackValue }: SettingOutcome): boolean {
  return readBackValue !== null && readBackValue !== oldValue;
}
