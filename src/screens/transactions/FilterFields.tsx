import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ScopeSwitch } from '../../components/business/ScopeSwitch';
import { CATEGORY_APPEARANCE } from '../../components/categories/categoryAppearance';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { Section } from '../../components/lists/Section';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { sortAccounts } from '../../domain/accounts/groupAccounts';
import { CATEGORY_IDS } from '../../domain/categories/categoryIds';
import { listCardNumbers } from '../../domain/transactions/filterTransactions';
import { useDataStore } from '../../state/dataStore';
import type { FilterProps } from './ActiveFilterChips';
import { DateRangeFilter } from './DateRangeFilter';

function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export function FilterFields({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const accounts = useDataStore((state) => state.accounts);
  const transactionsByMonth = useDataStore((state) => state.transactionsByMonth);
  const cardNumbers = useMemo(
    () => listCardNumbers({ transactionsByMonth, accounts }),
    [transactionsByMonth, accounts],
  );
  const { categories = [], accountIds = [], cardLast4 } = filter;

  return (
    <>
      <ScopeSwitch
        value={filter.scope ?? 'all'}
        onChange={(scope) => onChange({ scope: scope === 'all' ? undefined : scope })}
      />
      <Section title={t('transactions.filters.dates')}>
        <DateRangeFilter range={filter.range} onChange={(range) => onChange({ range })} />
      </Section>
      <Section title={t('accounts.title')}>
        <ChipRow isWrapping>
          {sortAccounts(Object.values(accounts)).map(({ id, name }) => (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              isSelected={accountIds.includes(id)}
              onPress={() => onChange({ accountIds: toggleValue(accountIds, id) })}
            />
          ))}
        </ChipRow>
      </Section>
      {cardNumbers.length > 0 && (
        <Section title={t('transactions.filters.cards')}>
          <ChipRow isWrapping>
            {cardNumbers.map((last4) => (
              <Chip
                key={last4}
                role="checkbox"
                icon="card-outline"
                label={t('transactions.card', { last4 })}
                isSelected={last4 === cardLast4}
                onPress={() => onChange({ cardLast4: last4 === cardLast4 ? undefined : last4 })}
              />
            ))}
          </ChipRow>
        </Section>
      )}
      <Section title={t('transactions.filters.categories')}>
        <ChipRow isWrapping>
          {CATEGORY_IDS.map((category) => (
            <Chip
              key={category}
              role="checkbox"
              icon={CATEGORY_APPEARANCE[category].icon}
              label={t(`categories.names.${category}`)}
              isSelected={categories.includes(category)}
              onPress={() => onChange({ categories: toggleValue(categories, category) })}
            />
          ))}
        </ChipRow>
      </Section>
      <ListGroup>
        <SwitchRow
          label={t('transactions.filters.spendingOnly')}
          value={filter.isSpendingOnly ?? false}
          onChange={(isSpendingOnly) => onChange({ isSpendingOnly })}
        />
      </ListGroup>
    </>
  );
}
