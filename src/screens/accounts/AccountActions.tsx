import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '../../components/feedback/dialog';
import { showError, showUndoToast } from '../../components/feedback/toast';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Section } from '../../components/lists/Section';
import type { Account } from '../../domain/accounts/account';
import {
  countTransactions,
  filterTransactions,
} from '../../domain/transactions/filterTransactions';
import { archiveAccount, deleteAccount } from '../../state/accounts/accountActions';
import { useDataStore } from '../../state/dataStore';
import { BalanceCorrectionSheet } from './BalanceCorrectionSheet';

export function AccountActions({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHistoryLoaded = useDataStore((state) => state.isHistoryLoaded);
  const [isCorrecting, setIsCorrecting] = useState(false);

  async function archiveWithUndo(): Promise<void> {
    const { undo } = await archiveAccount(account);
    navigation.goBack();
    showUndoToast(t('accounts.detail.archivedToast'), undo);
  }

  async function confirmDeletion(): Promise<void> {
    const count = countTransactions(
      filterTransactions(useDataStore.getState(), { accountIds: [account.id] }),
    );
    const isConfirmed = await confirmAction({
      title: t('accounts.detail.deleteTitle', { name: account.name }),
      message:
        count === 0
          ? t('accounts.detail.deleteEmpty')
          : t('accounts.detail.deleteMessage', { count }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await deleteAccount(account);
  }

  return (
    <Section title={t('accounts.detail.manage')}>
      <ListGroup>
        {!account.isArchived && account.source !== 'live' && (
          <ListRow
            icon="document-text-outline"
            title={t('statements.upload.title')}
            hasChevron
            onPress={() => navigation.navigate('StatementUpload', { accountId: account.id })}
          />
        )}
        {!account.isArchived && account.source !== 'live' && (
          <ListRow
            icon="calculator-outline"
            title={t('accounts.correction.title')}
            hasChevron
            onPress={() => setIsCorrecting(true)}
          />
        )}
        {!account.isArchived && (
          <ListRow
            icon="archive-outline"
            title={t('accounts.detail.archive')}
            subtitle={t('accounts.detail.archiveHint')}
            onPress={() => archiveWithUndo().catch(showError)}
          />
        )}
        <ListRow
          icon="trash-outline"
          iconColor="negative"
          title={t('accounts.detail.delete')}
          titleColor="negative"
          // The confirmation counts the account's transactions, which needs every month.
          isDisabled={!isHistoryLoaded}
          onPress={() => confirmDeletion().catch(showError)}
        />
      </ListGroup>
      <BalanceCorrectionSheet
        account={account}
        isOpen={isCorrecting}
        onClose={() => setIsCorrecting(false)}
      />
    </Section>
  );
}
