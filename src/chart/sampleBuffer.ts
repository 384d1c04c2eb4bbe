import { findLowerBound } from './sampleIndex';

export interface SampleColumns {
  timesS: Float64Array;
  /** One for each channel, each as long as `timesS`. */
  columns: Float64Array[];
}

/** Returns views, not copies, of the samples from `startIndex` to `endIndex` (exclusive). */
export function sliceSamples({ timesS, columns }: SampleColumns, startIndex: number, endIndex: number): SampleColumns {
  return {
    timesS: timesS.subarray(startIndex, endIndex),
    columns: columns.map((column) => column.subarray(startIndex, endIndex)),
  };
}

function allocateSamples(channelCount: number, capacity: number): SampleColumns {
  return {
    timesS: new Float64Array(capacity),
    columns: Array.from({ length: channelCount }, () => new Float64Array(capacity)),
  };
}

/** A rolling window of samples. Appending takes amortized constant time, and memory is at most twice the window. */
export class SampleBuffer {
  private storage: SampleColumns;
  private startIndex = 0;
  private endIndex = 0;

  constructor(private readonly channelCount: number) {
    this.storage = allocateSamples(channelCount, 0);
  }

  /** Returns views of the window. Later calls never change their contents. */
  getSamples(): SampleColumns {
    return sliceSamples(this.storage, this.startIndex, this.endIndex);
  }

  append({ timesS, columns }: SampleColumns): void {
    if (this.endIndex + timesS.length > this.storage.timesS.length) this.reallocate(timesS.length);
    this.storage.timesS.set(timesS, this.endIndex);
    columns.forEach((column, index) => this.storage.columns[index]?.set(column, this.endIndex));
    this.endIndex += timesS.length;
  }

  discardBefore(timeS: number): void {
    this.startIndex += findLowerBound(this.storage.timesS.subarray(this.startIndex, this.endIndex), timeS);
  }

  private reallocate(addedCount: number): void {
    const samples = this.getSamples();
    this.storage = allocateSamples(this.channelCount, 2 * samples.timesS.length + addedCount);
    this.startIndex = 0;
    this.endIndex = 0;
    this.append(samples);
  }
}
