import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryRow } from '../../components/categories/CategoryRow';
import { ChipGroup } from '../../components/ChipGroup';
import { AmountField } from '../../components/fields/AmountField';
import { ListGroup } from '../../components/lists/ListGroup';
import { Text } from '../../components/Text';
import { LIMIT_PERCENT, type BudgetFields } from '../../domain/budgets/budget';
import type { BudgetFormValues } from '../../domain/budgets/budgetForm';
import { getAlertAmountMinor } from '../../domain/budgets/budgetStatus';
import { addMonths, getMonth } from '../../domain/dates/day';
import { withTargetCurrency } from '../../domain/rates/withTargetCurrency';
import { getSpendingByCategory } from '../../domain/spending/getSpendingBreakdown';
import { createMonthPeriod } from '../../domain/spending/period';
import { useSpendingSource } from '../../hooks/spending/useSpendingSource';
import { useFormat } from '../../hooks/useFormat';
import { useFormValues } from '../../hooks/useFormValues';
import { useAvailableCategories } from './useAvailableCategories';

const ALERT_PERCENT_CHOICES = [50, 70, 80, 90, LIMIT_PERCENT];

interface BudgetFormFieldsProps {
  form: UseFormReturn<BudgetFormValues, unknown, BudgetFields>;
  /** The category of an existing budget is fixed. */
  isNew: boolean;
}

export function BudgetFormFields({ form, isNew }: BudgetFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const source = useSpendingSource();
  const availableCategories = useAvailableCategories();
  const { values, errors, setField } = useFormValues(form);
  const { category, limitText, currency, alertAtPercent } = values;
  const percentChoices = [...new Set([...ALERT_PERCENT_CHOICES, alertAtPercent])];

  function describeLastMonth(): string | undefined {
    const { parts, missingCurrencies } = getSpendingByCategory(
      { ...source, converter: withTargetCurrency(source.converter, currency) },
      createMonthPeriod(addMonths(getMonth(source.today), -1)),
    );
    const spentMinor = parts.find((part) => part.category === category)?.spentMinor ?? 0;
    if (spentMinor <= 0 || missingCurrencies.length > 0) return undefined;
    return t('budgets.editor.lastMonth', { amount: format.formatMoney(spentMinor, currency) });
  }

  function describeAlerts(): string {
    if (alertAtPercent === LIMIT_PERCENT) return t('budgets.editor.limitAlertHint');
    const limitMinor = format.parseAmount(limitText, currency) ?? 0;
    const threshold =
      limitMinor > 0
        ? format.formatMoney(getAlertAmountMinor(limitMinor, alertAtPercent), currency, {
            isAlwaysVisible: true,
          })
        : format.formatPercent(alertAtPercent / 100);
    return t('budgets.editor.alertHint', { threshold });
  }

  const lastMonthText = describeLastMonth();
  return (
    <>
      {isNew && (
        <ListGroup>
          <CategoryRow
            value={category}
            categories={availableCategories}
            onChange={(newCategory) => setField('category', newCategory)}
            error={errors.category && t('budgets.editor.categoryError')}
          />
        </ListGroup>
      )}
      <AmountField
        label={t('budgets.editor.limit')}
        value={limitText}
        onChangeText={(text) => setField('limitText', text)}
        currency={currency}
        onCurrencyChange={(newCurrency) => setField('currency', newCurrency)}
        error={errors.limitText && t('transactions.editor.errors.amount')}
      />
      {lastMonthText && <Text variant="secondary">{lastMonthText}</Text>}
      <Text variant="label">{t('budgets.editor.alertAt')}</Text>
      <ChipGroup
        label={t('budgets.editor.alertAt')}
        isWrapping
        options={percentChoices
          .sort((a, b) => a - b)
          .map((percent) => ({
            value: String(percent),
            label: format.formatPercent(percent / 100),
          }))}
        value={String(alertAtPercent)}
        onChange={(percent) => setField('alertAtPercent', Number(percent))}
      />
      <Text variant="secondary">{describeAlerts()}</Text>
    </>
  );
}
