import { createStore, type StoreApi } from 'zustand/vanilla';

import { isStopAction, type ControlCommand } from '@/domain/control';
import { DeviceError, isDeviceError } from '@/domain/deviceError';
import { LinkError } from '@/domain/linkError';
import type { StatusSnapshot } from '@/domain/status';
import type { DeviceClient } from '@/protocol/deviceClient';
import type { InfoResponse } from '@/protocol/responseCodec';
import type { DeviceLink, Unsubscribe } from '@/services/deviceLink';

import { getControlDisabledReason } from './controlAvailability';
import { monitorLink } from './linkMonitor';
import { openConnection } from './openConnection';
import type { PasswordLock } from './passwordLock';
import { derivePendingStart, predictPendingStart } from './pendingStart';
import { connectWithRetries } from './reconnect';
import { createInitialState, isActive, type PendingStart, type SessionState } from './sessionState';
import { StatusPoller } from './statusPoller';

interface SessionOptions {
  link: DeviceLink;
  client: DeviceClient;
  deviceId: string;
  infoResponse: InfoResponse;
  passwordLock: PasswordLock;
  isForeground: boolean;
}

/** The work with one serial number, from the first connection until the user leaves. It spans reconnects. */
export class Session {
  readonly deviceId: string;
  /** For reads, settings and logging. Control commands and the password go through the session. */
  readonly client: DeviceClient;
  readonly passwordLock: PasswordLock;
  readonly store: StoreApi<SessionState>;

  private readonly link: DeviceLink;
  private readonly poller: StatusPoller;
  private readonly subscriptions: Unsubscribe[];
  private stopLinkMonitor: Unsubscribe | undefined;
  private reconnection: AbortController | undefined;
  /** Increases with each event that discards unsent commands. */
  private discardCount = 0;
  /** The start that the latest delayed-start command schedules. An accepted Stop or Block clears it. */
  private requestedStart: PendingStart | null = null;

  constructor({ link, client, deviceId, infoResponse, passwordLock, isForeground }: SessionOptions) {
    this.link = link;
    this.client = client;
    this.deviceId = deviceId;
    this.passwordLock = passwordLock;
    this.store = createStore(() => ({ ...createInitialState(infoResponse.info), isForeground }));
    this.poller = new StatusPoller({
      getStatus: () => client.getStatus(),
      onStatus: (status) => this.handleStatus(status),
      onStale: () => this.store.setState({ status: null }),
    });
    this.subscriptions = [
      link.onDisconnect(() => this.handleLinkLoss()),
      client.passwordRequired.subscribe(() => this.store.setState({ passwordAccepted: false })),
    ];
    this.handleConnection(infoResponse);
  }

  setForeground(isForeground: boolean): void {
    const state = this.store.getState();
    if (isForeground === state.isForeground) return;
    if (!isForeground) this.suspend();
    this.store.setState({ isForeground, status: null });
    if (isForeground) this.resume();
  }

  /** Makes one attempt after the automatic retries have failed. */
  reconnect(): void {
    if (this.store.getState().link !== 'disconnected') return;
    this.store.setState({ link: 'connecting', linkErrorCode: null });
    this.resume();
  }

  close(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.disconnect('disconnected');
    this.client.close();
  }

  /**
   * Sends the password. Rejects with `not_sent` if a Stop or backgrounding intervenes, so that the caller does not go
   * on to send the command that the password was for.
   */
  async authenticate(password: string): Promise<void> {
    const remainingLockS = this.passwordLock.getRemainingLockS();
    if (remainingLockS > 0) throw new DeviceError('not_sent', `the password is locked for ${remainingLockS} s`);
    const { discardCount } = this;
    try {
      await this.client.authenticate(password);
    } catch (error) {
      if (isDeviceError(error, 'refused') && error.reason === 'wrong_password') this.passwordLock.recordFailure();
      throw error;
    }
    this.passwordLock.recordSuccess();
    this.store.setState(({ link }) => ({ passwordAccepted: link === 'connected' }));
    if (discardCount !== this.discardCount)
      throw new DeviceError('not_sent', 'the authenticated request was discarded');
  }

