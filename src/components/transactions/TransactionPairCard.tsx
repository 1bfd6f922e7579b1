import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Transaction } from '../../domain/transactions/transaction';
import { SPACING } from '../../theme/metrics';
import { type Action, Button } from '../Button';
import { ListGroup } from '../lists/ListGroup';
import { TransactionRow } from './TransactionRow';

interface TransactionPairCardProps {
  transactions: [Transaction, Transaction];
  acceptAction: Action;
  dismissAction: Action;
}

/** Two transactions that may belong together, and the two answers to that suggestion. */
export function TransactionPairCard({
  transactions: [first, second],
  acceptAction,
  dismissAction,
}: TransactionPairCardProps): ReactElement {
  return (
    <ListGroup>
      <TransactionRow transaction={first} />
      <TransactionRow transaction={second} />
      <View style={styles.actions}>
        <Button size="small" variant="secondary" {...dismissAction} />
        <Button size="small" {...acceptAction} />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
});
