import { amend } from '@crm/domain/change-orders/apply';
import { whyNotWithinContract } from '@crm/domain/change-orders/pricing';
import { changeOrderName } from '@crm/domain/change-orders/records';
import type { ChangeOrderDecision } from '@crm/domain/change-orders/records';
import { CARD_IN_PROGRESS, hasPendingPayment } from '@crm/domain/invoices/standing';
import { formatMoney } from '@crm/domain/money';
import { and, eq, ne } from 'drizzle-orm';
import type { CompanyContext, PortalContext } from '../context';
import { conflict } from '../http/refusal';
import { loadInvoices, restate } from '../invoices/rows';
import { invoices } from '../invoices/tables';
import { assertNotCancelled, billMilestones } from '../jobs/bill-milestones';
import { jobOfLink, saveJob } from '../jobs/rows';
import type { JobRow } from '../jobs/tables';
import { notifyStaff } from '../messages/notify-staff';
import { countEarlierRefunds } from '../payments/count-earlier-refunds';
import { saveChangeOrder } from './rows';
import { assertUndecided } from './send';
import { changeOrders } from './tables';
import type { ChangeOrderRow } from './tables';
import { whyNotWithinJobTaxes } from './within-contract';

async function amendContract(ctx: CompanyContext, job: JobRow, order: ChangeOrderRow): Promise<void> {
  assertNotCancelled(job);
  const tooLarge =
    whyNotWithinContract(order.amount, job.contractValue) ?? (await whyNotWithinJobTaxes(ctx, job, order));
  if (tooLarge) throw conflict('exceeds_contract', `${tooLarge} Please contact ${ctx.company.name}.`);

  const issued = await loadInvoices(ctx, eq(invoices.jobId, job.id));
  const { contract, credits } = amend(job, order, issued);
  for (const { invoice, credit } of credits) {
    if (hasPendingPayment(invoice)) throw conflict('card_in_progress', CARD_IN_PROGRESS);
    await restate(ctx, invoice.id, { credits: [...invoice.credits, credit] });
  }
  const owedToClient = await countEarlierRefunds(ctx, issued, contract.owedToClient);
  const amended = await saveJob(ctx, job.id, { ...contract, owedToClient });
  await billMilestones(ctx, amended, ({ id }) => id === order.id);
}

export async function decideChangeOrder(
  ctx: PortalContext,
  id: string,
  { decision, sentAt, reason }: ChangeOrderDecision,
  ip: string,
): Promise<void> {
  const job = await jobOfLink(ctx);
  const [order] = await ctx.tx
    .select()
    .from(changeOrders)
    .where(and(eq(changeOrders.id, id), eq(changeOrders.jobId, job.id), ne(changeOrders.status, 'draft')));
  if (!order || (sentAt !== undefined && sentAt !== order.sentAt)) {
    throw conflict('stale', 'This change order was changed or taken back. Reload the page.');
  }
  if (order.status === decision) return;
  assertUndecided(order);

  if (decision === 'approved') await amendContract(ctx, job, order);
  const declineReason = decision === 'declined' ? reason : null;
  await saveChangeOrder(ctx, id, {
    status: decision,
    decidedAt: ctx.now.toISOString(),
    decidedFromIp: ip,
    declineReason,
  });
  await notifyStaff(ctx, [order.authorId], {
    template: `change_order_${decision}`,
    about: { kind: 'change_order', id },
    title: `${changeOrderName(order)} was ${decision}`,
    body: `The client ${decision} ${formatMoney(order.total)} on “${job.title}”. ${declineReason ?? ''}`.trim(),
  });
}
