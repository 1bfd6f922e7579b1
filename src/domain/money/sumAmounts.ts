/** Returns the sum of `amountsMinor`, which share one currency. */
export function sumAmounts(amountsMinor: readonly number[]): number {
  return amountsMinor.reduce((sum, amountMinor) => sum + amountMinor, 0);
}
