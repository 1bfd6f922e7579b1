import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';

import { useContentPadding } from '../../components/layout/Screen';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import {
  listFirstTransactions,
  type MonthTransactions,
} from '../../domain/transactions/filterTransactions';
import type { Transaction } from '../../domain/transactions/transaction';
import { pullChanges } from '../../state/dataActions';
import { TransactionListItem } from './TransactionListItem';

interface TransactionListProps {
  months: readonly MonthTransactions[];
  /** The list scrolls to its top when this changes. */
  criteriaKey: string;
  /** Null outside selection mode. */
  selection: readonly Transaction[] | null;
  onToggle: (transaction: Transaction) => void;
  onCategorize: (transaction: Transaction) => void;
  header: ReactElement;
  emptyState: ReactElement;
}

/** FlashList computes a layout for every row that it is given, so it is given one page more at a time. */
const PAGE_SIZE = 300;

export function TransactionList({
  months,
  criteriaKey,
  selection,
  onToggle,
  onCategorize,
  header,
  emptyState,
}: TransactionListProps): ReactElement {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const transactions = useMemo(() => listFirstTransactions(months, rowCount), [months, rowCount]);
  const contentPadding = useContentPadding({
    hasFooter: selection !== null,
    hasFloatingButton: selection === null,
  });
  const refreshControl = useRefreshControl(pullChanges);
  const list = useRef<FlashListRef<Transaction>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteriaKey]);

  function hasOtherDay(index: number, otherIndex: number): boolean {
    return transactions[index]?.date !== transactions[otherIndex]?.date;
  }

  return (
    <FlashList
      ref={list}
      data={transactions}
      keyExtractor={(transaction) => transaction.id}
      getItemType={(_, index) => (hasOtherDay(index, index - 1) ? 'withDayHeader' : 'row')}
      renderItem={({ item, index }) => (
        <TransactionListItem
          transaction={item}
          isFirstOfDay={hasOtherDay(index, index - 1)}
          isLastOfDay={hasOtherDay(index, index + 1)}
          isSelected={selection?.some(({ id }) => id === item.id)}
          onToggle={onToggle}
          onCategorize={onCategorize}
        />
      )}
      onEndReached={() => setRowCount(transactions.length + PAGE_SIZE)}
      onEndReachedThreshold={4}
      // A new transaction appears at the top, and keeping the position would scroll it out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
