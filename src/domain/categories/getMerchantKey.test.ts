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

test.each([
  ['PIX QRS QUINTOANDAR05/01', 'quintoandar'],
  ['Pagamento de boleto efetuado - SABESP', 'sabesp'],
  ['DEB AUTOMATICO ENEL SP 123456789', 'enel sp'],
  ['Transferência enviada pelo Pix - ANA SOUZA - •••.123.456-••', 'ana souza'],
  ['SEPA-Lastschrift von HUK-COBURG 123/456789', 'huk coburg'],
  ['FOLGELASTSCHRIFT Vodafone GmbH 123456789', 'vodafone gmbh'],
  ['PayPal Europe S.a.r.l. 1032 PP.1332.PP . eBay, Ihr Einkauf bei eBay', 'ebay'],
  ['VON MAUR 0123', 'von maur'],
])('the Brazilian or German wording in "%s" leaves "%s"', (description, expectedKey) => {
  expect(getMerchantKey(description)).toBe(expectedKey);
});
