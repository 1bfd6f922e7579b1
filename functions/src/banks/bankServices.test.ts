import { parseBankConfiguration } from './bankServices';

const INSTITUTION = {
  id: 'bank',
  name: 'Bank',
  country: 'US',
  issuer: 'https://bank.example',
  apiBaseUrl: 'https://bank.example/fdx/v6/',
  clientId: 'kalends',
  clientSecret: 'secret',
};

function createJson(institutionFields: object) {
  return JSON.stringify({
    redirectUri: 'https://functions.example/bankRedirect',
    encryptionKeys: [Buffer.alloc(32).toString('base64')],
    institutions: [{ ...INSTITUTION, ...institutionFields }],
  });
}

test.each([undefined, '', '{}\n'])('the configuration %p means not configured', (json) => {
  expect(parseBankConfiguration(json)).toBeUndefined();
});

test('a US institution gets the default scope and no trailing slash', () => {
  expect(parseBankConfiguration(createJson({}))?.institutions).toMatchObject([
    {
      apiBaseUrl: 'https://bank.example/fdx/v6',
      scope: 'openid offline_access Account Transactions',
    },
  ]);
});

test('a plain HTTP address is refused by name', () => {
  expect(() => parseBankConfiguration(createJson({ issuer: 'http://bank.example' }))).toThrow(
    'institutions.0.issuer',
  );
});

test('a Brazilian institution needs brazilKeys', () => {
  expect(() => parseBankConfiguration(createJson({ country: 'BR' }))).toThrow('brazilKeys');
});
