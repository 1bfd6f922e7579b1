import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ACCOUNT_TYPE_ICONS } from '../../components/accounts/accountIcons';
import { Button } from '../../components/Button';
import { showError } from '../../components/feedback/toast';
import { ListGroup } from '../../components/lists/ListGroup';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { RouteSheet } from '../../components/sheets/RouteSheet';
import { Text } from '../../components/Text';
import { useAccountBalances } from '../../hooks/accounts/useAccountBalances';
import { useActiveAccounts } from '../../hooks/accounts/useActiveAccounts';
import { useFormat } from '../../hooks/useFormat';
import { updateAccount } from '../../state/accounts/accountActions';
import type { ScreenProps } from '../routes';

export function BusinessAccountsScreen({
  navigation,
}: ScreenProps<'BusinessAccounts'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const accounts = useActiveAccounts();
  const balances = useAccountBalances();

  return (
    <RouteSheet
      title={t('business.accounts.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <Text variant="secondary">{t('business.accounts.explanation')}</Text>
      {accounts.length > 0 && (
        <ListGroup>
          {accounts.map((account) => {
            const balanceMinor = balances[account.id];
            return (
              <SwitchRow
                key={account.id}
                icon={ACCOUNT_TYPE_ICONS[account.type]}
                label={account.name}
                description={
                  balanceMinor === undefined
                    ? account.currency
                    : format.formatMoney(balanceMinor, account.currency)
                }
                value={account.isBusiness}
                onChange={(isBusiness) =>
                  updateAccount(account, { ...account, isBusiness }).catch(showError)
                }
              />
            );
          })}
        </ListGroup>
      )}
      <Button
        variant="secondary"
        icon="add"
        label={t('accounts.add')}
        onPress={() => navigation.navigate('AddAccount')}
      />
    </RouteSheet>
  );
}
