import { useState } from 'react';

import { getDeviceIdentity } from '@/domain/device';
import type { TransferOptions } from '@/domain/transfer';
import type { TripHeader } from '@/domain/tripRecord';
import { CancelledError, createCheckpoint } from '@/formats/parseProgress';
import { useSession } from '@/session/SessionContext';

import { createAnalysis } from '../graphs/analysis';
import type { DeviceTrips } from '../graphs/trips/deviceTrips';
import { useDeviceTrips } from '../graphs/trips/TripsProvider';
import { useEventLog } from '../logs/EventLogProvider';
import { useDeviceSettings } from '../settings/SettingsProvider';
import { getConfirmedSettings, getRatedCurrentA } from '../settings/settingsState';
import type { Transfer } from '../transfer/transfer';
import { useTransfer } from '../transfer/useTransfer';
import { createMissingSection, type ReportContent } from './reportData';
import { createReportGraph, type ReportGraph } from './reportGraph';

export type DevicePart = 'status' | 'settings' | 'log';

const EXCLUDED_SECTION = createMissingSection('Not included in this report.');

interface Download {
  transfer: Transfer;
  title: string;
  recordName: string;
}

interface DeviceContent {
  /** Rejects as `CollectContent` describes. */
  collectContent: (
    parts: readonly DevicePart[],
    trips: readonly TripHeader[],
    signal: AbortSignal,
  ) => Promise<ReportContent>;
  /** The download that `collectContent` waits for. */
  download: Download | null;
}

/** Reports the progress of all `headers` as one sample count. */
async function readGraphs(
  deviceTrips: DeviceTrips,
  headers: readonly TripHeader[],
  { signal, onProgress }: Required<TransferOptions>,
): Promise<ReportGraph[]> {
  const totalCount = headers.reduce((sum, { sampleCount }) => sum + sampleCount, 0);
  const checkpoint = createCheckpoint({ signal });
  const graphs: ReportGraph[] = [];
  let finishedCount = 0;
  for (const header of headers) {
    const recording = await deviceTrips.readRecording(header, {
      signal,
      onProgress: ({ receivedCount }) => onProgress({ receivedCount: finishedCount + receivedCount, totalCount }),
    });
    graphs.push(createReportGraph(createAnalysis(recording), null));
    finishedCount += header.sampleCount;
    await checkpoint(finishedCount / totalCount);
  }
  return graphs;
}

/** Collects a report's content through the session's stores, so that nothing is downloaded twice. */
export function useDeviceContent(): DeviceContent {
  const session = useSession();
  const deviceSettings = useDeviceSettings();
  const eventLog = useEventLog();
  const deviceTrips = useDeviceTrips();
  const tripTransfer = useTransfer();
  const [download, setDownload] = useState<Download | null>(null);

  /** Shows `nextDownload` until `completion` settles, and turns its null result into a rejection. */
  async function awaitDownload<Result>(nextDownload: Download, completion: Promise<Result | null>): Promise<Result> {
    setDownload(nextDownload);
    const result = await completion;
    setDownload(null);
    if (result !== null) return result;
    const state = nextDownload.transfer.store.getState();
    throw state.status === 'failed' ? state.error : new CancelledError('download cancelled by the user');
  }

  async function collectLog(): Promise<ReportContent['log']> {
    const logDownload = { transfer: eventLog.transfer, title: 'Downloading the event log', recordName: 'event' };
    const events = await awaitDownload(logDownload, eventLog.loadCompleteLog());
    return { kind: 'log', device: getDeviceIdentity(session.store.getState().info), events, filters: null };
  }

  function collectGraphs(headers: readonly TripHeader[]): Promise<ReportGraph[]> {
    const tripDownload = { transfer: tripTransfer, title: 'Downloading trip graphs', recordName: 'sample' };
    return awaitDownload(
      tripDownload,
      tripTransfer.run((options) => readGraphs(deviceTrips, headers, options)),
    );
  }

  /** Another operator may have changed a setting since the last read. Without a link, that read is used with its time. */
  async function collectSettings(): Promise<ReportContent['settings']> {
    await deviceSettings.refreshSettings();
    const state = deviceSettings.store.getState();
    if (state.readError !== null) throw state.readError;
    return getConfirmedSettings(state) ?? createMissingSection('The device had not confirmed its settings.');
  }

  function collectStatus(): ReportContent['status'] {
    const { status, info } = session.store.getState();
    if (status === null) return createMissingSection('The device sent no live readings when this report was made.');
    const ratedCurrentA = getRatedCurrentA(deviceSettings.store.getState());
    return { kind: 'status', device: getDeviceIdentity(info), status, ratedCurrentA };
  }

  return {
    download,
    collectContent: async (parts, trips, signal) => {
      const checkpoint = createCheckpoint({ signal });
      const graphs = await collectGraphs(trips);
      const log = parts.includes('log') ? await collectLog() : EXCLUDED_SECTION;
      await checkpoint(1);
      const settings = parts.includes('settings') ? await collectSettings() : EXCLUDED_SECTION;
      // The status is taken last, so that it is as recent as the report's date.
      const status = parts.includes('status') ? collectStatus() : EXCLUDED_SECTION;
      return { device: getDeviceIdentity(session.store.getState().info), status, settings, log, graphs, sources: null };
    },
  };
}
