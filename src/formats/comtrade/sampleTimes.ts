import { FormatError } from '../formatError';
import { scaleCheckpoint, type Checkpoint } from '../parseProgress';
import type { ComtradeConfig, RateSegment } from './config';
import { processInBatches } from './processInBatches';

/** Timestamps agree with a rate when their interval is within this fraction of the rate's. */
const INTERVAL_TOLERANCE = 0.5;

/** Returns the seconds from the first row to `row`. */
type Clock = (row: number) => number;

/** Removes the binary rounding error of a sum of decimal times. Adding 0 turns -0 into 0. */
export function roundToNanoseconds(timeS: number): number {
  return Math.round(timeS * 1e9) / 1e9 + 0;
}

/** Returns the clock of the sample rates, for rows in ascending order, or null if a rate is missing. */
function createRateClock(allSegments: readonly RateSegment[]): Clock | null {
  const segments = allSegments.filter(({ endSample }, index) => endSample !== allSegments[index - 1]?.endSample);
  if (segments.length === 0 || segments.some(({ rateHz }) => rateHz === 0)) return null;
  let segmentIndex = 0;
  let baseRow = 0;
  let baseTimeS = 0;
  return (row) => {
    let segment = segments[segmentIndex];
    while (segment && row >= segment.endSample && segmentIndex < segments.length - 1) {
      const lastRow = Math.max(segment.endSample - 1, 0);
      baseTimeS += (lastRow - baseRow) / segment.rateHz;
      baseRow = lastRow;
      segment = segments[++segmentIndex];
    }
    return baseTimeS + (row - baseRow) / (segment?.rateHz ?? NaN);
  };
}

/**
 * Returns true when the timestamps increase and most of their intervals fit the rates. They do not fit when a recorder
 * counts them in another unit than it declares.
 */
async function areTimestampsUsable(
  { timestampUnitS }: ComtradeConfig,
  timestamps: Float64Array,
  rateClock: Clock,
  checkpoint: Checkpoint,
): Promise<boolean> {
  let isIncreasing = true;
  let fittingCount = 0;
  let previousRateTimeS = 0;
  await processInBatches({ rowCount: timestamps.length, columnCount: 1 }, checkpoint, (startRow, endRow) => {
    for (let row = Math.max(startRow, 1); row < endRow && isIncreasing; row++) {
      const intervalS = ((timestamps[row] ?? NaN) - (timestamps[row - 1] ?? NaN)) * timestampUnitS;
      const rateTimeS = rateClock(row);
      isIncreasing = intervalS > 0;
      if (Math.abs(intervalS / (rateTimeS - previousRateTimeS) - 1) <= INTERVAL_TOLERANCE) fittingCount++;
      previousRateTimeS = rateTimeS;
    }
  });
  return isIncreasing && 2 * fittingCount >= timestamps.length - 1;
}

/** Returns the time of each row, from `firstTimeS`: by `timestamps` where they are usable, else by the rates. */
export async function computeSampleTimes(
  config: ComtradeConfig,
  timestamps: Float64Array,
  firstTimeS: number,
  checkpoint: Checkpoint,
): Promise<Float64Array> {
  const referenceClock = createRateClock(config.rateSegments);
  const usesRates =
    referenceClock &&
    !(await areTimestampsUsable(config, timestamps, referenceClock, scaleCheckpoint(checkpoint, 0, 0.5)));
  const rateClock = usesRates ? createRateClock(config.rateSegments) : null;
  const clock: Clock =
    rateClock ?? ((row) => ((timestamps[row] ?? NaN) - (timestamps[0] ?? NaN)) * config.timestampUnitS);

  const timesS = new Float64Array(timestamps.length);
  timesS[0] = firstTimeS;
  const size = { rowCount: timesS.length, columnCount: 1 };
  await processInBatches(size, scaleCheckpoint(checkpoint, 0.5, 1), (startRow, endRow) => {
    for (let row = Math.max(startRow, 1); row < endRow; row++) {
      const timeS = roundToNanoseconds(firstTimeS + clock(row));
      if (!(timeS > (timesS[row - 1] ?? NaN) && timeS < Infinity)) {
        throw new FormatError(
          `The time of sample ${row + 1} is unknown: the record has no usable sample rate, and the timestamp is missing or out of order.`,
        );
      }
      timesS[row] = timeS;
    }
  });
  return timesS;
}
