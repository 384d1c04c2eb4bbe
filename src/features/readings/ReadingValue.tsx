import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OVER_RANGE } from '@/domain/measurement';
import {
  formatMeasurement,
  formatNumber,
  NOT_MEASURED_LABEL,
  OVER_RANGE_LABEL,
  PLACEHOLDER,
  UNIT_DECIMALS,
  type MeasurementUnit,
} from '@/ui/formatNumber';
import { Text } from '@/ui/Text';

import type { ValueVariant } from './gridLayout';
import type { Reading } from './readings';

/** Returns the reading as a screen reader says it. */
export function describeReading(reading: Reading, unit: MeasurementUnit): string {
  return reading === 'stale' ? 'No data' : formatMeasurement(reading, unit);
}

export function NotMeasured(): ReactElement {
  return (
    <Text variant="caption" color="textSecondary">
      {NOT_MEASURED_LABEL}
    </Text>
  );
}

interface ReadingValueProps {
  reading: Reading;
  unit: MeasurementUnit;
  variant: ValueVariant;
}

export function ReadingValue({ reading, unit, variant }: ReadingValueProps): ReactElement {
  if (reading === null) return <NotMeasured />;
  if (reading === 'stale') return <Text variant={variant}>{PLACEHOLDER}</Text>;
  if (reading === OVER_RANGE) {
    return (
      <Text variant={variant === 'display' ? 'value' : 'label'} color="danger">
        {OVER_RANGE_LABEL}
      </Text>
    );
  }
  return (
    <Text variant={variant} isTabular>
      {formatNumber(reading, UNIT_DECIMALS[unit])}
      <Text variant={variant === 'display' ? 'body' : 'caption'} color="textSecondary" style={styles.unit}>
        {`\u00A0${unit}`}
      </Text>
    </Text>
  );
}

// Nested text would otherwise set the height of the whole line on Android.
const styles = StyleSheet.create({ unit: { lineHeight: undefined, letterSpacing: 0 } });
