import fc from 'fast-check';

import { convertLoggerRecords } from './loggerRecording';

const DEVICE = { name: 'Well 3 pump', type: 'pump_controller', serial: '240117', firmware: '2.4.1' };
const UNMEASURED = { iA: null, iB: null, iC: null, uA: null, uB: null, uC: null, p: null, q: null, s: null };

/** Each record's IA is its index. */
function convertTimes(timesS) {
  const records = timesS.map((timeS, index) => ({
    at: { epochMs: 1000 * timeS, utcOffsetMin: 60 },
    values: { ...UNMEASURED, iA: index },
  }));
  return convertLoggerRecords(records, DEVICE).map(({ timeOrigin, timesS, channels }) => ({
    timeOrigin,
    timesS: [...timesS],
    channelNames: channels.map(({ name }) => name),
    values: [...channels[0].values],
  }));
}

test('measures times from the first record', () => {
  expect(convertTimes([500, 510, 520])).toMatchObject([
    { timeOrigin: { epochMs: 500_000, utcOffsetMin: 60 }, timesS: [0, 10, 20] },
  ]);
});

test('omits the channels that were switched off', () => {
  expect(convertTimes([500])).toMatchObject([{ channelNames: ['IA'] }]);
});

test('gives no recording when no channel is measured', () => {
  expect(convertLoggerRecords([{ at: { epochMs: 0, utcOffsetMin: 0 }, values: UNMEASURED }], DEVICE)).toEqual([]);
});

test('turns missing time into a gap', () => {
  expect(convertTimes([0, 10, 20, 100, 110])).toMatchObject([
    { timesS: [0, 10, 20, 30, 100, 110], values: [0, 1, 2, NaN, 3, 4] },
  ]);
});

test('starts a new recording where the clock went back', () => {
  expect(convertTimes([500, 510, 100, 110])).toMatchObject([
    { timeOrigin: { epochMs: 500_000 }, timesS: [0, 10], values: [0, 1] },
    { timeOrigin: { epochMs: 100_000 }, timesS: [0, 10], values: [2, 3] },
  ]);
});

test('keeps records with the same time in one recording', () => {
  expect(convertTimes([500, 510, 510, 520])).toMatchObject([{ timesS: [0, 10, 10, 20] }]);
});

test('keeps every record at its stored time, for any clock', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2 ** 32 - 1), { minLength: 1 }), (clockTimesS) => {
      const convertedTimesS = convertTimes(clockTimesS).flatMap(({ timeOrigin, timesS, values }) =>
        timesS.filter((_, index) => !Number.isNaN(values[index])).map((timeS) => timeOrigin.epochMs / 1000 + timeS),
      );

      expect(convertedTimesS).toEqual(clockTimesS);
    }),
  );
});
