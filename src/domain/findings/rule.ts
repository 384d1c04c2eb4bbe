import {
  createInconclusiveFinding,
  type Evidence,
  type FaultCause,
  type FaultFinding,
  type InconclusiveFinding,
  type InconclusiveReason,
} from './finding';
import { summarizePoints, type OperatingPoint } from './operatingPoint';
import type { Run } from './runs';
import { countSamples, getInterval, sumDurationS, type Segment } from './segments';
import type { Start } from './start';
import { LIGHT_LOAD_CURRENT_PU, LOADED_POWER_FACTOR, LOW_POWER_FACTOR } from './thresholds';

/** An episode continues across an interruption up to this long, or up to this fraction of its duration so far. */
const MAX_INTERRUPTION_S = 0.4;
const MAX_INTERRUPTION_RATIO = 0.2;
const MIN_RECOVERED_SAMPLE_COUNT = 3;

export interface RuleContext {
  run: Run;
  start: Start;
  /** The first seconds of `start.running`. */
  baseline: OperatingPoint;
}

export type RuleResult = FaultFinding | InconclusiveFinding | null;

/** How long a condition must hold to be a fault. */
export interface Persistence {
  /** For an episode that lasts to the end of the run. */
  finalS: number;
  finalSampleCount: number;
  /** For an episode from which the motor recovers. */
  recoveredS: number;
}

/** Returns how heavily the motor is loaded at the baseline. */
export function classifyLoad({ run, baseline }: RuleContext): 'loaded' | 'light' | 'unknown' {
  const currentPu = baseline.meanCurrentA / run.ratedCurrentA;
  if (baseline.powerFactor >= LOADED_POWER_FACTOR || currentPu > LIGHT_LOAD_CURRENT_PU) return 'loaded';
  return baseline.powerFactor < LOW_POWER_FACTOR || currentPu <= LIGHT_LOAD_CURRENT_PU ? 'light' : 'unknown';
}

/** Returns true when an episode over `interval` is still in progress at `timeS`. */
export function continuesTo(interval: { startS: number; endS: number }, timeS: number): boolean {
  const toleranceS = Math.max(MAX_INTERRUPTION_S, MAX_INTERRUPTION_RATIO * (interval.endS - interval.startS));
  return timeS - interval.endS <= toleranceS;
}

/** Returns the last stretch of `segments` in which `matches` holds for as long as `persistence` requires. */
export function findEpisode(
  segments: readonly Segment[],
  persistence: Persistence,
  matches: (segment: Segment) => boolean,
): Segment[] | null {
  const episodes: Segment[][] = [];
  let isPreviousMatch = false;
  for (const segment of segments) {
    const isMatch = matches(segment);
    const episode = episodes.at(-1);
    if (isMatch && episode && (isPreviousMatch || continuesTo(getInterval(episode), segment.startS))) {
      episode.push(segment);
    } else if (isMatch) {
      episodes.push([segment]);
    }
    isPreviousMatch = isMatch;
  }

  const { endS } = getInterval(segments);
  const isPersistent = (episode: Segment[]): boolean =>
    continuesTo(getInterval(episode), endS)
      ? sumDurationS(episode) >= persistence.finalS && countSamples(episode) >= persistence.finalSampleCount
      : sumDurationS(episode) >= persistence.recoveredS && countSamples(episode) >= MIN_RECOVERED_SAMPLE_COUNT;
  return episodes.filter(isPersistent).at(-1) ?? null;
}

/** Returns true when the motor is switched off during `episode`, as a protection device does in a fault. */
export function endsInShutdown({ run }: RuleContext, episode: readonly Segment[]): boolean {
  return (run.endsInStop || run.endsInTrip) && continuesTo(getInterval(episode), getInterval(run.segments).endS);
}

/** Summarizes the second half of `episode`, in which a gradual fault is developed. */
export function collectEvidence({ run, start, baseline }: RuleContext, episode: readonly Segment[]): Evidence {
  const hasBaseline = getInterval(start.running).startS < getInterval(episode).startS;
  return {
    before: hasBaseline ? baseline : null,
    during: summarizePoints(episode.slice(Math.floor(episode.length / 2))),
    ratedCurrentA: Number.isNaN(run.ratedCurrentA) ? null : run.ratedCurrentA,
  };
}

export function reportFault(cause: FaultCause, context: RuleContext, episode: readonly Segment[]): FaultFinding {
  return { cause, phase: null, interval: getInterval(episode), evidence: collectEvidence(context, episode) };
}

export function reportInconclusive(
  reason: InconclusiveReason,
  context: RuleContext,
  episode: readonly Segment[],
): InconclusiveFinding {
  return createInconclusiveFinding(reason, collectEvidence(context, episode));
}
