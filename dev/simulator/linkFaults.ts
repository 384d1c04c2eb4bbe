import { COMMANDS } from '@/protocol/wireCodes';

import { createRandom } from './noise';
import type { OutgoingFrame } from './protocolServer';
import type { RequestCommand } from './refusal';

/** What goes wrong between the phone and the device. Faults outlast a connection. */
export class LinkFaults {
  /** The probability, from 0 to 1, that a frame in either direction is lost. */
  lossRate = 0;
  /** The probability, from 0 to 1, that one bit of a frame from the device is flipped. */
  corruptionRate = 0;
  /** How long each new frame waits in the phone's Bluetooth stack before it is written. */
  writeDelayMs = 0;
  /** Until this time the device's bytes are delayed, in order. The device still executes each request at once. */
  responsesDelayedUntilMs = -Infinity;
  private corruptFrameCount = 0;
  /** A null element matches any command. */
  private readonly lostRequestCommands: (number | null)[] = [];
  private readonly lostResponseCommands: (number | null)[] = [];
  private readonly getRandom: () => number;

  constructor(seed: number) {
    this.getRandom = createRandom(seed);
  }

  get isCorruptingFrames(): boolean {
    return this.corruptFrameCount > 0;
  }

  get isLosingResponse(): boolean {
    return this.lostResponseCommands.length > 0;
  }

  /** Gives the next `frameCount` frames from the device a bad CRC. */
  corruptNextFrames(frameCount: number): void {
    this.corruptFrameCount = frameCount;
  }

  delayResponses(durationMs: number): void {
    this.responsesDelayedUntilMs = Date.now() + durationMs;
  }

  /** The write of the next request with `command`, or with any, succeeds but the device never receives it. */
  loseNextRequest(command?: RequestCommand): void {
    this.lostRequestCommands.push(command === undefined ? null : COMMANDS[command]);
  }

  /** The device executes the next request with `command`, or with any, but its response or refusal is lost. */
  loseNextResponse(command?: RequestCommand): void {
    this.lostResponseCommands.push(command === undefined ? null : COMMANDS[command]);
  }

  cancelLostResponses(): void {
    this.lostResponseCommands.length = 0;
  }

  /** Called by the connection once for each request. */
  shouldLoseRequest(command: number): boolean {
    return takeMatch(this.lostRequestCommands, command) || this.getRandom() < this.lossRate;
  }

  /** Called by the connection once for each frame from the device. Returns the bytes that arrive, or null for none. */
  applyToFrame({ bytes, requestCommand }: OutgoingFrame): Uint8Array | null {
    const isLostResponse = requestCommand !== null && takeMatch(this.lostResponseCommands, requestCommand);
    if (isLostResponse || this.getRandom() < this.lossRate) return null;
    const bitCount = 8 * bytes.length;
    if (this.isCorruptingFrames) {
      this.corruptFrameCount -= 1;
      return flipBit(bytes, bitCount - 1);
    }
    return this.getRandom() < this.corruptionRate ? flipBit(bytes, Math.floor(this.getRandom() * bitCount)) : bytes;
  }
}

/** Removes the first element that matches `command`, and returns whether there was one. */
function takeMatch(commands: (number | null)[], command: number): boolean {
  const index = commands.findIndex((candidate) => candidate === null || candidate === command);
  if (index !== -1) commands.splice(index, 1);
  return index !== -1;
}

function flipBit(bytes: Uint8Array, bitIndex: number): Uint8Array {
  return bytes.map((byte, index) => (index === bitIndex >> 3 ? byte ^ (1 << (bitIndex & 7)) : byte));
}
