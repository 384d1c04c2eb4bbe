import type { CfgLine } from './cfgFields';
import type { CfgTime } from './cfgTime';

export const DATA_FORMATS = ['ASCII', 'BINARY', 'BINARY32', 'FLOAT32'] as const;

export type DataFormat = (typeof DATA_FORMATS)[number];
export type BinaryFormat = Exclude<DataFormat, 'ASCII'>;
export type Revision = 1991 | 1999 | 2013;

export interface AnalogChannelConfig {
  name: string;
  phaseId: string;
  /** The "circuit component being monitored" field. */
  component: string;
  unit: string;
  multiplier: number;
  offset: number;
  /** The declared range of the raw values; NaN when blank. */
  minRawValue: number;
  maxRawValue: number;
  /** The factor to primary values: 1 for a primary channel, null for a secondary channel with no usable ratio. */
  primaryRatio: number | null;
}

export interface StatusChannelConfig {
  name: string;
  component: string;
}

export interface RateSegment {
  /** 0 when only the timestamps give the time. */
  rateHz: number;
  /** The number of samples up to the end of this segment, earlier segments included. */
  endSample: number;
}

/** The content of a CFG file. */
export interface ComtradeConfig {
  stationName: string;
  deviceId: string;
  revision: Revision;
  analogChannels: AnalogChannelConfig[];
  statusChannels: StatusChannelConfig[];
  /** 0 when blank. */
  lineFrequencyHz: number;
  rateSegments: RateSegment[];
  /** Null when the CFG declares no count. */
  sampleCount: number | null;
  startTime: CfgTime | null;
  triggerTime: CfgTime | null;
  dataFormat: DataFormat;
  /** The duration of one unit of a DAT timestamp, the time multiplier included. */
  timestampUnitS: number;
  /** The UTC offset of `startTime` and `triggerTime`. */
  timeOffsetMin: number | null;
  /** The UTC offset of the site. */
  localOffsetMin: number | null;
  /** The line that was read as the time codes, if it could also be a time multiplier with a decimal comma. */
  ambiguousTimeLine?: CfgLine;
}

/** The columns of a DAT file, unscaled, with NaN for each missing timestamp or sample. */
export interface RawData {
  timestamps: Float64Array;
  analogColumns: Float64Array[];
  /** The requested status channels, by index. */
  statusColumns: Map<number, Uint8Array>;
  /** The rows in the file, which can be more than the columns hold. */
  fileRowCount: number;
}

/** Returns zeroed columns for `rowCount` rows. */
export function allocateRawData(config: ComtradeConfig, statusIndexes: readonly number[], rowCount: number): RawData {
  return {
    timestamps: new Float64Array(rowCount),
    analogColumns: config.analogChannels.map(() => new Float64Array(rowCount)),
    statusColumns: new Map(statusIndexes.map((index) => [index, new Uint8Array(rowCount)])),
    fileRowCount: rowCount,
  };
}
