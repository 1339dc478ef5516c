import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { belongsTo, companyColumns, companyKey } from '../db/columns';
import { members } from '../team/tables';

/** A row's id is the media key. What a key shows never changes, so a signed contract's photos cannot. */
export const media = pgTable(
  'media',
  {
    ...companyColumns(),
    /** The name of its files in the media store. */
    fileId: uuid().notNull(),
    mime: text().$type<'image/jpeg' | 'application/pdf'>().notNull(),
    width: integer(),
    height: integer(),
    uploadedBy: uuid().notNull(),
    /** A PDF that this product drew. */
    priced: boolean().notNull().default(false),
    /** Set once a job's photo or document, or an expense, takes the file. From then on that record alone decides who sees it. */
    filedAs: text().$type<'job' | 'receipt'>(),
  },
  (table) => [companyKey(table), belongsTo('media_uploader', table, table.uploadedBy, members)],
);
