import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { showError } from '../../components/feedback/toast';
import { AmountField } from '../../components/fields/AmountField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet, type SheetVisibilityProps } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import {
  getAdjustedProgress,
  type ProgressDirection,
} from '../../domain/goals/getAdjustedProgress';
import type { Goal } from '../../domain/goals/goal';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormat } from '../../hooks/useFormat';
import { setGoalProgress } from '../../state/goals/goalActions';
import { getServices } from '../../state/serviceRegistry';

const DIRECTIONS: ProgressDirection[] = ['deposit', 'withdrawal'];

/** Adds to or takes from the progress of a goal that has no linked account. */
export function GoalProgressSheet({
  goal,
  isOpen,
  onClose,
}: SheetVisibilityProps & { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { run, isRunning } = useAsyncAction();
  const [direction, setDirection] = useState<ProgressDirection>('deposit');
  const [amountText, setAmountText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = getAdjustedProgress(
    goal,
    direction,
    format.parseAmount(amountText, goal.currency),
  );
  const savedText = format.formatMoney(goal.manualProgressMinor, goal.currency, {
    isAlwaysVisible: true,
  });

  function closeSheet(): void {
    setDirection('deposit');
    setAmountText('');
    setIsSubmitted(false);
    onClose();
  }

  async function saveProgress(): Promise<void> {
    if (typeof result !== 'number') return setIsSubmitted(true);
    await setGoalProgress(goal, result);
    getServices().haptics.play('success');
    closeSheet();
  }

  function getError(): string | undefined {
    if (!isSubmitted || typeof result === 'number') return undefined;
    return result === 'exceeds-saved'
      ? t('goals.progress.exceedsSaved', { amount: savedText })
      : t('transactions.editor.errors.amount');
  }

  return (
    <Sheet
      title={t('goals.progress.title')}
      isOpen={isOpen}
      onClose={closeSheet}
      isDirty={amountText !== ''}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isRunning}
          onPress={() => run(() => saveProgress().catch(showError))}
        />
      }
    >
      <Text color="textSecondary">
        {t('goals.progress.current', { name: goal.name, amount: savedText })}
      </Text>
      <SegmentedControl
        label={t('goals.progress.title')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`goals.progress.${value}`) }))}
        value={direction}
        onChange={setDirection}
      />
      <AmountField
        label={t('common.amount.label')}
        autoFocus
        value={amountText}
        onChangeText={setAmountText}
        currency={goal.currency}
        error={getError()}
      />
    </Sheet>
  );
}
