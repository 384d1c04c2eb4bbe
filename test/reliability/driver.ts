import type { ControlAction } from '@/domain/control';
import type { Database } from '@/services/services';

import type { Simulator } from '../../dev/simulator/simulator';
import type { MemoryFileStorage } from '../../dev/storage/memoryFileStorage';

export const TAB_NAMES = ['Readings', 'Control', 'Settings', 'Logging', 'Logs', 'Graphs'] as const;
export const DOWNLOAD_KINDS = ['log', 'recording', 'trip'] as const;
export const SAVE_KINDS = ['status', 'settings', 'log', 'live'] as const;
export const START_DELAY_S = 5;

export type TabName = (typeof TAB_NAMES)[number];
export type DownloadKind = (typeof DOWNLOAD_KINDS)[number];
export type SaveKind = (typeof SAVE_KINDS)[number];

/** An operation that changes the device, and therefore needs a confirmation. */
export type Operation = ControlAction | 'write_settings' | 'write_logging' | 'start_recording' | 'stop_recording';

/** What the app presents as current. It omits a value that is marked as stale. */
export interface CurrentValues {
  deviceStateLabels: string[];
  currentTexts: string[];
  isLiveGraphCurrent: boolean;
}

/** One layer of the app, as a user operates it. An action that the app does not offer at the moment does nothing. */
export interface Driver {
  simulator: Simulator;
  database: Database;
  fileStorage: MemoryFileStorage;
  /** How long a timer of the layer, such as that of a toast, may outlive a session. */
  timerGraceMs: number;

  advanceTime(durationMs: number): Promise<void>;
  /** Runs `change`, which acts on the simulator, and lets the app react. */
  changeEnvironment(change: () => void): Promise<void>;
  getTimerCount(): number;
  getCurrentValues(): CurrentValues;
  setForeground(isForeground: boolean): Promise<void>;
  dispose(): void;

  isDeviceOpen(): boolean;
  beginConnection(): Promise<void>;
  reconnect(): Promise<void>;
  /** Leaves the device, or cancels the connection attempt. */
  leave(): Promise<void>;

  /** Resolves to false when the app does not offer `operation`. */
  openConfirmation(operation: Operation): Promise<boolean>;
  isPasswordRequested(): boolean;
  /** Resolves to false when the confirmation is disabled. */
  confirm(password: string, tapCount: number): Promise<boolean>;
  cancelConfirmation(): Promise<void>;

  openTab(tabName: TabName): Promise<void>;
  editRatedCurrent(currentA: number): Promise<void>;
  editLoggingInterval(intervalS: number): Promise<void>;
  openLiveGraph(): Promise<void>;
  startDownload(kind: DownloadKind): Promise<void>;
  cancelDownload(): Promise<void>;
  saveFile(kind: SaveKind): Promise<void>;
}
