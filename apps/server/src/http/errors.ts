import { inMegabytes, limits } from '@crm/domain/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { WRONG_LINK } from '../context';
import { logFault } from '../runtime/log';
import { countAttempt } from './attempts';
import { sendNotice } from './notice-page';
import { Refusal } from './refusal';

async function refusalFor(error: FastifyError | Refusal, request: FastifyRequest): Promise<Refusal> {
  if (error instanceof Refusal) {
    if (error.body.code !== WRONG_LINK) return error;
    return countAttempt('link', request).then(
      () => error,
      (tooMany: Refusal) => tooMany,
    );
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    return new Refusal(
      413,
      'too_large',
      `That request is too large. The limit is ${inMegabytes(limits.bodyBytes)}.`,
    );
  }
  if (statusCode < 500)
    return new Refusal(
      statusCode,
      'unreadable',
      'The request could not be read. Check its address and its JSON.',
    );
  // The route's pattern, because its address may hold a token.
  logFault(`${request.method} ${request.routeOptions.url}`, error);
  return new Refusal(500, 'server_fault', 'Something went wrong on the server. Try again.');
}

export async function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, body } = await refusalFor(error, request);
  reply.status(status).header('cache-control', 'no-store');
  if (request.url.startsWith('/api/')) return reply.type('application/json').send(body);
  return sendNotice(reply, { title: 'This page is not available', text: body.message });
}
