// The stand-in for the API is the real server, on an in-memory database, with a clock that tests move.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readConfig } from '@crm/server/config';
import type { Database } from '@crm/server/db/database';
import { startServer } from '@crm/server/server';
import { newCompany } from './company';
import type { CompanyDetails, EmailOf } from './company';
import { emptyDatabase } from './database';
import { httpClient } from './http-client';
import { startMailbox } from './mailbox';

/** Starts empty unless it is given a database, and one at a time in a process. A blank in `env` unsets a setting. */
export async function startTestServer(env: Record<string, string> = {}, given?: Database) {
  const [database, mailbox, dataDir] = await Promise.all([
    given ?? emptyDatabase(),
    startMailbox(),
    mkdtemp(path.join(tmpdir(), 'crm-test-')),
  ]);
  let offsetMs = 0;
  const clock = {
    now: () => new Date(Date.now() + offsetMs),
    /** The clock goes on ticking from the moment that it is set to. */
    set: (instant: string | Date) => void (offsetMs = new Date(instant).getTime() - Date.now()),
    advance: (ms: number) => void (offsetMs += ms),
  };
  const config = readConfig({ PORT: '0', DATA_DIR: dataDir, OPEN_SIGNUP: 'true', ...mailbox.env, ...env });
  const { url, services, close } = await startServer({ config, database, clock: clock.now });

  // These tokens never expire, so that a test can move the clock by months.
  const lasting = (token: string) => services.sealer.seal('access', services.sealer.open('access', token));

  return {
    url,
    services,
    clock,
    mailbox,
    /** A client with no token, for sign-in and the portal. */
    visitor: httpClient(url),
    newCompany: (details?: CompanyDetails, emailOf?: EmailOf) => newCompany(url, details, lasting, emailOf),
    /** Resolves once every message that is due has been tried. */
    deliver: () => services.courier.run(),
    runScheduler: () => services.scheduler.run(),
    async close() {
      await close();
      await Promise.all([mailbox.close(), rm(dataDir, { recursive: true, force: true })]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
