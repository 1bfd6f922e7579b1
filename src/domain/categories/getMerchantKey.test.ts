import { getMerchantKey } from './getMerchantKey';

test.each([
  ['SQ *BLUE BOTTLE COFFEE', 'blue bottle coffee'],
  ['PAYPAL *SPOTIFY 4029357733', 'spotify'],
  ['PURCHASE AUTHORIZED ON 03/14 SAFEWAY #1507 OAKLAND CA', 'safeway'],
  ['NETFLIX.COM 866-579-7172', 'netflix'],
  ['AMZN Mktp US*2K4LP0ZX3', 'amzn mktp us'],
  ['Trader Joe’s', 'trader joes'],
  ['CB 12/03 BOULANGERIE DUPRÉ', 'boulangerie dupre'],
  ['Pix enviado - Maria Silva', 'maria silva'],
  ['Loja Azul - Parcela 2/6', 'loja azul'],
  ['O2 REF 88213', 'o2'],
  ['ﾛｰｿﾝ 0231', 'ローソン'],
  ['支付宝-盒马鲜生20270312', '盒马鲜生'],
])('%s has the key %s', (description, expectedKey) => {
  expect(getMerchantKey(description)).toBe(expectedKey);
});

test.each(['', '12345', 'CARD PAYMENT 0231'])('%j names no merchant', (description) => {
  expect(getMerchantKey(description)).toBe('');
});

test('two services of one company have different keys', () => {
  expect(getMerchantKey('UBER *TRIP')).not.toBe(getMerchantKey('UBER *EATS'));
});
