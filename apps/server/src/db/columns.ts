// Columns that every company table shares. They fill themselves from the transaction's settings, so a use
// case cannot forget the company, the revision or the time.
import { sql } from 'drizzle-orm';
import { bigint, customType, foreignKey, index, primaryKey, uuid } from 'drizzle-orm/pg-core';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

const IN_UTC = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d{0,3})\+00$/;

/** A list has hundreds of these, and parsing a Date costs ten times as much as rearranging the text. */
function toIso(value: string): string {
  const [, day, time, fraction = ''] = IN_UTC.exec(value) ?? [];
  return day ? `${day}T${time}.${fraction.padEnd(3, '0')}Z` : new Date(value).toISOString();
}

/** A timestamp that is ISO text in TypeScript, as it is in the API. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: toIso,
});

const now = sql`coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now())`;
// Only a write transaction sets this, so a write from any other fails instead of going unsynced.
const revision = sql`current_setting('app.rev')::bigint`;

export const timestamps = () => ({
  createdAt: instant().notNull().default(now),
  updatedAt: instant()
    .notNull()
    .default(now)
    .$onUpdate(() => now),
});

export const revisionColumn = () =>
  bigint({ mode: 'number' })
    .notNull()
    .default(revision)
    .$onUpdate(() => revision);

/** Any table with this column gets row-level security when the server starts. */
export const companyColumn = () =>
  uuid()
    .notNull()
    .default(sql`current_setting('app.company')::uuid`);

export const companyColumns = () => ({
  companyId: companyColumn(),
  id: uuid().notNull().defaultRandom(),
  ...timestamps(),
});

/** For tables that devices mirror. */
export const syncedColumns = () => ({ ...companyColumns(), rev: revisionColumn() });

interface Keyed {
  companyId: AnyPgColumn;
  id: AnyPgColumn;
}

export const companyKey = (table: Keyed) => primaryKey({ columns: [table.companyId, table.id] });

export const syncedKeys = (table: Keyed & { rev: AnyPgColumn }) => [
  companyKey(table),
  index().on(table.companyId, table.rev, table.id),
];

/** A foreign key that includes the company: a plain one would accept another company's row. */
export const belongsTo = (
  name: string,
  table: Pick<Keyed, 'companyId'>,
  column: AnyPgColumn,
  parent: Keyed,
) => foreignKey({ name, columns: [table.companyId, column], foreignColumns: [parent.companyId, parent.id] });
