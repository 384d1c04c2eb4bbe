import type { ReportedEnum } from './enumValue';

export const DEVICE_TYPE_LABELS = {
  protection: 'Protection device',
  pump_controller: 'Pump controller',
  current_controller: 'Current controller',
} as const;

export type KnownDeviceType = keyof typeof DEVICE_TYPE_LABELS;
export type DeviceType = ReportedEnum<KnownDeviceType>;

/** Identifies a device on any phone. The Bluetooth id is excluded because iOS assigns it per phone. */
export interface DeviceIdentity {
  name: string;
  type: DeviceType;
  serial: string;
  firmware: string;
}

export interface DeviceInfo extends DeviceIdentity {
  /** True for an unknown protocol version: the app sends nothing that changes the device. */
  isReadOnly: boolean;
  commandsRequirePassword: boolean;
  /** The device's clock minus the phone's, when the info was read. */
  clockOffsetMs: number;
}

export interface KnownDevice extends DeviceIdentity {
  /** The Bluetooth id on this phone. */
  id: string;
  /** Epoch milliseconds. */
  lastConnectedAt: number;
}

export function getDeviceIdentity({ name, type, serial, firmware }: DeviceIdentity): DeviceIdentity {
  return { name, type, serial, firmware };
}
