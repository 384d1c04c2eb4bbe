import type { KnownTripCause } from '@/domain/tripCause';
import { drawMotor, findOperatingPoint, INTACT_ADMITTANCE, type Motor } from './motor';
import type { Random } from '../random';
import { drawRelaySettings, type RelaySettings } from './relay';

/** The quantities that an event changes. Loads are per unit of the rated torque. */
export interface Conditions {
  load: number;
  /** A speed-independent braking torque. */
  friction: number;
  supplyVoltage: number;
  voltageUnbalance: number;
  /** In one phase; `Infinity` is an open conductor. */
  seriesResistance: number;
}

export interface Scenario {
  motor: Motor;
  relay: RelaySettings;
  initial: Conditions;
  /** The conditions that change linearly from `eventS` to `eventS + rampS`. */
  change: Partial<Conditions>;
  eventS: number;
  rampS: number;
  /** Null when the motor already runs at time 0. */
  startS: number | null;
  stopS: number | null;
  /** The end of the simulation if the relay does not trip. */
  durationS: number;
  postTripS: number;
  /** The time that the rated torque needs to accelerate the inertia to synchronous speed (2H). */
  accelerationTimeS: number;
  isPump: boolean;
  isFaultUpstream: boolean;
  unbalanceAngleRad: number;
  loadRipple: number;
  voltageRipple: number;
  ripplePeriodS: number;
}

interface KindDefinition {
  expectedCause: string;
  /** The relay functions that may trip. Empty when the relay must not trip. */
  tripCauses: KnownTripCause[];
  drawOverrides(random: Random, base: Scenario): Partial<Scenario>;
}

export function drawBaseScenario(random: Random): Scenario {
  const startS = random.getBoolean(0.25) ? random.getUniform(0.5, 5) : null;
  return {
    motor: drawMotor(random),
    relay: drawRelaySettings(random),
    initial: {
      load: random.getUniform(0.55, 0.97),
      friction: 0.02,
      supplyVoltage: random.getUniform(0.98, 1.05),
      voltageUnbalance: random.getUniform(0, 0.006),
      seriesResistance: 1 / INTACT_ADMITTANCE,
    },
    change: {},
    eventS: startS === null ? 125 : startS + random.getUniform(7, 40),
    rampS: 0,
    startS,
    stopS: null,
    durationS: 700,
    postTripS: random.getBoolean(0.6) ? random.getLogUniform(0.5, 10) : 0,
    accelerationTimeS: random.getLogUniform(0.15, 2.5),
    isPump: random.getBoolean(0.7),
    isFaultUpstream: random.getBoolean(0.5),
    unbalanceAngleRad: random.getUniform(0, 2 * Math.PI),
    loadRipple: random.getLogUniform(0.003, 0.04),
    voltageRipple: random.getLogUniform(0.0005, 0.008),
    ripplePeriodS: random.getLogUniform(2, 60),
  };
}

function drawRampS(random: Random, maxS: number): number {
  return random.getBoolean(0.5) ? 0 : random.getLogUniform(maxS / 20, maxS);
}

/** Returns overrides for a motor that already runs and has the dry-run function disabled. */
function drawHealthyRun(random: Random, base: Scenario): Partial<Scenario> {
  const durationS = random.getLogUniform(5, 180);
  const eventS = durationS * random.getUniform(0.2, 0.8);
  return { startS: null, durationS, eventS, relay: { ...base.relay, dryRunPickup: 0 } };
}

/** Returns overrides for an event that is present when the contactor closes. */
function drawStart(random: Random): { startS: number; eventS: number } {
  const startS = random.getUniform(0.5, 8);
  return { startS, eventS: startS };
}

function defineHealthyKind(drawOverrides: KindDefinition['drawOverrides']): KindDefinition {
  return {
    expectedCause: 'none',
    tripCauses: [],
    drawOverrides: (random, base) => ({ ...drawHealthyRun(random, base), ...drawOverrides(random, base) }),
  };
}

