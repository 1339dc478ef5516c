import type { Tax } from '../estimates/content';
import { priceLines } from '../estimates/pricing';
import type { PricedLine } from '../estimates/pricing';
import type { TaxShare } from '../estimates/schedule';
import { addUp } from '../invoices/amounts';
import type { Amounts } from '../invoices/amounts';
import { formatMoney, isNegative, isZero, multiply, negate, percentOf, sum, ZERO } from '../money';
import type { Decimal } from '../money';
import type { ChangeOrderContent } from './records';

/** A change order's lines, taxed at the contract's rates. */
export function priceChange(lines: readonly PricedLine[], taxes: readonly Tax[]): Amounts {
  const pricing = priceLines(lines, taxes);
  if (!isZero(pricing.subtotal)) return addUp([pricing]);
  // An even swap of an untaxed line for a taxed one still changes the tax.
  const charges = pricing.taxes.map((tax) => ({ ...tax, amount: percentOf(tax.ratePercent, tax.base) }));
  return addUp([{ taxes: charges, total: sum(charges.map(({ amount }) => amount)) }]);
}

export function whyNotWithinContract(amount: Decimal, contractValue: Decimal): string | null {
  if (!isNegative(sum([contractValue, amount]))) return null;
  return `This takes off more than the contract’s value of ${formatMoney(contractValue)}.`;
}

/** Each change order rounds its tax once, so `changeCount` of them may pass the contract's by as many cents. */
export function whyNotWithinTaxes(
  change: readonly TaxShare[],
  contract: readonly TaxShare[],
  changeCount: number,
): string | null {
  const rounding = multiply(String(changeCount), '0.01');
  for (const { name, amount } of change) {
    const charged = contract.find((tax) => tax.name === name)?.amount ?? ZERO;
    if (isNegative(amount) && isNegative(sum([charged, amount, rounding]))) {
      return `This takes off ${formatMoney(negate(amount))} of ${name}, but the contract charges ${formatMoney(charged)}.`;
    }
  }
  return null;
}

export function whyNotSendable(
  { description, lines }: Pick<ChangeOrderContent, 'description' | 'lines'>,
  contractValue: Decimal,
): { field: 'description' | 'lines'; message: string } | null {
  if (description.trim() === '') return { field: 'description', message: 'Describe the change.' };
  if (lines.some(({ name }) => name === '')) return { field: 'lines', message: 'Give every line a name.' };
  const message = whyNotWithinContract(priceChange(lines, []).subtotal, contractValue);
  return message ? { field: 'lines', message } : null;
}
