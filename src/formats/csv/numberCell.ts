import { OVER_RANGE, type Measurement } from '@/domain/measurement';

export type DecimalSeparator = '.' | ',';

export const OVER_RANGE_TEXT = 'Over range';

const NOT_MEASURED = /^(|-|—|nan|#?n\/a)$/i;

/** Thousands are grouped by the other separator, a space or an apostrophe. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[-+]?(?=\.?\d)(\d*|[1-9]\d{0,2}([,\s'’]\d{3})+)(\.\d*)?(e[-+]?\d+)?$/i,
  ',': /^[-+]?(?=,?\d)(\d*|[1-9]\d{0,2}([.\s'’]\d{3})+)(,\d*)?(e[-+]?\d+)?$/i,
};
const GROUP_SEPARATORS: Record<DecimalSeparator, RegExp> = { '.': /[,\s'’]/g, ',': /[.\s'’]/g };

/** Returns NaN when `cell` is not a number written with `separator`. */
export function parseNumber(cell: string, separator: DecimalSeparator): number {
  const text = cell.trim().replace('−', '-');
  if (!NUMBER_PATTERNS[separator].test(text)) return NaN;
  return Number(text.replace(GROUP_SEPARATORS[separator], '').replace(',', '.'));
}

/** Returns the one separator with which `cell` is a number. Null for "12" and "1,234", which fit both, and for text. */
export function inferDecimalSeparator(cell: string): DecimalSeparator | null {
  if (!cell.includes('.') && !cell.includes(',')) return null;
  const fitsPoint = !Number.isNaN(parseNumber(cell, '.'));
  const fitsComma = !Number.isNaN(parseNumber(cell, ','));
  if (fitsPoint === fitsComma) return null;
  return fitsPoint ? '.' : ',';
}

/** Returns the measurement that a word such as "Over range" or an empty cell stands for; undefined for any other cell. */
export function parseMeasurementKeyword(cell: string): Measurement | undefined {
  const text = cell.trim();
  if (NOT_MEASURED.test(text)) return null;
  return text.toLowerCase() === OVER_RANGE_TEXT.toLowerCase() ? OVER_RANGE : undefined;
}
