// The one place where an option is priced, for the app, server, portal, PDF and invoices.
import Big from 'big.js';
import { compare, marginPercent, multiply, percentOf, share, subtract, sum, toCents, ZERO } from '../money';
import type { Decimal } from '../money';
import type { Discount, EstimateContent, Line, Option, Tax } from './content';

export type PricedLine = Pick<Line, 'qty' | 'unitPrice' | 'taxable' | 'taxNames'>;

export interface PriceableOption {
  lines: readonly PricedLine[];
  addOns: readonly (PricedLine & { id: string })[];
  discount?: Discount | null;
}

export interface TaxCharge extends Tax {
  /** The sum of the lines that bear this tax, before the discount. */
  base: Decimal;
  amount: Decimal;
}

export interface Pricing {
  subtotal: Decimal;
  discount: Decimal;
  /** Subtotal less discount, before tax: a job's contract value. */
  contractValue: Decimal;
  taxes: TaxCharge[];
  tax: Decimal;
  total: Decimal;
}

export const lineAmount = (line: Pick<Line, 'qty' | 'unitPrice'>): Decimal =>
  multiply(line.qty, line.unitPrice);

export const bearsTax = (line: Pick<Line, 'taxable' | 'taxNames'>, tax: Tax): boolean =>
  line.taxable && (line.taxNames?.includes(tax.name) ?? true);

function discountOn(subtotal: Decimal, discount: Discount | null | undefined): Decimal {
  if (!discount) return ZERO;
  return discount.type === 'fixed' ? toCents(discount.value) : percentOf(discount.value, subtotal);
}

export function priceLines(
  lines: readonly PricedLine[],
  taxes: readonly Tax[],
  optionDiscount?: Discount | null,
): Pricing {
  const amounts = lines.map((line) => ({ line, amount: lineAmount(line) }));
  const subtotal = sum(amounts.map(({ amount }) => amount));
  const discount = discountOn(subtotal, optionDiscount);
  const contractValue = subtract(subtotal, discount);
  const charges = taxes.map((tax) => {
    const base = sum(amounts.filter(({ line }) => bearsTax(line, tax)).map(({ amount }) => amount));
    const beforeDiscount = new Big(base).times(tax.ratePercent).times('0.01');
    const amount = share(beforeDiscount, contractValue, subtotal);
    return { name: tax.name, ratePercent: tax.ratePercent, base, amount };
  });
  const tax = sum(charges.map(({ amount }) => amount));
  return { subtotal, discount, contractValue, taxes: charges, tax, total: sum([contractValue, tax]) };
}

export function priceOption(
  option: PriceableOption,
  taxes: readonly Tax[],
  tickedAddOnIds: readonly string[] = [],
): Pricing {
  const ticked = option.addOns.filter(({ id }) => tickedAddOnIds.includes(id));
  return priceLines([...option.lines, ...ticked], taxes, option.discount);
}

export interface Margin {
  /** Null when no line has a known cost, or there is no price. */
  percent: Decimal | null;
  linesWithoutCost: number;
}

/** An option's margin before tax and add-ons. A blank cost is unknown, so its line is left out and counted. */
export function optionMargin(option: Option): Margin {
  const costed = option.lines.flatMap((line) =>
    line.unitCost == null ? [] : [{ price: lineAmount(line), cost: multiply(line.qty, line.unitCost) }],
  );
  const { subtotal, contractValue } = priceOption(option, []);
  const price = share(sum(costed.map((line) => line.price)), contractValue, subtotal);
  return {
    percent: marginPercent(price, sum(costed.map((line) => line.cost))),
    linesWithoutCost: option.lines.length - costed.length,
  };
}

/** An open estimate is worth its recommended option, else its lowest, never the sum. */
export function estimateValue(
  content: Pick<EstimateContent, 'options' | 'taxes' | 'recommendedOptionId'>,
  price: (option: Option, taxes: readonly Tax[]) => Pricing = priceOption,
): Decimal {
  const recommended = content.options.filter(({ id }) => id === content.recommendedOptionId);
  const candidates = recommended.length > 0 ? recommended : content.options;
  return candidates.map((option) => price(option, content.taxes).total).sort(compare)[0] ?? ZERO;
}
