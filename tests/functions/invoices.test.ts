import { createInvoiceFunctions } from '../../functions/src/invoices/createInvoiceFunctions';
import { getUserCollection } from '../../functions/src/core/userDocuments';
import {
  buildBusinessProfile,
  buildDraftInvoice,
  buildIssuedInvoice,
  TEST_ISSUER,
} from '../../src/domain/business/testing/invoiceBuilders';
import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import { buildErrorMatcher } from './support/buildErrorMatcher';
import {
  createTestServices,
  createTestUser,
  listUserDocuments,
  runCallable,
  TEST_NOW_MS,
} from './support/testUsers';

const services = createTestServices();
const { issueInvoice, recordInvoicePayment, removeInvoicePayment, voidInvoice } =
  createInvoiceFunctions(services);
const PARALLEL_TIMEOUT_MS = 300_000;
const ISSUE_REQUEST = { invoiceId: 'invoice', totalMinor: 1_000_00 };
const PAYMENT = { id: 'payment', date: '2027-01-11', amountMinor: 400_00 };
const PAYMENT_REQUEST = { invoiceId: 'invoice', payment: PAYMENT };
const PAYMENT_KEY = { invoiceId: 'invoice', paymentId: 'payment' };

async function createOwner(invoices, documents = {}, plan = 'business') {
  const user = await createTestUser(
    { plan },
    { businessProfiles: [buildBusinessProfile()], invoices, ...documents },
  );
  return {
    id: user.id,
    call: (callable, input) => runCallable(callable, user.id, input),
    list: (collectionName) => listUserDocuments(user.id, collectionName),
  };
}

describe('issueInvoice', () => {
  test('stores the number, the total and the profile', async () => {
    const owner = await createOwner([buildDraftInvoice()]);

    await owner.call(issueInvoice, ISSUE_REQUEST);

    expect(await owner.list('invoices')).toEqual([buildIssuedInvoice({ issuedAtMs: TEST_NOW_MS })]);
  });

  test(
    '20 invoices issued in parallel get 20 consecutive numbers',
    async () => {
      const drafts = Array.from({ length: 20 }, (_, index) =>
        buildDraftInvoice({ id: `draft-${index}` }),
      );
      const owner = await createOwner(drafts);

      await Promise.all(
        drafts.map(({ id }) => owner.call(issueInvoice, { ...ISSUE_REQUEST, invoiceId: id })),
      );

      const numbers = (await owner.list('invoices')).map(({ number }) => number);
      expect(numbers.sort((a, b) => a - b)).toEqual(drafts.map((_, index) => index + 1));
    },
    PARALLEL_TIMEOUT_MS,
  );

  test('a repeated request returns the same number and uses no other', async () => {
    const owner = await createOwner([buildDraftInvoice(), buildDraftInvoice({ id: 'next' })]);
    await owner.call(issueInvoice, ISSUE_REQUEST);

    expect(await owner.call(issueInvoice, ISSUE_REQUEST)).toEqual({ number: 1 });
    expect(await owner.call(issueInvoice, { ...ISSUE_REQUEST, invoiceId: 'next' })).toEqual({
      number: 2,
    });
  });

  test.each([
    ['starts at the first number of the profile', 3, 100],
    ['never goes back to the first number of the profile', 150, 151],
  ])('numbering %s', async (_, lastNumber, expectedNumber) => {
    const owner = await createOwner([buildDraftInvoice()], {
      businessProfiles: [buildBusinessProfile({ firstNumber: 100 })],
      serverState: [{ id: 'invoiceCounter', lastNumber }],
    });

    expect(await owner.call(issueInvoice, ISSUE_REQUEST)).toEqual({ number: expectedNumber });
  });

  test('a later change of the profile leaves the invoice as issued', async () => {
    const owner = await createOwner([buildDraftInvoice()]);
    await owner.call(issueInvoice, ISSUE_REQUEST);
    await getUserCollection(services.firestore, owner.id, 'businessProfiles')
      .doc('profile')
      .update({ name: 'Renamed' });

    await owner.call(issueInvoice, ISSUE_REQUEST);

    expect(await owner.list('invoices')).toMatchObject([{ issuer: TEST_ISSUER }]);
  });

  test.each([
    ['another total than the confirmed one', { taxPercent: 5 }, 1_000_00, 'business/draft-changed'],
    ['no lines', { lines: [] }, 0, 'business/nothing-to-bill'],
    ['a malformed line', { lines: [{ description: 'Design' }] }, 0, 'common/invalid-input'],
  ])('refuses a draft with %s', async (_, fields, totalMinor, code) => {
    const owner = await createOwner([buildDraftInvoice(fields)]);

    await expect(
      owner.call(issueInvoice, { invoiceId: 'invoice', totalMinor }),
    ).rejects.toMatchObject(buildErrorMatcher(code));
  });

  test('needs a business profile', async () => {
    const owner = await createOwner([buildDraftInvoice()], { businessProfiles: [] });

    await expect(owner.call(issueInvoice, ISSUE_REQUEST)).rejects.toMatchObject(
      buildErrorMatcher('business/missing-profile'),
    );
  });
});

