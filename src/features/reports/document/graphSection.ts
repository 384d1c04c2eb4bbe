import { formatDateTimeWithOffset } from '@/ui/formatTime';

import { ISOLATION_WARNING, type FindingDescription } from '../../graphs/finding/describeFinding';
import type { EvidenceRow } from '../../graphs/finding/formatEvidence';
import type { ReportFigure } from '../reportFigure';
import type { ReportGraph } from '../reportGraph';
import { renderSection, renderTable } from './blocks';
import { renderChartSvg } from './chartSvg';
import { markup, type Markup, type MarkupValue } from './markup';

export const NO_FINDING_TEXT = 'No finding: the recording has no three phase currents.';

function renderFinding({ tone, title, summary, deviceNote }: FindingDescription): Markup {
  return markup`<div class="callout ${tone}">
    <h3>${title}</h3><p>${summary}</p>${deviceNote !== null && markup`<p><strong>${deviceNote}</strong></p>`}
  </div>`;
}

function renderCharts({ chart, closeUp }: ReportFigure): MarkupValue {
  if (closeUp === null) return renderChartSvg(chart);
  return markup`<div class="charts">
    <div><h3>Whole record</h3>${renderChartSvg(chart)}</div>
    <div><h3>Close-up of the fault</h3>${renderChartSvg(closeUp)}</div>
  </div>`;
}

function renderFigure(figure: ReportFigure, remarks: readonly string[]): Markup {
  const legends = figure.chart.panes.map(({ traces }) => {
    const entries = traces.map(
      ({ name, color, range }) =>
        markup`<p><span class="swatch" style="color: ${color}"></span><strong>${name}</strong> ${range}</p>`,
    );
    return markup`<div class="legend">${entries}</div>`;
  });
  return markup`<figure>${renderCharts(figure)}${legends}<figcaption>${remarks.join(' ')}</figcaption></figure>`;
}

function renderChecks(checks: readonly string[]): Markup {
  return markup`<div class="wide">
    <h3>What to check</h3><p class="toned warning">${ISOLATION_WARNING}</p>
    <ol>${checks.map((check) => markup`<li>${check}</li>`)}</ol>
  </div>`;
}

function renderEvidence(rows: readonly EvidenceRow[]): Markup {
  const hasBefore = rows.some(({ before }) => before !== null);
  const headers = hasBefore ? ['Measured', 'Before', 'During'] : ['Measured', 'Value'];
  const cells = rows.map(({ label, before, during }) => (hasBefore ? [label, before, during] : [label, during]));
  return markup`<div>${renderTable('numbers evidence', headers, cells)}</div>`;
}

function renderFindingDetails({ checks, evidenceRows }: FindingDescription): Markup {
  return markup`<div class="columns unbroken">
    ${checks.length > 0 && renderChecks(checks)}${evidenceRows.length > 0 && renderEvidence(evidenceRows)}
  </div>`;
}

export function renderGraphSection({ title, at, fileName, finding, figure, remarks }: ReportGraph): Markup {
  const caption = [fileName, at ? formatDateTimeWithOffset(at) : 'Time not recorded'].filter(Boolean).join(' · ');
  return renderSection(title, caption, [
    finding ? renderFinding(finding) : markup`<p class="secondary">${NO_FINDING_TEXT}</p>`,
    figure ? renderFigure(figure, remarks) : markup`<p class="secondary">There are no samples to draw.</p>`,
    finding && renderFindingDetails(finding),
  ]);
}
