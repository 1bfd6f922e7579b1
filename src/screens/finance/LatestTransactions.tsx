import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonList } from '../../components/feedback/Skeleton';
import { ListGroup } from '../../components/lists/ListGroup';
import { Section } from '../../components/lists/Section';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { useLatestTransactions } from '../../hooks/transactions/useLatestTransactions';
import { useDataStore } from '../../state/dataStore';

const ROW_COUNT = 5;

export function LatestTransactions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const transactions = useLatestTransactions(ROW_COUNT);
  const isHistoryLoaded = useDataStore((state) => state.isHistoryLoaded);
  const isEmpty = transactions.length === 0;

  return (
    <Section
      title={t('finance.transactions')}
      action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Transactions') }}
    >
      {isEmpty && !isHistoryLoaded && <SkeletonList rowCount={3} />}
      {isEmpty && isHistoryLoaded && (
        <EmptyState
          icon="receipt-outline"
          title={t('finance.noTransactionsTitle')}
          message={t('finance.noTransactionsMessage')}
          action={{
            label: t('finance.addFirstTransaction'),
            onPress: () => navigation.navigate('TransactionEditor'),
          }}
        />
      )}
      {!isEmpty && (
        <ListGroup>
          {transactions.map((transaction) => (
            <TransactionRow key={transaction.id} transaction={transaction} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
