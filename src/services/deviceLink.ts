import type { LinkError } from '@/domain/linkError';

export type Unsubscribe = () => void;

/** `unknown` covers start-up and switching, when the adapter is neither on nor off. */
export type AdapterState = 'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface Advertisement {
  deviceId: string;
  /** Null until the peripheral has reported a name. */
  name: string | null;
  rssiDbm: number | null;
  manufacturerData: Uint8Array | null;
}

export interface ScanListeners {
  /** Reports that the radio is scanning. Android's limit on scan starts can delay that by up to 31 s. */
  onStart?: () => void;
  onAdvertisement: (advertisement: Advertisement) => void;
  /** Ends the scan. */
  onError: (error: LinkError) => void;
}

/** A frame that passed its CRC check. */
export interface Frame {
  command: number;
  payload: Uint8Array;
}

/** The Bluetooth adapter and its one connection. Every rejection is a `LinkError`. */
export interface DeviceLink {
  /** Calls `listener` with the current state, synchronously or soon after, and then with each change. */
  onAdapterState(listener: (state: AdapterState) => void): Unsubscribe;
  /** Prompts for any missing permission. A denial makes the adapter state `unauthorized`. */
  requestPermission(): Promise<boolean>;
  /** Asks the system to switch Bluetooth on. Resolves to `manual` where only the user can do it, in Settings. */
  requestEnable(): Promise<'requested' | 'manual'>;
  openSystemSettings(page: 'app' | 'location'): Promise<void>;
  /** Reports each advertisement of a peripheral with a known serial service. Replaces a running scan. */
  scan(listeners: ScanListeners): Unsubscribe;
  /**
   * Stops any scan, connects and subscribes to notifications, within 10 s.
   * Aborting `signal` while the attempt is pending rejects with `cancelled`; a later abort has no effect.
   */
  connect(deviceId: string, signal: AbortSignal): Promise<void>;
  /** Resolves when the encoded frame is written. Frames are written whole, in call order. */
  sendFrame(frameBytes: Uint8Array): Promise<void>;
  onFrame(listener: (frame: Frame) => void): Unsubscribe;
  /** Reports each frame that the decoder drops, for a bad CRC or because it never completed. */
  onFrameDropped(listener: () => void): Unsubscribe;
  /** Reports once that an established connection dropped. `disconnect` does not cause it. */
  onDisconnect(listener: () => void): Unsubscribe;
  /** Idempotent. Never rejects. */
  disconnect(): Promise<void>;
}
