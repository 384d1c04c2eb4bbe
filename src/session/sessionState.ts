import type { ControlAction } from '@/domain/control';
import type { DeviceInfo } from '@/domain/device';
import type { LinkErrorCode } from '@/domain/linkError';
import type { StatusSnapshot } from '@/domain/status';

/** `lost` lasts while the app retries. `connecting` is an attempt that the user asked for. */
export type LinkState = 'disconnected' | 'connecting' | 'connected' | 'lost';

/** A start that the device will execute by itself, with or without the link. */
export interface PendingStart {
  kind: 'delayed_start' | 'automatic_restart';
  /** Epoch milliseconds. Null when the device reports no countdown. */
  expectedAtMs: number | null;
  /** The longest countdown seen for this start. */
  durationS: number;
}

/** A control command that got no response. */
export interface UnknownOutcome {
  action: ControlAction;
  /** The first status after the command; null until it arrives. */
  nextStatus: StatusSnapshot | null;
}

export interface SessionState {
  info: DeviceInfo;
  link: LinkState;
  /** The number of the running or next automatic attempt while the link is lost. */
  reconnectAttempt: number;
  /** Why the last attempt to reconnect failed. */
  linkErrorCode: LinkErrorCode | null;
  hasCommunicationErrors: boolean;
  isForeground: boolean;
  /** The current status. Null when it is stale. */
  status: StatusSnapshot | null;
  /** The latest status, however old. Never display it as current. */
  lastStatus: StatusSnapshot | null;
  pendingStart: PendingStart | null;
  /** True from sending a command that can start the motor until a later status arrives. */
  isStartUnconfirmed: boolean;
  inFlightActions: ControlAction[];
  unknownOutcome: UnknownOutcome | null;
  passwordAccepted: boolean;
}

export function createInitialState(info: DeviceInfo): SessionState {
  return {
    info,
    link: 'connecting',
    reconnectAttempt: 0,
    linkErrorCode: null,
    hasCommunicationErrors: false,
    isForeground: true,
    status: null,
    lastStatus: null,
    pendingStart: null,
    isStartUnconfirmed: false,
    inFlightActions: [],
    unknownOutcome: null,
    passwordAccepted: false,
  };
}

/** Returns true while the session polls and transfers run. */
export function isActive({ link, isForeground }: SessionState): boolean {
  return link === 'connected' && isForeground;
}
