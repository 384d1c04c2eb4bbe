import { parseContent, parseCsv, readFixtureText } from '../../../test/helpers/csvFiles';
import { LOG_CONTENT } from '../../../test/helpers/fileContents';

const SAVED_TIME = '2027-01-10T02:14:36+01:00';

const editStatus = (search: string, replacement: string) => readFixtureText('status').replace(search, replacement);
const editSettings = (search: string, replacement: string) => readFixtureText('settings').replace(search, replacement);

describe('dates', () => {
  test.each([
    '2027-01-31 14:05:06',
    '2027/1/31 14:05:06',
    '31.01.2027 14:05:06',
    '31.1.27 14:05:06',
    '31/01/2027 14:05:06',
    '1/31/2027 2:05:06 PM',
    '31-Jan-27 14:05:06',
    '31 JAN 2027 14:05:06',
    '"January 31, 2027 2:05:06 pm"',
    '46418.5868750000',
  ])('reads %s as a wall-clock time', async (cell) => {
    const { status } = await parseContent(editStatus(SAVED_TIME, cell));

    expect(status.at).toEqual({ epochMs: Date.UTC(2027, 0, 31, 14, 5, 6), utcOffsetMin: null });
  });

  test.each([
    ['2027-01-31T12:00Z', 0],
    ['2027-01-31 17:30:00 +0530', 330],
    ['31.01.2027 07:00 UTC-5', -300],
  ])('reads the offset of %s', async (cell, utcOffsetMin) => {
    const { status } = await parseContent(editStatus(SAVED_TIME, cell));

    expect(status.at).toEqual({ epochMs: Date.UTC(2027, 0, 31, 12), utcOffsetMin });
  });

  test.each([
    ['01.02.2027 00:00', Date.UTC(2027, 1, 1)],
    ['2/2/2027 12:00 AM', Date.UTC(2027, 1, 2)],
  ])('reads %s, which has one meaning', async (cell, epochMs) => {
    const { status } = await parseContent(editStatus(SAVED_TIME, cell));

    expect(status.at.epochMs).toBe(epochMs);
  });

  test('names the row and the column of an ambiguous date', async () => {
    await expect(parseCsv(editStatus(SAVED_TIME, '01/02/2027 14:05'))).rejects.toThrow(
      'Row 2, column "Time": "01/02/2027 14:05" could have the day or the month first.',
    );
  });

  test.each(['$3/$2/$1 ', '$2/$3/$1 '])('settles the order %s from the last row', async (replacement) => {
    const text = readFixtureText('log').replace(/(\d{4})-(\d\d)-(\d\d)T/g, replacement);

    expect(await parseContent(text)).toEqual(LOG_CONTENT);
  });

  test.each(['2027-02-30 10:00', '2027-01-31 25:00', '2027-01-31', 'yesterday'])('rejects %s', async (cell) => {
    await expect(parseCsv(editStatus(SAVED_TIME, cell))).rejects.toThrow(`"${cell}" is not a date and time`);
  });
});

describe('status', () => {
  test('converts watts to kilowatts', async () => {
    const { status } = await parseContent(editStatus('P (kW)', 'P (W)').replace('7.215', '7215'));

    expect(status.p).toBe(7.215);
  });

  test('rejects a unit of another quantity', async () => {
    await expect(parseCsv(editStatus('IA (A)', 'IA (V)'))).rejects.toThrow('Column "IA (V)" has a unit that');
  });

  test('rejects a value outside its schema', async () => {
    await expect(parseCsv(editStatus(',0.85,', ',85,'))).rejects.toThrow('Row 2, column "PF": "85" must be at most 1.');
  });

  test('lists the labels for a state that it lacks', async () => {
    await expect(parseCsv(editStatus('Running', 'Spinning'))).rejects.toThrow(
      '"Spinning" is not one of: Stopped, Running',
    );
  });

  test('names a missing column', async () => {
    await expect(parseCsv(editStatus('Device state', 'State'))).rejects.toThrow('No device state column in header');
  });

  test('rejects a second row', async () => {
    const [header, row] = readFixtureText('status').split('\n');

    await expect(parseCsv([header, row, row].join('\n'))).rejects.toThrow('A status file has one row');
  });
});

describe('log', () => {
  test('puts the newest event first after the rows were sorted', async () => {
    const [header, ...rows] = readFixtureText('log').split('\n');

    expect(await parseContent([header, ...rows.reverse()].join('\n'))).toEqual(LOG_CONTENT);
  });

  test('rejects rows from two devices', async () => {
    await expect(parseCsv(readFixtureText('log').replace("'007", "'008"))).rejects.toThrow(
      /^Row 3, column "Serial number": .* differs from row 2/,
    );
  });
});

describe('settings', () => {
  test('converts a row in another unit', async () => {
    const { settings } = await parseContent(editSettings('120,s,1,600', '2,min,1,10'));

    expect(settings[1]).toEqual({ code: 3, value: 120, min: 60, max: 600 });
  });

  test('reads a raw value of a code that the catalogue has', async () => {
    const { settings } = await parseContent(editSettings('13.5,A,0.5,630', '135,raw,5,6300'));

    expect(settings[0]).toEqual({ code: 1, value: 135, min: 5, max: 6300 });
  });

  test.each([
    ['a value that would be rounded', '13.5,A', '13.55,A', '"13.55" has more decimals than the setting'],
    ['a value above 32 bits', '13.5,A', '1e12,A', 'is too large for a setting'],
    ['an empty value', '13.5,A', ',A', 'Row 2, column "Value": the cell is empty.'],
    ['a unit of another quantity', '13.5,A', '13.5,V', '"V" is not a unit of "Rated current"'],
    ['an option that the setting lacks', 'Class 10', 'Class 11', 'is not one of: Off, Class 5, Class 10'],
    ['a repeated code', '120,s,1,600,3', '1,raw,1,1,9000', '"9000" is also in row 3'],
  ])('rejects %s', async (_problem, search, replacement, message) => {
    await expect(parseCsv(editSettings(search, replacement))).rejects.toThrow(message);
  });
});
