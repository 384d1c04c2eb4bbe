import { BleError, BleErrorCode } from 'react-native-ble-plx';

import { LinkError, type LinkErrorCode } from '@/domain/linkError';

const LINK_ERROR_CODES: Partial<Record<BleErrorCode, LinkErrorCode>> = {
  [BleErrorCode.OperationTimedOut]: 'timeout',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'permission_denied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetooth_off',
  [BleErrorCode.DeviceConnectionFailed]: 'disconnected',
  // Includes Android's GATT status 133.
  [BleErrorCode.DeviceDisconnected]: 'disconnected',
  // Android reports this while it is still closing the previous connection.
  [BleErrorCode.DeviceAlreadyConnected]: 'disconnected',
  [BleErrorCode.DeviceNotConnected]: 'disconnected',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
};

export function toLinkError(error: unknown): LinkError {
  if (error instanceof LinkError) return error;
  if (error instanceof BleError) {
    const code = LINK_ERROR_CODES[error.errorCode] ?? 'failed';
    return new LinkError(code, `${error.message} (errorCode ${error.errorCode})`, { cause: error });
  }
  return new LinkError('failed', String(error), { cause: error });
}

export function throwLinkError(error: unknown): never {
  throw toLinkError(error);
}
