import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { showError, showToast } from '../../../components/feedback/toast';
import { RouteSheet } from '../../../components/sheets/RouteSheet';
import { rankCategories, selectDefaultAccount } from '../../../domain/transactions/entryDefaults';
import type { StoredEntry, TransactionDraft } from '../../../domain/transactions/transactionDraft';
import {
  createEmptyFormValues,
  createTransactionFormSchema,
  getFormValues,
} from '../../../domain/transactions/transactionForm';
import { useActiveAccounts } from '../../../hooks/accounts/useActiveAccounts';
import { useLatestTransactions } from '../../../hooks/transactions/useLatestTransactions';
import { useFormat } from '../../../hooks/useFormat';
import { useDataStore } from '../../../state/dataStore';
import { useDeviceStore } from '../../../state/deviceStore';
import { getServices } from '../../../state/serviceRegistry';
import { saveTransaction } from '../../../state/transactions/transactionActions';
import { offerToRememberMerchant } from '../../categories/offerToRememberMerchant';
import { DeleteTransactionButton } from './DeleteTransactionButton';
import { EntryFields } from './EntryFields';

interface EntryEditorProps {
  /** Absent for a new entry. */
  stored?: StoredEntry;
  initialAccountId?: string;
}

/** The number of latest transactions from which the defaults are derived. */
const RECENT_TRANSACTION_COUNT = 200;

/** Edits every field of a transaction that the user typed or spoke. */
export function EntryEditor({ stored, initialAccountId }: EntryEditorProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const navigation = useNavigation();
  const accounts = useDataStore((state) => state.accounts);
  const homeCountry = useDataStore((state) => state.user?.homeCountry);
  const today = useDeviceStore((state) => state.today);
  const activeAccounts = useActiveAccounts();
  const recentTransactions = useLatestTransactions(RECENT_TRANSACTION_COUNT);
  const defaultAccount =
    activeAccounts.find((account) => account.id === initialAccountId) ??
    selectDefaultAccount(activeAccounts, recentTransactions, homeCountry);
  const form = useForm({
    resolver: zodResolver(createTransactionFormSchema(accounts, locale)),
    defaultValues: stored
      ? getFormValues(stored, locale)
      : createEmptyFormValues(defaultAccount?.id ?? '', today),
  });

  async function saveDraft(draft: TransactionDraft): Promise<void> {
    await saveTransaction(draft, stored);
    getServices().haptics.play('success');
    navigation.goBack();
    if (!stored) showToast(t('transactions.editor.saved'));
    else if (!draft.target && draft.category !== stored.transaction.category) {
      await offerToRememberMerchant(draft.description, draft.category);
    }
  }

  return (
    <RouteSheet
      title={t(stored ? 'transactions.editor.editTitle' : 'transactions.editor.newTitle')}
      isDirty={form.formState.isDirty}
      headerAction={stored && <DeleteTransactionButton stored={stored} />}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.formState.isSubmitting}
          onPress={() => form.handleSubmit(saveDraft)().catch(showError)}
        />
      }
    >
      <EntryFields
        form={form}
        stored={stored}
        rankedCategories={rankCategories(recentTransactions)}
        canTransfer={activeAccounts.length > 1}
      />
    </RouteSheet>
  );
}
