import { FormatError } from '../formatError';
import type { Checkpoint } from '../parseProgress';
import {
  allocateRawData,
  type AnalogChannelConfig,
  type BinaryFormat,
  type ComtradeConfig,
  type RawData,
} from './config';
import { ANALOG_OFFSET, getBinaryLayout, MISSING_INT32, TIMESTAMP_OFFSET, type BinaryLayout } from './datLayout';
import { processInBatches } from './processInBatches';

const MISSING_TIMESTAMP = 0xffffffff;
const TIMESTAMP_MODULUS = 2 ** 32;
const END_OF_FILE_BYTE = 0x1a;
/** Recorders declare a signed range as up to 32767 or 32768. */
const INT16_LIMIT = 0x8000;
const STATUS_WORD_BYTES = 2;
/** Bounds the work of telling signed from unsigned values, which is done without yielding. */
const MAX_INSPECTED_ROW_COUNT = 10_000;

interface ValueType {
  read: (view: DataView, offset: number) => number;
  missing: number | null;
}

type BinaryConfig = ComtradeConfig & { dataFormat: BinaryFormat };

const UINT16: ValueType = { read: (view, offset) => view.getUint16(offset, true), missing: null };

const VALUE_TYPES: Record<BinaryFormat, ValueType> = {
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

/** Returns the standard's layout, or the layout with one more status word where only that fills `view` exactly. */
function selectLayout(view: DataView, config: BinaryConfig): BinaryLayout {
  const { dataFormat, analogChannels, statusChannels, sampleCount } = config;
  const layout = getBinaryLayout(dataFormat, analogChannels.length, statusChannels.length);
  const fillsView = (rowSizeBytes: number): boolean => view.byteLength === (sampleCount ?? 0) * rowSizeBytes;
  if (fillsView(layout.rowSizeBytes) || hasAlignedRows(view, layout.rowSizeBytes)) return layout;
  const rowSizeBytes = layout.rowSizeBytes + STATUS_WORD_BYTES;
  // With one analog channel, the two bytes can as well be the upper half of a 32-bit value.
  const canHaveSpareWord = statusChannels.length % 16 === 0 && analogChannels.length > 1;
  if (canHaveSpareWord && fillsView(rowSizeBytes) && hasAlignedRows(view, rowSizeBytes)) {
    return { ...layout, rowSizeBytes };
  }
  throw new FormatError(
    `The COMTRADE data does not match its configuration, which describes ${dataFormat} rows of ${layout.rowSizeBytes} bytes. Check that the .cfg and the .dat belong to the same record.`,
  );
}

/** Returns the sum of the absolute differences between consecutive values at `columnOffset`. */
function computeVariation(view: DataView, { read }: ValueType, columnOffset: number, rowSizeBytes: number): number {
  const rowCount = Math.min(Math.floor(view.byteLength / rowSizeBytes), MAX_INSPECTED_ROW_COUNT);
  let variation = 0;
  for (let row = 1; row < rowCount; row++) {
    const offset = row * rowSizeBytes + columnOffset;
    variation += Math.abs(read(view, offset) - read(view, offset - rowSizeBytes));
  }
  return variation;
}

/**
 * The standard's BINARY values are signed, but a range such as 0 to 65535 declares unsigned ones. They are read so
 * unless that breaks up the curve: with the wrong type, values jump by 65536 where they wrap.
 */
function isUnsigned(view: DataView, channel: AnalogChannelConfig, columnOffset: number, rowSizeBytes: number): boolean {
  if (!(channel.minRawValue >= 0 && channel.maxRawValue > INT16_LIMIT)) return false;
  const getVariation = (type: ValueType): number => computeVariation(view, type, columnOffset, rowSizeBytes);
  return getVariation(UINT16) <= getVariation(VALUE_TYPES.BINARY);
}

/** Reads at most `config.sampleCount` rows of a DAT file in `format`. */
export async function readBinaryDat(
  bytes: Uint8Array,
  config: BinaryConfig,
  statusIndexes: readonly number[],
  checkpoint: Checkpoint,
): Promise<RawData> {
  const { dataFormat, analogChannels, sampleCount } = config;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const { valueSizeBytes, statusOffset, rowSizeBytes } = selectLayout(view, config);
  if (isBigEndian(view, rowSizeBytes)) {
    throw new FormatError('The COMTRADE data has a byte order that the standard does not allow. Export it as ASCII.');
  }

  const wholeRowCount = Math.floor(bytes.length / rowSizeBytes);
  const rowCount = Math.min(wholeRowCount, sampleCount ?? Infinity);
  const data = allocateRawData(config, statusIndexes, rowCount);
  const getColumnOffset = (index: number): number => ANALOG_OFFSET + index * valueSizeBytes;
  const unsignedIndexes = new Set<number>();
  for (const [index, channel] of dataFormat === 'BINARY' ? analogChannels.entries() : []) {
    if (isUnsigned(view, channel, getColumnOffset(index), rowSizeBytes)) unsignedIndexes.add(index);
    await checkpoint(0);
  }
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
      const { read, missing } = unsignedIndexes.has(index) ? UINT16 : VALUE_TYPES[dataFormat];
      const columnOffset = getColumnOffset(index);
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
