import type { SampleValues } from '@/domain/measurement';
import type { KnownTripCause } from '@/domain/tripCause';

import type { DeviceConfig, MotorParameters } from './deviceConfig';
import { getNoise } from './noise';

export type MotorFault = Exclude<KnownTripCause, 'too_many_starts'>;

type PhaseValues = readonly [number, number, number];

/** Everything that determines the electrical values from `fromMs` until the next condition. */
export interface MotorCondition {
  fromMs: number;
  /** Null while the contactor is open. */
  startedAtMs: number | null;
  fault: MotorFault | null;
  faultAtMs: number;
}

/** Electrical values without measurement noise. */
export interface OperatingPoint {
  currentsA: PhaseValues;
  voltagesV: PhaseValues;
  powerFactor: number;
  isStarting: boolean;
}

/** How a fault changes the values of normal running, over `rampMs`. */
interface FaultEffect {
  rampMs: number;
  currentFactors?: PhaseValues;
  voltageFactors?: PhaseValues;
  powerFactor?: number;
}

const NO_EFFECT: FaultEffect = { rampMs: 0 };

const FAULT_EFFECTS: Record<MotorFault, FaultEffect> = {
  overload: { rampMs: 3000, currentFactors: [2.05, 2.05, 2.05], powerFactor: 0.89 },
  jam: { rampMs: 200, currentFactors: [6, 6, 6], powerFactor: 0.35 },
  dry_run: { rampMs: 2000, currentFactors: [0.52, 0.52, 0.52], powerFactor: 0.3 },
  phase_loss: { rampMs: 0, currentFactors: [1.73, 0, 1.76], voltageFactors: [1, 0.96, 1], powerFactor: 0.74 },
  current_unbalance: { rampMs: 1500, currentFactors: [1.2, 0.71, 1.1] },
  undervoltage: { rampMs: 500, currentFactors: [1.2, 1.2, 1.2], voltageFactors: [0.78, 0.78, 0.78] },
  overvoltage: { rampMs: 500, currentFactors: [0.96, 0.96, 0.96], voltageFactors: [1.14, 1.14, 1.14] },
  short_circuit: { rampMs: 0, currentFactors: [16, 16, 1], powerFactor: 0.2 },
  // A long start changes only the inrush. The other three are invisible in RMS magnitudes.
  long_start: NO_EFFECT,
  earth_fault: NO_EFFECT,
  phase_sequence: NO_EFFECT,
  tank_low: NO_EFFECT,
};

const NO_LOAD_VOLTAGES_V: PhaseValues = [233.2, 232.0, 234.0];
const CURRENT_BALANCE: PhaseValues = [1, 1.014, 0.981];
/** The relative voltage drop for each multiple of the rated current. */
const VOLTAGE_SAG_PER_PU = 0.014;
/** The last part of a start, in which the current falls to its running value. */
const INRUSH_DECAY_FRACTION = 0.3;
const NOISE_PERIOD_MS = 20;
const CURRENT_NOISE = 0.006;
const VOLTAGE_NOISE = 0.0015;

export function computeOperatingPoint(
  motor: MotorParameters,
  condition: MotorCondition,
  timeMs: number,
): OperatingPoint {
  const effect = getFaultEffect(condition);
  const faultWeight = effect.rampMs === 0 ? 1 : clampToUnit((timeMs - condition.faultAtMs) / effect.rampMs);
  const inrushWeight = computeInrushWeight(motor, condition, timeMs);

  const currentsPu = mapPhases((phase) => {
    const faultFactor = interpolate(1, effect.currentFactors?.[phase] ?? 1, faultWeight);
    if (condition.startedAtMs === null || faultFactor === 0) return 0;
    const runningPu = motor.loadPu * faultFactor;
    return CURRENT_BALANCE[phase] * interpolate(runningPu, Math.max(runningPu, motor.inrushPu), inrushWeight);
  });
  const runningPowerFactor = interpolate(motor.powerFactor, effect.powerFactor ?? motor.powerFactor, faultWeight);
  return {
    currentsA: mapPhases((phase) => currentsPu[phase] * motor.ratedCurrentA),
    voltagesV: mapPhases((phase) => {
      const faultFactor = interpolate(1, effect.voltageFactors?.[phase] ?? 1, faultWeight);
      return NO_LOAD_VOLTAGES_V[phase] * faultFactor * (1 - VOLTAGE_SAG_PER_PU * currentsPu[phase]);
    }),
    powerFactor: interpolate(runningPowerFactor, motor.startPowerFactor, inrushWeight),
    isStarting: inrushWeight > 0,
  };
}

