import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { InputBox, type InputProps } from './InputBox';
import { FieldFocusContext } from './SheetScrollView';
import { Text } from './Text';
import { SPACING } from './theme';

interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  /** Replaces the hint. Screen readers announce it when it appears. */
  error?: string | null;
  unit?: string;
  /** An `IconButton` at the end of the input. */
  trailing?: ReactNode;
}

export function TextField({ label, hint, error, unit, trailing, ...inputProps }: TextFieldProps): ReactElement {
  const fieldRef = useRef<View>(null);
  const reportFocus = use(FieldFocusContext);
  const hasError = Boolean(error);
  const note = error || hint;
  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <Text aria-hidden variant="caption" color="textSecondary">
        {label}
      </Text>
      <InputBox
        aria-label={label}
        accessibilityHint={note}
        outline={hasError ? 'invalid' : 'strong'}
        onFocus={() => reportFocus?.(fieldRef)}
        trailing={
          <>
            {unit ? (
              <Text color="textSecondary" style={styles.unit}>
                {unit}
              </Text>
            ) : null}
            {trailing}
          </>
        }
        {...inputProps}
      />
      {error ? <FieldError message={error} /> : null}
      {!hasError && hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** An error that changes faster than this, such as a countdown or one that follows typing, is not announced. */
const ANNOUNCEMENT_DELAY_MS = 1200;

function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => {
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [message]);
  return (
    <Text variant="captionStrong" color="danger">
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  unit: { paddingRight: SPACING.lg },
});
