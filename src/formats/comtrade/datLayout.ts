import type { BinaryFormat, ComtradeConfig } from './config';

/** A binary row starts with a 32-bit sample number and a 32-bit timestamp. All values are little-endian. */
export const TIMESTAMP_OFFSET = 4;
export const ANALOG_OFFSET = 8;

export const MISSING_INT32 = -0x80000000;

/** An ASCII row starts with the sample number and the timestamp. */
export const LEADING_FIELD_COUNT = 2;

/** A digit and a separator. */
const MIN_ASCII_FIELD_BYTES = 2;

export interface BinaryLayout {
  valueSizeBytes: number;
  /** Status channel N is bit N of the bytes from here. */
  statusOffset: number;
  rowSizeBytes: number;
}

export function getBinaryLayout(format: BinaryFormat, analogCount: number, statusCount: number): BinaryLayout {
  const valueSizeBytes = format === 'BINARY' ? 2 : 4;
  const statusOffset = ANALOG_OFFSET + analogCount * valueSizeBytes;
  return { valueSizeBytes, statusOffset, rowSizeBytes: statusOffset + 2 * Math.ceil(statusCount / 16) };
}

export function getFieldCount({ analogChannels, statusChannels }: ComtradeConfig): number {
  return LEADING_FIELD_COUNT + analogChannels.length + statusChannels.length;
}

/** Returns the size of a binary row, or the size of an ASCII row of one-digit values. */
export function getNominalRowSizeBytes(config: ComtradeConfig): number {
  const { dataFormat, analogChannels, statusChannels } = config;
  if (dataFormat === 'ASCII') return getFieldCount(config) * MIN_ASCII_FIELD_BYTES;
  return getBinaryLayout(dataFormat, analogChannels.length, statusChannels.length).rowSizeBytes;
}
