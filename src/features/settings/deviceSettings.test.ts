import fc from 'fast-check';

import { SETTING_CODES } from '@/domain/settings/catalogue';
import { compareSettings, createApplyPlan } from '@/domain/settings/comparison';
import { findSetting } from '@/domain/settings/settingRecord';
import { parseFile } from '@/formats/parseFile';
import { serializeFile } from '@/formats/serializeFile';

import { DEFAULT_PASSWORD } from '../../../dev/simulator/deviceConfig';
import { advanceUntilSettled, connectSession } from '../../../test/helpers/connectSession';
import { getSettingsWriteDisabledReason } from './describeProblems';
import { DeviceSettings } from './deviceSettings';
import { getConfirmedSettings, getRatedCurrentA, getSettingParams } from './settingsState';

const READ_TIME_MS = 1500;
const RECONNECT_TIME_MS = 6000;
const NO_HISTORY = { eventCount: 0, tripRecordCount: 0, loggerRecordCount: 0 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function connectSettings(deviceOptions = {}) {
  const connection = await connectSession({ device: { ...NO_HISTORY, ...deviceOptions } });
  const deviceSettings = new DeviceSettings(connection.session);
  deviceSettings.start();
  await advanceUntilSettled(connection.session.authenticate(DEFAULT_PASSWORD));
  await jest.advanceTimersByTimeAsync(READ_TIME_MS);
  const { getState } = deviceSettings.store;
  return {
    ...connection,
    deviceSettings,
    getState,
    getParam: (name) => findSetting(getSettingParams(getState()), SETTING_CODES[name]),
    editValues: (valuesByName) =>
      deviceSettings.setPendingValues(
        Object.entries(valuesByName).map(([name, value]) => ({ code: SETTING_CODES[name], value })),
      ),
    writeAndReadBack: async () => {
      await advanceUntilSettled(deviceSettings.writePendingValues());
      await jest.advanceTimersByTimeAsync(READ_TIME_MS);
    },
  };
}

function countRequests(device, command) {
  return device.requests.filter((request) => request.command === command).length;
}

describe('reading', () => {
  test('reads the settings once on connect', async () => {
    const { device, getState } = await connectSettings();

    await jest.advanceTimersByTimeAsync(5000);

    expect(getConfirmedSettings(getState()).settings).toEqual(device.getSettings());
    expect(countRequests(device, 'readRecords')).toBe(1);
  });

  test('reads the settings again after a reconnect, and keeps the pending edits', async () => {
    const { device, link, getState, getParam, editValues } = await connectSettings();
    editValues({ dryRunDelay: 5 });

    link.dropConnection();
    device.setSetting('ratedCurrent', 155);
    await jest.advanceTimersByTimeAsync(RECONNECT_TIME_MS);

    expect(getRatedCurrentA(getState())).toBe(15.5);
    expect(getParam('dryRunDelay').pendingValue).toBe(5);
  });

  test('reads the settings again after a return to the foreground', async () => {
    const { device, manager, getState } = await connectSettings();
    manager.setForeground(false);
    device.setSetting('ratedCurrent', 160);

    manager.setForeground(true);
    await jest.advanceTimersByTimeAsync(READ_TIME_MS);

    expect(getRatedCurrentA(getState())).toBe(16);
  });

  test('has no rated current for a device that lacks the setting', async () => {
    const { getState } = await connectSettings({ settings: { ratedCurrent: null } });

    expect(getRatedCurrentA(getState())).toBeNull();
  });

  test('keeps a pending edit out of the confirmed values', async () => {
    const { device, getState, editValues } = await connectSettings();

    editValues({ ratedCurrent: 145 });

    expect(getConfirmedSettings(getState()).settings).toEqual(device.getSettings());
    expect(getRatedCurrentA(getState())).toBe(14);
  });

  test.each([
    ['a narrower range', (record) => [{ ...record, max: 142 }], /^Rated current \(14.5\sA\) must be 1.0–14.2\sA\.$/],
    ['a missing setting', () => [], /^The device no longer has Rated current\./],
  ])('blocks a pending edit after a read reports %s', async (_title, changeRecord, expectedReason) => {
    const { device, session, deviceSettings, getState, editValues } = await connectSettings();
    const records = device.getSettings().flatMap((record) => (record.code === 1 ? changeRecord(record) : record));
    jest.spyOn(session.client, 'readSettings').mockResolvedValue(records);
    editValues({ ratedCurrent: 145 });

    await deviceSettings.refreshSettings();

    expect(getSettingsWriteDisabledReason(getState())).toMatch(expectedReason);
  });
});

describe('writing', () => {
  test('removes an edit that returns to the device value', async () => {
    const { getState, editValues } = await connectSettings();
    editValues({ ratedCurrent: 145 });

    editValues({ ratedCurrent: 140 });

    expect(getState().pendingValues.size).toBe(0);
  });

  test('sends nothing while two values contradict each other', async () => {
    const { device, deviceSettings, editValues } = await connectSettings();
    editValues({ jamCurrent: 70, shortCircuitCurrent: 60 });

    await expect(deviceSettings.writePendingValues()).rejects.toMatchObject({ code: 'not_sent' });

    expect(countRequests(device, 'writeSettings')).toBe(0);
  });

  test('flags only the value that the device clamped', async () => {
    const { device, getParam, editValues, writeAndReadBack } = await connectSettings();
    device.clampNextWrite('ratedCurrent', 142);
    editValues({ ratedCurrent: 145, dryRunDelay: 5 });

    await writeAndReadBack();

    expect(getParam('ratedCurrent')).toMatchObject({ value: 142, pendingValue: null, notAppliedValue: 145 });
    expect(getParam('dryRunDelay')).toMatchObject({ value: 5, pendingValue: null, notAppliedValue: null });
  });

  test('keeps the edits after a refusal', async () => {
    const { device, getParam, editValues, writeAndReadBack } = await connectSettings();
    device.refuseNextRequest('writeSettings', 'local_control_only');
    editValues({ ratedCurrent: 145 });

    await expect(writeAndReadBack()).rejects.toMatchObject({ reason: 'local_control_only' });

    expect(getParam('ratedCurrent')).toMatchObject({ value: 140, pendingValue: 145 });
  });

  test('confirms a write whose response was lost', async () => {
    const { faults, getParam, editValues, writeAndReadBack } = await connectSettings();
    faults.loseNextResponse('writeSettings');
    editValues({ ratedCurrent: 145 });

    await writeAndReadBack();

    expect(getParam('ratedCurrent')).toMatchObject({ value: 145, pendingValue: null, notAppliedValue: null });
  });

  test('keeps the edits of a write that never reached the device', async () => {
    const { faults, getParam, editValues, writeAndReadBack } = await connectSettings();
    faults.loseNextRequest('writeSettings');
    editValues({ ratedCurrent: 145 });

    await writeAndReadBack();

    expect(getParam('ratedCurrent')).toMatchObject({ value: 140, pendingValue: 145, notAppliedValue: 145 });
  });

  test('refuses a write while a read is running', async () => {
    const { deviceSettings, editValues } = await connectSettings();
    editValues({ ratedCurrent: 145 });
    void deviceSettings.refreshSettings();
    await jest.advanceTimersByTimeAsync(150);

    await expect(deviceSettings.writePendingValues()).rejects.toMatchObject({ code: 'not_sent' });
  });

  test('settles a write that restarts the radio', async () => {
    const { getParam, editValues, writeAndReadBack } = await connectSettings();
    editValues({ bluetoothLongRange: 1 });

    await writeAndReadBack();
    await jest.advanceTimersByTimeAsync(RECONNECT_TIME_MS);

    expect(getParam('bluetoothLongRange')).toMatchObject({ value: 1, pendingValue: null });
  });

  test('keeps the outcome unknown when the read-back fails', async () => {
    const { device, getState, getParam, editValues, writeAndReadBack } = await connectSettings();
    device.refuseNextRequest('readRecords', 'not_in_this_state');
    editValues({ ratedCurrent: 145 });

    await writeAndReadBack();

    expect(getState()).toMatchObject({ readError: { code: 'refused' }, activeWrite: { isInterrupted: true } });
    expect([getParam('ratedCurrent').value, getRatedCurrentA(getState())]).toEqual([null, null]);
  });

  test('reverts applied and clamped values to pending edits', async () => {
    const { device, deviceSettings, getParam, editValues, writeAndReadBack } = await connectSettings();
    device.clampNextWrite('ratedCurrent', 142);
    editValues({ ratedCurrent: 145, dryRunDelay: 5 });
    await writeAndReadBack();

    deviceSettings.revertLastWrite();

    expect([getParam('ratedCurrent').pendingValue, getParam('dryRunDelay').pendingValue]).toEqual([140, 20]);
  });

  test('never shows a value that the device does not hold, wherever the link drops during a write', async () => {
    const scenarios = fc.record({
      dropDelayMs: fc.nat(700),
      isSilent: fc.boolean(),
      isClamped: fc.boolean(),
      lostFrame: fc.constantFrom(null, 'loseNextRequest', 'loseNextResponse'),
    });
    const property = fc.asyncProperty(scenarios, async ({ dropDelayMs, isSilent, isClamped, lostFrame }) => {
      const { device, link, faults, manager, deviceSettings, getState, getParam, editValues } = await connectSettings();
      const wrongValues = [];
      const checkShownValues = () => {
        const shownValues = [...getSettingParams(getState()), ...(getConfirmedSettings(getState())?.settings ?? [])];
        const isWrong = ({ code, value }) => value !== null && value !== findSetting(device.getSettings(), code).value;
        wrongValues.push(...shownValues.filter(isWrong));
      };
      deviceSettings.store.subscribe(checkShownValues);
      if (isClamped) device.clampNextWrite('dryRunDelay', 6);
      if (lostFrame !== null) faults[lostFrame]('writeSettings');
      editValues({ ratedCurrent: 145, dryRunDelay: 5, tripClass: 20 });

      const write = deviceSettings.writePendingValues().catch((error) => expect(error.code).toBe('not_sent'));
      await jest.advanceTimersByTimeAsync(dropDelayMs);
      checkShownValues();
      if (isSilent) device.setInRange(false);
      else link.dropConnection();
      await jest.advanceTimersByTimeAsync(RECONNECT_TIME_MS);
      device.setInRange(true);
      await jest.advanceTimersByTimeAsync(2 * RECONNECT_TIME_MS);
      await write;
      manager.closeSession();

      expect(wrongValues).toEqual([]);
      expect(getConfirmedSettings(getState()).settings).toEqual(device.getSettings());
      expect(getParam('ratedCurrent').pendingValue).toBe(device.getSetting('ratedCurrent') === 145 ? null : 145);
      expect(countRequests(device, 'writeSettings')).toBeLessThanOrEqual(1);
    });

    await fc.assert(property, { numRuns: 50 });
  });
});

test('one file applied to five devices leaves five empty comparisons', async () => {
  const source = await connectSettings({ settings: { ratedCurrent: 145, tripClass: 20, dryRunProtection: 0 } });
  const bytes = await advanceUntilSettled(serializeFile(getConfirmedSettings(source.getState())));
  const { content } = await advanceUntilSettled(parseFile({ main: { extension: 'csv', bytes }, companion: null }, {}));
  const comparisons = [];

  for (let index = 1; index <= 5; index++) {
    const settings = { ratedCurrent: 100 + index, undervoltageLimit: 180 + index, jamDelay: 5 * index };
    const { device, deviceSettings, getState, writeAndReadBack } = await connectSettings({ settings });
    const plan = createApplyPlan(content.device.type, getState().snapshot.settings, content.settings);
    deviceSettings.setPendingValues(plan.shared.map(({ code, otherValue }) => ({ code, value: otherValue })));
    await writeAndReadBack();
    comparisons.push(compareSettings(content.device.type, device.getSettings(), content.settings));
  }

  expect(comparisons).toEqual([[], [], [], [], []]);
});
