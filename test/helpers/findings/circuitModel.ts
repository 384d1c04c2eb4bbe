import { PHASES } from '@/domain/findings/operatingPoint';
import { add, conjugate, createPhasor, divide, getMagnitude, multiply, scale, type Complex } from './complex';
import type { Random } from './random';
import { getRunTimeS, getSeverity, STEP_S, type MotorModel, type Scenario } from './scenario';

const SUBSTEP_COUNT = 4;

interface Circuit {
  getImpedance(slip: number): Complex;
  /** Returns the air-gap torque for a stator current of `currentPu`. */
  getTorque(slip: number, currentPu: number): number;
  /** Returns the torque at which the motor draws `currentPu` from the nominal voltage. */
  findTorque(currentPu: number): number;
}

/** Returns the per-unit T circuit of a cage motor whose rotor resistance rises with slip (deep bars). */
function createCircuit({ getUniform }: Random): Circuit {
  const [statorR, rotorR, lockedRotorR] = [getUniform(0.01, 0.035), getUniform(0.015, 0.035), getUniform(0.035, 0.05)];
  const [leakageX, magnetizingX] = [getUniform(0.06, 0.09), getUniform(2, 3.8)];
  const getAirGapImpedance = (slip: number): Complex => {
    const rotor: Complex = [(rotorR + (lockedRotorR - rotorR) * Math.min(1, slip)) / slip, leakageX];
    return divide(multiply(rotor, [0, magnetizingX]), add(rotor, [0, magnetizingX]));
  };
  const getImpedance = (slip: number): Complex => add([statorR, leakageX], getAirGapImpedance(slip));
  const getTorque = (slip: number, currentPu: number): number => currentPu ** 2 * getAirGapImpedance(slip)[0];
  const findTorque = (currentPu: number): number => {
    let slip = 0.0005;
    while (1 / getMagnitude(getImpedance(slip)) < currentPu) slip *= 1.02;
    return getTorque(slip, currentPu);
  };
  return { getImpedance, getTorque, findTorque };
}

