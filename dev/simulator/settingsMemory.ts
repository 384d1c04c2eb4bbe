import type { KnownDeviceType } from '@/domain/device';
import { SETTING_CODES, getSettingDefinition } from '@/domain/settings/catalogue';
import type { SettingName } from '@/domain/settings/catalogueEntries';
import type { SettingRecord, SettingValue } from '@/domain/settings/settingRecord';

import type { DeviceConfig } from './deviceConfig';
import { Refusal } from './refusal';

type SettingDefault = Omit<SettingRecord, 'code'>;

export interface SettingChange {
  settingCode: number;
  oldValue: number;
  newValue: number;
}

const SWITCHED_ON: SettingDefault = { value: 1, min: 0, max: 1 };
const SWITCHED_OFF: SettingDefault = { value: 0, min: 0, max: 1 };

const SETTING_DEFAULTS: Record<SettingName, SettingDefault> = {
  ratedCurrent: { value: 140, min: 10, max: 1250 },
  currentUnbalanceLimit: { value: 15, min: 4, max: 40 },
  currentUnbalanceDelay: { value: 10, min: 1, max: 60 },
  jamCurrent: { value: 40, min: 13, max: 70 },
  jamDelay: { value: 20, min: 5, max: 100 },
  shortCircuitCurrent: { value: 80, min: 40, max: 120 },
  tripClass: { value: 10, min: 0, max: 30 },
  dryRunProtection: SWITCHED_ON,
  dryRunThreshold: { value: 50, min: 10, max: 90 },
  dryRunDelay: { value: 20, min: 1, max: 60 },
  phaseLossProtection: SWITCHED_ON,
  phaseSequenceProtection: SWITCHED_ON,
  earthFaultCurrent: { value: 5, min: 0, max: 100 },
  tankLowProtection: SWITCHED_ON,
  voltageProtection: SWITCHED_ON,
  undervoltageLimit: { value: 195, min: 140, max: 240 },
  undervoltageDelay: { value: 10, min: 5, max: 30 },
  overvoltageLimit: { value: 253, min: 220, max: 280 },
  overvoltageDelay: { value: 20, min: 3, max: 100 },
  maxStartTime: { value: 3, min: 1, max: 250 },
  maxStartsPerHour: { value: 20, min: 0, max: 100 },
  restartAttempts: { value: 3, min: 0, max: 10 },
  restartDelay: { value: 900, min: 5, max: 3600 },
  dryRunRestartDelay: { value: 15, min: 10, max: 60 },
  bluetoothPower: { value: 0, min: -20, max: 4 },
  bluetoothLongRange: SWITCHED_OFF,
  controlSource: SWITCHED_OFF,
  modbusAddress: { value: 1, min: 1, max: 247 },
  modbusBaudRate: { value: 1, min: 0, max: 3 },
  modbusParity: { value: 1, min: 0, max: 2 },
};

const DEFAULTS_BY_TYPE: Record<KnownDeviceType, Partial<Record<SettingName, Partial<SettingDefault>>>> = {
  pump_controller: {},
  protection: {
    ratedCurrent: { min: 100, max: 8000 },
    tripClass: { value: 20 },
    maxStartTime: { value: 6 },
    restartAttempts: { value: 0 },
  },
  current_controller: { restartAttempts: { value: 0 } },
};

/** The device's settings table. Values are scaled integers. */
export class SettingsMemory {
  private readonly recordsByCode = new Map<number, SettingRecord>();
  private readonly clampedValuesByCode = new Map<number, number>();

  constructor(private readonly config: DeviceConfig) {
    for (const name of Object.keys(SETTING_DEFAULTS) as SettingName[]) {
      const code = SETTING_CODES[name];
      const override = config.settings[name];
      if (override === null || getSettingDefinition(config.type, code) === null) continue;
      this.recordsByCode.set(code, {
        code,
        ...SETTING_DEFAULTS[name],
        ...(name === 'ratedCurrent' && { value: Math.round(config.motor.ratedCurrentA * 10) }),
        ...DEFAULTS_BY_TYPE[config.type][name],
        ...(typeof override === 'number' ? { value: override } : override),
      });
    }
    for (const record of config.extraSettings) this.recordsByCode.set(record.code, record);
  }

  get records(): SettingRecord[] {
    return [...this.recordsByCode.values()];
  }

  get ratedCurrentA(): number {
    return this.hasSetting('ratedCurrent') ? this.getValue('ratedCurrent') / 10 : this.config.motor.ratedCurrentA;
  }

  hasSetting(name: SettingName): boolean {
    return this.recordsByCode.has(SETTING_CODES[name]);
  }

  /** Returns 0, which means "off", for a setting that the device lacks. */
  getValue(name: SettingName): number {
    return this.recordsByCode.get(SETTING_CODES[name])?.value ?? 0;
  }

  clampNextWrite(name: SettingName, storedValue: number): void {
    this.clampedValuesByCode.set(SETTING_CODES[name], storedValue);
  }

  /** Stores all of `values`, clamped to their ranges, or none if a code or an enum value is unknown. */
  write(values: readonly SettingValue[]): SettingChange[] {
    const writes = values.map((setting) => ({ record: this.getWritableRecord(setting), value: setting.value }));
    const changes: SettingChange[] = [];
    for (const { record, value } of writes) {
      const newValue = this.clampedValuesByCode.get(record.code) ?? Math.min(record.max, Math.max(record.min, value));
      this.clampedValuesByCode.delete(record.code);
      this.recordsByCode.set(record.code, { ...record, value: newValue });
      if (newValue !== record.value) changes.push({ settingCode: record.code, oldValue: record.value, newValue });
    }
    return changes;
  }

  private getWritableRecord({ code, value }: SettingValue): SettingRecord {
    const record = this.recordsByCode.get(code);
    const options = getSettingDefinition(this.config.type, code)?.options ?? [];
    const isUnknownOption = options.length > 0 && !options.some((option) => option.value === value);
    if (record === undefined || isUnknownOption) throw new Refusal('invalid_value');
    return record;
  }
}
