import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import assert from 'node:assert/strict';

import type { DeviceOptions } from '../../dev/simulator/deviceConfig';
import type { SimulatorOptions } from '../../dev/simulator/simulator';
import { advanceTime, connectDevice, PASSWORDS, type Command } from './commands';
import type { Driver } from './driver';
import { SERIAL } from './faults';
import { Harness } from './harness';
import { monitorProcess } from './processMonitor';

export type CreateDriver = (options: SimulatorOptions) => Promise<Driver>;

/** Small tables let a download finish within a sequence. */
const DEVICE_OPTIONS: DeviceOptions = {
  serial: SERIAL,
  password: PASSWORDS.right,
  eventCount: 24,
  tripRecordCount: 2,
  tripSampleCount: 150,
  loggerRecordCount: 60,
};

function dumpRows(database: Driver['database']) {
  const tables = database.values<[string]>(sql`select name from sqlite_master where type = 'table'`);
  return JSON.stringify(tables.map(([name]) => database.values(sql`select * from ${sql.identifier(name)}`)));
}

function assertNoPassword({ database, fileStorage }: Driver, consoleLines: string[]) {
  const contents = [
    ['the console', consoleLines.join('\n')],
    ...fileStorage.files,
    ['the database', dumpRows(database)],
  ];
  for (const [location, content] of contents) {
    for (const password of Object.values(PASSWORDS)) {
      assert(!Buffer.from(content).includes(password), `the password is in ${location}`);
    }
  }
}

/** Connects a new app, runs `commands` and leaves the device. Rejects when an invariant is violated. */
export async function runSequence(createDriver: CreateDriver, options: SimulatorOptions, commands: Iterable<Command>) {
  const driver = await createDriver({ ...options, devices: [DEVICE_OPTIONS] });
  const harness = new Harness(driver);
  const processMonitor = monitorProcess();
  try {
    const setup = () => ({ model: { isDeviceOpen: false }, real: harness });
    await fc.asyncModelRun(setup, [connectDevice(10_000), advanceTime(1500), ...commands]);
    await harness.leaveDevice();
    harness.requests.assertNoViolation();
    assertNoPassword(driver, processMonitor.consoleLines);
  } finally {
    driver.dispose();
    await processMonitor.stop();
  }
  assert.deepEqual(processMonitor.rejections, [], `unhandled rejections: ${processMonitor.rejections.join('\n')}`);
  return { requestNames: harness.requests.receivedNames, fileCount: driver.fileStorage.files.size };
}
