import type { ControlAction } from '@/domain/control';
import { Emitter } from '@/domain/emitter';
import type { ReportedEnum } from '@/domain/enumValue';
import type { SampleValues } from '@/domain/measurement';
import { SETTING_CODES } from '@/domain/settings/catalogue';
import type { SettingName } from '@/domain/settings/catalogueEntries';
import type { SettingRecord } from '@/domain/settings/settingRecord';
import { ACTION_CODES, COMMANDS, decodeEnum } from '@/protocol/wireCodes';
import type { Frame } from '@/services/deviceLink';

import { createDeviceConfig, type DeviceConfig, type DeviceOptions } from './deviceConfig';
import { Firmware, type DeviceStatus } from './firmware';
import type { MotorFault } from './motorModel';
import { ProtocolServer } from './protocolServer';
import { listRecords, type EventRecord, type StoredLoggerRecord, type StoredTrip } from './records';
import type { ReasonName, RequestCommand } from './refusal';

/** A request that reached the device, whether or not it was accepted. */
export interface ReceivedRequest {
  /** `Date.now()` when its last byte arrived. */
  atMs: number;
  command: ReportedEnum<keyof typeof COMMANDS>;
  /** Null unless `command` is `control`. */
  action: ReportedEnum<ControlAction> | null;
  payload: Uint8Array;
}

const MAX_RECORDED_REQUEST_COUNT = 500;

/** One device and its installation, as tests and the simulator panel see it. It runs no timer. */
export class SimulatedDevice {
  readonly config: Readonly<DeviceConfig>;
  /** The latest 500 requests, oldest first. */
  readonly requests: ReceivedRequest[] = [];
  /** The latest 500 control requests, which status polling does not displace. */
  readonly controlRequests: ReceivedRequest[] = [];
  /** Emits each request just before the device executes it. */
  readonly requestReceived = new Emitter<ReceivedRequest>();
  readonly connectionAccepted = new Emitter();
  /** For the link: `restarted` ends a connection, and `back_in_range` resumes it. */
  readonly radioChanged = new Emitter<'restarted' | 'back_in_range'>();
  private readonly firmware: Firmware;
  private readonly forcedRefusals = new Map<number, ReasonName>();
  private hasPower = true;
  private hasSignal = true;

  constructor(options: DeviceOptions = {}) {
    this.firmware = new Firmware(createDeviceConfig(options));
    this.config = this.firmware.config;
  }

  get id(): string {
    return this.config.id;
  }

  get isPowered(): boolean {
    return this.hasPower;
  }

  get isInRange(): boolean {
    return this.hasSignal;
  }

  get isReachable(): boolean {
    return this.hasPower && this.hasSignal;
  }

  get fault(): MotorFault | null {
    return this.firmware.controller.timeline.condition.fault;
  }

  /** The faults that this type of device has a protection for. */
  get detectableFaults(): MotorFault[] {
    return this.firmware.controller.protection.detectableFaults;
  }

  getStatus(): DeviceStatus {
    return this.firmware.advanceToNow().status;
  }

  /** Returns the scaled value, or 0 when the device lacks the setting. */
  getSetting(name: SettingName): number {
    return this.firmware.settings.getValue(name);
  }

  getSettings(): SettingRecord[] {
    return this.firmware.settings.records;
  }

  /** Oldest first. */
  getEvents(): (EventRecord & { index: number })[] {
    const { table } = this.firmware.advanceToNow().eventLog;
    return listRecords({ ...table, getRecord: (index) => ({ ...table.getRecord(index), index }) });
  }

  /** Oldest first. `listRecords(trip.samples)` gives the samples. */
  getTrips(): readonly StoredTrip[] {
    return this.firmware.advanceToNow().trips;
  }

  /** Oldest first. */
  getLoggerRecords(): StoredLoggerRecord[] {
    return listRecords(this.firmware.advanceToNow().logger.table);
  }

