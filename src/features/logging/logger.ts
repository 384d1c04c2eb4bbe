import { createStore } from 'zustand/vanilla';

import { getDeviceIdentity } from '@/domain/device';
import { DeviceError, isDeviceError } from '@/domain/deviceError';
import { convertLoggerRecords } from '@/domain/loggerRecording';
import type { LoggingConfig, LoggingParameters, LoggingState } from '@/domain/logging';
import type { IndexRange, TransferOptions } from '@/domain/transfer';
import type { Unsubscribe } from '@/services/deviceLink';
import type { Session } from '@/session/session';
import { isActive } from '@/session/sessionState';
import { setActiveInterval } from '@/session/setActiveInterval';

import { readTableRange } from '../transfer/readTableRange';
import type { Transfer } from '../transfer/transfer';
import {
  countEdits,
  getDifferences,
  getEditedParameters,
  INITIAL_LOGGER_STATE,
  type LoggerDownload,
  type LoggerState,
} from './loggerState';

const REFRESH_INTERVAL_MS = 2000;

/** `not_applied`: the read-back differs from the request. `unknown`: the device may hold either value. */
export type LoggerOutcome = 'confirmed' | 'not_applied' | 'unknown';

/** The device's interval recorder: its parameters, its state and the download of its recording. */
export class Logger {
  readonly store = createStore<LoggerState>(() => INITIAL_LOGGER_STATE);

  private isRefreshing = false;

  constructor(
    private readonly session: Session,
    readonly transfer: Transfer,
  ) {}

  /** Keeps the state current until the returned function is called. */
  watch(): Unsubscribe {
    this.markStale();
    void this.refresh();
    const stopInterval = setActiveInterval(this.session, () => void this.refresh(), REFRESH_INTERVAL_MS);
    const unsubscribe = this.session.store.subscribe((state, previousState) => {
      if (isActive(state) === isActive(previousState)) return;
      this.markStale();
      void this.refresh();
    });
    return () => {
      stopInterval();
      unsubscribe();
      this.markStale();
    };
  }

  async refresh(): Promise<void> {
    if (this.isRefreshing || !isActive(this.session.store.getState())) return;
    this.isRefreshing = true;
    try {
      const config = await this.readConfig();
      if (config.state !== 'recording' && this.store.getState().storedRange === null) {
        const storedRange = await this.readStoredRange();
        if (this.store.getState().config === config) this.store.setState({ storedRange });
      }
    } catch (readError) {
      if (!(readError instanceof DeviceError)) throw readError;
      this.store.setState({ isCurrent: false, readError });
    } finally {
      this.isRefreshing = false;
    }
  }

  editParameters(changes: Partial<LoggingParameters>): void {
    this.store.setState(({ config, edits }) => ({
      edits: config ? getDifferences({ ...edits, ...changes }, config) : {},
    }));
  }

  discardEdits(): void {
    this.store.setState({ edits: {} });
  }

  /** Writes the edits and reads them back. An edit that the device does not hold afterwards stays pending. */
  async writeEdits(): Promise<LoggerOutcome> {
    await this.readConfig();
    const state = this.store.getState();
    if (countEdits(state) === 0) return 'confirmed';
    const parameters = getEditedParameters(state);
    if (parameters === null) throw new DeviceError('not_sent', 'stopMode is unknown; expected manual or full');
    await waitForResponse(this.session.client.setLogging(parameters));
    if ((await this.readBackConfig()) === null) return 'unknown';
    return countEdits(this.store.getState()) === 0 ? 'confirmed' : 'not_applied';
  }

  /** Writes the edits, and starts only when the device holds them. Starting erases the stored recording. */
  async startRecording(): Promise<LoggerOutcome> {
    const writeOutcome = await this.writeEdits();
    if (writeOutcome === 'not_applied') return writeOutcome;
    if (writeOutcome === 'unknown') throw new DeviceError('no_response', 'the logging parameters were not read back');
    if (this.store.getState().config?.state === 'recording') {
      throw new DeviceError('refused', 'the logging state is recording; expected idle', 'recording');
    }
    return this.changeState(this.session.client.startLogging(), 'recording');
  }

  stopRecording(): Promise<LoggerOutcome> {
    return this.changeState(this.session.client.stopLogging(), 'idle');
  }

  /** Resolves to null after a cancellation or a failure. The result stays in the store until it is saved or discarded. */
  async downloadRecording(): Promise<LoggerDownload | null> {
    const download = await this.transfer.run((options) => this.readRecording(options));
    if (download !== null) this.store.setState({ unsavedDownload: download });
    return download;
  }

  /** Records that the file `fileId` holds the next recording of the unsaved download. */
  markSaved(fileId: string): void {
    const download = this.store.getState().unsavedDownload;
    if (download === null) return;
    const { recordings, range, recordCount, isPartial } = download;
    const fileIds = [...download.fileIds, fileId];
    this.store.setState(
      fileIds.length < recordings.length
        ? { unsavedDownload: { ...download, fileIds } }
        : { unsavedDownload: null, savedDownload: isPartial ? null : { fileIds, range, recordCount } },
    );
  }

  discardDownload(): void {
    this.store.setState({ unsavedDownload: null });
  }

  private markStale(): void {
    this.store.setState({ isCurrent: false, storedRange: null });
  }

  private async readConfig(): Promise<LoggingConfig> {
    const config = await this.session.client.getLogging();
    this.store.setState(({ config: previous, storedRange, edits }) => {
      const hasSameRecords =
        config.state === previous?.state && config.remainingRecordCount === previous.remainingRecordCount;
      return {
        config,
        isCurrent: true,
        readError: null,
        isOutcomeUnknown: false,
        storedRange: hasSameRecords ? storedRange : null,
        edits: getDifferences(edits, config),
      };
    });
    return config;
  }

  /** Resolves to null when the read fails. */
  private async readBackConfig(): Promise<LoggingConfig | null> {
    try {
      return await this.readConfig();
    } catch (error) {
      if (!(error instanceof DeviceError)) throw error;
      this.markStale();
      return null;
    }
  }

  private readStoredRange(signal?: AbortSignal): Promise<IndexRange> {
    return readTableRange((options) => this.session.client.readLoggerRecords(options), signal);
  }

  /** Never resends `request`: when its response is lost, the state that the device reports is the outcome. */
  private async changeState(request: Promise<void>, expectedState: LoggingState): Promise<LoggerOutcome> {
    const isAcknowledged = await waitForResponse(request);
    this.markStale();
    this.store.setState({ isOutcomeUnknown: !isAcknowledged });
    const config = await this.readBackConfig();
    if (config === null) return isAcknowledged ? 'confirmed' : 'unknown';
    return config.state === expectedState ? 'confirmed' : 'not_applied';
  }

  private async readRecording(options: Required<TransferOptions>): Promise<LoggerDownload> {
    // Indexes continue after an erase, so a read that ends at `range.endIndex` holds no record of a later recording.
    const range = await this.readStoredRange(options.signal);
    const { records, gaps } = await this.session.client.readLoggerRecords({ ...range, ...options });
    if (records.length === 0) {
      throw new DeviceError('refused', `no record from index ${range.firstIndex} is stored`, 'no_such_record');
    }
    return {
      recordings: convertLoggerRecords(records, getDeviceIdentity(this.session.store.getState().info)),
      fileIds: [],
      range,
      recordCount: records.length,
      isPartial: gaps.some((gap) => gap.endIndex >= range.endIndex),
    };
  }
}

/** Resolves to false when the response to `request` is lost. */
async function waitForResponse(request: Promise<void>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (isDeviceError(error, 'no_response')) return false;
    throw error;
  }
}
