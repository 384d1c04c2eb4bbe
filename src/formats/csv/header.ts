import type { Type } from 'arktype';

import { suggestUtf8 } from '../decodeText';
import { FormatError } from '../formatError';
import { normalizeKeyword, TEXT_MARK, unescapeText } from './textCell';
import { findUnitConversion, listConvertibleUnits, type UnitConversion } from './units';

/** A column that a format defines. */
export interface Column {
  name: string;
  /** The unit of the domain value. A file can use another unit of the same quantity. */
  unit?: string;
  /** Present on a column of numbers: the values that it allows, in `unit`. */
  schema?: Type<number>;
}

/** A cell of a file's header row. */
export interface Header {
  index: number;
  text: string;
  name: string;
  /** Null when the text has no brackets. */
  unit: string | null;
  /** The normalized name; null when the cell is marked as text, which never names a `Column`. */
  keyword: string | null;
}

/** Captures a name, then a unit in round brackets (which can hold one more pair) or in square brackets. */
const NAME_AND_UNIT = /^([^]*?) ?(?:[(（]((?:[^()（）]|\([^()]*\))*)[)）]|\[([^[\]]*)\])$/;

/** As in "# Time", "Time/s" and "Time, s". */
const HEADER_PUNCTUATION = /^#|[/,]/g;

/** "IA" and "UA" can only mean A and V, whereas "P" could be in W or kW, and "Time" in s or ms. */
const IMPLIED_UNITS = ['A', 'V', 'Hz'];

export function formatHeader({ name, unit }: Column): string {
  return unit === undefined ? name : `${name} (${unit})`;
}

export function parseHeader(cell: string, index: number): Header {
  const text = unescapeText(cell);
  const [, name = text, roundUnit, squareUnit] = NAME_AND_UNIT.exec(text) ?? [];
  const keyword = cell.trimStart().startsWith(TEXT_MARK)
    ? null
    : normalizeKeyword(name).replace(HEADER_PUNCTUATION, '');
  return { index, text, name, unit: roundUnit ?? squareUnit ?? null, keyword };
}

/** Returns the keywords of the headers that name `column`: the name alone, as of "P (kW)", or with a unit, as of "p_w". */
export function getColumnKeywords({ name, unit }: Column): string[] {
  const suffixes = unit === undefined ? [''] : ['', ...listConvertibleUnits(unit)];
  return suffixes.map((suffix) => normalizeKeyword(name + suffix));
}

/** Returns the conversion from the unit of `header`, which names `column`, to that of `column`; null when there is none. */
export function findHeaderConversion(header: Header, column: Column): UnitConversion | null {
  const { unit = '' } = column;
  const unitInName = header.keyword?.slice(normalizeKeyword(column.name).length);
  const impliedUnit = unitInName || (IMPLIED_UNITS.includes(unit) ? unit : '');
  return findUnitConversion(header.unit?.trim() ?? impliedUnit, unit);
}

/** Returns the conversion from the unit of `header` to that of `column`, or throws a `FormatError`. */
export function getHeaderConversion(header: Header, column: Column): UnitConversion {
  const conversion = findHeaderConversion(header, column);
  if (conversion) return conversion;
  const problem = header.unit === null ? 'has no unit' : 'has a unit that the app cannot convert';
  throw new FormatError(
    `Column "${header.text}" ${problem}. The app expects "${formatHeader(column)}".${suggestUtf8(header.text)}`,
  );
}

/** Returns every header that names `column`. A fitting unit wins, so "Time (s)" and "Time" can be in one file. */
export function findHeaders(headers: readonly Header[], column: Column): Header[] {
  const keywords = getColumnKeywords(column);
  const matches = headers.filter(({ keyword }) => keyword !== null && keywords.includes(keyword));
  const unitMatches = matches.filter((header) => findHeaderConversion(header, column) !== null);
  return unitMatches.length > 0 ? unitMatches : matches;
}
