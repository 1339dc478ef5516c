// Geometry only. The amounts that people read never pass through these numbers.

/** The round figure at or above a value, whose half is round too. */
function roundUp(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return ([1, 2, 4, 6, 8].find((step) => step * magnitude >= value) ?? 10) * magnitude;
}

const EMPTY_TOP = 1000;

/** The range of the axis. It reaches below zero when a month's refunds exceed its payments. */
export function chartRange(values: readonly number[]): { top: number; bottom: number } {
  const highest = Math.max(0, ...values);
  const lowest = Math.min(0, ...values);
  return { top: highest > 0 ? roundUp(Math.max(highest, 2)) : EMPTY_TOP, bottom: lowest };
}

/** "$500", "$20k", "$1M". */
export function axisLabel(value: number): string {
  if (value >= 1e6) return `$${value / 1e6}M`;
  return value >= 1e3 ? `$${value / 1e3}k` : `$${value}`;
}
