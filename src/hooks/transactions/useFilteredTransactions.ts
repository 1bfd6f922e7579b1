import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_IDS } from '../../domain/categories/categoryIds';
import {
  filterTransactions,
  type MonthTransactions,
  type TransactionFilter,
} from '../../domain/transactions/filterTransactions';
import { useDataStore } from '../../state/dataStore';
import { useFormat } from '../useFormat';

export function useFilteredTransactions(
  filter: TransactionFilter,
  searchText: string,
): MonthTransactions[] {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const transactionsByMonth = useDataStore((state) => state.transactionsByMonth);
  const accounts = useDataStore((state) => state.accounts);

  return useMemo(() => {
    const categoryNames = Object.fromEntries(
      CATEGORY_IDS.map((category) => [category, t(`categories.names.${category}`)]),
    );
    return filterTransactions({ transactionsByMonth, accounts }, filter, {
      text: searchText,
      locale,
      categoryNames,
    });
  }, [transactionsByMonth, accounts, filter, searchText, locale, t]);
}
