import { LIVE_WINDOW_S } from '@/chart/messages';
import { SampleBuffer } from '@/chart/sampleBuffer';
import { SAMPLE_CHANNELS, type Sample } from '@/domain/measurement';
import type { Recording } from '@/domain/recording';
import { createTimestamp, type Timestamp } from '@/domain/timestamp';

export const LIVE_INTERVAL_MS = 100;

/** The limit is a count, not an age, so that time in the background or without a link discards no sample. */
const MAX_SAMPLE_COUNT = (1000 * LIVE_WINDOW_S) / LIVE_INTERVAL_MS;

/** A longer step between two samples means that at least one is missing. */
const MAX_CONTINUOUS_STEP_MS = 1.5 * LIVE_INTERVAL_MS;
/** The longest delay of a frame on the link. A larger difference between the two clocks means a reboot. */
const MAX_FRAME_DELAY_MS = 3000;
const UPTIME_MODULUS_MS = 2 ** 32;

export type LiveSamples = Pick<Recording, 'timesS' | 'channels' | 'timeOrigin'>;

interface LastSample {
  uptimeMs: number;
  /** From the time origin. */
  timeMs: number;
}

/** The last 10 minutes of collection. Converts the device's uptime to the phone's time, and marks each gap. */
export class LiveWindow {
  private readonly buffer = new SampleBuffer(SAMPLE_CHANNELS.length);
  private readonly measuredKeys = new Set<keyof Sample>();
  private timeOrigin: Timestamp | null = null;
  private lastSample: LastSample | null = null;
  private isInterrupted = false;

  /** Appends the samples of one frame, whose `t` is the device's uptime. `receivedAtMs` is an epoch time. */
  appendFrame(samples: readonly Sample[], receivedAtMs: number): void {
    const [first] = samples;
    const last = samples.at(-1);
    if (!first || !last) return;
    const durationMs = last.t - first.t;
    this.timeOrigin ??= createTimestamp(receivedAtMs - durationMs);
    const startMs = this.computeStartMs(first.t, receivedAtMs - durationMs - this.timeOrigin.epochMs);

    if (this.lastSample && startMs - this.lastSample.timeMs > MAX_CONTINUOUS_STEP_MS) {
      this.appendGap(this.lastSample.timeMs + LIVE_INTERVAL_MS);
    }
    this.buffer.append({
      timesS: Float64Array.from(samples, ({ t }) => (startMs + t - first.t) / 1000),
      columns: SAMPLE_CHANNELS.map(({ key }) => Float64Array.from(samples, (sample) => sample[key] ?? NaN)),
    });
    for (const { key } of SAMPLE_CHANNELS) {
      if (samples.some((sample) => sample[key] !== null)) this.measuredKeys.add(key);
    }
    this.lastSample = { uptimeMs: last.t, timeMs: startMs + durationMs };
    this.isInterrupted = false;
    this.buffer.discardBefore(this.buffer.getSamples().timesS.at(-MAX_SAMPLE_COUNT) ?? -Infinity);
  }

  /** Records that the stream has stopped: the device can reboot before the next frame. */
  markInterrupted(): void {
    this.isInterrupted = true;
  }

  /** Returns views of the window, without the channels that the device does not measure. */
  getSamples(): LiveSamples {
    const { timesS, columns } = this.buffer.getSamples();
    const channels = SAMPLE_CHANNELS.flatMap(({ key, name, unit }, index) => {
      const values = columns[index];
      return values && this.measuredKeys.has(key) ? [{ name, unit, values }] : [];
    });
    return { timesS, channels, timeOrigin: this.timeOrigin };
  }

  /** Returns the time of a frame's first sample. `arrivalStartMs` is that time as estimated from the frame's arrival. */
  private computeStartMs(uptimeMs: number, arrivalStartMs: number): number {
    if (this.lastSample === null) return arrivalStartMs;
    // The u32 uptime wraps after 49.7 days. Any other decrease gives a step of weeks, which the checks below reject.
    const stepMs = (uptimeMs - this.lastSample.uptimeMs + UPTIME_MODULUS_MS) % UPTIME_MODULUS_MS;
    const uptimeStartMs = this.lastSample.timeMs + stepMs;
    const isContinuous = !this.isInterrupted && stepMs <= MAX_CONTINUOUS_STEP_MS;
    const matchesArrival = Math.abs(uptimeStartMs - arrivalStartMs) <= MAX_FRAME_DELAY_MS;
    if (stepMs > 0 && (isContinuous || matchesArrival)) return uptimeStartMs;
    // Times must ascend, with room for the gap, also after the phone's clock was set back.
    return Math.max(arrivalStartMs, this.lastSample.timeMs + 2 * LIVE_INTERVAL_MS);
  }

  private appendGap(timeMs: number): void {
    this.buffer.append({
      timesS: Float64Array.of(timeMs / 1000),
      columns: SAMPLE_CHANNELS.map(() => Float64Array.of(NaN)),
    });
  }
}
