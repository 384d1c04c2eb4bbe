import type { MotorCondition, MotorFault, OperatingPoint } from './motorModel';
import { PROTECTION_RULES, type ProtectionInput } from './protectionRules';
import type { SettingsMemory } from './settingsMemory';

export interface PendingTrip {
  cause: MotorFault;
  atMs: number;
}

const OVERLOAD_PICKUP_PU = 1.1;
/** The thermal level tends to the square of the per-unit current. */
const THERMAL_TRIP_LEVEL = OVERLOAD_PICKUP_PU ** 2;
const THERMAL_RESET_LEVEL = 0.7 * THERMAL_TRIP_LEVEL;
/** The motor heats as class 10 while the overload protection is off. */
const FALLBACK_TRIP_CLASS = 10;

/** The definite-time protections and the thermal overload model. */
export class Protection {
  private pickupTimesMs = new Map<MotorFault, number>();
  private currentPu = 0;
  private isOverloaded = false;

  constructor(
    private readonly settings: SettingsMemory,
    private thermalLevel: number,
  ) {}

  /** The faults that this device has a protection for. */
  get detectableFaults(): MotorFault[] {
    const rules = PROTECTION_RULES.filter(({ enablingSetting }) => this.settings.hasSetting(enablingSetting));
    return ['overload', ...rules.map(({ cause }) => cause)];
  }

  /** The picked-up protections. The long start timer runs in every normal start, so it is not an alarm. */
  get alarms(): MotorFault[] {
    const causes = [...this.pickupTimesMs.keys()].filter((cause) => cause !== 'long_start');
    return this.isOverloaded ? ['overload', ...causes] : causes;
  }

  get isMotorHot(): boolean {
    return this.thermalLevel > THERMAL_RESET_LEVEL;
  }

  /** Updates the pickups, and returns the first trip that follows if `point` holds from `timeMs` on. */
  evaluate(point: OperatingPoint, condition: MotorCondition, timeMs: number): PendingTrip | null {
    const { settings } = this;
    this.currentPu = Math.max(...point.currentsA) / settings.ratedCurrentA;
    const input: ProtectionInput = {
      ...point,
      maxCurrentPu: this.currentPu,
      isOnLoad: condition.startedAtMs !== null && !point.isStarting,
      fault: condition.fault,
    };
    const rules = PROTECTION_RULES.filter(
      (rule) => settings.getValue(rule.enablingSetting) !== 0 && rule.isPickedUp(input, settings),
    );
    this.pickupTimesMs = new Map(rules.map(({ cause }) => [cause, this.pickupTimesMs.get(cause) ?? timeMs]));
    const isAboveOverloadPickup = settings.getValue('tripClass') !== 0 && this.currentPu > OVERLOAD_PICKUP_PU;
    this.isOverloaded = isAboveOverloadPickup && input.isOnLoad;
    if (condition.startedAtMs === null) return null;

    const { startedAtMs } = condition;
    const trips = rules.map(({ cause, getDelayMs }) => ({
      cause,
      atMs: Math.max(this.pickupTimesMs.get(cause) ?? timeMs, startedAtMs) + getDelayMs(settings),
    }));
    if (isAboveOverloadPickup) trips.push({ cause: 'overload', atMs: timeMs + this.computeTimeToOverloadMs() });
    return trips.sort((first, second) => first.atMs - second.atMs)[0] ?? null;
  }

  /** Heats or cools the motor at the current of the last `evaluate`. */
  advanceThermalModel(durationMs: number): void {
    const finalLevel = this.currentPu ** 2;
    this.thermalLevel = finalLevel + (this.thermalLevel - finalLevel) * Math.exp(-durationMs / this.timeConstantMs);
  }

  private computeTimeToOverloadMs(): number {
    if (this.thermalLevel >= THERMAL_TRIP_LEVEL) return 0;
    const finalLevel = this.currentPu ** 2;
    const timeConstantCount = Math.log((finalLevel - this.thermalLevel) / (finalLevel - THERMAL_TRIP_LEVEL));
    return Math.ceil(this.timeConstantMs * timeConstantCount);
  }

  /** From cold, a trip follows after about 36 × class / (I/In)² seconds. */
  private get timeConstantMs(): number {
    return (36_000 * (this.settings.getValue('tripClass') || FALLBACK_TRIP_CLASS)) / THERMAL_TRIP_LEVEL;
  }
}
