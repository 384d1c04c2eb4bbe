import { OVER_RANGE } from '@/domain/measurement';
import type { Channel, Recording } from '@/domain/recording';
import type { Timestamp } from '@/domain/timestamp';

import { decodeText, hasUndecodedText, UNDECODED_TEXT_WARNING } from '../decodeText';
import { FormatError } from '../formatError';
import { assertImportSize } from '../importLimit';
import { createCheckpoint, scaleCheckpoint, type Checkpoint, type ParseOptions } from '../parseProgress';
import { parseAnnotations, type Annotations } from './annotations';
import { createLineError, splitCfgLines } from './cfgFields';
import { subtractCfgTimesS } from './cfgTime';
import type { ComtradeConfig, RawData } from './config';
import { getNominalRowSizeBytes } from './datLayout';
import { detectWaveformFrequency } from './detectWaveform';
import { findChannelCountsIndex, parseCfg } from './parseCfg';
import { processInBatches } from './processInBatches';
import { readAsciiDat } from './readAsciiDat';
import { readBinaryDat } from './readBinaryDat';
import { computeSampleTimes, roundToNanoseconds } from './sampleTimes';

export interface ComtradeResult {
  recording: Recording;
  /** What could not be read or was left out, in the user's words. */
  warnings: string[];
}

const MAX_CFG_BYTES = 1024 * 1024;
const SNIFF_BYTES = 1024;

/** Some recorders round the trigger time to milliseconds, which can put it after the last sample. */
const TRIGGER_TOLERANCE_S = 0.001;

/** Returns true when `bytes` start like a CFG file. */
export function isCfg(bytes: Uint8Array): boolean {
  return findChannelCountsIndex(splitCfgLines(decodeText(bytes.subarray(0, SNIFF_BYTES)))) !== -1;
}

function readDat(
  dat: Uint8Array,
  config: ComtradeConfig,
  statusIndexes: readonly number[],
  checkpoint: Checkpoint,
): Promise<RawData> {
  const { dataFormat } = config;
  if (dataFormat === 'ASCII') return readAsciiDat(dat, config, statusIndexes, checkpoint);
  return readBinaryDat(dat, { ...config, dataFormat }, statusIndexes, checkpoint);
}

/** Converts the columns of `data` to primary values in place, and returns them as channels. */
async function scaleChannels(
  config: ComtradeConfig,
  data: RawData,
  annotations: Annotations | null,
  checkpoint: Checkpoint,
): Promise<Channel[]> {
  const columns = config.analogChannels.map((channel, index) => ({
    channel,
    values: data.analogColumns[index] ?? new Float64Array(),
    overRangeFlags: data.statusColumns.get(annotations?.overRangeIndexes.get(index) ?? -1),
  }));
  const size = { rowCount: data.timestamps.length, columnCount: columns.length };
  await processInBatches(size, checkpoint, (startRow, endRow) => {
    for (const { channel, values, overRangeFlags } of columns) {
      const { multiplier, offset } = channel;
      const primaryRatio = channel.primaryRatio ?? 1;
      // 1234 / 100 is the nearest double to 12.34, which 1234 * 0.01 need not be.
      const reciprocal = Math.round(1 / multiplier);
      const [factor, divisor] = reciprocal > 0 && 1 / reciprocal === multiplier ? [1, reciprocal] : [multiplier, 1];
      for (let row = startRow; row < endRow; row++) {
        const value = (((values[row] ?? NaN) * factor) / divisor + offset) * primaryRatio;
        values[row] = value > -Infinity && value < Infinity ? value : NaN;
        if (overRangeFlags?.[row]) values[row] = OVER_RANGE;
      }
    }
  });
  return columns.map(({ channel: { name, unit, phaseId }, values }) => ({
    name,
    unit,
    values,
    ...(phaseId && { phaseId }),
  }));
}

function getTimeOrigin(config: ComtradeConfig, firstTimeS: number): Timestamp | null {
  const { startTime, timeOffsetMin, localOffsetMin } = config;
  // The start of 1970 stands for a clock that was never set.
  if (startTime === null || (startTime.wallClockMs === 0 && startTime.fractionS === 0)) return null;
  const wallClockMs = startTime.wallClockMs + Math.round((startTime.fractionS - firstTimeS) * 1000);
  if (Number.isNaN(new Date(wallClockMs).getTime())) return null;
  if (timeOffsetMin === null) return { epochMs: wallClockMs, utcOffsetMin: null };
  return { epochMs: wallClockMs - timeOffsetMin * 60_000, utcOffsetMin: localOffsetMin ?? timeOffsetMin };
}

