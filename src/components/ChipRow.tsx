import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';

interface ChipRowProps extends PropsWithChildren {
  /** Wraps onto more lines. By default the row scrolls horizontally across the screen gutter. */
  isWrapping?: boolean;
}

export function ChipRow({ isWrapping = false, children }: ChipRowProps): ReactElement {
  if (isWrapping) return <View style={styles.wrapping}>{children}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 2 },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
