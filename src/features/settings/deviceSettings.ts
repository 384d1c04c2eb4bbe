import { createStore } from 'zustand/vanilla';

import { getDeviceIdentity } from '@/domain/device';
import { DeviceError, isDeviceError } from '@/domain/deviceError';
import { getPendingChanges, isRevertible } from '@/domain/settings/settingChange';
import { findSetting, type SettingValue } from '@/domain/settings/settingRecord';
import { createTimestamp } from '@/domain/timestamp';
import type { Unsubscribe } from '@/services/deviceLink';
import type { Session } from '@/session/session';
import type { SessionState } from '@/session/sessionState';

import { getSettingsWriteDisabledReason } from './describeProblems';
import {
  applySnapshot,
  getSettingParams,
  INITIAL_SETTINGS_STATE,
  isAwaitingReadBack,
  type ActiveWrite,
  type SettingsState,
} from './settingsState';

/** The settings and the pending edits of one session, and therefore of one serial number. */
export class DeviceSettings {
  readonly store = createStore<SettingsState>(() => INITIAL_SETTINGS_STATE);

  private activeRead: { controller: AbortController; completion: Promise<void> } | null = null;
  private isSendingWrite = false;

  constructor(private readonly session: Session) {}

  /** Reads the settings after the first status of each connection and of each return to the foreground, until the returned function is called. */
  start(): Unsubscribe {
    const unsubscribe = this.session.store.subscribe((state) => this.handleSessionState(state));
    this.handleSessionState(this.session.store.getState());
    return () => {
      unsubscribe();
      this.cancelRead();
    };
  }

  /** Reads the settings, or joins the running read, and keeps the pending edits. A failure sets `readError`. */
  async refreshSettings(): Promise<void> {
    // A read that overlaps a write could settle it with the old values.
    if (this.isSendingWrite || this.session.store.getState().link !== 'connected') return;
    if (this.activeRead === null) {
      const controller = new AbortController();
      this.activeRead = { controller, completion: this.readSnapshot(controller.signal) };
    }
    await this.activeRead.completion;
  }

  /** Discards the pending edits and the "Not applied" flags, then reads the settings. */
  async reloadSettings(): Promise<void> {
    this.store.setState({ pendingValues: new Map(), notAppliedValues: new Map() });
    await this.refreshSettings();
  }

  /** A value that the device already holds removes the edit. A setting that awaits its read-back is left unchanged. */
  setPendingValues(values: readonly SettingValue[]): void {
    const state = this.store.getState();
    const pendingValues = new Map(state.pendingValues);
    for (const { code, value } of values) {
      if (isAwaitingReadBack(state, code)) continue;
      if (findSetting(state.snapshot?.settings ?? [], code)?.value === value) pendingValues.delete(code);
      else pendingValues.set(code, value);
    }
    this.store.setState({ pendingValues });
  }

  /** Leaves a setting that awaits its read-back unchanged. */
  discardPendingValues(codes: readonly number[]): void {
    const deviceValues = this.store.getState().snapshot?.settings ?? [];
    this.setPendingValues(deviceValues.filter(({ code }) => codes.includes(code)));
  }

  /** Turns the values from before the last write into pending edits. */
  revertLastWrite(): void {
    const outcomes = this.store.getState().lastWrite ?? [];
    this.setPendingValues(outcomes.filter(isRevertible).map(({ code, oldValue }) => ({ code, value: oldValue })));
  }

  /**
   * Sends the pending edits once, and starts the read-back that settles them. Rejects only when the device has not
   * taken the write; the edits then stay pending.
   */
  async writePendingValues(): Promise<void> {
    const state = this.store.getState();
    const disabledReason = getSettingsWriteDisabledReason(state);
    if (disabledReason !== null) throw new DeviceError('not_sent', `the settings write is disabled: ${disabledReason}`);

    const changes = getPendingChanges(getSettingParams(state));
    this.isSendingWrite = true;
    this.store.setState({
      isSnapshotCurrent: false,
      activeWrite: { changes, isAcknowledged: false, isInterrupted: false },
    });
    try {
      await this.session.client.writeSettings(changes.map(({ code, newValue }) => ({ code, value: newValue })));
      this.updateActiveWrite({ isAcknowledged: true });
    } catch (error) {
      if (!isDeviceError(error, 'no_response')) {
        this.store.setState({ activeWrite: null });
        throw error;
      }
      this.updateActiveWrite({ isInterrupted: true });
    } finally {
      this.isSendingWrite = false;
      void this.refreshSettings();
    }
  }

  private handleSessionState({ link, status, isForeground }: SessionState): void {
    const { isSnapshotCurrent, readError } = this.store.getState();
    if (link !== 'connected') {
      this.cancelRead();
      this.store.setState({ isSnapshotCurrent: false, readError: null });
      this.updateActiveWrite({ isInterrupted: true });
    } else if (!isForeground) {
      this.store.setState({ isSnapshotCurrent: false });
    } else if (status !== null && !isSnapshotCurrent && readError === null) {
      void this.refreshSettings();
    }
  }

  private async readSnapshot(signal: AbortSignal): Promise<void> {
    this.store.setState({ isSnapshotCurrent: false, readError: null });
    try {
      const settings = await this.session.client.readSettings({ signal });
      if (signal.aborted) return;
      const device = getDeviceIdentity(this.session.store.getState().info);
      const readAt = createTimestamp(Date.now());
      this.store.setState((state) => applySnapshot(state, { kind: 'settings', device, readAt, settings }));
    } catch (error) {
      if (!(error instanceof DeviceError)) throw error;
      if (signal.aborted) return;
      this.store.setState({ readError: error });
      this.updateActiveWrite({ isInterrupted: true });
    } finally {
      if (!signal.aborted) this.activeRead = null;
    }
  }

  private cancelRead(): void {
    this.activeRead?.controller.abort();
    this.activeRead = null;
  }

  private updateActiveWrite(update: Partial<ActiveWrite>): void {
    const { activeWrite } = this.store.getState();
    if (activeWrite !== null) this.store.setState({ activeWrite: { ...activeWrite, ...update } });
  }
}
