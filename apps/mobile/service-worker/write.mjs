import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

/** Expo puts a hash of their content in these files' names. Compressed twins and source maps are left out. */
const APP_FILE = /^\/(_expo|assets)\/.*\.(?!(gz|br|map)$)\w+$/;

/** Adds the service worker, with the list of files that it caches, to an exported web build. */
export function writeServiceWorker(folder) {
  const files = readdirSync(folder, { recursive: true })
    .map((path) => `/${path.split(sep).join('/')}`)
    .filter((path) => APP_FILE.test(path))
    .sort();
  const list = JSON.stringify(files);
  const worker = readFileSync(new URL('worker.js', import.meta.url), 'utf8');
  const page = readFileSync(join(folder, 'index.html'));
  const release = createHash('sha256').update(list).update(worker).update(page).digest('hex').slice(0, 16);
  writeFileSync(join(folder, 'app-files.json'), list);
  writeFileSync(join(folder, 'sw.js'), `const RELEASE = '${release}';\nconst FILES = ${list};\n${worker}`);
}
