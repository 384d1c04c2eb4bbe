import { advanceTime, connectToDevice, recordEvents, startConnect, startScan, trackOutcome } from '../linkTestHelpers';
import { createBleFixture, testOnAndroid, testOnIos } from './createBleFixture';
import { createPendingPromise, rejectWithCode, waitForDelay } from './fakeBlePlx';

describe('scan before connect', () => {
  testOnAndroid('scans for a saved address', async () => {
    const fixture = createBleFixture();

    await connectToDevice(fixture);

    expect(fixture.native.hasScannedAddress).toBe(true);
  });

  testOnAndroid('does not scan again for a device that has just advertised', async () => {
    const fixture = createBleFixture();
    const scan = startScan(fixture.link);
    await advanceTime(100);
    scan.stop();

    await connectToDevice(fixture);

    expect(fixture.native.module.startDeviceScan).toHaveBeenCalledTimes(1);
  });

  testOnAndroid('connects after 3 s when the scan does not see the address', async () => {
    const fixture = createBleFixture();
    fixture.native.module.startDeviceScan.mockResolvedValue();

    const attempt = startConnect(fixture);
    await advanceTime(3500);

    expect(attempt.status).toBe('resolved');
  });

  testOnAndroid('connects when the scan fails because location services are off', async () => {
    const fixture = createBleFixture({ apiLevel: 30 });
    const attempt = startConnect(fixture);
    await advanceTime(0);

    fixture.native.failScan(601);
    await advanceTime(500);

    expect(attempt.status).toBe('resolved');
  });

  testOnAndroid('stops the scan when the connect is aborted', async () => {
    const fixture = createBleFixture();
    const attempt = startConnect(fixture);
    await advanceTime(50);

    attempt.abort();

    expect(fixture.native.runningScanCount).toBe(0);
  });

  testOnIos('does not scan', async () => {
    const fixture = createBleFixture();

    await connectToDevice(fixture);

    expect(fixture.native.module.startDeviceScan).not.toHaveBeenCalled();
  });

  test('waits for the scan to stop', async () => {
    const fixture = createBleFixture();
    fixture.native.module.stopDeviceScan.mockImplementation(() => waitForDelay(1000));
    startScan(fixture.link);
    await advanceTime(0);

    startConnect(fixture);
    await advanceTime(900);

    expect(fixture.native.module.connectToDevice).not.toHaveBeenCalled();
  });
});

describe('connect', () => {
  test('passes no connect options', async () => {
    const fixture = createBleFixture();

    await connectToDevice(fixture);

    expect(fixture.native.module.connectToDevice.mock.calls).toEqual([[fixture.deviceId, undefined]]);
  });

  test('requests the high connection priority', async () => {
    const fixture = createBleFixture();

    await connectToDevice(fixture);

    expect(fixture.native.module.requestConnectionPriorityForDevice.mock.calls[0]![1]).toBe(1);
  });

  test('continues when the peripheral declines the MTU', async () => {
    const fixture = createBleFixture();
    fixture.native.module.requestMTUForDevice.mockImplementation(() => rejectWithCode(206));

    const attempt = startConnect(fixture);
    await advanceTime(1000);

    expect(attempt.status).toBe('resolved');
  });

  test('disconnects a peripheral that has no serial service', async () => {
    const fixture = createBleFixture();
    fixture.peripheral.service = { uuid: '0000180f-0000-1000-8000-00805f9b34fb', characteristics: {} };

    const attempt = startConnect(fixture);
    await advanceTime(4000);

    expect([attempt.status, fixture.native.isConnected]).toEqual(['incompatible_device', false]);
  });

  test('rejects a serial service that lacks its characteristics', async () => {
    const fixture = createBleFixture();
    fixture.peripheral.service = { ...fixture.peripheral.service, characteristics: {} };

    const attempt = startConnect(fixture);
    await advanceTime(1000);

    expect(attempt.status).toBe('incompatible_device');
  });

  test('times out and disconnects when discovery never settles', async () => {
    const fixture = createBleFixture();
    fixture.native.module.discoverAllServicesAndCharacteristicsForDevice.mockImplementation(createPendingPromise);

    const attempt = startConnect(fixture);
    await advanceTime(10_100);

    expect([attempt.status, fixture.native.isConnected]).toEqual(['timeout', false]);
  });

  test('times out while the adapter stays in Unknown', async () => {
    const fixture = createBleFixture();
    fixture.native.setState('Unknown');

    const attempt = startConnect(fixture);
    await advanceTime(10_000);

    expect(attempt.status).toBe('timeout');
  });
});

