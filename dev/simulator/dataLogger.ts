import type { SampleValues } from '@/domain/measurement';
import { LOGGING_CHANNEL_BITS, STOP_MODE_CODES } from '@/protocol/wireCodes';

import type { DeviceConfig } from './deviceConfig';
import type { History } from './history';
import type { MotorTimeline, Sampler } from './motorTimeline';
import { toUnixSeconds, type StoredLoggerRecord, type Table } from './records';
import { Refusal } from './refusal';

export interface LoggerParameters {
  intervalS: number;
  channelMask: number;
  stopMode: number;
}

export interface LoggerStatus extends LoggerParameters {
  isRecording: boolean;
  memoryUsedPct: number;
  remainingRecordCount: number;
}

interface LoggerRun extends LoggerParameters {
  firstIndex: number;
  startedAtMs: number;
  clockOffsetMs: number;
  /** Null while recording. */
  result: { recordCount: number; sampler: Sampler } | null;
}

const MAX_INTERVAL_S = 3600;
const ALL_CHANNELS_MASK = 0b111;
/** The existing recording continues for this share of its length after the latest trip. */
const POST_TRIP_FRACTION = 0.05;

/** The interval recorder. It stores only when it ran, and computes each record on demand. */
export class DataLogger {
  private parameters: LoggerParameters = {
    intervalS: 60,
    channelMask: ALL_CHANNELS_MASK,
    stopMode: STOP_MODE_CODES.manual,
  };
  private run: LoggerRun;
  private timeMs = -Infinity;

  constructor(
    private readonly config: DeviceConfig,
    private readonly timeline: MotorTimeline,
    history: History,
  ) {
    const recordCount = config.loggerRecordCount;
    const postTripCount = Math.min(60, Math.floor(recordCount * POST_TRIP_FRACTION));
    this.run = {
      ...this.parameters,
      firstIndex: 0,
      startedAtMs: history.latestTripMs - (recordCount - postTripCount) * this.parameters.intervalS * 1000,
      clockOffsetMs: 0,
      result: { recordCount, sampler: history.createLoggerSampler() },
    };
  }

  get isRecording(): boolean {
    return this.run.result === null;
  }

  /** The earliest time that a record still needs from the motor's timeline. */
  get oldestNeededMs(): number {
    if (!this.isRecording) return Infinity;
    return Math.max(this.run.startedAtMs, this.timeMs - this.config.loggerCapacity * this.run.intervalS * 1000);
  }

  get status(): LoggerStatus {
    const { loggerCapacity } = this.config;
    const usedCount = Math.min(loggerCapacity, this.recordCount);
    return {
      ...this.parameters,
      isRecording: this.isRecording,
      memoryUsedPct: Math.floor((100 * usedCount) / loggerCapacity),
      remainingRecordCount: loggerCapacity - usedCount,
    };
  }

  get table(): Table<StoredLoggerRecord> {
    const { run, recordCount } = this;
    const sampler = run.result?.sampler ?? this.timeline.createSampler();
    return {
      firstIndex: run.firstIndex + Math.max(0, recordCount - this.config.loggerCapacity),
      endIndex: run.firstIndex + recordCount,
      getRecord: (index) => {
        const timeMs = run.startedAtMs + (index - run.firstIndex) * run.intervalS * 1000;
        return {
          atS: toUnixSeconds(timeMs + run.clockOffsetMs),
          values: maskChannels(sampler(timeMs), run.channelMask),
        };
      },
    };
  }

  advanceTo(timeMs: number): void {
    this.timeMs = timeMs;
    const isFull = this.recordCount >= this.config.loggerCapacity;
    if (isFull && this.run.stopMode === STOP_MODE_CODES.full) this.finishRun(this.config.loggerCapacity);
  }

  configure(parameters: LoggerParameters): void {
    const { intervalS, channelMask, stopMode } = parameters;
    if (this.isRecording) throw new Refusal('recording');
    const isIntervalValid = intervalS >= 1 && intervalS <= MAX_INTERVAL_S;
    const isMaskValid = channelMask >= 1 && channelMask <= ALL_CHANNELS_MASK;
    if (!isIntervalValid || !isMaskValid || stopMode > STOP_MODE_CODES.full) throw new Refusal('invalid_value');
    this.parameters = parameters;
  }

  /** Erases the previous recording. Indexes continue after it. */
  start(clockOffsetMs: number): void {
    if (this.isRecording) throw new Refusal('recording');
    const firstIndex = this.table.endIndex;
    this.run = { ...this.parameters, firstIndex, startedAtMs: this.timeMs, clockOffsetMs, result: null };
  }

  stop(): void {
    this.finishRun(this.recordCount);
  }

  /** Includes overwritten records. */
  private get recordCount(): number {
    const { result, startedAtMs, intervalS } = this.run;
    return result?.recordCount ?? Math.floor((this.timeMs - startedAtMs) / (intervalS * 1000)) + 1;
  }

  private finishRun(recordCount: number): void {
    this.run.result ??= { recordCount, sampler: this.timeline.createSampler() };
  }
}

function maskChannels(values: SampleValues, channelMask: number): SampleValues {
  const isOff = (bit: number): boolean => (channelMask & (1 << bit)) === 0;
  return {
    ...values,
    ...(isOff(LOGGING_CHANNEL_BITS.currents) && { iA: null, iB: null, iC: null }),
    ...(isOff(LOGGING_CHANNEL_BITS.voltages) && { uA: null, uB: null, uC: null }),
    ...(isOff(LOGGING_CHANNEL_BITS.powers) && { p: null, q: null, s: null }),
  };
}
