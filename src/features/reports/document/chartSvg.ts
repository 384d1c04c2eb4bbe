import type { PaneFrame } from '@/chart/messages';
import type { EnvelopePoint } from '@/chart/page/reduceChannel';
import { clampToRange, convertTimeToX, convertValueToY, isWithinRange } from '@/chart/page/scale';
import { createTimeTicks, createValueTicks } from '@/chart/page/ticks';

import type { ReportChart, ReportPane, ReportTrace } from '../reportChart';
import { markup, type Markup, type MarkupValue } from './markup';
import { COLORS } from './stylesheet';

const LABEL_GAP_PX = 8;
const TEXT_HEIGHT_PX = 11;
const VALUE_TICK_DISTANCE_PX = 22;
/** Keeps a brief fault in a long recording visible. */
const MIN_SHADING_WIDTH_PX = 3;
/** A marker left of this would overprint the first pane's title, so its label goes inside the pane. */
const MIN_MARKER_LABEL_X_PX = 220;
/** SVG text does not wrap. The legend has each name in full. */
const MAX_TITLE_LENGTH = 80;
/** A square around the current point, for a sample that has a gap on both sides. */
const ISOLATED_POINT_PATH = 'm-1,-1h2v2h-2z';

function roundPx(valuePx: number): number {
  return Math.round(10 * valuePx) / 10;
}

/** Returns a closed path along the maxima and back along the minima. */
function createOutline(frame: PaneFrame, run: readonly EnvelopePoint[]): string {
  const formatVertex = (timeS: number, value: number): string =>
    `${roundPx(convertTimeToX(frame, timeS))},${roundPx(convertValueToY(frame, value))}`;
  const maxima = run.map(({ timeS, max }) => formatVertex(timeS, max));
  const minima = run.map(({ timeS, min }) => formatVertex(timeS, min));
  const outline = `M${[...maxima, ...minima.reverse()].join(' ')}Z`;
  return run.length === 1 ? outline + ISOLATED_POINT_PATH : outline;
}

/** The fill is translucent, so that the band of a dense channel does not hide the others. */
function renderTrace(frame: PaneFrame, { color, runs }: ReportTrace): Markup {
  const path = runs.map((run) => createOutline(frame, run)).join('');
  return markup`<path d="${path}" fill="${color}" fill-opacity="0.25" stroke="${color}" stroke-width="1.2"
    stroke-linejoin="round" stroke-linecap="round"/>`;
}

function renderValueAxis({ title, frame, isOverRange }: ReportPane): Markup {
  const { left, top, width, height, valueRange } = frame;
  const ticks = createValueTicks(valueRange, height / VALUE_TICK_DISTANCE_PX).map(({ value, label }) => {
    const y = roundPx(convertValueToY(frame, value));
    return markup`<path d="M${left},${y}h${width}" stroke="${COLORS.border}"/>
      <text x="${left - LABEL_GAP_PX}" y="${y}" dy="0.35em" text-anchor="end">${label}</text>`;
  });
  const shortTitle = title.length > MAX_TITLE_LENGTH ? `${title.slice(0, MAX_TITLE_LENGTH)}…` : title;
  return markup`${ticks}<text class="label" y="${top - LABEL_GAP_PX}">
    ${shortTitle}${isOverRange && ' · top edge is over range'}</text>`;
}

function renderReferenceLine({ referenceLine, frame }: ReportPane): MarkupValue {
  if (referenceLine === null) return null;
  const y = roundPx(convertValueToY(frame, referenceLine.value));
  return markup`<path d="M${frame.left},${y}h${frame.width}" stroke="${COLORS.textSecondary}" stroke-dasharray="3 4"/>
    <text class="halo" x="${frame.left + 4}" y="${y}" dy="-0.4em">${referenceLine.label}</text>`;
}

/** `plot` spans every pane. */
function renderTimeAxis({ timeAxis, size }: ReportChart, plot: PaneFrame): MarkupValue {
  const y = plot.top + plot.height + LABEL_GAP_PX + TEXT_HEIGHT_PX;
  return createTimeTicks(plot.timeRangeS, timeAxis, plot.width).map(({ value, label }) => {
    const x = roundPx(convertTimeToX(plot, value));
    const isClipped = x + (label.length * TEXT_HEIGHT_PX) / 3 > size.width;
    return markup`<path d="M${x},${plot.top + plot.height}v4" stroke="${COLORS.borderStrong}"/>
      ${!isClipped && markup`<text x="${x}" y="${y}" text-anchor="middle">${label}</text>`}`;
  });
}

function renderShading({ shadedRangeS }: ReportChart, plot: PaneFrame): MarkupValue {
  if (shadedRangeS === null) return null;
  const left = convertTimeToX(plot, clampToRange(shadedRangeS[0], plot.timeRangeS));
  const right = convertTimeToX(plot, clampToRange(shadedRangeS[1], plot.timeRangeS));
  const width = Math.max(right - left, MIN_SHADING_WIDTH_PX);
  return markup`<rect class="interval" x="${roundPx((left + right - width) / 2)}" y="${plot.top}"
    width="${roundPx(width)}" height="${plot.height}" fill="${COLORS.dangerTint}"/>`;
}

function renderMarker({ marker }: ReportChart, plot: PaneFrame): MarkupValue {
  if (marker === null || !isWithinRange(marker.timeS, plot.timeRangeS)) return null;
  const x = roundPx(convertTimeToX(plot, marker.timeS));
  const position =
    x > MIN_MARKER_LABEL_X_PX
      ? markup`x="${x}" y="${plot.top - LABEL_GAP_PX}" text-anchor="end"`
      : markup`x="${x + 4}" y="${plot.top + TEXT_HEIGHT_PX / 2}"`;
  return markup`<path d="M${x},${plot.top}v${plot.height}" stroke="${COLORS.danger}" stroke-width="1.2"/>
    <text class="label halo" ${position} fill="${COLORS.danger}">${marker.label}</text>`;
}

export function renderChartSvg(chart: ReportChart): MarkupValue {
  const { panes, size, summary } = chart;
  const first = panes.at(0)?.frame;
  const last = panes.at(-1)?.frame;
  if (!first || !last) return null;
  const plot = { ...first, height: last.top + last.height - first.top };
  // The marker lies beneath the traces, where it cannot hide a one-sample peak.
  return markup`<svg role="img" aria-label="${summary}" viewBox="0 0 ${size.width} ${size.height}">
    ${renderShading(chart, plot)}${panes.map(renderValueAxis)}${renderTimeAxis(chart, plot)}${renderMarker(chart, plot)}
    ${panes.map(({ frame, traces }) => traces.map((trace) => renderTrace(frame, trace)))}
    ${panes.map(renderReferenceLine)}
  </svg>`;
}
