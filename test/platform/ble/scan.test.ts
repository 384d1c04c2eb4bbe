import { DeviceScanner } from '@/features/scan/deviceScanner';
import type { DeviceLink } from '@/services/deviceLink';

import { advanceTime, connectToDevice, startConnect, startScan } from '../linkTestHelpers';
import { createBleFixture, testOnAndroid, testOnIos } from './createBleFixture';
import { HM_10, MICROCHIP_UART, NORDIC_UART } from './fakePeripheral';

async function runShortScans(link: DeviceLink, scanCount: number) {
  for (let index = 0; index < scanCount; index++) {
    const scan = startScan(link);
    await advanceTime(200);
    scan.stop();
  }
}

describe('scan', () => {
  test('filters on the three serial services, with low latency and duplicates', async () => {
    const { link, native } = createBleFixture();

    startScan(link);
    await advanceTime(0);

    expect(native.module.startDeviceScan.mock.calls).toEqual([
      [[NORDIC_UART.uuid, HM_10.uuid, MICROCHIP_UART.uuid], { scanMode: 2, allowDuplicates: true }],
    ]);
  });

  test('starts when the adapter leaves Unknown', async () => {
    const { link, native } = createBleFixture();
    native.setState('Unknown');
    const scan = startScan(link);
    await advanceTime(1000);

    native.setState('PoweredOn');
    await advanceTime(100);

    expect(scan).toMatchObject({ advertisements: [expect.anything()], errorCodes: [] });
  });

  test.each([
    [100, 'unsupported'],
    [101, 'permission_denied'],
    [102, 'bluetooth_off'],
    [601, 'location_off'],
    [600, 'failed'],
    [9999, 'failed'],
  ])('reports scan error %i as %s', async (errorCode, expectedCode) => {
    const { link, native } = createBleFixture();
    const scan = startScan(link);
    await advanceTime(0);

    native.failScan(errorCode);

    expect(scan.errorCodes).toEqual([expectedCode]);
  });

  test('reports each advertisement once in a scan that follows an error', async () => {
    const { link, native } = createBleFixture();
    startScan(link);
    await advanceTime(0);
    native.failScan(601);

    const scan = startScan(link);
    await advanceTime(100);

    expect(scan.advertisements).toHaveLength(1);
  });

  test('leaks no native scan when one scan replaces another', async () => {
    const { link, native } = createBleFixture();
    startScan(link);
    await advanceTime(100);

    startScan(link).stop();

    expect(native.runningScanCount).toBe(0);
  });
});

describe('advertisement', () => {
  async function scanReports(...reports: Record<string, unknown>[]) {
    const { link, peripheral } = createBleFixture();
    const scan = startScan(link);
    for (const fields of reports) {
      peripheral.advertisedFields = fields;
      await advanceTime(100);
    }
    expect(scan.advertisements).toHaveLength(reports.length);
    return scan.advertisements.at(-1)!;
  }

  test('prefers localName to the cached name', async () => {
    expect((await scanReports({ name: 'Old', localName: 'New' })).name).toBe('New');
  });

  test('uses the cached name when no localName was seen', async () => {
    expect((await scanReports({ name: 'Old', localName: null })).name).toBe('Old');
  });

  test('keeps localName when a later report has only the cached name', async () => {
    expect((await scanReports({ localName: 'New' }, { name: 'Old', localName: null })).name).toBe('New');
  });

  test('keeps the name when a later report has none', async () => {
    expect((await scanReports({ localName: 'New' }, { localName: null })).name).toBe('New');
  });

  test('keeps the manufacturer data when a later report has none', async () => {
    const { manufacturerData } = await scanReports({ manufacturerData: '//+lAg==' }, { manufacturerData: null });

    expect([...manufacturerData!]).toEqual([0xff, 0xff, 0xa5, 0x02]);
  });

  test('reports an RSSI of 127 as unavailable', async () => {
    expect((await scanReports({ rssi: 127 })).rssiDbm).toBeNull();
  });
});

describe('scan start limit', () => {
  test('finds the device at once in a sixth scan within 30 s', async () => {
    const { link } = createBleFixture();
    await runShortScans(link, 5);

    const scan = startScan(link);
    await advanceTime(100);

    expect(scan).toMatchObject({ advertisements: [expect.anything()], errorCodes: [] });
  });

  testOnAndroid('stops the scan that it kept running once a start is allowed again', async () => {
    const { link, native } = createBleFixture();
    await runShortScans(link, 5);

    await advanceTime(31_000);

    expect(native.runningScanCount).toBe(0);
  });

  testOnAndroid('stops that scan in the background too, where timers do not run', async () => {
    const { link, native } = createBleFixture();
    await runShortScans(link, 4);
    const scan = startScan(link);
    jest.spyOn(globalThis, 'setTimeout').mockImplementationOnce(jest.fn());
    scan.stop();

    await advanceTime(31_100);

    expect(native.runningScanCount).toBe(0);
  });

  testOnAndroid('delays a sixth start when a connect has stopped the fifth scan', async () => {
    const fixture = createBleFixture();
    await runShortScans(fixture.link, 5);
    await connectToDevice(fixture);
    await fixture.link.disconnect();

    const scan = startScan(fixture.link);
    await advanceTime(29_000);

    expect(scan.errorCodes).toEqual([]);
    expect(scan.advertisements).not.toHaveLength(0);
  });

  describe('with a delayed sixth start', () => {
    async function startDelayedScan() {
      const fixture = createBleFixture();
      await runShortScans(fixture.link, 5);
      await connectToDevice(fixture);
      await fixture.link.disconnect();
      const scanner = new DeviceScanner(fixture.link);
      await scanner.start();
      return { ...fixture, getScanState: scanner.store.getState };
    }

    testOnAndroid('finds the device instead of reporting none', async () => {
      const { getScanState } = await startDelayedScan();

      await advanceTime(30_000);

      expect(getScanState()).toMatchObject({ phase: 'scanning', devices: [expect.anything()] });
    });

    testOnAndroid('reports no devices 15 s after the native scan starts', async () => {
      const { peripheral, getScanState } = await startDelayedScan();
      peripheral.isPowered = false;

      await advanceTime(42_000);
      expect(getScanState().phase).toBe('scanning');
      await advanceTime(2000);

      expect(getScanState().phase).toBe('no_devices');
    });
  });

  testOnAndroid("leaves a start for the user's scan after three reconnects", async () => {
    const fixture = createBleFixture();
    fixture.peripheral.isPowered = false;
    await runShortScans(fixture.link, 2);
    for (let index = 0; index < 3; index++) {
      const attempt = startConnect(fixture);
      await advanceTime(4000);
      attempt.abort();
    }
    fixture.peripheral.isPowered = true;

    const scan = startScan(fixture.link);
    await advanceTime(100);

    expect(scan).toMatchObject({ advertisements: [expect.anything()], errorCodes: [] });
  });

  testOnIos('stops every scan at once', async () => {
    const { link, native } = createBleFixture();

    await runShortScans(link, 6);

    expect(native.runningScanCount).toBe(0);
  });
});
