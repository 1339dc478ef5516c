import type { Config } from '../config';
import type { Database } from './database';

export async function openDatabase({ databaseUrl, dataDir }: Config): Promise<Database> {
  return databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : (await import('./embedded')).openEmbedded(dataDir);
}
