import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Section } from '../../components/lists/Section';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import type { Account } from '../../domain/accounts/account';
import { useLatestTransactions } from '../../hooks/transactions/useLatestTransactions';

const ROW_COUNT = 6;

export function AccountTransactions({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const transactions = useLatestTransactions(ROW_COUNT, account.id);
  const isEmpty = transactions.length === 0;
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('Transactions', { accountIds: [account.id] }),
  };

  return (
    <Section title={t('transactions.title')} action={isEmpty ? undefined : seeAllAction}>
      <ListGroup>
        {!account.isArchived && (
          <ListRow
            icon="add"
            title={t('transactions.add')}
            onPress={() => navigation.navigate('TransactionEditor', { accountId: account.id })}
          />
        )}
        {account.isArchived && isEmpty && (
          <ListRow title={t('transactions.empty.title')} titleColor="textSecondary" />
        )}
        {transactions.map((transaction) => (
          <TransactionRow
            key={transaction.id}
            transaction={transaction}
            details={['date', 'category']}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
