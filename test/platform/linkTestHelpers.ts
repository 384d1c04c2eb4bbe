import type { LinkErrorCode } from '@/domain/linkError';
import type { AdapterState, Advertisement, DeviceLink, Frame } from '@/services/deviceLink';

export const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

/** Returns an object whose `status` follows `promise`. A rejection gives the `LinkError` code. */
export function trackOutcome(promise: Promise<unknown>) {
  const outcome: { status: 'pending' | 'resolved' | LinkErrorCode } = { status: 'pending' };
  promise.then(
    () => (outcome.status = 'resolved'),
    (error) => (outcome.status = error.code),
  );
  return outcome;
}

export function startConnect({ link, deviceId }: { link: DeviceLink; deviceId: string }) {
  const controller = new AbortController();
  return Object.assign(trackOutcome(link.connect(deviceId, controller.signal)), { abort: () => controller.abort() });
}

export async function connectToDevice(fixture: { link: DeviceLink; deviceId: string }) {
  const attempt = startConnect(fixture);
  await advanceTime(2000);
  expect(attempt.status).toBe('resolved');
  return attempt;
}

export function recordEvents(link: DeviceLink) {
  const events = { frames: [] as Frame[], droppedFrameCount: 0, disconnectCount: 0 };
  link.onFrame((frame) => events.frames.push(frame));
  link.onFrameDropped(() => events.droppedFrameCount++);
  link.onDisconnect(() => events.disconnectCount++);
  return events;
}

export function recordAdapterStates(link: DeviceLink) {
  const states: AdapterState[] = [];
  link.onAdapterState((state) => states.push(state));
  return states;
}

export function startScan(link: DeviceLink) {
  const advertisements: Advertisement[] = [];
  const errorCodes: LinkErrorCode[] = [];
  const stop = link.scan({
    onAdvertisement: (advertisement) => advertisements.push(advertisement),
    onError: (error) => errorCodes.push(error.code),
  });
  return { advertisements, errorCodes, stop };
}
