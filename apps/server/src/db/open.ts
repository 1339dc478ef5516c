import type { Config } from '../config';
import type { Database } from './database';

export async function openDatabase(config: Config, migrations?: string): Promise<Database> {
  return config.databaseUrl
    ? (await import('./postgres')).openPostgres(config.databaseUrl, migrations)
    : (await import('./embedded')).openEmbedded(config, migrations);
}