describe('GATT status 133', () => {
  function failConnects({ native }: ReturnType<typeof createBleFixture>, failureCount: number) {
    const failureTimesMs: number[] = [];
    for (let index = 0; index < failureCount; index++) {
      native.module.connectToDevice.mockImplementationOnce(() => {
        failureTimesMs.push(Date.now());
        native.emitDisconnection();
        return rejectWithCode(201);
      });
    }
    return failureTimesMs;
  }

  test('connects on the third try, without reporting a disconnect', async () => {
    const fixture = createBleFixture();
    const events = recordEvents(fixture.link);
    failConnects(fixture, 2);

    await connectToDevice(fixture);

    expect(events.disconnectCount).toBe(0);
  });

  test('fails after three tries, 500 ms apart', async () => {
    const fixture = createBleFixture();
    const failureTimesMs = failConnects(fixture, 4);

    const attempt = startConnect(fixture);
    await advanceTime(5000);

    expect(failureTimesMs.map((timeMs) => timeMs - failureTimesMs[0]!)).toEqual([0, 500, 1000]);
    expect(attempt.status).toBe('failed');
  });

  test('retries inside the 10 s', async () => {
    const fixture = createBleFixture();
    fixture.native.module.connectToDevice.mockImplementation(() => waitForDelay(4000).then(() => rejectWithCode(201)));

    const attempt = startConnect(fixture);
    await advanceTime(10_000);

    expect(attempt.status).toBe('timeout');
  });

  test('retries when the connection drops during discovery', async () => {
    const fixture = createBleFixture();
    fixture.native.module.discoverAllServicesAndCharacteristicsForDevice.mockImplementationOnce(() => {
      fixture.native.dropConnection();
      return createPendingPromise();
    });

    await connectToDevice(fixture);

    expect(fixture.native.module.connectToDevice).toHaveBeenCalledTimes(2);
  });
});

describe('missed cancel', () => {
  async function abortSlowConnect() {
    const fixture = createBleFixture();
    fixture.native.missesCancel = true;
    fixture.native.connectDelayMs = 1000;
    const attempt = startConnect(fixture);
    await advanceTime(500);
    attempt.abort();
    return fixture;
  }

  test('disconnects the attempt when it completes', async () => {
    const { native } = await abortSlowConnect();

    await advanceTime(2000);

    expect(native.isConnected).toBe(false);
  });

  test('ignores the events of the attempt', async () => {
    const events = recordEvents((await abortSlowConnect()).link);

    await advanceTime(2000);

    expect(events.disconnectCount).toBe(0);
  });

  test('keeps a newer connection to the same device', async () => {
    const fixture = await abortSlowConnect();
    fixture.native.connectDelayMs = 30;

    await connectToDevice(fixture);

    expect(fixture.native.isConnected).toBe(true);
  });
});

describe('disconnect', () => {
  test('resolves after 2 s when the native disconnect never settles', async () => {
    const fixture = createBleFixture();
    await connectToDevice(fixture);
    fixture.native.module.cancelDeviceConnection.mockImplementation(createPendingPromise);

    const outcome = trackOutcome(fixture.link.disconnect());
    await advanceTime(2000);

    expect(outcome.status).toBe('resolved');
  });

  test('delays the next connect until the native disconnect has finished', async () => {
    const fixture = createBleFixture();
    await connectToDevice(fixture);
    fixture.native.module.cancelDeviceConnection.mockImplementationOnce(() => waitForDelay(1000));

    startConnect(fixture);
    await advanceTime(900);

    expect(fixture.native.module.connectToDevice).toHaveBeenCalledTimes(1);
  });

  test('cancels the native connection once when called twice', async () => {
    const fixture = createBleFixture();
    await connectToDevice(fixture);

    void fixture.link.disconnect();
    void fixture.link.disconnect();
    await advanceTime(100);

    expect(fixture.native.module.cancelDeviceConnection).toHaveBeenCalledTimes(1);
  });

  test('reports one disconnect for a monitor error and repeated events', async () => {
    const fixture = createBleFixture();
    const events = recordEvents(fixture.link);
    await connectToDevice(fixture);

    fixture.native.dropConnection();
    fixture.native.emitDisconnection();
    await advanceTime(100);

    expect(events.disconnectCount).toBe(1);
  });

  test('drops the connection when notifications fail', async () => {
    const fixture = createBleFixture();
    const events = recordEvents(fixture.link);
    await connectToDevice(fixture);

    fixture.native.failMonitors(403);
    await advanceTime(100);

    expect([events.disconnectCount, fixture.native.isConnected]).toEqual([1, false]);
  });

  test('leaves no timer running', async () => {
    const fixture = createBleFixture();
    await connectToDevice(fixture);
    fixture.peripheral.sendNotification!(Uint8Array.of(0xa5, 0x10));

    void fixture.link.disconnect();
    await advanceTime(100);

    expect(jest.getTimerCount()).toBe(0);
  });
});
