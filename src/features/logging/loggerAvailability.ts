import { countEdits, getParameterProblem, type LoggerState } from './loggerState';

export type LoggerAction = 'start' | 'stop' | 'write';

export const STALE_REASON = 'Waiting for the logging state';
export const RECORDING_REASON = 'Stop the recording to change its parameters';

/** Returns why the logger's state disables `action`, in the user's words, or null when it allows it. */
export function getLoggerDisabledReason(
  state: LoggerState,
  action: LoggerAction,
  isDownloading: boolean,
): string | null {
  if (state.config === null || !state.isCurrent) return STALE_REASON;
  const loggingState = state.config.state;
  switch (action) {
    case 'stop':
      return loggingState === 'idle' ? 'Nothing is being recorded' : null;
    case 'write':
      if (loggingState === 'recording') return RECORDING_REASON;
      return countEdits(state) === 0 ? null : getParameterProblem(state);
    case 'start':
      if (loggingState !== 'idle')
        return loggingState === 'recording' ? 'Already recording' : 'The logging state is unknown';
      return isDownloading ? 'Wait for the download: a start would erase it' : getParameterProblem(state);
  }
}
