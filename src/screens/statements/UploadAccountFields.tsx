import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountPicker } from '../../components/accounts/AccountPicker';
import { showError } from '../../components/feedback/toast';
import { ListGroup } from '../../components/lists/ListGroup';
import { ValueRow } from '../../components/lists/ValueRow';
import type { Account } from '../../domain/accounts/account';
import { useActiveAccounts } from '../../hooks/accounts/useActiveAccounts';
import { assertCanAddAccount } from '../../state/accounts/accountActions';
import { selectUploadAccount, useUploadStore } from '../../state/statements/uploadStore';
import { NewAccountSheet } from './NewAccountSheet';

function canTakeStatements(account: Account): boolean {
  return account.source !== 'live';
}

export function UploadAccountFields({ country }: { country: string }): ReactElement {
  const { t } = useTranslation();
  const accountId = useUploadStore((state) => state.accountId);
  const isUploading = useUploadStore((state) => state.isUploading);
  const hasAccounts = useActiveAccounts().some(canTakeStatements);
  const [isCreating, setIsCreating] = useState(false);

  function openNewAccount(): void {
    try {
      assertCanAddAccount();
      setIsCreating(true);
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <ListGroup title={t('statements.upload.accountTitle')}>
        {hasAccounts && (
          <AccountPicker
            value={accountId}
            onChange={selectUploadAccount}
            filter={canTakeStatements}
          />
        )}
        <ValueRow
          icon="add-circle-outline"
          label={t('accounts.editor.newTitle')}
          isDisabled={isUploading}
          onPress={openNewAccount}
        />
      </ListGroup>
      <NewAccountSheet
        country={country}
        onCreated={selectUploadAccount}
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
      />
    </>
  );
}
