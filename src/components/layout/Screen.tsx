import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { useBottomClearance } from './useBottomClearance';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends PropsWithChildren {
  /** Pinned above the content: a `TabHeader` or a `StackHeader`. */
  header?: ReactNode;
  /** Pinned below the content, above the tab bar or the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** When false, `children` fill the screen without padding and do their own scrolling. */
  isScrollable?: boolean;
}

/** The distance between a focused field and the keyboard, which leaves room for a footer. */
const KEYBOARD_OFFSET = SIZES.control + SPACING.xxl;

export function Screen({
  header,
  footer,
  floatingButton,
  onRefresh,
  isScrollable = true,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingStyle = useContentPadding({
    hasFooter: !!footer,
    hasFloatingButton: !!floatingButton,
  });

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          // A hardware keyboard can scroll a screen without controls only if its scroll view takes focus.
          tabIndex={0}
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          refreshControl={refreshControl}
          contentContainerStyle={[styles.scrollContent, paddingStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomClearance - SPACING.sm }}>
          <View style={[styles.footer, { paddingBottom: bottomClearance }]}>{footer}</View>
        </KeyboardStickyView>
      )}
      {floatingButton}
    </View>
  );
}

/** Returns the `contentContainerStyle` of a list that fills a non-scrollable `Screen`. */
export function useContentPadding({
  hasFooter = false,
  hasFloatingButton = false,
} = {}): ViewStyle {
  const bottomClearance = useBottomClearance();
  const floatingButtonHeight = hasFloatingButton ? SIZES.floatingButton : 0;

  return {
    paddingHorizontal: SPACING.gutter,
    paddingBottom: (hasFooter ? 0 : bottomClearance) + floatingButtonHeight + SPACING.md,
  };
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.md, paddingTop: 2 },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    backgroundColor: colors.background,
  },
}));
