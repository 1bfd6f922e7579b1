import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { rowStyles } from '../../components/lists/rowStyles';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { SPACING } from '../../theme/metrics';
import type { BreakdownItem } from './useBreakdownItems';
import type { BudgetBadge } from './useBudgetBadges';

interface BreakdownRowProps {
  item: BreakdownItem;
  currency: string;
  /** The item's part of all spending, from 0 to 1. */
  share: number;
  /** The amount that fills the bar. */
  maxSpentMinor: number;
  badge?: BudgetBadge;
  onPress: () => void;
}

export function BreakdownRow({
  item,
  currency,
  share,
  maxSpentMinor,
  badge,
  onPress,
}: BreakdownRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, subtitle, icon, color, spentMinor } = item;
  const amountText = format.formatMoney(spentMinor, currency);
  const isNetRefund = spentMinor < 0;
  const shareText = isNetRefund ? t('spending.netRefund') : format.formatPercent(share);

  return (
    <Touchable
      aria-label={[title, subtitle, amountText, shareText, badge?.label].filter(Boolean).join(', ')}
      onPress={onPress}
      style={rowStyles.row}
    >
      <IconCircle icon={icon} color={color} />
      <View aria-hidden style={rowStyles.body}>
        <View style={styles.titleLine}>
          <Text variant="label" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {badge && <Badge {...badge} />}
          <Text variant="label" isTabular style={styles.amount}>
            {amountText}
          </Text>
        </View>
        {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
        <View style={styles.barLine}>
          {!isNetRefund && (
            <View style={styles.bar}>
              <ProgressBar label={title} ratio={spentMinor / maxSpentMinor} color={color} />
            </View>
          )}
          <Text variant="caption" align="right" isTabular style={styles.share}>
            {shareText}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  amount: { marginLeft: 'auto' },
  barLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: 2 },
  bar: { flex: 1 },
  share: { minWidth: 38 },
});
