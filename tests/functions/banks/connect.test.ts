import { submitConsent } from '../../../dev/banks/submitConsent';
import { MS_PER_HOUR } from '../../../src/domain/dates/day';
import { buildAccount } from '../../../src/domain/testing/ledgerBuilders';
import { buildErrorMatcher } from '../support/buildErrorMatcher';
import { createBankUser, createConnectedUser } from './createBankUser';
import {
  createCustomer,
  createLocalAccount,
  setUpLocalBanks,
  VALID_CPF,
} from './localBankFixtures';

setUpLocalBanks();

test('a completed consent stores an active connection with the accounts found', async () => {
  const user = await createBankUser();

  await user.connect(await createCustomer('US'));

  expect(await user.list('bankConnections')).toMatchObject([
    {
      institutionName: 'Harbor Bank',
      country: 'US',
      status: 'active',
      bankAccounts: [{ name: 'Checking', last4: '4821', balanceMinor: 100_000 }],
    },
  ]);
});

test('no stored document holds a token or the CPF in plain text', async () => {
  const user = await createBankUser();
  await user.connect(await createCustomer('BR'));
  await user.start('BR');

  const stored = await Promise.all(
    ['bankConnections', 'bankCredentials', 'bankAuthorizations'].map(user.list),
  );

  expect(stored.flat()).toHaveLength(3);
  expect(JSON.stringify(stored)).not.toMatch(
    new RegExp(`${VALID_CPF}|refreshToken|accessToken|codeVerifier`),
  );
});

test.each([undefined, '529.982.247-24'])('the CPF %p is refused in Brazil', async (cpf) => {
  const user = await createBankUser();

  await expect(user.start('BR', { cpf })).rejects.toMatchObject(
    buildErrorMatcher('banks/invalid-cpf'),
  );
});

test('an institution that the operator has not configured is refused', async () => {
  const user = await createBankUser();

  await expect(user.start('US', { institutionId: 'uk-bank' })).rejects.toMatchObject(
    buildErrorMatcher('banks/unknown-institution'),
  );
});

test('without configuration, no institution is listed and none can be connected', async () => {
  const user = await createBankUser();
  user.services.banks.loadConfiguration = async () => undefined;

  expect(await user.call('bankInstitutions', {})).toEqual({ institutions: [] });
  await expect(user.start('US')).rejects.toMatchObject(buildErrorMatcher('common/not-configured'));
});

test('the list of institutions holds no credentials', async () => {
  const user = await createBankUser();

  expect((await user.call('bankInstitutions', {})).institutions).toEqual([
    { id: 'harbor', name: 'Harbor Bank', country: 'US' },
    { id: 'ipe', name: 'Banco Ipê', country: 'BR' },
  ]);
});

test("another user's state is refused, and stays valid for its owner", async () => {
  const [owner, otherUser] = await Promise.all([createBankUser(), createBankUser()]);
  const response = await owner.authorize(await createCustomer('US'));

  await expect(otherUser.complete(response)).rejects.toMatchObject(
    buildErrorMatcher('banks/authorization-expired'),
  );
  await expect(owner.complete(response)).resolves.toHaveProperty('connectionId');
});

test('a state is accepted only once', async () => {
  const user = await createBankUser();
  const response = await user.authorize(await createCustomer('US'));
  await user.complete(response);

  await expect(user.complete(response)).rejects.toMatchObject(
    buildErrorMatcher('banks/authorization-expired'),
  );
});

test('a state expires after an hour', async () => {
  const user = await createBankUser();
  const response = await user.authorize(await createCustomer('US'));
  user.advanceClock(MS_PER_HOUR);

  await expect(user.complete(response)).rejects.toMatchObject(
    buildErrorMatcher('banks/authorization-expired'),
  );
});

test('a declined consent stores no connection', async () => {
  const user = await createBankUser();
  const response = await submitConsent((await user.start('BR')).url, 'nobody', 'deny');

  await expect(user.complete(response)).rejects.toMatchObject(
    buildErrorMatcher('banks/consent-denied'),
  );
  expect(await user.list('bankConnections')).toEqual([]);
});

test('a consent without accounts is refused and revoked', async () => {
  const user = await createBankUser();
  const customer = await createCustomer('US', { accounts: [] });

  await expect(user.connect(customer)).rejects.toMatchObject(
    buildErrorMatcher('banks/no-accounts'),
  );
  expect(await customer.controls.getStatus()).toMatchObject({ activeConsentCount: 0 });
});

test('connecting the same login again renews its connection and ends the old consent', async () => {
  const user = await createConnectedUser('BR');

  expect(await user.connect(user.customer)).toBe(user.connectionId);
  expect(await user.customer.controls.getStatus()).toMatchObject({ activeConsentCount: 1 });
});

test('an account that a new consent leaves out becomes a manual account', async () => {
  const user = await createConnectedUser('US');
  await user.customer.controls.update({
    accounts: [createLocalAccount({ id: 'other', last4: '0007' })],
  });

  await user.connect(user.customer, { connectionId: user.connectionId });

  expect(await user.list('accounts')).toMatchObject([{ source: 'manual' }]);
});

test('linking creates a live account once, however often it is requested', async () => {
  const user = await createConnectedUser('US', {
    accounts: [createLocalAccount({ type: 'card', balanceMinor: -5_000 })],
  });

  await user.call('bankLinkAccounts', { connectionId: user.connectionId, links: user.links });

  expect(await user.list('accounts')).toMatchObject([
    {
      source: 'live',
      type: 'card',
      institution: 'Harbor Bank',
      cardLast4: '4821',
      balance: { amountMinor: -5_000 },
    },
  ]);
});

test('an account in another currency cannot be attached', async () => {
  const documents = { accounts: [buildAccount({ id: 'euro', currency: 'EUR' })] };

  await expect(
    createConnectedUser('US', {}, { documents, accountId: 'euro' }),
  ).rejects.toMatchObject(buildErrorMatcher('banks/cannot-attach'));
});

test('two bank accounts cannot attach to one account', async () => {
  const accounts = [createLocalAccount({ id: 'a' }), createLocalAccount({ id: 'b' })];
  const documents = { accounts: [buildAccount()] };

  await expect(
    createConnectedUser('US', { accounts }, { documents, accountId: 'checking' }),
  ).rejects.toMatchObject(buildErrorMatcher('banks/cannot-attach'));
});
