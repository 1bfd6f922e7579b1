import { buildSpendingSource } from '../spending/testing/buildSpendingSource';
import { buildTransaction } from '../testing/ledgerBuilders';
import { findDuplicateIncome, listPaymentCandidates } from './paymentCandidates';
import { buildIssuedInvoice } from './testing/invoiceBuilders';

function buildIncome(id, amountMinor, fields = {}) {
  return buildTransaction({ id, amountMinor, category: 'income', ...fields });
}

function listCandidateIds(transactions, invoices = []) {
  return listPaymentCandidates({
    ...buildSpendingSource(transactions),
    invoice: buildIssuedInvoice(),
    invoices,
  }).map(({ id }) => id);
}

test('income nearest to the remainder comes first, in any currency', () => {
  expect(
    listCandidateIds([
      buildIncome('usd', 700_00),
      buildIncome('brl', 5_500_00, { currency: 'BRL' }),
    ]),
  ).toEqual(['brl', 'usd']);
});

test('spending and income from long before the invoice are left out', () => {
  expect(
    listCandidateIds([buildTransaction(), buildIncome('old', 1_000_00, { date: '2026-11-01' })]),
  ).toEqual([]);
});

test('income that pays another invoice comes last', () => {
  const payments = [{ id: 'payment', date: '2027-01-05', amountMinor: 1, transactionId: 'linked' }];

  expect(
    listCandidateIds(
      [buildIncome('linked', 1_000_00), buildIncome('free', 5_00)],
      [buildIssuedInvoice({ id: 'other', payments })],
    ),
  ).toEqual(['free', 'linked']);
});

describe('the income that a new deposit would duplicate', () => {
  const income = buildIncome('wire', 1_000_00);

  function findDuplicate(deposit, invoices = []) {
    const query = { ...buildSpendingSource([income]), invoice: buildIssuedInvoice(), invoices };
    return findDuplicateIncome(query, { ...income, ...deposit });
  }

  test('has its account and amount', () => {
    expect(findDuplicate({})).toEqual(income);
  });

  test.each([{ accountId: 'savings' }, { amountMinor: 999_99 }])('is none for %j', (deposit) => {
    expect(findDuplicate(deposit)).toBeUndefined();
  });

  test('is not income that already pays an invoice', () => {
    const payments = [{ id: 'payment', date: '2027-01-05', amountMinor: 1, transactionId: 'wire' }];

    expect(findDuplicate({}, [buildIssuedInvoice({ id: 'other', payments })])).toBeUndefined();
  });
});
