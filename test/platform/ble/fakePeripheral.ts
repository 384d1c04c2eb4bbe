import type { Frame } from '@/services/deviceLink';

import { encodeFrame } from '@/protocol/frame';
import { FrameDecoder } from '@/protocol/frameDecoder';

interface CharacteristicProperties {
  isWritableWithResponse?: boolean;
  isWritableWithoutResponse?: boolean;
  isNotifiable?: boolean;
}

export interface FakeService {
  uuid: string;
  characteristics: Record<string, CharacteristicProperties>;
}

export const NORDIC_UART: FakeService = {
  uuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  characteristics: {
    '6e400002-b5a3-f393-e0a9-e50e24dcca9e': { isWritableWithResponse: true, isWritableWithoutResponse: true },
    '6e400003-b5a3-f393-e0a9-e50e24dcca9e': { isNotifiable: true },
  },
};

export const HM_10: FakeService = {
  uuid: '0000ffe0-0000-1000-8000-00805f9b34fb',
  characteristics: {
    '0000ffe1-0000-1000-8000-00805f9b34fb': { isWritableWithoutResponse: true, isNotifiable: true },
  },
};

export const MICROCHIP_UART: FakeService = {
  uuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
  characteristics: {
    '49535343-8841-43f4-a8d4-ecbe34729bb3': { isWritableWithResponse: true },
    '49535343-1e4d-4bd9-ba61-23c647249616': { isNotifiable: true },
  },
};

/** A serial peripheral that responds to each frame with a copy of it. */
export class FakePeripheral {
  readonly id = 'AA:BB:CC:DD:EE:01';
  service = NORDIC_UART;
  maxMtu = 23;
  isPowered = true;
  corruptsResponses = false;
  /** Overrides fields of the native scan result. */
  advertisedFields: Record<string, unknown> = {};
  readonly receivedFrames: Frame[] = [];
  readonly receivedWrites: { sizeBytes: number; isWithResponse: boolean }[] = [];
  sendNotification: ((bytes: Uint8Array) => void) | null = null;

  private readonly decoder = new FrameDecoder({
    onFrame: (frame) => this.respondToFrame(frame),
    onFrameDropped: () => {},
  });

  receiveWrite(bytes: Uint8Array, isWithResponse: boolean) {
    this.receivedWrites.push({ sizeBytes: bytes.length, isWithResponse });
    this.decoder.push(bytes);
  }

  handleDisconnect() {
    this.sendNotification = null;
    this.decoder.reset();
  }

  private respondToFrame(frame: Frame) {
    this.receivedFrames.push(frame);
    const response = encodeFrame(frame.command, frame.payload);
    if (this.corruptsResponses) response[response.length - 1]! ^= 0x01;
    for (let offset = 0; offset < response.length; offset += 20) {
      this.sendNotification?.(response.subarray(offset, offset + 20));
    }
  }
}
