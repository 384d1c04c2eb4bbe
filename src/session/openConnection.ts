import { isDeviceError } from '@/domain/deviceError';
import { LinkError } from '@/domain/linkError';
import type { DeviceClient } from '@/protocol/deviceClient';
import type { InfoResponse } from '@/protocol/responseCodec';
import type { DeviceLink } from '@/services/deviceLink';

const CONNECT_TIMEOUT_MS = 10_000;
const MAX_INFO_ATTEMPTS = 5;

interface ConnectionTarget {
  link: DeviceLink;
  client: DeviceClient;
  deviceId: string;
  /** The serial number that the device must report; null on the first connection. */
  expectedSerial: string | null;
}

/** Nothing signals that notifications are on, so GET_INFO repeats until the device responds. */
async function identifyDevice(client: DeviceClient, signal: AbortSignal): Promise<InfoResponse> {
  for (let attempt = 1; attempt <= MAX_INFO_ATTEMPTS && !signal.aborted; attempt++) {
    try {
      return await client.getInfo();
    } catch (error) {
      if (!isDeviceError(error, 'no_response') && !isDeviceError(error, 'not_sent')) {
        throw new LinkError('incompatible_device', `GET_INFO failed: ${String(error)}`, { cause: error });
      }
    }
  }
  throw new LinkError('no_response', 'GET_INFO has no response');
}

/** Connects and identifies the device within 10 s. On failure it disconnects and rejects with a `LinkError`. */
export async function openConnection(
  { link, client, deviceId, expectedSerial }: ConnectionTarget,
  signal: AbortSignal,
): Promise<InfoResponse> {
  // No teardown here: the link can already belong to a later attempt.
  if (signal.aborted) throw new LinkError('cancelled', `the connection to ${deviceId} was cancelled before it began`);

  const attempt = new AbortController();
  let isLinkUp = false;
  let failure: LinkError | undefined;

  // The teardown is synchronous, so that it cannot disconnect a later attempt.
  const fail = (error: LinkError): LinkError => {
    if (failure === undefined) {
      failure = error;
      attempt.abort();
      client.goOffline();
      void link.disconnect();
    }
    return failure;
  };
  const cancel = (): LinkError => fail(new LinkError('cancelled', `the connection to ${deviceId} was cancelled`));

  const timer = setTimeout(() => {
    fail(
      new LinkError(isLinkUp ? 'no_response' : 'timeout', `${deviceId} did not respond in ${CONNECT_TIMEOUT_MS} ms`),
    );
  }, CONNECT_TIMEOUT_MS);
  const unsubscribe = link.onDisconnect(() => fail(new LinkError('disconnected', `${deviceId} dropped the link`)));
  signal.addEventListener('abort', cancel);

  try {
    await link.connect(deviceId, attempt.signal);
    isLinkUp = true;
    const response = await identifyDevice(client, attempt.signal);
    if (failure !== undefined) throw failure;
    const { serial } = response.info;
    if (expectedSerial !== null && serial !== expectedSerial) {
      throw new LinkError('different_device', `serial is ${serial}; expected ${expectedSerial}`);
    }
    return response;
  } catch (error) {
    throw fail(error instanceof LinkError ? error : new LinkError('failed', String(error), { cause: error }));
  } finally {
    clearTimeout(timer);
    unsubscribe();
    signal.removeEventListener('abort', cancel);
  }
}
