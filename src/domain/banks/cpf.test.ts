import fc from 'fast-check';

import { cpfSchema, formatCpf, isValidCpf } from './cpf';

test.each(['52998224725', '529.982.247-25', ' 529 982 247 25 ', '５２９９８２２４７２５'])(
  'the CPF %p is accepted as its 11 digits',
  (text) => {
    expect(cpfSchema.parse(text)).toBe('52998224725');
  },
);

test('a CPF with leading zeros and a check digit of 0 is accepted', () => {
  expect(cpfSchema.parse('012.345.678-90')).toBe('01234567890');
});

test.each(['', '5299822472', '529982247250', '52998224724', '111.111.111-11', '5299822472a'])(
  'the CPF %p is refused',
  (text) => {
    expect(cpfSchema.safeParse(text).success).toBe(false);
  },
);

test('exactly one pair of check digits completes a base number', () => {
  const checkDigitPairs = Array.from({ length: 100 }, (_, pair) => String(pair).padStart(2, '0'));
  const baseNumbers = fc.stringMatching(/^12\d{7}$/);

  fc.assert(
    fc.property(baseNumbers, (baseNumber) => {
      expect(checkDigitPairs.filter((pair) => isValidCpf(baseNumber + pair))).toHaveLength(1);
    }),
    { seed: 1 },
  );
});

test.each([
  ['', ''],
  ['529', '529'],
  ['5299', '529.9'],
  ['529.982.247-', '529.982.247'],
  ['5299822472599', '529.982.247-25'],
])('typing %p shows %p', (text, expected) => {
  expect(formatCpf(text)).toBe(expected);
});
