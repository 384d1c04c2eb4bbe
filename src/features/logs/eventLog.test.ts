import fc from 'fast-check';

import { PayloadReader } from '@/protocol/payloadReader';

import { advanceUntilSettled, connectSession } from '../../../test/helpers/connectSession';
import { Transfer } from '../transfer/transfer';
import { EventLog } from './eventLog';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function createEventLog(options = {}) {
  const connection = await connectSession(options);
  const eventLog = new EventLog(connection.session, new Transfer());
  return { ...connection, eventLog, getLogState: eventLog.store.getState };
}

async function loadEventLog(options = {}) {
  const fixture = await createEventLog(options);
  await advanceUntilSettled(fixture.eventLog.loadCompleteLog());
  return fixture;
}

const getIndexes = (events) => events.map(({ index }) => index);
const getDeviceIndexes = (device) => getIndexes(device.getEvents()).reverse();

function addSettingEvents(device, count) {
  for (let index = 0; index < count; index++) device.setSetting('ratedCurrent', device.getSetting('ratedCurrent') ^ 1);
}

function getRequestedIndexes(requests) {
  return requests
    .filter(({ command }) => command === 'readRecords')
    .map(({ payload }) => new PayloadReader(payload.subarray(4)).readU32());
}

test('loads every event, newest first', async () => {
  const { eventLog, device } = await createEventLog();

  const events = await advanceUntilSettled(eventLog.loadCompleteLog());

  expect(getIndexes(events)).toEqual(getDeviceIndexes(device));
});

test('loads an empty log', async () => {
  const { getLogState } = await loadEventLog({ device: { eventCount: 0, tripRecordCount: 0 } });

  expect(getLogState()).toMatchObject({ events: [], missingCount: 0, overwrittenCount: 0 });
});

test('has the newest of 10,000 events within 2 s on the slow link, marked as incomplete', async () => {
  const { eventLog, getLogState } = await createEventLog({ preset: 'slow', device: { eventCount: 10_000 } });

  eventLog.watch();
  await jest.advanceTimersByTimeAsync(2000);

  expect(getLogState().events[0].index).toBe(9999);
  expect(getLogState().missingCount).toBeGreaterThan(9000);
});

test('joins a running download', async () => {
  const { eventLog } = await createEventLog();

  expect(eventLog.loadCompleteLog()).toBe(eventLog.loadCompleteLog());
});

describe('after Cancel', () => {
  async function cancelDownload() {
    const fixture = await createEventLog({ device: { eventCount: 500 } });
    fixture.eventLog.watch();
    const result = fixture.eventLog.loadCompleteLog();
    await jest.advanceTimersByTimeAsync(4000);
    fixture.eventLog.transfer.cancel();
    return { ...fixture, result: await result, loadedEvents: fixture.getLogState().events };
  }

  test('keeps the loaded events, and does not give them as the complete log', async () => {
    const { result, loadedEvents, getLogState } = await cancelDownload();

    expect(result).toBeNull();
    expect(loadedEvents.length).toBeGreaterThan(100);
    expect(getLogState().missingCount).toBe(500 - loadedEvents.length);
  });

  test('follows new events without resuming the download', async () => {
    const { device, loadedEvents, getLogState } = await cancelDownload();

    addSettingEvents(device, 1);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getIndexes(getLogState().events)).toEqual([500, ...getIndexes(loadedEvents)]);
  });

  test('continues without reading the loaded events again', async () => {
    const { eventLog, device, loadedEvents } = await cancelDownload();
    const requestCount = device.requests.length;

    const events = await advanceUntilSettled(eventLog.loadCompleteLog());

    const requestedIndexes = getRequestedIndexes(device.requests.slice(requestCount));
    expect(getIndexes(loadedEvents).filter((index) => requestedIndexes.includes(index))).toEqual([]);
    expect(getIndexes(events)).toEqual(getDeviceIndexes(device));
  });
});

