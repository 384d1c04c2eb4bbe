import { ArkErrors, type } from 'arktype';

import { formatSettingValue, unscaleSettingValue } from '@/domain/settings/catalogue';
import type { SettingDefinition } from '@/domain/settings/settingDefinition';

import { hasUndecodedText } from '../decodeText';
import { parseUnknownLabel, type CellReader } from './cellReader';
import type { Column } from './header';
import type { Row } from './table';
import type { Cell } from './tableWriter';
import { escapeText, normalizeKeyword } from './textCell';
import { findUnitConversion } from './units';

export const SETTING_UNIT: Column = { name: 'Unit' };

/** The unit of a code outside the catalogue. It keeps the file readable by a version whose catalogue has the code. */
const RAW_UNIT = 'raw';
const INT32 = type('-2147483648 <= number.integer <= 2147483647');
/** Absorbs the binary rounding of a decimal value that is multiplied by a power of 10. */
const SCALING_TOLERANCE = 1e-4;

export function formatSettingUnitCell(definition: SettingDefinition | null): Cell {
  return escapeText(definition?.unit ?? RAW_UNIT);
}

/** Returns the number in the setting's unit, or the label of an option. */
export function formatSettingCell(definition: SettingDefinition | null, scaledValue: number): Cell {
  if (definition === null) return scaledValue;
  if (definition.options.length > 0) return escapeText(formatSettingValue(definition, scaledValue));
  return unscaleSettingValue(definition, scaledValue);
}

/** Returns the scaled integer of the cell under `column`, in the unit that the row states. It never rounds a value. */
export function readSettingCell(
  reader: CellReader,
  row: Row,
  column: Column,
  catalogueDefinition: SettingDefinition | null,
): number {
  const unit = reader.isEmpty(row, SETTING_UNIT) ? '' : reader.readText(row, SETTING_UNIT);
  const definition = unit.toLowerCase() === RAW_UNIT ? null : catalogueDefinition;
  if (definition !== null && definition.options.length > 0) return readOption(reader, row, column, definition);

  const expectedUnit = definition?.unit ?? RAW_UNIT;
  const conversion = findUnitConversion(unit === '' || hasUndecodedText(unit) ? expectedUnit : unit, expectedUnit);
  if (conversion === null) {
    const problem = definition
      ? `is not a unit of "${definition.name}"`
      : 'is the unit of a setting that the app lacks';
    throw reader.createError(row, SETTING_UNIT, problem);
  }
  const decimals = definition?.decimals ?? 0;
  const exactValue = conversion.convert(reader.readNumber(row, column)) * 10 ** decimals;
  const scaledValue = Math.round(exactValue);
  if (Math.abs(exactValue - scaledValue) > SCALING_TOLERANCE) {
    throw reader.createError(row, column, `has more decimals than the setting, which has ${decimals}`);
  }
  if (INT32(scaledValue) instanceof ArkErrors) throw reader.createError(row, column, 'is too large for a setting');
  return scaledValue;
}

function readOption(reader: CellReader, row: Row, column: Column, { options }: SettingDefinition): number {
  const text = reader.readText(row, column);
  const option = options.find(({ label }) => normalizeKeyword(label) === normalizeKeyword(text));
  const labels = options.map(({ label }) => label);
  return option?.value ?? parseUnknownLabel(text) ?? reader.rejectLabel(row, column, labels);
}