  /** Checks the state again, then sends `command` once. */
  async sendControlCommand(command: ControlCommand): Promise<void> {
    const { action } = command;
    // Even with nothing to stop yet, this discards a start that is waiting for its password to be accepted.
    if (isStopAction(action)) this.discardCount++;
    this.poller.checkStaleness();
    const state = this.store.getState();
    const disabledReason = getControlDisabledReason(state, action);
    if (disabledReason !== null) throw new DeviceError('not_sent', `${action} is disabled: ${disabledReason}`);

    if (!isStopAction(action)) this.requestedStart = predictPendingStart(command, Date.now());
    this.store.setState({
      inFlightActions: [...state.inFlightActions, action],
      isStartUnconfirmed: state.isStartUnconfirmed || !isStopAction(action),
      unknownOutcome: null,
    });
    try {
      await this.client.sendControlCommand(command);
      if (isStopAction(action)) this.clearPendingStart();
      this.expectDelayedStart(command);
    } catch (error) {
      if (isDeviceError(error, 'no_response')) {
        this.store.setState({ unknownOutcome: { action, nextStatus: null } });
        this.expectDelayedStart(command);
      } else if (isDeviceError(error, 'refused') && error.reason === 'password_required') {
        this.store.setState(({ info }) => ({ info: { ...info, commandsRequirePassword: true } }));
      }
      throw error;
    } finally {
      this.store.setState(({ inFlightActions }) => ({
        inFlightActions: inFlightActions.filter((_, index) => index !== inFlightActions.indexOf(action)),
      }));
      void this.poller.poll();
    }
  }

  dismissUnknownOutcome(): void {
    this.store.setState({ unknownOutcome: null });
  }

  /** Sets the device's clock to the phone's. */
  async synchronizeClock(): Promise<void> {
    await this.client.setClock(Date.now());
    this.store.setState(({ info }) => ({ info: { ...info, clockOffsetMs: 0 } }));
  }

  /** Records a delayed start before any status shows it, because the link can drop first. */
  private expectDelayedStart({ action }: ControlCommand): void {
    if (action === 'start_with_delay') this.store.setState({ pendingStart: this.requestedStart });
  }

  private clearPendingStart(): void {
    this.requestedStart = null;
    this.store.setState({ pendingStart: null });
  }

  private handleStatus(status: StatusSnapshot): void {
    this.store.setState(({ pendingStart, inFlightActions, unknownOutcome }) => ({
      status,
      lastStatus: status,
      pendingStart: derivePendingStart(status, pendingStart),
      // Responses arrive in order, so a status that follows a settled command reflects that command.
      isStartUnconfirmed: inFlightActions.some((action) => !isStopAction(action)),
      unknownOutcome: unknownOutcome?.nextStatus === null ? { ...unknownOutcome, nextStatus: status } : unknownOutcome,
    }));
  }

  private handleConnection(infoResponse: InfoResponse): void {
    this.client.goOnline(infoResponse);
    // The first status request precedes any request that a store subscriber makes.
    if (this.store.getState().isForeground) this.poller.start();
    this.store.setState({ link: 'connected', info: infoResponse.info, linkErrorCode: null });
    this.resume();
  }

  private handleLinkLoss(): void {
    if (this.store.getState().link !== 'connected') return;
    this.disconnect('lost');
    this.resume();
  }

  private disconnect(link: 'lost' | 'disconnected'): void {
    this.client.goOffline();
    this.suspend();
    void this.link.disconnect();
    this.store.setState({
      link,
      reconnectAttempt: 1,
      status: null,
      passwordAccepted: false,
      hasCommunicationErrors: false,
    });
  }

  /** Starts what the link state needs, in the foreground only: Android stops timers in the background. */
  private resume(): void {
    const state = this.store.getState();
    if (isActive(state)) {
      this.poller.start();
      this.client.resumeTransfers();
      this.stopLinkMonitor ??= monitorLink(this.link, {
        onSilence: () => this.handleLinkLoss(),
        onCommunicationErrors: (hasCommunicationErrors) => this.store.setState({ hasCommunicationErrors }),
      });
    } else if (state.isForeground && state.link !== 'disconnected') {
      void this.restoreLink();
    }
  }

  private suspend(): void {
    this.discardCount++;
    this.client.discardUnsentCommands();
    this.client.pauseTransfers();
    this.poller.stop();
    this.stopLinkMonitor?.();
    this.stopLinkMonitor = undefined;
    this.reconnection?.abort();
  }

  private async restoreLink(): Promise<void> {
    this.reconnection = new AbortController();
    const { signal } = this.reconnection;
    const { link, client, deviceId, store } = this;
    const connect = (): Promise<InfoResponse> =>
      openConnection({ link, client, deviceId, expectedSerial: store.getState().info.serial }, signal);
    const onAttempt = (reconnectAttempt: number): void => store.setState({ reconnectAttempt });
    try {
      const infoResponse = await (store.getState().link === 'lost'
        ? connectWithRetries({ connect, onAttempt, signal })
        : connect());
      if (!signal.aborted) this.handleConnection(infoResponse);
    } catch (error) {
      if (!(error instanceof LinkError)) throw error;
      if (!signal.aborted) store.setState({ link: 'disconnected', linkErrorCode: error.code });
    }
  }
}
