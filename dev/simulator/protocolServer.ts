import { isStopAction } from '@/domain/control';
import { isDeviceError } from '@/domain/deviceError';
import { isUnknownEnumValue } from '@/domain/enumValue';
import { SETTING_CODES } from '@/domain/settings/catalogue';
import type { SettingValue } from '@/domain/settings/settingRecord';
import { encodeFrame } from '@/protocol/frame';
import { PayloadReader } from '@/protocol/payloadReader';
import { PayloadWriter } from '@/protocol/payloadWriter';
import { ACTION_CODES, COMMANDS, REASON_CODES, decodeEnum } from '@/protocol/wireCodes';
import type { Frame } from '@/services/deviceLink';

import { encodeInfo, encodeLoggerStatus, encodeStatus } from './devicePayloads';
import type { Firmware } from './firmware';
import { LiveStream } from './liveStream';
import { RecordStream, openTable } from './recordStream';
import { Refusal, type ReasonName } from './refusal';

export interface OutgoingFrame {
  bytes: Uint8Array;
  /** The command code of the request that this frame answers; null for a pushed frame. */
  requestCommand: number | null;
}

export interface ProtocolServerHooks {
  onRequest: (request: Frame) => void;
  /** Returns the reason that a test has set for refusing `command`, once. */
  takeForcedRefusal: (command: number) => ReasonName | null;
}

const EMPTY_PAYLOAD = new Uint8Array(0);
const MAX_SETTINGS_PER_WRITE = 40;
const MIN_LIVE_INTERVAL_MS = 100;

/** The device's side of one connection. The password, a running read and live samples end with it. */
export class ProtocolServer {
  private readonly responses: OutgoingFrame[] = [];
  private isAuthenticated = false;
  private hasRadioSettingChanged = false;
  private recordStream: RecordStream | null = null;
  private liveStream: LiveStream | null = null;

  constructor(
    private readonly firmware: Firmware,
    private readonly hooks: ProtocolServerHooks,
  ) {}

  /** When `takeFrame` next has a frame: -Infinity for now, and Infinity when the device has nothing to send. */
  get nextFrameAtMs(): number {
    const hasFrame = this.responses.length > 0 || (this.recordStream?.remainingCount ?? 0) > 0;
    return hasFrame ? -Infinity : (this.liveStream?.nextFrameAtMs ?? Infinity);
  }

  /** True once the device has answered a write that restarts its radio. */
  get isRadioRestarting(): boolean {
    return this.hasRadioSettingChanged && this.responses.length === 0;
  }

  handleRequest(request: Frame): void {
    this.firmware.advanceToNow();
    this.hooks.onRequest(request);
    const bytes = this.createResponse(request);
    if (bytes !== null) this.responses.push({ bytes, requestCommand: request.command });
  }

  /** Responses go first, then live samples, then records. */
  takeFrame(): OutgoingFrame | null {
    const response = this.responses.shift();
    if (response !== undefined) return response;
    if (this.hasRadioSettingChanged) return null;
    const bytes = this.liveStream?.takeFrame() ?? this.recordStream?.takeFrame() ?? null;
    return bytes === null ? null : { bytes, requestCommand: null };
  }

  /** Returns null for a request that lacks its id. */
  private createResponse({ command, payload }: Frame): Uint8Array | null {
    const { firmware } = this;
    if (command === COMMANDS.getStatus) return encodeFrame(command, encodeStatus(firmware.status, firmware.config));
    if (payload.length === 0) return null;

    const reader = new PayloadReader(payload);
    const requestId = reader.readU8();
    try {
      const forcedReason = this.hooks.takeForcedRefusal(command);
      if (forcedReason !== null) throw new Refusal(forcedReason);
      const responsePayload = this.executeRequest(command, requestId, reader) ?? EMPTY_PAYLOAD;
      return encodeFrame(command, Uint8Array.of(requestId, ...responsePayload));
    } catch (error) {
      const reason = getRefusalReason(error);
      if (reason === 'password_required') this.isAuthenticated = false;
      return encodeFrame(COMMANDS.refusal, Uint8Array.of(requestId, command, REASON_CODES[reason]));
    }
  }

