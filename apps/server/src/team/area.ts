import { endpoints } from '@crm/contract/areas/team';
import { eq, gt } from 'drizzle-orm';
import { defineArea } from '../area';
import { notFound } from '../http/refusal';
import { listPage } from '../sync/list-page';
import { createInvite } from './create-invite';
import { companySource, memberSource } from './sources';
import { invites, members } from './tables';
import { updateCompany } from './update-company';
import { updateMember } from './update-member';

export const area = defineArea(endpoints, {
  sources: [companySource, memberSource],
  handlers: {
    getCompany: (ctx) => ctx.company,
    updateCompany: (ctx, { body }) => updateCompany(ctx, body),
    listMembers: (ctx, { query }) => listPage(ctx, memberSource, query, { order: { by: members.name } }),
    updateMember: (ctx, { params, body }) => updateMember(ctx, params.id, body),
    createInvite: (ctx, { body }) => createInvite(ctx, body),
    listInvites: async ({ tx, now }) => ({
      items: await tx
        .select()
        .from(invites)
        .where(gt(invites.expiresAt, now.toISOString()))
        .orderBy(invites.email),
    }),
    async deleteInvite({ tx }, { params }) {
      const deleted = await tx.delete(invites).where(eq(invites.id, params.id)).returning();
      if (deleted.length === 0) throw notFound('invitation');
      return { ok: true };
    },
  },
});
