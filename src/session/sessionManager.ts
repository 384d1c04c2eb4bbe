import { createStore } from 'zustand/vanilla';

import { LinkError } from '@/domain/linkError';
import { DeviceClient } from '@/protocol/deviceClient';
import type { DeviceLink } from '@/services/deviceLink';
import type { PasswordAttemptStore } from '@/storage/passwordAttempts';

import { openConnection } from './openConnection';
import { PasswordLock } from './passwordLock';
import { Session } from './session';

/** Owns the app's one active session, and the password locks, which outlive sessions. */
export class SessionManager {
  readonly store = createStore<{ session: Session | null }>(() => ({ session: null }));

  private readonly passwordLocksBySerial = new Map<string, PasswordLock>();
  private isForeground = true;

  constructor(
    private readonly link: DeviceLink,
    private readonly passwordAttempts: PasswordAttemptStore,
  ) {}

  /** Replaces the active session. Rejects with a `LinkError` within 10 s of the answer to any permission prompt. */
  async connect(deviceId: string, signal: AbortSignal): Promise<Session> {
    this.closeSession();
    const { link } = this;
    const isPermitted = await link.requestPermission();
    if (!isPermitted) throw new LinkError('permission_denied', `connecting to ${deviceId} requires the permission`);

    const client = new DeviceClient(link);
    try {
      const infoResponse = await openConnection({ link, client, deviceId, expectedSerial: null }, signal);
      const passwordLock = this.getPasswordLock(infoResponse.info.serial);
      const session = new Session({
        link,
        client,
        deviceId,
        infoResponse,
        passwordLock,
        isForeground: this.isForeground,
      });
      this.store.setState({ session });
      return session;
    } catch (error) {
      client.close();
      throw error;
    }
  }

  closeSession(): void {
    this.store.getState().session?.close();
    this.store.setState({ session: null });
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.store.getState().session?.setForeground(isForeground);
  }

  private getPasswordLock(serial: string): PasswordLock {
    const passwordLock = this.passwordLocksBySerial.get(serial) ?? new PasswordLock(serial, this.passwordAttempts);
    this.passwordLocksBySerial.set(serial, passwordLock);
    return passwordLock;
  }
}
