import { decodeTextChunks } from '../decodeText';
import { FormatError } from '../formatError';
import type { Checkpoint } from '../parseProgress';
import { PADDING_CHARACTERS, quoteText } from './cfgFields';
import { allocateRawData, type ComtradeConfig, type RawData } from './config';
import { getFieldCount, getNominalRowSizeBytes, LEADING_FIELD_COUNT } from './datLayout';

const MAX_LINE_LENGTH = 1024 * 1024;
const MISSING_VALUE = 99999;
const MISSING_VALUE_1991 = 999999;
const EMPTY_ROW = /^[\s,]*$/;

/** Calls `processLine` on each line. `isTerminated` is false for the text after the last line break. */
async function forEachLine(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
  processLine: (line: string, lineNumber: number, isTerminated: boolean) => void,
): Promise<void> {
  let pendingText = '';
  let lineNumber = 1;
  await decodeTextChunks(bytes, checkpoint, (chunk) => {
    // A CR at the end stays pending, because the next chunk can start with its LF.
    const lines = (pendingText + chunk.replace(PADDING_CHARACTERS, '')).split(/\r\n|\r(?!$)|\n/);
    pendingText = lines.pop() ?? '';
    for (const line of lines) processLine(line, lineNumber++, true);
    if (pendingText.length > MAX_LINE_LENGTH) {
      throw new FormatError(`Line ${lineNumber} of the COMTRADE data is too long to be a row of ASCII values.`);
    }
  });
  processLine(pendingText, lineNumber, pendingText.endsWith('\r'));
}

/** Returns NaN for a blank field or "NaN". */
function parseField(field: string | undefined, lineNumber: number): number {
  const value = Number(field);
  if (value !== 0 && Number.isFinite(value)) return value;
  const text = field?.trim() ?? '';
  if (value === 0) return text === '' ? NaN : 0;
  if (/^[+-]?nan$/i.test(text)) return NaN;
  throw new FormatError(`Line ${lineNumber} of the COMTRADE data has ${quoteText(text)} in place of a number.`);
}

function isMissingValue(value: number, maxRawValue: number, revision: number): boolean {
  if (value === MISSING_VALUE_1991 && revision === 1991) return true;
  // A marker is an ordinary value in a channel whose declared range goes beyond it.
  return (value === MISSING_VALUE || value === MISSING_VALUE_1991) && !(maxRawValue > value);
}

/** Reads at most `config.sampleCount` rows of an ASCII DAT file. A last row that is cut short is left out. */
export async function readAsciiDat(
  bytes: Uint8Array,
  config: ComtradeConfig,
  statusIndexes: readonly number[],
  checkpoint: Checkpoint,
): Promise<RawData> {
  const { analogChannels, statusChannels, sampleCount, revision } = config;
  const fieldCount = getFieldCount(config);
  // A row has at least its separators, which bounds the allocation by the file size.
  const capacity = Math.min(
    sampleCount ?? Math.ceil((bytes.length + 1) / getNominalRowSizeBytes(config)),
    Math.ceil(bytes.length / fieldCount),
  );
  const { timestamps, analogColumns, statusColumns } = allocateRawData(config, statusIndexes, capacity);
  let fileRowCount = 0;

  function storeRow(fields: readonly string[], row: number, lineNumber: number): void {
    timestamps[row] = parseField(fields[1], lineNumber);
    analogColumns.forEach((column, index) => {
      const value = parseField(fields[LEADING_FIELD_COUNT + index], lineNumber);
      const isMissing =
        value >= MISSING_VALUE && isMissingValue(value, analogChannels[index]?.maxRawValue ?? NaN, revision);
      column[row] = isMissing ? NaN : value;
    });
    statusColumns.forEach((column, index) => {
      column[row] = parseField(fields[LEADING_FIELD_COUNT + analogChannels.length + index], lineNumber);
    });
  }

  await forEachLine(bytes, checkpoint, (line, lineNumber, isTerminated) => {
    if (EMPTY_ROW.test(line)) return;
    if (fileRowCount < capacity) {
      const fields = line.split(',');
      // With no status field after it, the last number of a truncated file can lack digits.
      const mayLackDigits = statusChannels.length === 0 && fileRowCount + 1 < (sampleCount ?? 0);
      if (!isTerminated && fileRowCount > 0 && (fields.length < fieldCount || mayLackDigits)) return;
      if (fields.length < fieldCount || !EMPTY_ROW.test(fields.slice(fieldCount).join())) {
        throw new FormatError(
          `Line ${lineNumber} of the COMTRADE data should have ${fieldCount} comma-separated values, but has ${fields.length}. Check that the .cfg and the .dat belong to the same record.`,
        );
      }
      storeRow(fields, fileRowCount, lineNumber);
    }
    fileRowCount++;
  });

  return {
    timestamps: timestamps.subarray(0, fileRowCount),
    analogColumns: analogColumns.map((column) => (fileRowCount < capacity ? column.slice(0, fileRowCount) : column)),
    statusColumns,
    fileRowCount,
  };
}
