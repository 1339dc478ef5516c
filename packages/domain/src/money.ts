import Big from 'big.js';

/** An exact decimal written as text, such as "45.00". Amounts never pass through a float. */
export type Decimal = string;

export const currencies = ['USD', 'CAD'] as const;
export type Currency = (typeof currencies)[number];

// Dividing straight to the cent rounds once; dividing to more places first would round twice.
const Cents = Big();
Cents.DP = 2;
Cents.RM = Big.roundHalfUp;

export const ZERO: Decimal = '0.00';

/** Rounds to the cent, half away from zero. */
export function toCents(value: Decimal | Big): Decimal {
  return new Big(value).round(2, Big.roundHalfUp).toFixed(2);
}

export function sum(amounts: readonly Decimal[]): Decimal {
  return toCents(amounts.reduce((total, amount) => total.plus(amount), new Big(0)));
}

export function subtract(amount: Decimal, less: Decimal): Decimal {
  return toCents(new Big(amount).minus(less));
}

export function negate(amount: Decimal): Decimal {
  return subtract(ZERO, amount);
}

export function multiply(qty: Decimal, unitPrice: Decimal): Decimal {
  return toCents(new Big(qty).times(unitPrice));
}

/** round(amount × part ÷ whole), and 0.00 when the whole is zero. */
export function share(amount: Decimal | Big, part: Decimal, whole: Decimal): Decimal {
  return isZero(whole) ? ZERO : toCents(new Cents(amount).times(part).div(whole));
}

export function percentOf(percent: Decimal, amount: Decimal): Decimal {
  return share(amount, percent, '100');
}

export function compare(a: Decimal, b: Decimal): -1 | 0 | 1 {
  return new Big(a).cmp(b);
}

export const isZero = (amount: Decimal): boolean => compare(amount, '0') === 0;
export const isNegative = (amount: Decimal): boolean => compare(amount, '0') < 0;
export const isPositive = (amount: Decimal): boolean => compare(amount, '0') > 0;
export const lesser = (a: Decimal, b: Decimal): Decimal => (compare(a, b) <= 0 ? a : b);
export const greater = (a: Decimal, b: Decimal): Decimal => (compare(a, b) >= 0 ? a : b);

/** A unit price or cost as it is stored and shown: two to four decimals. */
export function toUnitPrice(value: Decimal | Big): Decimal {
  return new Big(value)
    .round(4, Big.roundHalfUp)
    .toFixed(4)
    .replace(/0{1,2}$/, '');
}

/** A quantity or percentage as it is stored and shown: up to four decimals, no trailing zeros. */
export function toQuantity(value: Decimal | Big): Decimal {
  return new Big(value).round(4, Big.roundHalfUp).toFixed();
}

/** (price − cost) ÷ price as a percentage with two decimals; null when there is no price. */
export function marginPercent(price: Decimal, cost: Decimal): Decimal | null {
  return isZero(price) ? null : share(new Big(price).minus(cost), '100', price);
}

/** "$1,234.50". Both currencies use the dollar sign; documents name the currency beside the total. */
export function formatMoney(amount: Decimal): string {
  const [whole = '', fraction = ''] = toUnitPrice(new Big(amount).abs()).split('.');
  return `${isNegative(amount) ? '−' : ''}$${whole.replace(/\B(?=(\d{3})+$)/g, ',')}.${fraction}`;
}

export function formatPercent(percent: Decimal, decimals = 4): string {
  return `${new Big(percent).round(decimals, Big.roundHalfUp).toFixed()}%`;
}

/**
 * Reads a number as a person types it: "45.", ".5", "$1,250.00", or "12,5" from a keypad with a
 * decimal comma. Returns null for anything else. The digits stay text throughout.
 */
export function readTypedDecimal(typed: string): Decimal | null {
  const bare = typed.replace(/[\s$%]/g, '').replace('−', '-');
  const commasGroupThousands = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(bare);
  const plain = commasGroupThousands ? bare.replace(/,/g, '') : bare.replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(plain) ? new Big(plain).toFixed() : null;
}
