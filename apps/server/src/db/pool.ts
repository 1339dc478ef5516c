// The driver of both engines.
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { logFault } from '../runtime/log';
import { drizzleOptions } from './database';
import type { Db } from './database';
import { scopingScript } from './scoping';

/** For each connection. The server has fewer, so this only bounds the memory that a mistake could take. */
const MOST_PREPARED = 600;
const PLANNED = /^(select|insert|update|delete|with) /;
/** A list of values makes a new text for every length, which is not worth keeping. */
const HAS_LIST = / in \(\$\d+, |\), \(/;

/** After a statement has failed, COMMIT rolls back and reports no error. */
function assertCommitted(result: pg.QueryResult): pg.QueryResult {
  if (result.command !== 'COMMIT')
    throw new Error('The transaction was rolled back after a failed statement');
  return result;
}

/** Has each of Drizzle's statements parsed and planned once, instead of at every call. */
class PreparingClient extends pg.Client {
  readonly #names = new Map<string, string>();

  #nameOf(text: string): string | undefined {
    const isNew = !this.#names.has(text) && this.#names.size < MOST_PREPARED;
    if (isNew && PLANNED.test(text) && !HAS_LIST.test(text)) this.#names.set(text, `s${this.#names.size}`);
    return this.#names.get(text);
  }

  // `never` stands for the result of whichever of the library's overloads was called.
  override query(statement: string | object, ...rest: unknown[]): never {
    const text = typeof statement === 'object' && 'text' in statement ? String(statement.text) : undefined;
    const named = text ? { ...(statement as object), name: this.#nameOf(text) } : statement;
    const result = Reflect.apply(super.query, this, [named, ...rest]) as Promise<pg.QueryResult>;
    return (text === 'commit' ? result.then(assertCommitted) : result) as never;
  }
}

export function openPool(config: pg.PoolConfig) {
  const pool = new pg.Pool({ ...config, Client: PreparingClient });
  // Without listeners, a connection that drops would end the process.
  pool.on('connect', (client) => client.on('error', (error) => logFault('database connection', error)));
  pool.on('error', () => undefined);
  return { pool, db: drizzle(pool, drizzleOptions) as Db };
}

export async function bringUpToDate(
  client: pg.Pool | pg.PoolClient,
  migrationsFolder: string,
): Promise<void> {
  await migrate(drizzle(client, drizzleOptions), { migrationsFolder });
  await client.query(scopingScript);
}
