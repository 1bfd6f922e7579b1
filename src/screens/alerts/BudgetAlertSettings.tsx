import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryIcon } from '../../components/categories/CategoryIcon';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Section } from '../../components/lists/Section';
import { useBudgetStatuses } from '../../hooks/budgets/useBudgetStatuses';
import { useFormat } from '../../hooks/useFormat';
import { useAvailableCategories } from '../budgets/useAvailableCategories';

export function BudgetAlertSettings(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const statuses = useBudgetStatuses();
  const canAddBudget = useAvailableCategories().length > 0;

  return (
    <Section title={t('budgets.title')}>
      <ListGroup footnote={t('alerts.budgetsFootnote')}>
        {statuses.map(({ budget: { category, monthlyLimitMinor, currency, alertAtPercent } }) => (
          <ListRow
            key={category}
            leading={<CategoryIcon category={category} />}
            title={t(`categories.names.${category}`)}
            subtitle={[
              format.formatMoney(monthlyLimitMinor, currency),
              t('alerts.alertAt', { percent: format.formatPercent(alertAtPercent / 100) }),
            ].join(' · ')}
            hasChevron
            onPress={() => navigation.navigate('BudgetEditor', { category })}
          />
        ))}
        {canAddBudget && (
          <ListRow
            icon="add"
            title={t('budgets.add')}
            onPress={() => navigation.navigate('BudgetEditor')}
          />
        )}
      </ListGroup>
    </Section>
  );
}
