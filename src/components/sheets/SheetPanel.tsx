import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FIXED_COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { confirmDiscard } from '../feedback/dialog';
import { SheetHeader, SheetHeaderContext } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';
import { useBackButton } from './useBackButton';

export interface SheetContentProps extends PropsWithChildren {
  title: string;
  /** Placed before the close button. */
  headerAction?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** While true, the user confirms before the sheet closes. */
  isDirty?: boolean;
  /** When false, the sheet takes its maximum height and `children` fill it without padding. */
  isScrollable?: boolean;
}

interface SheetPanelProps extends SheetContentProps {
  isOpen: boolean;
  /** False while another sheet, dialog or screen covers this one. */
  isActive: boolean;
  onClose: () => void;
}

export const SHEET_ANIMATION_MS = 240;
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS, easing: Easing.out(Easing.cubic) };
const INITIAL_HEADER_HEIGHT = 77;

/** The panel and backdrop behind `Sheet` and `RouteSheet`. */
export function SheetPanel({
  title,
  headerAction,
  footer,
  isDirty = false,
  isScrollable = true,
  isOpen,
  isActive,
  onClose,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [headerHeight, setHeaderHeight] = useState(INITIAL_HEADER_HEIGHT);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  useBackButton(isActive, requestClose);
  useEffect(() => {
    if (isOpen) return;
    Keyboard.dismiss();
    sheetRef.current?.close();
  }, [isOpen]);

  // The content pads itself by the keyboard height, so the footer stays visible with any input.
  const paddingBottom = (isActive && keyboardHeight ? keyboardHeight : insets.bottom) + SPACING.md;
  const maxHeight = windowHeight - insets.top - SPACING.xl - headerHeight;

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!isActive}
      onAccessibilityEscape={requestClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable tabIndex={-1} onPress={requestClose} style={styles.backdrop} />
      </Animated.View>
      <SheetHeaderContext
        value={{ title, headerAction, onClose: requestClose, onHeightChange: setHeaderHeight }}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION_CONFIG}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose={!isDirty}
          handleComponent={SheetHeader}
          backgroundComponent={SheetBackground}
          onClose={isOpen ? onClose : undefined}
        >
          <BottomSheetView>
            <View style={[{ maxHeight, paddingBottom }, !isScrollable && { height: maxHeight }]}>
              {isScrollable ? (
                <SheetScrollView>{children}</SheetScrollView>
              ) : (
                <View style={styles.fill}>{children}</View>
              )}
              {footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </SheetHeaderContext>
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();

  return <View style={[style, styles.background]} />;
}

const useStyles = createStyles(({ colors, scheme }) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { flex: 1, backgroundColor: FIXED_COLORS.backdrop },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: scheme === 'dark' ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SPACING.gutter },
}));
