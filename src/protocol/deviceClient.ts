import { isStopAction, type ControlCommand } from '@/domain/control';
import { DeviceError, isDeviceError } from '@/domain/deviceError';
import { Emitter } from '@/domain/emitter';
import type { LogEvent } from '@/domain/logEvent';
import type { LoggerRecord, LoggingConfig, LoggingParameters } from '@/domain/logging';
import type { Sample } from '@/domain/measurement';
import type { SettingRecord, SettingValue } from '@/domain/settings/settingRecord';
import type { StatusSnapshot } from '@/domain/status';
import type { IndexRange, TransferOptions, TransferResult } from '@/domain/transfer';
import type { TripHeader, TripRecord } from '@/domain/tripRecord';
import type { DeviceLink, Frame, Unsubscribe } from '@/services/deviceLink';

import { PayloadWriter } from './payloadWriter';
import { RecordReader } from './recordReader';
import { encodeControlCommand, encodeLoggingParameters, encodeSettingValues } from './requestCodec';
import { RequestQueue, type Request } from './requestQueue';
import { decodeInfo, decodeLiveSamples, decodeLoggingConfig, decodeStatus, type InfoResponse } from './responseCodec';
import type { TableQuery } from './tableRead';
import { EVENTS_TABLE, LOGGER_TABLE, SETTINGS_TABLE, TRIPS_TABLE, TRIP_SAMPLES_TABLE } from './tables';
import { COMMANDS } from './wireCodes';

const MAX_READ_ATTEMPTS = 3;

export type RangeOptions = TransferOptions & Partial<IndexRange>;

/**
 * The device's operations in domain values. Every rejection is a `DeviceError`.
 *
 * While the client is offline, a request rejects with `not_sent`, and a table read waits and then continues. A request
 * that changes the device is sent at most once.
 */
export class DeviceClient {
  /** Emits when the device refuses a request because it no longer holds the password. */
  readonly passwordRequired = new Emitter();
  /** Emits samples whose `t` is the device's uptime. A jump or a decrease in `t` is a gap. */
  readonly liveSamples = new Emitter<Sample[]>();

  private readonly queue: RequestQueue;
  private readonly recordReader = new RecordReader((request) => this.send(request));
  private readonly unsubscribeFromFrames: Unsubscribe;
  private isOnline = false;
  private isReadOnly = true;
  private currentMultiplier = 1;
  private liveIntervalMs = 0;

  constructor(link: DeviceLink) {
    this.queue = new RequestQueue(link);
    this.unsubscribeFromFrames = link.onFrame((frame) => this.handleFrame(frame));
  }

  /** The only request that is allowed offline: the caller checks the serial number before `goOnline`. */
  async getInfo(): Promise<InfoResponse> {
    return decodeInfo(await this.queue.send({ command: COMMANDS.getInfo }), Date.now());
  }

  goOnline({ info, currentMultiplier }: InfoResponse): void {
    this.isOnline = true;
    this.isReadOnly = info.isReadOnly;
    this.currentMultiplier = currentMultiplier;
  }

  goOffline(): void {
    this.isOnline = false;
    this.recordReader.pause();
    this.queue.rejectAllRequests();
  }

  resumeTransfers(): void {
    this.recordReader.resume();
  }

  pauseTransfers(): void {
    this.recordReader.pause();
  }

  discardUnsentCommands(): void {
    this.queue.discardUnsentStarts();
  }

  close(): void {
    this.goOffline();
    this.recordReader.close();
    this.unsubscribeFromFrames();
  }

  async getStatus(): Promise<StatusSnapshot> {
    // The response to GET_INFO has a request id, and proves that no late status is left to arrive.
    if (this.queue.canReceiveLateStatus) await this.send({ command: COMMANDS.getInfo });
    return decodeStatus(await this.send({ command: COMMANDS.getStatus }), this.currentMultiplier, Date.now());
  }

  async authenticate(password: string): Promise<void> {
    await this.sendWrite({
      command: COMMANDS.authenticate,
      payload: new PayloadWriter().writeString(password).toBytes(),
    });
  }

  async setClock(epochMs: number): Promise<void> {
    const payload = new PayloadWriter().writeU32(Math.round(epochMs / 1000)).toBytes();
    await this.sendWrite({ command: COMMANDS.setClock, payload });
  }

  async sendControlCommand(command: ControlCommand): Promise<void> {
    const priority = isStopAction(command.action) ? 'stop' : 'start';
    await this.sendWrite({ command: COMMANDS.control, payload: encodeControlCommand(command), priority });
  }

