import fc from 'fast-check';

import { DeviceError } from '@/domain/deviceError';

import { advanceUntilSettled, connectSession } from '../../test/helpers/connectSession';
import { captureOutcome } from '../../test/helpers/scriptedLink';
import { PayloadReader } from './payloadReader';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const getIndexes = (events) => events.map(({ index }) => index);

function getRequestedIndexes(device) {
  return device.requests
    .filter(({ command }) => command === 'readRecords')
    .map(({ payload }) => new PayloadReader(payload.subarray(4)).readU32());
}

test('reads a whole table with one request', async () => {
  const { session, device } = await connectSession();

  const { records } = await advanceUntilSettled(session.client.readEvents());

  expect(getIndexes(records)).toEqual(getIndexes(device.getEvents()));
  expect(getRequestedIndexes(device)).toEqual([0]);
});

test('reports the records that the device has overwritten', async () => {
  const { session } = await connectSession({ device: { firstEventIndex: 500 } });

  const { gaps } = await advanceUntilSettled(session.client.readEvents({ firstIndex: 200 }));

  expect(gaps).toEqual([{ firstIndex: 200, endIndex: 500 }]);
});

test('stops the device at endIndex', async () => {
  const { session, device } = await connectSession();

  const { records } = await advanceUntilSettled(session.client.readEvents({ firstIndex: 10, endIndex: 13 }));
  await advanceTime(200);

  expect(getIndexes(records)).toEqual([10, 11, 12]);
  expect(device.requests.map(({ command }) => command)).toContain('cancelRead');
});

test.each([
  ['a corrupt frame', ({ faults }) => faults.corruptNextFrames(2)],
  ['a link loss', ({ link }) => link.dropConnection()],
  ['a settings read', ({ session }) => session.client.readSettings()],
  [
    'backgrounding',
    ({ manager }) => {
      manager.setForeground(false);
      setTimeout(() => manager.setForeground(true), 20_000);
    },
  ],
])('resumes from the first missing record after %s', async (_, interrupt) => {
  const context = await connectSession();
  const outcome = context.session.client.readEvents();
  await advanceTime(1000);

  interrupt(context);
  const { records } = await advanceUntilSettled(outcome);

  expect(getIndexes(records)).toEqual(getIndexes(context.device.getEvents()));
  expect(getRequestedIndexes(context.device).at(-1)).toBeGreaterThan(0);
});

test('completes a settings read during a long download', async () => {
  const { session, device } = await connectSession({ device: { eventCount: 5000 } });
  captureOutcome(session.client.readEvents());
  await advanceTime(1000);
  const startMs = Date.now();

  expect(await advanceUntilSettled(session.client.readSettings())).toEqual(device.getSettings());
  expect(Date.now() - startMs).toBeLessThan(1000);
});

test('rejects a cancelled read', async () => {
  const { session } = await connectSession();
  const controller = new AbortController();
  const outcome = captureOutcome(session.client.readEvents({ signal: controller.signal }));
  await advanceTime(500);

  controller.abort();

  expect(await outcome).toMatchObject({ code: 'cancelled' });
});

test('rejects a read when the session closes', async () => {
  const { session, manager } = await connectSession();
  const outcome = captureOutcome(session.client.readEvents());
  await advanceTime(500);

  manager.closeSession();

  expect(await outcome).toMatchObject({ code: 'cancelled' });
});

test('fails a read that makes no progress', async () => {
  const { session, faults } = await connectSession();
  faults.corruptionRate = 1;

  expect(await advanceUntilSettled(captureOutcome(session.client.readEvents()))).toMatchObject({ code: 'no_response' });
});

test('rejects the read of an overwritten trip', async () => {
  const { session } = await connectSession();
  const outcome = captureOutcome(session.client.readTripRecord({ id: 60_000, sampleRateHz: 50, sampleCount: 3000 }));

  expect(await advanceUntilSettled(outcome)).toMatchObject({ code: 'refused', reason: 'no_such_record' });
});

test.each([
  ['the events', (client) => client.readEvents()],
  ['the logger records', (client) => client.readLoggerRecords()],
  ['the settings', (client) => client.readSettings()],
  ['the trip headers', (client) => client.readTripHeaders()],
  ['the samples of a trip', (client, tripHeader) => client.readTripRecord(tripHeader)],
])('gives all of %s or a clear error under random loss, corruption and disconnects', async (_, readTable) => {
  const rate = fc.integer({ min: 0, max: 30 }).map((percent) => percent / 100);
  const scenario = fc.record({
    seed: fc.nat(),
    preset: fc.constantFrom('slow', 'typical', 'fast'),
    lossRate: rate,
    corruptionRate: rate,
    dropTimesMs: fc.array(fc.nat(8000), { maxLength: 3 }),
  });
  let completedCount = 0;

  await fc.assert(
    fc.asyncProperty(scenario, async ({ seed, preset, lossRate, corruptionRate, dropTimesMs }) => {
      const device = { eventCount: 80, loggerRecordCount: 80, tripSampleCount: 100 };
      const { session, manager, faults, link } = await connectSession({ seed, preset, device });
      const [tripHeader] = await advanceUntilSettled(session.client.readTripHeaders());
      const expected = await advanceUntilSettled(readTable(session.client, tripHeader));
      Object.assign(faults, { lossRate, corruptionRate });
      for (const dropTimeMs of dropTimesMs) setTimeout(() => link.dropConnection(), dropTimeMs);
      setInterval(() => session.reconnect(), 5000);

      const outcome = await advanceUntilSettled(captureOutcome(readTable(session.client, tripHeader)));
      manager.closeSession();
      jest.clearAllTimers();

      if (!(outcome instanceof DeviceError)) completedCount++;
      expect(outcome).toEqual(
        outcome instanceof DeviceError ? expect.objectContaining({ code: 'no_response' }) : expected,
      );
    }),
    { numRuns: 20 },
  );

  expect(completedCount).toBeGreaterThanOrEqual(15);
});
