import { OVER_RANGE, computeApparentPower, type Measurement, type SampleValues } from '@/domain/measurement';

import type { PayloadReader } from './payloadReader';
import { NOT_MEASURED_I32, NOT_MEASURED_U16, NOT_MEASURED_U32, SATURATED_CURRENT } from './wireCodes';

export const SAMPLE_SIZE = 24;

/** Returns amperes. */
export function readCurrent(reader: PayloadReader, currentMultiplier: number): Measurement {
  const wireValue = reader.readU16();
  if (wireValue === NOT_MEASURED_U16) return null;
  return wireValue === SATURATED_CURRENT ? OVER_RANGE : (wireValue * currentMultiplier) / 100;
}

/** Returns volts. */
export function readVoltage(reader: PayloadReader): Measurement {
  const wireValue = reader.readU16();
  return wireValue === NOT_MEASURED_U16 ? null : wireValue / 10;
}

/** Returns kW, kvar or kVA. */
export function readPower(reader: PayloadReader): Measurement {
  const wireValue = reader.readI32();
  return wireValue === NOT_MEASURED_I32 ? null : wireValue / 1000;
}

/** Returns kWh or kvarh. */
export function readEnergy(reader: PayloadReader): Measurement {
  const wireValue = reader.readU32();
  return wireValue === NOT_MEASURED_U32 ? null : wireValue / 10;
}

export function readSampleValues(reader: PayloadReader, currentMultiplier: number): SampleValues {
  const iA = readCurrent(reader, currentMultiplier);
  const iB = readCurrent(reader, currentMultiplier);
  const iC = readCurrent(reader, currentMultiplier);
  const uA = readVoltage(reader);
  const uB = readVoltage(reader);
  const uC = readVoltage(reader);
  const p = readPower(reader);
  const q = readPower(reader);
  const s = readPower(reader) ?? computeApparentPower(p, q);
  return { iA, iB, iC, uA, uB, uC, p, q, s };
}
