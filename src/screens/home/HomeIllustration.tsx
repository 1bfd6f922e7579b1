import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconCircle } from '../../components/IconCircle';
import { FLOATING_SHADOW } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyles } from '../../theme/theme';

const CARDS = [
  { icon: 'calendar-outline', color: 'blue', translateX: -18, rotate: '-7deg', lineWidth: '72%' },
  { icon: 'receipt-outline', color: 'orange', translateX: 20, rotate: '3deg', lineWidth: '92%' },
  { icon: 'trending-up', color: 'positive', translateX: -8, rotate: '-3deg', lineWidth: '62%' },
] as const;

export function HomeIllustration(): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.stack}>
      {CARDS.map(({ icon, color, translateX, rotate, lineWidth }) => (
        <View key={icon} style={[styles.card, { transform: [{ translateX }, { rotate }] }]}>
          <IconCircle icon={icon} color={color} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: lineWidth }]} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stack: { width: '76%', maxWidth: 228, paddingTop: SPACING.sm, paddingBottom: SPACING.gutter },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: -SPACING.md,
    padding: 10,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  lines: { flex: 1, gap: 7 },
  line: { height: 8, borderRadius: RADII.full, backgroundColor: colors.border },
  shortLine: { width: '40%', height: 6 },
}));
