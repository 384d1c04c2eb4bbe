import { DEVICE_TYPE_LABELS, type DeviceIdentity } from '@/domain/device';
import { getEnumLabel } from '@/domain/enumValue';
import { formatDateTimeWithOffset } from '@/ui/formatTime';

import type { ReportData, ReportSource } from '../reportData';
import { renderEmptySection, renderFacts, renderHeading, renderSection, renderTable } from './blocks';
import { renderGraphSection } from './graphSection';
import { renderEventsSection, renderTripSummarySection } from './logSections';
import { markup, type Markup } from './markup';
import { renderReadingsSection } from './readingsSection';
import { renderSettingsSection } from './settingsSection';
import { STYLESHEET } from './stylesheet';
import { renderSummarySection } from './summarySection';

const NOT_RECORDED_LABEL = 'Not recorded';

function renderIdentity({ type, serial, firmware }: DeviceIdentity, source: string): Markup {
  return renderFacts([
    { label: 'Device type', value: getEnumLabel(DEVICE_TYPE_LABELS, type) },
    { label: 'Serial number', value: serial || NOT_RECORDED_LABEL },
    { label: 'Firmware', value: firmware || NOT_RECORDED_LABEL },
    { label: 'Source', value: source },
  ]);
}

function renderHeader({ device, site, createdAt, sources }: ReportData): Markup {
  return markup`<header>
    <p class="masthead"><strong>Service report</strong><span>Created on ${formatDateTimeWithOffset(createdAt)}</span></p>
    <h1>${device?.name || 'Unidentified device'}</h1>
    ${site !== '' && markup`<p class="site typed">${site}</p>`}
    ${device && renderIdentity(device, sources === null ? 'Read from the device' : 'Saved files')}
  </header>`;
}

/** Long notes continue on the next page. */
function renderNotes(notes: string): Markup {
  return markup`<section>${renderHeading('Notes', null)}<p class="notes typed">${notes}</p></section>`;
}

function renderSources(sources: readonly ReportSource[]): Markup {
  const rows = sources.map(({ fileName, usage }) => [fileName, usage]);
  return renderSection('Source files', null, renderTable('sources', ['File', 'Use in this report'], rows));
}

/** Returns a static A4 document: it has no script and refers to no other resource. */
export function renderReport(data: ReportData): string {
  const { device, notes, status, settings, log, graphs, sources } = data;
  return markup`<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no">
  <title>Service report${device && `: ${device.name}`}</title>
  <style>${STYLESHEET}</style>
</head>
<body>
  ${renderHeader(data)}
  ${renderSummarySection(data)}
  ${notes !== '' && renderNotes(notes)}
  ${renderReadingsSection(status)}
  ${renderTripSummarySection(log)}
  ${graphs.length > 0 ? graphs.map(renderGraphSection) : renderEmptySection('Trip graphs', 'No trip graph is included.')}
  ${renderEventsSection(log)}
  ${renderSettingsSection(settings)}
  ${sources && renderSources(sources)}
  <footer class="unbroken">
    Events and trips carry the time of the device’s own clock.
    ${graphs.length > 0 && 'Findings are derived from the recorded samples by fixed rules, and need confirming on site.'}
  </footer>
</body>
</html>`.html;
}
