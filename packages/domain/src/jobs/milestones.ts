// What a job bills: the schedule frozen at signing, with the change orders that have joined it since.
import * as z from 'zod';
import { addDays } from '../calendar';
import type { Day } from '../calendar';
import { milestoneTriggers } from '../estimates/content';
import type { MilestoneBill } from '../estimates/schedule';
import * as f from '../fields';
import { addUp, billLine } from '../invoices/amounts';
import type { Amounts } from '../invoices/amounts';
import type { Invoice, VoidOutcome } from '../invoices/records';
import { sum, type Decimal } from '../money';

export const jobMilestone = z.object({
  id: f.out.text,
  name: f.out.text,
  /** "change_order" is an approved change order that came too late to join the final milestone. */
  trigger: z.enum([...milestoneTriggers, 'change_order']),
  lines: z.array(billLine),
  /** A milestone of 0.00 becomes "billed" without an invoice. */
  state: z.enum(['unbilled', 'billed', 'written_off']),
});
export type JobMilestone = z.infer<typeof jobMilestone>;

export const isUnbilled = ({ state }: JobMilestone): boolean => state === 'unbilled';

export const amountsOf = ({ lines }: JobMilestone): Amounts => addUp(lines);

/** What completing the job would invoice. */
export const unbilledTotal = (milestones: readonly JobMilestone[]): Decimal =>
  sum(milestones.filter(isUnbilled).map((milestone) => amountsOf(milestone).total));

export function freezeMilestones(bills: readonly MilestoneBill[]): JobMilestone[] {
  return bills.map(({ milestoneId, name: typedName, trigger, ...amounts }, index) => {
    const name = typedName || `Payment ${index + 1}`;
    return {
      id: milestoneId,
      name,
      trigger,
      lines: [{ name, changeOrderId: null, ...amounts }],
      state: 'unbilled',
    };
  });
}

/** A deposit is due at once, and everything else after the company's terms. */
export const dueDateOf = ({ trigger }: JobMilestone, today: Day, termsDays: number): Day =>
  trigger === 'on_sign' ? today : addDays(today, termsDays);

/** The invoice's credits move onto its milestone, so that they are neither billed again nor written off. */
export function afterVoiding(
  milestones: readonly JobMilestone[],
  invoice: Pick<Invoice, 'milestoneId' | 'credits'>,
  outcome: VoidOutcome,
): JobMilestone[] {
  const state = outcome === 'bill_again' ? 'unbilled' : 'written_off';
  return milestones.map((milestone) =>
    milestone.id === invoice.milestoneId
      ? { ...milestone, state, lines: [...milestone.lines, ...invoice.credits] }
      : milestone,
  );
}
