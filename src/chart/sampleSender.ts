import type { Recording } from '@/domain/recording';

import type { AppMessage } from './messages';
import { sliceSamples, type SampleColumns } from './sampleBuffer';
import { encodeSampleChunk, getChunkBytesPerSample } from './sampleChunk';
import { findLowerBound } from './sampleIndex';

/** Gives messages of 320 kB in base64. */
const MAX_CHUNK_BYTES = 240_000;

export interface SampleSource {
  recording: Recording;
  channelIndexes: number[];
  isLive: boolean;
}

function getLastTimeS({ timesS }: Recording): number {
  return timesS[timesS.length - 1] ?? -Infinity;
}

/** Returns a string that changes when the columns or the meaning of their times change. */
function getColumnsKey({ recording, channelIndexes }: SampleSource): string {
  const names = channelIndexes.map((index) => recording.channels[index]?.name);
  return JSON.stringify([channelIndexes, names, recording.timeOrigin?.epochMs]);
}

/** Returns true when the samples that were sent from `previous` are also valid for `next`. */
function isContinuation(previous: SampleSource, next: SampleSource): boolean {
  if (getColumnsKey(previous) !== getColumnsKey(next)) return false;
  if (next.isLive) return previous.isLive && getLastTimeS(next.recording) >= getLastTimeS(previous.recording);
  return previous.recording.channels === next.recording.channels;
}

/** Keeps the samples of one page equal to those of a recording. Sends a chunk per task, so that the UI stays responsive. */
export class SampleSender {
  private source: SampleSource | null = null;
  private lastSentTimeS = -Infinity;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly sendMessage: (message: AppMessage) => void) {}

  update(source: SampleSource): void {
    const { recording, channelIndexes, isLive } = source;
    const isRestart = this.source === null || !isContinuation(this.source, source);
    this.source = source;
    if (isRestart) {
      this.lastSentTimeS = -Infinity;
      this.sendMessage({ type: 'clearSamples', channelIndexes });
    } else if (!isLive || getLastTimeS(recording) === this.lastSentTimeS) {
      return;
    }

    const { timesS } = recording;
    const windowStartS = timesS[0] ?? 0;
    let startIndex = findLowerBound(timesS, Math.max(windowStartS, this.lastSentTimeS));
    if (timesS[startIndex] === this.lastSentTimeS) startIndex += 1;

    const columns = channelIndexes.flatMap((index) => recording.channels[index]?.values ?? []);
    clearTimeout(this.timer);
    this.sendChunks({ timesS, columns }, startIndex, windowStartS);
  }

  /** Stops a transfer that is in progress. The next update starts from the first sample. */
  reset(): void {
    clearTimeout(this.timer);
    this.source = null;
  }

  private sendChunks(samples: SampleColumns, startIndex: number, windowStartS: number): void {
    const chunkLength = Math.floor(MAX_CHUNK_BYTES / getChunkBytesPerSample(samples.columns.length));
    const endIndex = Math.min(startIndex + chunkLength, samples.timesS.length);
    const isLast = endIndex === samples.timesS.length;
    const chunk = encodeSampleChunk(sliceSamples(samples, startIndex, endIndex));
    this.sendMessage({ type: 'appendSamples', chunk, windowStartS, isLast });
    this.lastSentTimeS = samples.timesS[endIndex - 1] ?? -Infinity;
    if (!isLast) this.timer = setTimeout(() => this.sendChunks(samples, endIndex, windowStartS));
  }
}
