import { findCursorIndexes } from '../sampleIndex';
import { createLine, createText, type ChartElement } from './elements';
import { clampToRange, convertTimeToX, convertValueToY, isWithinRange } from './scale';
import { MARGIN_PX, type Scene, type ScenePane } from './scene';

/** Keeps a title clear of a tick label at the top edge of its pane. */
const TITLE_GAP_PX = 9;

/** The room for the marker's label, at a font scale of 1. */
const MARKER_LABEL_WIDTH_PX = 44;

/** Returns a line across every pane, or nothing when `timeS` is out of view. */
function createTimeLine({ panes }: Scene, timeS: number, color: string): ChartElement[] {
  const first = panes[0]?.frame;
  const last = panes[panes.length - 1]?.frame;
  if (!first || !last || !isWithinRange(timeS, first.timeRangeS)) return [];
  const x = convertTimeToX(first, timeS);
  return [createLine({ x, y: first.top }, { x, y: last.top + last.height }, color, 1.5)];
}

function createShading({ config: { shadedRangeS, colors }, panes }: Scene): ChartElement[] {
  const first = panes[0]?.frame;
  const last = panes[panes.length - 1]?.frame;
  if (!shadedRangeS || !first || !last) return [];
  const left = convertTimeToX(first, clampToRange(shadedRangeS[0], first.timeRangeS));
  const right = convertTimeToX(first, clampToRange(shadedRangeS[1], first.timeRangeS));
  const shape = { x: left, y: first.top, width: right - left, height: last.top + last.height - first.top };
  return [{ type: 'rect', shape, style: { fill: colors.alarm, opacity: 0.11 } }];
}

function createMarkerLabel(scene: Scene): ChartElement[] {
  const { marker, colors, fontScale } = scene.config;
  const frame = scene.panes[0]?.frame;
  if (!marker || !frame || !isWithinRange(marker.timeS, frame.timeRangeS)) return [];
  // The label shares its row with the pane's title, and must not leave the page.
  const titleWidth = 100 * fontScale;
  const maxX = frame.left + frame.width + MARGIN_PX - (MARKER_LABEL_WIDTH_PX * fontScale) / 2;
  const x = convertTimeToX(frame, marker.timeS);
  const isBesideTitle = x > MARGIN_PX + titleWidth;
  return [
    createText({
      x: isBesideTitle ? Math.min(x, maxX) : x + 4,
      y: isBesideTitle ? frame.top - TITLE_GAP_PX : frame.top + 14 * fontScale,
      align: isBesideTitle ? 'center' : 'left',
      text: marker.label,
      color: colors.alarm,
      haloColor: colors.background,
      isBold: true,
      fontScale,
    }),
  ];
}

function createTitle({ config: { colors, fontScale } }: Scene, { pane, frame, isOverRange }: ScenePane): ChartElement {
  return createText({
    x: MARGIN_PX,
    y: frame.top - TITLE_GAP_PX,
    align: 'left',
    text: isOverRange ? `${pane.title} · top edge is over range` : pane.title,
    color: colors.label,
    isBold: true,
    maxWidth: frame.left + frame.width - MARGIN_PX,
    fontScale,
  });
}

function createReferenceLine({ config: { colors, fontScale } }: Scene, { pane, frame }: ScenePane): ChartElement[] {
  const { referenceLine } = pane;
  if (!referenceLine || !isWithinRange(referenceLine.value, frame.valueRange)) return [];
  const y = convertValueToY(frame, referenceLine.value);
  const labelHeight = 15 * fontScale;
  return [
    createLine({ x: frame.left, y }, { x: frame.left + frame.width, y }, colors.label, 1, [3, 4]),
    createText({
      x: frame.left + 4,
      y: y - frame.top + TITLE_GAP_PX >= labelHeight ? y - 2 : y + labelHeight,
      align: 'left',
      text: referenceLine.label,
      color: colors.label,
      haloColor: colors.background,
      fontScale,
    }),
  ];
}

function createCursorDots(scene: Scene, sampleIndex: number): ChartElement[] {
  const { data, config, panes } = scene;
  const timeS = data.timesS[sampleIndex] ?? NaN;
  return panes.flatMap(({ pane, frame }) =>
    pane.series.flatMap(({ channelIndex, color }): ChartElement[] => {
      const cy = convertValueToY(frame, data.channels.get(channelIndex)?.values[sampleIndex] ?? NaN);
      if (!isWithinRange(timeS, frame.timeRangeS) || !isWithinRange(cy, [frame.top, frame.top + frame.height]))
        return [];
      const style = { fill: color, stroke: config.colors.background, lineWidth: 1.5 };
      return [{ type: 'circle', shape: { cx: convertTimeToX(frame, timeS), cy, r: 4.5 }, style }];
    }),
  );
}

/** Returns everything that lies beneath the traces. A vertical line above them would hide a one-sample peak. */
export function createBackground(scene: Scene, cursorTimesS: readonly number[]): ChartElement[] {
  const { marker, colors } = scene.config;
  const { timesS } = scene.data;
  return [
    ...createShading(scene),
    ...(marker ? createTimeLine(scene, marker.timeS, colors.alarm) : []),
    ...findCursorIndexes(timesS, cursorTimesS).flatMap((index) =>
      createTimeLine(scene, timesS[index] ?? NaN, colors.cursor),
    ),
  ];
}

/** Returns everything that lies above the traces. */
export function createAnnotations(scene: Scene, cursorTimesS: readonly number[]): ChartElement[] {
  return [
    ...scene.panes.flatMap((pane) => [createTitle(scene, pane), ...createReferenceLine(scene, pane)]),
    ...createMarkerLabel(scene),
    ...findCursorIndexes(scene.data.timesS, cursorTimesS).flatMap((index) => createCursorDots(scene, index)),
  ];
}
