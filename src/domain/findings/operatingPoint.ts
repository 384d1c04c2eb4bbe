import { computeUnbalancePct, type Phase } from '../measurement';
import { computeMean, computeMedian } from './statistics';

export const PHASES = ['A', 'B', 'C'] as const satisfies readonly Phase[];

export type PhaseValues = Readonly<Record<Phase, number>>;

interface MeasuredValues {
  /** `OVER_RANGE` where the input is saturated. */
  currentsA: PhaseValues;
  voltagesV: PhaseValues;
  activePowerW: number;
  powerFactor: number;
}

/** RMS values over a time span. NaN means not measured, so a rule that compares such a value does not match. */
export interface OperatingPoint extends MeasuredValues {
  meanCurrentA: number;
  meanVoltageV: number;
  currentUnbalancePct: number;
  voltageUnbalancePct: number;
}

export function mapPhases(getValue: (phase: Phase) => number): PhaseValues {
  return { A: getValue('A'), B: getValue('B'), C: getValue('C') };
}

export function createOperatingPoint({
  currentsA,
  voltagesV,
  activePowerW,
  powerFactor,
}: MeasuredValues): OperatingPoint {
  return {
    currentsA,
    voltagesV,
    activePowerW,
    powerFactor,
    meanCurrentA: computeMean(Object.values(currentsA)),
    meanVoltageV: computeMean(Object.values(voltagesV)),
    currentUnbalancePct: computeUnbalancePct(currentsA.A, currentsA.B, currentsA.C) ?? NaN,
    voltageUnbalancePct: computeUnbalancePct(voltagesV.A, voltagesV.B, voltagesV.C) ?? NaN,
  };
}

/** Returns the median of each measured value of `points`. */
export function summarizePoints(points: readonly OperatingPoint[]): OperatingPoint {
  return createOperatingPoint({
    currentsA: mapPhases((phase) => computeMedian(points.map((point) => point.currentsA[phase]))),
    voltagesV: mapPhases((phase) => computeMedian(points.map((point) => point.voltagesV[phase]))),
    activePowerW: computeMedian(points.map((point) => point.activePowerW)),
    powerFactor: computeMedian(points.map((point) => point.powerFactor)),
  });
}

/** Returns the mean of the two phases other than `phase`. */
export function averageOtherPhases(values: PhaseValues, phase: Phase): number {
  return computeMean(PHASES.filter((other) => other !== phase).map((other) => values[other]));
}
