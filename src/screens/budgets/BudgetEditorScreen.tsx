import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { explainNotificationPermission } from '../../components/calendar/explainNotificationPermission';
import { showError, showUndoToast } from '../../components/feedback/toast';
import { ListGroup } from '../../components/lists/ListGroup';
import { ValueRow } from '../../components/lists/ValueRow';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import {
  DEFAULT_ALERT_AT_PERCENT,
  type Budget,
  type BudgetFields,
} from '../../domain/budgets/budget';
import { createBudgetFormSchema } from '../../domain/budgets/budgetForm';
import { useFormat } from '../../hooks/useFormat';
import { createBudget, deleteBudget, updateBudget } from '../../state/budgets/budgetActions';
import { useDataStore } from '../../state/dataStore';
import { selectDisplayCurrency } from '../../state/rates/currencySelectors';
import { getServices } from '../../state/serviceRegistry';
import type { ScreenProps } from '../routes';
import { BudgetFormFields } from './BudgetFormFields';

/** Edits the budget of `route.params.category`, or creates one when there is none. */
export function BudgetEditorScreen({
  route,
  navigation,
}: ScreenProps<'BudgetEditor'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const displayCurrency = useDataStore(selectDisplayCurrency);
  const category = route.params?.category;
  // Read once, so that saving patches only what the user changed here.
  const [budget] = useState(() => category && useDataStore.getState().budgets[category]);
  const form = useForm({
    resolver: zodResolver(createBudgetFormSchema(format.locale)),
    defaultValues: {
      category,
      limitText: budget ? format.formatAmountInput(budget.monthlyLimitMinor, budget.currency) : '',
      currency: budget?.currency ?? displayCurrency,
      alertAtPercent: budget?.alertAtPercent ?? DEFAULT_ALERT_AT_PERCENT,
    },
  });

  async function saveBudget(fields: BudgetFields): Promise<void> {
    await (budget ? updateBudget(budget, fields) : createBudget(fields));
    getServices().haptics.play('success');
    navigation.goBack();
    explainNotificationPermission().catch(showError);
  }

  async function removeBudget(existingBudget: Budget): Promise<void> {
    const { undo } = await deleteBudget(existingBudget);
    navigation.goBack();
    showUndoToast(t('budgets.deleted'), undo);
  }

  return (
    <RouteSheet
      title={
        budget
          ? t('budgets.name', { category: t(`categories.names.${budget.category}`) })
          : t('budgets.editor.newTitle')
      }
      isDirty={form.formState.isDirty}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.formState.isSubmitting}
          onPress={() => form.handleSubmit(saveBudget)().catch(showError)}
        />
      }
    >
      <BudgetFormFields form={form} isNew={!budget} />
      {budget && (
        <ListGroup>
          <ValueRow
            icon="trash-outline"
            label={t('budgets.delete')}
            isDestructive
            onPress={() => removeBudget(budget).catch(showError)}
          />
        </ListGroup>
      )}
    </RouteSheet>
  );
}
