import type { Quantity } from '@/domain/channelRole';
import { OVER_RANGE } from '@/domain/measurement';
import type { Recording } from '@/domain/recording';
import { formatQuantity, OVER_RANGE_LABEL, UNIT_DECIMALS } from '@/ui/formatNumber';
import type { ColorName } from '@/ui/theme';

import { getBlockStatistics, type BlockStatistics, type Statistics } from './blockStatistics';
import type { ChartChannel } from './channelSelection';

/** A channel that is on the chart. */
export interface ChartSeries extends ChartChannel {
  color: ColorName;
  statistics: BlockStatistics;
  decimalCount: number;
}

const POWER_COLORS: Partial<Record<Quantity, ColorName>> = {
  active_power: 'success',
  reactive_power: 'textSecondary',
  apparent_power: 'text',
};

/** For a channel with no colour of its own, or whose colour another channel of the pane has taken. */
const SPARE_COLORS: readonly ColorName[] = ['success', 'text', 'textSecondary'];

const SIGNIFICANT_DIGIT_COUNT = 4;
const MAX_DECIMAL_COUNT = 6;

function selectColor({ role }: ChartChannel, usedColors: readonly ColorName[]): ColorName {
  const ownColor = role.phase ? (`phase${role.phase}` as const) : POWER_COLORS[role.quantity];
  if (ownColor && !usedColors.includes(ownColor)) return ownColor;
  const unusedColor = SPARE_COLORS.find((color) => !usedColors.includes(color));
  return unusedColor ?? ownColor ?? SPARE_COLORS[usedColors.length % SPARE_COLORS.length] ?? 'text';
}

/** Returns the decimals of Readings for a device's recording. Another recorder's small values get more. */
function selectDecimalCount(recording: Recording, unit: string, { min, max }: Statistics): number {
  const unitDecimalCount = Object.entries(UNIT_DECIMALS).find(([knownUnit]) => knownUnit === unit)?.[1];
  if (recording.device !== null && unitDecimalCount !== undefined) return unitDecimalCount;
  const peak = Math.max(-min, max);
  const integerDigitCount = peak > 0 ? Math.floor(Math.log10(peak)) + 1 : SIGNIFICANT_DIGIT_COUNT;
  return Math.min(Math.max(SIGNIFICANT_DIGIT_COUNT - integerDigitCount, unitDecimalCount ?? 0), MAX_DECIMAL_COUNT);
}

export function createChartSeries(recording: Recording, channels: readonly ChartChannel[]): ChartSeries[] {
  const series: ChartSeries[] = [];
  for (const channel of channels) {
    const usedColors = series.filter(({ paneKey }) => paneKey === channel.paneKey).map(({ color }) => color);
    const statistics = getBlockStatistics(channel.values);
    const decimalCount = selectDecimalCount(recording, channel.unit, statistics.getStatistics());
    series.push({ ...channel, color: selectColor(channel, usedColors), statistics, decimalCount });
  }
  return series;
}

/** Returns "12.34 A", "Over range", or a dash for NaN. */
export function formatSeriesValue({ unit, decimalCount }: ChartSeries, value: number): string {
  return value === OVER_RANGE ? OVER_RANGE_LABEL : formatQuantity(value, unit, decimalCount);
}

/** Each is NaN when no sample is measured. An over-range sample leaves the mean and the maximum unknown. */
export function getMinMeanMax({
  min,
  max,
  sum,
  count,
  isOverRange,
}: Statistics): Record<'min' | 'mean' | 'max', number> {
  if (isOverRange) return { min, mean: NaN, max: OVER_RANGE };
  return count === 0 ? { min: NaN, mean: NaN, max: NaN } : { min, mean: sum / count, max };
}
