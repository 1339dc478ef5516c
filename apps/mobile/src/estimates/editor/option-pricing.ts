import type { Line, Option, Tax } from '@crm/domain/estimates/content';
import { lineAmount, priceLines } from '@crm/domain/estimates/pricing';
import type { PricedLine, Pricing } from '@crm/domain/estimates/pricing';
import Big from 'big.js';

const amounts = new WeakMap<Line, Big>();

/** Lines that are taxed alike, as one line. An edit replaces only the lines it changes, so the rest keep their amounts. */
function merged(lines: readonly Line[]): PricedLine[] {
  const groups = new Map<string, { like: Line; total: Big }>();
  for (const line of lines) {
    const amount = amounts.get(line) ?? new Big(lineAmount(line));
    amounts.set(line, amount);
    const key = line.taxNames ? JSON.stringify([line.taxable, line.taxNames]) : String(line.taxable);
    groups.set(key, { like: line, total: amount.plus(groups.get(key)?.total ?? 0) });
  }
  return [...groups.values()].map(({ like, total }) => ({ ...like, qty: '1', unitPrice: total.toFixed() }));
}

const priced = new WeakMap<Option, { taxes: readonly Tax[]; pricing: Pricing }>();

/** What `priceOption` gives without add-ons, fast enough to follow every tap on a long estimate. */
export function pricingOf(option: Option, taxes: readonly Tax[]): Pricing {
  const known = priced.get(option);
  if (known?.taxes === taxes) return known.pricing;
  const pricing = priceLines(merged(option.lines), taxes, option.discount);
  priced.set(option, { taxes, pricing });
  return pricing;
}