/** Returns a motor solved from its equivalent circuit in symmetrical components, on a weak supply, driving a pump. */
export function createCircuitModel(scenario: Scenario, random: Random): MotorModel {
  const { kind, starter, accelerationS, onsetS } = scenario;
  const { getUniform } = random;
  const { getImpedance, getTorque, findTorque } = createCircuit(random);
  const source = createPhasor(getUniform(0.002, 0.025), getUniform(0.6, 1.3));
  const loadCurrentPu = getUniform(0.68, 0.95);
  const normal = {
    torque: kind === 'unloaded' ? getUniform(0.02, 0.08) : findTorque(loadCurrentPu),
    supplyPu: getUniform(0.98, 1.03),
    negativeSequencePu: kind === 'unloaded' ? getUniform(0.002, 0.004) : getUniform(0, 0.005),
    friction: kind === 'long_start' ? 5 : 0,
  };
  const faults: Partial<Record<Scenario['kind'], Partial<typeof normal>>> = {
    unbalance: { negativeSequencePu: getUniform(0.025, 0.065) },
    overload: { torque: findTorque(getUniform(1.18, 1.85)) },
    jam: { friction: getUniform(4, 12) },
    dry_run: { torque: normal.torque * getUniform(0.1, 0.45) },
    undervoltage: { supplyPu: getUniform(0.7, 0.89) },
    overvoltage: { supplyPu: getUniform(1.11, 1.22) },
    load_change: { torque: findTorque(Math.min(0.97, loadCurrentPu * getUniform(0.8, 1.22))) },
  };
  const fault = { ...normal, ...faults[kind] };
  const [negativeAngle, softLimitPu] = [getUniform(0, 2 * Math.PI), getUniform(3.5, 4.5)];
  const [dipPu, dipS] = [getUniform(0.8, 0.95), getUniform(0.1, 2)];
  const isMeasuredAtMotor = random.getBoolean(0.5);
  const inertiaS = Math.max(0.4, accelerationS);
  const phaseIndex = PHASES.indexOf(scenario.phase);
  let speed = 0;

  const getStarterRatio = (runTimeS: number, slip: number): number => {
    if (starter === 'soft')
      return Math.min(1, 0.4 + runTimeS / inertiaS / 2, softLimitPu * getMagnitude(getImpedance(slip)));
    const changeoverS = runTimeS - 4 * accelerationS - 1;
    if (starter === 'direct' || changeoverS > 0.06) return 1;
    return changeoverS > 0 ? 1e-3 : 1 / Math.sqrt(3);
  };

  const solveCircuit: MotorModel = (timeS) => {
    const severity = getSeverity(scenario, timeS);
    const blend = (key: keyof typeof normal): number => normal[key] + (fault[key] - normal[key]) * severity;
    const isDip = kind === 'voltage_dip' && timeS >= onsetS && timeS < onsetS + dipS;
    const supply: Complex = [isDip ? dipPu : blend('supplyPu'), 0];
    const negativeSupply = createPhasor(blend('negativeSequencePu'), negativeAngle);
    const runTimeS = getRunTimeS(scenario, timeS);
    const slip = Math.max(1e-4, 1 - speed);
    const ratio = runTimeS === null ? 1e-4 : getStarterRatio(runTimeS, slip);
    // In star the line current is the winding current; a soft starter passes the motor's current unchanged.
    const lineRatio = starter === 'soft' ? ratio : ratio ** 2;
    const [positiveZ, negativeZ] = [
      scale(getImpedance(slip), 1 / lineRatio),
      scale(getImpedance(2 - slip), 1 / lineRatio),
    ];

    const isOpen = severity > 0 && scenario.expectedCause === 'phase_loss';
    const seriesI = divide(add(supply, scale(negativeSupply, -1)), add(add(positiveZ, negativeZ), scale(source, 2)));
    const positiveI = isOpen ? seriesI : divide(supply, add(positiveZ, source));
    const negativeI = isOpen ? scale(seriesI, -1) : divide(negativeSupply, add(negativeZ, source));
    const isOpenSide = isOpen && isMeasuredAtMotor;
    const positiveV = isOpenSide ? multiply(positiveI, positiveZ) : add(supply, scale(multiply(positiveI, source), -1));
    const negativeV = isOpenSide
      ? multiply(negativeI, negativeZ)
      : add(negativeSupply, scale(multiply(negativeI, source), -1));

    const toMotorCurrent = (current: Complex): number => (getMagnitude(current) * ratio) / lineRatio;
    const torque = getTorque(slip, toMotorCurrent(positiveI)) - getTorque(2 - slip, toMotorCurrent(negativeI));
    const loadTorque = blend('torque') * (0.05 + speed ** 2) + blend('friction');
    speed = runTimeS === null ? 0 : Math.max(0, speed + ((torque - loadTorque) * STEP_S) / SUBSTEP_COUNT / inertiaS);

    const toPhases = (positive: Complex, negative: Complex): number[] =>
      PHASES.map((_, index) => {
        const rotation = createPhasor(1, (2 * Math.PI * (index - phaseIndex)) / 3);
        return getMagnitude(add(multiply(positive, conjugate(rotation)), multiply(negative, rotation)));
      });
    const [activePowerPu, reactivePowerPu] = add(
      multiply(positiveV, conjugate(positiveI)),
      multiply(negativeV, conjugate(negativeI)),
    );
    return {
      currentsPu: toPhases(positiveI, negativeI),
      voltagesPu: toPhases(positiveV, negativeV),
      activePowerPu,
      reactivePowerPu,
    };
  };

  return (timeS) => {
    for (let substep = 1; substep < SUBSTEP_COUNT; substep++) solveCircuit(timeS);
    return solveCircuit(timeS);
  };
}
