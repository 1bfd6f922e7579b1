import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MainFigure } from '../../components/MainFigure';
import { Text } from '../../components/Text';
import type { Account } from '../../domain/accounts/account';
import { isDebtAccount } from '../../domain/accounts/accountForm';
import { useAccountBalances } from '../../hooks/accounts/useAccountBalances';
import { useConvertedText } from '../../hooks/accounts/useConvertedText';
import { describeAccount } from './describeAccount';

export function BalanceSummary({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const balanceMinor = useAccountBalances()[account.id];
  const isOwed = isDebtAccount(account.type) && balanceMinor !== undefined && balanceMinor <= 0;
  const displayedMinor = isOwed ? Math.abs(balanceMinor) : balanceMinor;
  const convertedText = useConvertedText(displayedMinor, account.currency);

  return (
    <View>
      <Text variant="secondary">
        {t(isOwed ? 'accounts.editor.amountOwed' : 'accounts.editor.balance')}
      </Text>
      {displayedMinor === undefined ? (
        <Text variant="title">{t('accounts.noBalance')}</Text>
      ) : (
        <MainFigure amountMinor={displayedMinor} currency={account.currency} size={42} />
      )}
      <Text variant="secondary">
        {[convertedText, describeAccount(account, t)].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
