import {
  createCfg,
  encodeText,
  readRecord,
  readRecording,
  readTimes,
  readValues,
} from '../../../test/helpers/comtradeFixtures';
import { UNDECODED_TEXT_WARNING } from '../decodeText';
import { isCfg } from './readComtrade';

describe('channels', () => {
  test.each([
    ['applies the multiplier and the offset', '1,IA,,,A,0.5,3,0,-9,9,1,1,P', [8, 13]],
    ['converts secondary values to primary', '1,IA,,,A,1,1,0,-9,9,400,5,s', [880, 1680]],
    ['converts secondary values whose mark is quoted', '1,IA,,,A,1,0,0,-9,9,400,5,"S"', [800, 1600]],
    ['leaves the ratio of a primary channel unapplied', '1,IA,,,A,1,0,0,-9,9,400,5,P', [10, 20]],
    ['reads blank optional fields', '1,IA,,,A,2,,,,,,,', [20, 40]],
    ['reads a line without its optional fields', '1,IA,,,A,2', [20, 40]],
    [
      'reads padded fields, exponents and decimal limits',
      ' 1, IA , , , A , 2.0e+000, .0,0,-9.5,9.5, 2.0, 1.0, S ',
      [40, 80],
    ],
  ])('%s', async (_, line, expected) => {
    expect(await readValues({ analog: [line] })).toEqual(expected);
  });

  test('warns of a secondary channel with no ratio', async () => {
    const { recording, warnings } = await readRecord({ analog: ['1,IA,,,A,1,0,0,-9,9,0,0,S'] });

    expect(Array.from(recording.channels[0].values)).toEqual([10, 20]);
    expect(warnings).toEqual([expect.stringContaining('secondary values: IA')]);
  });

  test('keeps duplicate and blank names in file order, with their unit and phase', async () => {
    const analog = ['1,I,A,,kA,1', '2,I,,,A,1', '3,,,,V,1'];

    const { channels } = await readRecording({ analog }, '1,0,1,2,3\n2,1000,1,2,3\n');

    expect(channels.map(({ name, unit, phaseId, values }) => [name, unit, phaseId, values[0]])).toEqual([
      ['I', 'kA', 'A', 1],
      ['I', 'A', undefined, 2],
      ['', 'V', undefined, 3],
    ]);
  });

  test('reads a comma in a channel name', async () => {
    const { channels } = await readRecording({ analog: ['1,Pump 1, IA,A,,A,2,0,0,-9,9,1,1,P'] });

    expect(channels).toMatchObject([{ name: 'Pump 1, IA', unit: 'A', values: Float64Array.of(20, 40) }]);
  });

  test('reads a record with no analog channels', async () => {
    const { channels, timesS } = await readRecording({ analog: [], status: ['1,Run,,,0'] }, '1,0,0\n2,1000,1\n');

    expect([channels.length, timesS.length]).toEqual([0, 2]);
  });
});

describe('text', () => {
  test.each([
    ['LF line endings', createCfg({ lineEnding: '\n' })],
    ['empty lines', createCfg({ lineEnding: '\r\n\r\n' })],
    ['trailing commas', createCfg({ lineEnding: ',,\r\n' })],
    ['a BOM', `\uFEFF${createCfg()}`],
    ['Ctrl-Z padding', `${createCfg().trimEnd()} \x1a\x1a`],
    ['UTF-16', new Uint8Array(Buffer.from(`\uFEFF${createCfg()}`, 'utf16le'))],
    ['padded lower-case counts', createCfg({ counts: ' 1, 01a, 0d' })],
    ['a lower-case data format', createCfg({ format: 'ascii' })],
    ['decimal rates', createCfg({ frequency: '50.000', rates: ['1000.000000, 2 '] })],
    ['a blank line frequency', createCfg({ frequency: '' })],
    ['no time multiplier', createCfg({ trailer: [] })],
    ['a comma in the station name', createCfg({ station: 'North, bay 2,Relay,1999' })],
  ])('reads a CFG with %s as a clean one', async (_, cfg) => {
    expect(await readRecord(cfg)).toEqual(await readRecord());
  });

  test('warns of a legacy code page and keeps the numbers', async () => {
    const cfg = new Uint8Array(Buffer.from(createCfg({ analog: ['1,I\xe0,,,\xc0,2,1'] }), 'latin1'));

    const { recording, warnings } = await readRecord(cfg);

    expect(Array.from(recording.channels[0].values)).toEqual([21, 41]);
    expect(warnings).toEqual([UNDECODED_TEXT_WARNING]);
  });

  test.each([
    [createCfg(), true],
    [createCfg({ station: ',' }), true],
    ['Time (s),IA (A)\n0,4\n', false],
    ['1,0,10\n2,1000,20\n', false],
    ['', false],
  ])('recognises a CFG by its content: case %#', (text, expected) => {
    expect(isCfg(encodeText(text))).toBe(expected);
  });
});

