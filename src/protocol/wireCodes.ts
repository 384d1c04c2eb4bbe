import { createUnknownEnumValue, type ReportedEnum } from '@/domain/enumValue';

export const PROTOCOL_VERSION = 1;

export const COMMANDS = {
  getInfo: 0x01,
  authenticate: 0x02,
  setClock: 0x03,
  getStatus: 0x10,
  control: 0x20,
  writeSettings: 0x30,
  getLogging: 0x40,
  setLogging: 0x41,
  startLogging: 0x42,
  stopLogging: 0x43,
  readRecords: 0x50,
  records: 0x51,
  cancelRead: 0x52,
  setLive: 0x60,
  liveSamples: 0x61,
  refusal: 0x7f,
} as const;

export const TABLE_CODES = { settings: 1, events: 2, trips: 3, tripSamples: 4, logger: 5 } as const;

/** The manufacturer data of an advertisement is these bytes, then the device type. */
export const ADVERTISEMENT_PREFIX = [0xff, 0xff, 0xa5] as const;

export const NOT_MEASURED_U16 = 0xffff;
export const NOT_MEASURED_I32 = -0x80000000;
export const NOT_MEASURED_U32 = 0xffffffff;
export const SATURATED_CURRENT = 0xfffe;

export const DEVICE_TYPE_CODES = { protection: 1, pump_controller: 2, current_controller: 3 } as const;

export const DEVICE_STATE_CODES = { stopped: 0, running: 1, blocked: 2, delayed_start: 3, tripped: 4 } as const;

export const INSTALLATION_STATE_CODES = {
  off: 0,
  starting: 1,
  on_load: 2,
  tank_filling: 3,
  tank_full: 4,
  waiting_for_water: 5,
  cooling_down: 6,
} as const;

export const ACTION_CODES = { start: 1, start_with_delay: 2, stop: 3, block: 4, unblock: 5, reset_trip: 6 } as const;

export const LOGGING_CHANNEL_BITS = { currents: 0, voltages: 1, powers: 2 } as const;
export const STOP_MODE_CODES = { manual: 0, full: 1 } as const;
export const LOGGING_STATE_CODES = { idle: 0, recording: 1 } as const;

export const EVENT_KIND_CODES = { trip: 1, command: 2, setting: 3, power: 4 } as const;
export const POWER_CHANGE_CODES = { lost: 1, restored: 2 } as const;

export const CAUSE_CODES = {
  overload: 1,
  jam: 2,
  long_start: 3,
  dry_run: 4,
  phase_loss: 5,
  current_unbalance: 6,
  undervoltage: 7,
  overvoltage: 8,
  phase_sequence: 9,
  earth_fault: 10,
  short_circuit: 11,
  too_many_starts: 12,
  tank_low: 13,
} as const;

export const REASON_CODES = {
  unknown_command: 1,
  invalid_value: 2,
  password_required: 3,
  wrong_password: 4,
  blocked: 5,
  tripped: 6,
  fault_still_present: 7,
  cooling_down: 8,
  local_control_only: 9,
  recording: 10,
  no_such_record: 11,
  not_in_this_state: 12,
} as const;

export function decodeEnum<Name extends string>(
  codes: Readonly<Record<Name, number>>,
  wireValue: number,
): ReportedEnum<Name> {
  const names = Object.keys(codes) as Name[];
  return names.find((name) => codes[name] === wireValue) ?? createUnknownEnumValue(wireValue);
}
