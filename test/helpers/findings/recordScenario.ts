import { PHASES } from '@/domain/findings/operatingPoint';
import { OVER_RANGE, SAMPLE_CHANNELS } from '@/domain/measurement';
import type { Recording } from '@/domain/recording';
import type { Random } from './random';
import { STEP_S, type MotorModel, type MotorState, type Scenario } from './scenario';

/** The least number of samples that a recording has of its fault. */
const MIN_FAULT_SAMPLE_COUNT = 4;

/** Returns `model` as an RMS meter with a first-order response of `timeConstantS` shows it. */
function smoothModel(model: MotorModel, timeConstantS: number): MotorModel {
  const weight = STEP_S / (STEP_S + timeConstantS);
  const smooth = (from: number | undefined, to: number): number => (from ?? to) + weight * (to - (from ?? to));
  let shown: MotorState | undefined;
  return (timeS) => {
    const { currentsPu, voltagesPu, activePowerPu, reactivePowerPu } = model(timeS);
    shown = {
      currentsPu: currentsPu.map((value, index) => smooth(shown?.currentsPu[index], value)),
      voltagesPu: voltagesPu.map((value, index) => smooth(shown?.voltagesPu[index], value)),
      activePowerPu: smooth(shown?.activePowerPu, activePowerPu),
      reactivePowerPu: smooth(shown?.reactivePowerPu, reactivePowerPu),
    };
    return shown;
  };
}

function sampleModel(scenario: Scenario, model: MotorModel, stride: number): { timeS: number; state: MotorState }[] {
  const rows = [];
  for (
    let step = Math.min(0, Math.floor((scenario.runs[0]?.startS ?? 0) / STEP_S));
    step * STEP_S <= scenario.endS;
    step++
  ) {
    const state = model(step * STEP_S);
    if (step >= 0 && step % stride === 0) rows.push({ timeS: step * STEP_S, state });
  }
  return rows;
}

/** Records `model` through imperfect sensors, with a random sample rate, set of channels and time origin. */
export function recordScenario(scenario: Scenario, model: MotorModel, random: Random): Recording {
  const { getUniform, getNormal, getBoolean, pickItem } = random;
  const stopS = scenario.runs[0]?.stopS ?? 0;
  const isHealthy = scenario.expectedCause === 'none';
  const maxStride = Math.floor((stopS - scenario.onsetS) / MIN_FAULT_SAMPLE_COUNT / STEP_S);
  const shownModel = getBoolean(0.3) ? smoothModel(model, getUniform(0.02, 0.2)) : model;
  const rows = sampleModel(scenario, shownModel, Math.min(maxStride, pickItem([1, 2, 5, 5, 5, 10, 25, 50])));

  const ratedCurrentA = 10 ** getUniform(0.2, 2.4);
  const nominalV = pickItem([120, 220, 230, 230, 277, 400, 3464]);
  const ratedPowerKva = (3 * nominalV * ratedCurrentA) / 1000;
  const [noiseRatio, offsetPu] = [getUniform(0.001, 0.02), pickItem([0, getUniform(0, 0.015)])];
  const isRated = getBoolean(0.7);
  // Only the devices report a saturated input, and they also report the rated current.
  const rangeA = isRated && getBoolean(0.1) ? 4 * ratedCurrentA : Infinity;
  const silentPhase = isHealthy && getBoolean(0.05) ? scenario.phase : null;
  const gapStartS = getBoolean(0.15) ? getUniform(0, scenario.endS) : Infinity;
  const gapEndS = gapStartS + getUniform(0, 0.2) * (stopS - scenario.onsetS);
  const spikeProbability = pickItem([0, 0, 0.003]);

  const readers: ((state: MotorState) => number)[] = [
    ...PHASES.map((phase, index) => ({ currentsPu }: MotorState) => {
      const currentPu = phase === silentPhase ? 0 : (currentsPu[index] ?? NaN);
      return ratedCurrentA * Math.hypot(currentPu, offsetPu * (1 + 0.3 * getNormal()));
    }),
    ...PHASES.map(
      (_, index) =>
        ({ voltagesPu }: MotorState) =>
          nominalV * (voltagesPu[index] ?? NaN),
    ),
    (state) => ratedPowerKva * state.activePowerPu,
    (state) => ratedPowerKva * state.reactivePowerPu,
    (state) => ratedPowerKva * Math.hypot(state.activePowerPu, state.reactivePowerPu),
  ];
  // A voltage fault is not observable without the voltages.
  const channelCount = pickItem([9, 9, 9, 6, scenario.expectedCause.endsWith('voltage') ? 6 : 3]);
  const channels = SAMPLE_CHANNELS.slice(0, channelCount).map(({ name, unit }, index) => {
    const accuracy = unit === 'V' ? 0.3 : 1;
    const gain = 1 + accuracy * getUniform(-0.02, 0.02);
    const values = Float64Array.from(rows, ({ timeS, state }) => {
      if (timeS >= gapStartS && timeS < gapEndS) return NaN;
      const spike = getBoolean(spikeProbability) ? pickItem([0, 3]) : 1;
      const value = (readers[index]?.(state) ?? NaN) * gain * spike * (1 + accuracy * noiseRatio * getNormal());
      return unit === 'A' && value > rangeA ? OVER_RANGE : value;
    });
    return { name, unit, values };
  });

  const originS = pickItem([0, stopS]);
  return {
    timesS: Float64Array.from(rows, ({ timeS }) => timeS - originS),
    channels,
    timeOrigin: null,
    device: null,
    trip: !isHealthy && getBoolean(0.2) ? { timeS: stopS - originS, cause: null } : null,
    ratedCurrentA: isRated ? ratedCurrentA : null,
    waveformFrequencyHz: null,
  };
}
