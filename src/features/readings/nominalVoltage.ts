import { SETTING_CODES } from '@/domain/settings/catalogue';
import { findSetting, type SettingValue } from '@/domain/settings/settingRecord';

/** The phase-to-neutral voltages of 208, 400, 480, 600 and 690 V three-phase supplies. */
const STANDARD_PHASE_VOLTAGES_V = [120, 230, 277, 347, 400];

/**
 * Returns the standard voltage between the undervoltage and overvoltage limits, because a device reports no nominal
 * voltage. Returns null unless exactly one standard voltage is in that range.
 */
export function getNominalVoltageV(settings: readonly SettingValue[]): number | null {
  const minV = findSetting(settings, SETTING_CODES.undervoltageLimit)?.value;
  const maxV = findSetting(settings, SETTING_CODES.overvoltageLimit)?.value;
  if (minV === undefined || maxV === undefined) return null;
  const [voltageV, ...otherVoltagesV] = STANDARD_PHASE_VOLTAGES_V.filter((value) => value >= minV && value <= maxV);
  return voltageV !== undefined && otherVoltagesV.length === 0 ? voltageV : null;
}
