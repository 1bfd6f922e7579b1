import fc from 'fast-check';

import { LANGUAGES } from '../../../src/domain/users/user';
import { createUtterance, getSourceText } from './utterance';

test.each([
  ['en', 'a hundred and eighty', 'a 180'],
  ['en', 'twelve hundred fifty', '1250'],
  ['en', 'two thousand four hundred and five', '2405'],
  ['en', 'two and a half grand', '2500'],
  ['en', '2.5k', '2500'],
  ['en', 'twenty-first', '21°'],
  ['pt', 'quatro mil e duzentos e trinta e um', '4231'],
  ['pt', '1,5 mil', '1500'],
  ['es', 'mil seiscientos veintitrés', '1623'],
  ['fr', 'cent quatre-vingt-dix-sept', '197'],
  ['fr', 'soixante et onze', '71'],
  ['fr', '1 199', '1199'],
  ['de', 'zweitausendsechshundertfünfundsechzig', '2665'],
  ['de', 'einunddreißigsten', '31°'],
  ['it', 'milleottocentoventotto', '1828'],
  ['it', 'centottanta', '180'],
  ['ja', '12万8000', '128000'],
  ['ja', '三万五千四百八十', '35480'],
  ['zh', '一万二', '12000'],
  ['zh', '一千零五', '1005'],
])('%s "%s" is one number', (language, sentence, expected) => {
  expect(createUtterance(sentence, language).text).toBe(expected);
});

test.each([
  ['en', 'twelve fifty', '12 50'],
  ['pt', 'sete e cinquenta', '7 e 50'],
  ['fr', 'neuf quatre-vingt-dix-neuf', '9 99'],
  ['zh', '一二三', '1 2 3'],
])('%s "%s" is several numbers', (language, sentence, expected) => {
  expect(createUtterance(sentence, language).text).toBe(expected);
});

test.each([
  ['fr', 'un cafe'],
  ['ja', '八百屋'],
  ['zh', '三明治'],
  ['zh', '周五'],
])('%s "%s" has no number', (language, sentence) => {
  expect(createUtterance(sentence, language).text).toBe(sentence);
});

test('a span after a number word maps back to the original spelling', () => {
  const utterance = createUtterance('Vinte e três no Café', 'pt');

  expect(getSourceText(utterance, { start: 6, end: 10 })).toBe('Café');
});

test('the whole text maps back to the whole source', () => {
  const words = fc.constantFrom('twenty', 'mil', 'É', '二', '万', '12,5', ' ', '-', '😀', 'İ');

  fc.assert(
    fc.property(fc.array(words), fc.constantFrom(...LANGUAGES), (parts, language) => {
      const utterance = createUtterance(parts.join(''), language);

      expect(getSourceText(utterance, { start: 0, end: utterance.text.length })).toBe(
        utterance.source,
      );
    }),
    { seed: 1 },
  );
});
