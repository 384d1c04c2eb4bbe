import { formatSettingValue, unscaleSettingValue } from '@/domain/settings/catalogue';
import type { SettingDefinition } from '@/domain/settings/settingDefinition';
import type { SettingIdentity } from '@/domain/settings/settingParam';
import type { SettingRange } from '@/domain/settings/settingRecord';
import { getAllowedOptions } from '@/domain/settings/validation';
import { formatNumber, formatPercent, formatQuantity, PLACEHOLDER } from '@/ui/formatNumber';

type DefinedSetting = Pick<SettingIdentity, 'definition'>;

/** Returns "14.0 A", "25%" or "Class 10", typeset like every other number on screen. */
export function formatValue({ definition }: DefinedSetting, scaledValue: number | null): string {
  if (scaledValue === null) return PLACEHOLDER;
  if (definition === null || definition.options.length > 0) return formatSettingValue(definition, scaledValue);
  const { unit, decimals } = definition;
  const value = unscaleSettingValue(definition, scaledValue);
  return unit === '%' ? formatPercent(value, decimals) : formatQuantity(value, unit, decimals);
}

function formatBareNumber(definition: SettingDefinition, scaledValue: number): string {
  return formatNumber(unscaleSettingValue(definition, scaledValue), definition.decimals);
}

/** Returns "a", "a or b" or "a, b or c". */
export function formatList(items: readonly string[], conjunction: 'and' | 'or'): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(` ${conjunction} `);
}

/** Returns "1.0–125.0 A", "0.5–10.0 s in steps of 0.5" or "None, Even or Odd". */
export function formatRange(setting: DefinedSetting & SettingRange): string {
  const { definition, min, max } = setting;
  if (definition === null) return `${formatNumber(min)} to ${formatNumber(max)}`;
  if (definition.options.length > 0) {
    const labels = getAllowedOptions(definition, setting).map(({ label, shortLabel = label }) => shortLabel);
    return formatList(labels, 'or');
  }
  const range = `${formatBareNumber(definition, min)}${min < 0 ? ' to ' : '–'}${formatValue(setting, max)}`;
  return definition.step === 1 ? range : `${range} in steps of ${formatBareNumber(definition, definition.step)}`;
}
