// Splits a priced choice into the bills of its payment schedule.
import Big from 'big.js';
import type * as z from 'zod';
import { percentOf, share, subtract, sum, toCents, toQuantity, ZERO } from '../money';
import type { Decimal } from '../money';
import type { Milestone, taxShare } from './content';
import type { Pricing } from './pricing';

export type TaxShare = z.infer<typeof taxShare>;

export interface MilestoneBill {
  milestoneId: string;
  name: string;
  trigger: Milestone['trigger'];
  subtotal: Decimal;
  taxes: TaxShare[];
  tax: Decimal;
  total: Decimal;
}

/** What an empty schedule means. */
const ALL_ON_COMPLETION: Milestone = {
  id: '00000000-0000-4000-8000-000000000100',
  name: 'Payment in full',
  type: 'remainder',
  trigger: 'on_complete',
};

export function milestoneAmount({ type, value }: Milestone, total: Decimal): Decimal {
  return type === 'percent' ? percentOf(value ?? ZERO, total) : toCents(value ?? ZERO);
}

/** The bills sum to the contract exactly, in total and tax by tax. */
export function billSchedule(
  schedule: readonly Milestone[],
  pricing: Pick<Pricing, 'total'> & { taxes: readonly TaxShare[] },
): MilestoneBill[] {
  const milestones = schedule.length > 0 ? schedule : [ALL_ON_COMPLETION];
  const taxThrough = (tax: TaxShare, billed: Decimal) => share(tax.amount, billed, pricing.total);
  let billed = ZERO;

  return milestones.map((milestone, index) => {
    const isLast = index === milestones.length - 1;
    const before = billed;
    const total = isLast ? subtract(pricing.total, before) : milestoneAmount(milestone, pricing.total);
    billed = sum([before, total]);
    const taxes = pricing.taxes.map((tax) => ({
      name: tax.name,
      ratePercent: tax.ratePercent,
      amount: subtract(isLast ? tax.amount : taxThrough(tax, billed), taxThrough(tax, before)),
    }));
    const tax = sum(taxes.map(({ amount }) => amount));
    const { id: milestoneId, name, trigger } = milestone;
    return { milestoneId, name, trigger, subtotal: subtract(total, tax), taxes, tax, total };
  });
}

export function dueOnSigning(bills: readonly MilestoneBill[]): Decimal {
  return sum(bills.filter(({ trigger }) => trigger === 'on_sign').map(({ total }) => total));
}

/** Equal percentages that sum to exactly 100; the last takes what rounding leaves. */
export function splitEqually(schedule: readonly Milestone[]): Milestone[] {
  if (schedule.length === 0) return [];
  const each = new Big(100).div(schedule.length).round(4, Big.roundDown);
  const last = new Big(100).minus(each.times(schedule.length - 1));
  return schedule.map((milestone, index) => ({
    ...milestone,
    type: 'percent',
    value: toQuantity(index === schedule.length - 1 ? last : each),
  }));
}
