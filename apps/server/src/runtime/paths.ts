import path from 'node:path';
import { fileURLToPath } from 'node:url';

/** True in the built server, whose files all lie flat in dist/; false when it runs from source, as in tests. */
export const isBundled = import.meta.url.endsWith('.js');

/** A path under apps/server. */
export const serverPath = (...parts: string[]): string =>
  path.join(fileURLToPath(new URL(isBundled ? '..' : '../..', import.meta.url)), ...parts);

export const webBuildPath = serverPath('../mobile/dist');
