import { markWaveformGaps } from './waveformGaps';

function createRecording(timesS, waveformFrequencyHz = 50) {
  const values = Float64Array.from(timesS, (_, index) => index);
  return { timesS: Float64Array.from(timesS), channels: [{ name: 'IA', unit: 'A', values }], waveformFrequencyHz };
}

test('inserts a gap in the middle of each pause', () => {
  const { timesS, channels } = markWaveformGaps(createRecording([-0.001, 0, 2, 2.001, 3, 3.001]));

  expect(Array.from(timesS)).toEqual([-0.001, 0, 1, 2, 2.001, (2.001 + 3) / 2, 3, 3.001]);
  expect(Array.from(channels[0].values)).toEqual([0, 1, NaN, 2, 3, NaN, 4, 5]);
});

test.each([
  ['a slow segment', createRecording([0, 0.001, 0.1, 0.2, 0.3, 0.301])],
  ['an RMS recording', createRecording([0, 0.001, 2, 2.001], null)],
])('leaves %s unchanged', (_, recording) => {
  expect(markWaveformGaps(recording)).toBe(recording);
});
