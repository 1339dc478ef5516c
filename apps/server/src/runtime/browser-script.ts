import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import { isBundled, serverPath } from './paths';

export const browserBuild = {
  bundle: true,
  minify: true,
  format: 'iife',
  target: ['es2020', 'safari15'],
  jsx: 'automatic',
  jsxImportSource: 'preact',
} satisfies BuildOptions;

/** The bundled text of src/<name>.browser.ts. */
export async function browserScript(name: string): Promise<string> {
  if (isBundled) return readFile(serverPath('dist', `${path.basename(name)}.browser.js`), 'utf8');
  const { build } = await import('esbuild');
  const entryPoints = [serverPath('src', `${name}.browser.ts`)];
  const { outputFiles } = await build({ ...browserBuild, entryPoints, write: false });
  return outputFiles.map(({ text }) => text).join('');
}
