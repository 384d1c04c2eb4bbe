/** Returns the lower median of the `values` that are not NaN, or NaN when there are none. */
export function computeMedian(values: readonly number[]): number {
  if (values.length === 1) return values[0] ?? NaN;
  const sorted = values.filter((value) => !Number.isNaN(value)).sort((a, b) => (a === b ? 0 : a - b));
  return sorted[Math.floor((sorted.length - 1) / 2)] ?? NaN;
}

/** Returns the mean of the `values` that are not NaN, or NaN when there are none. */
export function computeMean(values: readonly number[]): number {
  const measured = values.filter((value) => !Number.isNaN(value));
  return measured.reduce((sum, value) => sum + value, 0) / measured.length;
}

/** Returns the largest finite value of `values`, or 0 when none is positive. */
export function findFinitePeak(values: readonly number[]): number {
  return values.reduce((peak, value) => (Number.isFinite(value) && value > peak ? value : peak), 0);
}
