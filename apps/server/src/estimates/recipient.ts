import { eq } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import type { Contact } from '../messages/queue';
import { clients, leads } from '../people/tables';
import type { EstimateRow } from './tables';

export interface Recipient extends Contact {
  name: string;
  address: string | null;
  /** Null while they are only a lead. */
  clientId: string | null;
}

/** Whom an estimate is for. A lead's details come first, since they describe this piece of work. */
export async function recipientOf(
  ctx: CompanyContext,
  estimate: Pick<EstimateRow, 'leadId' | 'clientId'>,
): Promise<Recipient> {
  const [lead] = estimate.leadId
    ? await ctx.tx.select().from(leads).where(eq(leads.id, estimate.leadId))
    : [];
  const clientId = estimate.clientId ?? lead?.clientId ?? null;
  const [client] = clientId ? await ctx.tx.select().from(clients).where(eq(clients.id, clientId)) : [];
  return {
    clientId,
    name: lead?.name ?? client?.name ?? '',
    email: lead?.email ?? client?.email ?? null,
    phone: lead?.phone ?? client?.phone ?? null,
    address: lead?.address ?? client?.addresses[0] ?? null,
  };
}
