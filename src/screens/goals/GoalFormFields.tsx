import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountPicker } from '../../components/accounts/AccountPicker';
import { AmountField } from '../../components/fields/AmountField';
import { DateRow } from '../../components/fields/DateRow';
import { TextField } from '../../components/fields/TextField';
import { ListGroup } from '../../components/lists/ListGroup';
import { isDebtAccount } from '../../domain/accounts/accountForm';
import { addMonths, getLastDay, getMonth } from '../../domain/dates/day';
import type { GoalFields } from '../../domain/goals/goal';
import type { GoalFormValues } from '../../domain/goals/goalForm';
import { MAX_TITLE_LENGTH } from '../../domain/validation/fields';
import { useFormat } from '../../hooks/useFormat';
import { useFormValues } from '../../hooks/useFormValues';
import { useDeviceStore } from '../../state/deviceStore';

interface GoalFormFieldsProps {
  form: UseFormReturn<GoalFormValues, unknown, GoalFields>;
}

const SUGGESTED_MONTH_COUNT = 11;
const EXAMPLE_AMOUNT_MINOR = 25_000;

export function GoalFormFields({ form }: GoalFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useDeviceStore((state) => state.today);
  const { values, errors, setField } = useFormValues(form);
  const { currency, accountId } = values;
  const example = format.formatAmountInput(EXAMPLE_AMOUNT_MINOR, currency);

  return (
    <>
      <TextField
        label={t('goals.editor.name')}
        placeholder={t('goals.editor.namePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        value={values.name}
        onChangeText={(name) => setField('name', name)}
        error={errors.name && t('goals.editor.nameError')}
      />
      <AmountField
        label={t('goals.editor.target')}
        value={values.targetText}
        onChangeText={(text) => setField('targetText', text)}
        currency={currency}
        onCurrencyChange={(newCurrency) => setField('currency', newCurrency)}
        error={errors.targetText && t('transactions.editor.errors.amount')}
      />
      <ListGroup footnote={t(accountId ? 'goals.sharedAccount' : 'goals.editor.accountHint')}>
        <DateRow
          label={t('goals.editor.deadline')}
          icon="calendar-outline"
          placeholder={t('common.none')}
          value={values.deadline}
          defaultValue={getLastDay(addMonths(getMonth(today), SUGGESTED_MONTH_COUNT))}
          onChange={(deadline) => setField('deadline', deadline)}
          onClear={() => setField('deadline', undefined)}
          error={errors.deadline && t('goals.editor.deadlineError')}
        />
        <AccountPicker
          label={t('goals.editor.account')}
          value={accountId}
          filter={(account) => !isDebtAccount(account.type)}
          onChange={(newAccountId) => setField('accountId', newAccountId)}
          onClear={() => setField('accountId', undefined)}
        />
      </ListGroup>
      {!accountId && (
        <AmountField
          label={t('goals.editor.saved')}
          size="regular"
          value={values.savedText}
          onChangeText={(text) => setField('savedText', text)}
          currency={currency}
          error={errors.savedText && t('common.amount.invalid', { example })}
        />
      )}
    </>
  );
}
