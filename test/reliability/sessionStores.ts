import { CONTROL_ACTION_LABELS, isStopAction } from '@/domain/control';
import { getDeviceIdentity } from '@/domain/device';
import { DeviceError } from '@/domain/deviceError';
import type { FileContent } from '@/domain/fileContent';
import { SETTING_CODES } from '@/domain/settings/catalogue';
import { DEVICE_STATE_LABELS } from '@/domain/status';
import { createDefaultName, getContentMetadata } from '@/features/files/contentMetadata';
import { LiveCollector } from '@/features/graphs/live/liveCollector';
import { DeviceTrips } from '@/features/graphs/trips/deviceTrips';
import { Logger } from '@/features/logging/logger';
import { EventLog } from '@/features/logs/eventLog';
import { DeviceSettings } from '@/features/settings/deviceSettings';
import { getConfirmedSettings } from '@/features/settings/settingsState';
import { Transfer } from '@/features/transfer/transfer';
import { serializeFile } from '@/formats/serializeFile';
import type { Session } from '@/session/session';
import type { SavedFiles } from '@/storage/savedFiles';
import { formatMeasurement } from '@/ui/formatNumber';

import {
  START_DELAY_S,
  type CurrentValues,
  type DownloadKind,
  type Operation,
  type SaveKind,
  type TabName,
} from './driver';

/** The feature stores of one session, started and stopped as the providers and the tabs do it. */
export class SessionStores {
  readonly logger: Logger;
  readonly liveCollector: LiveCollector;

  private readonly settings: DeviceSettings;
  private readonly eventLog: EventLog;
  private readonly trips: DeviceTrips;
  private readonly tripTransfer = new Transfer();
  private readonly subscriptions: (() => void)[];
  private stopWatching: (() => void) | undefined;
  private confirmation: { operation: Operation; isCancelled: boolean };

  constructor(
    readonly session: Session,
    private readonly savedFiles: SavedFiles,
  ) {
    this.logger = new Logger(session, new Transfer());
    this.liveCollector = new LiveCollector(session);
    this.settings = new DeviceSettings(session);
    this.eventLog = new EventLog(session, new Transfer());
    this.trips = new DeviceTrips(session);
    this.subscriptions = [this.liveCollector.start(), this.trips.start(), this.settings.start()];
  }

  close() {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.stopWatching?.();
    this.cancelDownloads();
  }

  getCurrentValues(): CurrentValues {
    const { status } = this.session.store.getState();
    return {
      deviceStateLabels: status ? [DEVICE_STATE_LABELS[status.deviceState]] : [],
      currentTexts: status ? [formatMeasurement(status.iA, 'A')] : [],
      isLiveGraphCurrent: !this.liveCollector.store.getState().isStale,
    };
  }

  /** Offers every operation in every state, so that the stores' own checks are under test. */
  openConfirmation(operation: Operation) {
    this.confirmation = { operation, isCancelled: false };
    return true;
  }

  isPasswordRequested() {
    const { operation } = this.confirmation;
    const { info, passwordAccepted } = this.session.store.getState();
    if (passwordAccepted) return false;
    return operation in CONTROL_ACTION_LABELS ? info.commandsRequirePassword && !isStopAction(operation) : true;
  }

  confirm(password: string) {
    void this.runConfirmation(password).catch((error) => {
      if (!(error instanceof DeviceError)) throw error;
    });
    return true;
  }

  cancelConfirmation() {
    this.confirmation.isCancelled = true;
  }

  openTab(tabName: TabName) {
    this.stopWatching?.();
    this.stopWatching = { Logs: this.eventLog, Logging: this.logger }[tabName]?.watch();
  }

  editRatedCurrent(currentA: number) {
    this.settings.setPendingValues([{ code: SETTING_CODES.ratedCurrent, value: 10 * currentA }]);
  }

  async download(kind: DownloadKind) {
    if (kind === 'log') await this.eventLog.loadCompleteLog();
    if (kind === 'trip') {
      await this.tripTransfer.run(async (options) => {
        const [latestHeader] = await this.trips.readHeaders(options);
        return this.trips.readRecording(latestHeader, options);
      });
    }
    if (kind === 'recording') {
      const download = await this.logger.downloadRecording();
      for (const recording of download?.recordings ?? []) await this.saveContent({ kind: 'graph', recording });
    }
  }

  cancelDownloads() {
    for (const transfer of [this.eventLog.transfer, this.logger.transfer, this.tripTransfer]) transfer.cancel();
  }

  async saveFile(kind: SaveKind) {
    const content = this.getContent(kind);
    if (content !== null) await this.saveContent(content);
  }

  private async runConfirmation(password: string) {
    const { confirmation } = this;
    if (this.isPasswordRequested()) await this.session.authenticate(password);
    if (!confirmation.isCancelled) await this.runOperation(confirmation.operation);
  }

  private runOperation(operation: Operation) {
    switch (operation) {
      case 'write_settings':
        return this.settings.writePendingValues();
      case 'write_logging':
        return this.logger.writeEdits();
      case 'start_recording':
        return this.logger.startRecording();
      case 'stop_recording':
        return this.logger.stopRecording();
      default:
        return this.session.sendControlCommand({ action: operation, delayS: START_DELAY_S });
    }
  }

  /** Returns null when there is nothing to save. */
  private getContent(kind: SaveKind): FileContent | null {
    const { info, status } = this.session.store.getState();
    const device = getDeviceIdentity(info);
    switch (kind) {
      case 'status':
        return status && { kind, device, status, ratedCurrentA: null };
      case 'settings':
        return getConfirmedSettings(this.settings.store.getState());
      case 'log': {
        const { events, missingCount } = this.eventLog.store.getState();
        return missingCount === 0 ? { kind, device, events, filter: null } : null;
      }
      case 'live': {
        const { samples } = this.liveCollector.store.getState();
        const recording = { ...samples, device, trip: null, ratedCurrentA: null, waveformFrequencyHz: null };
        return samples.timesS.length > 0 ? { kind: 'graph', recording } : null;
      }
    }
  }

  private async saveContent(content: FileContent) {
    const parts = { main: { extension: 'csv', bytes: await serializeFile(content) }, companion: null };
    await this.savedFiles.save({ ...getContentMetadata(content), name: createDefaultName(content), parts });
  }
}
