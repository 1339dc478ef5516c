import { SetupError } from '../config';
import { allMigrations } from './database';
import type { Database } from './database';
import { bringUpToDate, openPool } from './pool';

const MIGRATION_LOCK = 7_265_771;

export async function openPostgres(
  connectionString: string,
  migrationsFolder = allMigrations,
): Promise<Database> {
  const { pool, db } = openPool({ connectionString, max: 10, connectionTimeoutMillis: 15_000 });
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`DATABASE_URL could not be reached: ${error.message || error.code}`);
  });
  try {
    // Several processes may start at once; the lock ends with this connection.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await bringUpToDate(client, migrationsFolder);
  } finally {
    client.release(true);
  }
  return {
    unsafe: db,
    maintain: () => Promise.resolve(),
    close: () => pool.end(),
  };
}
