import { DEFAULT_PASSWORD } from '../../../dev/simulator/deviceConfig';
import { advanceUntilSettled, connectSession } from '../../../test/helpers/connectSession';
import { Transfer } from '../transfer/transfer';
import { Logger } from './logger';
import { getLoggerDisabledReason, RECORDING_REASON, STALE_REASON } from './loggerAvailability';
import { computeMemoryDurationS, getSavedFileIds } from './loggerState';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** The device is idle, and holds 720 of 10,000 records at an interval of 60 s. */
async function watchLogger(options = {}) {
  const connection = await connectSession(options);
  await advanceUntilSettled(connection.session.authenticate(DEFAULT_PASSWORD));
  const logger = new Logger(connection.session, new Transfer());
  logger.watch();
  await jest.advanceTimersByTimeAsync(1000);
  const countRequests = (name) => connection.device.requests.filter(({ command }) => command === name).length;
  return { ...connection, logger, getLoggerState: logger.store.getState, countRequests };
}

describe('parameters', () => {
  const EDITS = { intervalS: 10, channels: ['currents'], stopMode: 'full' };

  test('are written and read back', async () => {
    const { logger, getLoggerState } = await watchLogger();
    logger.editParameters(EDITS);

    expect(await advanceUntilSettled(logger.writeEdits())).toBe('confirmed');
    expect(getLoggerState().config).toMatchObject(EDITS);
    expect(getLoggerState().edits).toEqual({});
  });

  test('are not pending when they equal the device’s', async () => {
    const { logger, getLoggerState } = await watchLogger();

    logger.editParameters({ intervalS: 60, channels: ['powers', 'currents', 'voltages'] });

    expect(getLoggerState().edits).toEqual({});
  });

  test('stay pending through a link loss', async () => {
    const { logger, link, getLoggerState } = await watchLogger();
    logger.editParameters(EDITS);

    link.dropConnection();
    await jest.advanceTimersByTimeAsync(6000);

    expect(getLoggerState()).toMatchObject({ isCurrent: true, edits: EDITS });
  });

  test('are written before a recording starts', async () => {
    const { logger, getLoggerState } = await watchLogger();
    logger.editParameters(EDITS);

    await advanceUntilSettled(logger.startRecording());

    expect(getLoggerState().config).toMatchObject({ ...EDITS, state: 'recording' });
  });

  test('prevent the start, and the erase, when the device does not take them', async () => {
    const { logger, faults, countRequests } = await watchLogger();
    logger.editParameters(EDITS);
    faults.loseNextRequest('setLogging');

    expect(await advanceUntilSettled(logger.startRecording())).toBe('not_applied');
    expect(countRequests('startLogging')).toBe(0);
  });

  async function dropLinkDuringWrite() {
    const fixture = await watchLogger();
    fixture.logger.editParameters(EDITS);
    fixture.device.requestReceived.subscribe(({ command }) => {
      if (command === 'setLogging') setTimeout(() => fixture.link.dropConnection(), 0);
    });
    return fixture;
  }

  test('have an unknown outcome when the link drops before the read-back', async () => {
    const { logger } = await dropLinkDuringWrite();

    expect(await advanceUntilSettled(logger.writeEdits())).toBe('unknown');
  });

  test('prevent the start while their outcome is unknown', async () => {
    const { logger, countRequests } = await dropLinkDuringWrite();

    await expect(advanceUntilSettled(logger.startRecording())).rejects.toMatchObject({ code: 'no_response' });
    expect(countRequests('startLogging')).toBe(0);
  });

  test('need a channel', async () => {
    const { logger, getLoggerState } = await watchLogger();

    logger.editParameters({ channels: [] });

    expect(getLoggerDisabledReason(getLoggerState(), 'start', false)).toBe('Switch on at least one channel');
  });

  test('cannot be written while another operator records', async () => {
    const { logger, device, getLoggerState } = await watchLogger();
    logger.editParameters(EDITS);

    device.startLogging();
    await jest.advanceTimersByTimeAsync(2000);

    expect(getLoggerDisabledReason(getLoggerState(), 'write', false)).toBe(RECORDING_REASON);
  });
});

describe('memory duration', () => {
  test('covers the whole memory at the edited interval while idle', async () => {
    const { logger, getLoggerState } = await watchLogger();

    logger.editParameters({ intervalS: 10 });

    expect(computeMemoryDurationS(getLoggerState())).toBe(10_000 * 10);
  });

  test('covers the free memory while recording', async () => {
    const { logger, getLoggerState } = await watchLogger();
    await advanceUntilSettled(logger.startRecording());

    await jest.advanceTimersByTimeAsync(65_000);

    expect(computeMemoryDurationS(getLoggerState())).toBe(9998 * 60);
  });

  test('is unknown while the link is lost', async () => {
    const { link, getLoggerState } = await watchLogger();

    link.dropConnection();

    expect(computeMemoryDurationS(getLoggerState())).toBeNull();
  });
});

