import { PHASES } from '@/domain/findings/operatingPoint';
import type { Channel } from '@/domain/recording';
import type { PhaseValues } from './motor';
import type { Random } from '../random';
import { interpolateValue, type TrajectoryPoint } from './simulation';

export type Recorder = {
  channelSet: 'currents' | 'voltages' | 'powers';
  ratedCurrentA: number;
  phaseVoltageV: number;
  sampleRateHz: number;
  /** A fraction of the sample interval. */
  timingJitter: number;
  /** Whether a sample is the mean of its interval, not the latest one-cycle RMS value. */
  isAveraging: boolean;
  /** Standard deviation, as a fraction of the reading. */
  noise: number;
  /** Standard deviation of the current offset, per unit. */
  noiseFloor: number;
  commonGain: number;
  maxGainMismatch: number;
  currentResolutionA: number;
  voltageResolutionV: number;
  /** The index in A, B, C of the model's phase 0. */
  phaseOffset: number;
};

const AVERAGING_OFFSETS = [0, 0.25, 0.5, 0.75];

export function drawRecorder(random: Random, ratedPowerKw: number): Recorder {
  const phaseVoltageV = random.pickItem([120, 133, 220, 230, 230, 240, 266, 277, 332, 398]);
  // 0.75 is a typical product of efficiency and power factor.
  const ratedCurrentA = Number(((1000 * ratedPowerKw) / (3 * phaseVoltageV * 0.75)).toPrecision(3));
  const coarsestResolutionA = 10 ** Math.floor(Math.log10(ratedCurrentA / 50));
  return {
    channelSet: random.pickItem(['currents', 'voltages', 'powers']),
    ratedCurrentA,
    phaseVoltageV,
    sampleRateHz: random.pickItem([1, 2, 5, 10, 10, 10, 20, 50, 60]),
    timingJitter: random.pickItem([0, 0, 0.2]),
    isAveraging: random.getBoolean(0.3),
    noise: random.getLogUniform(0.001, 0.02),
    noiseFloor: random.pickItem([0, 0.001, 0.005]),
    commonGain: random.getUniform(0.97, 1.03),
    maxGainMismatch: random.getUniform(0, 0.02),
    currentResolutionA: coarsestResolutionA * random.pickItem([1, 0.1]),
    voltageResolutionV: random.pickItem([0.1, 0.1, 1]),
    phaseOffset: random.pickItem([0, 1, 2]),
  };
}

export function drawSampleTimes(random: Random, recorder: Recorder, firstS: number, lastS: number): Float64Array {
  const firstSampleS = firstS + random.getUniform(0, 1) / recorder.sampleRateHz;
  const sampleCount = Math.floor((lastS - firstSampleS) * recorder.sampleRateHz) + 1;
  return Float64Array.from(
    { length: sampleCount },
    (_, index) => firstSampleS + (index - random.getUniform(0, recorder.timingJitter)) / recorder.sampleRateHz,
  );
}

function quantiseValue(value: number, resolution: number): number {
  return Math.round(value / resolution) * resolution;
}

/** Samples `points` at `timesS`, and applies gain error, noise and quantisation. */
export function recordChannels(
  random: Random,
  recorder: Recorder,
  points: readonly TrajectoryPoint[],
  timesS: Float64Array,
): Channel[] {
  const offsets = recorder.isAveraging ? AVERAGING_OFFSETS : [0];
  const sampleValues = (selectValue: (point: TrajectoryPoint) => number, gain: number, noise: number) =>
    timesS.map((timeS) => {
      let sum = 0;
      for (const offset of offsets)
        sum += interpolateValue(points, timeS - offset / recorder.sampleRateHz, selectValue);
      return (sum / offsets.length) * gain * (1 + noise * random.getNormal());
    });
  const selectPhase = (values: PhaseValues, phaseIndex: number) =>
    values[(phaseIndex + 3 - recorder.phaseOffset) % 3] ?? NaN;
  const currentGain = recorder.ratedCurrentA * recorder.commonGain;

  const currents = PHASES.map((phase, phaseIndex) => {
    const gain = currentGain * (1 + recorder.maxGainMismatch * random.getUniform(-1, 1));
    const values = sampleValues((point) => selectPhase(point.currents, phaseIndex), gain, recorder.noise)
      .map((value) => Math.abs(value + recorder.noiseFloor * gain * random.getNormal()))
      .map((value) => quantiseValue(value, recorder.currentResolutionA));
    return { name: `I${phase}`, unit: 'A', values };
  });
  if (recorder.channelSet === 'currents') return currents;

  const voltages = PHASES.map((phase, phaseIndex) => {
    const gain = recorder.phaseVoltageV * random.getUniform(0.995, 1.005);
    const values = sampleValues((point) => selectPhase(point.voltages, phaseIndex), gain, recorder.noise / 4);
    return {
      name: `U${phase}`,
      unit: 'V',
      values: values.map((value) => quantiseValue(value, recorder.voltageResolutionV)),
    };
  });
  if (recorder.channelSet === 'voltages') return [...currents, ...voltages];

  const powerGain = (3 * recorder.phaseVoltageV * currentGain) / 1000;
  const samplePower = (selectValue: (point: TrajectoryPoint) => number) =>
    sampleValues(selectValue, powerGain, recorder.noise).map((value) => quantiseValue(value, 0.001));
  const activeKw = samplePower((point) => point.activePower);
  const reactiveKvar = samplePower((point) => point.reactivePower);
  const apparentKva = activeKw.map((value, index) => Math.hypot(value, reactiveKvar[index] ?? NaN));
  return [
    ...currents,
    ...voltages,
    { name: 'P', unit: 'kW', values: activeKw },
    { name: 'Q', unit: 'kvar', values: reactiveKvar },
    { name: 'S', unit: 'kVA', values: apparentKva },
  ];
}
