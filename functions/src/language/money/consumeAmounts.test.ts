import fc from 'fast-check';

import { createUtterance } from '../utterance';
import { consumeAmounts, findBareAmounts } from './consumeAmounts';

test.each([
  ['en', '$1,249.99', 124_999, 'USD'],
  ['en', 'seven dollars and five cents', 705, 'USD'],
  ['en', 'a buck fifty', 150, 'USD'],
  ['en', 'a 30 dollar voucher', 3000, 'USD'],
  ['en', 'nine quid', 900, 'GBP'],
  ['pt', 'R$ 1.899,00', 189_900, 'BRL'],
  ['es', 'seis euros con veinte', 620, 'EUR'],
  ['es', '1,299 euros', 129_900, 'EUR'],
  ['es', 'un euro y medio', 150, 'EUR'],
  ['fr', '12€50', 1250, 'EUR'],
  ['de', 'drei Euro neunzig', 390, 'EUR'],
  ['it', 'tre e cinquanta euro', 350, 'EUR'],
  ['ja', '２万３千円', 23_000, 'JPY'],
  ['zh', '十八元五', 1850, 'CNY'],
  ['zh', '四元八毛五', 485, 'CNY'],
])('%s "%s" is %d minor units of %s', (language, sentence, amountMinor, currency) => {
  expect(consumeAmounts(createUtterance(sentence, language), 'USD')).toMatchObject([
    { amountMinor, currency },
  ]);
});

test.each([
  ['20 dollars', 'CAD', 'CAD'],
  ['20 dollars', 'EUR', 'USD'],
  ['$20', 'MXN', 'MXN'],
  ['20 US dollars', 'CAD', 'USD'],
  ['20 pesos', 'COP', 'COP'],
])('"%s" for a user of %s is %s', (sentence, defaultCurrency, currency) => {
  expect(consumeAmounts(createUtterance(sentence, 'en'), defaultCurrency)).toMatchObject([
    { currency },
  ]);
});

test('a day of the month after an amount is not its cents', () => {
  expect(consumeAmounts(createUtterance('30 euros 15 janvier', 'fr'), 'EUR')).toMatchObject([
    { amountMinor: 3000 },
  ]);
});

test('an amount above the limit is not an amount', () => {
  expect(consumeAmounts(createUtterance('$99999999999999999', 'en'), 'USD')).toEqual([]);
});

test('"twelve fifty" is 12.50 of the default currency', () => {
  expect(findBareAmounts(createUtterance('twelve fifty', 'en'), 'GBP')).toMatchObject([
    { amountMinor: 1250, currency: 'GBP' },
  ]);
});

test('digits inside a name are not an amount', () => {
  expect(findBareAmounts(createUtterance('a PS5 and 7up', 'en'), 'USD')).toEqual([]);
});

test('every formatted amount reads back exactly', () => {
  const locales = fc.constantFrom(
    'en-US',
    'pt-BR',
    'es-ES',
    'fr-FR',
    'de-DE',
    'it-IT',
    'ja-JP',
    'zh-CN',
  );

  fc.assert(
    fc.property(fc.integer({ min: 1, max: 99_999_999_999 }), locales, (amountMinor, locale) => {
      const text = (amountMinor / 100).toLocaleString(locale, {
        style: 'currency',
        currency: 'EUR',
      });

      expect(consumeAmounts(createUtterance(text, locale.slice(0, 2)), 'USD')).toMatchObject([
        { amountMinor, currency: 'EUR' },
      ]);
    }),
    { seed: 1 },
  );
});
