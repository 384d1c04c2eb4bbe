/** A setting's code and its value as a scaled integer. */
export interface SettingValue {
  code: number;
  value: number;
}

/** One row of the device's settings table, with its range as scaled integers. */
export interface SettingRecord extends SettingValue {
  min: number;
  max: number;
}
