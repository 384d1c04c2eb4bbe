// An induction motor as positive- and negative-sequence networks. Values are per unit of the rated phase voltage and
// the rated current, unless a name states a unit.
import {
  add,
  conjugate,
  createPhasor,
  divide,
  getMagnitude,
  invert,
  multiply,
  scale,
  subtract,
  type Complex,
} from '../complex';
import type { Random } from '../random';

export type PhaseValues = [number, number, number];

export interface Motor {
  ratedPowerKw: number;
  statorResistance: number;
  runningRotorResistance: number;
  lockedRotorResistance: number;
  lockedLeakageReactance: number;
  magnetisingCurrent: number;
  sourceImpedance: Complex;
}

/** The supply and the wiring at one instant. Phase index 0 is the phase that contains the series admittance. */
export interface Circuit {
  isContactorClosed: boolean;
  positiveVoltage: number;
  negativeVoltage: Complex;
  /** 0 for an open conductor, `INTACT_ADMITTANCE` for an intact one. */
  seriesAdmittance: number;
  /** Whether the series admittance is on the supply side of the voltage sensors. */
  isFaultUpstream: boolean;
}

export interface Measurements {
  currents: PhaseValues;
  voltages: PhaseValues;
  activePower: number;
  reactivePower: number;
}

export const INTACT_ADMITTANCE = 1e6;
const CORE_CONDUCTANCE = 0.025;
const ZERO: Complex = [0, 0];
const ROTATION = createPhasor(1, (2 * Math.PI) / 3);

export function drawMotor(random: Random): Motor {
  const relativeSize = random.getUniform(0, 1);
  const interpolateBySize = (small: number, large: number) =>
    small * (large / small) ** relativeSize * random.getUniform(0.87, 1.15);
  const statorResistance = interpolateBySize(0.045, 0.01);
  const runningRotorResistance = interpolateBySize(0.04, 0.009);
  const lockedImpedance = 1 / random.getUniform(5.3, 8);
  const lockedResistance = lockedImpedance * interpolateBySize(0.42, 0.24);
  const lockedRotorResistance = Math.max(lockedResistance - statorResistance, runningRotorResistance);
  return {
    ratedPowerKw: 0.75 * (315 / 0.75) ** relativeSize,
    statorResistance,
    runningRotorResistance,
    lockedRotorResistance,
    lockedLeakageReactance: Math.sqrt(lockedImpedance ** 2 - (statorResistance + lockedRotorResistance) ** 2),
    magnetisingCurrent: interpolateBySize(0.5, 0.27),
    sourceImpedance: createPhasor(random.getLogUniform(0.004, 0.07), random.getUniform(0.4, 1.3)),
  };
}

/** Returns the admittance of source and motor at `slip`, and the torque for a driving voltage of 1. */
function computeSequenceNetwork(motor: Motor, slip: number, voltage: number) {
  // The deep-bar effect raises the rotor resistance and lowers the leakage reactance as the slip rises.
  const resistanceRise = motor.lockedRotorResistance - motor.runningRotorResistance;
  const rotorResistance = motor.runningRotorResistance + resistanceRise * slip;
  const halfLeakage = (motor.lockedLeakageReactance * (1.25 - 0.25 * Math.min(slip, 1))) / 2;
  const rotorAdmittance = invert([rotorResistance / slip, halfLeakage]);
  // Saturation: the magnetising current rises faster than the voltage.
  const shuntAdmittance: Complex = [CORE_CONDUCTANCE, -motor.magnetisingCurrent * (0.8 + 0.2 * voltage ** 6)];
  const airGapImpedance = invert(add(rotorAdmittance, shuntAdmittance));
  const statorImpedance: Complex = [motor.statorResistance, halfLeakage];
  const admittance = invert(add(add(airGapImpedance, statorImpedance), motor.sourceImpedance));
  return { admittance, unitTorque: getMagnitude(multiply(admittance, airGapImpedance)) ** 2 * rotorAdmittance[0] };
}

