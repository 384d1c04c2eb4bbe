import { OVER_RANGE } from '@/domain/measurement';
import type { Channel, Recording } from '@/domain/recording';

import { scaleCheckpoint, type Checkpoint } from '../parseProgress';
import { describeOverRangeChannel, describeTripChannel } from './annotations';
import type { StatusChannelConfig } from './config';
import { processInBatches } from './processInBatches';

/** Below 2³¹, also for timestamps, which some tools read as signed. */
export const MAX_RAW_VALUE = 2_000_000_000;

/** Samples count as evenly spaced within the resolution of a CFG time. */
const SPACING_TOLERANCE_S = 1e-6;

export interface AnalogColumn {
  channel: Channel;
  /** A value is stored as the integer nearest to value × 10 ^ `decimalCount`. */
  decimalCount: number;
}

export interface StatusColumn extends StatusChannelConfig {
  isSet: (row: number) => boolean;
}

/** How a recording maps to the columns of a BINARY32 file. */
export interface ExportLayout {
  analogColumns: AnalogColumn[];
  statusColumns: StatusColumn[];
  /** Null when the samples are not evenly spaced. */
  sampleRateHz: number | null;
  /** Microseconds for each unit of a timestamp. */
  timeMultiplier: number;
}

/** Returns 10 ^ `exponent` as the nearest double, which `**` does not guarantee. */
export function computePowerOfTen(exponent: number): number {
  return Number(`1e${exponent}`);
}

/** Returns the most decimals, up to `maxDecimalCount`, with which `magnitude` fits a raw value. Can be negative. */
function fitDecimalCount(magnitude: number, maxDecimalCount: number): number {
  return Math.min(maxDecimalCount, Math.floor(Math.log10(MAX_RAW_VALUE / magnitude)));
}

async function planTiming(
  timesS: Float64Array,
  checkpoint: Checkpoint,
): Promise<Pick<ExportLayout, 'sampleRateHz' | 'timeMultiplier'>> {
  const firstTimeS = timesS[0] ?? 0;
  const durationS = (timesS[timesS.length - 1] ?? 0) - firstTimeS;
  const meanIntervalS = durationS / (timesS.length - 1);
  let isEvenlySpaced = durationS > 0;
  let minIntervalS = Infinity;
  await processInBatches({ rowCount: timesS.length, columnCount: 1 }, checkpoint, (startRow, endRow) => {
    for (let row = startRow; row < endRow; row++) {
      const timeS = timesS[row] ?? NaN;
      if (Math.abs(timeS - firstTimeS - row * meanIntervalS) > SPACING_TOLERANCE_S) isEvenlySpaced = false;
      const intervalS = timeS - (timesS[row - 1] ?? NaN);
      if (intervalS > 0 && intervalS < minIntervalS) minIntervalS = intervalS;
    }
  });
  // Microseconds suit the most tools, so the unit is finer only above 1 MHz, and coarser only beyond 33 minutes.
  const decimalCount = fitDecimalCount(durationS * 1e6, minIntervalS < 0.999e-6 ? 3 : 0);
  return {
    sampleRateHz: isEvenlySpaced ? Number((1 / meanIntervalS).toPrecision(12)) : null,
    timeMultiplier: computePowerOfTen(-decimalCount),
  };
}

export async function planExportLayout(
  { timesS, channels, trip }: Recording,
  checkpoint: Checkpoint,
): Promise<ExportLayout> {
  const ranges = channels.map((channel) => ({ channel, peak: 0, hasOverRange: false }));
  const size = { rowCount: timesS.length, columnCount: channels.length };
  await processInBatches(size, scaleCheckpoint(checkpoint, 0, 0.8), (startRow, endRow) => {
    for (const range of ranges) {
      const { values } = range.channel;
      for (let row = startRow; row < endRow; row++) {
        const magnitude = Math.abs(values[row] ?? NaN);
        if (magnitude === OVER_RANGE) range.hasOverRange = true;
        else if (magnitude > range.peak) range.peak = magnitude;
      }
    }
  });

  const statusColumns: StatusColumn[] = [];
  if (trip)
    statusColumns.push({ ...describeTripChannel(trip.cause), isSet: (row) => (timesS[row] ?? NaN) >= trip.timeS });
  ranges.forEach(({ channel: { name, values }, hasOverRange }, index) => {
    if (!hasOverRange) return;
    statusColumns.push({ ...describeOverRangeChannel(name, index), isSet: (row) => values[row] === OVER_RANGE });
  });
  return {
    analogColumns: ranges.map(({ channel, peak }) => ({ channel, decimalCount: fitDecimalCount(peak, 12) })),
    statusColumns,
    ...(await planTiming(timesS, scaleCheckpoint(checkpoint, 0.8, 1))),
  };
}
