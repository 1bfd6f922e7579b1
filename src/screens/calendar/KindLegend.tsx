import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KIND_APPEARANCE } from '../../components/calendar/kindAppearance';
import { Text } from '../../components/Text';
import { ITEM_KINDS } from '../../domain/calendar/calendarItem';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

export function KindLegend(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.legend}>
      {ITEM_KINDS.map((kind) => (
        <View key={kind} style={styles.entry}>
          <View style={[styles.dot, { backgroundColor: colors[KIND_APPEARANCE[kind].color] }]} />
          <Text variant="caption" weight={400}>
            {t(`calendar.kinds.${kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dot: { width: 6, height: 6, borderRadius: RADII.full },
});
