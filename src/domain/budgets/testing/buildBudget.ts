import type { Budget } from '../budget';

/** Returns a food budget of USD 200.00 with an alert at 80%. */
export function buildBudget(fields: Partial<Budget> = {}): Budget {
  const category = fields.category ?? 'food';
  return {
    id: category,
    category,
    monthlyLimitMinor: 20_000,
    currency: 'USD',
    alertAtPercent: 80,
    createdAtMs: 0,
    ...fields,
  };
}
