import { whyNotWithinTaxes } from '@crm/domain/change-orders/pricing';
import { addUp } from '@crm/domain/invoices/amounts';
import { amountsOf } from '@crm/domain/jobs/milestones';
import { and, eq, ne } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { invoices } from '../invoices/tables';
import type { JobRow } from '../jobs/tables';
import type { ChangeOrderRow } from './tables';

/** Why the change order would give back tax that the contract, as amended so far, does not charge. */
export async function whyNotWithinJobTaxes(ctx: CompanyContext, job: JobRow, order: ChangeOrderRow) {
  const live = await ctx.tx
    .select({ credits: invoices.credits })
    .from(invoices)
    .where(and(eq(invoices.jobId, job.id), ne(invoices.status, 'void')));
  const parts = [...job.milestones.map(amountsOf), ...live.flatMap(({ credits }) => credits), job.surplus];
  return whyNotWithinTaxes(order.taxes, addUp(parts).taxes, job.lastChangeOrderNumber);
}
