import type { Parties, StoredDrawing } from '@crm/domain/estimates/client-document';
import type { EstimateContent } from '@crm/domain/estimates/content';
import type { Estimate, EstimateEvent, EstimateStatus, Totals } from '@crm/domain/estimates/records';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  json,
  numeric,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { belongsTo, companyColumns, companyKey, instant, syncedColumns, syncedKeys } from '../db/columns';
import { clients, leads } from '../people/tables';
import { members } from '../team/tables';

export const estimates = pgTable(
  'estimates',
  {
    ...syncedColumns(),
    leadId: uuid(),
    clientId: uuid(),
    authorId: uuid().notNull(),
    number: integer().notNull(),
    version: integer().notNull(),
    /** May still read "sent" or "viewed" after `validThrough`, until the scheduler runs: see status.ts. */
    status: text().$type<EstimateStatus>().notNull().default('draft'),

    /** What staff last saved. The client sees the last revision instead. */
    content: json().$type<EstimateContent>().notNull(),
    // These five follow from the content, so that a list or a read prices nothing.
    title: text().notNull(),
    expiresAt: date(),
    total: numeric().notNull(),
    optionTotals: json().$type<Totals[]>().notNull(),
    mediaKeys: text().array().notNull(),

    /** The last revision sent, or 0. */
    revision: integer().notNull().default(0),
    hasUnsentChanges: boolean().notNull().default(false),
    /** The expiry date that the client has. */
    validThrough: date(),
    senderId: uuid(),
    /** When the last revision was first sent. */
    sentAt: instant(),
    viewedAt: instant(),
    signedAt: instant(),
    /** No foreign key: the job has one to this row. */
    jobId: uuid(),
    chosenOptionId: uuid(),
    chosenAddOnIds: json().$type<string[]>().notNull().default([]),
    signature: json().$type<Estimate['signature']>(),
    timeline: json().$type<EstimateEvent[]>().notNull().default([]),
  },
  (table) => [
    ...syncedKeys(table),
    unique().on(table.companyId, table.number),
    index().on(table.companyId, table.createdAt, table.id),
    index().on(table.companyId, table.leadId),
    index().on(table.companyId, table.clientId),
    // With the total, so that the dashboard's sum reads only the index.
    index()
      .on(table.companyId, table.validThrough, table.total)
      .where(sql`status in ('sent', 'viewed')`),
    belongsTo('estimates_lead', table, table.leadId, leads),
    belongsTo('estimates_client', table, table.clientId, clients),
    belongsTo('estimates_author', table, table.authorId, members),
  ],
);

export type EstimateRow = typeof estimates.$inferSelect;

/** What was sent. A row never changes. */
export const revisions = pgTable(
  'estimate_revisions',
  {
    ...companyColumns(),
    estimateId: uuid().notNull(),
    revision: integer().notNull(),
    /** JSON kept as text, so that it is byte for byte what `sha256` was taken of. */
    content: text().notNull(),
    sha256: text().notNull(),
  },
  (table) => [
    companyKey(table),
    unique('estimate_revisions_once').on(table.companyId, table.estimateId, table.revision),
    belongsTo('estimate_revisions_estimate', table, table.estimateId, estimates),
  ],
);

/** The evidence of a signing. The choice, name and time are on the estimate. */
export const signatures = pgTable(
  'signatures',
  {
    ...companyColumns(),
    estimateId: uuid().notNull(),
    /** Both as they stood at signing. */
    parties: json().$type<Parties>().notNull(),
    drawing: json().$type<StoredDrawing>(),
    consent: text(),
    ipAddress: text().notNull(),
    browser: text(),
    /** The name of the member who took or recorded it. */
    recordedBy: text(),
  },
  (table) => [
    companyKey(table),
    unique().on(table.companyId, table.estimateId),
    belongsTo('signatures_estimate', table, table.estimateId, estimates),
  ],
);

export const templates = pgTable(
  'templates',
  {
    ...syncedColumns(),
    name: text().notNull(),
    content: json().$type<EstimateContent>().notNull(),
    mediaKeys: text().array().notNull(),
  },
  syncedKeys,
);
