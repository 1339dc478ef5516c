// Puts the server together.
import type { AddressInfo } from 'node:net';
import { loadSecrets } from './accounts/secrets';
import { areas } from './areas';
import { SetupError } from './config';
import type { Config } from './config';
import type { Database } from './db/database';
import { buildApp } from './http/app';
import { deliverDue } from './messages/deliver';
import { diskMediaStore } from './ports/media-store';
import { createMessenger } from './ports/messenger';
import { MINUTE } from './runtime/durations';
import { logFault } from './runtime/log';
import { repeat } from './runtime/repeat';
import { createSealer } from './runtime/seal';
import { runTasks } from './scheduler/run-tasks';
import { keepUp } from './scheduler/upkeep';
import type { Services } from './services';

export interface ServerOptions {
  config: Config;
  database: Database;
  /** A test's clock. With one, nothing runs on a timer: the test runs the scheduler and the courier. */
  clock?: () => Date;
}

export interface RunningServer {
  /** The address that it listens on, for this computer. */
  url: string;
  services: Services;
  close(): Promise<void>;
}

const listenFaults: Record<string, string> = {
  EADDRINUSE: 'is already in use',
  EACCES: 'needs more rights than this user has',
  EADDRNOTAVAIL: 'is not an address of this computer',
  ENOTFOUND: 'is not an address of this computer',
  EAI_AGAIN: 'is not an address of this computer',
};

function localUrl({ address, port }: AddressInfo): string {
  const host = ['0.0.0.0', '::'].includes(address) ? '127.0.0.1' : address;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

export async function startServer({ config, database, clock }: ServerOptions): Promise<RunningServer> {
  const now = clock ?? (() => new Date());
  const { signingKey, setupCode, historyId } = await loadSecrets(database);
  const every = (
    intervalMs: number,
    name: string,
    work: (services: Services, isStopping: () => boolean) => Promise<void>,
  ) =>
    repeat(
      (isStopping) => work(services, isStopping),
      clock ? null : intervalMs,
      (error) => logFault(name, error),
    );

  let url = '';
  const services: Services = {
    config,
    database,
    now,
    areas,
    setupCode,
    historyId,
    publicUrl: () => config.publicUrl ?? url,
    sealer: createSealer(signingKey, now),
    mediaStore: diskMediaStore(config.mediaDir),
    messenger: await createMessenger(config),
    courier: every(MINUTE / 2, 'delivering messages', deliverDue),
    scheduler: every(5 * MINUTE, 'scheduler', runTasks),
    upkeep: every(10 * MINUTE, 'database upkeep', keepUp),
  };

  for (const area of areas) await area.setUp?.(services);
  const app = await buildApp(services);
  await app.listen({ port: config.port, host: config.host }).catch((error: NodeJS.ErrnoException) => {
    const fault = listenFaults[error.code ?? ''];
    throw fault
      ? new SetupError(`${config.host}:${config.port} ${fault}. Set PORT or HOST to another.`)
      : error;
  });
  url = localUrl(app.server.address() as AddressInfo);
  if (!clock) void services.scheduler.run().then(() => services.upkeep.run());

  return {
    url,
    services,
    async close() {
      const cutOff = setTimeout(() => app.server.closeAllConnections(), 5000);
      await app.close();
      clearTimeout(cutOff);
      // Together, because the scheduler waits for the courier, which would work through its whole backlog.
      await Promise.all([services.scheduler, services.courier, services.upkeep].map(({ stop }) => stop()));
    },
  };
}
