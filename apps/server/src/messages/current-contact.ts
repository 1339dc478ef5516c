import type { SubjectKind } from '@crm/domain/messages/records';
import { eq } from 'drizzle-orm';
import { changeOrders } from '../change-orders/tables';
import type { CompanyContext } from '../context';
import { recipientOf } from '../estimates/recipient';
import { loadEstimate } from '../estimates/rows';
import { invoices } from '../invoices/tables';
import { jobContact } from '../jobs/rows';
import { visits } from '../visits/tables';
import type { Contact } from './queue';

async function jobIdIn(ctx: CompanyContext, table: typeof invoices | typeof changeOrders, id: string) {
  const [row] = await ctx.tx.select({ jobId: table.jobId }).from(table).where(eq(table.id, id));
  return row?.jobId;
}

/** How to reach the client whom a record concerns, as of now. Null when the record is gone. */
export async function currentContact(
  ctx: CompanyContext,
  { aboutKind, aboutId }: { aboutKind: SubjectKind; aboutId: string },
): Promise<Contact | null> {
  const clientOf = async (jobId?: string | null) => (jobId ? (await jobContact(ctx, jobId)).client : null);
  switch (aboutKind) {
    case 'estimate':
      return recipientOf(ctx, await loadEstimate(ctx, aboutId));
    case 'job':
      return clientOf(aboutId);
    case 'invoice':
      return clientOf(await jobIdIn(ctx, invoices, aboutId));
    case 'change_order':
      return clientOf(await jobIdIn(ctx, changeOrders, aboutId));
    case 'visit': {
      const [visit] = await ctx.tx.select().from(visits).where(eq(visits.id, aboutId));
      if (!visit) return null;
      return visit.jobId ? clientOf(visit.jobId) : recipientOf(ctx, { leadId: visit.leadId, clientId: null });
    }
    default:
      return null;
  }
}
