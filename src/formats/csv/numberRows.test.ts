import fc from 'fast-check';

import { parseCsv } from '../../../test/helpers/csvFiles';

const ROW_COUNT = 1500;
const CHANGED_ROW_INDEX = 600;
/** Makes the file five chunks long, with the changed row in the second. */
const PADDING = ' '.repeat(80);

function createRows(decimalSeparator) {
  return Array.from({ length: ROW_COUNT }, (_, index) => [
    `${index}`,
    `12${decimalSeparator}5`,
    `${PADDING}3`,
    '14',
    '',
  ]);
}

function readRows(rows, delimiter, newline, quote = '') {
  const header = ['Time (ms)', 'IA (A)', 'Level (m)', 'Rated current (A)', 'Note'];
  const lines = [header, ...rows].map((cells) => cells.map((cell) => quote + cell + quote).join(delimiter) + newline);
  return parseCsv(lines.join('')).catch((error) => error.message);
}

test.each(['1.2.3', '0x10', '12abc', 'true', 'null', '[5]', '1-2', '1 2'])(
  'rejects %j in the middle of a long file, and names its row',
  async (cell) => {
    const rows = createRows('.');
    rows[CHANGED_ROW_INDEX][1] = cell;

    expect(await readRows(rows, ',', '\n')).toBe(`Row 602, column "IA (A)": "${cell}" is not a number.`);
  },
);

test('reads rows of plain numbers as it reads the same rows in quotes', async () => {
  const cells = fc.oneof(
    fc.constantFrom('', ' ', '1.234', '1,234', '-0', '599', '15'),
    fc.string({ unit: fc.constantFrom(...'0159.,- '), maxLength: 5 }),
  );
  const dialects = fc.constantFrom([',', '.'], [';', ','], [';', '.'], ['\t', ',']);
  const newlines = fc.constantFrom('\n', '\r\n', '\r');

  await fc.assert(
    fc.asyncProperty(cells, fc.nat(4), dialects, newlines, async (cell, index, [delimiter, separator], newline) => {
      fc.pre(!cell.includes(delimiter));
      const rows = createRows(separator);
      rows[CHANGED_ROW_INDEX][index] = cell;

      expect(await readRows(rows, delimiter, newline)).toEqual(await readRows(rows, delimiter, newline, '"'));
    }),
    { numRuns: 40 },
  );
});
