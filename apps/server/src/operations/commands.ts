import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { signUpPolicy } from '../accounts/sign-up';
import { SetupError } from '../config';
import type { Config } from '../config';
import { openDatabase } from '../db/open';
import { startServer } from '../server';
import { announceControl, perform } from './control';
import { restoreBackup } from './restore';

export async function start(config: Config): Promise<void> {
  const database = await openDatabase(config);
  const { url, services, close } = await startServer({ config, database });
  await announceControl(config, url);

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= close()
        .then(() => database.close())
        .then(() => process.exit(0));
    });
  }

  const { needsSetupCode } = await signUpPolicy(services);
  console.log(`Contractor CRM is running at ${services.publicUrl()}`);
  console.log(`Data folder: ${config.dataDir}`);
  if (needsSetupCode) console.log(`Set-up code for the first sign-up: ${services.setupCode}`);
}

export async function backup(config: Config, file: string): Promise<void> {
  // Opening a mistyped folder would create an empty database there, and back that up.
  if (!config.databaseUrl && !existsSync(config.databaseDir))
    throw new SetupError(`${config.dataDir} holds no data`);
  const unfinished = `${file}.partial`;
  try {
    await perform(config, 'backup', '', (archive) =>
      pipeline(archive, createWriteStream(unfinished, { mode: 0o600, flush: true })),
    );
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
  console.log(`Saved ${file}`);
}

export async function restore(config: Config, file: string): Promise<void> {
  await restoreBackup(config, file);
  console.log(`Restored ${file}`);
}

export async function resetPassword(config: Config, email: string): Promise<void> {
  const url = await perform(config, 'reset-password', email.trim().toLowerCase(), text);
  if (!url) throw new SetupError(`No account has the address ${email}`);
  console.log(`This link sets a new password, once, within the hour:\n${url}`);
}
