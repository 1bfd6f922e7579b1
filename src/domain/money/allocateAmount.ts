import { multiplyByRatio, type Ratio } from './ratio';
import { sumAmounts } from './sumAmounts';

/**
 * Multiplies each integer in `parts` by `ratio` and rounds by largest remainder, so that the
 * results add up to the rounded product of the sum. Parts may be negative. Ties go to the lower index.
 */
export function scaleParts(parts: readonly number[], ratio: Ratio): number[] {
  const { numerator, denominator } = ratio;
  const shares = parts.map((part) => {
    const product = BigInt(part) * numerator;
    const value = Number(product / denominator);
    const remainder = product % denominator;
    // BigInt division truncates, and a negative product needs the floor.
    return remainder < 0n
      ? { value: value - 1, remainder: Number(remainder + denominator) }
      : { value, remainder: Number(remainder) };
  });
  const shortfall =
    multiplyByRatio(sumAmounts(parts), ratio) - sumAmounts(shares.map((share) => share.value));
  const sharesByRemainder = [...shares].sort((a, b) => b.remainder - a.remainder);
  for (const share of sharesByRemainder.slice(0, shortfall)) share.value += 1;
  return shares.map((share) => share.value);
}

/**
 * Splits the integer `total` in proportion to the non-negative integer `weights`, by largest
 * remainder. Every share is 0 when every weight is 0.
 */
export function allocateAmount(total: number, weights: readonly number[]): number[] {
  const totalWeight = sumAmounts(weights);
  if (totalWeight === 0) return weights.map(() => 0);
  return scaleParts(weights, { numerator: BigInt(total), denominator: BigInt(totalWeight) });
}

/** Returns whole percentages of the positive `amountsMinor` that add up to 100. Others get 0. */
export function allocatePercentages(amountsMinor: readonly number[]): number[] {
  return allocateAmount(
    100,
    amountsMinor.map((amountMinor) => Math.max(0, amountMinor)),
  );
}
