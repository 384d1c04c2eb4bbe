import type { ControlAction } from '@/domain/control';
import type { KnownDeviceType } from '@/domain/device';
import { SETTING_CODES } from '@/domain/settings/catalogue';
import type { SettingName } from '@/domain/settings/catalogueEntries';

import type { DeviceConfig } from './deviceConfig';
import { MotorTimeline, type Sampler } from './motorTimeline';
import { getNoise } from './noise';
import { getElement, toUnixSeconds, type EventDetail, type EventRecord, type StoredTrip, type Table } from './records';
import { SettingsMemory } from './settingsMemory';
import { captureTrip, getValuesAtTrip } from './tripCapture';

const MS_PER_HOUR = 3_600_000;
const MAX_TRIP_SPACING_MS = 72 * MS_PER_HOUR;
const MAX_HISTORY_SPAN_MS = 365 * 24 * MS_PER_HOUR;
const MIN_LATEST_TRIP_ID = 17;
/** The device starts a record at most 10 s before a start that fails. */
const LONG_START_SAMPLE_COUNT = 500;

/** How long each fault lasts under the default settings, and when it tends to occur, in hours after 02:14. */
const PAST_FAULTS = {
  phase_loss: { durationMs: 2000, offsetHours: 0 },
  dry_run: { durationMs: 21_800, offsetHours: 12 },
  undervoltage: { durationMs: 10_400, offsetHours: 16 },
  overvoltage: { durationMs: 2400, offsetHours: 1 },
  overload: { durationMs: 55_000, offsetHours: 9 },
  jam: { durationMs: 2150, offsetHours: 7 },
  long_start: { durationMs: 6000, offsetHours: 4 },
  current_unbalance: { durationMs: 10_800, offsetHours: 8 },
} as const;

type PastFault = keyof typeof PAST_FAULTS;

/** The trips before the latest one, which is always a loss of phase B; newest first, repeating. */
const EARLIER_FAULTS: Record<KnownDeviceType, readonly PastFault[]> = {
  pump_controller: ['dry_run', 'undervoltage', 'dry_run', 'overload', 'jam', 'dry_run', 'phase_loss'],
  protection: ['jam', 'long_start', 'overload', 'jam', 'overvoltage', 'current_unbalance'],
  current_controller: ['overload', 'current_unbalance', 'phase_loss'],
};

type Step = ControlAction | 'setting' | 'lost' | 'restored';

/** The events between two trips, oldest first. The two sequences alternate. */
const STEP_SEQUENCES: readonly (readonly Step[])[] = [
  ['reset_trip', 'start', 'stop', 'setting', 'start', 'stop', 'start', 'lost', 'restored', 'setting', 'start'],
  ['reset_trip', 'block', 'setting', 'unblock', 'start', 'stop', 'start_with_delay', 'stop', 'start', 'stop', 'start'],
];
const EVENTS_PER_TRIP = 12;

const STEPS_AFTER_LATEST_TRIP: Record<DeviceConfig['initialState'], readonly Step[]> = {
  tripped: [],
  stopped: ['reset_trip'],
  running: ['reset_trip', 'start'],
  blocked: ['reset_trip', 'block'],
};

const CHANGED_SETTINGS: readonly SettingName[] = ['currentUnbalanceDelay', 'restartDelay', 'ratedCurrent'];
const SETTING_CHANGE_SIZE = 5;

/**
 * The weeks before `nowMs` on the device's clock, which end in a trip last night. Every record is computed on demand.
 * A trip's age is the number of trips after it.
 */
export class History {
  readonly latestTripId: number;
  readonly latestTripMs: number;
  private readonly tripSpacingMs: number;
  private readonly initialSettings: SettingsMemory;

  constructor(
    private readonly config: DeviceConfig,
    private readonly nowMs: number,
  ) {
    const tripCount = Math.ceil(config.eventCount / EVENTS_PER_TRIP);
    this.latestTripId = Math.max(MIN_LATEST_TRIP_ID, tripCount);
    this.tripSpacingMs = Math.min(MAX_TRIP_SPACING_MS, MAX_HISTORY_SPAN_MS / tripCount);
    this.initialSettings = new SettingsMemory(config);

    const latestAllowedMs = nowMs - 2 * MS_PER_HOUR;
    const tripDate = new Date(latestAllowedMs);
    tripDate.setHours(2, 14, 36, 0);
    if (tripDate.getTime() > latestAllowedMs) tripDate.setDate(tripDate.getDate() - 1);
    this.latestTripMs = tripDate.getTime();
  }

  get events(): Table<EventRecord> {
    const firstIndex = this.config.firstEventIndex;
    const endIndex = firstIndex + this.config.eventCount;
    return { firstIndex, endIndex, getRecord: (index) => this.getEvent(endIndex - 1 - index) };
  }

  /** Oldest first. */
  get trips(): StoredTrip[] {
    return Array.from({ length: this.config.tripRecordCount }, (_, age) => this.getTrip(age)).reverse();
  }

