import { createBillingProvider } from './createBillingProvider';

const provider = createBillingProvider({
  webhookSecret: 'whsec_MDEyMzQ1Njc4OWFiY2RlZjAxMjM0NTY3',
  linkSecret: 'a-link-secret-of-thirty-two-bytes',
  checkoutUrl: 'https://pay.example.com/checkout',
  manageUrl: 'https://pay.example.com/manage',
  cancelUrl: 'https://pay.example.com/cancel',
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  priceLists: [{ currency: 'USD', month: { pro: 1, elite: 2, business: 3 } }],
});

const VALID_SIGNATURE = 'v1,6pFP9sVWwB3Bkq4pc0OmQcw7EPSeq4xKu2tIvmER/go=';

beforeEach(() => jest.useFakeTimers({ now: 1_800_000_000_000 }));
afterEach(() => jest.useRealTimers());

test.each([
  ['accepts a valid signature', VALID_SIGNATURE, 'msg_1'],
  ['accepts a valid signature after an invalid one', `v1,AAAA ${VALID_SIGNATURE}`, 'msg_1'],
  ['refuses a signature of another version', VALID_SIGNATURE.replace('v1', 'v2a'), undefined],
  ['refuses a malformed signature', 'é,,', undefined],
])('verifyWebhook %s', (_name, signature, expectedId) => {
  const eventId = provider.verifyWebhook({
    rawBody: Buffer.from('{"type":"subscription.updated"}'),
    headers: {
      'webhook-id': 'msg_1',
      'webhook-timestamp': '1800000000',
      'webhook-signature': signature,
    },
  });

  expect(eventId).toBe(expectedId);
});
