// Sums of money that keep each tax apart, so that a job's bills add up to its contract tax by tax.
import * as z from 'zod';
import { taxShare } from '../estimates/content';
import type { TaxShare } from '../estimates/schedule';
import * as f from '../fields';
import { share, subtract, sum, ZERO } from '../money';
import type { Decimal } from '../money';

const amounts = z.object({
  subtotal: f.out.text,
  taxes: z.array(taxShare),
  tax: f.out.text,
  total: f.out.text,
});
export type Amounts = z.infer<typeof amounts>;

/** A line of an invoice, or a credit against one: a milestone, or the part of a change order that fell to it. */
export const billLine = amounts.extend({ name: f.out.text, changeOrderId: f.out.maybeText });
export type BillLine = z.infer<typeof billLine>;

function amountsFrom(total: Decimal, taxes: TaxShare[]): Amounts {
  const tax = sum(taxes.map(({ amount }) => amount));
  return { subtotal: subtract(total, tax), taxes, tax, total };
}

export function addUp(parts: readonly Pick<Amounts, 'total' | 'taxes'>[]): Amounts {
  const byName = new Map<string, TaxShare>();
  for (const { name, ratePercent, amount } of parts.flatMap(({ taxes }) => taxes)) {
    byName.set(name, { name, ratePercent, amount: sum([byName.get(name)?.amount ?? ZERO, amount]) });
  }
  return amountsFrom(sum(parts.map(({ total }) => total)), [...byName.values()]);
}

/** The stretch of `whole` between two running totals. Stretches that cover it add up to it exactly. */
export function stretchOf(whole: Amounts, from: Decimal, to: Decimal): Amounts {
  const taxes = whole.taxes.map((tax) => ({
    ...tax,
    amount: subtract(share(tax.amount, to, whole.total), share(tax.amount, from, whole.total)),
  }));
  return amountsFrom(subtract(to, from), taxes);
}
