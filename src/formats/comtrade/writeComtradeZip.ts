import { strToU8 } from 'fflate';

import type { Recording } from '@/domain/recording';

import { createCheckpoint, scaleCheckpoint, type Checkpoint, type ParseOptions } from '../parseProgress';
import { writeZip } from '../writeZip';
import { ANALOG_OFFSET, getBinaryLayout, MISSING_INT32, TIMESTAMP_OFFSET } from './datLayout';
import { computePowerOfTen, planExportLayout, type ExportLayout } from './exportLayout';
import { formatCfg } from './formatCfg';
import { processInBatches } from './processInBatches';

async function encodeDat(timesS: Float64Array, layout: ExportLayout, checkpoint: Checkpoint): Promise<Uint8Array> {
  const { analogColumns, statusColumns, timeMultiplier } = layout;
  const binaryLayout = getBinaryLayout('BINARY32', analogColumns.length, statusColumns.length);
  const { valueSizeBytes, statusOffset, rowSizeBytes } = binaryLayout;
  const view = new DataView(new ArrayBuffer(timesS.length * rowSizeBytes));
  const firstTimeS = timesS[0] ?? 0;
  let timestamp = -1;

  const size = { rowCount: timesS.length, columnCount: analogColumns.length + statusColumns.length };
  await processInBatches(size, checkpoint, (startRow, endRow) => {
    for (let row = startRow; row < endRow; row++) {
      // Timestamps must increase, also where two samples are less than one unit apart.
      timestamp = Math.max(timestamp + 1, Math.round((((timesS[row] ?? NaN) - firstTimeS) * 1e6) / timeMultiplier));
      view.setUint32(row * rowSizeBytes, row + 1, true);
      view.setUint32(row * rowSizeBytes + TIMESTAMP_OFFSET, timestamp, true);
    }
    analogColumns.forEach(({ channel: { values }, decimalCount }, index) => {
      const scale = computePowerOfTen(decimalCount);
      const columnOffset = ANALOG_OFFSET + index * valueSizeBytes;
      for (let row = startRow; row < endRow; row++) {
        const value = values[row] ?? NaN;
        const rawValue = Number.isFinite(value) ? Math.round(value * scale) : MISSING_INT32;
        view.setInt32(row * rowSizeBytes + columnOffset, rawValue, true);
      }
    });
    statusColumns.forEach(({ isSet }, index) => {
      for (let row = startRow; row < endRow; row++) {
        const offset = row * rowSizeBytes + statusOffset + (index >> 3);
        if (isSet(row)) view.setUint8(offset, view.getUint8(offset) | (1 << (index & 7)));
      }
    });
  });
  return new Uint8Array(view.buffer);
}

/**
 * Returns a zip of `baseName`.cfg and `baseName`.dat: revision 2013, BINARY32. `baseName` must be a safe file name.
 * Rejects with a `CancelledError` once aborted.
 */
export async function writeComtradeZip(
  recording: Recording,
  baseName: string,
  options: ParseOptions = {},
): Promise<Uint8Array> {
  const checkpoint = createCheckpoint(options);
  const layout = await planExportLayout(recording, scaleCheckpoint(checkpoint, 0, 0.2));
  const dat = await encodeDat(recording.timesS, layout, scaleCheckpoint(checkpoint, 0.2, 0.5));
  const entries = [
    { fileName: `${baseName}.cfg`, bytes: strToU8(formatCfg(recording, layout)) },
    { fileName: `${baseName}.dat`, bytes: dat, shouldCompress: false },
  ];
  return writeZip(entries, {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(0.5 + fraction / 2),
  });
}
