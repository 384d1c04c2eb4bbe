import { connectSession } from '../../../../test/helpers/connectSession';
import { LiveCollector } from './liveCollector';

beforeEach(() => jest.useFakeTimers());

/** Returns a collector that has collected for 3 s. */
async function openCollector() {
  const connection = await connectSession();
  const collector = new LiveCollector(connection.session);
  const stopCollector = collector.start();
  collector.open();
  await jest.advanceTimersByTimeAsync(3000);
  return { ...connection, collector, stopCollector, getLiveState: collector.store.getState };
}

function listRequestedIntervals(device) {
  return device.requests
    .filter(({ command }) => command === 'setLive')
    .map(({ payload }) => payload[1] + 256 * payload[2]);
}

function countGaps({ samples }) {
  return samples.channels[0].values.filter(Number.isNaN).length;
}

test('requests no samples until it is opened', async () => {
  const { session, device } = await connectSession();

  new LiveCollector(session).start();
  await jest.advanceTimersByTimeAsync(3000);

  expect(listRequestedIntervals(device)).toEqual([]);
});

test('collects 10 samples a second', async () => {
  const { getLiveState } = await openCollector();
  const initialCount = getLiveState().samples.timesS.length;

  await jest.advanceTimersByTimeAsync(10_000);

  expect(getLiveState().samples.timesS).toHaveLength(initialCount + 100);
});

test("stops the device's stream in the background, and keeps the samples as stale", async () => {
  const { manager, device, getLiveState } = await openCollector();
  const { samples } = getLiveState();

  manager.setForeground(false);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(listRequestedIntervals(device)).toEqual([100, 0]);
  expect(getLiveState()).toEqual({ samples, isStale: true, error: null });
});

test('continues after a gap on return from the background', async () => {
  const { manager, getLiveState } = await openCollector();
  manager.setForeground(false);
  await jest.advanceTimersByTimeAsync(30_000);

  manager.setForeground(true);
  await jest.advanceTimersByTimeAsync(2000);

  expect(countGaps(getLiveState())).toBe(1);
  expect(getLiveState().isStale).toBe(false);
});

test('is stale as soon as the link drops', async () => {
  const { link, getLiveState } = await openCollector();

  link.dropConnection();
  await jest.advanceTimersByTimeAsync(0);

  expect(getLiveState().isStale).toBe(true);
});

test('is stale after 3 s of silence, before the link is lost', async () => {
  const { device, getLiveState, getState } = await openCollector();

  device.setInRange(false);
  await jest.advanceTimersByTimeAsync(3100);

  expect([getLiveState().isStale, getState().link]).toEqual([true, 'connected']);
});

test("continues at the phone's time, after one gap, when the device has rebooted", async () => {
  const { device, getLiveState } = await openCollector();
  device.setPowered(false);
  await jest.advanceTimersByTimeAsync(6000);

  device.setPowered(true);
  await jest.advanceTimersByTimeAsync(20_000);

  const { timesS, timeOrigin } = getLiveState().samples;
  expect(Math.abs(Date.now() - timeOrigin.epochMs - 1000 * timesS.at(-1))).toBeLessThan(600);
  expect(countGaps(getLiveState())).toBe(1);
});

test('requests the stream again when it ends while the link is up', async () => {
  const { session, getLiveState } = await openCollector();
  void session.client.setLiveInterval(0);

  await jest.advanceTimersByTimeAsync(5000);

  expect([countGaps(getLiveState()), getLiveState().isStale]).toEqual([1, false]);
});

test('keeps the stream when the response to an earlier stop of it is lost', async () => {
  const { manager, faults, device } = await openCollector();
  faults.loseNextResponse('setLive');
  manager.setForeground(false);
  await jest.advanceTimersByTimeAsync(300);

  manager.setForeground(true);
  await jest.advanceTimersByTimeAsync(3000);

  expect(listRequestedIntervals(device).at(-1)).toBe(100);
});

test('is stale 3 s after the last sample, although the device confirms the stream later', async () => {
  const { session, collector, getLiveState } = await openCollector();
  jest.spyOn(session.client.liveSamples, 'emit').mockImplementation(() => {});
  await jest.advanceTimersByTimeAsync(2000);

  void collector.requestStream();
  await jest.advanceTimersByTimeAsync(1100);

  expect(getLiveState().isStale).toBe(true);
});

test('publishes a refusal', async () => {
  const { session, device } = await connectSession();
  const collector = new LiveCollector(session);
  device.refuseNextRequest('setLive', 'unknown_command');

  collector.open();
  await jest.advanceTimersByTimeAsync(1000);

  expect(collector.store.getState().error).toMatchObject({ reason: 'unknown_command' });
});

test('leaves no timer after the session closes', async () => {
  const { manager, stopCollector } = await openCollector();

  stopCollector();
  manager.closeSession();
  await jest.advanceTimersByTimeAsync(1000);

  expect(jest.getTimerCount()).toBe(0);
});
