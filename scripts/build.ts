// Builds the server and the web app, each only when its sources have changed.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { browserBuild } from '@crm/server/runtime/browser-script';
import { writeServiceWorker } from '../apps/mobile/service-worker/write.mjs';
import manifest from '../package.json';
import { expoEnv, run } from './shell';

const NOT_SOURCE =
  /^(node_modules|dist|ios|android|testing|expo-env\.d\.ts|\..*)$|\.test\.tsx?$|\.tsbuildinfo$/;
const SHARED_SOURCES = ['packages/domain', 'packages/contract'];

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesUnder(`${folder}/${entry.name}`) : `${folder}/${entry.name}`,
    );
}

async function whenStale(app: string, build: (dist: string) => Promise<void> | void): Promise<void> {
  const hash = createHash('sha256');
  for (const file of [
    'package-lock.json',
    'scripts/build.ts',
    ...[app, ...SHARED_SOURCES].flatMap(filesUnder),
  ]) {
    hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const dist = `${app}/dist`;
  const stamp = `${dist}/.sources`;
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  console.log(`Building ${app}…`);
  rmSync(dist, { recursive: true, force: true });
  await build(dist);
  writeFileSync(stamp, digest);
}

async function buildServer(outdir: string): Promise<void> {
  const { build } = await import('esbuild');
  const sources = filesUnder('apps/server/src');
  const flat = { outdir, entryNames: '[name]' };
  await build({
    ...flat,
    entryPoints: ['apps/server/src/cli.ts', ...sources.filter((file) => file.endsWith('.worker.ts'))],
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: [...Object.keys(manifest.dependencies), 'esbuild'],
  });
  await build({
    ...flat,
    ...browserBuild,
    entryPoints: sources.filter((file) => file.endsWith('.browser.ts')),
  });
}

function buildWebApp(dist: string): void {
  run('npx expo export --platform web', expoEnv, 'apps/mobile');
  writeServiceWorker(dist);
  for (const name of readdirSync(dist, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(js|css|ttf)$/.test(name)) continue;
    const file = path.join(dist, name);
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

export const buildServerIfStale = (): Promise<void> => whenStale('apps/server', buildServer);

export async function buildAll(): Promise<void> {
  await buildServerIfStale();
  await whenStale('apps/mobile', buildWebApp);
}
