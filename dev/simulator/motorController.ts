import { isStopAction, type ControlAction } from '@/domain/control';
import type { KnownTripCause } from '@/domain/tripCause';
import type { DEVICE_STATE_CODES, INSTALLATION_STATE_CODES } from '@/protocol/wireCodes';

import type { DeviceConfig } from './deviceConfig';
import { computeOperatingPoint, computePowers, getSettlingTimeMs, type MotorFault } from './motorModel';
import { MotorTimeline } from './motorTimeline';
import { Protection } from './protection';
import { Refusal } from './refusal';
import type { SettingsMemory } from './settingsMemory';

export interface ControllerState {
  deviceState: keyof typeof DEVICE_STATE_CODES;
  installationState: keyof typeof INSTALLATION_STATE_CODES;
  alarms: KnownTripCause[];
  startCountdownS: number;
}

interface ControllerListeners {
  onTrip: (cause: KnownTripCause, timeMs: number) => void;
  onAutomaticRestart: (timeMs: number) => void;
}

const TRANSIENT_STEP_MS = 20;
const MS_PER_HOUR = 3_600_000;
const MAX_START_DELAY_S = 3600;
const INITIAL_OPERATING_HOURS = 2500;
const WATER_CAUSES: readonly (KnownTripCause | null)[] = ['dry_run', 'tank_low'];
const RESTARTABLE_CAUSES: readonly KnownTripCause[] = [
  'overload',
  'undervoltage',
  'overvoltage',
  'dry_run',
  'tank_low',
];

/** The state machine of the contactor. It has no timer: `advanceTo` computes what has happened since its last call. */
export class MotorController {
  readonly timeline: MotorTimeline;
  readonly protection: Protection;
  energyActiveKwh: number;
  energyReactiveKvarh: number;
  private isBlocked: boolean;
  private tripCause: KnownTripCause | null = null;
  private pendingStartAtMs: number | null = null;
  private restartCount = 0;
  private startTimesMs: number[] = [];

  constructor(
    private readonly config: DeviceConfig,
    private readonly settings: SettingsMemory,
    private readonly listeners: ControllerListeners,
    private timeMs: number,
  ) {
    const isRunning = config.initialState === 'running';
    this.timeline = new MotorTimeline(config);
    if (isRunning) this.timeline.change(timeMs - MS_PER_HOUR, { startedAtMs: timeMs - MS_PER_HOUR });
    this.protection = new Protection(settings, isRunning ? config.motor.loadPu ** 2 : 0);
    this.isBlocked = config.initialState === 'blocked';
    const { p, q } = computePowers(
      computeOperatingPoint(config.motor, { ...this.timeline.condition, startedAtMs: -Infinity }, timeMs),
    );
    this.energyActiveKwh = p * INITIAL_OPERATING_HOURS;
    this.energyReactiveKvarh = q * INITIAL_OPERATING_HOURS;
  }

  get state(): ControllerState {
    return {
      deviceState: this.deviceState,
      installationState: this.installationState,
      alarms: [...new Set([...(this.tripCause === null ? [] : [this.tripCause]), ...this.protection.alarms])],
      startCountdownS: this.pendingStartAtMs === null ? 0 : Math.ceil((this.pendingStartAtMs - this.timeMs) / 1000),
    };
  }

  /** Takes short steps while the values change, and otherwise one step to the next trip or start. */
  advanceTo(targetMs: number): void {
    for (;;) {
      const { condition } = this.timeline;
      const point = computeOperatingPoint(this.config.motor, condition, this.timeMs);
      const pendingTrip = this.protection.evaluate(point, condition, this.timeMs);
      if (pendingTrip !== null && pendingTrip.atMs <= this.timeMs) {
        this.trip(pendingTrip.cause);
      } else if (this.pendingStartAtMs !== null && this.pendingStartAtMs <= this.timeMs) {
        this.runPendingStart();
      } else if (this.timeMs < targetMs) {
        const isTransient = this.timeMs < getSettlingTimeMs(this.config.motor, condition);
        const stepEndMs = Math.min(
          targetMs,
          isTransient ? this.timeMs + TRANSIENT_STEP_MS : Infinity,
          pendingTrip?.atMs ?? Infinity,
          this.pendingStartAtMs ?? Infinity,
        );
        this.integrateTo(stepEndMs, computePowers(point));
      } else {
        return;
      }
    }
  }

