import type { CustomerSettings } from '../../../dev/banks/localCustomer';
import { submitConsent } from '../../../dev/banks/submitConsent';
import { loadBankProvider } from '../../../functions/src/banks/providers/loadBankProvider';
import { BANK_COUNTRIES, type BankCountry } from '../../../src/domain/banks/bankCountries';
import {
  createCustomer,
  createLocalAccount,
  createRow,
  getLocalBankGateway,
  setUpLocalBanks,
  TODAY,
  VALID_CPF,
} from './localBankFixtures';

setUpLocalBanks();

async function startAuthorization(country: BankCountry) {
  const { institutions, redirectUri } = (await getLocalBankGateway().loadConfiguration())!;
  const institution = institutions.find((candidate) => candidate.country === country)!;
  const provider = await loadBankProvider(institution, redirectUri);
  return { provider, ...(await provider.startAuthorization(VALID_CPF)) };
}

async function connectCustomer(country: BankCountry, settings: CustomerSettings = {}) {
  const { username, controls } = await createCustomer(country, settings);
  const { provider, url, pending } = await startAuthorization(country);
  const response = new URLSearchParams(await submitConsent(url, username));
  const credentials = await provider.completeAuthorization(pending, response);
  const saveCredentials = jest.fn();
  const session = await provider.openSession(credentials, saveCredentials);
  const accounts = await session.listAccounts();
  return {
    provider,
    credentials,
    saveCredentials,
    session,
    accounts,
    account: accounts[0]!,
    controls,
  };
}

