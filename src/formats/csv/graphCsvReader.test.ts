import { createGraphText, encodeText, parseContent, parseCsv } from '../../../test/helpers/csvFiles';

async function readChannels(text: string) {
  const { recording } = await parseContent(text);
  return Object.fromEntries(recording.channels.map(({ name, unit, values }) => [`${name} (${unit})`, [...values]]));
}

describe('columns', () => {
  test('reads a subset of the channels with no device columns', async () => {
    const { recording } = await parseContent('UB (V),Time (s)\n230.5,0.1\n');

    expect(recording).toEqual({
      timesS: Float64Array.of(0.1),
      channels: [{ name: 'UB', unit: 'V', values: Float64Array.of(230.5) }],
      timeOrigin: null,
      device: null,
      trip: null,
      ratedCurrentA: null,
      waveformFrequencyHz: null,
    });
  });

  test('reads any column with a unit as a channel', async () => {
    expect(await readChannels('Time (s),Pressure (bar),IA (A)\n0,2.5,12\n')).toEqual({
      'IA (A)': [12],
      'Pressure (bar)': [2.5],
    });
  });

  test('reports a column of numbers with no unit', async () => {
    const { warnings } = await parseCsv('Time (s),IA (A),PF\n0,12,0.8\n');

    expect(warnings).toEqual(['Column "PF" is not shown, because its header has no unit in brackets.']);
  });

  test('reports a column with no unit whose numbers start in a later chunk', async () => {
    const { warnings } = await parseCsv(`Time (s),IA (A),PF\n${'0,12,\n'.repeat(10_000)}1,12,0.8\n`);

    expect(warnings).toEqual(['Column "PF" is not shown, because its header has no unit in brackets.']);
  });

  test('reports a column of numbers with no header', async () => {
    const { warnings } = await parseCsv('Time (s),,IA (A)\n0,,12\n1,230,12\n');

    expect(warnings).toEqual(['Column 2 is not shown, because it has no header.']);
  });

  test('ignores an empty column with no header', async () => {
    const { warnings } = await parseCsv('Time (s),IA (A),\r\n0,12,\r\n');

    expect(warnings).toEqual([]);
  });

  test('reports an added column with a unit that holds text', async () => {
    const { warnings } = await parseCsv('Time (s),IA (A),Note (Tom)\n0,12,noisy\n');

    expect(warnings).toEqual(['A column is not shown. Row 2, column "Note (Tom)": "noisy" is not a number.']);
  });

  test('reads a graph that has an added column of clock times', async () => {
    expect(await readChannels('Time,Time (s),IA (A)\n12:00,0,12\n')).toEqual({ 'IA (A)': [12] });
  });

  test('reads headers written as identifiers', async () => {
    expect(await readChannels('time_s,ia_a,p_kw\n0,12,5\n')).toEqual({ 'IA (A)': [12], 'P (kW)': [5] });
  });

  test('lists the header when the time column is missing', async () => {
    await expect(parseCsv('Name,Phone\nAda,123\n')).rejects.toThrow('No time column in header: Name, Phone');
  });

  test('rejects two time columns', async () => {
    await expect(parseCsv('Time (s),Time (ms),IA (A)\n0,5,1\n')).rejects.toThrow('two "Time (s)" columns');
  });

  test('rejects a table with no channel', async () => {
    await expect(parseCsv('Time (s),Name\n0,Ada\n')).rejects.toThrow('no column of numbers with a unit');
  });
});

