import type { ChartConfig, PaneFrame } from '../messages';
import { createLine, createText, FONT_SIZE_PX, type ChartElement } from './elements';
import { clampToRange, convertTimeToX, convertValueToY } from './scale';
import { DIGIT_WIDTH_PX, LABEL_GAP_PX, MARGIN_PX } from './scene';
import { createTimeTicks, createValueTicks } from './ticks';

// Both are multiplied by the font scale.
const VALUE_TICK_DISTANCE_PX = 28;
const NOW_LABEL_WIDTH_PX = 32;

/** Returns the grid lines of a pane and their labels. */
export function createValueAxis({ colors, fontScale }: ChartConfig, frame: PaneFrame): ChartElement[] {
  const maxTickCount = clampToRange(frame.height / (VALUE_TICK_DISTANCE_PX * fontScale), [2, 6]);
  return createValueTicks(frame.valueRange, maxTickCount).flatMap(({ value, label }) => {
    const y = convertValueToY(frame, value);
    return [
      createLine({ x: frame.left, y }, { x: frame.left + frame.width, y }, colors.gridLine, 1),
      createText({
        x: frame.left - LABEL_GAP_PX,
        y: y + (FONT_SIZE_PX * fontScale) / 2,
        align: 'right',
        text: label,
        color: colors.label,
        fontScale,
      }),
    ];
  });
}

/** Returns the labels below the last pane. With `endsNow`, the right edge is labelled "Now". */
export function createTimeAxis(
  { colors, fontScale, timeAxis }: ChartConfig,
  frame: PaneFrame,
  endsNow: boolean,
): ChartElement[] {
  const right = frame.left + frame.width;
  const maxLabelRight = endsNow ? right - NOW_LABEL_WIDTH_PX * fontScale : right + MARGIN_PX;
  const style = {
    y: frame.top + frame.height + LABEL_GAP_PX + FONT_SIZE_PX * fontScale,
    color: colors.label,
    fontScale,
  };
  const labels = createTimeTicks(frame.timeRangeS, timeAxis, frame.width / fontScale)
    .map(({ value, label }) => ({ x: convertTimeToX(frame, value), text: label }))
    .filter(({ x, text }) => x + (text.length * DIGIT_WIDTH_PX * fontScale) / 2 <= maxLabelRight)
    .map((label) => createText({ ...style, ...label, align: 'center' }));
  return endsNow ? [...labels, createText({ ...style, x: right, text: 'Now', align: 'right' })] : labels;
}
