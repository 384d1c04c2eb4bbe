import { fromHex } from '@exodus/bytes/hex.js';

/** Frames built from the protocol description by an independent program. */
const FRAME_HEX = {
  statusRequest: 'A5 10 00 6C 23',
  shortStatus: 'A5 10 0C D2 04 D0 04 CE 04 88 13 00 00 01 02 EE FE',
  fullStatus:
    'A5 10 2E D2 04 E3 04 BA 04 3E 1C 00 00 01 03 00 09 F3 08 08 09 8B 0F 92 0F 9E 0F 80 11 00 00 3E 21 00 00 DA CE 02 00 6A BC 01 00 00 00 00 00 00 00 7B EE',
  trippedStatus:
    'A5 10 2E 00 00 00 00 00 00 00 00 00 00 04 05 1A 09 15 09 25 09 FF FF FF FF FF FF 00 00 00 00 00 00 00 00 DA CE 02 00 6A BC 01 00 10 20 00 00 48 03 60 3F',
  reversePowerStatus:
    'A5 10 2E A5 A5 A0 A5 AA A5 80 56 FC FF 01 02 38 09 38 09 38 09 FF FF FF FF FF FF E0 40 FD FF 00 00 00 80 FF FF FF FF FF FF FF FF 00 00 00 00 00 00 FA 3E',
  infoRequest: 'A5 01 01 01 B3 78',
  infoResponse:
    'A5 01 23 01 01 02 01 01 8C E9 42 6B 06 32 34 30 31 31 37 05 32 2E 34 2E 31 0C D0 9D D0 B0 D1 81 D0 BE D1 81 20 33 5D 40',
  authenticateRequest: 'A5 02 06 02 04 30 30 34 32 42 46',
  authenticateRefusal: 'A5 7F 03 02 02 04 AC 03',
  controlRequest: 'A5 20 04 03 02 10 0E 35 2A',
  controlResponse: 'A5 20 01 03 62 B3',
  writeSettingsRequest: 'A5 30 0D 04 01 00 91 00 00 00 2C 01 FB FF FF FF A7 35',
  loggingResponse: 'A5 40 0B 05 0A 00 03 01 00 25 70 8F 00 00 12 6A',
  readRecordsRequest: 'A5 50 08 06 04 11 00 78 00 00 00 AF A0',
  readRecordsResponse: 'A5 50 09 06 78 00 00 00 40 0B 00 00 73 C1',
  tripSampleRecords:
    'A5 51 35 06 78 00 00 00 52 08 00 00 49 08 E8 08 F2 08 EF 08 BC 1B 00 00 94 11 00 00 D6 20 00 00 52 08 00 00 49 08 E8 08 F2 08 EF 08 BC 1B 00 00 94 11 00 00 D6 20 00 00 8A 30',
  settingRecords: 'A5 51 13 07 00 00 00 00 01 00 8C 00 00 00 0A 00 00 00 E2 04 00 00 FE 7F',
  eventRecords:
    'A5 51 45 08 03 05 00 00 8C E9 42 6B 01 05 11 00 52 08 00 00 49 08 E8 08 F2 08 EF 08 BC 1B 00 00 94 11 00 00 D6 20 00 00 C8 E9 42 6B 03 00 01 00 87 00 00 00 8C 00 00 00 00 00 00 00 00 00 00 00 00 00 00 00 00 00 00 00 29 ED',
  tripRecords: 'A5 51 14 09 00 00 00 00 11 00 8C E9 42 6B 05 32 00 B8 0B 86 0B 78 05 7D FF',
  liveSamples: 'A5 61 1C 00 5C 26 05 52 08 00 00 49 08 E8 08 F2 08 EF 08 BC 1B 00 00 94 11 00 00 D6 20 00 00 66 4E',
};

type VectorName = keyof typeof FRAME_HEX;

export const VECTOR_NAMES = Object.keys(FRAME_HEX) as VectorName[];

export function getVector(name: VectorName) {
  return fromHex(FRAME_HEX[name].replaceAll(' ', ''));
}

export function getVectorFrame(name: VectorName) {
  const frameBytes = getVector(name);
  return { command: frameBytes[1], payload: frameBytes.slice(3, -2) };
}
