/** The upper median; undefined when `values` is empty. */
export function getMedian(values: number[]): number | undefined {
  return [...values].sort((left, right) => left - right)[Math.floor(values.length / 2)];
}