  /** Returns a sampler of the evening before the latest trip, with one pause in running. */
  createLoggerSampler(): Sampler {
    const getTimeMs = (hoursBeforeTrip: number): number => this.latestTripMs - hoursBeforeTrip * MS_PER_HOUR;
    return new MotorTimeline(this.config)
      .change(-Infinity, { startedAtMs: -Infinity })
      .change(getTimeMs(7.5), { startedAtMs: null })
      .change(getTimeMs(5.2), { startedAtMs: getTimeMs(5.21) })
      .change(this.latestTripMs, { startedAtMs: null })
      .createSampler();
  }

  /** `eventAge` is the number of events after this one. */
  private getEvent(eventAge: number): EventRecord {
    const finalSteps = STEPS_AFTER_LATEST_TRIP[this.config.initialState];
    if (eventAge < finalSteps.length) {
      const step = getElement(finalSteps, finalSteps.length - 1 - eventAge);
      return this.createStepEvent(step, this.nowMs - MS_PER_HOUR - eventAge * 40_000, 0);
    }

    const tripAge = Math.floor((eventAge - finalSteps.length) / EVENTS_PER_TRIP);
    const stepsBeforeTrip = (eventAge - finalSteps.length) % EVENTS_PER_TRIP;
    if (stepsBeforeTrip === 0) {
      const trip = this.getTrip(tripAge);
      return { atS: trip.atS, kind: 'trip', cause: trip.cause, tripId: trip.id, values: getValuesAtTrip(trip) };
    }

    const steps = getElement(STEP_SEQUENCES, tripAge % STEP_SEQUENCES.length);
    const stepIndex = steps.length - stepsBeforeTrip;
    const tripMs = this.getTripMs(tripAge);
    const stepSpacingMs = (tripMs - this.getTripMs(tripAge + 1)) / EVENTS_PER_TRIP;
    const timeMs = tripMs - stepSpacingMs * (stepsBeforeTrip + 0.9 * getNoise(this.config.seed, eventAge));
    // Two consecutive sequences hold three setting changes.
    const laterChangeCount =
      Math.ceil(1.5 * tripAge) + steps.slice(stepIndex + 1).filter((step) => step === 'setting').length;
    return this.createStepEvent(getElement(steps, stepIndex), timeMs, laterChangeCount);
  }

  private createStepEvent(step: Step, timeMs: number, laterChangeCount: number): EventRecord {
    const atS = toUnixSeconds(timeMs);
    if (step === 'setting') return { atS, ...this.createSettingChange(laterChangeCount) };
    const startedAtMs = step === 'stop' || step === 'lost' ? -Infinity : null;
    const values = new MotorTimeline(this.config).change(timeMs, { startedAtMs }).createSampler()(timeMs);
    if (step === 'lost' || step === 'restored') return { atS, kind: 'power', change: step, values };
    return { atS, kind: 'command', action: step, values };
  }

  /** Each setting alternates between two values, and its last change gives its initial value. */
  private createSettingChange(laterChangeCount: number): EventDetail {
    const name = getElement(CHANGED_SETTINGS, laterChangeCount % CHANGED_SETTINGS.length);
    const value = this.initialSettings.getValue(name);
    const otherValue = value - SETTING_CHANGE_SIZE;
    const isIncrease = Math.floor(laterChangeCount / CHANGED_SETTINGS.length) % 2 === 0;
    const [oldValue, newValue] = isIncrease ? [otherValue, value] : [value, otherValue];
    return { kind: 'setting', settingCode: SETTING_CODES[name], oldValue, newValue };
  }

  private getTrip(age: number): StoredTrip {
    const fault = this.getFault(age);
    const tripMs = this.getTripMs(age);
    const faultAtMs = tripMs - PAST_FAULTS[fault].durationMs;
    const startedAtMs = fault === 'long_start' ? faultAtMs : tripMs - MS_PER_HOUR;
    const timeline = new MotorTimeline(this.config)
      .change(startedAtMs, { startedAtMs })
      .change(faultAtMs, { fault, faultAtMs })
      .change(tripMs, { startedAtMs: null });
    return captureTrip({
      id: this.latestTripId - age,
      atS: toUnixSeconds(tripMs),
      cause: fault,
      ratedCurrentA: this.initialSettings.ratedCurrentA,
      sampler: timeline.createSampler(),
      tripMs,
      sampleCount: Math.min(this.config.tripSampleCount, fault === 'long_start' ? LONG_START_SAMPLE_COUNT : Infinity),
    });
  }

  private getFault(tripAge: number): PastFault {
    const faults = EARLIER_FAULTS[this.config.type];
    return tripAge === 0 ? 'phase_loss' : getElement(faults, (tripAge - 1) % faults.length);
  }

  private getTripMs(age: number): number {
    if (age === 0) return this.latestTripMs;
    const offsetHours = PAST_FAULTS[this.getFault(age)].offsetHours + 2 * getNoise(this.config.seed, -age);
    const offsetFraction = (offsetHours * MS_PER_HOUR) / MAX_TRIP_SPACING_MS;
    return Math.round(this.latestTripMs - (age - offsetFraction) * this.tripSpacingMs);
  }
}
