import type { Recording } from '../recording';
import { convertToRms } from '../rms';
import { analyzeRun } from './analyzeRun';
import { createInconclusiveFinding, type Finding } from './finding';
import { selectMotorChannels } from './motorChannels';
import { summarizePoints } from './operatingPoint';
import { findRuns } from './runs';
import { countSamples, getInterval, splitIntoSegments, sumDurationS, type Segment } from './segments';
import { findVoltageEpisode } from './voltageRules';

/** Of all findings, only an open phase is evident in fewer samples. */
const MIN_SAMPLE_COUNT = 5;
const MIN_DURATION_S = 0.2;
/** A shorter run is a glitch of the sensors. */
const MIN_RUN_SAMPLE_COUNT = 2;
const IDLE_BASELINE_SEGMENT_COUNT = 5;

/** With the motor stopped throughout, only the supply can be judged. */
function analyzeIdleSupply(segments: readonly Segment[]): Finding {
  const before = summarizePoints(segments.slice(0, IDLE_BASELINE_SEGMENT_COUNT));
  const found = findVoltageEpisode(segments, before.meanVoltageV);
  if (!found) return createInconclusiveFinding('no_current', null);
  const evidence = { before, during: summarizePoints(found.episode), ratedCurrentA: null };
  return { cause: found.cause, phase: null, interval: getInterval(found.episode), evidence };
}

/**
 * Returns what the samples of `recording` show; the device's trip cause is not read. Of several runs, the last one
 * with a fault decides. Returns null when `recording` has no three phase currents. The rules are in docs/findings.md.
 */
export function analyzeRecording(recording: Recording): Finding | null {
  const segments = iterateSegments(recording);
  return segments && analyzeSegments([...segments], recording);
}

/** The first step of `analyzeRecording`, which reads every sample. It is lazy, so that a caller can pause it. */
export function iterateSegments(recording: Recording): Iterable<Segment> | null {
  const { timesS, channels } = convertToRms(recording);
  const motorChannels = selectMotorChannels(channels);
  return motorChannels && splitIntoSegments(timesS, motorChannels);
}

/** The second step of `analyzeRecording`. */
export function analyzeSegments(segments: readonly Segment[], recording: Recording): Finding {
  if (sumDurationS(segments) < MIN_DURATION_S) return createInconclusiveFinding('too_few_samples', null);
  const findings = findRuns(segments, recording)
    .filter((run) => countSamples(run.segments) >= MIN_RUN_SAMPLE_COUNT)
    .map(analyzeRun)
    .reverse();
  const fault = findings.find(({ interval }) => interval !== null);
  if (countSamples(segments) < MIN_SAMPLE_COUNT && fault?.cause !== 'phase_loss') {
    return createInconclusiveFinding('too_few_samples', null);
  }
  return fault ?? findings[0] ?? analyzeIdleSupply(segments);
}
