import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Droplets from 'lucide-react-native/icons/droplets';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { DEVICE_TYPE_LABELS, type DeviceType, type KnownDeviceType } from '@/domain/device';
import { getEnumLabel, isUnknownEnumValue } from '@/domain/enumValue';

export const UNNAMED_DEVICE_LABEL = 'Unnamed device';

const DEVICE_TYPE_ICONS: Record<KnownDeviceType, LucideIcon> = {
  protection: ShieldCheck,
  pump_controller: Droplets,
  current_controller: Activity,
};

/** `type` is null for a peripheral that advertises none. */
export function getDeviceTypeIcon(type: DeviceType | null): LucideIcon {
  return type === null || isUnknownEnumValue(type) ? Bluetooth : DEVICE_TYPE_ICONS[type];
}

export function getDeviceTypeLabel(type: DeviceType | null): string {
  return type === null ? 'Unknown type' : getEnumLabel(DEVICE_TYPE_LABELS, type);
}