function getTrip(config: ComtradeConfig, annotations: Annotations | null, durationS: number): Recording['trip'] {
  if (!config.startTime || !config.triggerTime) return null;
  const triggerS = subtractCfgTimesS(config.triggerTime, config.startTime);
  if (annotations) {
    return annotations.trip && { ...annotations.trip, timeS: roundToNanoseconds(annotations.firstTimeS + triggerS) };
  }
  // A recorder with no trigger repeats the start time, or writes a placeholder date.
  const timeS = roundToNanoseconds(triggerS);
  return timeS > 0 && timeS <= durationS + TRIGGER_TOLERANCE_S ? { timeS, cause: null } : null;
}

function listWarnings(cfgText: string, config: ComtradeConfig, { timestamps, fileRowCount }: RawData): string[] {
  const warnings: string[] = [];
  if (hasUndecodedText(cfgText)) warnings.push(UNDECODED_TEXT_WARNING);
  if (fileRowCount !== (config.sampleCount ?? timestamps.length)) {
    warnings.push(
      `The record declares ${config.sampleCount ?? 0} samples, but its data has ${fileRowCount}. The first ${timestamps.length} are shown.`,
    );
  }
  const unscaledNames = config.analogChannels
    .filter((channel) => channel.primaryRatio === null)
    .map(({ name }) => name);
  if (unscaledNames.length > 0) {
    warnings.push(`These channels have no transformer ratio and show secondary values: ${unscaledNames.join(', ')}.`);
  }
  if (config.startTime === null) warnings.push('The date and time of the record are missing or could not be read.');
  if (config.ambiguousTimeLine) {
    warnings.push(
      `Line ${config.ambiguousTimeLine.lineNumber} of the COMTRADE configuration is read as time zones. If it is the time multiplier, write it with a decimal point and import the record again.`,
    );
  }
  return warnings;
}

/** Reads a COMTRADE record as primary values. Rejects with a `FormatError`, or a `CancelledError` once aborted. */
export async function readComtrade(
  { cfg, dat }: { cfg: Uint8Array; dat: Uint8Array },
  options: ParseOptions = {},
): Promise<ComtradeResult> {
  const checkpoint = createCheckpoint(options);
  if (cfg.length > MAX_CFG_BYTES) throw new FormatError('The COMTRADE configuration is larger than the limit of 1 MB.');
  const cfgText = decodeText(cfg);
  const config = parseCfg(cfgText);
  if (config.ambiguousTimeLine && !options.isStored) {
    throw createLineError(config.ambiguousTimeLine, 'the time multiplier with a decimal point');
  }
  // A value takes at least 2 bytes in the file and 8 decoded, so this also bounds the columns to 4 times the limit.
  assertImportSize((config.sampleCount ?? 0) * getNominalRowSizeBytes(config), 'The data that the record declares');
  assertImportSize(dat.length, 'The COMTRADE data');

  const annotations = parseAnnotations(config);
  const statusIndexes = [...(annotations?.overRangeIndexes.values() ?? [])];
  const data = await readDat(dat, config, statusIndexes, scaleCheckpoint(checkpoint, 0, 0.7));
  if (data.timestamps.length === 0) throw new FormatError('The COMTRADE data has no samples.');
  const firstTimeS = annotations?.firstTimeS ?? 0;
  const timesS = await computeSampleTimes(config, data.timestamps, firstTimeS, scaleCheckpoint(checkpoint, 0.7, 0.8));
  const channels = await scaleChannels(config, data, annotations, scaleCheckpoint(checkpoint, 0.8, 1));

  return {
    recording: {
      timesS,
      channels,
      timeOrigin: getTimeOrigin(config, firstTimeS),
      device: annotations?.device ?? null,
      trip: getTrip(config, annotations, timesS[timesS.length - 1] ?? 0),
      ratedCurrentA: annotations?.ratedCurrentA ?? null,
      // An export gives a line frequency only for waveforms.
      waveformFrequencyHz: annotations
        ? config.lineFrequencyHz || null
        : detectWaveformFrequency(timesS, channels, config.lineFrequencyHz),
    },
    warnings: listWarnings(cfgText, config, data),
  };
}
