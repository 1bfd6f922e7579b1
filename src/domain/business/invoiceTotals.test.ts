import fc from 'fast-check';

import { getInvoiceTotals, getLineTotalMinor, isWithinAmountLimit } from './invoiceTotals';

function buildLine(quantity, unitPriceMinor) {
  return { description: 'Work', quantity, unitPriceMinor };
}

test.each([
  [1.5, 33_33, 50_00],
  [1.005, 1_00, 1_01],
  [1.5, -33_33, -50_00],
])('%s × %s rounds to %s', (quantity, unitPriceMinor, expectedMinor) => {
  expect(getLineTotalMinor(buildLine(quantity, unitPriceMinor))).toBe(expectedMinor);
});

test('lines are rounded before they are added, and tax is rounded once', () => {
  const lines = [buildLine(1.5, 33_33), buildLine(1.5, 33_33)];

  expect(getInvoiceTotals({ lines, taxPercent: 8.875 })).toEqual({
    subtotalMinor: 100_00,
    taxMinor: 8_88,
    totalMinor: 108_88,
  });
});

test('a line total equals integer arithmetic on thousandths', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e6 }),
      fc.integer({ min: 0, max: 1e9 }),
      (thousandths, priceMinor) => {
        expect(getLineTotalMinor(buildLine(thousandths / 1000, priceMinor))).toBe(
          Math.floor((thousandths * priceMinor + 500) / 1000),
        );
      },
    ),
    { seed: 1 },
  );
});

test('lines beyond the amount limit are refused even when they cancel out', () => {
  expect(
    isWithinAmountLimit({ lines: [buildLine(100, 1e15), buildLine(100, -1e15)], taxPercent: 0 }),
  ).toBe(false);
});
