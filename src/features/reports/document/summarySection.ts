import { getEnumLabel } from '@/domain/enumValue';
import type { StatusContent } from '@/domain/fileContent';
import { DEVICE_STATE_LABELS, INSTALLATION_STATE_LABELS, type StatusSnapshot } from '@/domain/status';
import { TRIP_CAUSE_LABELS, type TripCause } from '@/domain/tripCause';
import { summarizeTrips } from '@/domain/tripSummary';
import { formatCount } from '@/ui/formatNumber';
import { formatDate, formatDateTime, formatDuration } from '@/ui/formatTime';
import type { Tone } from '@/ui/palette';

import type { ReportContent, ReportLog } from '../reportData';
import type { ReportGraph } from '../reportGraph';
import { renderHeading } from './blocks';
import { NO_FINDING_TEXT } from './graphSection';
import { describeLogLimits, describeMissingTrips } from './logSections';
import { markup, type Markup } from './markup';

interface SummaryRow {
  label: string;
  headline: string;
  /** Null prints the headline in the colour of the text. */
  tone: Tone | null;
  details: (string | null)[];
}

function formatCause(cause: TripCause): string {
  return getEnumLabel(TRIP_CAUSE_LABELS, cause).toLowerCase();
}

function describeAlarms(alarms: StatusSnapshot['alarms']): string {
  if (alarms === null) return 'Alarms not reported.';
  return alarms.length === 0 ? 'No alarms.' : `Alarms: ${alarms.map(formatCause).join(', ')}.`;
}

function summarizeStatus({ status }: StatusContent): SummaryRow {
  const { at, deviceState, installationState, alarms, startCountdownS } = status;
  const alarmCount = alarms?.length ?? 0;
  const state = getEnumLabel(DEVICE_STATE_LABELS, deviceState);
  return {
    label: 'Device state',
    headline: alarmCount === 0 ? state : `${state}, with ${formatCount(alarmCount, 'alarm')}`,
    tone: deviceState === 'tripped' || alarmCount > 0 ? 'danger' : null,
    details: [
      `As of ${formatDateTime(at)}.`,
      `Installation: ${getEnumLabel(INSTALLATION_STATE_LABELS, installationState).toLowerCase()}.`,
      describeAlarms(alarms),
      startCountdownS ? `A start was due in ${formatDuration(startCountdownS)}.` : null,
    ],
  };
}

function summarizeLog(log: ReportLog): SummaryRow {
  const summary = summarizeTrips(log.events);
  const row = { label: 'Trip history', tone: null };
  if (summary === null) return { ...row, headline: describeMissingTrips(log), details: [describeLogLimits(log)] };
  const { tripCount, firstTrip, lastTrip } = summary;
  return {
    ...row,
    headline: `${formatCount(tripCount, 'trip')} since ${formatDate(firstTrip.at)}`,
    details: [`Last trip: ${formatCause(lastTrip.cause)}, on ${formatDateTime(lastTrip.at)}.`, describeLogLimits(log)],
  };
}

function summarizeGraph({ title, at, fileName, finding }: ReportGraph): SummaryRow {
  const origin = `${[title, at && formatDateTime(at), fileName && `file “${fileName}”`].filter(Boolean).join(', ')}.`;
  if (finding === null) return { label: 'Graph', headline: NO_FINDING_TEXT, tone: null, details: [origin] };
  return { label: 'Finding', headline: finding.title, tone: finding.tone, details: [origin, finding.deviceNote] };
}

function renderRow({ label, headline, tone, details }: SummaryRow): Markup {
  return markup`<div class="summary unbroken">
    <p class="secondary">${label}</p>
    <div><h3 class="${tone && `toned ${tone}`}">${headline}</h3><p>${details.filter(Boolean).join(' ')}</p></div>
  </div>`;
}

/** Renders the state, the trip history and each finding in two lines each, for a reader of the first page only. */
export function renderSummarySection({ status, log, graphs }: ReportContent): Markup | null {
  const rows = [
    ...(status.kind === 'missing' ? [] : [summarizeStatus(status)]),
    ...(log.kind === 'missing' ? [] : [summarizeLog(log)]),
    ...graphs.map(summarizeGraph),
  ];
  return rows.length === 0 ? null : markup`<section>${renderHeading('Summary', null)}${rows.map(renderRow)}</section>`;
}
