// An operator's data folder and database, for one test. Its processes and files go when the test ends.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readConfig } from '@crm/server/config';
import type { Database } from '@crm/server/db/database';
import { openDatabase } from '@crm/server/db/open';
import { onTestFinished } from 'vitest';
import { createPostgresDatabase, postgresUrl } from './database';
import { spawnCommand, whenServing } from './process';
import type { Settings } from './process';

export type Engine = 'embedded' | 'PostgreSQL';

/** The engine under test comes last. */
export const engines: Engine[] = postgresUrl ? ['embedded', 'PostgreSQL'] : ['embedded'];

export async function folderForTest(): Promise<string> {
  const folder = await mkdtemp(path.join(tmpdir(), 'crm-operations-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function newInstallation(settings: Settings = {}, engine = engines.at(-1)) {
  const folder = await folderForTest();
  const env = {
    DATA_DIR: path.join(folder, 'data'),
    DATABASE_URL: engine === 'PostgreSQL' && postgresUrl ? await createPostgresDatabase(postgresUrl) : '',
    OPEN_SIGNUP: 'true',
    PORT: '0',
    ...settings,
  };
  const config = readConfig(env);

  function spawn(args: string[], more: Settings = {}, cli?: string) {
    const spawned = spawnCommand(args, { ...env, ...more }, cli);
    onTestFinished(async () => void (await spawned.stop('SIGKILL')));
    return spawned;
  }

  return {
    env,
    config,
    spawn,
    /** A path beside the data folder. */
    file: (name: string) => path.join(folder, name),
    start: (more?: Settings, cli?: string) => whenServing(spawn(['start'], more, cli)),
    async run(args: string[], more?: Settings) {
      const { exited, output } = spawn(args, more);
      return { code: await exited, output: output() };
    },
    /** Opens the database in this process, which the embedded engine allows only while no server runs. */
    async inspect<Result>(look: (database: Database) => Promise<Result>): Promise<Result> {
      const database = await openDatabase(config);
      return look(database).finally(() => database.close());
    },
  };
}
