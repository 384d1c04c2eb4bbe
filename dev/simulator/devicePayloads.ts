import type { Measurement, SampleValues } from '@/domain/measurement';
import type { SettingRecord } from '@/domain/settings/settingRecord';
import { PayloadWriter } from '@/protocol/payloadWriter';
import {
  ACTION_CODES,
  CAUSE_CODES,
  DEVICE_STATE_CODES,
  DEVICE_TYPE_CODES,
  EVENT_KIND_CODES,
  INSTALLATION_STATE_CODES,
  LOGGING_STATE_CODES,
  NOT_MEASURED_I32,
  NOT_MEASURED_U16,
  NOT_MEASURED_U32,
  POWER_CHANGE_CODES,
  SATURATED_CURRENT,
} from '@/protocol/wireCodes';

import type { LoggerStatus } from './dataLogger';
import type { DeviceConfig } from './deviceConfig';
import type { DeviceStatus } from './firmware';
import type { EventRecord, StoredLoggerRecord, StoredTrip } from './records';

// No encoder here writes the request id. `multiplier` is the device's current multiplier.

const SETTING_EVENT_PADDING = new Uint8Array(16);

export function encodeInfo(config: DeviceConfig, deviceTimeS: number): Uint8Array {
  return new PayloadWriter()
    .writeU8(config.protocolVersion)
    .writeU8(DEVICE_TYPE_CODES[config.type])
    .writeU8(config.commandsRequirePassword ? 1 : 0)
    .writeU8(config.currentMultiplier)
    .writeU32(deviceTimeS)
    .writeString(config.serial)
    .writeString(config.firmware)
    .writeString(config.name)
    .toBytes();
}

export function encodeStatus(
  status: DeviceStatus,
  { currentMultiplier, hasShortStatus }: Pick<DeviceConfig, 'currentMultiplier' | 'hasShortStatus'>,
): Uint8Array {
  const writer = new PayloadWriter();
  for (const current of [status.iA, status.iB, status.iC]) writer.writeU16(scaleCurrent(current, currentMultiplier));
  writer
    .writeI32(scalePower(status.p))
    .writeU8(DEVICE_STATE_CODES[status.deviceState])
    .writeU8(INSTALLATION_STATE_CODES[status.installationState]);
  if (hasShortStatus) return writer.toBytes();

  for (const voltage of [status.uA, status.uB, status.uC, status.uAB, status.uBC, status.uCA]) {
    writer.writeU16(scaleVoltage(voltage));
  }
  return writer
    .writeI32(scalePower(status.q))
    .writeI32(scalePower(status.s))
    .writeU32(scaleEnergy(status.energyActive))
    .writeU32(scaleEnergy(status.energyReactive))
    .writeU32(status.alarms.reduce((mask, cause) => mask | (1 << CAUSE_CODES[cause]), 0))
    .writeU16(status.startCountdownS)
    .toBytes();
}

export function encodeLoggerStatus(status: LoggerStatus): Uint8Array {
  return new PayloadWriter()
    .writeU16(status.intervalS)
    .writeU8(status.channelMask)
    .writeU8(status.stopMode)
    .writeU8(LOGGING_STATE_CODES[status.isRecording ? 'recording' : 'idle'])
    .writeU8(status.memoryUsedPct)
    .writeU32(status.remainingRecordCount)
    .toBytes();
}

export function encodeSample(values: SampleValues, multiplier: number): Uint8Array {
  const writer = new PayloadWriter();
  for (const current of [values.iA, values.iB, values.iC]) writer.writeU16(scaleCurrent(current, multiplier));
  for (const voltage of [values.uA, values.uB, values.uC]) writer.writeU16(scaleVoltage(voltage));
  for (const power of [values.p, values.q, values.s]) writer.writeI32(scalePower(power));
  return writer.toBytes();
}

export function encodeLiveSamples(uptimeMs: number, samples: readonly SampleValues[], multiplier: number): Uint8Array {
  const writer = new PayloadWriter().writeU32(uptimeMs % 2 ** 32);
  for (const values of samples) writer.writeBytes(encodeSample(values, multiplier));
  return writer.toBytes();
}

export function encodeSetting({ code, value, min, max }: SettingRecord): Uint8Array {
  return new PayloadWriter().writeU16(code).writeI32(value).writeI32(min).writeI32(max).toBytes();
}

export function encodeEvent(event: EventRecord, multiplier: number): Uint8Array {
  const writer = new PayloadWriter().writeU32(event.atS).writeU8(EVENT_KIND_CODES[event.kind]);
  switch (event.kind) {
    case 'setting':
      writer.writeU8(0).writeU16(event.settingCode).writeI32(event.oldValue).writeI32(event.newValue);
      return writer.writeBytes(SETTING_EVENT_PADDING).toBytes();
    case 'trip':
      writer.writeU8(CAUSE_CODES[event.cause]).writeU16(event.tripId);
      break;
    case 'command':
      writer.writeU8(ACTION_CODES[event.action]).writeU16(0);
      break;
    case 'power':
      writer.writeU8(POWER_CHANGE_CODES[event.change]).writeU16(0);
      break;
  }
  return writer.writeBytes(encodeSample(event.values, multiplier)).toBytes();
}

export function encodeTripHeader(trip: StoredTrip, multiplier: number): Uint8Array {
  return new PayloadWriter()
    .writeU16(trip.id)
    .writeU32(trip.atS)
    .writeU8(CAUSE_CODES[trip.cause])
    .writeU16(trip.sampleRateHz)
    .writeU16(trip.samples.endIndex)
    .writeU16(trip.tripSampleIndex)
    .writeU16(scaleCurrent(trip.ratedCurrentA, multiplier))
    .toBytes();
}

export function encodeLoggerRecord({ atS, values }: StoredLoggerRecord, multiplier: number): Uint8Array {
  return new PayloadWriter().writeU32(atS).writeBytes(encodeSample(values, multiplier)).toBytes();
}

function scaleCurrent(currentA: Measurement, multiplier: number): number {
  return currentA === null ? NOT_MEASURED_U16 : Math.min(SATURATED_CURRENT, Math.round((currentA * 100) / multiplier));
}

function scaleVoltage(voltageV: Measurement): number {
  return voltageV === null ? NOT_MEASURED_U16 : Math.round(voltageV * 10);
}

function scalePower(powerKw: Measurement): number {
  return powerKw === null ? NOT_MEASURED_I32 : Math.round(powerKw * 1000);
}

function scaleEnergy(energyKwh: Measurement): number {
  return energyKwh === null ? NOT_MEASURED_U32 : Math.round(energyKwh * 10);
}
