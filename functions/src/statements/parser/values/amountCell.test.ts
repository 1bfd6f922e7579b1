import { convertToMinorUnits, parseAmountCell } from './amountCell';

test.each([
  ['1,234.56', 123456],
  ['1.234,56', 123456],
  ['1 234,56 €', 123456],
  ["1'234.56", 123456],
  ['1,23,456.00', 12345600],
  ['Rs. 1,000.00', 100000],
  ['.80', 80],
  ['12,-', 1200],
  ['12.50-', -1250],
  ['($12.50)', -1250],
  ['$-12.50', -1250],
  ['-R$ 12,50', -1250],
  ['△1,250', -125000],
  ['12.339999999999', 1234],
])('%s is %d minor units', (cell, expected) => {
  expect(convertToMinorUnits(parseAmountCell(cell), { currencyExponent: 2 })).toBe(expected);
});

test.each([
  [',', 2, 123400],
  [undefined, 2, 123400],
  ['.', 3, 1234],
  ['.', 2, undefined],
])(
  '1.234 with the decimal separator %s and exponent %d is %s',
  (decimalSeparator, currencyExponent, expected) => {
    expect(
      convertToMinorUnits(parseAmountCell('1.234'), { decimalSeparator, currencyExponent }),
    ).toBe(expected);
  },
);

test.each(['01.02.2026', '12-34', '1,2,3', '1.2E+3', 'Shop 24', '8,99%', '1234 5678'])(
  '%s is not an amount',
  (cell) => {
    expect(parseAmountCell(cell)).toBeUndefined();
  },
);
