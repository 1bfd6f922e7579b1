import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ACCOUNT_TYPE_ICONS } from '../../components/accounts/accountIcons';
import { ListRow } from '../../components/lists/ListRow';
import type { Account } from '../../domain/accounts/account';
import { useConvertedText } from '../../hooks/accounts/useConvertedText';
import { useFormat } from '../../hooks/useFormat';
import { describeAccount } from './describeAccount';

interface AccountRowProps {
  account: Account;
  balanceMinor: number | undefined;
}

export function AccountRow({ account, balanceMinor }: AccountRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const convertedText = useConvertedText(balanceMinor, account.currency);
  const hasBalance = balanceMinor !== undefined;

  return (
    <ListRow
      testID="account-row"
      icon={ACCOUNT_TYPE_ICONS[account.type]}
      title={account.name}
      subtitle={describeAccount(account, t)}
      value={
        hasBalance ? format.formatMoney(balanceMinor, account.currency) : t('accounts.noBalance')
      }
      valueColor={hasBalance && !account.isArchived ? 'text' : 'textSecondary'}
      secondaryValue={convertedText}
      onPress={() => navigation.navigate('AccountDetail', { accountId: account.id })}
    />
  );
}
