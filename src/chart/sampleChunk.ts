import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { SampleColumns } from './sampleBuffer';

export function getChunkBytesPerSample(channelCount: number): number {
  return Float64Array.BYTES_PER_ELEMENT + channelCount * Float32Array.BYTES_PER_ELEMENT;
}

/**
 * Returns base64 of the times as float64, then each column as float32. Unlike JSON, this keeps NaN and Infinity.
 * The page only draws the values; readouts come from the app's float64 samples.
 */
export function encodeSampleChunk({ timesS, columns }: SampleColumns): string {
  const sampleCount = timesS.length;
  const bytes = new Uint8Array(sampleCount * getChunkBytesPerSample(columns.length));
  new Float64Array(bytes.buffer, 0, sampleCount).set(timesS);
  const values = new Float32Array(bytes.buffer, timesS.byteLength);
  columns.forEach((column, index) => values.set(column, index * sampleCount));
  return toBase64(bytes);
}

export function decodeSampleChunk(chunk: string, channelCount: number): SampleColumns {
  const buffer = fromBase64(chunk, { format: 'arraybuffer' });
  const sampleCount = buffer.byteLength / getChunkBytesPerSample(channelCount);
  const timesS = new Float64Array(buffer, 0, sampleCount);
  const values = new Float64Array(new Float32Array(buffer, timesS.byteLength));
  const columns = Array.from({ length: channelCount }, (_, index) =>
    values.subarray(index * sampleCount, (index + 1) * sampleCount),
  );
  return { timesS, columns };
}
