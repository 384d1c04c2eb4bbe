import fc from 'fast-check';

import { convertToRms } from '@/domain/rms';

import {
  createAsciiDat,
  createBinaryDat,
  createCfg,
  encodeText,
  readRecord,
  readRecording,
  readTimes,
  readValues,
} from '../../../test/helpers/comtradeFixtures';
import { FormatError } from '../formatError';
import { CancelledError } from '../parseProgress';

function createRows(timestamps, getValue = () => 1) {
  return timestamps.map((timestamp, index) => [timestamp, getValue(index)]);
}

function createValueRows(values) {
  return values.map((value, index) => [index * 1000, value]);
}

afterEach(() => jest.restoreAllMocks());

describe('binary data', () => {
  test.each([
    ['BINARY', Int16Array, [-1, -0x8000], [-1, NaN]],
    ['BINARY32', Int32Array, [-0x8000, -0x80000000], [-0x8000, NaN]],
    ['FLOAT32', Float32Array, [1.5, -3.4028235e38], [1.5, NaN]],
    ['FLOAT32', Float32Array, [NaN, Infinity], [NaN, NaN]],
  ])('reads %s values and missing samples', async (format, ValueArray, values, expected) => {
    expect(await readValues({ format }, createBinaryDat(createValueRows(values), ValueArray))).toEqual(expected);
  });

  test.each([
    ['unsigned values across mid-scale', [32000, 32768, 33500, 65535]],
    ['unsigned values above mid-scale', [40000, 40001]],
    ['signed values across zero', [-700, -1, 0, 700]],
  ])('reads %s in a channel that declares 0 to 65535', async (_, values) => {
    const cfg = { format: 'BINARY', analog: ['1,IA,,,A,1,0,0,0,65535,1,1,P'], rates: [`1000,${values.length}`] };

    expect(await readValues(cfg, createBinaryDat(createValueRows(values)))).toEqual(values);
  });

  test('reads signed values in a channel that declares -32768 to 32768', async () => {
    const cfg = { format: 'BINARY', analog: ['1,IA,,,A,1,0,0,-32768,32768,1,1,P'] };

    expect(await readValues(cfg, createBinaryDat(createValueRows([-5, -6])))).toEqual([-5, -6]);
  });

  test('skips a status word in a record with no status channels', async () => {
    const cfg = { format: 'BINARY', analog: ['1,IA,,,A,1', '2,IB,,,A,1'], rates: ['1000,3'] };
    const rows = createValueRows([5, 6, 7]).map((row) => [...row, 0]);

    expect(await readValues(cfg, createBinaryDat(rows, Int16Array, 2))).toEqual([5, 6, 7]);
  });

  test('skips two status words for 17 status channels', async () => {
    const cfg = { format: 'BINARY', status: Array(17).fill('1,Input,,,0') };

    expect(await readValues(cfg, createBinaryDat(createValueRows([5, 6]), Int16Array, 4))).toEqual([5, 6]);
  });

  test('ignores Ctrl-Z padding', async () => {
    const dat = Uint8Array.of(...createBinaryDat(createValueRows([5, 6, 7])), ...Array(30).fill(0x1a));

    expect((await readRecord({ format: 'BINARY', rates: ['1000,3'] }, dat)).warnings).toEqual([]);
  });

  test('refuses big-endian rows', async () => {
    const dat = Uint8Array.of(0, 0, 0, 1, 0, 0, 0, 0, 0, 5, 0, 0, 0, 2, 0, 0, 3, 232, 0, 6);

    await expect(readRecord({ format: 'BINARY' }, dat)).rejects.toThrow('byte order');
  });

  test('refuses rows of another size', async () => {
    const dat = createBinaryDat(createValueRows([5, 6, 7]), Int32Array);

    await expect(readRecord({ format: 'BINARY' }, dat)).rejects.toThrow('belong to the same record');
  });
});

