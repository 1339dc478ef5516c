import type { VoidOutcome } from '@crm/domain/invoices/records';
import { whyNotVoid } from '@crm/domain/invoices/standing';
import { afterVoiding } from '@crm/domain/jobs/milestones';
import type { CompanyContext } from '../context';
import { conflict } from '../http/refusal';
import { billMilestone } from '../jobs/bill-milestones';
import { jobById, saveJob } from '../jobs/rows';
import { loadInvoice, restate } from './rows';

export async function voidInvoice(ctx: CompanyContext, id: string, outcome: VoidOutcome) {
  const before = await loadInvoice(ctx, id);
  const refusal = whyNotVoid(before);
  if (refusal) throw conflict('not_voidable', refusal);

  const invoice = await restate(ctx, id, { voidOutcome: outcome });
  const { milestones } = await jobById(ctx, invoice.jobId);
  const job = await saveJob(ctx, invoice.jobId, { milestones: afterVoiding(milestones, invoice, outcome) });
  // A completed job has no later moment at which to bill.
  if (outcome === 'bill_again' && job.status === 'completed')
    await billMilestone(ctx, job, invoice.milestoneId);
  return invoice;
}
