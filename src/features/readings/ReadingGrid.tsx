import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isInRange } from '@/domain/measurement';
import {
  formatMeasurement,
  formatNumber,
  NOT_MEASURED_LABEL,
  PLACEHOLDER,
  UNIT_DECIMALS,
  type MeasurementUnit,
} from '@/ui/formatNumber';
import { MAX_FONT_SCALE, Text } from '@/ui/Text';
import { SIZES, SPACING, TYPOGRAPHY, type ColorName } from '@/ui/theme';
import { useIsWideWindow } from '@/ui/useIsWideWindow';

import { selectColumnVariant, type ValueVariant } from './gridLayout';
import { LevelBar } from './LevelBar';
import type { Reading } from './readings';
import { describeReading, ReadingValue } from './ReadingValue';

/** The screen margin, the card padding and the card border, on both sides. */
const HORIZONTAL_INSET = 2 * (2 * SPACING.lg + 1);
/** Each value gets at least the width of these, so that the layout holds when a motor stops or the status is stale. */
const MIN_SIZING_VALUE = 10;
const MIN_SIZING_VOLTAGE_V = 100;

const LABEL_VARIANTS = {
  regular: { phase: 'captionStrong', plain: 'caption' },
  wide: { phase: 'bodyStrong', plain: 'body' },
} as const;

export interface GridCell {
  label: string;
  reading: Reading;
  unit: MeasurementUnit;
  /** Colours the label, and adds a level bar. */
  phaseColor?: ColorName;
  /** A related value in the same unit, in small text below. */
  secondary?: { label: string; reading: Reading };
}

interface ReadingGridProps {
  cells: readonly GridCell[];
  maxVariant: ValueVariant;
  /** The value at the level bars' mark. Without it, the bars only compare the cells with each other. */
  referenceValue?: number | null;
}

function getInRangeValue(reading: Reading): number {
  return reading !== 'stale' && isInRange(reading) ? reading : 0;
}

function getSizingValue({ reading, unit }: GridCell): { number: string; unit: string } {
  const value = getInRangeValue(reading);
  const minValue = unit === 'V' ? MIN_SIZING_VOLTAGE_V : MIN_SIZING_VALUE;
  const sizingValue = Math.abs(value) < minValue ? minValue : value;
  return { number: formatNumber(sizingValue, UNIT_DECIMALS[unit]), unit };
}

function formatSecondary({ secondary, unit }: GridCell): string {
  if (secondary === undefined) return '';
  return `${secondary.label} ${secondary.reading === 'stale' ? PLACEHOLDER : formatMeasurement(secondary.reading, unit)}`;
}

/** Shows the cells in columns, or in a row each where the columns would truncate a number or wrap a caption. */
export function ReadingGrid({ cells, maxVariant, referenceValue = null }: ReadingGridProps): ReactElement {
  const window = useWindowDimensions();
  const fontScale = Math.min(window.fontScale, MAX_FONT_SCALE);
  const gridWidth = Math.min(window.width, SIZES.maxContentWidth) - HORIZONTAL_INSET;
  const isWide = useIsWideWindow();
  const columnGap = isWide ? SPACING.xl : SPACING.sm;
  const columnWidth = (gridWidth - columnGap * (cells.length - 1)) / cells.length;
  const captions = cells.flatMap((cell) => [formatSecondary(cell), cell.reading === null ? NOT_MEASURED_LABEL : '']);
  const columnVariant = selectColumnVariant({
    values: cells.map(getSizingValue),
    captions,
    columnWidth,
    fontScale,
    maxVariant,
  });
  const isStacked = columnVariant === null;
  const variant = columnVariant ?? 'valueSmall';
  const valueStyle = [styles.value, { minHeight: TYPOGRAPHY[isStacked ? variant : maxVariant].lineHeight * fontScale }];
  const levelOneValue = referenceValue || Math.max(...cells.map(({ reading }) => getInRangeValue(reading))) || 1;

  return (
    <View style={isStacked ? styles.rows : [styles.columns, { columnGap }]}>
      {cells.map((cell) => {
        const { label, reading, unit, phaseColor, secondary } = cell;
        return (
          <View key={label} accessible aria-label={describeCell(cell)} style={!isStacked && styles.column}>
            <View style={isStacked && styles.row}>
              <Text
                variant={LABEL_VARIANTS[isWide ? 'wide' : 'regular'][phaseColor ? 'phase' : 'plain']}
                color={phaseColor ?? 'textSecondary'}
              >
                {label}
              </Text>
              <View style={valueStyle}>
                <ReadingValue reading={reading} unit={unit} variant={variant} />
              </View>
            </View>
            {phaseColor && reading !== null && (
              <LevelBar
                level={reading === 'stale' ? 0 : reading / levelOneValue}
                color={phaseColor}
                hasReferenceMark={Boolean(referenceValue)}
              />
            )}
            {secondary && (
              <Text variant={isWide ? 'body' : 'caption'} color="textSecondary" style={styles.secondary}>
                {formatSecondary(cell)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

function describeCell({ label, reading, unit, secondary }: GridCell): string {
  const description = `${label}: ${describeReading(reading, unit)}`;
  return secondary ? `${description}. ${secondary.label}: ${describeReading(secondary.reading, unit)}` : description;
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  rows: { gap: SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  value: { justifyContent: 'center' },
  // The negative margin lets a caption with the widest digits use the gap instead of wrapping.
  secondary: { marginTop: 2, marginRight: -SPACING.xs, letterSpacing: -0.2 },
});
