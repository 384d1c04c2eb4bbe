import type { IdentifiedChannel, MotorChannels } from './motorChannels';
import { createOperatingPoint, mapPhases, type OperatingPoint } from './operatingPoint';
import { computeMean, computeMedian, findFinitePeak } from './statistics';

const SEGMENT_DURATION_S = 0.25;
/** Segments of a long recording are longer, so that only steps add to this count. */
const STEADY_SEGMENT_COUNT = 2000;
/** The median of a segment is taken over its first samples, since it contains no step. */
const MEDIAN_SAMPLE_COUNT = 7;
const CURRENT_STEP_RATIO = 0.15;
const VOLTAGE_STEP_RATIO = 0.05;
/** A change below this fraction of the peak current is sensor noise. */
const NOISE_TO_PEAK_RATIO = 0.015;
const MIN_CURRENT_STEP_A = 0.03;
const MIN_VOLTAGE_STEP_V = 2;

/** Consecutive samples with no step between them. */
export interface Segment extends OperatingPoint {
  startS: number;
  /** The time of the sample after the last one. */
  endS: number;
  sampleCount: number;
}

type StepDetector = (fromIndex: number, toIndex: number) => boolean;

function createStepDetector({ currents, voltages }: MotorChannels): StepDetector {
  const [a, b, c] = [currents.A.values, currents.B.values, currents.C.values];
  const stride = Math.ceil(a.length / STEADY_SEGMENT_COUNT);
  const peak = findFinitePeak(
    Array.from({ length: a.length / stride }, (_, index) => Math.max(a[index * stride] ?? 0, b[index * stride] ?? 0)),
  );
  const currentNoise = Math.max(NOISE_TO_PEAK_RATIO * peak, MIN_CURRENT_STEP_A / currents.A.scale);
  const voltage = voltages.A ?? voltages.B ?? voltages.C;
  const voltageNoise = MIN_VOLTAGE_STEP_V / (voltage?.scale ?? 1);

  const hasStep = (from = NaN, to = NaN, ratio: number, noise: number): boolean =>
    to > from * (1 + ratio) + noise || from > to * (1 + ratio) + noise;
  return (from, to) =>
    hasStep(a[from], a[to], CURRENT_STEP_RATIO, currentNoise) ||
    hasStep(b[from], b[to], CURRENT_STEP_RATIO, currentNoise) ||
    hasStep(c[from], c[to], CURRENT_STEP_RATIO, currentNoise) ||
    hasStep(voltage?.values[from], voltage?.values[to], VOLTAGE_STEP_RATIO, voltageNoise);
}

function measureSamples(channels: MotorChannels, indexes: readonly number[]): OperatingPoint {
  const measure = (channel: IdentifiedChannel | undefined): number =>
    channel ? Math.abs(computeMedian(indexes.map((index) => channel.values[index] ?? NaN))) * channel.scale : NaN;
  const currentsA = mapPhases((phase) => measure(channels.currents[phase]));
  const voltagesV = mapPhases((phase) => measure(channels.voltages[phase]));
  const activePowerW = measure(channels.activePower);

  const phaseFactor = channels.voltages.A?.isLineVoltage ? Math.sqrt(3) : 3;
  const apparentPowerVa = [
    measure(channels.apparentPower),
    Math.hypot(activePowerW, measure(channels.reactivePower)),
    phaseFactor * computeMean(Object.values(voltagesV)) * computeMean(Object.values(currentsA)),
  ].find(Number.isFinite);
  return createOperatingPoint({
    currentsA,
    voltagesV,
    activePowerW,
    powerFactor: activePowerW / (apparentPowerVa ?? NaN),
  });
}

/** Groups samples into segments. Omits single-sample spikes, and samples in which a phase current is missing. */
export function* splitIntoSegments(timesS: Float64Array, channels: MotorChannels): Iterable<Segment> {
  const [a, b, c] = [channels.currents.A.values, channels.currents.B.values, channels.currents.C.values];
  const isMeasured = (index: number): boolean =>
    !Number.isNaN((a[index] ?? NaN) + (b[index] ?? NaN) + (c[index] ?? NaN));
  const isStep = createStepDetector(channels);
  const getTimeS = (index: number): number => timesS[Math.min(index, timesS.length - 1)] ?? NaN;
  const maxDurationS = Math.max(SEGMENT_DURATION_S, (getTimeS(Infinity) - getTimeS(0)) / STEADY_SEGMENT_COUNT);

  let index = 0;
  while (index < timesS.length) {
    const firstIndex = index++;
    if (!isMeasured(firstIndex)) continue;
    const startS = getTimeS(firstIndex);
    const medianIndexes = [firstIndex];
    for (; isMeasured(index); index++) {
      if (isStep(firstIndex, index)) {
        // The inrush of a small pump can be a single sample, after the one in which the current begins to rise.
        const isInTransient = index === firstIndex + 1 && isStep(firstIndex - 1, firstIndex);
        const isSpike = !isInTransient && isMeasured(index + 1) && !isStep(firstIndex, index + 1);
        if (isSpike) continue;
        break;
      }
      if ((timesS[index] ?? NaN) - startS >= maxDurationS) break;
      if (medianIndexes.length < MEDIAN_SAMPLE_COUNT) medianIndexes.push(index);
    }
    const sampleCount = index - firstIndex;
    yield { ...measureSamples(channels, medianIndexes), startS, endS: getTimeS(index), sampleCount };
  }
}

export function getInterval(segments: readonly Segment[]): { startS: number; endS: number } {
  return { startS: segments[0]?.startS ?? NaN, endS: segments.at(-1)?.endS ?? NaN };
}

export function getSpanS(segments: readonly Segment[]): number {
  const { startS, endS } = getInterval(segments);
  return endS - startS;
}

/** Returns the time that `segments` cover, without the gaps between them. */
export function sumDurationS(segments: readonly Segment[]): number {
  return segments.reduce((sum, { startS, endS }) => sum + endS - startS, 0);
}

export function countSamples(segments: readonly Segment[]): number {
  return segments.reduce((sum, { sampleCount }) => sum + sampleCount, 0);
}

/** Returns the segments that begin in the first `durationS` of `segments`. */
export function takeLeading(segments: readonly Segment[], durationS: number): Segment[] {
  const { startS } = getInterval(segments);
  return segments.filter((segment) => segment.startS <= startS + durationS);
}
