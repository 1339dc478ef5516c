import type { memberInput } from '@crm/domain/people/members';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import { sessions } from '../accounts/tables';
import { demand } from '../context';
import type { StaffContext } from '../context';
import { updateRow } from '../db/rows';
import { conflict } from '../http/refusal';
import { getRow } from '../sync/source';
import { endOpenEntry, fillUnknownCosts } from '../time/member-changes';
import { releaseMember } from '../visits/follow-changes';
import { accessChanged, ownerIds } from './members';
import { memberSource } from './sources';
import { members } from './tables';

export async function updateMember(ctx: StaffContext, id: string, input: z.output<typeof memberInput>) {
  const before = await getRow(ctx, memberSource, id);
  const { role = before.role, active = before.active } = input;
  const changesAccess = role !== before.role || active !== before.active;
  if (changesAccess) demand(ctx, 'team.manage');

  const member = await updateRow(ctx.tx, members, id, { ...input, role });
  if (before.hourlyCost === null && member.hourlyCost) await fillUnknownCosts(ctx, id, member.hourlyCost);
  if (changesAccess) {
    if ((await ownerIds(ctx)).length === 0) {
      throw conflict('last_owner', 'A company needs an owner. Make someone else an owner first.');
    }
    await accessChanged(ctx, [id]);
    if (!active) {
      await ctx.tx.delete(sessions).where(eq(sessions.userId, member.userId));
      await endOpenEntry(ctx, id);
      await releaseMember(ctx, id);
    }
  }
  return member;
}
