import { computeMean } from '@/domain/findings/statistics';
import { computeUnbalancePct } from '@/domain/measurement';
import type { KnownTripCause } from '@/domain/tripCause';
import type { Measurements } from './motor';
import type { Random } from '../random';

/** Pickups are per unit. */
export interface RelaySettings {
  tripClass: number;
  longStartDelayS: number;
  jamPickup: number;
  jamDelayS: number;
  dryRunPickup: number;
  dryRunDelayS: number;
  unbalancePickup: number;
  unbalanceDelayS: number;
  undervoltagePickup: number;
  undervoltageDelayS: number;
  overvoltageDelayS: number;
}

const THERMAL_TRIP_LEVEL = 1.05 ** 2;
const START_END_CURRENT = 1.5;

/** Draws settings. A setting with a default in domain.md keeps it with a probability of 0.6. */
export function drawRelaySettings(random: Random): RelaySettings {
  const drawSetting = (defaultValue: number, min: number, max: number) =>
    random.getBoolean(0.6) ? defaultValue : random.getLogUniform(min, max);
  return {
    tripClass: random.pickItem([5, 10, 10, 10, 20, 30]),
    longStartDelayS: drawSetting(10, 5, 30),
    jamPickup: drawSetting(4, 2.5, 4.5),
    jamDelayS: drawSetting(2, 0.5, 5),
    dryRunPickup: drawSetting(0.5, 0.5, 0.7),
    dryRunDelayS: drawSetting(20, 3, 40),
    unbalancePickup: random.getUniform(0.1, 0.3),
    unbalanceDelayS: random.getLogUniform(3, 30),
    undervoltagePickup: random.getUniform(0.8, 0.9),
    undervoltageDelayS: drawSetting(10, 5, 30),
    overvoltageDelayS: drawSetting(2, 0.5, 10),
  };
}

/** A protection relay with a thermal model and definite-time functions. */
export class Relay {
  private readonly pickupDurationsS = new Map<KnownTripCause, number>();

  constructor(
    private readonly settings: RelaySettings,
    private thermalLevel: number,
    private isStarting: boolean,
  ) {}

  /** Advances the timers by `stepS` with the contactor closed, and returns the function that trips, if any. */
  updateTimers({ currents, voltages }: Measurements, stepS: number): KnownTripCause | null {
    const { settings } = this;
    const maxCurrent = Math.max(...currents);
    const unbalance = (computeUnbalancePct(...currents) ?? 0) / 100;
    const voltage = computeMean(voltages);
    if (maxCurrent < START_END_CURRENT) this.isStarting = false;

    // From cold, this time constant gives t ≈ 36 × class / I².
    const timeConstantS = (36 * settings.tripClass) / THERMAL_TRIP_LEVEL;
    this.thermalLevel += ((maxCurrent ** 2 - this.thermalLevel) * stepS) / timeConstantS;
    if (this.thermalLevel > THERMAL_TRIP_LEVEL) return 'overload';

    const functions: [cause: KnownTripCause, isPickedUp: boolean, delayS: number][] = [
      ['phase_loss', unbalance > 0.5, 2],
      ['current_unbalance', unbalance > settings.unbalancePickup, settings.unbalanceDelayS],
      ['long_start', this.isStarting, settings.longStartDelayS],
      ['jam', !this.isStarting && maxCurrent > settings.jamPickup, settings.jamDelayS],
      ['dry_run', maxCurrent < settings.dryRunPickup, settings.dryRunDelayS],
      ['undervoltage', !this.isStarting && voltage < settings.undervoltagePickup, settings.undervoltageDelayS],
      ['overvoltage', voltage > 1.1, settings.overvoltageDelayS],
    ];
    for (const [cause, isPickedUp, delayS] of functions) {
      const durationS = isPickedUp ? (this.pickupDurationsS.get(cause) ?? 0) + stepS : 0;
      if (durationS >= delayS) return cause;
      this.pickupDurationsS.set(cause, durationS);
    }
    return null;
  }
}
