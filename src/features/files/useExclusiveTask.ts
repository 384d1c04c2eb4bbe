import { useEffect, useRef } from 'react';

interface ExclusiveTask {
  /** Does nothing while an earlier task runs: the picker and the share sheet reject a second call. */
  runTask: (task: (signal: AbortSignal) => Promise<void>) => void;
  abortTask: () => void;
}

/** Runs one task at a time, and aborts it when the caller unmounts. A task must not reject. */
export function useExclusiveTask(): ExclusiveTask {
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    runTask: (task) => {
      if (controllerRef.current !== null) return;
      controllerRef.current = new AbortController();
      void task(controllerRef.current.signal).finally(() => {
        controllerRef.current = null;
      });
    },
    abortTask: () => controllerRef.current?.abort(),
  };
}
