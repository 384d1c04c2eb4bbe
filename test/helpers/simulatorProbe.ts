import { encodeFrame } from '@/protocol/frame';
import { PayloadReader } from '@/protocol/payloadReader';
import { PayloadWriter } from '@/protocol/payloadWriter';
import { COMMANDS, REASON_CODES, decodeEnum } from '@/protocol/wireCodes';
import type { Frame } from '@/services/deviceLink';

import type { DeviceOptions } from '../../dev/simulator/deviceConfig';
import { SimulatedDevice } from '../../dev/simulator/simulatedDevice';
import { createSimulator, type SimulatorOptions } from '../../dev/simulator/simulator';

const REQUEST_ID = 1;

export function createPayload() {
  return new PayloadWriter().writeU8(REQUEST_ID);
}

export function createReadPayload(tableCode: number, { tripId = 0, firstIndex = 0 } = {}) {
  return createPayload().writeU8(tableCode).writeU16(tripId).writeU32(firstIndex);
}

/** Talks to a device's protocol server with no link in between, and independently of the app's client. */
export function openServer(options: DeviceOptions = {}) {
  const device = new SimulatedDevice(options);
  const server = device.acceptConnection();

  function takeFrame() {
    const bytes = server.takeFrame()?.bytes;
    return bytes === undefined ? null : { command: bytes[1], payload: bytes.slice(3, -2) };
  }

  /** Returns `accepted` or the refusal's reason as `outcome`, and a reader of the payload after the request id. */
  function sendRequest(command: number, writer = createPayload()) {
    server.handleRequest({ command, payload: writer.toBytes() });
    const response = takeFrame();
    const outcome = response.command === command ? 'accepted' : decodeEnum(REASON_CODES, response.payload[2]);
    return { outcome, reader: new PayloadReader(response.payload.subarray(1)) };
  }

  function authenticate(password = device.config.password) {
    return sendRequest(COMMANDS.authenticate, createPayload().writeString(password)).outcome;
  }

  function startRead(tableCode: number, range?: { tripId?: number; firstIndex?: number }) {
    const { reader } = sendRequest(COMMANDS.readRecords, createReadPayload(tableCode, range));
    return { firstIndex: reader.readU32(), recordCount: reader.readU32() };
  }

  return { device, server, takeFrame, sendRequest, authenticate, startRead };
}

/** Connects the simulated link to its first device, and collects what arrives. Needs fake timers. */
export async function connectLink(options: SimulatorOptions = {}) {
  const simulator = createSimulator(options);
  const { link, device } = simulator;
  const frames: (Frame & { atMs: number })[] = [];
  const onFrameDropped = jest.fn();
  const onDisconnect = jest.fn();
  link.onFrame((frame) => frames.push({ ...frame, atMs: Date.now() }));
  link.onFrameDropped(onFrameDropped);
  link.onDisconnect(onDisconnect);
  await Promise.all([link.connect(device.id, new AbortController().signal), jest.advanceTimersByTimeAsync(250)]);

  /** Resolves when the frame is written. */
  async function writeFrame(command: number, writer = new PayloadWriter()) {
    let isWritten = false;
    link.sendFrame(encodeFrame(command, writer.toBytes())).then(() => (isWritten = true));
    while (!isWritten) await jest.advanceTimersByTimeAsync(5);
  }

  return { ...simulator, frames, onFrameDropped, onDisconnect, writeFrame };
}
