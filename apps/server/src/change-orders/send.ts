import { whyNotSendable } from '@crm/domain/change-orders/pricing';
import { changeOrderName, describeDays } from '@crm/domain/change-orders/records';
import { formatMoney } from '@crm/domain/money';
import { eq } from 'drizzle-orm';
import type { CompanyContext, StaffContext } from '../context';
import { conflict, invalid } from '../http/refusal';
import { assertNotCancelled } from '../jobs/bill-milestones';
import { jobContact } from '../jobs/rows';
import type { JobContact } from '../jobs/rows';
import type { MessageContent, MessageKind } from '../messages/content';
import { messageClient } from '../messages/queue';
import { saveChangeOrder } from './rows';
import { changeOrders } from './tables';
import type { ChangeOrderRow } from './tables';
import { whyNotWithinJobTaxes } from './within-contract';

export const CHANGE_ORDER_MESSAGE = 'change_order';

function wording({ company }: CompanyContext, order: ChangeOrderRow, contact: JobContact): MessageContent {
  const short = `Please approve or decline a change to “${contact.job.title}”.`;
  return {
    subject: `${changeOrderName(order)} from ${company.name}`,
    paragraphs: [`Hello ${contact.client.name},`, short, order.description],
    facts: [
      ['Change in price, with tax', `${formatMoney(order.total)} ${company.currency}`],
      ['Timing', describeDays(order.daysAdded) ?? 'No change'],
    ],
    short,
    action: contact.action('Review the change', 'changes'),
  };
}

export function assertUndecided({ status }: ChangeOrderRow): void {
  if (status === 'approved' || status === 'declined') {
    throw conflict('already_decided', `This change order is already ${status}.`);
  }
}

export async function sendChangeOrder(ctx: StaffContext, before: ChangeOrderRow): Promise<ChangeOrderRow> {
  assertUndecided(before);
  const contact = await jobContact(ctx, before.jobId);
  assertNotCancelled(contact.job);
  const problem = whyNotSendable(before, contact.job.contractValue);
  if (problem) throw invalid(problem.message, problem.field);
  const untaxed = await whyNotWithinJobTaxes(ctx, contact.job, before);
  if (untaxed) throw invalid(`${untaxed} Turn tax off on the lines that did not bear it.`, 'lines');

  const sentAt = before.sentAt ?? ctx.now.toISOString();
  const order = await saveChangeOrder(ctx, before.id, { status: 'sent', sentAt });
  await messageClient(ctx, contact.client, {
    template: CHANGE_ORDER_MESSAGE,
    about: { kind: 'change_order', id: order.id },
    memberId: ctx.member.id,
    content: wording(ctx, order, contact),
  });
  return order;
}

export function withdrawChangeOrder(ctx: StaffContext, order: ChangeOrderRow): Promise<ChangeOrderRow> {
  assertUndecided(order);
  return saveChangeOrder(ctx, order.id, { status: 'draft', sentAt: null });
}

export const changeOrderKind: MessageKind = {
  async recheck(ctx, { aboutId }) {
    const [order] = await ctx.tx.select().from(changeOrders).where(eq(changeOrders.id, aboutId));
    return order?.status === 'sent' ? wording(ctx, order, await jobContact(ctx, order.jobId)) : null;
  },
};
