export interface SerialProfile {
  serviceUuid: string;
  writeUuid: string;
  notifyUuid: string;
}

/** The serial-over-BLE services, in the lower-case 128-bit form that react-native-ble-plx reports. */
export const SERIAL_PROFILES: readonly SerialProfile[] = [
  // Nordic UART
  {
    serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    writeUuid: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
    notifyUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  },
  // HM-10
  {
    serviceUuid: '0000ffe0-0000-1000-8000-00805f9b34fb',
    writeUuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
    notifyUuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
  },
  // Microchip transparent UART
  {
    serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    writeUuid: '49535343-8841-43f4-a8d4-ecbe34729bb3',
    notifyUuid: '49535343-1e4d-4bd9-ba61-23c647249616',
  },
];
