import { access, constants, mkdir } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { signUpPolicy } from '../accounts/sign-up';
import { SetupError } from '../config';
import type { Config } from '../config';
import { collectGarbageEarly } from '../runtime/heap';
import { startServer } from '../server';
import { saveBackup } from './backup';
import { announceControl, perform } from './control';
import { openData } from './open-data';
import { restoreBackup } from './restore';

export async function start(config: Config): Promise<void> {
  collectGarbageEarly();
  // On PostgreSQL nothing else would touch the folder before the first upload.
  await mkdir(config.mediaDir, { recursive: true, mode: 0o700 });
  await access(config.mediaDir, constants.W_OK);
  const database = await openData(config);
  const { url, services, close } = await startServer({ config, database });
  await announceControl(config, url);
  const { needsSetupCode } = await signUpPolicy(services);

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= close()
        .then(() => database.close())
        .then(() => {
          console.log('Stopped');
          process.exit(0);
        });
    });
  }

  console.log(`Contractor CRM is running at ${services.publicUrl()}`);
  console.log(`Data folder: ${config.dataDir}`);
  if (needsSetupCode) console.log(`Set-up code for the first sign-up: ${services.setupCode}`);
}

export async function backup(config: Config, file: string): Promise<void> {
  const { lostFiles } = await saveBackup(config, file);
  if (lostFiles.length > 0) {
    throw new SetupError(
      `Saved ${file}, but ${config.mediaDir} lacks ${lostFiles.length} of its files. The archive’s manifest.json lists them.`,
    );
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