/** Returns the time from which the operating point of `condition` is constant. */
export function getSettlingTimeMs(motor: MotorParameters, condition: MotorCondition): number {
  const startEndMs = (condition.startedAtMs ?? -Infinity) + motor.startDurationMs;
  return Math.max(startEndMs, condition.faultAtMs + getFaultEffect(condition).rampMs);
}

/** Returns `p` in kW, `q` in kvar and `s` in kVA. */
export function computePowers({ currentsA, voltagesV, powerFactor }: OperatingPoint): Record<'p' | 'q' | 's', number> {
  const s = (currentsA[0] * voltagesV[0] + currentsA[1] * voltagesV[1] + currentsA[2] * voltagesV[2]) / 1000;
  return { p: s * powerFactor, q: s * Math.sqrt(1 - powerFactor ** 2), s };
}

/** Returns what the device measures at `timeMs`. The same arguments always give the same noise. */
export function measureSample(config: DeviceConfig, condition: MotorCondition, timeMs: number): SampleValues {
  const point = computeOperatingPoint(config.motor, condition, timeMs);
  const noiseIndex = Math.floor(timeMs / NOISE_PERIOD_MS);
  const getJitter = (channel: number): number => 2 * getNoise(6 * config.seed + channel, noiseIndex) - 1;
  const loadDrift = 0.005 * Math.sin(timeMs / 3700) + 0.008 * Math.sin(timeMs / 1_900_000);
  const supplyDrift = 0.001 * Math.sin(timeMs / 9100) + 0.005 * Math.sin(timeMs / 4_300_000);

  const currentsA = mapPhases((phase) => point.currentsA[phase] * (1 + loadDrift + CURRENT_NOISE * getJitter(phase)));
  const [iA, iB, iC] = currentsA;
  if (!config.measuresVoltage) return { iA, iB, iC, uA: null, uB: null, uC: null, p: null, q: null, s: null };

  const voltagesV = mapPhases(
    (phase) => point.voltagesV[phase] * (1 + supplyDrift + VOLTAGE_NOISE * getJitter(3 + phase)),
  );
  const [uA, uB, uC] = voltagesV;
  return { iA, iB, iC, uA, uB, uC, ...computePowers({ ...point, currentsA, voltagesV }) };
}

/** Returns 1 during the inrush, falling to 0 at the end of the start. */
function computeInrushWeight(motor: MotorParameters, condition: MotorCondition, timeMs: number): number {
  if (condition.startedAtMs === null) return 0;
  const startEndMs = condition.startedAtMs + motor.startDurationMs;
  if (condition.fault === 'long_start' && condition.faultAtMs < startEndMs) return 1;
  return clampToUnit((startEndMs - timeMs) / (motor.startDurationMs * INRUSH_DECAY_FRACTION));
}

function getFaultEffect({ fault }: MotorCondition): FaultEffect {
  return fault === null ? NO_EFFECT : FAULT_EFFECTS[fault];
}

function mapPhases(getValue: (phase: 0 | 1 | 2) => number): PhaseValues {
  return [getValue(0), getValue(1), getValue(2)];
}

function interpolate(from: number, to: number, weight: number): number {
  return from + (to - from) * weight;
}

function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}