describe.each(BANK_COUNTRIES)('the %s adapter', (country) => {
  test('lists checking, savings and card accounts across pages', async () => {
    const { accounts } = await connectCustomer(country, {
      maxPageSize: 1,
      accounts: [
        createLocalAccount({ id: 'a', type: 'checking' }),
        createLocalAccount({ id: 'b', type: 'savings' }),
        createLocalAccount({ id: 'c', type: 'card' }),
      ],
    });

    expect(accounts).toMatchObject([
      { id: 'a', type: 'checking', last4: '4821' },
      { id: 'b', type: 'savings' },
      { id: 'c', type: 'card' },
    ]);
  });

  test.each([
    ['checking', 123_456],
    ['checking', -5_001],
    ['card', -61_243],
    ['card', 2_000],
  ] as const)('reads a %s balance of %i', async (type, balanceMinor) => {
    const { session, account } = await connectCustomer(country, {
      accounts: [createLocalAccount({ type, balanceMinor })],
    });

    expect(await session.getBalance(account)).toBe(balanceMinor);
  });

  test.each(['checking', 'card'] as const)(
    'reads signed, dated %s rows across pages',
    async (type) => {
      const transactions = [
        createRow({ id: 'a', date: '2026-12-31', amountMinor: -1_999 }),
        createRow({ id: 'b', date: '2027-03-01', amountMinor: 250_000 }),
        createRow({ id: 'c', date: TODAY, amountMinor: -7 }),
      ];
      const { session, account } = await connectCustomer(country, {
        maxPageSize: 2,
        accounts: [createLocalAccount({ type, transactions })],
      });

      const batch = await session.listTransactions(account, {}, TODAY);

      expect(batch.transactions).toMatchObject(transactions);
    },
  );

  test('refreshes an expired access token and saves the new one', async () => {
    const { session, controls, credentials, saveCredentials } = await connectCustomer(country);
    await controls.expireAccessTokens();

    await session.listAccounts();

    expect(saveCredentials).toHaveBeenCalledTimes(1);
    expect(saveCredentials.mock.calls[0][0].accessToken).not.toBe(credentials.accessToken);
  });

  test('reports an expired consent as unauthorized', async () => {
    const { session, controls } = await connectCustomer(country);
    await controls.expireConsents();

    await expect(session.listAccounts()).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  test('reports an outage as unavailable', async () => {
    const { session, controls } = await connectCustomer(country);
    await controls.update({ isDown: true });

    await expect(session.listAccounts()).rejects.toMatchObject({ kind: 'unavailable' });
  });

  test('reports an outage during a token refresh as unavailable', async () => {
    const { session, controls } = await connectCustomer(country);
    await controls.expireAccessTokens();
    await controls.update({ isDown: true });

    await expect(session.listAccounts()).rejects.toMatchObject({ kind: 'unavailable' });
  });

  test('reports a declined consent as denied', async () => {
    const { provider, url, pending } = await startAuthorization(country);
    const response = new URLSearchParams(await submitConsent(url, 'nobody', 'deny'));

    await expect(provider.completeAuthorization(pending, response)).rejects.toMatchObject({
      kind: 'denied',
    });
  });

  test('revokes the consent at the bank', async () => {
    const { provider, credentials, controls } = await connectCustomer(country);

    await provider.revokeAccess(credentials);

    expect(await controls.getStatus()).toMatchObject({ activeConsentCount: 0 });
  });

  test('revokes an already expired consent without an error', async () => {
    const { provider, credentials, controls } = await connectCustomer(country);
    await controls.expireConsents();

    await expect(provider.revokeAccess(credentials)).resolves.toBeUndefined();
  });
});

describe('FDX', () => {
  test('a year is read in shorter ranges when the bank refuses long ones', async () => {
    const transactions = [createRow({ id: 'a', date: '2026-04-01' }), createRow({ id: 'b' })];
    const { session, account } = await connectCustomer('US', {
      maxRangeDays: 90,
      accounts: [createLocalAccount({ transactions })],
    });

    const batch = await session.listTransactions(account, {}, TODAY);

    expect(batch.transactions).toMatchObject(transactions);
  });

  test('a rotated refresh token is used for the next refresh', async () => {
    const { session, controls } = await connectCustomer('US');
    await controls.expireAccessTokens();
    await session.listAccounts();
    await controls.expireAccessTokens();

    expect(await session.listAccounts()).toHaveLength(1);
  });
});

describe('Open Finance Brasil', () => {
  test('a rejected consent opens no session', async () => {
    const { provider, credentials, controls } = await connectCustomer('BR');
    await controls.expireConsents();

    await expect(provider.openSession(credentials, jest.fn())).rejects.toMatchObject({
      kind: 'unauthorized',
    });
  });

  test('a sync within 6 days of the last does not call the history endpoint', async () => {
    const { session, account, controls } = await connectCustomer('BR');
    const cursor = { syncedThrough: '2027-03-09', historyReadOn: '2027-01-01' };

    await session.listTransactions(account, cursor, TODAY);

    expect((await controls.getStatus()).historyCallCounts).toEqual({});
  });

  test('a gap of 7 days is filled from the history endpoint', async () => {
    const { session, account } = await connectCustomer('BR', {
      accounts: [createLocalAccount({ transactions: [createRow({ date: '2027-03-08' })] })],
    });
    const cursor = { syncedThrough: '2027-03-08', historyReadOn: '2027-03-08' };

    const batch = await session.listTransactions(account, cursor, TODAY);

    expect(batch.transactions).toHaveLength(1);
  });

  test("a card's history is read again after 14 days, for late instalments", async () => {
    const { session, account } = await connectCustomer('BR', {
      accounts: [
        createLocalAccount({ type: 'card', transactions: [createRow({ date: '2027-01-05' })] }),
      ],
    });
    const cursor = { syncedThrough: TODAY, historyReadOn: '2027-03-01' };

    const batch = await session.listTransactions(account, cursor, TODAY);

    expect(batch.transactions).toHaveLength(1);
  });

  test('at the history call limit, recent rows arrive and the gap stays open', async () => {
    const { session, account } = await connectCustomer('BR', {
      historyCallLimit: 0,
      accounts: [createLocalAccount({ transactions: [createRow()] })],
    });

    const batch = await session.listTransactions(account, { syncedThrough: '2027-02-01' }, TODAY);

    expect(batch.transactions).toHaveLength(1);
    expect(batch.cursor).toEqual({ syncedThrough: '2027-02-01', historySuspendedIn: '2027-03' });
  });

  test('a suspended history endpoint is not called again that month', async () => {
    const { session, account, controls } = await connectCustomer('BR');

    await session.listTransactions(account, { historySuspendedIn: '2027-03' }, TODAY);

    expect((await controls.getStatus()).historyCallCounts).toEqual({});
  });
});