describe('ASCII data', () => {
  test.each(['', ' ', '99999', '999999', 'NaN'])('reads "%s" as a missing sample', async (field) => {
    expect(await readValues({}, createAsciiDat(createValueRows([field, 0])))).toEqual([NaN, 0]);
  });

  test('reads 99999 as a value where the declared range goes beyond it', async () => {
    const cfg = { station: 'S,R', analog: ['1,UA,,,V,1,0,0,-1000000,1000000'] };

    expect(await readValues(cfg, createAsciiDat(createValueRows([99999, 999999])))).toEqual([99999, NaN]);
  });

  test.each([
    ['padding and signs', '001, 0000, +010\n002, 1000, 2.0e1\n'],
    ['arbitrary sample numbers', '7,0,10\n7,1000,20\n'],
    ['no final line break', '1,0,10\n2,1000,20'],
    ['CR line endings', '1,0,10\r2,1000,20\r'],
    ['empty lines and Ctrl-Z', '\n1,0,10\n,,\n2,1000,20\n\x1a'],
    ['trailing commas', '1,0,10,\n2,1000,20,\n'],
    ['UTF-16', new Uint8Array(Buffer.from('\uFEFF1,0,10\n2,1000,20\n', 'utf16le'))],
  ])('reads a DAT with %s as a clean one', async (_, dat) => {
    expect(await readRecord({}, dat)).toEqual(await readRecord());
  });

  test('reads rows across chunk boundaries', async () => {
    const values = Array.from({ length: 6000 }, (_, index) => index);

    expect(await readValues({ rates: ['1000,6000'] }, createAsciiDat(createValueRows(values)))).toEqual(values);
  });

  test.each(['3,20', '3,2000,3'])('leaves out the truncated last row "%s"', async (lastLine) => {
    expect(await readValues({ rates: ['1000,9'] }, `1,0,10\n2,1000,20\n${lastLine}`)).toEqual([10, 20]);
  });

  test.each([
    ['text in place of a number', '1,0,10\n2,1000,x\n', 'Line 2 of the COMTRADE data has "x"'],
    ['too few values', '1,0\n2,1000,20\n', 'should have 3 comma-separated values, but has 2'],
    ['too many values', '1,0,10,5\n', 'should have 3 comma-separated values, but has 4'],
    ['no rows', '', 'no samples'],
    ['no line breaks', '1'.repeat(2 ** 21), 'too long'],
  ])('refuses a DAT with %s', async (_, dat, message) => {
    await expect(readRecord({}, dat)).rejects.toThrow(message);
  });
});

describe.each([
  ['ASCII', createAsciiDat],
  ['BINARY', createBinaryDat],
])('row count of %s data', (format, createDat) => {
  test.each([
    [5, 3],
    [2, 2],
  ])('loads the smaller count when %d are declared, and says so', async (declaredCount, expectedCount) => {
    const cfg = { format, rates: [`1000,${declaredCount}`] };

    const { recording, warnings } = await readRecord(cfg, createDat(createValueRows([1, 2, 3])));

    expect([recording.timesS.length, recording.channels[0].values.length]).toEqual([expectedCount, expectedCount]);
    expect(warnings).toEqual([expect.stringContaining(`declares ${declaredCount} samples, but its data has 3`)]);
  });

  test('loads every row when no count is declared', async () => {
    expect(await readValues({ format, rates: [] }, createDat(createValueRows([1, 2, 3])))).toEqual([1, 2, 3]);
  });
});

describe('sample times', () => {
  const NO_RATE = { rateCount: 0, rates: ['0,3'] };
  const NANOSECOND_START = { station: 'S,R,2013', start: '03/02/2024,10:20:30.000000000' };

  test.each([
    ['increasing timestamps, from the first', { rates: ['1000,3'] }, [-500, 500, 90_500], [0, 0.001, 0.091]],
    ['timestamps with no rate', NO_RATE, [0, 10, 30], [0, 0.00001, 0.00003]],
    ['the time multiplier', { ...NO_RATE, trailer: ['2.5'] }, [0, 400, 800], [0, 0.001, 0.002]],
    ['nanosecond timestamps', { ...NO_RATE, ...NANOSECOND_START }, [0, 1e6, 2e6], [0, 0.001, 0.002]],
    ['the rate when the timestamps are all 0', { rates: ['100,3'] }, [0, 0, 0], [0, 0.01, 0.02]],
    ['the rate when a timestamp is blank', { rates: ['100,3'] }, [0, '', 21_000], [0, 0.01, 0.02]],
    ['the rate when the timestamps are in another unit', { rates: ['100,3'] }, [0, 10, 20], [0, 0.01, 0.02]],
    ['cumulative rate segments', { rates: ['100,2', '10,3', '1,4'] }, [0, 0, 0, 0], [0, 0.01, 0.11, 1.11]],
    ['rate segments that give their lengths', { rates: ['100,3', '10,1'] }, [0, 0, 0, 0], [0, 0.01, 0.02, 0.12]],
  ])('uses %s', async (_, cfg, timestamps, expected) => {
    expect(await readTimes(cfg, createAsciiDat(createRows(timestamps)))).toEqual(expected);
  });

  test('uses the rate when the binary timestamps are 0xFFFFFFFF', async () => {
    expect(await readTimes({ format: 'BINARY' }, createBinaryDat(createRows([0, 0xffffffff])))).toEqual([0, 0.001]);
  });

  test('continues binary timestamps that wrap', async () => {
    const dat = createBinaryDat(createRows([-1000, 0, 1000]));

    expect(await readTimes({ ...NO_RATE, format: 'BINARY' }, dat)).toEqual([0, 0.001, 0.002]);
  });

  test('refuses unordered timestamps with no rate', async () => {
    await expect(readRecord(NO_RATE, createAsciiDat(createRows([0, 20, 10])))).rejects.toThrow('time of sample 3');
  });
});

