import { isDeviceError } from '@/domain/deviceError';
import type { Recording } from '@/domain/recording';
import type { TransferOptions } from '@/domain/transfer';
import type { TripHeader } from '@/domain/tripRecord';

import type { DeviceTrips } from './deviceTrips';

/** A trip id, or the trip that the device is in now. */
export type TripReference = number | 'current';

export type TripResult =
  | { status: 'loaded'; recording: Recording }
  | { status: 'overwritten' }
  /** The device has no record of its current trip. `newestHeader` is an earlier trip. */
  | { status: 'not_recorded'; newestHeader: TripHeader | null };

interface LoadOptions extends TransferOptions {
  /** Called before the samples are downloaded. */
  onHeader?: (header: TripHeader) => void;
}

async function downloadTrip(trips: DeviceTrips, header: TripHeader, options: LoadOptions): Promise<TripResult> {
  options.onHeader?.(header);
  try {
    return { status: 'loaded', recording: await trips.readRecording(header, options) };
  } catch (error) {
    if (isDeviceError(error, 'refused') && error.reason === 'no_such_record') return { status: 'overwritten' };
    throw error;
  }
}

/** Finds and downloads a trip. Progress covers its samples only. */
export async function loadTrip(
  trips: DeviceTrips,
  reference: TripReference,
  options: LoadOptions = {},
): Promise<TripResult> {
  const { signal } = options;
  if (reference !== 'current') {
    const header = await trips.findHeader(reference, { signal });
    return header ? downloadTrip(trips, header, options) : { status: 'overwritten' };
  }
  // A list from before the trip would lack it, so the table is always read again.
  const [newestHeader = null] = await trips.readHeaders({ signal });
  if (newestHeader === null || !trips.isCurrentTrip(newestHeader)) return { status: 'not_recorded', newestHeader };
  return downloadTrip(trips, newestHeader, options);
}
