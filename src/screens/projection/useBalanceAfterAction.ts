import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Action } from '../../components/Button';
import type { Day } from '../../domain/dates/day';
import { getBalanceAfter } from '../../domain/projection/projectBalances';
import { useProjectionSource } from '../../hooks/projection/useProjectionSource';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';

/** Returns the balance at the end of `day`, as a link to the projection. Undefined when unknown. */
export function useBalanceAfterAction(day: Day): Action | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const source = useProjectionSource();
  const areFiguresReady = useAreFiguresReady();
  const plan = useDataStore((state) => state.user?.plan ?? 'free');
  const { total, subtotals } = getBalanceAfter(source, day, plan);
  if (!areFiguresReady || subtotals.length === 0) return undefined;

  const amount = (total?.missingCurrencies.length === 0 ? [total] : subtotals)
    .map(({ amountMinor, currency }) => format.formatMoney(amountMinor, currency))
    .join(' · ');
  return {
    label: t('projection.balance.after', { amount }),
    onPress: () => navigation.navigate('Projection'),
  };
}
