import type { LeadStage } from '@crm/domain/people/leads';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, instant, syncedColumns, syncedKeys } from '../db/columns';
import { members } from '../team/tables';

export const clients = pgTable(
  'clients',
  {
    ...syncedColumns(),
    name: text().notNull(),
    phone: text(),
    email: text(),
    addresses: text().array().notNull().default([]),
    archived: boolean().notNull().default(false),
    accountingId: text(),
  },
  (table) => [...syncedKeys(table), index().on(table.companyId, table.name, table.id)],
);

export const leads = pgTable(
  'leads',
  {
    ...syncedColumns(),
    clientId: uuid(),
    ownerMemberId: uuid().notNull(),
    name: text().notNull(),
    phone: text(),
    email: text(),
    address: text(),
    source: text(),
    notes: text(),
    stage: text().$type<LeadStage>().notNull().default('new'),
    lostReason: text(),
    nextFollowUpAt: instant(),
    followUpsSent: integer().notNull().default(0),
  },
  (table) => [
    ...syncedKeys(table),
    index().on(table.companyId, table.createdAt, table.id),
    belongsTo('leads_client', table, table.clientId, clients),
    belongsTo('leads_owner', table, table.ownerMemberId, members),
  ],
);
