import { Platform } from 'react-native';

import { createSimulator } from '../../dev/simulator/simulator';
import { createBleFixture } from './ble/createBleFixture';
import { describeDeviceLinkContract } from './deviceLinkContract';

describe('BleDeviceLink', () => {
  describeDeviceLinkContract(() => {
    const { link, deviceId, native, peripheral, system } = createBleFixture();
    return {
      link,
      deviceId,
      switchBluetoothOff: () => native.setState('PoweredOff'),
      denyPermission: () => {
        if (Platform.OS === 'ios') native.setState('Unauthorized');
        else system.deniedPermissions = ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
      },
      switchDeviceOff: () => (peripheral.isPowered = false),
      dropConnection: () => native.dropConnection(),
      corruptNextResponse: () => (peripheral.corruptsResponses = true),
      getReceivedRequestIds: () => peripheral.receivedFrames.map(({ payload }) => payload[0]!),
    };
  });
});

describe('SimulatedLink', () => {
  describeDeviceLinkContract(() => {
    jest.useFakeTimers();
    const { link, adapter, device, faults } = createSimulator({ devices: [{ type: 'pump_controller' }] });
    return {
      link,
      deviceId: device.id,
      switchBluetoothOff: () => adapter.setState('off'),
      denyPermission: () => (adapter.grantsPermission = false),
      switchDeviceOff: () => device.setPowered(false),
      dropConnection: () => link.dropConnection(),
      corruptNextResponse: () => faults.corruptNextFrames(1),
      getReceivedRequestIds: () => device.requests.map(({ payload }) => payload[0]!),
    };
  });
});
