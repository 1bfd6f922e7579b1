import { getLocale, matchLanguage } from './languages';

test.each([
  [['pt-PT', 'en-US'], 'pt'],
  [['nl-NL', 'de-DE', 'en-US'], 'de'],
  [['zh-Hans-CN'], 'zh'],
  [['ko-KR'], 'en'],
  [[], 'en'],
])('the device languages %j select %s', (languageTags, expected) => {
  expect(matchLanguage(languageTags)).toBe(expected);
});

test('Chinese stays in Simplified script for a user in Taiwan', () => {
  expect(getLocale('zh', 'TW')).toBe('zh-CN');
});