export const KINDS = {
  healthy_steady: defineHealthyKind(() => ({})),
  healthy_unloaded: defineHealthyKind((random, { initial }) => ({
    initial: { ...initial, load: random.getUniform(0, 0.05), voltageUnbalance: random.getUniform(0.001, 0.005) },
  })),
  healthy_load_change: defineHealthyKind((random, { initial }) => ({
    change: { load: Math.min(0.97, initial.load * random.getUniform(0.8, 1.2)) },
    rampS: drawRampS(random, 20),
  })),
  healthy_supply_change: defineHealthyKind((random, { initial }) => ({
    change: { supplyVoltage: Math.min(1.06, initial.supplyVoltage + random.getUniform(-0.04, 0.04)) },
    rampS: drawRampS(random, 20),
  })),
  normal_start: defineHealthyKind((random) => {
    const start = drawStart(random);
    const durationS = start.startS + random.getUniform(8, 40);
    return { ...start, durationS, stopS: random.getBoolean(0.25) ? durationS - random.getUniform(1, 3) : null };
  }),
  normal_heavy_start: defineHealthyKind((random, { relay }) => ({
    ...drawStart(random),
    durationS: random.getUniform(45, 80),
    accelerationTimeS: random.getLogUniform(5, 25),
    relay: { ...relay, tripClass: 30, longStartDelayS: 30, dryRunPickup: 0 },
  })),
  normal_stop: defineHealthyKind((random) => {
    const stopS = random.getLogUniform(4, 60);
    return { stopS, durationS: stopS + random.getUniform(1, 15) };
  }),
  phase_loss_running: {
    expectedCause: 'phase_loss',
    tripCauses: ['phase_loss'],
    drawOverrides: (random, { initial, relay }) => ({
      initial: { ...initial, load: random.getUniform(0.2, 0.97) },
      relay: { ...relay, dryRunPickup: 0 },
      change: { seriesResistance: Infinity },
    }),
  },
  phase_loss_at_start: {
    expectedCause: 'phase_loss',
    tripCauses: ['phase_loss'],
    drawOverrides: (random) => ({ ...drawStart(random), change: { seriesResistance: Infinity } }),
  },
  unbalance_supply: {
    expectedCause: 'unbalance',
    tripCauses: ['current_unbalance'],
    drawOverrides: (random) => ({
      change: { voltageUnbalance: random.getUniform(0.02, 0.06) },
      rampS: drawRampS(random, 30),
    }),
  },
  unbalance_contact: {
    expectedCause: 'unbalance',
    tripCauses: ['current_unbalance'],
    drawOverrides: (random) => ({
      change: { seriesResistance: random.getUniform(0.08, 0.4) },
      rampS: drawRampS(random, 30),
      isFaultUpstream: false,
    }),
  },
  overload: {
    expectedCause: 'overload',
    tripCauses: ['overload'],
    drawOverrides: (random, { motor, initial }) => {
      const rated = findOperatingPoint(motor, 1, 1);
      const overloaded = findOperatingPoint(motor, random.getUniform(1.12, 2), initial.supplyVoltage);
      const load = overloaded.torque / rated.torque - initial.friction;
      return { change: { load }, rampS: drawRampS(random, 120) };
    },
  },
  jam: {
    expectedCause: 'jam',
    tripCauses: ['jam'],
    drawOverrides: (random) => ({ change: { friction: random.getUniform(3, 10) }, rampS: drawRampS(random, 2) }),
  },
  long_start_blocked: {
    expectedCause: 'long_start',
    tripCauses: ['long_start', 'overload'],
    drawOverrides: (random) => ({ ...drawStart(random), change: { friction: 10 } }),
  },
  long_start_stalled: {
    expectedCause: 'long_start',
    tripCauses: ['long_start', 'overload'],
    drawOverrides: (random) => ({ ...drawStart(random), isPump: true, change: { load: random.getUniform(4, 12) } }),
  },
  dry_run_running: {
    expectedCause: 'dry_run',
    tripCauses: ['dry_run'],
    drawOverrides: (random, { initial, eventS }) => ({
      initial: { ...initial, load: random.getUniform(0.7, 0.97) },
      change: { load: random.getUniform(0.05, 0.35) },
      rampS: drawRampS(random, 20),
      durationS: eventS + 70,
      isPump: true,
    }),
  },
  undervoltage: {
    expectedCause: 'undervoltage',
    tripCauses: ['undervoltage'],
    drawOverrides: (random) => ({
      change: { supplyVoltage: random.getUniform(0.72, 0.88) },
      rampS: drawRampS(random, 30),
    }),
  },
  overvoltage: {
    expectedCause: 'overvoltage',
    tripCauses: ['overvoltage'],
    drawOverrides: (random) => ({
      change: { supplyVoltage: random.getUniform(1.12, 1.25) },
      rampS: drawRampS(random, 20),
    }),
  },
  too_few_samples: { ...defineHealthyKind(() => ({})), expectedCause: 'inconclusive' },
} satisfies Record<string, KindDefinition>;

export type Kind = keyof typeof KINDS;
