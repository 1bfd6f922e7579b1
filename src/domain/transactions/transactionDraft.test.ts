import { buildAccount, buildTransaction } from '../testing/ledgerBuilders';
import {
  buildDeleteWrites,
  buildDraftWrites,
  getStoredEntry,
  type StoredEntry,
} from './transactionDraft';
import {
  createEmptyFormValues,
  createTransactionFormSchema,
  getFormValues,
  type TransactionFormValues,
} from './transactionForm';

const accounts = {
  checking: buildAccount(),
  savings: buildAccount({ id: 'savings' }),
  brazil: buildAccount({ id: 'brazil', currency: 'BRL' }),
};
const schema = createTransactionFormSchema(accounts, 'en-US');
const emptyValues = createEmptyFormValues('checking', '2027-03-15');
// prettier-ignore
const transfer = {
  transaction: buildTransaction({ id: 'sent', category: 'transfer', transferPeerId: 'received' }),
  target: buildTransaction({ id: 'received', category: 'transfer', transferPeerId: 'sent', accountId: 'savings', amountMinor: 10_00 }),
};

function submitForm(changes: Partial<TransactionFormValues>, stored?: StoredEntry) {
  const initialValues = stored ? getFormValues(stored, 'en-US') : emptyValues;
  const ids = ['id-1', 'id-2'];
  const draft = schema.parse({ ...initialValues, ...changes });
  return buildDraftWrites(draft, { stored, createId: () => ids.shift()!, nowMs: 5 });
}

test.each([
  ['expense', -150_00],
  ['refund', 150_00],
  ['income', 150_00],
] as const)('a new %s of 150 is stored as %d', (kind, amountMinor) => {
  expect(submitForm({ kind, amountText: '150' })).toMatchObject([{ document: { amountMinor } }]);
});

test('a transfer between currencies has two linked sides, each in its own currency', () => {
  const writes = submitForm({
    kind: 'transfer',
    amountText: '1000',
    targetAccountId: 'brazil',
    targetAmountText: '4,980.50',
  });

  // prettier-ignore
  expect(writes).toMatchObject([
    { document: { id: 'id-1', amountMinor: -1_000_00, currency: 'USD', category: 'transfer', transferPeerId: 'id-2' } },
    { document: { id: 'id-2', amountMinor: 4_980_50, currency: 'BRL', category: 'transfer', transferPeerId: 'id-1' } },
  ]);
});

test('changing the amount of a transfer in one currency changes both sides', () => {
  expect(submitForm({ amountText: '20' }, transfer)).toMatchObject([
    { id: 'sent', fields: { amountMinor: -20_00 } },
    { id: 'received', fields: { amountMinor: 20_00 } },
  ]);
});

test('turning a transfer into an expense deletes its receiving side', () => {
  expect(submitForm({ kind: 'expense', category: 'gifts' }, transfer)).toMatchObject([
    { id: 'sent', fields: { category: 'gifts', transferPeerId: null } },
    { id: 'received', type: 'delete' },
  ]);
});

test('an edit patches only the changed field', () => {
  expect(
    submitForm({ note: 'With Ana' }, { transaction: buildTransaction({ id: 'lunch' }) }),
  ).toEqual([
    { type: 'patch', collection: 'transactions', id: 'lunch', fields: { note: 'With Ana' } },
  ]);
});

test('a new amount drops the amount that it was converted from', () => {
  const transaction = buildTransaction({ original: { amountMinor: -11_00, currency: 'EUR' } });

  expect(submitForm({ amountText: '13' }, { transaction })).toMatchObject([
    { fields: { original: null } },
  ]);
});

test('deleting the receiving side of a transfer deletes both sides', () => {
  const entry = getStoredEntry(transfer.target, transfer.transaction);

  expect(buildDeleteWrites(entry).map((write) => write.id)).toEqual(['sent', 'received']);
});

test.each<[Partial<TransactionFormValues>, string]>([
  [{ amountText: '' }, 'amount'],
  [{ amountText: '0' }, 'amount'],
  [{ amountText: '-5' }, 'amount'],
  [{ amountText: '5', kind: 'transfer' }, 'account'],
  [{ amountText: '5', kind: 'transfer', targetAccountId: 'checking' }, 'sameAccount'],
  [{ amountText: '5', kind: 'transfer', targetAccountId: 'brazil' }, 'amount'],
])('the form refuses %j with the error %s', (changes, message) => {
  expect(schema.safeParse({ ...emptyValues, ...changes }).error?.issues).toMatchObject([
    { message },
  ]);
});
