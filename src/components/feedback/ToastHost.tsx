import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { UNDO_WINDOW_MS } from '../../state/dataActions';
import { useDeviceStore } from '../../state/deviceStore';
import { FLOATING_SHADOW } from '../../theme/colors';
import { InvertedTheme } from '../../theme/InvertedTheme';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { useTabBarOffset } from '../layout/useBottomClearance';
import { Text } from '../Text';
import { hideToast, useToastStore } from './toast';

const SHORT_DURATION_MS = 3_000;
// Ends before the undo window does, which starts slightly earlier than its toast.
const LONG_DURATION_MS = UNDO_WINDOW_MS - 500;

const TONE_ICONS = {
  success: { name: 'checkmark-circle', color: 'positive' },
  info: { name: 'information-circle', color: 'text' },
  error: { name: 'alert-circle', color: 'negative' },
} as const;

/** Renders the toast above the tab bar and the floating button. Only its action receives touches. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const isForeground = useDeviceStore((state) => state.isForeground);
  const bottom = useTabBarOffset() + SIZES.tabBar + SIZES.floatingButton + SPACING.gutter;

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      hideToast,
      toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  // Leaving the foreground ends the undo window.
  useEffect(() => {
    if (!isForeground && toast?.action) hideToast();
  }, [isForeground, toast]);

  if (!toast) return null;
  const { message, tone = 'success', action } = toast;

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView offset={{ opened: SIZES.tabBar }} style={[styles.container, { bottom }]}>
      <InvertedTheme>
        <View role="status" style={styles.toast}>
          <View style={styles.message}>
            <Icon {...TONE_ICONS[tone]} />
            <Text variant="label" weight={500} style={styles.text}>
              {message}
            </Text>
          </View>
          {action && (
            <Button variant="text" size="small" label={action.label} onPress={handleActionPress} />
          )}
        </View>
      </InvertedTheme>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'box-none',
  },
  message: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}));
