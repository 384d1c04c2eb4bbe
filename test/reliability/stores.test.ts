import fc from 'fast-check';

import { DeviceClient } from '@/protocol/deviceClient';
import { RequestQueue } from '@/protocol/requestQueue';
import { Session } from '@/session/session';
import { StatusPoller } from '@/session/statusPoller';
import { SavedFiles } from '@/storage/savedFiles';

import { openMemoryDatabase } from '../../dev/storage/memoryDatabase';
import { advanceTime, injectFault, PASSWORDS, performAction, requestOperation } from './commands';
import { FULL_SEQUENCE, FULL_SEQUENCE_RESULT } from './fullSequence';
import { runSequence } from './sequence';
import { createSequenceProperty } from './sequenceProperty';
import { createStoreDriver } from './storeDriver';

const SEQUENCE_COUNT = 30;

async function runOnStores(options, commands) {
  const database = await openMemoryDatabase();
  return runSequence((simulatorOptions) => createStoreDriver(simulatorOptions, database), options, commands);
}

test('the stores perform every operation of the model', async () => {
  expect(await runOnStores({ preset: 'fast' }, FULL_SEQUENCE)).toEqual(FULL_SEQUENCE_RESULT);
});

test('random actions, faults and backgrounding violate no invariant in the stores', async () => {
  await fc.assert(createSequenceProperty(runOnStores), { numRuns: SEQUENCE_COUNT });
});

describe('the invariants detect', () => {
  const STOPPED_DEVICE = { device: { initialState: 'stopped', commandsRequirePassword: false } };

  afterEach(() => jest.restoreAllMocks());

  test('a command that is resent', async () => {
    const { sendControlCommand } = DeviceClient.prototype;
    jest.spyOn(DeviceClient.prototype, 'sendControlCommand').mockImplementation(function (command) {
      return sendControlCommand.call(this, command).catch(() => sendControlCommand.call(this, command));
    });
    const commands = [injectFault('lost_control_response', 0), requestOperation('block'), advanceTime(3000)];

    await expect(runOnStores({}, commands)).rejects.toThrow('block reached the device unconfirmed, or twice');
  });

  test('a Start after a later Stop', async () => {
    jest.spyOn(RequestQueue.prototype, 'discardUnsentStarts').mockImplementation(() => {});
    const commands = [performAction('openLiveGraph'), requestOperation('start'), requestOperation('stop')];

    await expect(runOnStores(STOPPED_DEVICE, [...commands, advanceTime(1000)])).rejects.toThrow('after a later Stop');
  });

  test('a stale status', async () => {
    const { start } = StatusPoller.prototype;
    jest.spyOn(StatusPoller.prototype, 'start').mockImplementation(function () {
      this.options.onStale = () => {};
      start.call(this);
    });

    await expect(runOnStores({}, [injectFault('out_of_range', 4000), advanceTime(4000)])).rejects.toThrow('is stale');
  });

  test('the password in a database row', async () => {
    const { save } = SavedFiles.prototype;
    jest.spyOn(SavedFiles.prototype, 'save').mockImplementation(function (file) {
      return save.call(this, { ...file, deviceName: PASSWORDS.right });
    });

    await expect(runOnStores({}, [performAction('saveFile', 'status')])).rejects.toThrow('is in the database');
  });

  test('the password in a file', async () => {
    const options = { device: { firmware: PASSWORDS.wrong } };

    await expect(runOnStores(options, [performAction('saveFile', 'status')])).rejects.toThrow(/is in .*\.csv/);
  });

  test('the password in the console', async () => {
    jest.spyOn(console, 'log').mockImplementation(() => {});
    jest
      .spyOn(DeviceClient.prototype, 'authenticate')
      .mockImplementation(async (password) => console.log({ password }));

    await expect(runOnStores({}, [requestOperation('write_settings')])).rejects.toThrow('is in the console');
  });

  test('an unhandled rejection', async () => {
    jest.spyOn(Session.prototype, 'reconnect').mockImplementation(() => void Promise.reject(new Error('injected')));

    await expect(runOnStores({}, [performAction('reconnect')])).rejects.toThrow(
      'unhandled rejections: Error: injected',
    );
  });

  test('a timer that outlives the session', async () => {
    jest.spyOn(StatusPoller.prototype, 'stop').mockImplementation(() => {});

    await expect(runOnStores({}, [])).rejects.toThrow(/\+ +timerCount/);
  });

  test('a subscription that outlives the session', async () => {
    jest.spyOn(DeviceClient.prototype, 'close').mockImplementation(() => {});

    await expect(runOnStores({}, [])).rejects.toThrow(/\+ +linkListenerCount/);
  });
});
