import { readFileSync } from 'node:fs';

import { createPasswordAttemptStore } from '@/storage/passwordAttempts';

import { openMemoryDatabase } from '../../dev/storage/memoryDatabase';
import { PasswordLock } from './passwordLock';

const SERIAL = '240117';
const DAY_MS = 86_400_000;

let database;

beforeEach(async () => {
  database = await openMemoryDatabase();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

/** Each call stands for a new start of the app. */
const openLock = (serial = SERIAL) => new PasswordLock(serial, createPasswordAttemptStore(database, jest.fn()));

function recordFailures(failureCount) {
  const lock = openLock();
  for (let index = 0; index < failureCount; index++) lock.recordFailure();
  return lock;
}

test('keeps the remaining time of a lock after a restart', () => {
  recordFailures(3);

  jest.advanceTimersByTime(10_000);

  expect(openLock().getRemainingLockS()).toBe(20);
});

test('keeps the count of failures after a restart', () => {
  recordFailures(2);

  expect(openLock().getRemainingAttemptCount()).toBe(1);
});

test('forgets the failures that precede a success', () => {
  recordFailures(2).recordSuccess();

  expect(openLock().getRemainingAttemptCount()).toBe(3);
});

test('does not lock another serial number', () => {
  recordFailures(3);

  expect(openLock('240118').getRemainingLockS()).toBe(0);
});

test('ignores a change of the clock while the app runs', () => {
  const lock = recordFailures(3);

  jest.setSystemTime(Date.now() + DAY_MS);

  expect(lock.getRemainingLockS()).toBe(30);
});

test('locks for at most 30 s after a restart when the clock was set back', () => {
  recordFailures(3);

  jest.setSystemTime(Date.now() - DAY_MS);

  expect(openLock().getRemainingLockS()).toBe(30);
});

test('locks when the database refuses the write, and reports the failure', () => {
  const onWriteError = jest.fn();
  const lock = new PasswordLock(SERIAL, createPasswordAttemptStore(database, onWriteError));
  database.run('PRAGMA query_only = ON');

  for (let index = 0; index < 3; index++) lock.recordFailure();

  expect(lock.getRemainingLockS()).toBe(30);
  expect(onWriteError).toHaveBeenCalled();
});

test('stores a lock in a database that version 1.0 wrote', async () => {
  database = await openMemoryDatabase(readFileSync('test/fixtures/database/version-1.0.db'));

  recordFailures(3);

  expect(openLock().getRemainingLockS()).toBe(30);
});
