import type { Channel } from '@crm/domain/estimates/records';
import type { Notification, SubjectKind } from '@crm/domain/messages/records';
import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import {
  belongsTo,
  companyColumn,
  companyColumns,
  companyKey,
  instant,
  syncedColumns,
  syncedKeys,
} from '../db/columns';
import { members } from '../team/tables';
import type { MessageContent } from './content';

const about = () => ({ aboutKind: text().$type<SubjectKind>().notNull(), aboutId: uuid().notNull() });

/** The log of emails and texts, and the queue that delivers them. */
export const notifications = pgTable(
  'notifications',
  {
    ...companyColumns(),
    ...about(),
    channel: text().$type<Channel>().notNull(),
    to: text().notNull(),
    template: text().notNull(),
    content: jsonb().$type<MessageContent>().notNull(),
    /** The member whose work caused it. Sales sees only their own. */
    memberId: uuid(),
    /** Set on automatic messages to clients. Each step of a subject is queued once. */
    step: text(),
    status: text().$type<Notification['status']>().notNull(),
    reason: text(),
    attempts: integer().notNull().default(0),
    dueAt: instant().notNull(),
    sentAt: instant(),
  },
  (table) => [
    companyKey(table),
    unique().on(table.companyId, table.aboutId, table.step),
    index().on(table.companyId, table.createdAt, table.id),
    index()
      .on(table.dueAt)
      .where(sql`status = 'queued'`),
  ],
);

export const notices = pgTable(
  'notices',
  {
    ...syncedColumns(),
    ...about(),
    memberId: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    readAt: instant(),
  },
  (table) => [
    ...syncedKeys(table),
    index().on(table.companyId, table.memberId, table.createdAt),
    belongsTo('notices_member', table, table.memberId, members),
  ],
);

/** Addresses that asked for no more automatic messages. */
export const optOuts = pgTable(
  'opt_outs',
  { companyId: companyColumn(), address: text().notNull() },
  (table) => [primaryKey({ columns: [table.companyId, table.address] })],
);
