import { constants } from 'node:zlib';
import { limits } from '@crm/domain/limits';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import fastify from 'fastify';
import type { FastifyInstance } from 'fastify';
import { MINUTE } from '../runtime/durations';
import type { Services } from '../services';
import { registerAttemptLimits } from './attempts';
import { answerConnectionError, answerError } from './errors';
import { registerEndpoints } from './runner';
import { serveWebApp } from './web-app';

/** Scripts call the POSTs that take no input with a JSON content type and an empty body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: limits.bodyBytes,
    // One hop: the address that our own proxy saw, not whatever the client claims before it.
    trustProxy: services.config.trustProxy && ((_address, hop) => hop === 0),
    routerOptions: { maxParamLength: 2000 },
    // Long enough for the largest upload on a weak signal.
    requestTimeout: 30 * MINUTE,
    clientErrorHandler: answerConnectionError,
    frameworkErrors: (error, request, reply) => void answerError(error, request, reply),
  });

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Plain HTTP on a home network has to work.
        upgradeInsecureRequests: null,
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        frameSrc: ["'self'", 'blob:'],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(compress, {
    encodings: ['gzip'],
    // A smaller answer fits the first packets of a connection, so compressing it saves no round trip.
    threshold: 14_000,
    syncThreshold: 128_000,
    globalDecompression: false,
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
  await app.register(cookie);
  await app.register(multipart);
  await registerAttemptLimits(app);
  acceptEmptyJson(app);
  app.setErrorHandler(answerError);

  registerEndpoints(app, services);
  for (const area of services.areas) {
    await app.register(async (scope) => area.pages?.(scope, services));
  }
  await serveWebApp(app);
  return app;
}
