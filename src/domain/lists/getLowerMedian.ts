/** Returns the lower of the two middle values when their count is even, and 0 for no `values`. */
export function getLowerMedian(values: readonly number[]): number {
  return [...values].sort((left, right) => left - right)[Math.floor((values.length - 1) / 2)] ?? 0;
}
