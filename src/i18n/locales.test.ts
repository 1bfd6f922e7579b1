import { ERROR_CODES } from '../domain/errors/errorCodes';
import { LANGUAGES } from '../domain/users/user';
import { i18n } from './i18n';
import { getErrorKey } from './translateError';

const LANGUAGES_WITHOUT_SINGULAR = ['ja', 'zh'];

function flattenTexts(value: object | string, key = ''): [string, string][] {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) =>
    flattenTexts(child, key ? `${key}.${name}` : name),
  );
}

function getTexts(language: string) {
  const entries = flattenTexts(i18n.getResourceBundle(language, 'translation'));
  return new Map(entries.filter(([key]) => !key.endsWith('_many')));
}

/** A singular may spell out its number, so `count` is optional there. */
function listPlaceholders(key: string, text: string) {
  const placeholders = [...new Set(text.match(/{{.+?}}/g))].sort();
  return placeholders.filter((name) => !(key.endsWith('_one') && name === '{{count}}')).join();
}

const englishTexts = getTexts('en');

describe.each(LANGUAGES)('%s', (language) => {
  const texts = getTexts(language);
  const isRequired = (key: string) =>
    !(key.endsWith('_one') && LANGUAGES_WITHOUT_SINGULAR.includes(language));

  test('has text for every English key and plural form', () => {
    const missingKeys = [...englishTexts.keys()].filter(
      (key) => isRequired(key) && !texts.get(key),
    );

    expect(missingKeys).toEqual([]);
  });

  test('has no key that English lacks', () => {
    expect([...texts.keys()].filter((key) => !englishTexts.has(key))).toEqual([]);
  });

  test('uses the placeholders of the English text', () => {
    const mismatches = [...texts].filter(
      ([key, text]) =>
        listPlaceholders(key, text) !== listPlaceholders(key, englishTexts.get(key) ?? text),
    );

    expect(mismatches).toEqual([]);
  });
});

test('every English singular has a plural', () => {
  const keysWithoutPlural = [...englishTexts.keys()].filter(
    (key) => key.endsWith('_one') && !englishTexts.has(key.replace(/_one$/, '_other')),
  );

  expect(keysWithoutPlural).toEqual([]);
});

test('every error code has text', () => {
  expect(ERROR_CODES.filter((code) => !englishTexts.has(getErrorKey(code)))).toEqual([]);
});

test.each([
  ['fr', 0, '0 modification en attente'],
  ['fr', 1_000_000, '1000000 modifications en attente'],
  ['de', 0, '0 Änderungen warten'],
  ['ja', 1, '未送信 1件'],
])('%s selects the plural form for %d', (lng, count, expected) => {
  expect(i18n.t('sync.pending', { lng, count })).toBe(expected);
});
