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
  const { recording, clockResetCount } = convertLoggerRecords(records, DEVICE);
  return { recording, clockResetCount, timesS: [...recording.timesS], values: [...recording.channels[0].values] };
}

test('measures times from the first record', () => {
  const { recording, timesS } = convertTimes([500, 510, 520]);

  expect(timesS).toEqual([0, 10, 20]);
  expect(recording.timeOrigin).toEqual({ epochMs: 500_000, utcOffsetMin: 60 });
});

test('omits the channels that were switched off', () => {
  expect(convertTimes([500]).recording.channels.map(({ name }) => name)).toEqual(['IA']);
});

test('turns missing time into a gap', () => {
  expect(convertTimes([0, 10, 20, 100, 110])).toMatchObject({
    timesS: [0, 10, 20, 30, 100, 110],
    values: [0, 1, 2, NaN, 3, 4],
    clockResetCount: 0,
  });
});

test('continues after a gap where the clock went back', () => {
  expect(convertTimes([500, 510, 0, 10])).toMatchObject({
    timesS: [0, 10, 20, 30, 40],
    values: [0, 1, NaN, 2, 3],
    clockResetCount: 1,
  });
});

test('keeps every record, at ascending times, for any clock', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2 ** 32 - 1), { minLength: 1 }), (clockTimesS) => {
      const { timesS, values } = convertTimes(clockTimesS);

      expect(values.filter((value) => !Number.isNaN(value))).toEqual(clockTimesS.map((_, index) => index));
      expect(timesS.slice(1).every((timeS, index) => timeS > timesS[index])).toBe(true);
    }),
  );
});
