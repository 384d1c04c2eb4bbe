import type { DeviceType } from '../device';
import { identifySettings, type SettingIdentity } from './settingParam';
import { findSetting, type SettingRecord, type SettingValue } from './settingRecord';
import { isSettingValueValid } from './validation';

/** A setting whose two values differ. A side that lacks the setting is null. */
export interface SettingDifference extends SettingIdentity {
  baseValue: number | null;
  otherValue: number | null;
}

/** Why a file's value cannot be applied to a device. */
export type ApplyObstacle = 'missing_on_device' | 'missing_in_file' | 'read_only' | 'invalid_value';

export interface ApplicableDifference extends SettingDifference {
  otherValue: number;
}

export interface InapplicableDifference extends SettingDifference {
  obstacle: ApplyObstacle;
}

/** Each difference between a device (the base) and a file, in exactly one list. */
export interface ApplyPlan {
  shared: ApplicableDifference[];
  /** The Communication group, which the user must choose to apply. */
  perDevice: ApplicableDifference[];
  inapplicable: InapplicableDifference[];
}

/** Returns the differences in display order. Both sides must come from a device of `deviceType`. */
export function compareSettings(
  deviceType: DeviceType,
  baseSettings: readonly SettingValue[],
  otherSettings: readonly SettingValue[],
): SettingDifference[] {
  const baseValues = new Map(baseSettings.map(({ code, value }) => [code, value]));
  const otherValues = new Map(otherSettings.map(({ code, value }) => [code, value]));
  const differences = [...new Set([...baseValues.keys(), ...otherValues.keys()])]
    .map((code) => ({ code, baseValue: baseValues.get(code) ?? null, otherValue: otherValues.get(code) ?? null }))
    .filter(({ baseValue, otherValue }) => baseValue !== otherValue);
  return identifySettings(deviceType, differences);
}

/** Checks each file value against the device's range. It never clamps a value. */
export function createApplyPlan(
  deviceType: DeviceType,
  deviceSettings: readonly SettingRecord[],
  fileSettings: readonly SettingValue[],
): ApplyPlan {
  const plan: ApplyPlan = { shared: [], perDevice: [], inapplicable: [] };
  for (const difference of compareSettings(deviceType, deviceSettings, fileSettings)) {
    const { code, group, definition, otherValue } = difference;
    const record = findSetting(deviceSettings, code);
    const reject = (obstacle: ApplyObstacle): number => plan.inapplicable.push({ ...difference, obstacle });

    if (record === undefined) reject('missing_on_device');
    else if (otherValue === null) reject('missing_in_file');
    else if (definition === null) reject('read_only');
    else if (!isSettingValueValid(definition, record, otherValue)) reject('invalid_value');
    else plan[group === 'communication' ? 'perDevice' : 'shared'].push({ ...difference, otherValue });
  }
  return plan;
}
