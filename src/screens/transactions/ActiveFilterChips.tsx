import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import type { TransactionFilter } from '../../domain/transactions/filterTransactions';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';

export interface FilterProps {
  filter: TransactionFilter;
  /** Receives the changed criteria; `undefined` clears one. */
  onChange: (changes: TransactionFilter) => void;
}

export function ActiveFilterChips({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const accounts = useDataStore((state) => state.accounts);
  const hasBusinessPlan = useDataStore((state) => state.user?.plan === 'business');
  const {
    range,
    categories = [],
    accountIds = [],
    cardLast4,
    scope = 'all',
    isSpendingOnly,
  } = filter;

  function renderChip(key: string, label: string, changes: TransactionFilter): ReactElement {
    return (
      <Chip
        key={key}
        label={label}
        accessibilityLabel={t('transactions.filters.remove', { name: label })}
        trailingIcon="close"
        onPress={() => onChange(changes)}
      />
    );
  }

  return (
    <ChipRow>
      {range && renderChip('range', format.formatDayRange(range), { range: undefined })}
      {categories.map((category) =>
        renderChip(category, t(`categories.names.${category}`), {
          categories: categories.filter((other) => other !== category),
        }),
      )}
      {accountIds.map((id) =>
        renderChip(id, accounts[id]?.name ?? t('accounts.account'), {
          accountIds: accountIds.filter((other) => other !== id),
        }),
      )}
      {cardLast4 !== undefined &&
        renderChip(
          'card',
          cardLast4 === null
            ? t('transactions.filters.noCard')
            : t('transactions.card', { last4: cardLast4 }),
          { cardLast4: undefined },
        )}
      {isSpendingOnly &&
        renderChip('spending', t('transactions.filters.spendingOnly'), {
          isSpendingOnly: undefined,
        })}
      {scope !== 'all' &&
        (hasBusinessPlan || scope === 'business') &&
        renderChip('scope', t(`transactions.filters.scopes.${scope}`), { scope: undefined })}
    </ChipRow>
  );
}
