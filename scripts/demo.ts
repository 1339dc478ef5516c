// The demo has a data folder of its own, which each run empties.
import { rmSync } from 'node:fs';
import path from 'node:path';
import { settingNames } from '@crm/server/config';
import { lockFolder } from '@crm/server/db/folder-lock';
import envPaths from 'env-paths';
import { run } from './shell';

const DATA_DIR = path.join(envPaths('contractor-crm', { suffix: '' }).cache, 'demo');
const KEPT_SETTINGS = ['PORT', 'HOST', 'PUBLIC_URL'];

/** Leaves this process's settings pointing at the demo, and never at the operator's data or mail. */
export function prepareDemo(): void {
  // Refuses while another demo runs, before anything is removed.
  lockFolder(DATA_DIR)();
  rmSync(DATA_DIR, { recursive: true });
  for (const name of settingNames) if (!KEPT_SETTINGS.includes(name)) process.env[name] = '';
  process.env.DATA_DIR = DATA_DIR;
  console.log('Filling the demo company…');
  run('npx tsx scripts/fill-demo.ts');
}
