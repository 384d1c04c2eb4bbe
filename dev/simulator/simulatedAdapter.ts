import { Emitter } from '@/domain/emitter';
import { LinkError, type LinkErrorCode } from '@/domain/linkError';
import type { AdapterState } from '@/services/deviceLink';

const ERROR_CODES: Partial<Record<AdapterState, LinkErrorCode>> = {
  off: 'bluetooth_off',
  unauthorized: 'permission_denied',
  unsupported: 'unsupported',
};

/** The phone's Bluetooth adapter, its permission and its system settings. */
export class SimulatedAdapter {
  /** When false, a scan fails with `location_off`, as on Android 11 and earlier. */
  isLocationOn = true;
  /** When false, a scan finds no devices. */
  findsDevices = true;
  /** When false, the user denies the permission prompt. */
  grantsPermission = true;
  /** With `requested` the user accepts, and the adapter switches on; `manual` is the behaviour of iOS. */
  enableResult: 'requested' | 'manual' = 'requested';
  /** The last page of the system settings that the app opened. */
  openedSettingsPage: 'app' | 'location' | null = null;
  readonly stateChanged = new Emitter<AdapterState>();

  constructor(private currentState: AdapterState) {}

  get state(): AdapterState {
    return this.currentState;
  }

  /** `unauthorized` is a denied permission. Leaving `on` ends a scan or a connection. */
  setState(state: AdapterState): void {
    if (state === this.currentState) return;
    this.currentState = state;
    this.stateChanged.emit(state);
  }

  /** Returns why the adapter cannot be used, or null while it is on or still starting. */
  getError(): LinkError | null {
    const code = ERROR_CODES[this.currentState];
    return code === undefined ? null : new LinkError(code, `adapter state is ${this.currentState}; expected on`);
  }

  requestPermission(): boolean {
    if (!this.grantsPermission) this.setState('unauthorized');
    return this.currentState !== 'unauthorized';
  }

  requestEnable(): 'requested' | 'manual' {
    if (this.enableResult === 'requested' && this.currentState === 'off') this.setState('on');
    return this.enableResult;
  }
}
