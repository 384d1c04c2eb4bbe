// What a recording holds and COMTRADE has no field for. An export puts it in free-text fields, which other tools show.
import { DEVICE_TYPE_LABELS, type DeviceIdentity } from '@/domain/device';
import type { ReportedEnum } from '@/domain/enumValue';
import { TRIP_CAUSE_LABELS, type TripCause } from '@/domain/tripCause';

import { parseNumber, sanitizeField } from './cfgFields';
import type { ComtradeConfig, StatusChannelConfig } from './config';

export interface Annotations {
  /** The time of the first sample, from the recording's time origin. */
  firstTimeS: number;
  ratedCurrentA: number | null;
  device: DeviceIdentity | null;
  /** Null when the recording has no trip: the trigger time is then a placeholder. */
  trip: { cause: TripCause | null } | null;
  /** Maps the index of an analog channel to the index of the status channel that marks its over-range samples. */
  overRangeIndexes: Map<number, number>;
}

const TRIP_CHANNEL_NAME = 'Trip';
const COMPONENT = /^t0=(\S+) s(?:; In=(\S+) A)?$/;
const DEVICE_ID = /^([\w:]+); SN=(.*?); FW=(.*)$/;
const OVER_RANGE_COMPONENT = /^over range of channel (\d+)$/;

/** Returns the component field of every analog channel. It also marks the file as an export of this app. */
export function formatComponent(firstTimeS: number, ratedCurrentA: number | null): string {
  return `t0=${firstTimeS} s${ratedCurrentA === null ? '' : `; In=${ratedCurrentA} A`}`;
}

export function formatDeviceId({ type, serial, firmware }: DeviceIdentity): string {
  return `${type}; SN=${sanitizeField(serial)}; FW=${sanitizeField(firmware)}`;
}

export function describeTripChannel(cause: TripCause | null): StatusChannelConfig {
  return { name: TRIP_CHANNEL_NAME, component: cause ?? '' };
}

export function describeOverRangeChannel(analogName: string, analogIndex: number): StatusChannelConfig {
  return { name: `${analogName} over range`, component: `over range of channel ${analogIndex + 1}` };
}

function parseEnum<Known extends string>(labels: Record<Known, string>, text: string): ReportedEnum<Known> | null {
  return Object.keys(labels).includes(text) || /^unknown:\d+$/.test(text) ? (text as ReportedEnum<Known>) : null;
}

function parseDevice({ stationName, deviceId }: ComtradeConfig): DeviceIdentity | null {
  const [, typeText = '', serial = '', firmware = ''] = DEVICE_ID.exec(deviceId) ?? [];
  const type = parseEnum(DEVICE_TYPE_LABELS, typeText);
  return type && { name: stationName, type, serial, firmware };
}

/** Returns null for a record from another recorder. */
export function parseAnnotations(config: ComtradeConfig): Annotations | null {
  const [, firstTimeText, ratedCurrentText] = COMPONENT.exec(config.analogChannels[0]?.component ?? '') ?? [];
  const firstTimeS = parseNumber(firstTimeText);
  if (Number.isNaN(firstTimeS)) return null;

  const ratedCurrentA = parseNumber(ratedCurrentText);
  const tripChannel = config.statusChannels.find(({ name }) => name === TRIP_CHANNEL_NAME);
  const overRangeIndexes = new Map<number, number>();
  config.statusChannels.forEach(({ component }, statusIndex) => {
    const analogIndex = Number(OVER_RANGE_COMPONENT.exec(component)?.[1]) - 1;
    if (config.analogChannels[analogIndex]) overRangeIndexes.set(analogIndex, statusIndex);
  });
  return {
    firstTimeS,
    ratedCurrentA: ratedCurrentA > 0 ? ratedCurrentA : null,
    device: parseDevice(config),
    trip: tripChannel ? { cause: parseEnum(TRIP_CAUSE_LABELS, tripChannel.component) } : null,
    overRangeIndexes,
  };
}
