import { randomUUID } from 'node:crypto';
import type { Database } from '@crm/server/db/database';
import { openInMemory } from '@crm/server/db/embedded';
import { openPostgres } from '@crm/server/db/postgres';
import { sql } from 'drizzle-orm';
import pg from 'pg';

/** A scratch PostgreSQL server on which tests may create databases. Unset, tests use the embedded engine. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

export async function createPostgresDatabase(serverUrl: string): Promise<string> {
  const name = `crm_test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

let opened: Promise<Database> | undefined;

/** This process's database, emptied. Booting one takes seconds, so it is kept between tests. */
export async function emptyDatabase(): Promise<Database> {
  opened ??= postgresUrl ? createPostgresDatabase(postgresUrl).then(openPostgres) : openInMemory();
  const database = await opened;
  await database.unsafe.execute(sql`
    do $$ begin
      execute (select 'truncate ' || string_agg(quote_ident(tablename), ', ') from pg_tables where schemaname = 'public');
    end $$`);
  return database;
}
