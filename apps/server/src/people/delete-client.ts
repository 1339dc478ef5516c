import { DrizzleQueryError, eq } from 'drizzle-orm';
import type { StaffContext } from '../context';
import { conflict } from '../http/refusal';
import { getRow, removeRows } from '../sync/source';
import { clientSource } from './sources';
import { leads } from './tables';

const FOREIGN_KEY_VIOLATION = '23503';

export async function deleteClient(ctx: StaffContext, id: string): Promise<void> {
  await getRow(ctx, clientSource, id);
  await ctx.tx.update(leads).set({ clientId: null }).where(eq(leads.clientId, id));
  await removeRows(ctx, clientSource, [id]).catch((error: unknown) => {
    const { code } = (error instanceof DrizzleQueryError ? error.cause : {}) as { code?: string };
    if (code !== FOREIGN_KEY_VIOLATION) throw error;
    throw conflict(
      'client_in_use',
      'This client has estimates, jobs or invoices. Archive the client instead.',
    );
  });
}
