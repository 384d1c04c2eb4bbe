import type { CustomSeriesRenderItemReturn } from 'echarts';

import type { Point } from './zoom';

/** One graphic element of an ECharts custom series. */
export type ChartElement = Extract<NonNullable<CustomSeriesRenderItemReturn>, { type: 'group' }>['children'][number];

const FONT_FAMILY = 'Inter';
export const FONT_SIZE_PX = 12;

interface TextOptions extends Point {
  text: string;
  color: string;
  fontScale: number;
  align: 'left' | 'center' | 'right';
  isBold?: boolean;
  maxWidth?: number;
  /** Outlines the text, so that it stays legible over a trace. */
  haloColor?: string;
}

/** `y` is the bottom of the text. Without a `rich` style, ECharts draws `text` literally. */
export function createText({
  x,
  y,
  text,
  color,
  fontScale,
  align,
  isBold,
  maxWidth,
  haloColor,
}: TextOptions): ChartElement {
  return {
    type: 'text',
    style: {
      x,
      y,
      text,
      align,
      verticalAlign: 'bottom',
      fill: color,
      stroke: haloColor,
      lineWidth: haloColor ? 3 : 0,
      font: `${isBold ? 600 : 500} ${FONT_SIZE_PX * fontScale}px ${FONT_FAMILY}, sans-serif`,
      width: maxWidth,
      overflow: 'truncate',
    },
  };
}

export function createLine(
  from: Point,
  to: Point,
  color: string,
  lineWidth: number,
  lineDash?: number[],
): ChartElement {
  return {
    type: 'line',
    shape: { x1: from.x, y1: from.y, x2: to.x, y2: to.y },
    style: { stroke: color, lineWidth, lineDash },
  };
}
