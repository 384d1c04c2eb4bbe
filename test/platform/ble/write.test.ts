import { encodeFrame } from '@/protocol/frame';

import { advanceTime, connectToDevice, recordEvents, trackOutcome } from '../linkTestHelpers';
import { createBleFixture } from './createBleFixture';
import { rejectWithCode } from './fakeBlePlx';
import { HM_10, MICROCHIP_UART, NORDIC_UART, type FakePeripheral } from './fakePeripheral';

const createFrame = (command: number, payloadSize = 1) => encodeFrame(command, new Uint8Array(payloadSize).fill(7));
const getReceivedCommands = (peripheral: FakePeripheral) => peripheral.receivedFrames.map((frame) => frame.command);

async function createConnectedFixture(peripheralFields: Partial<FakePeripheral> = {}) {
  const fixture = createBleFixture();
  Object.assign(fixture.peripheral, peripheralFields);
  await connectToDevice(fixture);
  return { ...fixture, events: recordEvents(fixture.link) };
}

describe.each([
  { name: 'Nordic UART', service: NORDIC_UART, isWithResponse: true },
  { name: 'HM-10', service: HM_10, isWithResponse: false },
  { name: 'Microchip', service: MICROCHIP_UART, isWithResponse: true },
])('$name', ({ service, isWithResponse }) => {
  test('exchanges a frame of the maximum size', async () => {
    const { link, events } = await createConnectedFixture({ service });

    void link.sendFrame(createFrame(0x30, 255));
    await advanceTime(1000);

    expect(events.frames).toEqual([{ command: 0x30, payload: new Uint8Array(255).fill(7) }]);
  });

  test(`writes ${isWithResponse ? 'with' : 'without'} response`, async () => {
    const { link, peripheral } = await createConnectedFixture({ service });

    void link.sendFrame(createFrame(0x01));
    await advanceTime(100);

    expect(peripheral.receivedWrites).toEqual([{ sizeBytes: 6, isWithResponse }]);
  });
});

describe('chunks', () => {
  test.each([
    [23, Array(13).fill(20)],
    [185, [182, 78]],
    [517, [244, 16]],
  ])('splits 260 bytes for an MTU of %i', async (maxMtu, expectedSizes) => {
    const { link, peripheral } = await createConnectedFixture({ maxMtu });

    void link.sendFrame(createFrame(0x30, 255));
    await advanceTime(1000);

    expect(peripheral.receivedWrites.map((write) => write.sizeBytes)).toEqual(expectedSizes);
  });

  test('does not interleave the chunks of two frames', async () => {
    const { link, peripheral } = await createConnectedFixture();

    void link.sendFrame(createFrame(0x30, 100));
    void link.sendFrame(createFrame(0x20));
    await advanceTime(1000);

    expect(getReceivedCommands(peripheral)).toEqual([0x30, 0x20]);
  });
});

describe('write failure', () => {
  test('rejects a write that has not completed in 3 s, and reports a disconnect', async () => {
    const { link, native, events } = await createConnectedFixture();
    native.writeDelayMs = 60_000;

    const outcome = trackOutcome(link.sendFrame(createFrame(0x20)));
    await advanceTime(3000);

    expect([outcome.status, events.disconnectCount]).toEqual(['disconnected', 1]);
  });

  test('never delivers a timed-out frame after a later one', async () => {
    const fixture = await createConnectedFixture();
    fixture.native.writeDelayMs = 8000;
    trackOutcome(fixture.link.sendFrame(createFrame(0x20)));
    await advanceTime(3000);
    fixture.native.writeDelayMs = 30;

    await connectToDevice(fixture);
    void fixture.link.sendFrame(createFrame(0x21));
    await advanceTime(10_000);

    expect(getReceivedCommands(fixture.peripheral)).toEqual([0x21]);
  });

  test('writes nothing after a failed chunk', async () => {
    const { link, native } = await createConnectedFixture();
    native.module.writeCharacteristicForDevice.mockImplementationOnce(() => rejectWithCode(401));

    const outcomes = [createFrame(0x30, 100), createFrame(0x20)].map((frame) => trackOutcome(link.sendFrame(frame)));
    await advanceTime(1000);

    expect(outcomes).toEqual([{ status: 'disconnected' }, { status: 'disconnected' }]);
    expect(native.module.writeCharacteristicForDevice).toHaveBeenCalledTimes(1);
  });

  test('disconnects after a failed write', async () => {
    const { link, native, events } = await createConnectedFixture();
    native.module.writeCharacteristicForDevice.mockImplementationOnce(() => rejectWithCode(401));

    trackOutcome(link.sendFrame(createFrame(0x20)));
    await advanceTime(100);

    expect([native.isConnected, events.disconnectCount]).toEqual([false, 1]);
  });
});

describe('notifications', () => {
  test('ignores a notification that arrives after disconnect was called', async () => {
    const { link, peripheral, events } = await createConnectedFixture();
    const sendNotification = peripheral.sendNotification!;

    void link.disconnect();
    sendNotification(createFrame(0x10));

    expect(events.frames).toEqual([]);
  });

  test('does not join fragments from two connections', async () => {
    const fixture = await createConnectedFixture();
    fixture.peripheral.sendNotification!(createFrame(0x10).subarray(0, 4));
    fixture.native.dropConnection();
    await connectToDevice(fixture);

    fixture.peripheral.sendNotification!(createFrame(0x10).subarray(4));

    expect(fixture.events).toMatchObject({ frames: [], droppedFrameCount: 0 });
  });
});