describe('a start with no response', () => {
  test('is confirmed by the state, and is not resent', async () => {
    const { logger, faults, countRequests } = await watchLogger();
    faults.loseNextResponse('startLogging');

    expect(await advanceUntilSettled(logger.startRecording())).toBe('confirmed');
    expect(countRequests('startLogging')).toBe(1);
  });

  test('is reported as not applied when the device stays idle', async () => {
    const { logger, faults, device } = await watchLogger();
    faults.loseNextRequest('startLogging');

    expect(await advanceUntilSettled(logger.startRecording())).toBe('not_applied');
    expect(device.getLoggerRecords()).toHaveLength(720);
  });

  async function dropLinkDuringStart() {
    const fixture = await watchLogger();
    fixture.device.requestReceived.subscribe(({ command }) => {
      if (command === 'startLogging') setTimeout(() => fixture.link.dropConnection(), 0);
    });
    return { ...fixture, outcome: await advanceUntilSettled(fixture.logger.startRecording()) };
  }

  test('is unknown, and disables Start, when the link drops', async () => {
    const { outcome, getLoggerState } = await dropLinkDuringStart();

    expect(outcome).toBe('unknown');
    expect(getLoggerDisabledReason(getLoggerState(), 'start', false)).toBe(STALE_REASON);
  });

  test('is settled after the reconnect', async () => {
    const { getLoggerState, countRequests } = await dropLinkDuringStart();

    await jest.advanceTimersByTimeAsync(6000);

    expect(getLoggerState()).toMatchObject({ isOutcomeUnknown: false, config: { state: 'recording' } });
    expect(countRequests('startLogging')).toBe(1);
  });
});

describe('a download', () => {
  async function interruptDownload(fixture, interrupt) {
    const result = fixture.logger.downloadRecording();
    await jest.advanceTimersByTimeAsync(2000);
    await interrupt();
    return advanceUntilSettled(result);
  }

  test('equals the device’s recording after a link loss', async () => {
    const fixture = await watchLogger();

    const {
      recordings: [recording],
      isPartial,
    } = await interruptDownload(fixture, () => fixture.link.dropConnection());

    const expectedCurrents = fixture.device.getLoggerRecords().map(({ values }) => expect.closeTo(values.iA, 1));
    expect([...recording.channels[0].values]).toEqual(expectedCurrents);
    expect(isPartial).toBe(false);
  });

  test('is partial, with no record of the new recording, after an erase', async () => {
    const fixture = await watchLogger();
    const lastRecordS = fixture.device.getLoggerRecords().at(-1).atS;

    const {
      recordings: [recording],
      isPartial,
    } = await interruptDownload(fixture, () => {
      fixture.link.dropConnection();
      fixture.device.startLogging();
    });

    expect(isPartial).toBe(true);
    expect(recording.timeOrigin.epochMs / 1000 + recording.timesS.at(-1)).toBeLessThan(lastRecordS);
  });

  test('has a gap where the device overwrote records meanwhile', async () => {
    const fixture = await watchLogger({ device: { loggerCapacity: 300, loggerRecordCount: 0 } });
    fixture.logger.editParameters({ intervalS: 1 });
    await advanceUntilSettled(fixture.logger.startRecording());
    const spendInBackground = async (durationMs) => {
      fixture.manager.setForeground(false);
      await jest.advanceTimersByTimeAsync(durationMs);
      fixture.manager.setForeground(true);
    };
    await spendInBackground(300_000);

    const {
      recordings: [recording],
      isPartial,
    } = await interruptDownload(fixture, () => spendInBackground(200_000));

    expect(recording.channels[0].values.filter(Number.isNaN)).toHaveLength(1);
    expect(isPartial).toBe(false);
  });

  test('leaves nothing to save after Cancel', async () => {
    const fixture = await watchLogger();

    await interruptDownload(fixture, () => fixture.logger.transfer.cancel());

    expect(fixture.getLoggerState().unsavedDownload).toBeNull();
  });

  test('counts as saved only until the device holds another recording', async () => {
    const { logger, getLoggerState } = await watchLogger({ preset: 'fast' });
    await advanceUntilSettled(logger.downloadRecording());
    logger.markSaved('file-1');
    expect(getSavedFileIds(getLoggerState())).toEqual(['file-1']);

    await advanceUntilSettled(logger.startRecording());
    await advanceUntilSettled(logger.stopRecording());
    await jest.advanceTimersByTimeAsync(3000);

    expect(getSavedFileIds(getLoggerState())).toBeNull();
  });
});

describe.each([
  ['in the background', ({ manager }) => manager.setForeground(false)],
  ['after the reconnects have failed', ({ adapter }) => adapter.setState('off')],
])('%s', (_, suspendSession) => {
  async function watchSuspendedSession() {
    const fixture = await watchLogger();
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
