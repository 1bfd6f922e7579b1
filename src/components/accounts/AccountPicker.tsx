import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '../../domain/accounts/account';
import { useActiveAccounts } from '../../hooks/accounts/useActiveAccounts';
import { useDataStore } from '../../state/dataStore';
import type { Option } from '../option';
import { SelectRow, type SelectRowAppearance } from '../pickers/SelectRow';
import { ACCOUNT_TYPE_ICONS } from './accountIcons';

interface AccountPickerProps extends Partial<SelectRowAppearance> {
  /** An account id. */
  value: string | undefined;
  onChange: (accountId: string) => void;
  /** Adds the choice "None", which calls this. */
  onClear?: () => void;
  /** Restricts the choices among the accounts that are not archived. */
  filter?: (account: Account) => boolean;
}

const NO_ACCOUNT = '';

function toOption(account: Account): Option<string> {
  return {
    value: account.id,
    label: account.name,
    icon: ACCOUNT_TYPE_ICONS[account.type],
    description: [account.institution, account.currency].filter(Boolean).join(' · '),
  };
}

/** A form row that shows the selected account and opens a sheet of accounts. */
export function AccountPicker({
  value,
  onChange,
  onClear,
  filter = () => true,
  ...rowProps
}: AccountPickerProps): ReactElement {
  const { t } = useTranslation();
  const accounts = useActiveAccounts().filter(filter);
  const selectedAccount = useDataStore((state) => state.accounts[value ?? NO_ACCOUNT]);
  const options = accounts.map(toOption);
  if (selectedAccount && !accounts.includes(selectedAccount))
    options.push(toOption(selectedAccount));
  if (onClear)
    options.unshift({ value: NO_ACCOUNT, label: t('common.none'), icon: 'remove-outline' });

  return (
    <SelectRow
      label={t('accounts.account')}
      icon="wallet-outline"
      placeholder={t('accounts.choose')}
      {...rowProps}
      options={options}
      value={selectedAccount?.id ?? NO_ACCOUNT}
      onChange={(accountId) => (accountId === NO_ACCOUNT ? onClear?.() : onChange(accountId))}
    />
  );
}
