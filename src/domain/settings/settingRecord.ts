/** A setting's code and its value as a scaled integer. */
export interface SettingValue {
  code: number;
  value: number;
}

/** The lowest and the highest allowed value, as scaled integers. */
export interface SettingRange {
  min: number;
  max: number;
}

/** One row of the device's settings table. */
export interface SettingRecord extends SettingValue, SettingRange {}

export function findSetting<Setting extends { code: number }>(
  settings: readonly Setting[],
  code: number | null,
): Setting | undefined {
  return settings.find((setting) => setting.code === code);
}
