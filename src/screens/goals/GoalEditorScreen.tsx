import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { showError, showUndoToast } from '../../components/feedback/toast';
import { ListGroup } from '../../components/lists/ListGroup';
import { ValueRow } from '../../components/lists/ValueRow';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import type { Goal, GoalFields } from '../../domain/goals/goal';
import { createGoalFormSchema } from '../../domain/goals/goalForm';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { createGoal, deleteGoal, updateGoal } from '../../state/goals/goalActions';
import { selectDisplayCurrency } from '../../state/rates/currencySelectors';
import { getServices } from '../../state/serviceRegistry';
import type { ScreenProps } from '../routes';
import { GoalFormFields } from './GoalFormFields';

export function GoalEditorScreen({ route, navigation }: ScreenProps<'GoalEditor'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useDeviceStore((state) => state.today);
  const displayCurrency = useDataStore(selectDisplayCurrency);
  // Read once, so that saving patches only what the user changed here.
  const [goal] = useState(() => useDataStore.getState().goals[route.params?.goalId ?? '']);
  const account = useDataStore((state) => state.accounts[goal?.accountId ?? '']);
  const currency = goal?.currency ?? displayCurrency;
  const formatInput = (amountMinor?: number): string =>
    amountMinor ? format.formatAmountInput(amountMinor, currency) : '';
  const form = useForm({
    resolver: zodResolver(
      createGoalFormSchema({ locale: format.locale, today, savedDeadline: goal?.deadline }),
    ),
    defaultValues: {
      name: goal?.name ?? '',
      targetText: formatInput(goal?.targetMinor),
      savedText: formatInput(goal?.manualProgressMinor),
      currency,
      deadline: goal?.deadline,
      // A link to a deleted account is dropped.
      accountId: account?.id,
    },
  });

  async function saveGoal(fields: GoalFields): Promise<void> {
    await (goal ? updateGoal(goal, fields) : createGoal(fields));
    getServices().haptics.play('success');
    navigation.goBack();
  }

  async function removeGoal(existingGoal: Goal): Promise<void> {
    const { undo } = await deleteGoal(existingGoal);
    navigation.goBack();
    showUndoToast(t('goals.deleted'), undo);
  }

  return (
    <RouteSheet
      title={t(goal ? 'goals.editor.editTitle' : 'goals.editor.newTitle')}
      isDirty={form.formState.isDirty}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.formState.isSubmitting}
          onPress={() => form.handleSubmit(saveGoal)().catch(showError)}
        />
      }
    >
      <GoalFormFields form={form} />
      {goal && (
        <ListGroup>
          <ValueRow
            icon="trash-outline"
            label={t('goals.delete')}
            isDestructive
            onPress={() => removeGoal(goal).catch(showError)}
          />
        </ListGroup>
      )}
    </RouteSheet>
  );
}
