import type { KnownDeviceType } from '@/domain/device';
import type { SampleValues } from '@/domain/measurement';
import type { SettingName } from '@/domain/settings/catalogueEntries';
import type { SettingRecord } from '@/domain/settings/settingRecord';
import { PROTOCOL_VERSION } from '@/protocol/wireCodes';

export const DEFAULT_PASSWORD = '0042';

/** The real motor or heater, whatever the settings say about it. Per-unit values are multiples of `ratedCurrentA`. */
export interface MotorParameters {
  ratedCurrentA: number;
  loadPu: number;
  powerFactor: number;
  inrushPu: number;
  startPowerFactor: number;
  startDurationMs: number;
}

export interface DeviceConfig {
  /** The Bluetooth id. */
  id: string;
  name: string;
  type: KnownDeviceType;
  serial: string;
  firmware: string;
  password: string;
  commandsRequirePassword: boolean;
  protocolVersion: number;
  currentMultiplier: number;
  /** Without voltages, the device measures no power or energy either. */
  measuresVoltage: boolean;
  measuresLineVoltages: boolean;
  /** Sends only the first 12 bytes of the status. */
  hasShortStatus: boolean;
  /** When false, the advertisement has no manufacturer data. */
  advertisesType: boolean;
  rssiDbm: number;
  /** `tripped` is the state that `tripOvernight` gives. */
  initialState: 'stopped' | 'running' | 'blocked' | 'tripped';
  /** Replaces the motor model's values in the status and in live samples. Powers are in kW; null is "not measured". */
  fixedReadings: Partial<SampleValues>;
  /** The device's clock minus the phone's. */
  clockOffsetMs: number;
  /** For each setting: a scaled value, a changed value or range, or null when the device lacks it. */
  settings: Partial<Record<SettingName, number | Partial<Omit<SettingRecord, 'code'>> | null>>;
  /** Settings that the app's catalogue lacks. */
  extraSettings: readonly SettingRecord[];
  /** The number of events in the log at the start. One in 12 is a trip. */
  eventCount: number;
  /** Above 0, earlier events count as overwritten. */
  firstEventIndex: number;
  /** The number of trip records at the start, at most 8. Older trip events have no record. */
  tripRecordCount: number;
  /** The length of a trip record at 50 Hz. Its last 50 samples follow the trip. */
  tripSampleCount: number;
  /** The number of records in the logger's existing recording, 60 s apart. */
  loggerRecordCount: number;
  loggerCapacity: number;
  motor: MotorParameters;
  seed: number;
}

/** Overrides of the default device of `type`, which is the pump controller when omitted. */
export type DeviceOptions = Partial<DeviceConfig>;

const PUMP_CONFIG: DeviceConfig = {
  id: 'simulated-pump',
  name: 'Well 3 pump',
  type: 'pump_controller',
  serial: '240117',
  firmware: '2.4.1',
  password: DEFAULT_PASSWORD,
  commandsRequirePassword: true,
  protocolVersion: PROTOCOL_VERSION,
  currentMultiplier: 1,
  measuresVoltage: true,
  measuresLineVoltages: true,
  hasShortStatus: false,
  advertisesType: true,
  rssiDbm: -54,
  initialState: 'running',
  fixedReadings: {},
  clockOffsetMs: 0,
  settings: {},
  extraSettings: [],
  eventCount: 120,
  firstEventIndex: 0,
  tripRecordCount: 6,
  tripSampleCount: 3000,
  loggerRecordCount: 720,
  loggerCapacity: 10_000,
  motor: {
    ratedCurrentA: 14,
    loadPu: 0.88,
    powerFactor: 0.85,
    inrushPu: 5.8,
    startPowerFactor: 0.35,
    startDurationMs: 900,
  },
  seed: 1,
};

const DEFAULT_CONFIGS: Record<KnownDeviceType, DeviceConfig> = {
  pump_controller: PUMP_CONFIG,
  protection: {
    ...PUMP_CONFIG,
    id: 'simulated-conveyor',
    name: 'Conveyor M2',
    type: 'protection',
    serial: '231042',
    firmware: '3.1.0',
    commandsRequirePassword: false,
    currentMultiplier: 10,
    rssiDbm: -68,
    initialState: 'stopped',
    motor: {
      ratedCurrentA: 160,
      loadPu: 0.78,
      powerFactor: 0.87,
      inrushPu: 6,
      startPowerFactor: 0.28,
      startDurationMs: 4000,
    },
    seed: 2,
  },
  current_controller: {
    ...PUMP_CONFIG,
    id: 'simulated-heater',
    name: 'Heater bank',
    type: 'current_controller',
    serial: '250308',
    firmware: '1.8.2',
    commandsRequirePassword: false,
    measuresVoltage: false,
    measuresLineVoltages: false,
    rssiDbm: -81,
    motor: { ratedCurrentA: 40, loadPu: 0.9, powerFactor: 1, inrushPu: 1, startPowerFactor: 1, startDurationMs: 300 },
    seed: 3,
  },
};

export function createDeviceConfig(options: DeviceOptions): DeviceConfig {
  return { ...DEFAULT_CONFIGS[options.type ?? 'pump_controller'], ...options };
}
