import type { DeviceType, KnownDeviceType } from '../device';
import { isUnknownEnumValue } from '../enumValue';
import { CATALOGUE_ENTRIES, type SettingName } from './catalogueEntries';
import type { SettingDeclaration, SettingDefinition, SettingOption } from './settingDefinition';

const SETTING_NAMES = Object.keys(CATALOGUE_ENTRIES) as SettingName[];

export const SETTING_CODES = Object.fromEntries(
  SETTING_NAMES.map((name) => [name, CATALOGUE_ENTRIES[name].code]),
) as Readonly<Record<SettingName, number>>;

const BOOL_OPTIONS: readonly SettingOption[] = [
  { value: 0, label: 'Off' },
  { value: 1, label: 'On' },
];

const PUMP_SETTINGS: readonly SettingName[] = [
  'dryRunProtection',
  'dryRunThreshold',
  'dryRunDelay',
  'dryRunRestartDelay',
  'tankLowProtection',
];
const VOLTAGE_SETTINGS: readonly SettingName[] = [
  'voltageProtection',
  'undervoltageLimit',
  'undervoltageDelay',
  'overvoltageLimit',
  'overvoltageDelay',
  'phaseSequenceProtection',
];
const MOTOR_SETTINGS: readonly SettingName[] = ['jamCurrent', 'jamDelay', 'maxStartTime', 'maxStartsPerHour'];

const CATALOGUES: Record<KnownDeviceType, readonly SettingDefinition[]> = {
  pump_controller: createCatalogue({ excludedNames: [] }),
  protection: createCatalogue({ excludedNames: PUMP_SETTINGS }),
  current_controller: createCatalogue({ excludedNames: [...PUMP_SETTINGS, ...VOLTAGE_SETTINGS, ...MOTOR_SETTINGS] }),
};

/** Returns the definitions in display order; empty for an unknown `deviceType`. */
export function getSettingDefinitions(deviceType: DeviceType): readonly SettingDefinition[] {
  return isUnknownEnumValue(deviceType) ? [] : CATALOGUES[deviceType];
}

/** Returns null when the catalogue of `deviceType` lacks `code`. */
export function getSettingDefinition(deviceType: DeviceType, code: number): SettingDefinition | null {
  return getSettingDefinitions(deviceType).find((definition) => definition.code === code) ?? null;
}

/** Returns the text of `scaledValue`, such as "14.0 A", "Class 10" or "On"; the bare integer with no definition. */
export function formatSettingValue(definition: SettingDefinition | null, scaledValue: number): string {
  if (definition === null) return String(scaledValue);
  if (definition.options.length > 0) {
    return definition.options.find(({ value }) => value === scaledValue)?.label ?? `Unknown (${scaledValue})`;
  }
  const number = unscaleSettingValue(definition, scaledValue).toFixed(definition.decimals);
  return definition.unit === '' ? number : `${number} ${definition.unit}`;
}

/** Returns `scaledValue` in the definition's unit: 140 with 1 decimal is 14. */
export function unscaleSettingValue({ decimals }: SettingDefinition, scaledValue: number): number {
  return scaledValue / 10 ** decimals;
}

function createCatalogue({ excludedNames }: { excludedNames: readonly SettingName[] }): SettingDefinition[] {
  return SETTING_NAMES.filter((name) => !excludedNames.includes(name)).map((name) =>
    createDefinition(CATALOGUE_ENTRIES[name]),
  );
}

function createDefinition(declaration: SettingDeclaration): SettingDefinition {
  return {
    unit: '',
    decimals: 0,
    step: 1,
    options: declaration.type === 'bool' ? BOOL_OPTIONS : [],
    protectionOffValue: null,
    canDropLink: false,
    upperBoundCode: null,
    ...declaration,
  };
}
