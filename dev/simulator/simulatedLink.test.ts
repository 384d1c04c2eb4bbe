import { SETTING_CODES } from '@/domain/settings/catalogue';
import { decodeAdvertisedType } from '@/protocol/advertisement';
import { ACTION_CODES, COMMANDS, TABLE_CODES } from '@/protocol/wireCodes';

import { connectLink, createPayload, createReadPayload } from '../../test/helpers/simulatorProbe';
import { DEFAULT_PASSWORD } from './deviceConfig';
import { createSimulator } from './simulator';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const FRAME_OVERHEAD_SIZE = 5;
const createStopPayload = () => createPayload().writeU8(ACTION_CODES.stop).writeU16(0);
const createTripReadPayload = () => createReadPayload(TABLE_CODES.tripSamples, { tripId: 17 });

describe('scan', () => {
  function runScan(prepare = (simulator) => {}) {
    const simulator = createSimulator();
    const results = [];
    prepare(simulator);
    simulator.link.scan({
      onAdvertisement: ({ name, manufacturerData }) => results.push([name, decodeAdvertisedType(manufacturerData)]),
      onError: ({ code }) => results.push(code),
    });
    jest.advanceTimersByTime(500);
    return results;
  }

  test('finds one device of each type', () => {
    expect(runScan()).toEqual([
      ['Well 3 pump', 'pump_controller'],
      ['Conveyor M2', 'protection'],
      ['Heater bank', 'current_controller'],
    ]);
  });

  test('finds nothing when no devices are near', () => {
    expect(runScan(({ adapter }) => (adapter.findsDevices = false))).toEqual([]);
  });

  test.each([
    ['off', 'bluetooth_off'],
    ['unauthorized', 'permission_denied'],
    ['unsupported', 'unsupported'],
  ])('fails in adapter state %s with %s', (state, expected) => {
    expect(runScan(({ adapter }) => adapter.setState(state))).toEqual([expected]);
  });

  test('fails while location services are off', () => {
    expect(runScan(({ adapter }) => (adapter.isLocationOn = false))).toEqual(['location_off']);
  });
});

describe('pacing', () => {
  test.each([
    ['slow', 400],
    ['typical', 1600],
    ['fast', 16_270],
  ])('carries a download on the %s preset at %i bytes/s', async (preset, expectedRate) => {
    const { writeFrame, frames } = await connectLink({ preset });
    await writeFrame(COMMANDS.readRecords, createTripReadPayload());
    const startedAtMs = Date.now();

    jest.runAllTimers();

    const byteCount = frames.reduce((sum, { payload }) => sum + payload.length + FRAME_OVERHEAD_SIZE, 0);
    expect((1000 * byteCount) / (frames.at(-1).atMs - startedAtMs) / expectedRate).toBeCloseTo(1, 2);
  });

  test('writes one chunk of 20 bytes a connection interval', async () => {
    const { writeFrame } = await connectLink();
    const startedAtMs = Date.now();

    await writeFrame(COMMANDS.authenticate, createPayload().writeString('x'.repeat(50)));

    expect(Date.now() - startedAtMs).toBe(150);
  });

  test('answers Stop within one frame of a download', async () => {
    const { writeFrame, frames } = await connectLink();
    await writeFrame(COMMANDS.readRecords, createTripReadPayload());
    jest.advanceTimersByTime(1000);

    await writeFrame(COMMANDS.control, createStopPayload());
    frames.length = 0;
    jest.advanceTimersByTime(1000);

    expect(frames.slice(0, 2).map(({ command }) => command)).toEqual([COMMANDS.records, COMMANDS.control]);
  });

  test('delays a write', async () => {
    const { writeFrame, faults, device } = await connectLink();
    const startedAtMs = Date.now();
    faults.writeDelayMs = 1500;

    await writeFrame(COMMANDS.control, createStopPayload());

    expect(device.controlRequests).toMatchObject([{ action: 'stop', atMs: startedAtMs + 1500 }]);
  });
});

describe('timers', () => {
  test('runs none while the connection is idle', async () => {
    const { writeFrame } = await connectLink();

    await writeFrame(COMMANDS.getStatus);
    jest.advanceTimersByTime(100);

    expect(jest.getTimerCount()).toBe(0);
  });

  test('runs none after a disconnect during a download and live samples', async () => {
    const { writeFrame, link } = await connectLink();
    await writeFrame(COMMANDS.setLive, createPayload().writeU16(100));
    await writeFrame(COMMANDS.readRecords, createTripReadPayload());
    jest.advanceTimersByTime(100);

    await link.disconnect();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('runs none after a listener disconnects on a frame', async () => {
    const { writeFrame, link } = await connectLink();
    link.onFrame(() => link.disconnect());

    await writeFrame(COMMANDS.readRecords, createTripReadPayload());
    jest.advanceTimersByTime(50);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('faults', () => {
  async function sendStop(prepare) {
    const probe = await connectLink();
    prepare(probe);
    await probe.writeFrame(COMMANDS.control, createStopPayload());
    jest.advanceTimersByTime(1000);
    return {
      requestCount: probe.device.controlRequests.length,
      frameCount: probe.frames.length,
      droppedCount: probe.onFrameDropped.mock.calls.length,
      disconnectCount: probe.onDisconnect.mock.calls.length,
    };
  }

  test.each([
    ['a lost request', ({ faults }) => faults.loseNextRequest(), { requestCount: 0 }],
    ['a lost response', ({ faults }) => faults.loseNextResponse('control'), {}],
    ['a lost response to another command', ({ faults }) => faults.loseNextResponse('getInfo'), { frameCount: 1 }],
    ['a corrupt frame', ({ faults }) => faults.corruptNextFrames(1), { droppedCount: 1 }],
    ['a device that is off', ({ device }) => device.setPowered(false), { requestCount: 0 }],
    ['a device out of range', ({ device }) => device.setInRange(false), { requestCount: 0 }],
  ])('simulates %s', async (_, prepare, differences) => {
    const expected = { requestCount: 1, frameCount: 0, droppedCount: 0, disconnectCount: 0, ...differences };

    expect(await sendStop(prepare)).toEqual(expected);
  });

  test('loses the same frames for the same seed', async () => {
    async function downloadTrip(seed: number) {
      const { writeFrame, faults, frames } = await connectLink({ seed, preset: 'fast' });
      await writeFrame(COMMANDS.readRecords, createTripReadPayload());
      Object.assign(faults, { lossRate: 0.1, corruptionRate: 0.1 });
      jest.runAllTimers();
      return frames.map(({ payload }) => payload.subarray(0, 5).join());
    }

    const frameHeaders = await downloadTrip(1);

    expect(await downloadTrip(1)).toEqual(frameHeaders);
    expect(await downloadTrip(2)).not.toEqual(frameHeaders);
  });

  test('drops the connection when the device restarts', async () => {
    const { device, onDisconnect } = await connectLink();

    device.setPowered(false);
    device.setPowered(true);

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('drops the connection after answering a change of the radio mode', async () => {
    const { writeFrame, frames, onDisconnect } = await connectLink();
    await writeFrame(COMMANDS.authenticate, createPayload().writeString(DEFAULT_PASSWORD));

    await writeFrame(COMMANDS.writeSettings, createPayload().writeU16(SETTING_CODES.bluetoothLongRange).writeI32(1));
    jest.advanceTimersByTime(100);

    expect(frames.at(-1).command).toBe(COMMANDS.writeSettings);
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });
});
