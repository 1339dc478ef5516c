import { eq, sql } from 'drizzle-orm';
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
  visible: (ctx) => within(ctx, 'clients.read', sql`false`),
  present: (_ctx, rows) => rows,
});
