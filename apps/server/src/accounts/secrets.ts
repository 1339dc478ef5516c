import { randomBytes } from 'node:crypto';
import { onlyRow } from '../db/database';
import type { Database } from '../db/database';
import { serverSecrets } from './tables';

export async function loadSecrets({ unsafe: db }: Database) {
  const fresh = { signingKey: randomBytes(32).toString('hex'), setupCode: randomBytes(5).toString('hex') };
  await db.insert(serverSecrets).values(fresh).onConflictDoNothing();
  return onlyRow(await db.select().from(serverSecrets));
}
