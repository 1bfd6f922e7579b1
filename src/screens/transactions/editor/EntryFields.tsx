import { type ReactElement, useState } from 'react';
import type { FieldError, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountPicker } from '../../../components/accounts/AccountPicker';
import { AmountField } from '../../../components/fields/AmountField';
import { DateRow } from '../../../components/fields/DateRow';
import { TextField } from '../../../components/fields/TextField';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { ValueRow } from '../../../components/lists/ValueRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { CategoryId } from '../../../domain/categories/categoryIds';
import { CATEGORIES_BY_KIND, fitCategoryToKind } from '../../../domain/transactions/entryDefaults';
import type {
  StoredEntry,
  TransactionDraft,
  TransactionKind,
} from '../../../domain/transactions/transactionDraft';
import type {
  TransactionFormError,
  TransactionFormValues,
} from '../../../domain/transactions/transactionForm';
import { MAX_TITLE_LENGTH } from '../../../domain/validation/fields';
import { useFormat } from '../../../hooks/useFormat';
import { useFormValues } from '../../../hooks/useFormValues';
import { suggestUserCategory } from '../../../state/categories/categoryActions';
import { useDataStore } from '../../../state/dataStore';
import { AnnotationFields } from './AnnotationFields';
import { CategoryChips } from './CategoryChips';
import { ReceivedAmountField } from './ReceivedAmountField';

interface EntryFieldsProps {
  form: UseFormReturn<TransactionFormValues, unknown, TransactionDraft>;
  stored: StoredEntry | undefined;
  rankedCategories: readonly CategoryId[];
  canTransfer: boolean;
}

export function EntryFields({
  form,
  stored,
  rankedCategories,
  canTransfer,
}: EntryFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, errors, setField } = useFormValues(form);
  const account = useDataStore((state) => state.accounts[values.accountId]);
  const targetAccount = useDataStore((state) => state.accounts[values.targetAccountId]);
  const [isCategoryChosen, setIsCategoryChosen] = useState(stored !== undefined);

  const { kind } = values;
  const isTransfer = kind === 'transfer';
  const isMoneyIn = kind === 'income' || kind === 'refund';
  const hasSpendingCategory = kind === 'expense' || kind === 'refund';
  const segmentKinds: TransactionKind[] = canTransfer
    ? ['expense', 'income', 'transfer']
    : ['expense', 'income'];
  const currency = account?.currency ?? 'USD';
  const original = stored?.transaction.original;
  const balanceDate = account?.balance?.date;
  const dateHint =
    !stored && balanceDate && values.date < balanceDate
      ? t('transactions.editor.beforeBalanceHint', {
          day: format.formatDay(balanceDate, 'withYear'),
        })
      : undefined;

  function translateFieldError(error: FieldError | undefined): string | undefined {
    return error && t(`transactions.editor.errors.${error.message as TransactionFormError}`);
  }

  function selectKind(newKind: TransactionKind): void {
    setField('kind', newKind);
    setField('category', fitCategoryToKind(values.category, kind, newKind));
  }

  function selectCategory(category: CategoryId): void {
    setIsCategoryChosen(true);
    setField('category', category);
  }

  function selectTargetAccount(accountId: string): void {
    setField('targetAccountId', accountId);
    if (accountId !== values.targetAccountId) setField('targetAmountText', '');
  }

  function changeDescription(description: string): void {
    setField('description', description);
    if (isCategoryChosen || !hasSpendingCategory || !account) return;
    // A refund takes the category of the purchase, so both are looked up as money out.
    const category = suggestUserCategory(description, -1, account);
    setField('category', CATEGORIES_BY_KIND[kind].includes(category) ? category : 'other');
  }

  return (
    <>
      <SegmentedControl
        label={t('transactions.editor.kind')}
        options={segmentKinds.map((value) => ({ value, label: t(`transactions.kinds.${value}`) }))}
        value={isMoneyIn ? 'income' : kind}
        onChange={selectKind}
      />
      <AmountField
        label={t('transactions.editor.amount')}
        value={values.amountText}
        onChangeText={(text) => setField('amountText', text)}
        currency={currency}
        error={translateFieldError(errors.amountText)}
        autoFocus={!stored}
      />
      {isMoneyIn && (
        <ListGroup>
          <SwitchRow
            icon="return-down-back-outline"
            label={t('transactions.kinds.refund')}
            description={t('transactions.editor.refundHint')}
            value={kind === 'refund'}
            onChange={(isRefund) => selectKind(isRefund ? 'refund' : 'income')}
          />
        </ListGroup>
      )}
      {(hasSpendingCategory || (isMoneyIn && values.category === 'transfer')) && (
        <CategoryChips
          value={values.category}
          onChange={selectCategory}
          categories={CATEGORIES_BY_KIND[kind]}
          rankedCategories={hasSpendingCategory ? rankedCategories : CATEGORIES_BY_KIND[kind]}
        />
      )}
      <ListGroup footnote={dateHint}>
        <AccountPicker
          label={t(isTransfer ? 'transactions.editor.fromAccount' : 'accounts.account')}
          value={values.accountId}
          onChange={(id) => setField('accountId', id)}
          error={translateFieldError(errors.accountId)}
        />
        {isTransfer && (
          <AccountPicker
            label={t('transactions.editor.toAccount')}
            icon="arrow-forward-outline"
            value={values.targetAccountId}
            onChange={selectTargetAccount}
            filter={({ id }) => id !== values.accountId}
            error={translateFieldError(errors.targetAccountId)}
          />
        )}
        <DateRow
          label={t('transactions.editor.date')}
          value={values.date}
          onChange={(date) => setField('date', date)}
        />
        {original && (
          <ValueRow
            icon="swap-horizontal-outline"
            label={t('transactions.editor.original')}
            value={format.formatMoney(Math.abs(original.amountMinor), original.currency, {
              isAlwaysVisible: true,
            })}
          />
        )}
      </ListGroup>
      {isTransfer && targetAccount && targetAccount.currency !== currency && (
        <ReceivedAmountField
          sentText={values.amountText}
          sentCurrency={currency}
          currency={targetAccount.currency}
          value={values.targetAmountText}
          onChangeText={(text) => setField('targetAmountText', text)}
          error={translateFieldError(errors.targetAmountText)}
        />
      )}
      <TextField
        label={t('transactions.editor.description')}
        placeholder={t('transactions.editor.descriptionPlaceholder')}
        value={values.description}
        onChangeText={changeDescription}
        maxLength={MAX_TITLE_LENGTH}
      />
      <AnnotationFields
        accountId={values.accountId}
        note={values.note}
        onNoteChange={(note) => setField('note', note)}
        isBusiness={values.isBusiness}
        onBusinessChange={
          isTransfer ? undefined : (isBusiness) => setField('isBusiness', isBusiness)
        }
      />
    </>
  );
}