describe('units', () => {
  test('converts milliseconds to seconds', async () => {
    const { recording } = await parseContent('Time (ms),IA (A)\n-100,1\n2300,1\n');

    expect([...recording.timesS]).toEqual([-0.1, 2.3]);
  });

  test('keeps the unit of a channel with its values', async () => {
    expect(await readChannels('Time (s),IA (KA),P (w)\n0,1.2,5000\n')).toEqual({ 'IA (kA)': [1.2], 'P (W)': [5000] });
  });

  test.each([
    'time_ms;ia_ka;p_w',
    'Time ms;IA kA;P W',
    'Time/ms;IA/kA;P/W',
    'Time, ms;IA, kA;P, W',
    '# Time (ms);IA (kA);P (W)',
    'Time;IA;P\nms;kA;W',
    'Time (ms);IA;P\n;[kA];[W]',
  ])('reads the units of the header %j', async (header) => {
    const { recording } = await parseContent(`${header}\n500;1,5;5000\n`);

    expect(recording).toEqual((await parseContent('Time (s),IA (kA),P (W)\n0.5,1.5,5000\n')).recording);
  });

  test('rejects a row of units that contradicts the header', async () => {
    await expect(parseCsv('Time (s),IA\nms,kA\n0,1\n')).rejects.toThrow('"ms" is not a number');
  });

  test.each([
    ['a unit', 'Time (µs);IA (A)\n0;1\n'],
    ['a thousands space', 'Time (s);P (W)\n0;1\u00A0234,5\n'],
  ])('suggests UTF-8 for %s in a legacy code page', async (_text, text) => {
    await expect(parseCsv(encodeText(text, 'latin1'))).rejects.toThrow('Save the file as CSV UTF-8.');
  });

  test('converts the rated current to amperes', async () => {
    const { recording } = await parseContent('Time (s),IA (A),Rated current (kA)\n0,1,0.5\n');

    expect(recording.ratedCurrentA).toBe(500);
  });

  test.each([
    ['Time,IA (A)', 'Column "Time" has no unit. The app expects "Time (s)".'],
    ['Time (s),P', 'Column "P" has no unit. The app expects "P (kW)".'],
    ['Time (cycles),IA (A)', 'Column "Time (cycles)" has a unit that the app cannot convert.'],
  ])('rejects the header %s', async (header, message) => {
    await expect(parseCsv(`${header}\n0,1\n`)).rejects.toThrow(message);
  });
});

describe('numbers', () => {
  test.each(['', ' ', 'NaN', 'n/a', '#N/A'])('reads %j as not measured', async (cell) => {
    expect(await readChannels(`Time (s),IA (A)\n0,${cell}\n`)).toEqual({ 'IA (A)': [NaN] });
  });

  test.each([
    ['a decimal comma in another column', '0;1,234\n0,5;2', 1.234],
    ['a decimal point in another column', '0;1,234\n0.5;2', 1234],
    ['a decimal comma in a later row', '0;1.234\n1;2,5', 1234],
  ])('settles an ambiguous number from %s', async (_evidence, rows, expected) => {
    const channels = await readChannels(`Time (s);P (kW)\n${rows}\n`);

    expect(channels['P (kW)'][0]).toBe(expected);
  });

  test('finds the evidence at the end of a long file', async () => {
    const channels = await readChannels(`Time (s);P (kW)\n${'0;1,234\n'.repeat(10_000)}1;2,5\n`);

    expect(channels['P (kW)'][0]).toBe(1.234);
  });

  test('reads a point as decimal in a comma-delimited file', async () => {
    expect(await readChannels('"Time (s)",P (kW)\n0,1.234\n')).toEqual({ 'P (kW)': [1.234] });
  });

  test('takes the evidence from the known columns before an added one', async () => {
    const channels = await readChannels('Level (m);Time (s);P (kW)\n1.5;0;1,234\n1.5;0,5;2\n');

    expect(channels['P (kW)']).toEqual([1.234, 2]);
  });

  test('reads an unambiguous number with the other separator', async () => {
    expect(await readChannels('Time (s);IA (A)\n0,1;12.34\n')).toEqual({ 'IA (A)': [12.34] });
  });

  test.each([
    ['no evidence', 'Time (s);P (kW)\n0;5\n1;1.234\n'],
    ['no evidence in a comma-delimited file', 'Time (s),P (kW)\n0,5\n1,"1,234"\n'],
    ['conflicting evidence', 'Time (s);P (kW)\n0,1;5\n0,2;9.001\n0,3;9.5\n'],
  ])('names the row and the column of an ambiguous number with %s', async (_evidence, text) => {
    await expect(parseCsv(text)).rejects.toThrow(/^Row 3, column "P \(kW\)": .* a decimal or a thousands separator/);
  });

  test.each(['#DIV/0!', '12 A', '12abc', '1.2.3', '(5)', '-Infinity', '0x10', '0B11', '0o7'])(
    'rejects %j in a known channel',
    async (cell) => {
      await expect(parseCsv(`Time (s),IA (A)\n0,${cell}\n`)).rejects.toThrow(
        `Row 2, column "IA (A)": "${cell}" is not a number.`,
      );
    },
  );
});

