import { redactAccountNumbers } from './redactAccountNumbers';

test.each([
  ['my card 4111 1111 1111 1111?', 'my card •••?'],
  ['4111-1111-1111-1111', '•••'],
  ['4111  1111  1111  1111', '•••'],
  ['is 123456789 overdrawn', 'is ••• overdrawn'],
  ['DE89 3704 0044 0532 0130 00 im Mai', '••• im Mai'],
  ['GB29NWBK60161331926819', '•••'],
  ['NL91 ABNA 0417 1643 00', '•••'],
  ['CPF 123.456.789-09', 'CPF •••'],
  ['conta 12345-6', 'conta •••'],
  ['the card ending in 4821', 'the card ending in •••'],
  ['口座番号は１２３４５６７です', '口座番号は•••です'],
  ['尾号8821的卡', '尾号•••的卡'],
])('"%s" becomes "%s"', (text, expectedText) => {
  expect(redactAccountNumbers(text)).toBe(expectedText);
});

test.each([
  'Can I afford 1,250,000.50?',
  'Posso gastar 1.250.000?',
  'Can I afford 15000000?',
  'Can I afford 12345.67?',
  'Compare 2025-2026',
  'since 2026-12-01',
  'Q4 2026 food costs',
])('"%s" is unchanged', (text) => {
  expect(redactAccountNumbers(text)).toBe(text);
});
