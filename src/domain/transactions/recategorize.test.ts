import { buildAccount, buildLedger, buildTransaction } from '../testing/ledgerBuilders';
import {
  buildRecategorizeWrites,
  buildRememberMerchantWrites,
  listMerchantTransactions,
} from './recategorize';
import type { Transaction } from './transaction';

function buildSource(transactions: Transaction[], account = buildAccount()) {
  return { ...buildLedger(transactions), accounts: { checking: account } };
}

test('a merchant is found across reference numbers and processors', () => {
  const ledger = buildSource([
    buildTransaction({ id: 'first', description: 'SQ *JOE’S BEANS 0231' }),
    buildTransaction({ id: 'second', description: "Joe's Beans #77" }),
    buildTransaction({ id: 'other-merchant', description: 'Joes Garage' }),
    buildTransaction({ id: 'unchanged', description: 'Joes Beans', category: 'groceries' }),
  ]);

  const transactions = listMerchantTransactions(ledger, 'joes beans', 'groceries');

  expect(transactions.map((transaction) => transaction.id)).toEqual(['first', 'second']);
});

test('the transactions of an archived account are not changed', () => {
  const ledger = buildSource([buildTransaction()], buildAccount({ isArchived: true }));

  expect(listMerchantTransactions(ledger, 'lunch', 'gifts')).toEqual([]);
});

test('money out does not follow a merchant into income', () => {
  expect(listMerchantTransactions(buildSource([buildTransaction()]), 'lunch', 'income')).toEqual(
    [],
  );
});

test('recategorizing one side of a transfer unlinks both', () => {
  const sent = buildTransaction({ id: 'sent', category: 'transfer', transferPeerId: 'received' });
  const received = buildTransaction({
    id: 'received',
    category: 'transfer',
    transferPeerId: 'sent',
  });

  expect(buildRecategorizeWrites(sent, 'gifts', () => received)).toMatchObject([
    { id: 'sent', fields: { category: 'gifts', transferPeerId: null } },
    { id: 'received', fields: { transferPeerId: null } },
  ]);
});

test('remembering a merchant again replaces its rule', () => {
  const oldRule = { id: 'old', merchantKey: 'target', category: 'gifts', createdAtMs: 1 } as const;

  const writes = buildRememberMerchantWrites({ ...oldRule, id: 'new' }, [oldRule]);

  expect(writes).toMatchObject([
    { type: 'delete', id: 'old' },
    { type: 'create', id: 'new' },
  ]);
});
