import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_APPEARANCE } from '../../components/categories/categoryAppearance';
import type { IconName } from '../../components/Icon';
import type { DayRange } from '../../domain/dates/day';
import {
  getSpendingByBank,
  getSpendingByCard,
  getSpendingByCategory,
} from '../../domain/spending/getSpendingBreakdown';
import type { SpendingSource } from '../../domain/spending/spendingSource';
import type { TransactionFilter } from '../../domain/transactions/filterTransactions';
import type { ColorName } from '../../theme/colors';

export const DIMENSIONS = ['category', 'card', 'bank'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

export interface BreakdownItem {
  key: string;
  title: string;
  subtitle?: string;
  icon: IconName;
  color: ColorName;
  spentMinor: number;
  /** Selects the item's transactions within the period. */
  filter: TransactionFilter;
}

/** Cards and banks have no colour of their own, so they take these in rank order, then grey. */
const RANK_COLORS: ColorName[] = [
  'blue',
  'orange',
  'teal',
  'violet',
  'rose',
  'positive',
  'fuchsia',
];

export function useBreakdownItems(
  source: SpendingSource,
  range: DayRange,
  dimension: Dimension,
): BreakdownItem[] {
  const { t } = useTranslation();

  return useMemo(() => {
    if (dimension === 'category') {
      return getSpendingByCategory(source, range).parts.map(({ category, spentMinor }) => ({
        ...CATEGORY_APPEARANCE[category],
        key: category,
        title: t(`categories.names.${category}`),
        spentMinor,
        filter: { categories: [category] },
      }));
    }
    if (dimension === 'card') {
      return getSpendingByCard(source, range).parts.map(
        ({ accountId, cardLast4, spentMinor }, rank) => {
          const account = source.accounts[accountId];
          const isCardAccount = account?.type === 'card';
          const noNumberText = isCardAccount ? account.institution : t('spending.noCard');
          return {
            key: `${accountId}/${cardLast4}`,
            title: account?.name ?? '',
            subtitle: cardLast4 ? t('spending.cardNumber', { cardLast4 }) : noNumberText,
            icon: cardLast4 || isCardAccount ? 'card-outline' : 'wallet-outline',
            color: RANK_COLORS[rank] ?? 'grey',
            spentMinor,
            filter: { accountIds: [accountId], cardLast4: cardLast4 ?? null },
          };
        },
      );
    }
    return getSpendingByBank(source, range).parts.map(
      ({ institution, accountIds, spentMinor }, rank) => ({
        key: institution,
        title: institution || t('spending.noBank'),
        icon: institution ? 'business-outline' : 'wallet-outline',
        color: RANK_COLORS[rank] ?? 'grey',
        spentMinor,
        filter: { accountIds },
      }),
    );
  }, [source, range, dimension, t]);
}
