// The real worker in front of tiny releases, since a second build of the app would take minutes.
import { mkdirSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { writeServiceWorker } from '../apps/mobile/service-worker/write.mjs';

test.use({ serviceWorkers: 'allow' });

function release(name: string): string {
  const folder = test.info().outputPath(name);
  mkdirSync(path.join(folder, '_expo'), { recursive: true });
  writeFileSync(path.join(folder, `_expo/${name}.js`), `document.title = '${name}'`);
  writeFileSync(path.join(folder, 'index.html'), `<script src="/_expo/${name}.js"></script>`);
  writeServiceWorker(folder);
  return folder;
}

test('an update shows on the next load and then starts offline; a half-fetched one is never used', async ({
  page,
}) => {
  let folder: string | null = null;
  let unreachable = '';
  const server = createServer(({ url = '' }, response) => {
    if (!folder || url === unreachable) return response.destroy();
    const isScript = url.endsWith('.js');
    response.setHeader('content-type', isScript ? 'text/javascript' : 'text/html');
    response.setHeader('cache-control', 'no-store');
    readFile(path.join(folder, isScript ? url : 'index.html')).then(
      (bytes) => response.end(bytes),
      () => response.writeHead(404).end(),
    );
  });
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/estimates`;

  /** Loads a release, lets its worker try to install, and returns the release that then starts offline. */
  async function afterVisiting(name: string) {
    folder = release(name);
    await page.goto(url);
    await page.evaluate(async () => {
      const registration = await navigator.serviceWorker.register('/sw.js');
      await registration.update();
      const worker = registration.installing ?? registration.waiting ?? registration.active;
      while (worker && worker.state !== 'activated' && worker.state !== 'redundant')
        await new Promise((changed) => worker.addEventListener('statechange', changed));
    });
    folder = null;
    await page.goto(url);
    return page.title();
  }

  try {
    expect(await afterVisiting('first')).toBe('first');
    expect(await afterVisiting('second')).toBe('second');
    unreachable = '/_expo/broken.js';
    expect(await afterVisiting('broken')).toBe('second');
    expect(await afterVisiting('third')).toBe('third');
    // The release before stays for tabs that are still open, and no older one.
    expect(await page.evaluate(() => caches.keys())).toHaveLength(2);
  } finally {
    server.closeAllConnections();
    server.close();
  }
});
