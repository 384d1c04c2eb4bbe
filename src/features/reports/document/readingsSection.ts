import type { StatusContent } from '@/domain/fileContent';
import { computeUnbalancePct, type Measurement } from '@/domain/measurement';
import {
  formatMeasurement,
  formatNumber,
  formatPercent,
  formatQuantity,
  NOT_MEASURED_LABEL,
  PLACEHOLDER,
  type MeasurementUnit,
} from '@/ui/formatNumber';
import { formatDateTimeWithOffset } from '@/ui/formatTime';

import { computeLoadPct, UNBALANCE_DECIMALS } from '../../readings/readings';
import type { ReportContent } from '../reportData';
import { renderEmptySection, renderFacts, renderSection, renderTable } from './blocks';
import { markup, type Markup, type MarkupValue } from './markup';

const TITLE = 'Readings';

function createPhaseRow(
  label: string,
  unit: MeasurementUnit,
  values: [Measurement, Measurement, Measurement],
): MarkupValue[] {
  const unbalancePct = computeUnbalancePct(...values);
  return [
    label,
    ...values.map((value) =>
      value === null
        ? markup`<span class="secondary">${NOT_MEASURED_LABEL}</span>`
        : markup`<strong>${formatMeasurement(value, unit)}</strong>`,
    ),
    unbalancePct === null ? PLACEHOLDER : formatPercent(unbalancePct, UNBALANCE_DECIMALS),
  ];
}

function renderPhaseTable({ status: { iA, iB, iC, uA, uB, uC, uAB, uBC, uCA } }: StatusContent): Markup {
  return renderTable(
    'numbers',
    ['Phase', 'A · AB', 'B · BC', 'C · CA', 'Unbalance'],
    [
      createPhaseRow('Current', 'A', [iA, iB, iC]),
      createPhaseRow('Phase voltage', 'V', [uA, uB, uC]),
      createPhaseRow('Line voltage', 'V', [uAB, uBC, uCA]),
    ],
  );
}

function renderTotals({ status, ratedCurrentA }: StatusContent): Markup[] {
  const { p, q, s, pf, energyActive, energyReactive } = status;
  const loadPct = computeLoadPct(status, ratedCurrentA);
  const powerFactor = pf === null ? PLACEHOLDER : formatNumber(pf, 2);
  return [
    renderFacts([
      { label: 'Active power P', value: formatMeasurement(p, 'kW') },
      { label: 'Reactive power Q', value: formatMeasurement(q, 'kvar') },
      { label: 'Total power S', value: formatMeasurement(s, 'kVA') },
      { label: 'Power factor', value: p === null || s === null ? NOT_MEASURED_LABEL : powerFactor },
    ]),
    renderFacts([
      { label: 'Active energy', value: formatMeasurement(energyActive, 'kWh') },
      { label: 'Reactive energy', value: formatMeasurement(energyReactive, 'kvarh') },
      { label: 'Rated current', value: ratedCurrentA === null ? PLACEHOLDER : formatQuantity(ratedCurrentA, 'A', 1) },
      { label: 'Load', value: loadPct === null ? PLACEHOLDER : `${formatPercent(loadPct)} of rated` },
    ]),
  ];
}

export function renderReadingsSection(content: ReportContent['status']): Markup {
  if (content.kind === 'missing') return renderEmptySection(TITLE, content.reason);
  const caption = `Measured on ${formatDateTimeWithOffset(content.status.at)}`;
  return renderSection(TITLE, caption, [renderPhaseTable(content), renderTotals(content)]);
}
