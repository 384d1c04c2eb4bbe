import type { KnownTripCause } from '@/domain/tripCause';
import { createPhasor } from '../complex';
import { computeMeasurements, findOperatingPoint, solveCircuit, type Circuit, type Measurements } from './motor';
import { Relay } from './relay';
import type { Conditions, Scenario } from './scenario';

export interface TrajectoryPoint extends Measurements {
  timeS: number;
}

export interface Simulation {
  points: TrajectoryPoint[];
  trip: { timeS: number; cause: KnownTripCause } | null;
  endS: number;
}

const FINE_STEP_S = 0.02;
const COARSE_STEP_S = 0.25;
const MIN_SLIP = 1e-5;
const SLIP_INCREMENT = 1e-4;

function computeConditions({ initial, change, eventS, rampS }: Scenario, timeS: number): Conditions {
  if (timeS < eventS) return initial;
  const progress = rampS === 0 ? 1 : Math.min(1, (timeS - eventS) / rampS);
  const interpolate = (key: keyof Conditions) =>
    initial[key] + ((change[key] ?? initial[key]) - initial[key]) * progress;
  return {
    load: interpolate('load'),
    friction: interpolate('friction'),
    supplyVoltage: interpolate('supplyVoltage'),
    voltageUnbalance: interpolate('voltageUnbalance'),
    seriesResistance: interpolate('seriesResistance'),
  };
}

/** Returns an aperiodic value in −1..1. */
function computeRipple(timeS: number, periodS: number): number {
  const angleRad = (2 * Math.PI * timeS) / periodS;
  return 0.6 * Math.sin(angleRad + periodS) + 0.4 * Math.sin(angleRad / Math.E);
}

function createCircuit(scenario: Scenario, conditions: Conditions, timeS: number, isContactorClosed: boolean): Circuit {
  const ripple = scenario.voltageRipple * computeRipple(timeS, 1.7 * scenario.ripplePeriodS);
  return {
    isContactorClosed,
    positiveVoltage: conditions.supplyVoltage * (1 + ripple),
    negativeVoltage: createPhasor(conditions.voltageUnbalance, scenario.unbalanceAngleRad),
    seriesAdmittance: 1 / conditions.seriesResistance,
    isFaultUpstream: scenario.isFaultUpstream,
  };
}

/** Integrates the shaft speed with a linearly implicit Euler method, and opens the contactor when the relay trips. */
export function simulateScenario(scenario: Scenario): Simulation {
  const { motor, startS, stopS, eventS } = scenario;
  const rated = findOperatingPoint(motor, 1, 1);
  const isStarting = startS !== null;
  const relay = new Relay(scenario.relay, isStarting ? 0 : scenario.initial.load ** 2, isStarting);
  const transitionTimesS = [0, startS, stopS, eventS].filter((timeS) => timeS !== null);
  const points: TrajectoryPoint[] = [];
  let trip: Simulation['trip'] = null;
  let endS = scenario.durationS;
  let slip = isStarting ? 1 : rated.slip * (scenario.initial.load + scenario.initial.friction);
  let stepS = FINE_STEP_S;

  // The simulation settles for 1 s before time 0.
  for (let timeS = -1; timeS < endS + COARSE_STEP_S; timeS += stepS) {
    const isContactorClosed: boolean = trip === null && timeS >= (startS ?? -Infinity) && timeS < (stopS ?? Infinity);
    const conditions = computeConditions(scenario, timeS);
    const circuit = createCircuit(scenario, conditions, timeS, isContactorClosed);
    const load = conditions.load * (1 + scenario.loadRipple * computeRipple(timeS, scenario.ripplePeriodS));
    const computeAcceleration = (trialSlip: number) => {
      const speedFactor = scenario.isPump ? ((1 - trialSlip) / (1 - rated.slip)) ** 2 : 1;
      const motorTorque = solveCircuit(motor, circuit, trialSlip).torque / rated.torque;
      return (motorTorque - load * speedFactor - conditions.friction) / scenario.accelerationTimeS;
    };
    const acceleration = computeAcceleration(slip);
    const damping = Math.max(0, (computeAcceleration(slip + SLIP_INCREMENT) - acceleration) / SLIP_INCREMENT);
    const previousSlip = slip;
    slip = Math.min(1, Math.max(MIN_SLIP, slip - (stepS * acceleration) / (1 + stepS * damping)));

    const measurements = computeMeasurements(motor, circuit, slip);
    points.push({ timeS, ...measurements });
    const cause: KnownTripCause | null = isContactorClosed ? relay.updateTimers(measurements, stepS) : null;
    if (cause !== null) {
      trip = { timeS, cause };
      endS = timeS + scenario.postTripS;
      transitionTimesS.push(timeS);
    }

    const isNearTransition = transitionTimesS.some((transitionS) => Math.abs(timeS - transitionS) < 2 * COARSE_STEP_S);
    const isAccelerating = isContactorClosed && Math.abs(slip - previousSlip) / stepS > 0.01;
    stepS = isNearTransition || isAccelerating ? FINE_STEP_S : COARSE_STEP_S;
  }
  return { points, trip, endS };
}

/** Interpolates `selectValue` linearly between the two points around `timeS`. */
export function interpolateValue(
  points: readonly TrajectoryPoint[],
  timeS: number,
  selectValue: (point: TrajectoryPoint) => number,
): number {
  let lowIndex = 0;
  let highIndex = points.length - 1;
  while (highIndex - lowIndex > 1) {
    const index = (lowIndex + highIndex) >> 1;
    if ((points[index]?.timeS ?? Infinity) <= timeS) lowIndex = index;
    else highIndex = index;
  }
  const before = points[lowIndex];
  const after = points[highIndex];
  if (!before || !after) throw new RangeError(`points must not be empty (timeS=${timeS})`);
  const fraction = Math.max(0, Math.min(1, (timeS - before.timeS) / (after.timeS - before.timeS)));
  return selectValue(before) + (selectValue(after) - selectValue(before)) * fraction;
}
