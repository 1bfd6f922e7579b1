import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';
import { useSyncSummary } from './useSyncSummary';

/** A label on the tab bar's top edge, shown only while the device is not in step with the server. */
export function SyncIndicator(): ReactElement | null {
  const styles = useStyles();
  const { text, icon, color, isNotable } = useSyncSummary();
  if (!isNotable) return null;

  return (
    <View style={styles.container}>
      <View accessible aria-live="polite" testID="sync-indicator" style={styles.pill}>
        <Icon name={icon} color={color} size={13} />
        <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -14,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
