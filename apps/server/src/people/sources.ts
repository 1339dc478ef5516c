import { eq } from 'drizzle-orm';
import { isClientOfTheirJobs } from '../jobs/access';
import { defineSource, within } from '../sync/source';
import { clients, leads } from './tables';

export const leadSource = defineSource('leads', {
  noun: 'lead',
  table: leads,
  visible: (ctx) => within(ctx, 'leads', eq(leads.ownerMemberId, ctx.member.id)),
  present: (_ctx, rows) => rows,
});

export const clientSource = defineSource('clients', {
  noun: 'client',
  table: clients,
  visible: (ctx) => within(ctx, 'clients.read', isClientOfTheirJobs(ctx, clients.id)),
  present: (_ctx, rows) => rows,
});
