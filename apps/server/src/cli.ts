#!/usr/bin/env node
import { readConfig, SetupError } from './config';
import type { Config } from './config';
import { backup, resetPassword, restore, start } from './operations/commands';

const USAGE = `Usage:
  contractor-crm start                  Serve the API, the portal and the web app
  contractor-crm backup FILE            Save all rows and media, also while the server runs
  contractor-crm restore FILE           Load a backup into an empty database
  contractor-crm reset-password EMAIL   Print a link that sets a new password`;

const commands: Record<string, (config: Config, argument: string) => Promise<void>> = {
  start,
  backup,
  restore,
  'reset-password': resetPassword,
};

const [name = '', ...args] = process.argv.slice(2);
const command = Object.hasOwn(commands, name) ? commands[name] : undefined;

if (!command || args.length !== command.length - 1) {
  console.log(USAGE);
  process.exit(['help', '--help', '-h'].includes(name) ? 0 : 2);
}

try {
  await command(readConfig(process.env), args[0] ?? '');
} catch (error) {
  // A folder or file that cannot be used is the operator's to mend too, and the system's line says why.
  if (!(error instanceof SetupError || (error instanceof Error && 'syscall' in error))) throw error;
  console.error(error.message);
  process.exit(1);
}
