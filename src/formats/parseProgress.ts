export interface ParseOptions {
  /** Aborting rejects the operation with a `CancelledError`. */
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1, before each yield to the event loop. */
  onProgress?: (fraction: number) => void;
  /** True for a file in storage. It opens even if it fails a check that imports gained after it was stored. */
  isStored?: boolean;
}

export class CancelledError extends Error {
  override readonly name = 'CancelledError';
}

/** Await it after each few milliseconds of work, with the completed fraction from 0 to 1. */
export type Checkpoint = (fraction: number) => Promise<void>;

/** Leaves room for one more unit of work within the limit of 100 ms between yields. */
const YIELD_INTERVAL_MS = 30;

/** Returns a checkpoint that yields to the event loop when it is due, and rejects once `signal` is aborted. */
export function createCheckpoint({ signal, onProgress }: ParseOptions = {}): Checkpoint {
  let lastYieldMs = performance.now();
  return async (fraction) => {
    if (performance.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      onProgress?.(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldMs = performance.now();
    }
    if (signal?.aborted) throw new CancelledError('operation cancelled: signal is aborted');
  };
}

/** Returns a checkpoint for one stage, whose fractions 0 to 1 map to `start` to `end` of the whole operation. */
export function scaleCheckpoint(checkpoint: Checkpoint, start: number, end: number): Checkpoint {
  return (fraction) => checkpoint(start + fraction * (end - start));
}
