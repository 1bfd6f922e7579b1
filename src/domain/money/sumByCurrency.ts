export interface CurrencyAmount {
  currency: string;
  amountMinor: number;
}

/** Returns the sum of `amountMinor` for each currency code in `amounts`. */
export function sumByCurrency(amounts: readonly CurrencyAmount[]): Record<string, number> {
  const sums: Record<string, number> = {};
  for (const { currency, amountMinor } of amounts) {
    sums[currency] = (sums[currency] ?? 0) + amountMinor;
  }
  return sums;
}
