import { DrizzleQueryError } from 'drizzle-orm';
import { SetupError } from '../config';
import type { Config } from '../config';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { countApplied, migrationNames } from './migrations';

/** The database's own words, without the statement that met them. */
export function reasonOf(error: unknown): string {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return (cause instanceof Error ? cause.message : String(cause)).replace(/\s+/g, ' ');
}

/** Opens and migrates the operator's database, or says in one line why it cannot. */
export async function openData(config: Config, migrations?: string): Promise<Database> {
  const name = config.databaseUrl ? 'The database at DATABASE_URL' : `The database in ${config.dataDir}`;
  const database = await openDatabase(config, migrations).catch((error: unknown) => {
    throw error instanceof SetupError
      ? error
      : new SetupError(`${name} could not be opened: ${reasonOf(error)}`);
  });
  if ((await countApplied(database)) > (await migrationNames()).length) {
    await database.close();
    throw new SetupError(`${name} belongs to a later release. Install that release, or restore a backup.`);
  }
  return database;
}
