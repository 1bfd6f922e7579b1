import { verifyLink } from '../../../dev/billing/verifyLink';
import { createBillingFunctions } from '../../../functions/src/billing/createBillingFunctions';
import { createTestUser, runCallable, TEST_NOW_MS } from '../support/testUsers';
import { CONFIGURATION, createBillingServices } from './billingFixtures';

const { billingLink, billingOffer } = createBillingFunctions(createBillingServices());
const ELITE_MONTHLY = { plan: 'elite', interval: 'month' };

async function createLink(userFields = {}, selection = ELITE_MONTHLY) {
  const { id } = await createTestUser(userFields);
  return { userId: id, url: new URL((await runCallable(billingLink, id, selection)).url) };
}

test.each([
  ['BR', 'BRL'],
  ['JP', 'USD'],
])('a user in %s is offered prices in %s', async (homeCountry, currency) => {
  const { id } = await createTestUser({ homeCountry });

  expect(await runCallable(billingOffer, id, {})).toMatchObject({ priceList: { currency } });
});

test('the offer holds no secret', async () => {
  const { id } = await createTestUser();

  expect(Object.keys(await runCallable(billingOffer, id, {}))).toEqual([
    'priceList',
    'termsUrl',
    'privacyUrl',
  ]);
});

test('a Free user gets a checkout link for their own id', async () => {
  const { userId, url } = await createLink({}, { ...ELITE_MONTHLY, userId: 'someone-else' });

  expect(url.pathname).toBe('/checkout');
  expect(Object.fromEntries(url.searchParams)).toEqual({
    store: 'kalends',
    userId,
    plan: 'elite',
    interval: 'month',
    currency: 'USD',
    language: 'en',
    returnUrl: 'kalends://billing-return',
    expiresAt: '1799681400',
    signature: expect.any(String),
  });
});

test('a subscriber gets the manage page, never a second checkout', async () => {
  expect((await createLink({ plan: 'pro' })).url.pathname).toBe('/manage');
});

test('a link is valid for 30 minutes', async () => {
  const { url } = await createLink();

  expect(verifyLink(url, CONFIGURATION.linkSecret, TEST_NOW_MS + 1_799_000)).toBeDefined();
  expect(verifyLink(url, CONFIGURATION.linkSecret, TEST_NOW_MS + 1_800_000)).toBeUndefined();
});

test('a link with a changed user id fails its signature', async () => {
  const { url } = await createLink();

  url.searchParams.set('userId', 'someone-else');

  expect(verifyLink(url, CONFIGURATION.linkSecret, TEST_NOW_MS)).toBeUndefined();
});

test.each([
  ['plan', {}, { plan: 'free', interval: 'month' }],
  ['interval', { homeCountry: 'DE' }, { plan: 'pro', interval: 'year' }],
])('a checkout for a %s that is not sold is refused', async (field, userFields, selection) => {
  await expect(createLink(userFields, selection)).rejects.toMatchObject({
    details: { code: 'common/invalid-input', details: { field } },
  });
});

test.each(['billingOffer', 'billingLink'])('%s reports a missing provider', async (name) => {
  const functions = createBillingFunctions(createBillingServices({}));
  const { id } = await createTestUser();

  await expect(runCallable(functions[name], id, ELITE_MONTHLY)).rejects.toMatchObject({
    details: { code: 'common/not-configured' },
  });
});

test.each([
  ['checkoutUrl', { checkoutUrl: 'http://pay.example.com' }],
  ['webhookSecret', { webhookSecret: 'whsec_c2hvcnQ=' }],
  [
    'priceLists.0.month.elite',
    { priceLists: [{ currency: 'USD', month: { pro: 499, elite: 9.99, business: 1999 } }] },
  ],
])('a configuration with an invalid %s is refused by name', (field, fields) => {
  const { billing } = createBillingServices({ ...CONFIGURATION, ...fields });

  expect(() => billing.loadProvider()).toThrow(`BILLING_CONFIGURATION is invalid: ${field}`);
});
