import { advanceTime, recordAdapterStates, recordEvents, startConnect, trackOutcome } from '../linkTestHelpers';
import { createBleFixture, testOnAndroid, testOnIos } from './createBleFixture';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const REQUEST_ENABLE = 'android.bluetooth.adapter.action.REQUEST_ENABLE';

describe('adapter state', () => {
  test('creates no native client until Bluetooth is used', async () => {
    const { link, native } = createBleFixture();

    recordEvents(link);
    await link.disconnect();

    expect(native.module.createClient).not.toHaveBeenCalled();
  });

  test.each([
    ['Unknown', 'unknown'],
    ['Resetting', 'unknown'],
    ['PoweredOn', 'on'],
    ['PoweredOff', 'off'],
    ['Unauthorized', 'unauthorized'],
    ['Unsupported', 'unsupported'],
  ])('reports the native state %s as %s', async (nativeState, expectedState) => {
    const { link, native } = createBleFixture();
    native.setState(nativeState);

    const states = recordAdapterStates(link);
    await advanceTime(0);

    expect(states.at(-1)).toBe(expectedState);
  });

  test('never reports off while the adapter starts up', async () => {
    const { link, native } = createBleFixture();
    native.setState('Unknown');
    const states = recordAdapterStates(link);
    await advanceTime(0);

    native.setState('Resetting');
    native.setState('PoweredOn');

    expect(states).toEqual(['unknown', 'on']);
  });
});

describe('permission', () => {
  testOnAndroid('requests SCAN and CONNECT from API 31', async () => {
    const { link, system } = createBleFixture({ apiLevel: 31 });

    await link.requestPermission();

    expect(system.requestPermissions.mock.calls).toEqual([[[SCAN, CONNECT]]]);
  });

  testOnAndroid('requests fine location up to API 30', async () => {
    const { link, system } = createBleFixture({ apiLevel: 30 });

    await link.requestPermission();

    expect(system.requestPermissions.mock.calls).toEqual([[[FINE_LOCATION]]]);
  });

  testOnAndroid('does not report unauthorized before the user was asked', async () => {
    const { link, system } = createBleFixture();
    system.deniedPermissions = [SCAN, CONNECT];

    const states = recordAdapterStates(link);
    await advanceTime(0);

    expect(states).toEqual(['unknown', 'on']);
  });

  testOnAndroid('reports unauthorized when one of two permissions is denied', async () => {
    const { link, system } = createBleFixture();
    system.deniedPermissions = [CONNECT];
    const states = recordAdapterStates(link);

    await link.requestPermission();

    expect(states.at(-1)).toBe('unauthorized');
  });

  testOnAndroid('detects a permission granted in Settings on return to the foreground', async () => {
    const { link, system } = createBleFixture();
    system.deniedPermissions = [SCAN, CONNECT];
    const states = recordAdapterStates(link);
    await link.requestPermission();

    system.deniedPermissions = [];
    system.setAppState('active');
    await advanceTime(0);

    expect(states.slice(-2)).toEqual(['unauthorized', 'on']);
  });

  testOnIos('waits for the answer to the system prompt', async () => {
    const { link, native } = createBleFixture();
    native.setState('Unknown');
    const request = link.requestPermission();
    await advanceTime(60_000);

    native.setState('Unauthorized');

    await expect(request).resolves.toBe(false);
  });

  test('does not connect on a phone without Bluetooth LE', async () => {
    const fixture = createBleFixture();
    fixture.native.setState('Unsupported');

    const attempt = startConnect(fixture);
    await advanceTime(0);

    expect(attempt.status).toBe('unsupported');
  });
});

describe('requestEnable', () => {
  testOnAndroid('sends the REQUEST_ENABLE intent', async () => {
    const { link, system } = createBleFixture();

    await expect(link.requestEnable()).resolves.toBe('requested');

    expect(system.sendIntent.mock.calls).toEqual([[REQUEST_ENABLE]]);
  });

  testOnAndroid('sends no intent without the CONNECT permission', async () => {
    const { link, system } = createBleFixture();
    system.deniedPermissions = [CONNECT];

    await expect(link.requestEnable()).rejects.toMatchObject({ code: 'permission_denied' });

    expect(system.sendIntent).not.toHaveBeenCalled();
  });

  testOnAndroid('requests no permission up to API 30', async () => {
    const { link, system } = createBleFixture({ apiLevel: 30 });

    await link.requestEnable();

    expect(system.requestPermissions).not.toHaveBeenCalled();
  });

  testOnIos('resolves to manual', async () => {
    const { link } = createBleFixture();

    await expect(link.requestEnable()).resolves.toBe('manual');
  });
});

describe('openSystemSettings', () => {
  test("opens the app's page", async () => {
    const { link, system } = createBleFixture();

    await link.openSystemSettings('app');

    expect(system.openSettings).toHaveBeenCalledTimes(1);
  });

  testOnAndroid('opens the location page', async () => {
    const { link, system } = createBleFixture();

    await link.openSystemSettings('location');

    expect(system.sendIntent.mock.calls).toEqual([['android.settings.LOCATION_SOURCE_SETTINGS']]);
  });

  test('rejects with a LinkError when the system refuses', async () => {
    const { link, system } = createBleFixture();
    system.openSettings.mockRejectedValue(new Error('no activity'));

    const outcome = trackOutcome(link.openSystemSettings('app'));
    await advanceTime(0);

    expect(outcome.status).toBe('failed');
  });
});
