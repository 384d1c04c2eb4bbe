import fc from 'fast-check';

import { OVER_RANGE } from './measurement';
import { convertToRms } from './rms';

function createTimes(sampleCount, sampleRateHz, startS = 0) {
  return Array.from({ length: sampleCount }, (_, index) => startS + index / sampleRateHz);
}

function createSine(rms, frequencyHz = 50, angleRad = 0) {
  return (timeS) => rms * Math.SQRT2 * Math.sin(2 * Math.PI * frequencyHz * timeS + angleRad);
}

function createWaveform(timesS, getValue, { unit = 'A', frequencyHz = 50 } = {}) {
  return {
    timesS: Float64Array.from(timesS),
    channels: [{ name: 'IA', unit, phaseId: 'A', values: Float64Array.from(timesS, getValue) }],
    timeOrigin: null,
    device: null,
    trip: { timeS: 0.03, cause: null },
    ratedCurrentA: null,
    waveformFrequencyHz: frequencyHz,
  };
}

function getRoundedRms(recording) {
  return Array.from(convertToRms(recording).channels[0].values, (value) => Math.round(value * 100) / 100);
}

test('returns an RMS recording unchanged', () => {
  const recording = createWaveform([0, 1], () => 5, { frequencyHz: null });

  expect(convertToRms(recording)).toBe(recording);
});

test('gives one RMS value at the middle of each whole cycle', () => {
  const recording = createWaveform(createTimes(50, 1000), createSine(10));

  expect(getRoundedRms(recording)).toEqual([10, 10]);
  expect(Array.from(convertToRms(recording).timesS)).toEqual([0.01, 0.03]);
});

test('keeps the trip and the channel description', () => {
  expect(convertToRms(createWaveform(createTimes(40, 1000), createSine(10)))).toMatchObject({
    trip: { timeS: 0.03 },
    channels: [{ name: 'IA', unit: 'A', phaseId: 'A' }],
    waveformFrequencyHz: null,
  });
});

test('is within 0.5% at any rate from 16 samples a cycle', () => {
  const sampleRatesHz = fc.integer({ min: 960, max: 10_000 });
  fc.assert(
    fc.property(sampleRatesHz, fc.double({ min: 0, max: 7, noNaN: true }), (sampleRateHz, angleRad) => {
      const timesS = createTimes(Math.ceil(sampleRateHz / 10), sampleRateHz);

      const values = getRoundedRms(createWaveform(timesS, createSine(100, 60, angleRad), { frequencyHz: 60 }));

      expect(values.map((value) => Math.abs(value - 100) < 0.5)).toEqual(Array(6).fill(true));
    }),
  );
});

test('continues across a change of the sample rate', () => {
  const timesS = [...createTimes(80, 2000), ...createTimes(20, 500, 0.04)];

  expect(getRoundedRms(createWaveform(timesS, createSine(10)))).toEqual([10, 10, 10, 10]);
});

test.each([NaN, OVER_RANGE])('gives %d for only the cycle that contains it', (value) => {
  const recording = createWaveform(createTimes(60, 1000), createSine(10));
  recording.channels[0].values[20] = value;

  expect(getRoundedRms(recording)).toEqual([10, value, 10]);
});

test('puts a gap where the time jumps', () => {
  const timesS = [...createTimes(25, 1000), ...createTimes(20, 1000, 5)];

  expect(getRoundedRms(createWaveform(timesS, createSine(10)))).toEqual([10, NaN, 10]);
});

test.each([
  ['RMS values', 10, [10, 10, 10]],
  ['amplitudes', 10 * Math.SQRT2, [10, 10, 10]],
  ['instantaneous values', -3, [10, NaN]],
])('converts a slow segment of %s', (_, slowValue, expected) => {
  const timesS = [...createTimes(20, 1000), ...createTimes(3, 50, 0.02)];

  const recording = createWaveform(timesS, (timeS) => (timeS < 0.02 ? createSine(10)(timeS) : slowValue));

  expect(getRoundedRms(recording)).toEqual(expected);
});

test('keeps the sign of a quantity that does not alternate', () => {
  expect(getRoundedRms(createWaveform(createTimes(20, 1000), () => -4, { unit: 'kvar' }))).toEqual([-4]);
});

test('gives no samples for less than one cycle', () => {
  expect(getRoundedRms(createWaveform(createTimes(15, 1000), createSine(10)))).toEqual([]);
});
