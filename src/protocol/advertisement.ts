import type { DeviceType } from '@/domain/device';

import { ADVERTISEMENT_PREFIX, DEVICE_TYPE_CODES, decodeEnum } from './wireCodes';

/** Returns the device type in an advertisement's manufacturer data, or null when the data has another form. */
export function decodeAdvertisedType(manufacturerData: Uint8Array | null): DeviceType | null {
  const hasPrefix = ADVERTISEMENT_PREFIX.every((byte, index) => manufacturerData?.[index] === byte);
  const typeCode = manufacturerData?.[ADVERTISEMENT_PREFIX.length];
  return hasPrefix && typeCode !== undefined ? decodeEnum(DEVICE_TYPE_CODES, typeCode) : null;
}
