import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { companyColumns, companyKey } from '../db/columns';

/** An estimate's link, which carries over to its job. Revoking it replaces the token. */
export const portalLinks = pgTable(
  'portal_links',
  { ...companyColumns(), estimateId: uuid().notNull(), token: text().notNull().unique() },
  (table) => [companyKey(table), unique().on(table.companyId, table.estimateId)],
);
