import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { webBuildPath } from '../runtime/paths';
import { Refusal } from './refusal';

const HAS_CONTENT_HASH = /[-.][\da-f]{32}[.@]/;

/** Serves the app's web build, and its first page for every address that the app routes itself. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const isBuilt = existsSync(webBuildPath);
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root: webBuildPath,
      preCompressed: true,
      wildcard: false,
      globIgnore: ['**/*.gz', '**/*.br'],
      cacheControl: false,
    });
    app.addHook('onSend', (request, reply, payload, done) => {
      const isLasting = reply.statusCode === 200 && HAS_CONTENT_HASH.test(request.routeOptions.url ?? '');
      if (!reply.hasHeader('cache-control')) {
        reply.header('cache-control', isLasting ? 'public, max-age=31536000, immutable' : 'no-cache');
      }
      done(null, payload);
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const isAppRoute =
      /^(GET|HEAD)$/.test(request.method) && !/^\/(api|p|files|exports|_expo|assets)\//.test(request.url);
    if (isBuilt && isAppRoute) return reply.sendFile('index.html');
    throw new Refusal(404, 'not_found', 'There is nothing at this address');
  });
}