describe('new events', () => {
  test('are the only ones that a refresh asks for', async () => {
    const { eventLog, device, getLogState } = await loadEventLog();
    const requestCount = device.requests.length;
    addSettingEvents(device, 30);

    eventLog.watch();
    await jest.advanceTimersByTimeAsync(2500);

    expect(Math.min(...getRequestedIndexes(device.requests.slice(requestCount)))).toBe(120);
    expect(getIndexes(getLogState().events)).toEqual(getDeviceIndexes(device));
  });

  test('arrive with the change of state, even during a download', async () => {
    const { eventLog, device, getLogState } = await createEventLog({ device: { eventCount: 10_000 } });
    eventLog.watch();
    await jest.advanceTimersByTimeAsync(12_000);

    device.executeControl('stop');
    await jest.advanceTimersByTimeAsync(1800);

    expect(getLogState().events[0]).toMatchObject({ kind: 'command', action: 'stop' });
  });

  test('are not requested once the screen stops watching', async () => {
    const { eventLog, device } = await loadEventLog();
    eventLog.watch()();
    await jest.advanceTimersByTimeAsync(1000);
    const requestCount = device.requests.length;

    device.executeControl('stop');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getRequestedIndexes(device.requests.slice(requestCount))).toEqual([]);
  });

  test('are reported as unchecked when the refresh fails', async () => {
    const { eventLog, device, getLogState } = await loadEventLog();
    device.refuseNextRequest('readRecords', 'unknown_command');

    eventLog.watch();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getLogState().hasRefreshFailed).toBe(true);
  });
});

describe('overwritten events', () => {
  test('are counted before the oldest event', async () => {
    const { getLogState } = await loadEventLog({ device: { firstEventIndex: 40 } });

    expect(getLogState()).toMatchObject({ overwrittenCount: 40, missingCount: 0 });
  });

  test('are counted between two reads', async () => {
    const { eventLog, device, getLogState } = await loadEventLog({ preset: 'fast' });
    // The simulator keeps 2,000 new events.
    addSettingEvents(device, 2025);

    const events = await advanceUntilSettled(eventLog.loadCompleteLog());

    expect(events).toHaveLength(2120);
    expect(getLogState().overwrittenCount).toBe(25);
  });
});

test('equals the device’s table under loss, corruption, disconnects, Cancel and new events', async () => {
  const actions = {
    dropLink: ({ link }) => link.dropConnection(),
    corruptFrames: ({ faults }) => faults.corruptNextFrames(2),
    loseResponse: ({ faults }) => faults.loseNextResponse('readRecords'),
    addEvents: ({ device }) => addSettingEvents(device, 10),
    cancel: ({ eventLog }) => eventLog.transfer.cancel(),
    resume: ({ eventLog }) => void eventLog.loadCompleteLog(),
  };
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(actions)), fc.nat(2500)), { maxLength: 8 });

  await fc.assert(
    fc.asyncProperty(steps, async (steps) => {
      const fixture = await createEventLog({ device: { eventCount: 200 } });
      const stopWatching = fixture.eventLog.watch();
      for (const [action, delayMs] of steps) {
        actions[action](fixture);
        await jest.advanceTimersByTimeAsync(delayMs);
      }
      await jest.advanceTimersByTimeAsync(1000);

      const events = await advanceUntilSettled(fixture.eventLog.loadCompleteLog());

      expect(getIndexes(events)).toEqual(getDeviceIndexes(fixture.device));
      stopWatching();
      fixture.manager.closeSession();
    }),
    { numRuns: 40 },
  );
});

describe.each([
  ['in the background', ({ manager }) => manager.setForeground(false)],
  ['after the reconnects have failed', ({ adapter }) => adapter.setState('off')],
])('%s', (_, suspendSession) => {
  async function watchSuspendedSession() {
    const fixture = await loadEventLog();
    fixture.eventLog.watch();
    suspendSession(fixture);
    await jest.advanceTimersByTimeAsync(10_000);
    return fixture;
  }

  test('sends no request', async () => {
    const { device } = await watchSuspendedSession();
    const requestCount = device.requests.length;

    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.requests).toHaveLength(requestCount);
  });

  test('runs no timer', async () => {
    await watchSuspendedSession();

    expect(jest.getTimerCount()).toBe(0);
  });
});

test('follows new events again after a return from the background', async () => {
  const { eventLog, manager, device, getLogState } = await loadEventLog();
  eventLog.watch();
  manager.setForeground(false);
  manager.setForeground(true);
  await jest.advanceTimersByTimeAsync(1000);

  addSettingEvents(device, 1);
  await jest.advanceTimersByTimeAsync(4000);

  expect(getIndexes(getLogState().events)).toEqual(getDeviceIndexes(device));
});
