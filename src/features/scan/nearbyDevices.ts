import type { DeviceType } from '@/domain/device';
import { decodeAdvertisedType } from '@/protocol/advertisement';
import type { Advertisement } from '@/services/deviceLink';

export interface NearbyDevice {
  id: string;
  name: string | null;
  type: DeviceType | null;
  rssiDbm: number | null;
  /** Epoch milliseconds. */
  lastSeenAtMs: number;
}

/** A field that an advertisement lacks keeps its previous value: a scan response carries only some of them. */
export function mergeAdvertisement(
  previous: NearbyDevice | undefined,
  { deviceId, name, rssiDbm, manufacturerData }: Advertisement,
  nowMs: number,
): NearbyDevice {
  return {
    id: deviceId,
    name: name?.trim() || (previous?.name ?? null),
    type: decodeAdvertisedType(manufacturerData) ?? previous?.type ?? null,
    rssiDbm: rssiDbm ?? previous?.rssiDbm ?? null,
    lastSeenAtMs: nowMs,
  };
}
