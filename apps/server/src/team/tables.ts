import type { CompanySettings } from '@crm/domain/company/records';
import type { Currency } from '@crm/domain/money';
import type { Role } from '@crm/domain/permissions';
import { bigint, boolean, integer, jsonb, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import {
  companyColumns,
  companyKey,
  instant,
  revisionColumn,
  syncedColumns,
  syncedKeys,
  timestamps,
} from '../db/columns';

export const companies = pgTable('companies', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  trade: text().notNull(),
  currency: text().$type<Currency>().notNull(),
  timezone: text().notNull(),
  /** Only what differs from the defaults. */
  settings: jsonb().$type<Partial<CompanySettings>>().notNull().default({}),
  rev: revisionColumn(),
  ...timestamps(),
});

export const counters = pgTable('counters', {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id),
  rev: bigint({ mode: 'number' }).notNull().default(1),
  lastEstimateNumber: integer().notNull().default(1000),
  lastInvoiceNumber: integer().notNull().default(1000),
});

export const members = pgTable(
  'members',
  {
    ...syncedColumns(),
    userId: uuid()
      .notNull()
      .unique()
      .references(() => users.id),
    name: text().notNull(),
    email: text().notNull(),
    phone: text(),
    role: text().$type<Role>().notNull(),
    hourlyCost: numeric(),
    active: boolean().notNull().default(true),
    /** Rises when what the member may see changes, which makes their devices copy everything afresh. */
    epoch: integer().notNull().default(0),
  },
  syncedKeys,
);

export const invites = pgTable(
  'invites',
  {
    ...companyColumns(),
    email: text().notNull(),
    role: text().$type<Role>().notNull(),
    tokenHash: text().notNull().unique(),
    expiresAt: instant().notNull(),
  },
  (table) => [companyKey(table)],
);
