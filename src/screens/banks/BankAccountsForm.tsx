import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Banner } from '../../components/feedback/Banner';
import { showError } from '../../components/feedback/toast';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SectionHeader } from '../../components/lists/SectionHeader';
import type { Account } from '../../domain/accounts/account';
import type { AccountLink } from '../../domain/banks/bankCallables';
import type { BankAccount, BankConnection } from '../../domain/banks/bankConnection';
import { canAttachAccount, listUnlinkedBankAccounts } from '../../domain/banks/connectionRules';
import { suggestAccountLinks } from '../../domain/banks/suggestAccountLinks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { linkBankAccounts } from '../../state/banks/bankActions';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';
import { OfflineBanner } from '../sync/OfflineBanner';
import { BankAccountChoice } from './BankAccountChoice';

interface BankAccountsFormProps {
  connection: BankConnection;
  onLinked: () => void;
}

export function BankAccountsForm({ connection, onLinked }: BankAccountsFormProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useDeviceStore((state) => state.isOnline);
  // Read once, so that the rows do not disappear while the saved links are being pulled.
  const [accounts] = useState(() => Object.values(useDataStore.getState().accounts));
  const [bankAccounts] = useState(() => listUnlinkedBankAccounts(connection, accounts));
  const [links, setLinks] = useState(() =>
    suggestAccountLinks(bankAccounts, accounts, connection.institutionName),
  );
  const { run, isRunning } = useAsyncAction();

  function listOtherLinks({ id }: BankAccount): AccountLink[] {
    return links.filter(({ bankAccountId }) => bankAccountId !== id);
  }

  function listAttachableAccounts(bankAccount: BankAccount): Account[] {
    const takenIds = listOtherLinks(bankAccount).map(({ accountId }) => accountId);
    return accounts.filter(
      (account) => canAttachAccount(account, bankAccount) && !takenIds.includes(account.id),
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('banks.accounts.title')} />}
      footer={
        <>
          <OfflineBanner message={t('banks.offline')} />
          <Button
            label={t('banks.accounts.submit', { count: links.length })}
            isLoading={isRunning}
            isDisabled={!isOnline || links.length === 0}
            onPress={() =>
              run(() => linkBankAccounts(connection.id, links).then(onLinked, showError))
            }
          />
        </>
      }
    >
      <SectionHeader
        title={connection.institutionName}
        detail={t('banks.accounts.found', { count: bankAccounts.length })}
      />
      {bankAccounts.map((bankAccount) => (
        <BankAccountChoice
          key={bankAccount.id}
          bankAccount={bankAccount}
          link={links.find(({ bankAccountId }) => bankAccountId === bankAccount.id)}
          attachableAccounts={listAttachableAccounts(bankAccount)}
          onChange={(link) => setLinks([...listOtherLinks(bankAccount), ...(link ? [link] : [])])}
        />
      ))}
      {bankAccounts.some((bankAccount) => listAttachableAccounts(bankAccount).length > 0) && (
        <Banner message={t('banks.accounts.attachHint')} />
      )}
    </Screen>
  );
}