  /** Returns the response's payload after the request id, if it has one. */
  private executeRequest(command: number, requestId: number, reader: PayloadReader): Uint8Array | void {
    const { firmware } = this;
    switch (command) {
      case COMMANDS.getInfo:
        return encodeInfo(firmware.config, firmware.deviceTimeS);
      case COMMANDS.authenticate:
        this.isAuthenticated = reader.readString() === firmware.config.password;
        if (!this.isAuthenticated) throw new Refusal('wrong_password');
        return;
      case COMMANDS.setClock:
        this.requirePassword();
        return firmware.setClock(reader.readU32());
      case COMMANDS.control:
        return this.executeControl(reader);
      case COMMANDS.writeSettings:
        this.requirePassword();
        return this.writeSettings(reader);
      case COMMANDS.getLogging:
        return encodeLoggerStatus(firmware.logger.status);
      case COMMANDS.setLogging:
        this.requirePassword();
        return firmware.logger.configure({
          intervalS: reader.readU16(),
          channelMask: reader.readU8(),
          stopMode: reader.readU8(),
        });
      case COMMANDS.startLogging:
        this.requirePassword();
        return firmware.startLogging();
      case COMMANDS.stopLogging:
        this.requirePassword();
        return firmware.logger.stop();
      case COMMANDS.readRecords:
        return this.startRead(requestId, reader);
      case COMMANDS.cancelRead:
        this.recordStream = null;
        return;
      case COMMANDS.setLive:
        return this.setLiveInterval(reader.readU16());
      default:
        throw new Refusal('unknown_command');
    }
  }

  private requirePassword(): void {
    if (!this.isAuthenticated) throw new Refusal('password_required');
  }

  private executeControl(reader: PayloadReader): void {
    const action = decodeEnum(ACTION_CODES, reader.readU8());
    const delayS = reader.readU16();
    if (isUnknownEnumValue(action)) throw new Refusal('invalid_value');
    if (this.firmware.config.commandsRequirePassword && !isStopAction(action)) this.requirePassword();
    this.firmware.executeControl(action, delayS);
  }

  private writeSettings(reader: PayloadReader): void {
    const values: SettingValue[] = [];
    while (reader.remainingByteCount > 0) values.push({ code: reader.readU16(), value: reader.readI32() });
    if (values.length > MAX_SETTINGS_PER_WRITE) throw new Refusal('invalid_value');
    const changes = this.firmware.writeSettings(values);
    this.hasRadioSettingChanged ||= changes.some(({ settingCode }) => settingCode === SETTING_CODES.bluetoothLongRange);
  }

  private startRead(requestId: number, reader: PayloadReader): Uint8Array {
    this.recordStream = null;
    const table = openTable(this.firmware, reader.readU8(), reader.readU16());
    this.recordStream = new RecordStream(requestId, table, reader.readU32());
    const { nextIndex, remainingCount } = this.recordStream;
    return new PayloadWriter().writeU32(nextIndex).writeU32(remainingCount).toBytes();
  }

  private setLiveInterval(intervalMs: number): void {
    if (intervalMs !== 0 && intervalMs < MIN_LIVE_INTERVAL_MS) throw new Refusal('invalid_value');
    this.liveStream = intervalMs === 0 ? null : new LiveStream(this.firmware, intervalMs);
  }
}

/** Rethrows an error that is not the request's fault. */
function getRefusalReason(error: unknown): ReasonName {
  if (error instanceof Refusal) return error.reason;
  // PayloadReader reports a truncated payload with this code.
  if (isDeviceError(error, 'invalid_response')) return 'invalid_value';
  throw error;
}
