import { createContext, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from './theme';

type FieldRef = RefObject<View | null>;

/** A field calls this when it gains focus. Outside a sheet it is null: `Screen` scrolls to the field. */
export const FieldFocusContext = createContext<((fieldRef: FieldRef) => void) | null>(null);

/**
 * The scrolling content of a sheet. The keyboard shrinks it, and an error makes it longer. Each time, it scrolls to the
 * field that last had focus, which iOS does not do by itself.
 */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<FieldRef | null>(null);

  function scrollToField(): void {
    if (contentRef.current === null) return;
    focusedFieldRef.current?.current?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - SPACING.md, animated: false }),
    );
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
      onLayout={scrollToField}
      onContentSizeChange={scrollToField}
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FieldFocusContext value={handleFieldFocus}>{children}</FieldFocusContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: 20, paddingTop: SPACING.xl, paddingBottom: SPACING.lg },
});
