import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { SetupError } from '../config';
import { logFault } from '../runtime/log';
import { allMigrations, drizzleOptions } from './database';
import type { Database, Db } from './database';
import { scopingScript } from './scoping';

const MIGRATION_LOCK = 7_265_771;

export async function openPostgres(
  connectionString: string,
  migrationsFolder = allMigrations,
): Promise<Database> {
  const pool = new pg.Pool({ connectionString, max: 10, connectionTimeoutMillis: 15_000 });
  // Without listeners, a connection that drops would end the process.
  pool.on('connect', (client) => client.on('error', (error) => logFault('database connection', error)));
  pool.on('error', () => undefined);

  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`DATABASE_URL could not be reached: ${error.message || error.code}`);
  });
  try {
    // Several processes may start at once; the lock ends with this connection.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await client.query('create extension if not exists pg_trgm');
    await migrate(drizzle(client, drizzleOptions), { migrationsFolder });
    await client.query(scopingScript);
  } finally {
    client.release(true);
  }
  return {
    unsafe: drizzle(pool, drizzleOptions) as Db,
    maintain: () => Promise.resolve(),
    close: () => pool.end(),
  };
}
