import { createAccountFunctions } from '../../functions/src/accounts/createAccountFunctions';
import { createTombstone, getUserCollection } from '../../functions/src/core/userDocuments';
import { buildAccount, buildTransaction } from '../../src/domain/testing/ledgerBuilders';
import {
  createTestServices,
  createTestUser,
  listUserDocuments,
  runCallable,
} from './support/testUsers';

const services = createTestServices();
const { createFinancialAccount, restoreFinancialAccount, deleteFinancialAccount } =
  createAccountFunctions(services);
const ACCOUNT_LIMIT_ERROR = {
  details: { code: 'common/plan-limit', details: { limit: 'accounts' } },
};
const PARALLEL_TIMEOUT_MS = 120_000;

function buildAccounts(count: number, prefix = 'account') {
  return Array.from({ length: count }, (_, index) => buildAccount({ id: `${prefix}-${index}` }));
}

describe('createFinancialAccount', () => {
  test('stores the account', async () => {
    const user = await createTestUser();

    await runCallable(createFinancialAccount, user.id, buildAccount());

    expect(await listUserDocuments(user.id, 'accounts')).toEqual([buildAccount()]);
  });

  test('refuses a sixth account on Free', async () => {
    const user = await createTestUser({}, { accounts: buildAccounts(5) });

    await expect(
      runCallable(createFinancialAccount, user.id, buildAccount()),
    ).rejects.toMatchObject(ACCOUNT_LIMIT_ERROR);
  });

  test('allows a sixth account on Pro', async () => {
    const user = await createTestUser({ plan: 'pro' }, { accounts: buildAccounts(5) });

    await runCallable(createFinancialAccount, user.id, buildAccount());

    expect(await listUserDocuments(user.id, 'accounts')).toHaveLength(6);
  });

  test(
    'parallel requests cannot exceed the limit',
    async () => {
      const user = await createTestUser({}, { accounts: buildAccounts(4) });

      await Promise.allSettled(
        buildAccounts(3, 'new').map((account) =>
          runCallable(createFinancialAccount, user.id, account),
        ),
      );

      expect(await listUserDocuments(user.id, 'accounts')).toHaveLength(5);
    },
    PARALLEL_TIMEOUT_MS,
  );

  test('a repeated request at the limit succeeds and keeps later edits', async () => {
    const renamedAccount = buildAccount({ name: 'Renamed' });
    const user = await createTestUser({}, { accounts: [...buildAccounts(4), renamedAccount] });

    await runCallable(createFinancialAccount, user.id, buildAccount());

    expect(await listUserDocuments(user.id, 'accounts')).toContainEqual(renamedAccount);
  });

  test('a repeated request does not bring back a deleted account', async () => {
    const user = await createTestUser({}, { accounts: [{ id: 'checking', isDeleted: true }] });

    await runCallable(createFinancialAccount, user.id, buildAccount());

    expect(await listUserDocuments(user.id, 'accounts')).toEqual([]);
  });

  test.each([
    [{ source: 'live' }, 'common/invalid-input'],
    [{ currency: 'ZZZ' }, 'common/invalid-input'],
    [{ country: 'ZZ' }, 'common/invalid-input'],
    [{ isBusiness: true }, 'common/plan-limit'],
  ])('refuses %j with %s', async (fields, code) => {
    const user = await createTestUser({ plan: 'elite' });

    await expect(
      runCallable(createFinancialAccount, user.id, { ...buildAccount(), ...fields }),
    ).rejects.toMatchObject({ details: { code } });
  });
});

describe('restoreFinancialAccount', () => {
  const archivedAccount = buildAccount({ isArchived: true });

  test('restores an account below the limit', async () => {
    const user = await createTestUser({}, { accounts: [...buildAccounts(4), archivedAccount] });

    await runCallable(restoreFinancialAccount, user.id, { accountId: 'checking' });

    expect(await listUserDocuments(user.id, 'accounts')).toContainEqual(buildAccount());
  });

  test('refuses at the limit', async () => {
    const user = await createTestUser({}, { accounts: [...buildAccounts(5), archivedAccount] });

    await expect(
      runCallable(restoreFinancialAccount, user.id, { accountId: 'checking' }),
    ).rejects.toMatchObject(ACCOUNT_LIMIT_ERROR);
  });

  test('a repeated request at the limit succeeds', async () => {
    const user = await createTestUser({}, { accounts: [...buildAccounts(4), buildAccount()] });

    await expect(
      runCallable(restoreFinancialAccount, user.id, { accountId: 'checking' }),
    ).resolves.toBeUndefined();
  });
});

describe('deleteFinancialAccount', () => {
  test('deletes the account and more than one page of its transactions, and no others', async () => {
    const otherAccount = buildAccount({ id: 'other' });
    const otherTransaction = buildTransaction({ accountId: 'other' });
    const transactions = [
      ...Array.from({ length: 401 }, () => buildTransaction()),
      otherTransaction,
    ];
    const user = await createTestUser(
      {},
      { accounts: [buildAccount(), otherAccount], transactions },
    );

    await runCallable(deleteFinancialAccount, user.id, { accountId: 'checking' });

    expect(await listUserDocuments(user.id, 'accounts')).toEqual([otherAccount]);
    expect(await listUserDocuments(user.id, 'transactions')).toEqual([otherTransaction]);
  });

  test('deletes the statements of the account', async () => {
    const statements = [{ id: 'december', accountId: 'checking', status: 'parsed' }];
    const user = await createTestUser({}, { accounts: [buildAccount()], statements });

    await runCallable(deleteFinancialAccount, user.id, { accountId: 'checking' });

    expect(await listUserDocuments(user.id, 'statements')).toEqual([]);
  });

  test('finishes an interrupted deletion', async () => {
    const user = await createTestUser({}, { transactions: [buildTransaction()] });
    await getUserCollection(services.firestore, user.id, 'accounts')
      .doc('checking')
      .set(createTombstone());

    await runCallable(deleteFinancialAccount, user.id, { accountId: 'checking' });

    expect(await listUserDocuments(user.id, 'transactions')).toEqual([]);
  });
});
