import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from './Text';
import { createStyles, FONT_FAMILIES, RADII, SIZES, SPACING, useTheme } from './theme';

export interface InputProps extends Omit<TextInputProps, 'style' | 'defaultValue' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  value: string;
  /** Must store the text unchanged. Report invalid text as an error instead of filtering it. */
  onChangeText: (text: string) => void;
}

interface InputBoxProps extends InputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  outline: 'subtle' | 'strong' | 'invalid';
  onFocus?: () => void;
}

/** The outlined input inside `TextField` and `SearchField`. */
export function InputBox({
  value,
  onChangeText,
  leading,
  trailing,
  outline,
  onFocus,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  // Inside a Sheet, `value` arrives one render after the keystroke. TextInput would revert the keystroke for that
  // render and move the caret, so it gets a local copy that follows `value`.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function handleChangeText(newText: string): void {
    setText(newText);
    onChangeText(newText);
  }

  function handleFocus(): void {
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <View style={[styles.box, styles[isFocused && outline !== 'invalid' ? 'focused' : outline]]}>
      {leading}
      <TextInput
        value={text}
        onChangeText={handleChangeText}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
  subtle: { borderColor: colors.border },
  strong: { borderColor: colors.borderStrong },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.button - 2,
    paddingLeft: 0,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
  multilineInput: { minHeight: 96, paddingTop: SPACING.md, textAlignVertical: 'top' },
}));
