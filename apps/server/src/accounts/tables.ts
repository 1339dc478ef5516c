import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, timestamps } from '../db/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  resetTokenHash: text().unique(),
  resetExpiresAt: instant(),
  ...timestamps(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null until the user has a company. */
    companyId: uuid(),
    refreshTokenHash: text().notNull().unique(),
    cookieOnly: boolean().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** One row, shared by every process on this database. */
export const serverSecrets = pgTable('server_secrets', {
  id: boolean().primaryKey().default(true),
  signingKey: text().notNull(),
  setupCode: text().notNull(),
  /** A restore replaces it, so that devices which are ahead of the backup copy everything afresh. */
  historyId: uuid().notNull().defaultRandom(),
});
