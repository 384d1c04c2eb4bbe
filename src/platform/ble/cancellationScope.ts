import { Emitter } from '@/domain/emitter';
import type { LinkError } from '@/domain/linkError';
import type { Unsubscribe } from '@/services/deviceLink';

/**
 * Ends a sequence of native calls that may never settle. Unlike React Native's `AbortSignal`, it carries the error
 * that caused the cancellation.
 */
export class CancellationScope {
  private error: LinkError | null = null;
  private readonly cancellations = new Emitter<LinkError>();

  get isCancelled(): boolean {
    return this.error !== null;
  }

  /** Only the first call has an effect. */
  cancel(error: LinkError): void {
    if (this.error !== null) return;
    this.error = error;
    this.cancellations.emit(error);
  }

  throwIfCancelled(): void {
    if (this.error !== null) throw this.error;
  }

  /** Calls `listener` once, immediately if the scope is already cancelled. */
  onCancel(listener: (error: LinkError) => void): Unsubscribe {
    if (this.error !== null) listener(this.error);
    return this.cancellations.subscribe(listener);
  }

  /** Settles like `operation`, or rejects on cancellation. A cancelled scope does not call `operation`. */
  runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (this.error !== null) return Promise.reject(this.error);
    return new Promise((resolve, reject) => {
      const unsubscribe = this.cancellations.subscribe(reject);
      void operation().then(resolve, reject).finally(unsubscribe);
    });
  }

  /** Resolves after `delayMs`, or rejects on cancellation. */
  async waitForDelay(delayMs: number): Promise<void> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      await this.runOperation(() => new Promise<void>((resolve) => (timer = setTimeout(resolve, delayMs))));
    } finally {
      clearTimeout(timer);
    }
  }
}
