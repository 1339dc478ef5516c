// Price, cost and margin: any two give the third.
import Big from 'big.js';
import { compare, isPositive, marginPercent, toCents, toQuantity, toUnitPrice } from '../money';
import type { Decimal } from '../money';

export const MARGIN_TOO_HIGH = 'Enter a margin below 100%';
export const isReachableMargin = (margin: Decimal): boolean => compare(margin, '100') < 0;

/** Rounds to the cent, unless the amount it came from is priced finer, like 0.875 a square foot. */
export function roundLike(value: Big, source: Decimal): Decimal {
  const isFine = compare(toCents(source), source) !== 0 || new Big(source).abs().lt(1);
  return isFine ? toUnitPrice(value) : toCents(value);
}

export function priceAtMargin(cost: Decimal, margin: Decimal): Decimal | null {
  if (!isPositive(cost) || !isReachableMargin(margin)) return null;
  return roundLike(new Big(cost).times(100).div(new Big(100).minus(margin)), cost);
}

function costAtMargin(price: Decimal, margin: Decimal): Decimal | null {
  if (!isReachableMargin(margin)) return null;
  return roundLike(new Big(price).times(new Big(100).minus(margin)).div(100), price);
}

export function marginOf({ price, cost }: { price: Decimal | null; cost: Decimal | null }): Decimal | null {
  const margin = price === null || cost === null ? null : marginPercent(price, cost);
  return margin && toQuantity(margin);
}

export type Figure = 'price' | 'cost' | 'margin';
export type Figures = Record<Figure, Decimal | null>;

/**
 * Which figure follows from the others once `typed` changes. A cost that someone entered is a fact, so it
 * is never overwritten; `following` is the figure that was worked out last time.
 */
export function followerOf(typed: Figure, figures: Figures, following: Figure): Figure {
  const costIsOpen = following === 'cost' || figures.cost === null;
  if (typed === 'margin') return costIsOpen && figures.price !== null ? 'cost' : 'price';
  if (figures.margin === null) return 'margin';
  if (typed === 'price') return costIsOpen ? 'cost' : 'margin';
  return following === 'price' || figures.price === null ? 'price' : 'margin';
}

/** The figure's value from the other two. A price that cannot be worked out stays as it is. */
export function workOut(figure: Figure, { price, cost, margin }: Figures): Decimal | null {
  if (figure === 'margin') return marginOf({ price, cost });
  if (figure === 'cost') return price === null || margin === null ? null : costAtMargin(price, margin);
  return (cost === null || margin === null ? null : priceAtMargin(cost, margin)) ?? price;
}
