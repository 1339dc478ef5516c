import { afterAll, beforeAll } from 'vitest';
import { samplePackage } from '../accounting';
import { startTestServer } from '../server';
import type { TestServer } from '../server';
import { buildWorld } from './world';
import type { World } from './world';

/** A server that holds a world, for the enclosing file. The fields of both are there once tests run. */
export function worldForSuite(env: Record<string, string> = {}) {
  const [server, world] = [{} as TestServer, {} as World];
  beforeAll(async () => {
    const books = samplePackage();
    Object.assign(server, await startTestServer({ ACCOUNTING_SYNC: books.file, ...env }));
    Object.assign(world, await buildWorld(server, await server.newCompany()));
    return books.remove;
  });
  afterAll(() => server.close());
  return { server, world };
}
