import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getBillCosts, listBillSeries } from '../../domain/bills/billSeries';
import { useProjectionSource } from '../../hooks/projection/useProjectionSource';
import { useAreFiguresReady } from '../../hooks/useAreFiguresReady';
import { useFormat } from '../../hooks/useFormat';
import { FinanceTile } from './FinanceTile';

export function BillsTile(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const source = useProjectionSource();
  const areFiguresReady = useAreFiguresReady();
  const { monthlyMinor, missingCurrencies } = useMemo(
    () => getBillCosts(listBillSeries(source.items, source.today), source),
    [source],
  );
  const amount = format.formatCompactMoney(monthlyMinor, source.converter.currency);
  const hasCost = monthlyMinor > 0 && missingCurrencies.length === 0;
  const detail = hasCost ? t('projection.bills.amountPerMonth', { amount }) : '—';

  return (
    <FinanceTile
      isWide
      icon="receipt-outline"
      label={t('projection.bills.groups.bill')}
      detail={areFiguresReady ? detail : undefined}
      onPress={() => navigation.navigate('Bills')}
    />
  );
}
