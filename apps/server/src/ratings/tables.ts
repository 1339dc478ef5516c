import { boolean, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, companyColumns, companyKey, instant } from '../db/columns';
import { jobs } from '../jobs/tables';

export const ratings = pgTable(
  'ratings',
  {
    ...companyColumns(),
    jobId: uuid().notNull(),
    stars: integer().notNull(),
    comment: text(),
    sentToPublic: boolean().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    companyKey(table),
    unique().on(table.companyId, table.jobId),
    belongsTo('ratings_job', table, table.jobId, jobs),
  ],
);
