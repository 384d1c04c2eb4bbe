import type { Layout } from './layout';
import type { DecimalSeparator } from './numberCell';

/** One value for each column of the header; null for an empty cell. */
export type NumberRow = (number | null)[];

const DECIMAL_SEPARATORS = ['.', ','];
const NUMBERS_ONLY = /^[-\d., \r\n]*$/;
const COMMA_BEFORE_EMPTY_CELL = /,(?=[,\r\]])/g;

/**
 * Returns the rows of `text` if each cell is a plain decimal number or empty, and null otherwise. With brackets around
 * them, such rows are JSON, which is converted as strictly as by the cell rules and without a string for each cell.
 */
export function parseNumberRows(
  text: string,
  { delimiter, newline, headers }: Layout,
  decimalSeparator: DecimalSeparator | null,
): NumberRow[] | null {
  const thousandsSeparators = DECIMAL_SEPARATORS.filter((mark) => mark !== decimalSeparator && mark !== delimiter);
  if (thousandsSeparators.some((mark) => text.includes(mark))) return null;
  const commaDelimitedText = delimiter === ',' ? text : text.replaceAll(',', '.').replaceAll(delimiter, ',');
  if (!NUMBERS_ONLY.test(commaDelimitedText)) return null;
  const json = `[[${commaDelimitedText.replaceAll(newline, '],[')}]]`.replace(COMMA_BEFORE_EMPTY_CELL, ',null');
  try {
    const rows = JSON.parse(json) as NumberRow[];
    return rows.every((row) => row.length === headers.length) ? rows : null;
  } catch (error) {
    // A cell such as "1.2.3" or ".5", which the cell rules reject or read.
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

/** Returns NaN for each empty cell. */
export function getNumberColumn(rows: readonly NumberRow[], index: number): Float64Array {
  return new Float64Array(rows.map((row) => row[index] ?? NaN));
}
