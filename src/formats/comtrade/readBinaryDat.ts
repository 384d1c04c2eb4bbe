import { FormatError } from '../formatError';
import type { Checkpoint } from '../parseProgress';
import { allocateRawData, type BinaryFormat, type ComtradeConfig, type RawData } from './config';
import { ANALOG_OFFSET, getBinaryLayout, MISSING_INT32, TIMESTAMP_OFFSET } from './datLayout';
import { processInBatches } from './processInBatches';

const MISSING_TIMESTAMP = 0xffffffff;
const TIMESTAMP_MODULUS = 2 ** 32;
const END_OF_FILE_BYTE = 0x1a;

const VALUE_TYPES: Record<BinaryFormat, { read: (view: DataView, offset: number) => number; missing: number }> = {
  BINARY: { read: (view, offset) => view.getInt16(offset, true), missing: -0x8000 },
  BINARY32: { read: (view, offset) => view.getInt32(offset, true), missing: MISSING_INT32 },
  FLOAT32: { read: (view, offset) => view.getFloat32(offset, true), missing: Math.fround(-3.4028235e38) },
};

/** Returns false when the first sample numbers do not advance evenly, as when `rowSizeBytes` is not the file's. */
function hasAlignedRows(view: DataView, rowSizeBytes: number): boolean {
  if (view.byteLength < 3 * rowSizeBytes) return true;
  const readSampleNumber = (row: number): number => view.getUint32(row * rowSizeBytes, true);
  return readSampleNumber(2) - readSampleNumber(1) === readSampleNumber(1) - readSampleNumber(0);
}

/** Returns true when the second sample number is the first plus 1 in big-endian order, which the standard forbids. */
function isBigEndian(view: DataView, rowSizeBytes: number): boolean {
  return view.byteLength >= 2 * rowSizeBytes && view.getUint32(rowSizeBytes, false) - view.getUint32(0, false) === 1;
}

/** Reads at most `config.sampleCount` rows of a DAT file in `format`. */
export async function readBinaryDat(
  bytes: Uint8Array,
  config: ComtradeConfig & { dataFormat: BinaryFormat },
  statusIndexes: readonly number[],
  checkpoint: Checkpoint,
): Promise<RawData> {
  const { dataFormat, analogChannels, statusChannels, sampleCount } = config;
  const layout = getBinaryLayout(dataFormat, analogChannels.length, statusChannels.length);
  const { valueSizeBytes, statusOffset, rowSizeBytes } = layout;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (bytes.length !== (sampleCount ?? 0) * rowSizeBytes && !hasAlignedRows(view, rowSizeBytes)) {
    throw new FormatError(
      `The COMTRADE data does not match its configuration, which describes ${dataFormat} rows of ${rowSizeBytes} bytes. Check that the .cfg and the .dat belong to the same record.`,
    );
  }
  if (isBigEndian(view, rowSizeBytes)) {
    throw new FormatError('The COMTRADE data has a byte order that the standard does not allow. Export it as ASCII.');
  }

  const wholeRowCount = Math.floor(bytes.length / rowSizeBytes);
  const rowCount = Math.min(wholeRowCount, sampleCount ?? Infinity);
  const data = allocateRawData(config, statusIndexes, rowCount);
  const { read, missing } = VALUE_TYPES[dataFormat];
  let previousTimestamp = 0;
  let wrapCount = 0;

  const columnCount = analogChannels.length + statusIndexes.length;
  await processInBatches({ rowCount, columnCount }, checkpoint, (startRow, endRow) => {
    for (let row = startRow; row < endRow; row++) {
      const timestamp = view.getUint32(row * rowSizeBytes + TIMESTAMP_OFFSET, true);
      // The counter wraps after 71 minutes, and where a recorder counts up to the trigger from a negative value.
      if (previousTimestamp - timestamp > TIMESTAMP_MODULUS / 2) wrapCount++;
      previousTimestamp = timestamp;
      data.timestamps[row] = timestamp === MISSING_TIMESTAMP ? NaN : timestamp + wrapCount * TIMESTAMP_MODULUS;
    }
    data.analogColumns.forEach((column, index) => {
      const columnOffset = ANALOG_OFFSET + index * valueSizeBytes;
      for (let row = startRow; row < endRow; row++) {
        const value = read(view, row * rowSizeBytes + columnOffset);
        column[row] = value === missing ? NaN : value;
      }
    });
    data.statusColumns.forEach((column, index) => {
      for (let row = startRow; row < endRow; row++) {
        column[row] = (view.getUint8(row * rowSizeBytes + statusOffset + (index >> 3)) >> (index & 7)) & 1;
      }
    });
  });

  const nextRow = bytes.subarray(rowCount * rowSizeBytes, (rowCount + 1) * rowSizeBytes);
  const isPadded = nextRow.every((byte) => byte === END_OF_FILE_BYTE);
  return { ...data, fileRowCount: isPadded ? rowCount : wholeRowCount };
}
