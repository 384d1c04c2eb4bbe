import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createStyles, OPACITY, RADII, SPACING } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The name of the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected ? styles.selectedThumb : isDisabled && styles.disabled]}>
              <Text variant="bodyStrong" color={isSelected && !isDisabled ? 'text' : 'textSecondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const THUMB_INSET = 3;

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', backgroundColor: colors.surfaceMuted, borderRadius: RADII.button },
  segment: { flex: 1, padding: THUMB_INSET },
  thumb: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADII.button - THUMB_INSET },
  selectedThumb: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 2px ${colors.border}` },
  disabled: { opacity: OPACITY.disabled },
}));