describe('waveform detection', () => {
  const getSineValue = (frequencyHz) => (index) =>
    Math.round(1000 * Math.sin((2 * Math.PI * frequencyHz * index) / 1000));

  test.each([
    ['a sine', { frequency: '50' }, getSineValue(50), 50],
    ['a sine with a decimal line frequency', { frequency: '16.7' }, getSineValue(16.7), 16.7],
    ['a sine with no line frequency', { frequency: '0' }, getSineValue(60), 60],
    ['RMS values at a high rate', {}, (index) => 100 + (index % 7), null],
    ['signed values at a low rate', { rates: ['50,200'] }, getSineValue(50), null],
    ['a signed power', { analog: ['1,Q,,,kvar,1'] }, () => -5, null],
  ])('classifies %s', async (_, cfg, getValue, expected) => {
    const dat = createAsciiDat(createRows(Array(200).fill(''), getValue));

    expect((await readRecording({ rates: ['1000,200'], ...cfg }, dat)).waveformFrequencyHz).toBe(expected);
  });
});

describe('a long read', () => {
  const cfg = { rates: ['1000,20000'] };
  const dat = createAsciiDat(createValueRows(Array(20_000).fill(1)));

  beforeEach(() => {
    let nowMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 50));
  });

  test('reports increasing progress', async () => {
    const fractions = [];

    await readRecord(cfg, dat, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions.length).toBeGreaterThan(5);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  });

  test('can be cancelled', async () => {
    const controller = new AbortController();

    const result = readRecord(cfg, dat, { signal: controller.signal, onProgress: () => controller.abort() });

    await expect(result).rejects.toBeInstanceOf(CancelledError);
  });
});

test.each([
  ['ASCII', (rows) => encodeText(createAsciiDat(rows.map((row) => [...row, 0])))],
  ['BINARY', (rows) => createBinaryDat(rows, Int16Array, 2)],
  ['FLOAT32', (rows) => createBinaryDat(rows, Float32Array, 2)],
])('a mutated %s record gives a consistent recording or a FormatError', async (format, createDat) => {
  const cfg = encodeText(createCfg({ format, status: ['1,Run,,,0'], rates: ['1000,25', '500,30'] }));
  const dat = createDat(createValueRows(Array.from({ length: 30 }, (_, index) => (index % 5) - 2)));
  const insertions = fc.oneof(
    fc.constantFrom('', ',', '\n', '-', '0', '9999999999', 'e300', 'e-300').map(encodeText),
    fc.uint8Array({ maxLength: 3 }),
  );
  const edits = fc.array(fc.tuple(fc.nat(999), fc.nat(3), insertions), { maxLength: 2 });
  const applyEdits = (bytes, editList) =>
    editList.reduce((result, [position, deleteCount, insertion]) => {
      const offset = position % result.length;
      return Uint8Array.of(...result.subarray(0, offset), ...insertion, ...result.subarray(offset + deleteCount));
    }, bytes);

  const property = fc.asyncProperty(edits, edits, async (cfgEdits, datEdits) => {
    const outcome = await readRecord(applyEdits(cfg, cfgEdits), applyEdits(dat, datEdits)).catch((error) => error);

    if (outcome instanceof FormatError) return;
    if (outcome instanceof Error) throw outcome;
    for (const { timesS, channels } of [outcome.recording, convertToRms(outcome.recording)]) {
      expect(timesS.every((timeS, row) => Number.isFinite(timeS) && timeS > (timesS[row - 1] ?? -1))).toBe(true);
      expect(channels.every(({ values }) => values.length === timesS.length)).toBe(true);
    }
  });
  await fc.assert(property, { numRuns: 300 });
});
