import { advanceUntilSettled, connectSession } from '../../../test/helpers/connectSession';
import { Transfer } from './transfer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** 720 logger records take 13.7 s on the typical link. */
async function startDownload() {
  const connection = await connectSession();
  const transfer = new Transfer();
  const download = () => transfer.run((options) => connection.session.client.readLoggerRecords(options));
  return { ...connection, transfer, download, result: download() };
}

test('estimates the remaining time within 10%', async () => {
  const { transfer, result } = await startDownload();
  await jest.advanceTimersByTimeAsync(4000);
  const { remainingS } = transfer.store.getState();
  const estimatedAtMs = Date.now();

  await advanceUntilSettled(result);

  expect(Math.abs((1000 * remainingS) / (Date.now() - estimatedAtMs) - 1)).toBeLessThan(0.1);
});

test('leaves a pause out of the remaining time', async () => {
  const { transfer, manager } = await startDownload();
  await jest.advanceTimersByTimeAsync(4000);
  manager.setForeground(false);
  await jest.advanceTimersByTimeAsync(10_000);

  manager.setForeground(true);
  await jest.advanceTimersByTimeAsync(3000);

  expect(transfer.store.getState().remainingS).toBeLessThan(9);
});

test('gives no result after Cancel', async () => {
  const { transfer, result } = await startDownload();
  await jest.advanceTimersByTimeAsync(1000);

  transfer.cancel();

  expect(await result).toBeNull();
  expect(transfer.store.getState()).toEqual({ status: 'cancelled' });
});

test('reports a failure', async () => {
  const { transfer, device, result } = await startDownload();
  device.refuseNextRequest('readRecords', 'no_such_record');

  expect(await advanceUntilSettled(result)).toBeNull();
  expect(transfer.store.getState()).toMatchObject({ status: 'failed', error: { reason: 'no_such_record' } });
});

test('replaces a running download with a new one', async () => {
  const { transfer, download, result } = await startDownload();

  void download();

  expect(await result).toBeNull();
  expect(transfer.store.getState().status).toBe('running');
});
