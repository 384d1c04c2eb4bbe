import { PHASES } from '@/domain/findings/operatingPoint';
import type { Random } from './random';
import { getRunTimeS, getSeverity, type MotorModel, type Scenario } from './scenario';

interface Level {
  currentPu: number;
  powerFactor: number;
  supplyPu: number;
  /** Multipliers of the three currents and of the three voltages. */
  currentFactors: number[];
  voltageFactors: number[];
}

const interpolate = (from: number, to: number, ratio: number): number => from + (to - from) * ratio;

function createUnbalance(deviation: number, phaseIndex: number, random: Random): number[] {
  const share = random.getUniform(0, 1);
  const signedDeviation = deviation * random.pickItem([1, -1]);
  const factors = [1 + signedDeviation, 1 - share * signedDeviation, 1 - (1 - share) * signedDeviation];
  return factors.map((_, index) => factors[(index + 3 - phaseIndex) % 3] ?? 1);
}

function createFaultLevel({ kind, phase }: Scenario, normal: Level, random: Random): Level {
  const { getUniform } = random;
  const phaseIndex = PHASES.indexOf(phase);
  const selectByPhase = (own: number, other: number): number[] => PHASES.map((each) => (each === phase ? own : other));
  switch (kind) {
    case 'phase_loss':
    case 'two_phase_start':
      return {
        ...normal,
        currentFactors: selectByPhase(getUniform(0, 0.04), kind === 'phase_loss' ? getUniform(1.5, 2.1) : 0.87),
        voltageFactors: selectByPhase(random.pickItem([getUniform(0.85, 1), getUniform(0.5, 0.9), 1]), 1),
      };
    case 'unbalance':
      return {
        ...normal,
        currentFactors: createUnbalance(getUniform(0.12, 0.42), phaseIndex, random),
        voltageFactors: createUnbalance(random.pickItem([0, getUniform(0.02, 0.07)]), phaseIndex, random),
      };
    case 'overload':
      return { ...normal, currentPu: getUniform(1.13, 2), powerFactor: normal.powerFactor + getUniform(0, 0.04) };
    case 'jam':
      return { ...normal, currentPu: getUniform(4, 7), powerFactor: getUniform(0.2, 0.5) };
    case 'dry_run': {
      const currentRatio = getUniform(0.35, 0.72);
      return { ...normal, currentPu: normal.currentPu * currentRatio, powerFactor: getUniform(0.2, 0.55) };
    }
    case 'undervoltage': {
      const supplyPu = getUniform(0.65, 0.89);
      return { ...normal, supplyPu, currentPu: normal.currentPu / supplyPu ** getUniform(0.5, 1.3) };
    }
    case 'overvoltage':
      return { ...normal, supplyPu: getUniform(1.1, 1.25), currentPu: normal.currentPu * getUniform(0.88, 1.1) };
    case 'load_change': {
      const ratio = getUniform(0.8, Math.min(1.25, 1 / normal.currentPu));
      return { ...normal, currentPu: normal.currentPu * ratio, powerFactor: normal.powerFactor * ratio ** 0.3 };
    }
    default:
      return normal;
  }
}

/** Returns a motor that is drawn directly from the table of RMS signatures, with wide ranges and no physics. */
export function createSignatureModel(scenario: Scenario, random: Random): MotorModel {
  const { kind, starter, accelerationS } = scenario;
  const { getUniform } = random;
  const isUnloaded = kind === 'unloaded';
  const normal: Level = {
    currentPu: isUnloaded ? getUniform(0.25, 0.5) : getUniform(0.6, 1),
    powerFactor: isUnloaded ? getUniform(0.1, 0.35) : getUniform(0.74, 0.9),
    supplyPu: getUniform(0.97, 1.03),
    currentFactors: createUnbalance(isUnloaded ? getUniform(0.05, 0.09) : getUniform(0, 0.04), 0, random),
    voltageFactors: createUnbalance(getUniform(0, 0.01), 0, random),
  };
  const fault = createFaultLevel(scenario, normal, random);
  const [lockedCurrentPu, lockedPowerFactor] = [getUniform(5, 8), getUniform(0.2, 0.4)];
  const [softLimitPu, sagPerUnit] = [getUniform(2.6, 4), random.pickItem([0, getUniform(0.002, 0.03)])];
  const [swingRatio, swingPeriodS] = [getUniform(0, kind === 'load_change' ? 0.04 : 0.025), getUniform(2, 20)];
  const [dipPu, dipS] = [getUniform(0.8, 0.95), getUniform(0.1, 2)];
  const decayExponent = getUniform(2, 10);
  const neverAccelerates = kind === 'long_start' || kind === 'two_phase_start';
  const startDurationS = (starter === 'direct' ? 1 : 2) * accelerationS;

  /** Returns the weight of the starting current, and that current. */
  const getInrush = (runTimeS: number): [number, number] => {
    const changeoverS = runTimeS - 1.5 * startDurationS - 1;
    if (starter === 'star_delta' && changeoverS >= 0 && !neverAccelerates) {
      return changeoverS < 0.06 ? [1, 0] : [Math.exp(-changeoverS / 0.15), lockedCurrentPu];
    }
    const weight = neverAccelerates ? 1 : Math.exp(-((runTimeS / startDurationS) ** decayExponent));
    if (starter === 'soft') return [weight, softLimitPu * Math.min(1, 0.3 + (2 * runTimeS) / startDurationS)];
    return [weight, starter === 'direct' ? lockedCurrentPu : lockedCurrentPu / 3];
  };

  return (timeS) => {
    const severity = getSeverity(scenario, timeS);
    const blend = (select: (level: Level) => number | undefined): number =>
      interpolate(select(normal) ?? 1, select(fault) ?? 1, severity);
    const runTimeS = getRunTimeS(scenario, timeS);
    const [weight, inrushPu] = getInrush(runTimeS ?? 0);
    const swing = 1 + swingRatio * Math.sin((2 * Math.PI * timeS) / swingPeriodS);
    const currentPu = runTimeS === null ? 0 : interpolate(swing * blend((level) => level.currentPu), inrushPu, weight);
    const powerFactor = interpolate(
      blend((level) => level.powerFactor),
      lockedPowerFactor,
      weight,
    );
    const isDip = kind === 'voltage_dip' && timeS >= scenario.onsetS && timeS < scenario.onsetS + dipS;
    const voltagePu = (isDip ? dipPu : blend((level) => level.supplyPu)) * (1 - sagPerUnit * currentPu);

    const currentsPu = PHASES.map((_, index) => currentPu * blend((level) => level.currentFactors[index]));
    const apparentPowerPu = (voltagePu * currentsPu.reduce((sum, value) => sum + value)) / 3;
    return {
      currentsPu,
      voltagesPu: PHASES.map((_, index) => voltagePu * blend((level) => level.voltageFactors[index])),
      activePowerPu: apparentPowerPu * powerFactor,
      reactivePowerPu: apparentPowerPu * Math.sqrt(1 - powerFactor ** 2),
    };
  };
}