describe('recordInvoicePayment', () => {
  test('a repeated request pays once and creates one transaction', async () => {
    const owner = await createOwner([buildIssuedInvoice({ currency: 'EUR' })], {
      accounts: [buildAccount()],
    });
    const request = { ...PAYMENT_REQUEST, deposit: { accountId: 'checking', amountMinor: 436_00 } };

    await owner.call(recordInvoicePayment, request);
    await owner.call(recordInvoicePayment, request);

    expect(await owner.list('invoices')).toMatchObject([
      { payments: [{ ...PAYMENT, transactionId: 'payment' }] },
    ]);
    expect(await owner.list('transactions')).toMatchObject([
      {
        amountMinor: 436_00,
        currency: 'USD',
        category: 'income',
        isBusiness: true,
        original: { amountMinor: 400_00, currency: 'EUR' },
      },
    ]);
  });

  test.each([
    [
      'more than the remainder',
      { payments: [{ ...PAYMENT, id: 'first', amountMinor: 600_01 }] },
      {},
      'business/overpayment',
    ],
    ['a payment on a void invoice', { status: 'void' }, {}, 'business/not-open'],
    [
      'a known id with another amount',
      { payments: [PAYMENT] },
      { amountMinor: 1 },
      'business/payment-exists',
    ],
    [
      'a link to a missing transaction',
      {},
      { transactionId: 'missing' },
      'business/transaction-unavailable',
    ],
  ])('refuses %s', async (_, invoiceFields, paymentFields, code) => {
    const owner = await createOwner([buildIssuedInvoice(invoiceFields)]);

    await expect(
      owner.call(recordInvoicePayment, {
        invoiceId: 'invoice',
        payment: { ...PAYMENT, ...paymentFields },
      }),
    ).rejects.toMatchObject(buildErrorMatcher(code));
  });
});

describe('removeInvoicePayment', () => {
  test.each([
    ['deletes the transaction that the payment created', true, {}, 0],
    ['keeps a created transaction that a bank confirmed', true, { importId: 'statement' }, 1],
    ['keeps a linked transaction', false, {}, 1],
  ])('%s', async (_, isRecorded, transactionFields, expectedCount) => {
    const owner = await createOwner(
      [buildIssuedInvoice({ payments: [{ ...PAYMENT, transactionId: 'payment', isRecorded }] })],
      {
        transactions: [buildTransaction({ id: 'payment', ...transactionFields })],
      },
    );

    await owner.call(removeInvoicePayment, PAYMENT_KEY);

    expect(await owner.list('invoices')).toMatchObject([{ payments: [] }]);
    expect(await owner.list('transactions')).toHaveLength(expectedCount);
  });
});

test('a voided invoice keeps its number and content, also when the request is repeated', async () => {
  const owner = await createOwner([buildIssuedInvoice()]);

  await owner.call(voidInvoice, { invoiceId: 'invoice' });
  await owner.call(voidInvoice, { invoiceId: 'invoice' });

  expect(await owner.list('invoices')).toEqual([buildIssuedInvoice({ status: 'void' })]);
});

describe.each([
  ['issueInvoice', issueInvoice, ISSUE_REQUEST],
  ['recordInvoicePayment', recordInvoicePayment, PAYMENT_REQUEST],
  ['removeInvoicePayment', removeInvoicePayment, PAYMENT_KEY],
  ['voidInvoice', voidInvoice, { invoiceId: 'invoice' }],
])('%s', (_, callable, input) => {
  test('is refused after a downgrade', async () => {
    const owner = await createOwner([buildIssuedInvoice()], {}, 'elite');

    await expect(owner.call(callable, input)).rejects.toMatchObject(
      buildErrorMatcher('common/plan-limit'),
    );
  });

  test('does not find the invoice of another user', async () => {
    await createOwner([buildIssuedInvoice()]);
    const otherOwner = await createOwner([]);

    await expect(otherOwner.call(callable, input)).rejects.toMatchObject(
      buildErrorMatcher('common/not-found'),
    );
  });
});
