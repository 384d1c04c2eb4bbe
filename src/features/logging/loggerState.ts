import { isUnknownEnumValue } from '@/domain/enumValue';
import type { LoggingConfig, LoggingParameters } from '@/domain/logging';
import type { Recording } from '@/domain/recording';
import type { IndexRange } from '@/domain/transfer';

export interface LoggerDownload {
  /** One for each file. There are several when the device's clock went back. */
  recordings: Recording[];
  /** The files that hold the first `fileIds.length` of `recordings`. */
  fileIds: string[];
  /** The indexes that the device held when the download started. */
  range: IndexRange;
  recordCount: number;
  /** True when the device erased the recording during the download, so that `recordings` is only its beginning. */
  isPartial: boolean;
}

export type SavedDownload = Pick<LoggerDownload, 'fileIds' | 'range' | 'recordCount'>;

export interface LoggerState {
  /** The latest configuration, however old. Null before the first response. */
  config: LoggingConfig | null;
  /** False when `config` may be stale. */
  isCurrent: boolean;
  /** The failure of the latest read. */
  readError: unknown;
  /** The indexes in the device's memory. Null while they are unknown, and while the device records. */
  storedRange: IndexRange | null;
  /** Parameters that the user changed and that are not on the device yet. */
  edits: Partial<LoggingParameters>;
  /** True from a start or stop with no response until the state has been read. */
  isOutcomeUnknown: boolean;
  unsavedDownload: LoggerDownload | null;
  /** The latest complete download that was saved, without its samples. */
  savedDownload: SavedDownload | null;
}

export const INITIAL_LOGGER_STATE: LoggerState = {
  config: null,
  isCurrent: false,
  readError: null,
  storedRange: null,
  edits: {},
  isOutcomeUnknown: false,
  unsavedDownload: null,
  savedDownload: null,
};

/** Returns the entries of `edits` that differ from `config`. */
export function getDifferences(edits: Partial<LoggingParameters>, config: LoggingConfig): Partial<LoggingParameters> {
  const { intervalS = config.intervalS, channels = config.channels, stopMode } = edits;
  const hasSameChannels =
    channels.length === config.channels.length && channels.every((channel) => config.channels.includes(channel));
  return {
    ...(intervalS !== config.intervalS && { intervalS }),
    ...(!hasSameChannels && { channels }),
    ...(stopMode !== undefined && stopMode !== config.stopMode && { stopMode }),
  };
}

export function countEdits({ edits }: Pick<LoggerState, 'edits'>): number {
  return Object.keys(edits).length;
}

/** Returns the parameters with the edits applied, or null while they are unread or the stop mode is unknown. */
export function getEditedParameters({ config, edits }: LoggerState): LoggingParameters | null {
  if (config === null) return null;
  const { intervalS, channels, stopMode } = { ...config, ...edits };
  return isUnknownEnumValue(stopMode) ? null : { intervalS, channels, stopMode };
}

/** Returns why the edited parameters cannot be used, in the user's words, or null when they can. */
export function getParameterProblem(state: LoggerState): string | null {
  const parameters = getEditedParameters(state);
  if (parameters === null) return 'Choose how the recording ends';
  return parameters.channels.length === 0 ? 'Switch on at least one channel' : null;
}

export function getStoredCount({ storedRange }: LoggerState): number | null {
  return storedRange && storedRange.endIndex - storedRange.firstIndex;
}

/** Returns the ids of the files that hold the whole stored recording, or null when this session has not saved it. */
export function getSavedFileIds({ storedRange, savedDownload }: LoggerState): string[] | null {
  return savedDownload !== null && savedDownload.range.endIndex === storedRange?.endIndex
    ? savedDownload.fileIds
    : null;
}

/**
 * Returns the time until the memory is full: for the running recording, or else for a new one with the edited
 * interval. A new recording erases the stored one, so it has the whole memory. Null while that is unknown.
 */
export function computeMemoryDurationS(state: LoggerState): number | null {
  const { config, edits, isCurrent } = state;
  if (config === null || !isCurrent) return null;
  if (config.state === 'recording') return config.remainingRecordCount * config.intervalS;
  const storedCount = getStoredCount(state);
  if (storedCount === null) return null;
  return (config.remainingRecordCount + storedCount) * (edits.intervalS ?? config.intervalS);
}
