/** Uses the nearest-rank method. Returns NaN when `values` is empty. */
export function computePercentile(values: number[], percentile: number): number {
  const sortedValues = values.toSorted((left, right) => left - right);
  return sortedValues[Math.ceil((percentile * values.length) / 100) - 1] ?? NaN;
}
