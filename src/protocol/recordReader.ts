import { DeviceError, isDeviceError } from '@/domain/deviceError';
import type { TransferOptions, TransferResult } from '@/domain/transfer';

import type { Request } from './requestQueue';
import { TableRead, type TableQuery } from './tableRead';
import { COMMANDS } from './wireCodes';

/** On the slow link, one RECORDS frame behind a status and live samples takes up to 2.5 s. */
const STALL_TIMEOUT_MS = 3000;
const MAX_FAILURES_WITHOUT_PROGRESS = 10;

interface Job extends Pick<TransferOptions, 'onProgress'> {
  read: TableRead<unknown>;
  failureCount: number;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** One READ_RECORDS request and the frames that follow it. */
interface Stream {
  job: Job;
  /** Null until the device responds. */
  requestId: number | null;
  stallTimer?: ReturnType<typeof setTimeout>;
}

/**
 * Runs table reads one at a time, because a device has one stream. A short table that cannot resume goes first, then
 * the newest download; an interrupted download continues from its first missing record.
 */
export class RecordReader {
  private jobs: Job[] = [];
  private stream: Stream | null = null;
  private state: 'paused' | 'running' | 'closed' = 'paused';

  constructor(private readonly sendRequest: (request: Request) => Promise<Uint8Array>) {}

  /** Stays pending while the reader is paused. */
  async readRecords<TableRecord>(
    query: TableQuery<TableRecord>,
    { signal, onProgress }: TransferOptions = {},
  ): Promise<TransferResult<TableRecord>> {
    const createCancelError = (): DeviceError =>
      new DeviceError('cancelled', `the read of table ${query.table.code} was cancelled`);
    if (signal?.aborted || this.state === 'closed') throw createCancelError();

    const read = new TableRead(query);
    const cancel = (): void => this.jobs.find((job) => job.read === read)?.reject(createCancelError());
    signal?.addEventListener('abort', cancel);
    try {
      await new Promise<void>((resolve, reject) => {
        this.jobs.unshift({ read, onProgress, failureCount: 0, resolve, reject });
        this.updateStream();
      });
      return read.result;
    } finally {
      signal?.removeEventListener('abort', cancel);
      this.jobs = this.jobs.filter((job) => job.read !== read);
      this.updateStream();
    }
  }

  resume(): void {
    if (this.state === 'paused') this.state = 'running';
    this.updateStream();
  }

  pause(): void {
    if (this.state === 'running') this.state = 'paused';
    this.updateStream();
  }

  /** Cancels every read, including later ones. */
  close(): void {
    this.state = 'closed';
    this.updateStream();
    for (const job of this.jobs) job.reject(new DeviceError('cancelled', 'the record reader is closed'));
  }

  handleRecords(payload: Uint8Array): void {
    const { stream } = this;
    if (stream === null || payload[0] !== stream.requestId) return;
    this.advanceStream(stream, (read) => {
      if (!read.acceptRecords(payload.subarray(1))) this.retryStream(stream);
      else if (read.isResumable) stream.job.failureCount = 0;
    });
  }

  /** Makes the device's stream serve the job with the highest priority. */
  private updateStream(): void {
    const priorityJob = this.jobs.findLast(({ read }) => !read.isResumable) ?? this.jobs[0];
    const job = this.state === 'running' ? priorityJob : undefined;
    const previousStream = this.stream;
    if (job === previousStream?.job) return;

    this.clearStream();
    if (job !== undefined) this.startStream(job);
    else if (previousStream?.job.read.hasUnreadRecords) this.cancelDeviceStream();
  }

  private startStream(job: Job): void {
    const stream: Stream = { job, requestId: null };
    this.stream = stream;
    this.sendRequest({
      command: COMMANDS.readRecords,
      payload: job.read.prepareRequest(),
      onResponse: (payload, requestId) => {
        stream.requestId = requestId;
        this.advanceStream(stream, (read) => read.acceptResponse(payload));
      },
    }).catch((error: unknown) => {
      if (this.stream !== stream) return;
      if (isDeviceError(error, 'no_response')) this.retryStream(stream);
      else job.reject(error);
    });
  }

  /** Applies a frame to the stream's read, then completes the job or waits for the next frame. */
  private advanceStream(stream: Stream, applyFrame: (read: TableRead<unknown>) => void): void {
    if (this.stream !== stream) return;
    const { job } = stream;
    try {
      applyFrame(job.read);
    } catch (error) {
      job.reject(error);
      return;
    }
    if (this.stream !== stream) return;

    clearTimeout(stream.stallTimer);
    if (job.read.isComplete) {
      // Further frames of this stream are ignored.
      stream.requestId = null;
      job.resolve();
    } else {
      stream.stallTimer = setTimeout(() => this.retryStream(stream), STALL_TIMEOUT_MS);
    }
    job.onProgress?.(job.read.progress);
  }

  private retryStream({ job }: Stream): void {
    job.failureCount++;
    if (job.failureCount >= MAX_FAILURES_WITHOUT_PROGRESS) {
      job.reject(new DeviceError('no_response', `the read made no progress in ${job.failureCount} attempts`));
      return;
    }
    this.clearStream();
    this.updateStream();
  }

  private clearStream(): void {
    clearTimeout(this.stream?.stallTimer);
    this.stream = null;
  }

  private cancelDeviceStream(): void {
    this.sendRequest({ command: COMMANDS.cancelRead }).catch((error: unknown) => {
      // If CANCEL_READ fails, the stream ends by itself and its frames are discarded by request id.
      if (!(error instanceof DeviceError)) throw error;
    });
  }
}
