import type { ControlAction } from '@/domain/control';
import type { Measurement, SampleValues } from '@/domain/measurement';
import type { SettingValue } from '@/domain/settings/settingRecord';
import type { KnownTripCause } from '@/domain/tripCause';

import { DataLogger } from './dataLogger';
import type { DeviceConfig } from './deviceConfig';
import { EventLog } from './eventLog';
import { History } from './history';
import { MotorController, type ControllerState } from './motorController';
import { toUnixSeconds, type EventDetail, type StoredTrip } from './records';
import { Refusal } from './refusal';
import { SettingsMemory, type SettingChange } from './settingsMemory';
import { captureTrip, getValuesAtTrip } from './tripCapture';

export interface DeviceStatus extends ControllerState, SampleValues {
  uAB: Measurement;
  uBC: Measurement;
  uCA: Measurement;
  energyActive: Measurement;
  energyReactive: Measurement;
}

const MAX_TRIP_RECORD_COUNT = 8;
/** Covers a trip record and the longest batch of live samples. */
const TIMELINE_RETENTION_MS = 600_000;
const INITIAL_UPTIME_MS = 86_400_000;

/** The device's behaviour in domain values. Each member works on the time of the last `advanceToNow`. */
export class Firmware {
  readonly settings: SettingsMemory;
  readonly controller: MotorController;
  readonly logger: DataLogger;
  eventLog: EventLog;
  /** Oldest first. */
  trips: readonly StoredTrip[];
  timeMs = Date.now();
  bootedAtMs = this.timeMs - INITIAL_UPTIME_MS;
  private clockOffsetMs: number;
  private latestTripId: number;

  constructor(readonly config: DeviceConfig) {
    this.clockOffsetMs = config.clockOffsetMs;
    this.settings = new SettingsMemory(config);
    this.controller = new MotorController(
      config,
      this.settings,
      {
        onTrip: (cause, timeMs) => this.recordTrip(cause, timeMs),
        onAutomaticRestart: (timeMs) =>
          this.logEvent({ kind: 'command', action: 'start', values: this.measure(timeMs) }, timeMs),
      },
      this.timeMs,
    );
    const history = new History(config, this.timeMs + this.clockOffsetMs);
    this.logger = new DataLogger(config, this.controller.timeline, history);
    this.eventLog = new EventLog(history.events);
    this.trips = history.trips.slice(-MAX_TRIP_RECORD_COUNT);
    this.latestTripId = history.latestTripId;
    if (config.initialState === 'tripped') this.controller.restoreTrip('phase_loss');
  }

  get deviceTimeS(): number {
    return toUnixSeconds(this.timeMs + this.clockOffsetMs);
  }

  get status(): DeviceStatus {
    const { config, controller } = this;
    const values = this.measure(this.timeMs);
    const getLineVoltage = (first: Measurement, second: Measurement): Measurement =>
      !config.measuresLineVoltages || first === null || second === null
        ? null
        : Math.sqrt(first ** 2 + second ** 2 + first * second);
    return {
      ...controller.state,
      ...values,
      uAB: getLineVoltage(values.uA, values.uB),
      uBC: getLineVoltage(values.uB, values.uC),
      uCA: getLineVoltage(values.uC, values.uA),
      energyActive: config.measuresVoltage ? controller.energyActiveKwh : null,
      energyReactive: config.measuresVoltage ? controller.energyReactiveKvarh : null,
    };
  }

  /** Computes what has happened since the last call. Time never goes back. */
  advanceToNow(): this {
    this.timeMs = Math.max(this.timeMs, Date.now());
    this.controller.advanceTo(this.timeMs);
    this.logger.advanceTo(this.timeMs);
    this.controller.timeline.discardBefore(Math.min(this.timeMs - TIMELINE_RETENTION_MS, this.logger.oldestNeededMs));
    return this;
  }

  measure(timeMs: number): SampleValues {
    return { ...this.controller.timeline.createSampler()(timeMs), ...this.config.fixedReadings };
  }

  executeControl(action: ControlAction, delayS: number): void {
    const values = this.measure(this.timeMs);
    this.controller.execute(action, delayS);
    this.logEvent({ kind: 'command', action, values });
  }

  writeSettings(values: readonly SettingValue[]): SettingChange[] {
    const changes = this.settings.write(values);
    for (const change of changes) this.logEvent({ kind: 'setting', ...change });
    return changes;
  }

  setClock(deviceTimeS: number): void {
    if (this.logger.isRecording) throw new Refusal('recording');
    this.clockOffsetMs = deviceTimeS * 1000 - this.timeMs;
  }

  startLogging(): void {
    this.logger.start(this.clockOffsetMs);
  }

  shutDown(): void {
    this.logEvent({ kind: 'power', change: 'lost', values: this.measure(this.timeMs) });
    this.controller.stop();
    this.logger.stop();
  }

  boot(): void {
    this.bootedAtMs = this.timeMs;
    this.logEvent({ kind: 'power', change: 'restored', values: this.measure(this.timeMs) });
  }

  /** Replaces the history with one that ends in last night's trip. Event indexes continue after the old ones. */
  tripOvernight(): void {
    const history = new History(
      { ...this.config, initialState: 'tripped', firstEventIndex: this.eventLog.table.endIndex },
      this.timeMs + this.clockOffsetMs,
    );
    this.eventLog = new EventLog(history.events);
    this.trips = history.trips.slice(-MAX_TRIP_RECORD_COUNT);
    this.controller.restoreTrip('phase_loss');
  }

  /** Trips at once, with the samples of last night's trip, and keeps the history. */
  tripNow(): void {
    const clockMs = this.timeMs + this.clockOffsetMs;
    const trip = new History({ ...this.config, initialState: 'tripped' }, clockMs).trips.at(-1);
    if (trip) this.storeTrip({ ...trip, id: ++this.latestTripId, atS: toUnixSeconds(clockMs) }, this.timeMs);
    this.controller.restoreTrip('phase_loss');
  }

  private recordTrip(cause: KnownTripCause, tripMs: number): void {
    this.latestTripId += 1;
    const trip = captureTrip({
      id: this.latestTripId,
      atS: toUnixSeconds(tripMs + this.clockOffsetMs),
      cause,
      ratedCurrentA: this.settings.ratedCurrentA,
      sampler: this.controller.timeline.createSampler(),
      tripMs,
      sampleCount: this.config.tripSampleCount,
    });
    this.storeTrip(trip, tripMs);
  }

  private storeTrip(trip: StoredTrip, tripMs: number): void {
    this.trips = [...this.trips, trip].slice(-MAX_TRIP_RECORD_COUNT);
    this.logEvent({ kind: 'trip', cause: trip.cause, tripId: trip.id, values: getValuesAtTrip(trip) }, tripMs);
  }

  private logEvent(detail: EventDetail, timeMs = this.timeMs): void {
    this.eventLog.append({ ...detail, atS: toUnixSeconds(timeMs + this.clockOffsetMs) });
  }
}