  /**
   * Switching off silences the device with no disconnect event, and stops the motor and the logger.
   * Switching on restarts the radio, which drops a connection that is still open.
   */
  setPowered(isPowered: boolean): void {
    if (isPowered === this.hasPower) return;
    this.hasPower = isPowered;
    this.firmware.advanceToNow();
    if (!isPowered) return this.firmware.shutDown();
    this.firmware.boot();
    this.radioChanged.emit('restarted');
  }

  /** Out of range, the device is silent with no disconnect event, while the motor and any countdown carry on. */
  setInRange(isInRange: boolean): void {
    this.hasSignal = isInRange;
    if (isInRange) this.radioChanged.emit('back_in_range');
  }

  /**
   * Starts a fault, or clears it with null. A running motor then trips according to the settings; `long_start` acts on
   * the next start. Reset trip is refused until the fault is cleared.
   */
  setFault(fault: MotorFault | null): void {
    this.firmware.advanceToNow().controller.setFault(fault);
  }

  /** Leaves the device tripped by a loss of phase B at 02:14 last night, with the fault gone and no later event. */
  tripOvernight(): void {
    this.firmware.advanceToNow().tripOvernight();
  }

  /** Like `tripOvernight`, but dated now: a connected app has seen that the device was not tripped before. */
  tripNow(): void {
    this.firmware.advanceToNow().tripNow();
  }

  /** Executes a command as another operator would, with no password. Throws when the device refuses it. */
  executeControl(action: ControlAction, delayS = 0): void {
    this.firmware.advanceToNow().executeControl(action, delayS);
  }

  /** Changes a setting as another operator would, and logs the event. */
  setSetting(name: SettingName, scaledValue: number): void {
    this.firmware.advanceToNow().writeSettings([{ code: SETTING_CODES[name], value: scaledValue }]);
  }

  /** Sets the device's clock to the phone's plus `clockOffsetMs`. The app notices on its next connection. */
  setClockOffset(clockOffsetMs: number): void {
    this.firmware.advanceToNow().setClock(Math.round((Date.now() + clockOffsetMs) / 1000));
  }

  /** Starts a recording as another operator would, which erases the previous one. */
  startLogging(): void {
    this.firmware.advanceToNow().startLogging();
  }

  /** See `DeviceConfig.fixedReadings`. */
  setFixedReadings(fixedReadings: Partial<SampleValues>): void {
    this.firmware.config.fixedReadings = fixedReadings;
  }

  /** Makes the same Bluetooth id answer as another device. */
  setSerial(serial: string): void {
    this.firmware.config.serial = serial;
  }

  /** Refuses the next request with `command` without executing it. */
  refuseNextRequest(command: Exclude<RequestCommand, 'getStatus'>, reason: ReasonName): void {
    this.forcedRefusals.set(COMMANDS[command], reason);
  }

  /** Makes the next write of a setting succeed but store `storedValue`. */
  clampNextWrite(name: SettingName, storedValue: number): void {
    this.firmware.settings.clampNextWrite(name, storedValue);
  }

  /** Returns the device's side of a new connection. */
  acceptConnection(): ProtocolServer {
    this.connectionAccepted.emit();
    return new ProtocolServer(this.firmware, {
      onRequest: (request) => this.recordRequest(request),
      takeForcedRefusal: (command) => {
        const reason = this.forcedRefusals.get(command) ?? null;
        this.forcedRefusals.delete(command);
        return reason;
      },
    });
  }

  private recordRequest({ command, payload }: Frame): void {
    const actionCode = command === COMMANDS.control ? payload[1] : undefined;
    const request: ReceivedRequest = {
      atMs: Date.now(),
      command: decodeEnum(COMMANDS, command),
      action: actionCode === undefined ? null : decodeEnum(ACTION_CODES, actionCode),
      payload,
    };
    appendBounded(this.requests, request);
    if (request.action !== null) appendBounded(this.controlRequests, request);
    this.requestReceived.emit(request);
  }
}

function appendBounded(requests: ReceivedRequest[], request: ReceivedRequest): void {
  requests.push(request);
  if (requests.length > MAX_RECORDED_REQUEST_COUNT) requests.shift();
}