describe('time multiplier', () => {
  test.each([
    [1999, ['0.5'], 0.0005],
    [1999, ['0,5'], 0.0005],
    [1999, ['2,5E+00'], 0.0025],
    [2013, ['0,5', '+1,+1', '0,0'], 0.0005],
    [2013, ['0,500000'], 0.0005],
    [2013, ['1,1', '0,0'], 0.001],
    [2013, ['-5,x'], 0.001],
  ])('in revision %i, the lines %j put timestamp 1000 at %f s', async (year, trailer, expectedS) => {
    expect(await readTimes({ station: `S,R,${year}`, rates: ['0,2'], trailer })).toEqual([0, expectedS]);
  });

  test('reads the time codes after a multiplier with a decimal comma', async () => {
    const { timeOrigin } = await readRecording({ station: 'S,R,2013', trailer: ['1,0', '+2,+2', '0,0'] });

    expect(timeOrigin.utcOffsetMin).toBe(120);
  });
});

describe('dates', () => {
  test.each([
    ['Station,Relay', '03/02/24', '2024-03-02'],
    ['Station,Relay', '03/02/98', '1998-03-02'],
    ['Station,Relay', '25/02/2024', '2024-02-25'],
    ['Station,Relay,1991', '03/02/2024', '2024-03-02'],
    ...[1997, 1999, 2000, 2001, 2013].map((year) => [`Station,Relay,${year}`, '03/02/2024', '2024-02-03']),
    ['Station,Relay,1999', '02/25/2024', '2024-02-25'],
    ['Station,Relay,1999', '3.2.2024', '2024-02-03'],
    ['Station,Relay,1999', '2024-02-03', '2024-02-03'],
  ])('with the first line %s, reads %s as %s', async (station, date, expected) => {
    const { timeOrigin } = await readRecording({ station, start: `${date},00:00:00.000000` });

    expect(timeOrigin).toEqual({ epochMs: Date.parse(expected), utcOffsetMin: null });
  });

  test.each([
    ['1:02:3', '01:02:03.000'],
    ['01:02:03.5', '01:02:03.500'],
    ['01:02:03,500000', '01:02:03.500'],
    ['01:02:03.123400000001', '01:02:03.123'],
  ])('reads the time %s', async (time, expected) => {
    const { timeOrigin } = await readRecording({ start: `03/02/2024,${time}` });

    expect(timeOrigin.epochMs).toBe(Date.parse(`2024-02-03T${expected}Z`));
  });

  test.each([
    ['-5h30,-5h30', '15:50:30', -330],
    ['0,+2', '10:20:30', 120],
    ['+1,x', '09:20:30', 60],
    ['x,x', '10:20:30', null],
  ])('applies the time codes %s', async (codes, utcTime, utcOffsetMin) => {
    const { timeOrigin } = await readRecording({ station: 'S,R,2013', trailer: ['1', codes, '0,0'] });

    expect(timeOrigin).toEqual({ epochMs: Date.parse(`2024-02-03T${utcTime}Z`), utcOffsetMin });
  });

  test.each(['', '00/00/0000,00:00:00.000000', '31/02/2024,10:00:00'])('warns of the date "%s"', async (start) => {
    const { recording, warnings } = await readRecord({ start });

    expect(recording.timeOrigin).toBeNull();
    expect(warnings).toEqual([expect.stringContaining('date and time')]);
  });

  test.each([
    ['within the record', '03/02/2024,10:20:30.000500', { timeS: 0.0005, cause: null }],
    ['at the start time', '03/02/2024,10:20:30.000000', null],
    ['with a placeholder date', '01/01/1970,00:00:00.000000', null],
  ])('reads a trigger %s', async (_, trigger, expected) => {
    expect((await readRecording({ trigger })).trip).toEqual(expected);
  });
});

test.each([
  ['another kind of file', 'Name,Phone\nAnn,1\n', 'not a COMTRADE configuration'],
  ['a multiplier that is not a number', { analog: ['1,IA,,,A,x,0'] }, 'Line 3 '],
  ['a decimal comma', { analog: ['1,IA,,,A,0,5,0,0,-9,9,1,1,P'] }, 'Line 3 '],
  ['a decimal comma in revision 1991', { station: 'S,R', analog: ['1,IA,,,A,0,5,0,0,-9,9'] }, 'Line 3 '],
  ['a decimal comma in a line with no ratio', { analog: ['1,IA,,,A,0,5,0,0,-9,9'] }, 'Line 3 '],
  ['a channel line that lacks a field', { analog: ['1,IA,A,A,0.5,0,0,-9,9,1,1,P'] }, 'Line 3 '],
  ['a missing channel line', { counts: '2,2A,0D' }, 'declares 2 channels'],
  ['a missing rate line', { rateCount: 2 }, 'number of sample rates'],
  ['a negative rate', { rates: ['-1,2'] }, 'Line 6 '],
  ['a line that is a multiplier or time codes', { station: 'S,R,2013', trailer: ['0,5'] }, 'Line 10 '],
  ['an unknown data format', { format: 'FLOAT64' }, 'data format'],
  ['too many channels', { counts: '999999,999999A,0D' }, 'The limit is 10000'],
  ['more data than the size limit', { rates: ['1000,2000000000'] }, 'The limit is 64 MB'],
  ['a CFG above its size limit', createCfg().padEnd(2 ** 20 + 1), 'limit of 1 MB'],
])('refuses %s', async (_, cfg, message) => {
  await expect(readRecord(cfg)).rejects.toMatchObject({
    name: 'FormatError',
    message: expect.stringContaining(message),
  });
});
