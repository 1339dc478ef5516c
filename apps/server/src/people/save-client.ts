import { clientForm } from '@crm/domain/people/clients';
import type { ClientInput } from '@crm/domain/people/clients';
import { eq } from 'drizzle-orm';
import type { StaffContext } from '../context';
import { onlyRow } from '../db/database';
import { parseInput } from '../http/refusal';
import { findForPut } from '../sync/source';
import { clientSource } from './sources';
import { clients } from './tables';

export async function saveClient(ctx: StaffContext, id: string, input: ClientInput) {
  const before = await findForPut(ctx, clientSource, id);
  const { name } = parseInput(clientForm.pick({ name: true }), { name: '', ...before, ...input });
  const saved = before
    ? await ctx.tx
        .update(clients)
        .set({ ...input, name })
        .where(eq(clients.id, id))
        .returning()
    : await ctx.tx
        .insert(clients)
        .values({ ...input, name, id })
        .returning();
  return onlyRow(saved);
}
