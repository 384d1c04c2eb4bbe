import { encodeFrame } from '@/protocol/frame';
import { COMMANDS } from '@/protocol/wireCodes';
import type { DeviceLink } from '@/services/deviceLink';

import {
  advanceTime,
  connectToDevice,
  recordAdapterStates,
  recordEvents,
  startConnect,
  startScan,
  trackOutcome,
} from './linkTestHelpers';

/** A link with one pump controller in range, under fake timers. */
export interface LinkFixture {
  link: DeviceLink;
  deviceId: string;
  switchBluetoothOff(): void;
  /** Makes the user deny the next permission prompt. */
  denyPermission(): void;
  switchDeviceOff(): void;
  dropConnection(): void;
  corruptNextResponse(): void;
  /** Returns the request id of each frame that reached the device, in order. */
  getReceivedRequestIds(): number[];
}

/** Trailing payload bytes are ignored, so `paddingSize` only makes the frame span several writes. */
const createRequest = (requestId: number, paddingSize = 0) =>
  encodeFrame(COMMANDS.getInfo, Uint8Array.of(requestId, ...new Uint8Array(paddingSize)));

/** The behaviour that the app relies on in every `DeviceLink`. */
export function describeDeviceLinkContract(createFixture: () => LinkFixture) {
  let fixture: LinkFixture;
  let link: DeviceLink;
  let events: ReturnType<typeof recordEvents>;

  beforeEach(() => {
    fixture = createFixture();
    link = fixture.link;
    events = recordEvents(link);
  });

  describe('adapter', () => {
    test('reports the current state and then each change', async () => {
      const states = recordAdapterStates(link);
      await advanceTime(0);

      fixture.switchBluetoothOff();

      expect(states.slice(-2)).toEqual(['on', 'off']);
    });

    test('resolves a granted permission to true', async () => {
      await expect(link.requestPermission()).resolves.toBe(true);
    });

    test('becomes unauthorized after a denial', async () => {
      const states = recordAdapterStates(link);
      fixture.denyPermission();

      await expect(link.requestPermission()).resolves.toBe(false);

      expect(states.at(-1)).toBe('unauthorized');
    });
  });

  describe('scan', () => {
    test('reports the id, name, signal and manufacturer data', async () => {
      const scan = startScan(link);
      await advanceTime(1000);

      expect(scan.advertisements[0]).toEqual({
        deviceId: fixture.deviceId,
        name: expect.any(String),
        rssiDbm: expect.any(Number),
        manufacturerData: Uint8Array.of(0xff, 0xff, 0xa5, 0x02),
      });
    });

    test('reports a device repeatedly', async () => {
      const scan = startScan(link);
      await advanceTime(3000);

      expect(scan.advertisements.length).toBeGreaterThan(1);
    });

    test('reports nothing after it is stopped', async () => {
      const scan = startScan(link);

      scan.stop();
      await advanceTime(3000);

      expect(scan.advertisements).toEqual([]);
    });

    test('reports nothing to a replaced scan', async () => {
      const replacedScan = startScan(link);

      startScan(link);
      await advanceTime(3000);

      expect(replacedScan.advertisements).toEqual([]);
    });

    test('keeps running when a replaced scan is stopped', async () => {
      const replacedScan = startScan(link);
      const scan = startScan(link);

      replacedScan.stop();
      await advanceTime(1000);

      expect(scan.advertisements).not.toHaveLength(0);
    });

    test('fails once when Bluetooth is switched off', async () => {
      const scan = startScan(link);
      await advanceTime(1000);

      fixture.switchBluetoothOff();
      await advanceTime(3000);

      expect(scan.errorCodes).toEqual(['bluetooth_off']);
    });

    test('is stopped by connect', async () => {
      const scan = startScan(link);
      await connectToDevice(fixture);
      void link.disconnect();
      scan.advertisements.length = 0;

      await advanceTime(3000);

      expect(scan.advertisements).toEqual([]);
    });
  });

  describe('connect', () => {
    test('times out after 10 s', async () => {
      fixture.switchDeviceOff();
      const attempt = startConnect(fixture);

      await advanceTime(9999);
      expect(attempt.status).toBe('pending');
      await advanceTime(1);
      expect(attempt.status).toBe('timeout');
    });

    test('rejects while Bluetooth is off', async () => {
      fixture.switchBluetoothOff();

      const attempt = startConnect(fixture);
      await advanceTime(1000);

      expect(attempt.status).toBe('bluetooth_off');
    });

    test('rejects when Bluetooth is switched off during the attempt', async () => {
      fixture.switchDeviceOff();
      const attempt = startConnect(fixture);
      await advanceTime(4000);

      fixture.switchBluetoothOff();
      await advanceTime(1000);

      expect(attempt.status).toBe('bluetooth_off');
    });

    test('rejects after a denied permission', async () => {
      fixture.denyPermission();
      await link.requestPermission();

      const attempt = startConnect(fixture);
      await advanceTime(1000);

      expect(attempt.status).toBe('permission_denied');
    });

    test('rejects a signal that is already aborted', async () => {
      const controller = new AbortController();
      controller.abort();

      await expect(link.connect(fixture.deviceId, controller.signal)).rejects.toMatchObject({ code: 'cancelled' });
    });

    test.each([0, 20, 50, 80, 110])('is cancelled by an abort after %i ms', async (delayMs) => {
      const attempt = startConnect(fixture);
      await advanceTime(delayMs);

      attempt.abort();
      await advanceTime(3000);

      expect([attempt.status, events.disconnectCount]).toEqual(['cancelled', 0]);
      await expect(link.sendFrame(createRequest(1))).rejects.toMatchObject({ code: 'disconnected' });
    });

    test('is cancelled by disconnect', async () => {
      const attempt = startConnect(fixture);

      void link.disconnect();
      await advanceTime(0);

      expect(attempt.status).toBe('cancelled');
    });

    test('is cancelled by a later connect', async () => {
      const attempt = startConnect(fixture);
      await advanceTime(50);

      await connectToDevice(fixture);

      expect(attempt.status).toBe('cancelled');
    });

    test('ignores an abort after it has resolved', async () => {
      (await connectToDevice(fixture)).abort();

      void link.sendFrame(createRequest(1));
      await advanceTime(1000);

      expect(fixture.getReceivedRequestIds()).toEqual([1]);
    });
  });

  describe('while connected', () => {
    beforeEach(() => connectToDevice(fixture));

    test('resolves a write and reports its response', async () => {
      const write = trackOutcome(link.sendFrame(createRequest(42)));
      await advanceTime(1000);

      expect(write.status).toBe('resolved');
      expect(events.frames.map(({ command, payload }) => [command, payload[0]])).toEqual([[COMMANDS.getInfo, 42]]);
    });

    test('writes frames whole and in call order', async () => {
      void link.sendFrame(createRequest(1, 200));
      void link.sendFrame(createRequest(2));
      void link.sendFrame(createRequest(3, 50));
      await advanceTime(3000);

      expect(fixture.getReceivedRequestIds()).toEqual([1, 2, 3]);
    });

    test('reports a corrupt response as one dropped frame', async () => {
      fixture.corruptNextResponse();

      void link.sendFrame(createRequest(1));
      await advanceTime(2000);

      expect(events).toMatchObject({ frames: [], droppedFrameCount: 1 });
    });

    test('reports a dropped connection once', async () => {
      fixture.dropConnection();
      await advanceTime(3000);

      expect(events.disconnectCount).toBe(1);
    });

    test('reports a disconnect when Bluetooth is switched off', async () => {
      fixture.switchBluetoothOff();
      await advanceTime(3000);

      expect(events.disconnectCount).toBe(1);
    });

    test('does not report its own disconnect', async () => {
      const outcomes = [trackOutcome(link.disconnect()), trackOutcome(link.disconnect())];
      await advanceTime(3000);

      expect(outcomes).toEqual([{ status: 'resolved' }, { status: 'resolved' }]);
      expect(events.disconnectCount).toBe(0);
    });

    test('rejects a frame after a drop', async () => {
      fixture.dropConnection();

      await expect(link.sendFrame(createRequest(1))).rejects.toMatchObject({ code: 'disconnected' });
    });

    test.each([
      ['a drop', () => fixture.dropConnection()],
      ['disconnect', () => void link.disconnect()],
      ['a new connect', () => {}],
    ])('never writes to the next connection a frame that was unwritten at %s', async (_name, endConnection) => {
      const writes = [createRequest(1, 200), createRequest(2)].map((frame) => trackOutcome(link.sendFrame(frame)));
      await advanceTime(100);

      endConnection();
      await connectToDevice(fixture);
      void link.sendFrame(createRequest(3));
      await advanceTime(3000);

      expect(writes).toEqual([{ status: 'disconnected' }, { status: 'disconnected' }]);
      expect(fixture.getReceivedRequestIds()).toEqual([3]);
    });
  });
}
