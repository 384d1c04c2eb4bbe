export interface LinkPreset {
  intervalMs: number;
  mtu: number;
  notificationsPerInterval: number;
}

/** Typical Bluetooth LE connection parameters. */
export const LINK_PRESETS = {
  slow: { intervalMs: 50, mtu: 23, notificationsPerInterval: 1 },
  typical: { intervalMs: 50, mtu: 23, notificationsPerInterval: 4 },
  fast: { intervalMs: 15, mtu: 247, notificationsPerInterval: 1 },
} as const satisfies Record<string, LinkPreset>;

export type LinkPresetName = keyof typeof LINK_PRESETS;

const ATT_HEADER_SIZE = 3;

/** Returns the most bytes in one write or notification. */
export function getChunkSize({ mtu }: LinkPreset): number {
  return mtu - ATT_HEADER_SIZE;
}

/** Returns the bytes per second from the device to the phone. */
export function getByteRate(preset: LinkPreset): number {
  return (getChunkSize(preset) * preset.notificationsPerInterval * 1000) / preset.intervalMs;
}