describe('rows', () => {
  test.each([
    ['an empty file', ' \n\n', 'The file is empty.'],
    ['binary data with a cell that names a channel', 'P,\0\0\n\0', 'not a CSV, COMTRADE, PDF or zip file'],
    ['a header alone', 'Time (s),IA (A)\n', 'The file has a header but no rows.'],
    ['a short row', 'Time (s),IA (A),IB (A)\n0,1,2\n1,1\n', "Row 3 has 2 of the header's 3 columns."],
    ['unquoted decimal commas', 'Time (s),IA (A)\n0,1,12,5\n', 'Row 2 has 4 cells, but the header has 2 columns.'],
    ['an open quote', 'Time (s),IA (A)\n0,1\n1,"2\n2,3\n', 'Row 3 has a quote that is not closed.'],
    ['a row of units under units', 'Time (s),IA (A)\nms,kA\n0,1\n', 'Row 2, column "Time (s)": "ms" is not a number.'],
    ['a sample with no time', 'Time (s),IA (A)\n,1\n', 'Row 2, column "Time (s)": the cell is empty.'],
    ['a time that decreases', 'Time (s),IA (A)\n1,1\n0,1\n', 'Row 3, column "Time (s)": "0" is earlier than'],
    ['two rated currents', 'Time (s),IA (A),Rated current (A)\n0,1,14\n1,1,1\n', '"1" differs from row 2.'],
    ['a row longer than 1 MB', `Time (s),IA (A)\n0,${'1'.repeat(2_000_000)}`, 'is too long'],
  ])('rejects %s', async (_problem, text, message) => {
    await expect(parseCsv(text)).rejects.toThrow(message);
  });

  test('numbers rows as a spreadsheet does, across slices', async () => {
    await expect(parseCsv(`Title\n\n${createGraphText(10_000)}10000,x\n`)).rejects.toThrow(
      'Row 10004, column "IA (A)"',
    );
  });

  test('reads quoted line breaks across slices', async () => {
    const text = `Time (s),IA (A),Note\n${`0,1,"${'line\n'.repeat(50)}"\n`.repeat(1000)}`;

    expect((await parseContent(text)).recording.timesS).toHaveLength(1000);
  });

  test('decodes characters that span two chunks', async () => {
    const { warnings } = await parseCsv(`Time (s),IA (A),Note\n${`0,1,${'€'.repeat(1000)}\n`.repeat(100)}`);

    expect(warnings).toEqual([]);
  });

  test('reports rows that were removed after saving', async () => {
    const { warnings } = await parseCsv('Time (s),IA (A),Row count\n0,1,3\n1,1,3\n');

    expect(warnings).toEqual(['The file was saved with 3 rows and now has 2. It was cut off or edited.']);
  });
});

describe('a last row with no line break', () => {
  const createText = (cell: string, lastCell: string) => `Time (s),IA (A)\n${`0,${cell}\n`.repeat(30)}1,${lastCell}`;

  test.each([
    ['12.34', '12.3'],
    ['12.34', '12.'],
    ['12.34', '1'],
    ['230', '23'],
  ])('after rows of %s, reads the truncated %s as not measured', async (cell, lastCell) => {
    const channels = await readChannels(createText(cell, lastCell));

    expect(channels['IA (A)'].slice(-2)).toEqual([Number(cell), NaN]);
  });

  test('names the truncated cell', async () => {
    const { warnings } = await parseCsv(createText('12.34', '1'));

    expect(warnings).toEqual([
      'The file seems to be cut off. Row 32, column "IA (A)": "1" has fewer digits than the rows above, and is left out.',
    ]);
  });

  test.each([
    ['as many decimals', createText('12.34', '0.00'), 0],
    ['a zero after running', createText('12.34', '0'), 0],
    ['more decimals', createText('2300', '2.5'), 2.5],
    ['a closing quote', createText('12.34', '"12"'), 12],
    ['an empty row after it', createText('12.34', '12\n,'), 12],
    ['few rows above it', 'Time (s),IA (A)\n0,12.34\n1,12', 12],
  ])('keeps a last cell with %s', async (_evidence, text, expected) => {
    expect((await readChannels(text))['IA (A)'].at(-1)).toBe(expected);
  });
});
