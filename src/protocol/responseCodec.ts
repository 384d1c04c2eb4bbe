import type { DeviceInfo } from '@/domain/device';
import { DeviceError } from '@/domain/deviceError';
import type { LoggingChannel, LoggingConfig } from '@/domain/logging';
import { computeApparentPower, computePowerFactor, type Sample } from '@/domain/measurement';
import type { StatusSnapshot } from '@/domain/status';
import { createTimestamp } from '@/domain/timestamp';
import type { TripCause } from '@/domain/tripCause';

import { SAMPLE_SIZE, readCurrent, readEnergy, readPower, readSampleValues, readVoltage } from './measurementCodec';
import { PayloadReader } from './payloadReader';
import {
  CAUSE_CODES,
  DEVICE_STATE_CODES,
  DEVICE_TYPE_CODES,
  INSTALLATION_STATE_CODES,
  LOGGING_CHANNEL_BITS,
  LOGGING_STATE_CODES,
  PROTOCOL_VERSION,
  STOP_MODE_CODES,
  decodeEnum,
} from './wireCodes';

const COMMANDS_REQUIRE_PASSWORD_BIT = 0;
const STATUS_EXTENSION_SIZE = 34;
const ALARM_BITS = Array.from({ length: 32 }, (_, bit) => bit);

export interface InfoResponse {
  info: DeviceInfo;
  currentMultiplier: number;
}

type StatusExtension = Omit<
  StatusSnapshot,
  'at' | 'iA' | 'iB' | 'iC' | 'p' | 'pf' | 'deviceState' | 'installationState'
>;

const ABSENT_STATUS_EXTENSION: StatusExtension = {
  uA: null,
  uB: null,
  uC: null,
  uAB: null,
  uBC: null,
  uCA: null,
  q: null,
  s: null,
  energyActive: null,
  energyReactive: null,
  alarms: null,
  startCountdownS: null,
};

function isBitSet(mask: number, bit: number): boolean {
  return ((mask >>> bit) & 1) === 1;
}

export function decodeInfo(payload: Uint8Array, nowMs: number): InfoResponse {
  const reader = new PayloadReader(payload);
  const isReadOnly = reader.readU8() !== PROTOCOL_VERSION;
  const type = decodeEnum(DEVICE_TYPE_CODES, reader.readU8());
  const commandsRequirePassword = isBitSet(reader.readU8(), COMMANDS_REQUIRE_PASSWORD_BIT);
  const currentMultiplier = reader.readU8();
  if (currentMultiplier === 0) throw new DeviceError('invalid_response', 'currentMultiplier is 0; expected at least 1');
  const clockOffsetMs = reader.readU32() * 1000 - nowMs;
  const serial = reader.readString();
  const firmware = reader.readString();
  const name = reader.readString().trim() || `Device ${serial}`;
  return {
    info: { name, type, serial, firmware, isReadOnly, commandsRequirePassword, clockOffsetMs },
    currentMultiplier,
  };
}

function decodeAlarms(alarmMask: number): TripCause[] {
  return ALARM_BITS.filter((bit) => isBitSet(alarmMask, bit)).map((bit) => decodeEnum(CAUSE_CODES, bit));
}

function readStatusExtension(reader: PayloadReader): StatusExtension {
  if (reader.remainingByteCount < STATUS_EXTENSION_SIZE) return ABSENT_STATUS_EXTENSION;
  return {
    uA: readVoltage(reader),
    uB: readVoltage(reader),
    uC: readVoltage(reader),
    uAB: readVoltage(reader),
    uBC: readVoltage(reader),
    uCA: readVoltage(reader),
    q: readPower(reader),
    s: readPower(reader),
    energyActive: readEnergy(reader),
    energyReactive: readEnergy(reader),
    alarms: decodeAlarms(reader.readU32()),
    startCountdownS: reader.readU16(),
  };
}

export function decodeStatus(payload: Uint8Array, currentMultiplier: number, nowMs: number): StatusSnapshot {
  const reader = new PayloadReader(payload);
  const fields = {
    iA: readCurrent(reader, currentMultiplier),
    iB: readCurrent(reader, currentMultiplier),
    iC: readCurrent(reader, currentMultiplier),
    p: readPower(reader),
    deviceState: decodeEnum(DEVICE_STATE_CODES, reader.readU8()),
    installationState: decodeEnum(INSTALLATION_STATE_CODES, reader.readU8()),
    ...readStatusExtension(reader),
  };
  const s = fields.s ?? computeApparentPower(fields.p, fields.q);
  return { ...fields, s, pf: computePowerFactor(fields.p, s), at: createTimestamp(nowMs) };
}

function decodeLoggingChannels(channelMask: number): LoggingChannel[] {
  const channels = Object.keys(LOGGING_CHANNEL_BITS) as LoggingChannel[];
  return channels.filter((channel) => isBitSet(channelMask, LOGGING_CHANNEL_BITS[channel]));
}

export function decodeLoggingConfig(payload: Uint8Array): LoggingConfig {
  const reader = new PayloadReader(payload);
  return {
    intervalS: reader.readU16(),
    channels: decodeLoggingChannels(reader.readU8()),
    stopMode: decodeEnum(STOP_MODE_CODES, reader.readU8()),
    state: decodeEnum(LOGGING_STATE_CODES, reader.readU8()),
    memoryUsedPct: reader.readU8(),
    remainingRecordCount: reader.readU32(),
  };
}

/** Returns the whole samples in `payload`, with `t` as the device's uptime. */
export function decodeLiveSamples(payload: Uint8Array, currentMultiplier: number, intervalMs: number): Sample[] {
  const uptimeSize = 4;
  if (payload.length < uptimeSize) return [];
  const reader = new PayloadReader(payload);
  const uptimeMs = reader.readU32();
  return Array.from({ length: Math.floor(reader.remainingByteCount / SAMPLE_SIZE) }, (_, index) => ({
    t: uptimeMs + index * intervalMs,
    ...readSampleValues(reader, currentMultiplier),
  }));
}
