import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { SPACING } from '../../theme/metrics';

export function SheetScrollView({ children }: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // The keyboard shrinks the viewport, and iOS does not then scroll to the focused input.
  function revealFocusedInput(event: LayoutChangeEvent): void {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, y + height + SPACING.xxl - viewportHeight),
        }),
      // The measurement fails when the focused input is in another sheet.
      () => undefined,
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
});
