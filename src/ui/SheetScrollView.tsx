import { createContext, useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, SIZES, SPACING } from './theme';

export const SHEET_MARGIN = 20;
/** Far above the heading's 1, so that the content gives up its height first. */
const CONTENT_FLEX_SHRINK = 10_000;

type FieldRef = RefObject<View | null>;

/** A field calls this when it gains focus. Outside a sheet it is null: `Screen` scrolls to the field. */
export const FieldFocusContext = createContext<((fieldRef: FieldRef) => void) | null>(null);

/**
 * The scrolling content of a sheet. The keyboard shrinks it, and an error makes it longer. Each time, it scrolls to the
 * field that last had focus, which iOS does not do by itself. It is never shorter than that field.
 */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<FieldRef | null>(null);
  const [focusedFieldHeight, setFocusedFieldHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - viewportHeight > SPACING.sm;
  const isTooShortToRead = isOverflowing && viewportHeight < SIZES.touchTarget / 2;

  function scrollToField(): void {
    if (contentRef.current === null) return;
    focusedFieldRef.current?.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      setFocusedFieldHeight(height);
      scrollViewRef.current?.scrollTo({ y: top - SPACING.xs, animated: false });
    });
  }

  function handleFieldFocus(fieldRef: FieldRef): void {
    focusedFieldRef.current = fieldRef;
    scrollToField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        setViewportHeight(nativeEvent.layout.height);
        scrollToField();
      }}
      onContentSizeChange={(_width, height) => {
        setContentHeight(height);
        scrollToField();
      }}
      style={[
        styles.scrollView,
        isOverflowing && styles.dividers,
        isTooShortToRead && styles.hidden,
        { minHeight: focusedFieldHeight + SPACING.sm },
      ]}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FieldFocusContext value={handleFieldFocus}>{children}</FieldFocusContext>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollView: {
    flexGrow: 0,
    flexShrink: CONTENT_FLEX_SHRINK,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.surface,
  },
  dividers: { borderColor: colors.border },
  hidden: { opacity: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SHEET_MARGIN, paddingVertical: SPACING.xs },
}));
