import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '../../components/categories/CategoryIcon';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Section } from '../../components/lists/Section';
import { getMonth } from '../../domain/dates/day';
import { getSpendingByCategory } from '../../domain/spending/getSpendingBreakdown';
import { createMonthPeriod } from '../../domain/spending/period';
import { useSpendingSource } from '../../hooks/spending/useSpendingSource';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';

/** The categories with spending this month and no budget; each opens the editor. */
export function UnbudgetedCategories(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const budgets = useDataStore((state) => state.budgets);
  const source = useSpendingSource();
  const parts = getSpendingByCategory(source, createMonthPeriod(getMonth(source.today))).parts;
  const unbudgetedParts = parts.filter((part) => part.spentMinor > 0 && !budgets[part.category]);
  if (unbudgetedParts.length === 0) return null;

  return (
    <Section title={t('budgets.unbudgeted.title')}>
      <ListGroup footnote={t('budgets.unbudgeted.footnote')}>
        {unbudgetedParts.map(({ category, spentMinor }) => (
          <ListRow
            key={category}
            leading={<CategoryIcon category={category} />}
            title={t(`categories.names.${category}`)}
            value={format.formatMoney(spentMinor, source.converter.currency)}
            hasChevron
            onPress={() => navigation.navigate('BudgetEditor', { category })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
