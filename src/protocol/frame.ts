import crc16modbus from 'crc/calculators/crc16modbus';

export const START_BYTE = 0xa5;
/** The start byte, the command and the payload length. */
export const HEADER_SIZE = 3;
export const CRC_SIZE = 2;
export const MAX_PAYLOAD_SIZE = 255;

/** Returns `[0xA5][command][length][payload][CRC-16/MODBUS, low byte first]`. */
export function encodeFrame(command: number, payload: Uint8Array): Uint8Array {
  if (payload.length > MAX_PAYLOAD_SIZE) {
    throw new RangeError(`payload length is ${payload.length}; expected at most ${MAX_PAYLOAD_SIZE}`);
  }
  const crcOffset = HEADER_SIZE + payload.length;
  const frameBytes = new Uint8Array(crcOffset + CRC_SIZE);
  frameBytes.set([START_BYTE, command, payload.length]);
  frameBytes.set(payload, HEADER_SIZE);
  new DataView(frameBytes.buffer).setUint16(crcOffset, crc16modbus(frameBytes.subarray(0, crcOffset)), true);
  return frameBytes;
}

export function hasValidCrc(frameBytes: Uint8Array): boolean {
  // CRC-16/MODBUS over a message followed by its own CRC is 0.
  return crc16modbus(frameBytes) === 0;
}
