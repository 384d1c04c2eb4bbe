import type { FaultCause } from '@/domain/findings/finding';
import type { Phase } from '@/domain/measurement';
import type { Random } from './random';

export const HEALTHY_KINDS = [
  'steady',
  'load_change',
  'start',
  'heavy_start',
  'stop',
  'restart',
  'unloaded',
  'voltage_dip',
] as const;
export const FAULT_KINDS = [
  'phase_loss',
  'two_phase_start',
  'unbalance',
  'overload',
  'jam',
  'long_start',
  'dry_run',
  'undervoltage',
  'overvoltage',
] as const;

export type ScenarioKind = (typeof HEALTHY_KINDS)[number] | (typeof FAULT_KINDS)[number];

/** What happens and when. Each motor model decides what the currents and voltages then are. */
export interface Scenario {
  kind: ScenarioKind;
  expectedCause: FaultCause | 'none';
  phase: Phase;
  starter: 'direct' | 'soft' | 'star_delta';
  /** The approximate duration of a direct-on-line start. */
  accelerationS: number;
  /** When the contactor is closed. A start before 0 is not recorded. */
  runs: { startS: number; stopS: number }[];
  onsetS: number;
  /** The time over which the fault develops; 0 for a step. */
  rampS: number;
  endS: number;
}

/** True RMS values: currents per unit of rated, voltages per unit of nominal, powers per unit of rated apparent power. */
export interface MotorState {
  currentsPu: number[];
  voltagesPu: number[];
  activePowerPu: number;
  reactivePowerPu: number;
}

/** Returns the state at `timeS`. It is called at every `STEP_S` from the first start. */
export type MotorModel = (timeS: number) => MotorState;

export const STEP_S = 0.02;

/** From the onset to the trip, as the protection settings allow. */
const TRIP_DELAYS_S: Partial<Record<ScenarioKind, [number, number]>> = {
  phase_loss: [0.5, 6],
  two_phase_start: [2, 8],
  unbalance: [2, 25],
  overload: [8, 60],
  jam: [0.5, 8],
  long_start: [4, 25],
  dry_run: [2, 25],
  undervoltage: [3, 20],
  overvoltage: [0.5, 10],
};
const GRADUAL_KINDS: ScenarioKind[] = [
  'unbalance',
  'overload',
  'dry_run',
  'undervoltage',
  'overvoltage',
  'load_change',
  'jam',
];

function getExpectedCause(kind: ScenarioKind): Scenario['expectedCause'] {
  const faultKind = FAULT_KINDS.find((candidate) => candidate === kind) ?? 'none';
  return faultKind === 'two_phase_start' ? 'phase_loss' : faultKind;
}

/** Returns how far the fault of `scenario` has developed at `timeS`, from 0 to 1. */
export function getSeverity({ onsetS, rampS }: Scenario, timeS: number): number {
  return timeS < onsetS ? 0 : Math.min(1, (timeS - onsetS + STEP_S) / (rampS + STEP_S));
}

/** Returns the time since the contactor closed, or null while it is open. */
export function getRunTimeS({ runs }: Scenario, timeS: number): number | null {
  const run = runs.find(({ startS, stopS }) => timeS >= startS && timeS < stopS);
  return run ? timeS - run.startS : null;
}

export function createScenario(kind: ScenarioKind, random: Random): Scenario {
  const expectedCause = getExpectedCause(kind);
  const isFailedStart = kind === 'long_start' || kind === 'two_phase_start';
  const starter = random.pickItem(['direct', 'direct', 'direct', 'soft', 'star_delta'] as const);
  const accelerationS = kind === 'heavy_start' ? random.getUniform(5, 25) : random.getUniform(0.15, 2.5);
  const settledS = (starter === 'direct' ? 2 : 5) * accelerationS + 3;
  const isStartRecorded = isFailedStart || kind.includes('start') || (kind !== 'steady' && random.getBoolean(0.3));
  const startS = isStartRecorded ? random.getUniform(-0.5, 5) : -settledS - 3;
  const onsetS = isFailedStart ? startS : Math.max(0, startS + settledS) + random.getUniform(3, 20);
  const delayS = random.getUniform(...(TRIP_DELAYS_S[kind] ?? [5, 20]));
  const isGradual = GRADUAL_KINDS.includes(kind) && random.getBoolean(0.5);
  const rampS = isGradual ? random.getUniform(0.1, kind === 'jam' ? 0.6 : 8) : 0;

  const stopS = onsetS + rampS + delayS;
  const runs = [{ startS: isStartRecorded ? Math.max(0, startS) : startS, stopS }];
  if (kind === 'restart') runs.push({ startS: stopS + 5, stopS: stopS + 5 + settledS + delayS });
  const isStopRecorded =
    kind === 'stop' || (kind !== 'steady' && random.getBoolean(expectedCause === 'none' ? 0.3 : 0.7));
  const endS = (runs.at(-1)?.stopS ?? stopS) + (isStopRecorded ? random.getUniform(0.5, 5) : -STEP_S);
  const phase = random.pickItem(['A', 'B', 'C'] as const);
  return { kind, expectedCause, phase, starter, accelerationS, runs, onsetS, rampS, endS };
}
