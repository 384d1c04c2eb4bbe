/**
 * Generates model-labelled acceptance cases for trip analysis. The label is the physical event that was simulated. A
 * fault case is kept only if the simulated relay trips on it, and a healthy case only if it does not.
 *
 * Motor      0.75–315 kW, 120–398 V per phase, locked-rotor current 5.3–8 In, magnetising current 0.23–0.58 In,
 *            source impedance 0.4–7%, pump or constant load of 55–97% (phase loss: from 20%; unloaded: 0–5%),
 *            inertia 2H = 0.15–2.5 s (heavy start: 5–25 s, at most 30 s to full speed).
 * Healthy    Supply 98–105% with steps up to 4%, load steps up to 20%, load ripple up to 4%, true current unbalance
 *            up to 5% (unloaded: 9%), running current up to 1.03 In.
 * Faults     Open conductor on either side of the voltage sensors; 2–6% voltage unbalance or a resistive contact;
 *            overload to about 1.1–2 In; jam; blocked or stalled start; dry run at 5–35% load; supply at 72–88% or
 *            112–125%. Half of the onsets that can be gradual are, over 0.1–120 s.
 * Recorder   1–60 Hz RMS, with or without jitter and averaging; noise 0.1–2%; gain error ±3% common and up to ±2% per
 *            phase; resolution up to 2% of In; currents, plus voltages, plus powers (a voltage fault always has
 *            voltages); rated current in 60%; trip marker in 60%, never with a cause; 0.5–10 s after the trip in 60%.
 * Buffer     10–120 s before the trip. In 85% of the cases it is extended, if necessary, to include the onset.
 */
import { PHASES } from '@/domain/findings/operatingPoint';
import { computeUnbalancePct } from '@/domain/measurement';
import type { LabelledCase } from '../labelledCase';
import { createDistributions, type Random } from '../random';
import { drawRecorder, drawSampleTimes, recordChannels, type Recorder } from './recorder';
import { drawBaseScenario, KINDS, type Kind, type Scenario } from './scenario';
import { simulateScenario, type Simulation } from './simulation';

const KIND_NAMES = Object.keys(KINDS) as [Kind, ...Kind[]];
const MAX_ATTEMPT_COUNT = 200;
const MAX_SAMPLE_COUNT = 4000;

/** Returns whether the simulation is an instance of `kind` as domain.md describes it. */
function isValidSimulation(kind: Kind, scenario: Scenario, { points, trip, endS }: Simulation): boolean {
  const tripCauses: readonly string[] = KINDS[kind].tripCauses;
  const lastRunningS = trip?.timeS ?? scenario.stopS ?? endS;
  const finalPoint = points.findLast((point) => point.timeS < lastRunningS);
  if (!finalPoint) return false;
  const finalCurrent = Math.max(...finalPoint.currents);
  if (tripCauses.length === 0) {
    const maxUnbalancePct = kind === 'healthy_unloaded' ? 9 : 5;
    return (
      trip === null && finalCurrent <= 1.03 && (computeUnbalancePct(...finalPoint.currents) ?? 0) <= maxUnbalancePct
    );
  }
  if (trip === null || trip.timeS <= scenario.eventS || !tripCauses.includes(trip.cause)) return false;
  if (kind === 'overload') return finalCurrent >= 1.1 && finalCurrent <= 2.1;
  if (kind === 'undervoltage') return finalCurrent <= 2;
  return true;
}

function drawValidSimulation(random: Random, kind: Kind): { scenario: Scenario; simulation: Simulation } {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const base = drawBaseScenario(random);
    const scenario = { ...base, ...KINDS[kind].drawOverrides(random, base) };
    const simulation = simulateScenario(scenario);
    if (isValidSimulation(kind, scenario, simulation)) return { scenario, simulation };
  }
  throw new Error(`No valid simulation for kind=${kind} in ${MAX_ATTEMPT_COUNT} attempts`);
}

/** Returns the simulation time at which the record begins. */
function drawRecordStartS(random: Random, { startS, eventS }: Scenario, { trip }: Simulation): number {
  // One start in five has no samples before the contactor closes.
  const earliestS = startS !== null && random.getBoolean(0.2) ? startS : 0;
  if (trip === null) return earliestS;
  const bufferStartS = trip.timeS - random.pickItem([10, 20, 20, 30, 60, 120]);
  if (random.getBoolean(0.15)) return Math.max(earliestS, bufferStartS);
  if (startS !== null) return earliestS;
  return Math.max(0, Math.min(bufferStartS, eventS - random.getUniform(3, 20)));
}

interface Observability {
  channelSet: Recorder['channelSet'];
  hasRatedCurrent: boolean;
  includesOnset: boolean;
  faultSampleCount: number;
}

/** Returns true when the samples of a fault recording do not determine `cause`. */
function isAmbiguous(cause: string, observability: Observability): boolean {
  const { channelSet, hasRatedCurrent, includesOnset, faultSampleCount } = observability;
  if (faultSampleCount < 3) return true;
  if (!includesOnset && ['undervoltage', 'overvoltage', 'dry_run', 'long_start'].includes(cause)) return true;
  return !hasRatedCurrent && (cause === 'overload' || (cause === 'dry_run' && channelSet !== 'powers'));
}

export function generateRelayCase(seed: number): LabelledCase {
  const random = createDistributions(seed);
  const kind = random.pickItem(KIND_NAMES);
  const { expectedCause } = KINDS[kind];
  const { scenario, simulation } = drawValidSimulation(random, kind);
  const { trip, endS } = simulation;

  const firstS = drawRecordStartS(random, scenario, simulation);
  const recorder = drawRecorder(random, scenario.motor.ratedPowerKw);
  if ((endS - firstS) * recorder.sampleRateHz > MAX_SAMPLE_COUNT) recorder.sampleRateHz = 5;
  if (expectedCause.endsWith('voltage') && recorder.channelSet === 'currents') recorder.channelSet = 'voltages';
  const allTimesS = drawSampleTimes(random, recorder, firstS, endS);
  const timesS = kind === 'too_few_samples' ? allTimesS.slice(0, random.pickItem([1, 2])) : allTimesS;

  const hasRatedCurrent = random.getBoolean(0.6);
  const hasTripMarker = trip !== null && random.getBoolean(0.6);
  const originS = hasTripMarker ? trip.timeS : firstS;
  const includesOnset = trip !== null && firstS <= scenario.eventS;
  const faultSampleCount = timesS.filter((timeS) => trip && timeS > scenario.eventS && timeS <= trip.timeS).length;
  const observability = { channelSet: recorder.channelSet, hasRatedCurrent, includesOnset, faultSampleCount };

  return {
    expectedCause,
    expectedPhase: expectedCause === 'phase_loss' ? (PHASES[recorder.phaseOffset] ?? null) : null,
    isAmbiguous: trip !== null && isAmbiguous(expectedCause, observability),
    recording: {
      timesS: timesS.map((timeS) => timeS - originS),
      channels: recordChannels(random, recorder, simulation.points, timesS),
      timeOrigin: null,
      device: null,
      trip: hasTripMarker ? { timeS: 0, cause: null } : null,
      ratedCurrentA: hasRatedCurrent ? recorder.ratedCurrentA : null,
      waveformFrequencyHz: null,
    },
  };
}
