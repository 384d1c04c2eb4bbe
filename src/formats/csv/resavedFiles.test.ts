import Papa from 'papaparse';

import { encodeText, parseContent, parseCsv, readFixtureText } from '../../../test/helpers/csvFiles';
import { GRAPH_CONTENT, LOG_CONTENT, SETTINGS_CONTENT, STATUS_CONTENT } from '../../../test/helpers/fileContents';
import { UNDECODED_TEXT_WARNING } from '../decodeText';

type Rows = string[][];

const format = (rows: Rows, config = {}) => `${Papa.unparse(rows, { newline: '\n', ...config })}\n`;
const mapCells = (rows: Rows, mapCell: (cell: string) => string) => rows.map((cells) => cells.map(mapCell));
const mapNumbers = (rows: Rows, mapNumber: (cell: string) => string) =>
  mapCells(rows, (cell) => (/^-?[\d.]+$/.test(cell) ? mapNumber(cell) : cell));
const formatLocalized = (rows: Rows, locale: string, delimiter: string) =>
  format(
    mapNumbers(rows, (cell) => Number(cell).toLocaleString(locale)),
    { delimiter },
  );
const addColumn = ([header, ...rows]: Rows, name: string, cell: string) => [
  [name, ...header],
  ...rows.map((cells) => [cell, ...cells]),
];

const VARIANTS: Record<string, (rows: Rows) => string | Uint8Array> = {
  semicolons: (rows) => format(rows, { delimiter: ';' }),
  tabs: (rows) => format(rows, { delimiter: '\t' }),
  'a space after each comma': (rows) => format(rows, { delimiter: ', ', quotes: true }),
  'every cell quoted': (rows) => format(rows, { quotes: true }),
  'decimal commas and thousands points': (rows) => formatLocalized(rows, 'de-DE', ';'),
  'decimal commas in quotes': (rows) => formatLocalized(rows, 'de-DE', ','),
  'thousands commas': (rows) => formatLocalized(rows, 'en-US', ','),
  'thousands spaces': (rows) => formatLocalized(rows, 'fr-FR', ';'),
  'thousands apostrophes': (rows) => formatLocalized(rows, 'de-CH', ';'),
  exponents: (rows) => format(mapNumbers(rows, (cell) => Number(cell).toExponential().toUpperCase())),
  'typographic minus signs': (rows) => format(mapNumbers(rows, (cell) => cell.replace('-', '−'))),
  'no byte order mark': (rows) => format(rows),
  'UTF-16': (rows) => encodeText(`\uFEFF${format(rows, { delimiter: '\t' })}`, 'utf16le'),
  'CR line ends': (rows) => format(rows).replaceAll('\n', '\r'),
  'mixed line ends': (rows) => format(rows).replace('\n', '\r\n'),
  'no final line end': (rows) => format(rows).trimEnd(),
  'a title above the header': (rows) => `Well 3, north; January\n\n${format(rows)}`,
  'details above the header': (rows) => `Device name,Well 3\nTime,12:00\n${format(rows)}`,
  'a sep= line': (rows) => `sep=;\n${format(rows, { delimiter: ';' })}`,
  'empty rows': (rows) => format(rows).replaceAll('\n', '\n\n  \n,,,\n'),
  'upper-case headers': ([header, ...rows]) => format([header.map((cell) => cell.toUpperCase()), ...rows]),
  'lower-case headers': ([header, ...rows]) => format([header.map((cell) => cell.toLowerCase()), ...rows]),
  'upper-case labels': (rows) =>
    format(rows).replace(/Pump controller|Phase loss|Running|Class 10/g, (label) => label.toUpperCase()),
  'units in square brackets': ([header, ...rows]) =>
    format([header.map((cell) => cell.replace(/\((.*)\)/, '[$1]')), ...rows]),
  'each row in one quoted cell': ([header, ...rows]) =>
    format([header]) + format(rows.map((cells) => [format([cells]).trimEnd()])),
  'reversed columns': (rows) => format(rows.map((cells) => [...cells].reverse())),
  'an extra column of text': (rows) => format(addColumn(rows, 'Remarks', 'checked')),
  'an extra column of numbers': (rows) => format(addColumn(rows, 'Line', '1,5')),
  'an extra last column with its empty cells omitted': (rows) => format(rows).replace('\n', ',Remarks\n'),
  'a delimiter at the end of each row': (rows) => format(rows).replaceAll('\n', ',\n'),
  'text marks removed': (rows) => format(mapCells(rows, (cell) => cell.replace(/^'/, ''))),
};

describe.each([STATUS_CONTENT, LOG_CONTENT, GRAPH_CONTENT, SETTINGS_CONTENT])('a $kind file', (content) => {
  const text = readFixtureText(content.kind);
  const rows = Papa.parse<string[]>(text, { skipEmptyLines: true }).data;

  test.each(Object.keys(VARIANTS))('reads the same with %s', async (variant) => {
    expect(await parseContent(VARIANTS[variant](rows))).toEqual(content);
  });

  test('keeps its numbers in a legacy code page, and reports the text', async () => {
    const legacyText = text.replaceAll('Well 3 pump', 'Süd');

    expect(await parseCsv(encodeText(legacyText, 'latin1'))).toEqual({
      content: await parseContent(text.replaceAll('Well 3 pump', 'S\uFFFDd')),
      warnings: [UNDECODED_TEXT_WARNING],
    });
  });

  test('gives an error, a warning or the whole content when it is cut at any character', async () => {
    const silentResults = [];
    for (let length = 0; length < text.length; length++) {
      const result = await parseCsv(text.slice(0, length)).catch((error) => {
        expect(error.name).toBe('FormatError');
        return null;
      });
      if (result?.warnings.length === 0) silentResults.push(result.content);
    }

    expect(silentResults).toEqual(silentResults.map(() => content));
  });
});
