import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint } from '../theme/colors';
import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Badge({ label, color = 'grey', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();

  return (
    // The outer row keeps the badge at its content width in a column of any alignment.
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor: getTint(colors[color], 0.1) }]}>
        {icon && <Icon name={icon} color={color} size={12} />}
        <Text variant="caption" weight={600} color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.sm,
  },
  label: { flexShrink: 1 },
});