  /** The device takes all of `values` or none, but it can clamp a value. */
  async writeSettings(values: readonly SettingValue[]): Promise<void> {
    await this.sendWrite({ command: COMMANDS.writeSettings, payload: encodeSettingValues(values) });
  }

  async getLogging(): Promise<LoggingConfig> {
    return decodeLoggingConfig(await this.sendWithRetries(() => ({ command: COMMANDS.getLogging })));
  }

  async setLogging(parameters: LoggingParameters): Promise<void> {
    await this.sendWrite({ command: COMMANDS.setLogging, payload: encodeLoggingParameters(parameters) });
  }

  /** Erases the previous recording. */
  async startLogging(): Promise<void> {
    await this.sendWrite({ command: COMMANDS.startLogging });
  }

  async stopLogging(): Promise<void> {
    await this.sendWrite({ command: COMMANDS.stopLogging });
  }

  /** An `intervalMs` of 0 stops live samples. The device forgets the interval when the link drops. */
  async setLiveInterval(intervalMs: number): Promise<void> {
    this.liveIntervalMs = intervalMs;
    // A retry sends the latest interval, because it can follow the request of a later call.
    await this.sendWithRetries(() => ({
      command: COMMANDS.setLive,
      payload: new PayloadWriter().writeU16(this.liveIntervalMs).toBytes(),
    }));
  }

  async readSettings(options?: TransferOptions): Promise<SettingRecord[]> {
    return (await this.readTable({ table: SETTINGS_TABLE }, options)).records;
  }

  async readTripHeaders(options?: TransferOptions): Promise<TripHeader[]> {
    return (await this.readTable({ table: TRIPS_TABLE }, options)).records;
  }

  /** An `endIndex` of 0 fetches no event, and gives the table's range in one round trip. */
  readEvents({ firstIndex, endIndex, ...options }: RangeOptions = {}): Promise<TransferResult<LogEvent>> {
    return this.readTable({ table: EVENTS_TABLE, firstIndex, endIndex }, options);
  }

  readLoggerRecords({ firstIndex, endIndex, ...options }: RangeOptions = {}): Promise<TransferResult<LoggerRecord>> {
    return this.readTable({ table: LOGGER_TABLE, firstIndex, endIndex }, options);
  }

  /** Rejects with the reason `no_such_record` when the device has overwritten the trip. */
  async readTripRecord(header: TripHeader, options?: TransferOptions): Promise<TripRecord> {
    const { id, sampleRateHz, sampleCount, tripSampleIndex } = header;
    if (sampleRateHz === 0) throw new DeviceError('invalid_response', `sampleRateHz of trip ${id} is 0`);
    const { records } = await this.readTable({ table: TRIP_SAMPLES_TABLE, tripId: id }, options);
    if (records.length !== sampleCount) {
      throw new DeviceError('invalid_response', `trip ${id} has ${records.length} samples; expected ${sampleCount}`);
    }
    const samples = records.map((values, index) => ({
      t: (1000 * (index - tripSampleIndex)) / sampleRateHz,
      ...values,
    }));
    return { ...header, samples };
  }

  private readTable<TableRecord>(
    query: Omit<TableQuery<TableRecord>, 'currentMultiplier'>,
    options?: TransferOptions,
  ): Promise<TransferResult<TableRecord>> {
    return this.recordReader.readRecords({ ...query, currentMultiplier: this.currentMultiplier }, options);
  }

  private handleFrame(frame: Frame): void {
    if (frame.command === COMMANDS.records) {
      this.recordReader.handleRecords(frame.payload);
    } else if (frame.command !== COMMANDS.liveSamples) {
      this.queue.handleFrame(frame);
    } else if (this.isOnline && this.liveIntervalMs > 0) {
      this.liveSamples.emit(decodeLiveSamples(frame.payload, this.currentMultiplier, this.liveIntervalMs));
    }
  }

  private async send(request: Request): Promise<Uint8Array> {
    if (!this.isOnline)
      throw new DeviceError('not_sent', `command 0x${request.command.toString(16)}: the link is down`);
    try {
      return await this.queue.send(request);
    } catch (error) {
      if (isDeviceError(error, 'refused') && error.reason === 'password_required') this.passwordRequired.emit();
      throw error;
    }
  }

  private async sendWrite(request: Request): Promise<void> {
    if (this.isReadOnly)
      throw new DeviceError('not_sent', 'the protocol version is unknown, so the device is read-only');
    await this.send(request);
  }

  private async sendWithRetries(createRequest: () => Request): Promise<Uint8Array> {
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.send(createRequest());
      } catch (error) {
        if (attempt === MAX_READ_ATTEMPTS || !isDeviceError(error, 'no_response')) throw error;
      }
    }
  }
}
