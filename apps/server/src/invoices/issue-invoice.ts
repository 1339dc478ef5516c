import { isUnpaid } from '@crm/domain/invoices/records';
import { amountsOf, dueDateOf } from '@crm/domain/jobs/milestones';
import type { JobMilestone } from '@crm/domain/jobs/milestones';
import { isPositive } from '@crm/domain/money';
import type { CompanyContext } from '../context';
import { insertRow } from '../db/rows';
import { jobContact } from '../jobs/rows';
import type { JobRow } from '../jobs/tables';
import type { MessageKind } from '../messages/content';
import { nextNumber } from '../team/numbers';
import { pdfOf } from './invoice-pdf';
import { invoiceWording, sendInvoice } from './messages';
import { loadInvoice } from './rows';
import { invoices } from './tables';

/** Makes a milestone's invoice and sends it. One of 0.00 bills nothing. */
export async function issueInvoice(ctx: CompanyContext, job: JobRow, milestone: JobMilestone): Promise<void> {
  const amounts = amountsOf(milestone);
  if (!isPositive(amounts.total)) return;
  const issued = await insertRow(ctx.tx, invoices, {
    ...amounts,
    jobId: job.id,
    clientId: job.clientId,
    milestoneId: milestone.id,
    number: await nextNumber(ctx, 'lastInvoiceNumber'),
    title: milestone.name,
    lines: milestone.lines,
    balance: amounts.total,
    currency: ctx.company.currency,
    issueDate: ctx.today,
    dueDate: dueDateOf(milestone, ctx.today, ctx.company.invoiceTermsDays),
  });
  await sendInvoice(ctx, issued);
}

export const invoiceKind: MessageKind = {
  attachments: async (stages, id) => [await pdfOf(stages, id)],
  async recheck(ctx, { aboutId }) {
    const invoice = await loadInvoice(ctx, aboutId);
    return isUnpaid(invoice.status)
      ? invoiceWording(ctx, invoice, await jobContact(ctx, invoice.jobId))
      : null;
  },
};
