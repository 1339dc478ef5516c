import { browserBuild } from '../runtime/browser-script';
import { serverPath } from '../runtime/paths';

/** esbuild cannot write destructuring for Safari 14, and the portal's dialogs need Safari 15 anyway. */
export async function bundleScript(): Promise<string> {
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    ...browserBuild,
    target: ['es2020', 'safari15'],
    entryPoints: [serverPath('src', 'portal/portal-script.ts')],
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}
