import { gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { browserScript } from './browser-script';

// One import of a schema from a module that the portal shares would bring in zod, and double it.
it('keeps the portal’s script under 30 KB gzipped', async () => {
  expect(gzipSync(await browserScript('portal/portal')).length).toBeLessThan(30_000);
});
