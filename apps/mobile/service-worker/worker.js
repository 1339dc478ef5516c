/* global RELEASE, FILES */
// Lets the web app start with no connection. `write.mjs` puts RELEASE and FILES above this.
// A release's files are cached whole or not at all, so the cached page never names a file that is missing.

const CACHE = `app-${RELEASE}`;
const PAGE = '/';
const PATIENCE_MS = 3000;
/** The server's own paths: the API, the client portal, signed links, and any other file. */
const NOT_THE_APP = /^\/(api|p|files|stop|exports)(\/|$)|\.\w+$/;

async function install() {
  const cache = await caches.open(CACHE);
  await cache.addAll([...FILES, new Request(PAGE, { cache: 'reload', headers: { accept: 'text/html' } })]);
  const page = await (await cache.match(PAGE)).text();
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, path]) => path);
  if (!scripts.every((path) => FILES.includes(path))) throw new Error('The server was updated meanwhile.');
  await self.skipWaiting();
}

// The release before this one stays, because an open tab may still load its screens.
async function activate() {
  const older = (await caches.keys()).filter((name) => name.startsWith('app-') && name !== CACHE);
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

// The network comes first, so that an update shows on the next load.
async function page(request) {
  const cached = await caches.match(PAGE, { cacheName: CACHE, ignoreVary: true });
  if (!cached) return fetch(request);
  const fresh = fetch(request).then(
    (response) => (response.status < 500 ? response : cached),
    () => cached,
  );
  return Promise.race([fresh, new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, cached))]);
}

const file = async (request) =>
  (await caches.match(request, { ignoreVary: true, ignoreSearch: true })) ?? fetch(request);

self.addEventListener('install', (event) =>
  event.waitUntil(install().catch((error) => caches.delete(CACHE).then(() => Promise.reject(error)))),
);
self.addEventListener('activate', (event) => event.waitUntil(activate()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (/^\/(_expo|assets)\//.test(pathname)) event.respondWith(file(request));
  else if (request.mode === 'navigate' && !NOT_THE_APP.test(pathname)) event.respondWith(page(request));
});
