import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { RouteSheet } from '../../../components/sheets/RouteSheet';
import { isUserEntered } from '../../../domain/transactions/transaction';
import { useActiveAccounts } from '../../../hooks/accounts/useActiveAccounts';
import { findStoredEntry } from '../../../state/transactions/transactionActions';
import type { ScreenProps } from '../../routes';
import { EntryEditor } from './EntryEditor';
import { TransactionDetails } from './TransactionDetails';

export function TransactionEditorScreen({
  route,
  navigation,
}: ScreenProps<'TransactionEditor'>): ReactElement {
  const { t } = useTranslation();
  const { transactionId, accountId } = route.params ?? {};
  const activeAccounts = useActiveAccounts();
  // Read once, so that saving patches only what the user changed here.
  const stored = useMemo(
    () => (transactionId === undefined ? undefined : findStoredEntry(transactionId)),
    [transactionId],
  );

  if (stored) {
    const isReadOnly = [stored.transaction, stored.target].some(
      (side) => side && !activeAccounts.some((account) => account.id === side.accountId),
    );
    return isReadOnly || !isUserEntered(stored.transaction) ? (
      <TransactionDetails key={transactionId} stored={stored} isReadOnly={isReadOnly} />
    ) : (
      <EntryEditor key={transactionId} stored={stored} />
    );
  }
  if (transactionId !== undefined) {
    return (
      <RouteSheet title={t('transactions.editor.editTitle')}>
        <EmptyState icon="receipt-outline" title={t('transactions.editor.missing')} />
      </RouteSheet>
    );
  }
  if (activeAccounts.length === 0) {
    return (
      <RouteSheet title={t('transactions.editor.newTitle')}>
        <EmptyState
          icon="wallet-outline"
          title={t('transactions.editor.noAccountTitle')}
          message={t('transactions.editor.noAccountMessage')}
          action={{ label: t('accounts.add'), onPress: () => navigation.replace('AddAccount') }}
        />
      </RouteSheet>
    );
  }
  return <EntryEditor initialAccountId={accountId} />;
}
