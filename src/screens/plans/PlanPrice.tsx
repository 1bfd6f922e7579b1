import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { PlanSelection } from '../../domain/plans/billingCallables';
import {
  getPriceMinor,
  getYearlySavingPercent,
  type PriceList,
} from '../../domain/plans/priceList';
import { useFormat } from '../../hooks/useFormat';

interface PlanPriceProps extends PlanSelection {
  priceList: PriceList;
}

export function PlanPrice({ priceList, plan, interval }: PlanPriceProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const priceMinor = getPriceMinor(priceList, plan, interval);
  if (!priceMinor) return null;
  const savingPercent = interval === 'year' ? getYearlySavingPercent(priceList, plan) : 0;

  return (
    <View style={styles.price}>
      <Text variant="button" isTabular>
        {format.formatMoney(priceMinor, priceList.currency, { isAlwaysVisible: true })}
      </Text>
      <Text variant="caption">{t(`plans.perInterval.${interval}`)}</Text>
      {savingPercent > 0 && (
        <Text variant="caption" weight={600} color="positive">
          {t('plans.saving', { percent: format.formatPercent(savingPercent / 100) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ price: { alignItems: 'flex-end' } });
