import type { ReactElement } from 'react';

import type { Transaction } from '../../domain/transactions/transaction';
import { type SuggestionActions, SuggestionCard } from '../lists/SuggestionCard';
import { TransactionRow } from './TransactionRow';

interface TransactionPairCardProps extends SuggestionActions {
  transactions: [Transaction, Transaction];
}

/** Two transactions that may belong together, and the two answers to that suggestion. */
export function TransactionPairCard({
  transactions: [first, second],
  ...actions
}: TransactionPairCardProps): ReactElement {
  return (
    <SuggestionCard {...actions}>
      <TransactionRow transaction={first} />
      <TransactionRow transaction={second} />
    </SuggestionCard>
  );
}