  /** Throws a `Refusal` when the state does not allow `action`. */
  execute(action: ControlAction, delayS: number): void {
    if (!isStopAction(action) && this.settings.getValue('controlSource') !== 0) throw new Refusal('local_control_only');
    switch (action) {
      case 'start':
        this.requireState('stopped');
        return this.start();
      case 'start_with_delay':
        if (delayS < 1 || delayS > MAX_START_DELAY_S) throw new Refusal('invalid_value');
        this.requireState('stopped');
        this.pendingStartAtMs = this.timeMs + delayS * 1000;
        return;
      case 'stop':
        return this.stop();
      case 'block':
        this.isBlocked = true;
        return this.stop();
      case 'unblock':
        this.requireState('blocked');
        this.isBlocked = false;
        return;
      case 'reset_trip':
        return this.resetTrip();
    }
  }

  setFault(fault: MotorFault | null): void {
    this.timeline.change(this.timeMs, { fault, faultAtMs: this.timeMs });
  }

  /** Opens the contactor and cancels a pending start. */
  stop(): void {
    this.pendingStartAtMs = null;
    if (this.timeline.condition.startedAtMs !== null) this.timeline.change(this.timeMs, { startedAtMs: null });
  }

  /** Enters the tripped state for a trip that is already in the history. */
  restoreTrip(cause: KnownTripCause): void {
    this.stop();
    this.setFault(null);
    this.isBlocked = false;
    this.tripCause = cause;
  }

  private get deviceState(): ControllerState['deviceState'] {
    if (this.isBlocked) return 'blocked';
    if (this.tripCause !== null) return 'tripped';
    if (this.pendingStartAtMs !== null) return 'delayed_start';
    return this.timeline.condition.startedAtMs === null ? 'stopped' : 'running';
  }

  private get installationState(): ControllerState['installationState'] {
    if (WATER_CAUSES.includes(this.tripCause)) return 'waiting_for_water';
    if (this.isCoolingDown) return 'cooling_down';
    const { condition } = this.timeline;
    if (condition.startedAtMs === null) return 'off';
    if (computeOperatingPoint(this.config.motor, condition, this.timeMs).isStarting) return 'starting';
    return this.config.type === 'pump_controller' ? 'tank_filling' : 'on_load';
  }

  private get isCoolingDown(): boolean {
    return this.tripCause === 'overload' && this.protection.isMotorHot;
  }

  private requireState(expectedState: ControllerState['deviceState']): void {
    const state = this.deviceState;
    if (state === expectedState) return;
    const isStateTheReason = expectedState !== 'blocked' && (state === 'blocked' || state === 'tripped');
    throw new Refusal(isStateTheReason ? state : 'not_in_this_state');
  }

  private resetTrip(): void {
    this.requireState('tripped');
    if (this.timeline.condition.fault !== null) throw new Refusal('fault_still_present');
    if (this.isCoolingDown) throw new Refusal('cooling_down');
    this.tripCause = null;
    this.pendingStartAtMs = null;
    this.restartCount = 0;
  }

  private runPendingStart(): void {
    this.pendingStartAtMs = null;
    if (this.tripCause !== null) {
      this.tripCause = null;
      this.restartCount += 1;
      this.listeners.onAutomaticRestart(this.timeMs);
    }
    this.start();
  }

  private start(): void {
    const maxStartCount = this.settings.getValue('maxStartsPerHour');
    this.startTimesMs = this.startTimesMs.filter((startMs) => startMs > this.timeMs - MS_PER_HOUR);
    if (maxStartCount !== 0 && this.startTimesMs.length >= maxStartCount) return this.trip('too_many_starts');
    this.startTimesMs.push(this.timeMs);
    this.timeline.change(this.timeMs, { startedAtMs: this.timeMs });
  }

  private trip(cause: KnownTripCause): void {
    const { settings } = this;
    this.stop();
    this.tripCause = cause;
    if (RESTARTABLE_CAUSES.includes(cause) && this.restartCount < settings.getValue('restartAttempts')) {
      const isWaterCause = WATER_CAUSES.includes(cause);
      const delayS = isWaterCause ? settings.getValue('dryRunRestartDelay') * 60 : settings.getValue('restartDelay');
      this.pendingStartAtMs = this.timeMs + delayS * 1000;
    }
    this.listeners.onTrip(cause, this.timeMs);
  }

  private integrateTo(stepEndMs: number, { p, q }: { p: number; q: number }): void {
    const durationMs = stepEndMs - this.timeMs;
    this.energyActiveKwh += (p * durationMs) / MS_PER_HOUR;
    this.energyReactiveKvarh += (q * durationMs) / MS_PER_HOUR;
    this.protection.advanceThermalModel(durationMs);
    this.timeMs = stepEndMs;
  }
}
