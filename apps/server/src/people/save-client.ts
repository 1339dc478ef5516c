import { clientForm } from '@crm/domain/people/clients';
import type { ClientInput } from '@crm/domain/people/clients';
import type { StaffContext } from '../context';
import { insertRow, updateRow } from '../db/rows';
import { parseInput } from '../http/refusal';
import { assertNotDeleted } from '../sync/deleted';
import { findForPut } from '../sync/source';
import { clientSource } from './sources';
import { clients } from './tables';

export async function saveClient(ctx: StaffContext, id: string, input: ClientInput) {
  const before = await findForPut(ctx, clientSource, id);
  if (!before) await assertNotDeleted(ctx, clientSource, id);
  const { name } = parseInput(clientForm.pick({ name: true }), { name: '', ...before, ...input });
  return before
    ? updateRow(ctx.tx, clients, id, { ...input, name })
    : insertRow(ctx.tx, clients, { ...input, name, id });
}
