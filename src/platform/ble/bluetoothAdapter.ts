import { AppState, Linking, Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';

import { Emitter } from '@/domain/emitter';
import { LinkError, type LinkErrorCode } from '@/domain/linkError';
import type { AdapterState, Unsubscribe } from '@/services/deviceLink';

import { checkAndroidPermissions, requestAndroidPermissions, usesNearbyDevicesPermissions } from './androidPermissions';

type KnownAdapterState = Exclude<AdapterState, 'unknown'>;

const ADAPTER_STATES: Record<State, AdapterState> = {
  // iOS starts in Unknown, and Android reports Resetting while it switches on or off.
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

const UNAVAILABLE_ERROR_CODES: Record<Exclude<KnownAdapterState, 'on'>, LinkErrorCode> = {
  off: 'bluetooth_off',
  unauthorized: 'permission_denied',
  unsupported: 'unsupported',
};

/** The state, permission and power of the phone's Bluetooth adapter. */
export class BluetoothAdapter {
  private manager: BleManager | null = null;
  private nativeState: AdapterState = 'unknown';
  /** Android never reports Unauthorized, so a denial is tracked here. */
  private isPermissionDenied = false;
  private currentState: AdapterState = 'unknown';
  private readonly stateChanges = new Emitter<AdapterState>();

  get state(): AdapterState {
    return this.currentState;
  }

  /** Creates the manager on first use, because constructing it raises the iOS permission prompt. */
  getManager(): BleManager {
    this.manager ??= this.createManager();
    return this.manager;
  }

  /** Reports changes only, and does not create the manager. */
  onStateChange(listener: (state: AdapterState) => void): Unsubscribe {
    return this.stateChanges.subscribe(listener);
  }

  async requestPermission(): Promise<boolean> {
    // iOS stays in Unknown until the user answers the prompt.
    if (Platform.OS === 'ios') return (await this.waitForKnownState()) !== 'unauthorized';

    const isGranted = await requestAndroidPermissions();
    this.isPermissionDenied = !isGranted;
    this.updateState();
    return isGranted;
  }

  /** Avoids `BleManager.enable`, which never settles from Android 12 and rejects on iOS. */
  async requestEnable(): Promise<'requested' | 'manual'> {
    if (Platform.OS === 'ios') return 'manual';

    if (usesNearbyDevicesPermissions() && !(await this.requestPermission())) {
      throw new LinkError('permission_denied', 'REQUEST_ENABLE requires the BLUETOOTH_CONNECT permission');
    }
    await Linking.sendIntent('android.bluetooth.adapter.action.REQUEST_ENABLE');
    return 'requested';
  }

  /** Prompts for any missing permission, and rejects unless the adapter is on. */
  async ensureReady(): Promise<void> {
    await this.requestPermission();
    const state = await this.waitForKnownState();
    if (state !== 'on') throw new LinkError(UNAVAILABLE_ERROR_CODES[state], `adapter state is ${state}; expected on`);
  }

  private createManager(): BleManager {
    const manager = new BleManager();
    manager.onStateChange((state) => {
      this.nativeState = ADAPTER_STATES[state];
      this.updateState();
    }, true);
    AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && this.isPermissionDenied) void this.recheckPermission();
    });
    return manager;
  }

  /** Detects a permission that the user granted in Settings. Revoking one restarts the app. */
  private async recheckPermission(): Promise<void> {
    this.isPermissionDenied = !(await checkAndroidPermissions());
    this.updateState();
  }

  private async waitForKnownState(): Promise<KnownAdapterState> {
    this.getManager();
    if (this.currentState !== 'unknown') return this.currentState;
    return new Promise((resolve) => {
      const unsubscribe = this.onStateChange((state) => {
        if (state === 'unknown') return;
        unsubscribe();
        resolve(state);
      });
    });
  }

  private updateState(): void {
    const state = this.isPermissionDenied && this.nativeState !== 'unsupported' ? 'unauthorized' : this.nativeState;
    if (state === this.currentState) return;
    this.currentState = state;
    this.stateChanges.emit(state);
  }
}
