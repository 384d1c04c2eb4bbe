import { AppState, Linking, NativeModules, PermissionsAndroid, Platform, type AppStateStatus } from 'react-native';

import type { DeviceLink } from '@/services/deviceLink';

import { FakeBlePlx } from './fakeBlePlx';

export const testOnAndroid = Platform.OS === 'android' ? test : () => {};
export const testOnIos = Platform.OS === 'ios' ? test : () => {};

// The library keeps the object that it finds at import, so each test replaces that object's methods.
NativeModules.BlePlx = {};

afterEach(async () => {
  // BleManager is a singleton until it is destroyed.
  const { BleManager } = jest.requireActual('react-native-ble-plx');
  await new BleManager().destroy();
  jest.restoreAllMocks();
});

/** Returns the real adapter on the real library JavaScript, over a fake native module and fake system services. */
export function createBleFixture({ apiLevel = 34 } = {}) {
  jest.useFakeTimers();
  const native = new FakeBlePlx();
  Object.assign(NativeModules.BlePlx, native.module);

  if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const system = {
    deniedPermissions: [] as string[],
    sendIntent: jest.mocked(Linking.sendIntent).mockReset().mockResolvedValue(),
    openSettings: jest.mocked(Linking.openSettings).mockReset().mockResolvedValue(),
    requestPermissions: jest.spyOn(PermissionsAndroid, 'requestMultiple'),
    setAppState: (_appState: AppStateStatus) => {},
  };
  const isGranted = (permission: string) => !system.deniedPermissions.includes(permission);
  system.requestPermissions.mockImplementation(async (permissions) =>
    Object.fromEntries(permissions.map((permission) => [permission, isGranted(permission) ? 'granted' : 'denied'])),
  );
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async (permission) => isGranted(permission));
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    system.setAppState = listener;
    return { remove: () => {} };
  });

  const { BleDeviceLink } = jest.requireActual('@/platform/ble/bleDeviceLink');
  const link: DeviceLink = new BleDeviceLink();
  return { link, native, system, peripheral: native.peripheral, deviceId: native.peripheral.id };
}
