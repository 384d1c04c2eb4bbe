import { getBlockStatistics } from '@/chart/blockStatistics';
import { CancelledError } from '@/formats/parseProgress';

import { createPhaseLossRecording } from '../../../test/helpers/reportData';
import { createAnalysis, createAnalysisAsync } from './analysis';

afterEach(() => jest.restoreAllMocks());

test('gives the result of the synchronous analysis', async () => {
  const recording = createPhaseLossRecording();

  expect(await createAnalysisAsync(recording)).toEqual(createAnalysis(recording));
});

test('caches the statistics of each channel', async () => {
  const recording = createPhaseLossRecording();
  const { values } = recording.channels[0];
  const expectedMax = Math.max(...values);

  await createAnalysisAsync(recording);
  values.fill(0);

  expect(getBlockStatistics(values).getStatistics().max).toBe(expectedMax);
});

test('lets a timer cancel it between two slow steps', async () => {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 50));
  const controller = new AbortController();
  setTimeout(() => controller.abort());

  await expect(createAnalysisAsync(createPhaseLossRecording(), controller.signal)).rejects.toThrow(CancelledError);
});

test('can be cancelled before it has converted a long waveform to RMS', async () => {
  const timesS = Float64Array.from({ length: 20_000 }, (_, index) => index / 1000);
  const channels = [{ name: 'UA', unit: 'V', values: timesS.map((timeS) => Math.sin(100 * Math.PI * timeS)) }];
  const recording = { ...createPhaseLossRecording(), timesS, channels, waveformFrequencyHz: 50 };
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs++);
  const controller = new AbortController();
  setTimeout(() => controller.abort());

  await expect(createAnalysisAsync(recording, controller.signal)).rejects.toThrow(CancelledError);
});
