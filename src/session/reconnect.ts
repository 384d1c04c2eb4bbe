import { LinkError } from '@/domain/linkError';

export const MAX_RECONNECT_ATTEMPTS = 3;
const RECONNECT_DELAY_MS = 2000;

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancel = (): void => {
      clearTimeout(timer);
      reject(new LinkError('cancelled', 'the reconnect was cancelled'));
    };
    const timer = setTimeout(() => {
      signal.removeEventListener('abort', cancel);
      resolve();
    }, delayMs);
    signal.addEventListener('abort', cancel);
  });
}

interface RetryOptions<Connection> {
  connect: () => Promise<Connection>;
  onAttempt: (attemptNumber: number) => void;
  signal: AbortSignal;
}

/** Calls `connect` up to 3 times, each after a 2 s delay. Rejects with the last error. */
export async function connectWithRetries<Connection>({
  connect,
  onAttempt,
  signal,
}: RetryOptions<Connection>): Promise<Connection> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    onAttempt(attemptNumber);
    await waitUnlessAborted(RECONNECT_DELAY_MS, signal);
    try {
      return await connect();
    } catch (error) {
      const isOtherDevice = error instanceof LinkError && error.code === 'different_device';
      if (attemptNumber === MAX_RECONNECT_ATTEMPTS || signal.aborted || isOtherDevice) throw error;
    }
  }
}
