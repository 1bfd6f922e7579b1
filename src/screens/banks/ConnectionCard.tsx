import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACCOUNT_TYPE_ICONS } from '../../components/accounts/accountIcons';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/Text';
import type { BankConnection } from '../../domain/banks/bankConnection';
import { getConnectionState, listUnlinkedBankAccounts } from '../../domain/banks/connectionRules';
import { useAccountBalances } from '../../hooks/accounts/useAccountBalances';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';
import { SPACING } from '../../theme/metrics';
import { BankLogo } from './BankLogo';
import { BankStateBadge } from './BankStateBadge';
import { ConnectionActions } from './ConnectionActions';

export function ConnectionCard({ connection }: { connection: BankConnection }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const accounts = useDataStore((state) => state.accounts);
  const balances = useAccountBalances();
  const { id: connectionId, institutionName, lastSyncAtMs, skippedBankAccountIds } = connection;
  const state = getConnectionState(connection);
  const unlinkedCount = listUnlinkedBankAccounts(connection, Object.values(accounts)).length;

  return (
    <ListGroup>
      <ListRow leading={<BankLogo name={institutionName} />} title={institutionName}>
        <View style={styles.status}>
          <BankStateBadge state={state} />
          <Text variant="secondary">
            {lastSyncAtMs
              ? t('banks.connections.lastSync', { time: format.formatInstant(lastSyncAtMs) })
              : t('banks.connections.neverSynced')}
          </Text>
        </View>
      </ListRow>
      {connection.bankAccounts.map(({ id, accountId = '', last4 }) => {
        const account = accounts[accountId];
        if (!account || account.isArchived) return null;
        const balanceMinor = balances[accountId];
        const isSkipped = skippedBankAccountIds?.includes(id);
        return (
          <ListRow
            key={id}
            icon={ACCOUNT_TYPE_ICONS[account.type]}
            title={account.name}
            subtitle={isSkipped ? t('banks.connections.skippedAccount') : last4 && `•••• ${last4}`}
            subtitleColor={isSkipped ? 'caution' : undefined}
            value={
              balanceMinor === undefined
                ? undefined
                : format.formatMoney(balanceMinor, account.currency)
            }
            onPress={() => navigation.navigate('AccountDetail', { accountId })}
          />
        );
      })}
      {unlinkedCount > 0 && state !== 'paused' && (
        <ListRow
          icon="add"
          title={t('banks.accounts.title')}
          subtitle={t('banks.connections.moreAccounts', { count: unlinkedCount })}
          hasChevron
          onPress={() => navigation.navigate('BankAccounts', { connectionId })}
        />
      )}
      <ConnectionActions connection={connection} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
    marginTop: 2,
  },
});
