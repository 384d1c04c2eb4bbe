import { getEnumLabel } from '@/domain/enumValue';
import { describeEvent } from '@/domain/logEventText';
import { TRIP_CAUSE_LABELS } from '@/domain/tripCause';
import { summarizeTrips, type TripSummary } from '@/domain/tripSummary';
import { formatCount, formatNumber, formatPercent } from '@/ui/formatNumber';
import { formatDate, formatDateTime } from '@/ui/formatTime';

import { describeEventValues } from '../../logs/eventValues';
import { formatHour } from '../../logs/formatHour';
import { getEventName } from '../../logs/logItems';
import { formatList } from '../../settings/formatSetting';
import type { ReportContent, ReportLog } from '../reportData';
import { renderEmptySection, renderSection, renderTable } from './blocks';
import { markup, type Markup, type MarkupValue } from './markup';
import { COLORS } from './stylesheet';

const SUMMARY_TITLE = 'Trip summary';
const EVENTS_TITLE = 'Recent events';

/** Fits on one page, which matters on iOS: WebKit does not repeat a table header. */
const RECENT_EVENT_COUNT = 30;

const HOUR_WIDTH_PX = 16;
const HISTOGRAM_BASELINE_PX = 80;
const MAX_BAR_HEIGHT_PX = 64;
const HOUR_LABEL_INTERVAL = 3;

/** Returns why `log` is not the whole history of its period, or null when it is. */
export function describeLogLimits({ events, filters }: ReportLog): string | null {
  if (filters !== null) {
    const names = filters.map((filter) => `${getEventName(filter)}s`);
    return `The log was saved with a filter: it holds only ${formatList(names, 'and')}.`;
  }
  const indexSpan = (events.at(0)?.index ?? -1) - (events.at(-1)?.index ?? 0) + 1;
  const missingCount = indexSpan - events.length;
  return missingCount > 0
    ? `The log is incomplete: it lacks ${formatCount(missingCount, 'event')} of this period.`
    : null;
}

export function describeMissingTrips({ filters }: ReportLog): string {
  const canHoldTrips = filters === null || filters.includes('trip');
  return canHoldTrips ? 'The log holds no trips.' : 'Trips are unknown: the log was saved without them.';
}

function renderLogLimits(log: ReportLog): MarkupValue {
  const limits = describeLogLimits(log);
  return limits !== null && markup`<p class="callout warning">${limits}</p>`;
}

function renderHistogram(countsByHour: readonly number[]): Markup {
  const maxCount = Math.max(...countsByHour);
  const width = countsByHour.length * HOUR_WIDTH_PX;
  const bars = countsByHour.map((count, hour) => {
    const x = (hour + 0.5) * HOUR_WIDTH_PX;
    const height = Math.ceil((MAX_BAR_HEIGHT_PX * count) / maxCount);
    const bar = markup`<path d="M${x},${HISTOGRAM_BASELINE_PX}v-${height}" stroke="${COLORS.danger}" stroke-width="11"/>
      <text x="${x}" y="${HISTOGRAM_BASELINE_PX - height - 3}" font-size="8">${count}</text>`;
    const label = markup`<text x="${hour * HOUR_WIDTH_PX}" y="${HISTOGRAM_BASELINE_PX + 14}" font-size="10"
      text-anchor="start">${formatHour(hour)}</text>`;
    return [count > 0 && bar, hour % HOUR_LABEL_INTERVAL === 0 && label];
  });
  return markup`<figure class="wide">
    <figcaption><strong>Trips by hour of the day</strong></figcaption>
    <svg viewBox="0 0 ${width} ${HISTOGRAM_BASELINE_PX + 18}" text-anchor="middle">
      ${bars}<path d="M0,${HISTOGRAM_BASELINE_PX}h${width}" stroke="${COLORS.borderStrong}"/>
    </svg>
  </figure>`;
}

function renderCauseTable({ countsByCause, tripCount }: TripSummary): Markup {
  const rows = countsByCause.map(({ cause, count }) => [
    getEnumLabel(TRIP_CAUSE_LABELS, cause),
    markup`<strong>${formatNumber(count)}</strong>`,
    formatPercent((100 * count) / tripCount),
  ]);
  return markup`<div>${renderTable('numbers causes', ['Cause', 'Trips', 'Share'], rows)}</div>`;
}

export function renderTripSummarySection(log: ReportContent['log']): Markup {
  if (log.kind === 'missing') return renderEmptySection(SUMMARY_TITLE, log.reason);
  const summary = summarizeTrips(log.events);
  if (summary === null) return renderEmptySection(SUMMARY_TITLE, describeMissingTrips(log));
  const caption = `${formatCount(summary.tripCount, 'trip')} since ${formatDate(summary.firstTrip.at)}`;
  return renderSection(SUMMARY_TITLE, caption, [
    renderLogLimits(log),
    markup`<div class="columns">${renderCauseTable(summary)}${renderHistogram(summary.countsByHour)}</div>`,
  ]);
}

export function renderEventsSection(log: ReportContent['log']): Markup {
  if (log.kind === 'missing') return renderEmptySection(EVENTS_TITLE, log.reason);
  const { events, device } = log;
  if (events.length === 0) return renderEmptySection(EVENTS_TITLE, describeLogLimits(log) ?? 'The log is empty.');
  const rows = events.slice(0, RECENT_EVENT_COUNT).map((event) => {
    const title = describeEvent(event, device.type);
    return [
      formatDateTime(event.at),
      event.kind === 'trip' ? markup`<strong class="toned danger">${title}</strong>` : title,
      describeEventValues(event, device.type),
    ];
  });
  const total = formatCount(events.length, 'event');
  const caption = rows.length < events.length ? `The latest ${rows.length} of ${total}` : total;
  return renderSection(EVENTS_TITLE, caption, [
    renderLogLimits(log),
    renderTable('events', ['Device time', 'Event', 'Values'], rows),
  ]);
}
