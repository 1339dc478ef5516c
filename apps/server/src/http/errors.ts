import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { inMegabytes, limits } from '@crm/domain/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { WRONG_LINK } from '../context';
import { logFault } from '../runtime/log';
import { countAttempt } from './attempts';
import { discardRest } from './files';
import { sendNotice } from './notice-page';
import { notJson, Refusal } from './refusal';

const unreadable = (status: number) =>
  new Refusal(status, 'unreadable', 'The request could not be read. Check its address, headers and JSON.');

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
    await discardRest(request);
    return new Refusal(
      413,
      'too_large',
      `That request is too large. The limit is ${inMegabytes(limits.bodyBytes)}.`,
    );
  }
  if (statusCode === 415) return notJson();
  if (statusCode < 500) return unreadable(statusCode);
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

const connectionStatuses: Record<string, number> = {
  HPE_HEADER_OVERFLOW: 431,
  ERR_HTTP_REQUEST_TIMEOUT: 408,
};

/** For a request that Node refuses before it reaches a route. */
export function answerConnectionError({ code }: { code: string }, socket: Socket): void {
  const { status, body } = unreadable(connectionStatuses[code] ?? 400);
  const json = JSON.stringify(body);
  const headers = `Content-Type: application/json\r\nContent-Length: ${json.length}\r\nConnection: close`;
  if (socket.writable)
    socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${json}`);
  socket.destroy();
}
