import type { CategoryId } from '../categories/categoryIds';

/** Inclusive ranges of ISO 18245 merchant category codes. The first match wins. */
const CODE_RANGES: [first: number, last: number, category: CategoryId][] = [
  [3000, 3999, 'travel'],
  [4111, 4131, 'transport'],
  [4411, 4411, 'travel'],
  [4511, 4511, 'travel'],
  [4722, 4722, 'travel'],
  [4784, 4789, 'transport'],
  [4814, 4814, 'utilities'],
  [4899, 4900, 'utilities'],
  [5411, 5499, 'groceries'],
  [5541, 5542, 'transport'],
  [5811, 5814, 'food'],
  [5815, 5818, 'entertainment'],
  [5912, 5912, 'health'],
  [5200, 5399, 'shopping'],
  [5611, 5735, 'shopping'],
  [5940, 5949, 'shopping'],
  [6010, 6011, 'cash'],
  [6300, 6300, 'insurance'],
  [6513, 6513, 'housing'],
  [7011, 7012, 'travel'],
  [7523, 7549, 'transport'],
  [7832, 7999, 'entertainment'],
  [8011, 8099, 'health'],
  [8211, 8299, 'education'],
  [8398, 8398, 'gifts'],
  [9311, 9311, 'taxes'],
];

export function getMerchantCodeCategory(code: number): CategoryId | undefined {
  return CODE_RANGES.find(([first, last]) => code >= first && code <= last)?.[2];
}
