import { analyzeRecording } from '@/domain/findings/analyzeRecording';
import type { Finding } from '@/domain/findings/finding';
import { SAMPLE_CHANNELS } from '@/domain/measurement';
import type { Recording } from '@/domain/recording';

/** A period of constant values. One number stands for all three phases. */
export interface Stage {
  durationS: number;
  currentA: number | [number, number, number];
  /** The default is 230 V. */
  voltageV?: number | [number, number, number];
  /** The default is 0.85. */
  powerFactor?: number;
}

export interface StagedOptions extends Partial<Pick<Recording, 'ratedCurrentA' | 'trip'>> {
  sampleRateHz?: number;
  /** 3 for currents only, 6 with voltages, and 9 with powers. */
  channelCount?: number;
}

// The stages of a motor rated at 14 A.
export const STOPPED: Stage = { durationS: 2, currentA: 0 };
export const INRUSH: Stage = { durationS: 1, currentA: 84, voltageV: 215, powerFactor: 0.3 };
export const RUNNING: Stage = { durationS: 10, currentA: 12.5 };

function getStageValues({ currentA, voltageV = 230, powerFactor = 0.85 }: Stage): number[] {
  const toPhases = (value: Stage['currentA']): number[] => (typeof value === 'number' ? [value, value, value] : value);
  const [currentsA, voltagesV] = [toPhases(currentA), toPhases(voltageV)];
  const powerKva = currentsA.reduce((sum, current, index) => sum + current * (voltagesV[index] ?? NaN), 0) / 1000;
  return [...currentsA, ...voltagesV, powerKva * powerFactor, powerKva * Math.sqrt(1 - powerFactor ** 2), powerKva];
}

/** Returns a recording of `stages` from time 0, without noise. */
export function createStagedRecording(stages: readonly Stage[], options: StagedOptions = {}): Recording {
  const { sampleRateHz = 10, channelCount = 9, ratedCurrentA = 14, trip = null } = options;
  const rows = stages.flatMap((stage) =>
    Array<number[]>(Math.round(stage.durationS * sampleRateHz)).fill(getStageValues(stage)),
  );
  return {
    timesS: Float64Array.from(rows, (_, index) => index / sampleRateHz),
    channels: SAMPLE_CHANNELS.slice(0, channelCount).map(({ name, unit }, index) => ({
      name,
      unit,
      values: Float64Array.from(rows, (row) => row[index] ?? NaN),
    })),
    timeOrigin: null,
    device: null,
    trip,
    ratedCurrentA,
    waveformFrequencyHz: null,
  };
}

export const FAULT_STAGES = {
  phase_loss: [RUNNING, { durationS: 3, currentA: [21.3, 0, 21.3], voltageV: [229, 215, 229] }],
  unbalance: [RUNNING, { durationS: 8, currentA: [15.5, 12.5, 9.5] }],
  overload: [RUNNING, { durationS: 20, currentA: 21 }],
  jam: [RUNNING, { ...INRUSH, durationS: 2 }],
  long_start: [STOPPED, { ...INRUSH, durationS: 10 }],
  dry_run: [RUNNING, { durationS: 12, currentA: 6, powerFactor: 0.35 }],
  undervoltage: [RUNNING, { durationS: 10, currentA: 15.6, voltageV: 184 }],
  overvoltage: [RUNNING, { durationS: 2, currentA: 12, voltageV: 262 }],
} satisfies Record<string, Stage[]>;

export function analyzeStages(stages: readonly Stage[], options: StagedOptions = {}): Finding | null {
  return analyzeRecording(createStagedRecording(stages, options));
}
