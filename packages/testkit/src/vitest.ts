import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from './server';
import type { TestServer } from './server';

/** A server for the enclosing file or describe block. Its fields are there once tests run. */
export function serverForSuite(env?: Record<string, string>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(env)));
  afterAll(() => server.close());
  return server;
}
