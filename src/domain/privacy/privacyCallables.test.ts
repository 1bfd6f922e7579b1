import { isDeletionConfirmed } from './privacyCallables';

test.each([
  ['DELETE', true],
  ['DELETE ', true],
  ['ＤＥＬＥＴＥ', true],
  ['delete', false],
  ['DELET', false],
  ['', false],
])('typing %j confirms the deletion: %s', (text, expected) => {
  expect(isDeletionConfirmed(text)).toBe(expected);
});