/** Returns the sequence currents, the voltage across the series admittance and the air-gap torque. */
export function solveCircuit(motor: Motor, circuit: Circuit, slip: number) {
  if (!circuit.isContactorClosed) {
    return { positiveCurrent: ZERO, negativeCurrent: ZERO, faultVoltage: ZERO, torque: 0 };
  }
  const positive = computeSequenceNetwork(motor, slip, circuit.positiveVoltage);
  const negative = computeSequenceNetwork(motor, 2 - slip, circuit.positiveVoltage);
  const intactCurrent = add(
    scale(positive.admittance, circuit.positiveVoltage),
    multiply(negative.admittance, circuit.negativeVoltage),
  );
  const totalAdmittance = add(add(positive.admittance, negative.admittance), [3 * circuit.seriesAdmittance, 0]);
  const sequenceDrop = divide(intactCurrent, totalAdmittance);
  const positiveVoltage = subtract([circuit.positiveVoltage, 0], sequenceDrop);
  const negativeVoltage = subtract(circuit.negativeVoltage, sequenceDrop);
  return {
    positiveCurrent: multiply(positiveVoltage, positive.admittance),
    negativeCurrent: multiply(negativeVoltage, negative.admittance),
    faultVoltage: scale(sequenceDrop, 3),
    torque:
      getMagnitude(positiveVoltage) ** 2 * positive.unitTorque -
      getMagnitude(negativeVoltage) ** 2 * negative.unitTorque,
  };
}

function convertToPhases(positive: Complex, negative: Complex): [Complex, Complex, Complex] {
  return [
    add(positive, negative),
    add(multiply(positive, conjugate(ROTATION)), multiply(negative, ROTATION)),
    add(multiply(positive, ROTATION), multiply(negative, conjugate(ROTATION))),
  ];
}

/** Returns the true RMS values at the relay. */
export function computeMeasurements(motor: Motor, circuit: Circuit, slip: number): Measurements {
  const { positiveCurrent, negativeCurrent, faultVoltage } = solveCircuit(motor, circuit, slip);
  const [current0, current1, current2] = convertToPhases(positiveCurrent, negativeCurrent);
  const [busVoltage0, voltage1, voltage2] = convertToPhases(
    subtract([circuit.positiveVoltage, 0], multiply(positiveCurrent, motor.sourceImpedance)),
    subtract(circuit.negativeVoltage, multiply(negativeCurrent, motor.sourceImpedance)),
  );
  const isDisconnected = !circuit.isContactorClosed && circuit.seriesAdmittance === 0;
  const upstreamDrop = isDisconnected ? busVoltage0 : faultVoltage;
  const voltage0 = circuit.isFaultUpstream ? subtract(busVoltage0, upstreamDrop) : busVoltage0;
  const phasePowers = [
    multiply(voltage0, conjugate(current0)),
    multiply(voltage1, conjugate(current1)),
    multiply(voltage2, conjugate(current2)),
  ];
  const [activePower, reactivePower] = scale(phasePowers.reduce(add), 1 / 3);
  return {
    currents: [getMagnitude(current0), getMagnitude(current1), getMagnitude(current2)],
    voltages: [getMagnitude(voltage0), getMagnitude(voltage1), getMagnitude(voltage2)],
    activePower,
    reactivePower,
  };
}

/** Returns the slip and the torque at which the motor draws `current` from a balanced source of `voltage`. */
export function findOperatingPoint(motor: Motor, current: number, voltage: number) {
  let lowSlip = 0;
  let highSlip = 0.3;
  for (let iteration = 0; iteration < 20; iteration++) {
    const slip = (lowSlip + highSlip) / 2;
    if (getMagnitude(computeSequenceNetwork(motor, slip, voltage).admittance) * voltage < current) lowSlip = slip;
    else highSlip = slip;
  }
  return { slip: highSlip, torque: computeSequenceNetwork(motor, highSlip, voltage).unitTorque * voltage ** 2 };
}
