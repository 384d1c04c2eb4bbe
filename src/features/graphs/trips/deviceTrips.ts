import { createStore } from 'zustand/vanilla';

import { getDeviceIdentity, type DeviceIdentity } from '@/domain/device';
import { isInRange } from '@/domain/measurement';
import { transposeSamples, type Recording } from '@/domain/recording';
import type { TransferOptions } from '@/domain/transfer';
import type { TripHeader, TripRecord } from '@/domain/tripRecord';
import type { Unsubscribe } from '@/services/deviceLink';
import type { Session } from '@/session/session';
import type { SessionState } from '@/session/sessionState';

/** The device's clock has a resolution of 1 s, and its offset and each status include a link delay. */
const CLOCK_TOLERANCE_MS = 3000;

interface TripsState {
  /** Newest first. Null until the first read. */
  headers: TripHeader[] | null;
}

/** A device can reuse an id after its memory is erased, so the key includes the time. */
function getCacheKey({ id, at }: TripHeader): string {
  return `${id}@${at.epochMs}`;
}

function createTripRecording({ samples, at, cause, ratedCurrentA }: TripRecord, device: DeviceIdentity): Recording {
  return {
    ...transposeSamples(samples),
    timeOrigin: at,
    device,
    trip: { timeS: 0, cause },
    ratedCurrentA: isInRange(ratedCurrentA) && ratedCurrentA > 0 ? ratedCurrentA : null,
    waveformFrequencyHz: null,
  };
}

/** The trip records of one session's device. Every rejection is a `DeviceError`. */
export class DeviceTrips {
  readonly store = createStore<TripsState>(() => ({ headers: null }));

  private readonly recordings = new Map<string, Recording>();
  /** The time, on the device's clock, of the latest status that rules out a trip. */
  private untrippedAtMs = -Infinity;

  constructor(private readonly session: Session) {}

  /** Follows the device state for `isCurrentTrip`. */
  start(): Unsubscribe {
    return this.session.store.subscribe((state) => this.handleSessionState(state));
  }

  /** Reads the trip table, publishes it in `store`, and resolves to it, newest first. */
  async readHeaders(options?: TransferOptions): Promise<TripHeader[]> {
    // The table's order holds when the device's clock was set back, or the ids have wrapped.
    const headers = (await this.session.client.readTripHeaders(options)).reverse();
    const keys = new Set(headers.map(getCacheKey));
    for (const key of this.recordings.keys()) if (!keys.has(key)) this.recordings.delete(key);
    this.store.setState({ headers });
    return headers;
  }

  /** Reads the table only when `id` is not listed yet. Resolves to null when the device has overwritten the trip. */
  async findHeader(id: number, options?: TransferOptions): Promise<TripHeader | null> {
    const hasId = (header: TripHeader): boolean => header.id === id;
    return this.store.getState().headers?.find(hasId) ?? (await this.readHeaders(options)).find(hasId) ?? null;
  }

  /** Downloads a trip once per session. Rejects with the reason `no_such_record` when the device has overwritten it. */
  async readRecording(header: TripHeader, options?: TransferOptions): Promise<Recording> {
    const cachedRecording = this.recordings.get(getCacheKey(header));
    if (cachedRecording) return cachedRecording;
    const record = await this.session.client.readTripRecord(header, options);
    const recording = createTripRecording(record, getDeviceIdentity(this.session.store.getState().info));
    this.recordings.set(getCacheKey(header), recording);
    return recording;
  }

  /** Returns false when the newest record, `header`, precedes the trip that the device is in now. */
  isCurrentTrip({ at, cause }: TripHeader): boolean {
    const alarms = this.session.store.getState().lastStatus?.alarms ?? [];
    const matchesAlarms = alarms.length === 0 || alarms.includes(cause);
    return matchesAlarms && at.epochMs >= this.untrippedAtMs - CLOCK_TOLERANCE_MS;
  }

  private handleSessionState({ status, info }: SessionState): void {
    // The blocked state can hide a trip that was not reset.
    if (status === null || status.deviceState === 'tripped' || status.deviceState === 'blocked') return;
    this.untrippedAtMs = status.at.epochMs + info.clockOffsetMs;
  }
}
