// Changing many prices at once. The plan is what the user previews, and exactly what is saved.
import Big from 'big.js';
import * as z from 'zod';
import * as f from '../fields';
import { compare, toUnitPrice } from '../money';
import type { Decimal } from '../money';
import { isReachableMargin, MARGIN_TOO_HIGH, priceAtMargin, roundLike } from './margin';
import type { Item, PriceChange } from './records';

export const roundings = ['none', 'ninetyNine', 'dollar', 'five', 'ten'] as const;
export type Rounding = (typeof roundings)[number];

export const repricing = z
  .object({
    method: z.enum(['raise', 'lower', 'margin']),
    percent: f.positiveQuantity,
    rounding: z.enum(roundings),
  })
  .superRefine(({ method, percent }, context) => {
    if (method === 'raise' || isReachableMargin(percent)) return;
    const message = method === 'margin' ? MARGIN_TOO_HIGH : 'Lower prices by less than 100%';
    context.addIssue({ code: 'custom', path: ['percent'], message });
  });
export type Repricing = z.infer<typeof repricing>;

const STEPS = { ninetyNine: 1, dollar: 1, five: 5, ten: 10 };
/** Rounding that would add more than this share is left out: 2.60 a square foot must not become 5.00. */
const MOST_ROUNDING = '0.1';

function roundedUp(price: Decimal, rounding: Rounding): Decimal {
  const exact = new Big(price);
  if (rounding === 'none' || exact.lte(0)) return price;
  const short = rounding === 'ninetyNine' ? '0.01' : '0';
  const rounded = exact
    .plus(short)
    .div(STEPS[rounding])
    .round(0, Big.roundUp)
    .times(STEPS[rounding])
    .minus(short);
  return rounded.minus(exact).gt(exact.times(MOST_ROUNDING)) ? price : toUnitPrice(rounded);
}

function newPrice({ price, cost }: Item, { method, percent, rounding }: Repricing): Decimal | null {
  if (method === 'margin') {
    const target = cost === null ? null : priceAtMargin(cost, percent);
    return target && roundedUp(target, rounding);
  }
  const factor = new Big(100).plus(method === 'raise' ? percent : `-${percent}`).div(100);
  const exact = roundLike(factor.times(price), price);
  const rounded = roundedUp(exact, rounding);
  // Rounding up must not turn a cut into no change, or a rise.
  return method === 'lower' && compare(rounded, price) >= 0 ? exact : rounded;
}

export interface RepricePlan {
  changes: { item: Item; to: Decimal }[];
  /** Left alone because a margin needs a cost. */
  withoutCost: Item[];
  /** Left alone because the new price would not fit. */
  tooLarge: Item[];
}

export function planRepricing(items: readonly Item[], rule: Repricing): RepricePlan {
  const plan: RepricePlan = { changes: [], withoutCost: [], tooLarge: [] };
  for (const item of items) {
    const to = newPrice(item, rule);
    if (to === null) plan.withoutCost.push(item);
    else if (!f.unitPrice.safeParse(to).success) plan.tooLarge.push(item);
    else if (compare(to, item.price) !== 0) plan.changes.push({ item, to });
  }
  return plan;
}

export const changesOf = ({ changes }: RepricePlan): PriceChange[] =>
  changes.map(({ item, to }) => ({ id: item.id, from: item.price, to }));

/** Puts each price back, with its sample mark. */
export const undoOf = ({ changes }: RepricePlan): PriceChange[] =>
  changes.map(({ item, to }) => ({ id: item.id, from: to, to: item.price, samplePrice: item.samplePrice }));
