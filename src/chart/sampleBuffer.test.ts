import { SampleBuffer } from './sampleBuffer';

function appendRolling(buffer, startIndex, endIndex, windowLength) {
  for (let index = startIndex; index < endIndex; index++) {
    buffer.append({ timesS: Float64Array.of(index), columns: [Float64Array.of(2 * index)] });
    buffer.discardBefore(index - windowLength + 1);
  }
}

test('holds the newest samples of a rolling window', () => {
  const buffer = new SampleBuffer(1);

  appendRolling(buffer, 0, 100, 3);

  expect(buffer.getSamples()).toEqual({
    timesS: Float64Array.of(97, 98, 99),
    columns: [Float64Array.of(194, 196, 198)],
  });
});

test('does not change samples that it returned earlier', () => {
  const buffer = new SampleBuffer(1);
  appendRolling(buffer, 0, 3, 3);
  const { timesS } = buffer.getSamples();

  appendRolling(buffer, 3, 100, 3);

  expect(timesS).toEqual(Float64Array.of(0, 1, 2));
});

test('allocates about twice the window after 8 hours at 10 Hz', () => {
  const buffer = new SampleBuffer(1);

  appendRolling(buffer, 0, 8 * 3600 * 10, 6000);

  expect(buffer.getSamples().timesS.buffer.byteLength / 8).toBeLessThanOrEqual(2 * 6000 + 1);
});
