import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ACCOUNT_TYPE_ICONS } from '../../components/accounts/accountIcons';
import { Checkbox } from '../../components/Checkbox';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SelectRow } from '../../components/pickers/SelectRow';
import type { Account } from '../../domain/accounts/account';
import type { AccountLink } from '../../domain/banks/bankCallables';
import type { BankAccount } from '../../domain/banks/bankConnection';
import { useFormat } from '../../hooks/useFormat';

/** The picker's value for "New account"; no account has an empty id. */
const NEW_ACCOUNT = '';

interface BankAccountChoiceProps {
  bankAccount: BankAccount;
  /** Undefined when the account is left out. */
  link?: AccountLink;
  attachableAccounts: Account[];
  onChange: (link?: AccountLink) => void;
}

export function BankAccountChoice({
  bankAccount,
  link,
  attachableAccounts,
  onChange,
}: BankAccountChoiceProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id: bankAccountId, name, type, last4, balanceMinor, currency } = bankAccount;
  const options = [
    { value: NEW_ACCOUNT, label: t('banks.accounts.newAccount'), icon: 'add' as const },
    ...attachableAccounts.map((account) => ({
      value: account.id,
      label: account.name,
      description: account.institution,
      icon: ACCOUNT_TYPE_ICONS[account.type],
    })),
  ];

  return (
    <ListGroup>
      <ListRow
        leadingControl={
          <Checkbox
            label={name}
            isChecked={!!link}
            onChange={(isChecked) => onChange(isChecked ? { bankAccountId } : undefined)}
          />
        }
        title={name}
        subtitle={last4 ? `${t(`accounts.types.${type}`)} · ${last4}` : t(`accounts.types.${type}`)}
        value={balanceMinor === undefined ? undefined : format.formatMoney(balanceMinor, currency)}
      />
      {link && attachableAccounts.length > 0 && (
        <SelectRow
          icon="git-merge-outline"
          label={t('banks.accounts.target')}
          options={options}
          value={link.accountId ?? NEW_ACCOUNT}
          onChange={(accountId) =>
            onChange(accountId === NEW_ACCOUNT ? { bankAccountId } : { bankAccountId, accountId })
          }
        />
      )}
    </ListGroup>
  );
}
