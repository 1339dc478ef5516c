// The operator's commands that also work while the server runs. The embedded database admits one process,
// so then the command asks the server, with a token that only readers of the data folder can know.
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import { passwordResetUrl } from '../accounts/reset-password';
import { SetupError } from '../config';
import type { Config } from '../config';
import { FolderInUse } from '../db/folder-lock';
import { signedOut } from '../http/refusal';
import { isSameSecret, randomToken } from '../runtime/seal';
import type { Services } from '../services';
import { openData } from './open-data';
import { everything, writeArchive } from './write-archive';

type Needs = Pick<Services, 'config' | 'database' | 'now' | 'publicUrl'>;

const actions = {
  backup: (needs: Needs) => writeArchive(needs, everything),
  'reset-password': async (needs: Needs, email: string) =>
    Readable.from([Buffer.from((await passwordResetUrl(needs, email)) ?? '')]),
};

type Action = keyof typeof actions;

const token = randomToken();
const controlFile = ({ dataDir }: Config) => path.join(dataDir, 'control.json');

export function serveControl(app: FastifyInstance, services: Services): void {
  for (const [name, action] of Object.entries(actions)) {
    app.post(`/control/${name}`, async (request, reply) => {
      if (!isSameSecret(request.headers.authorization ?? '', token)) throw signedOut();
      return reply.type('application/gzip').send(await action(services, String(request.body)));
    });
  }
}

export async function announceControl(config: Config, url: string): Promise<void> {
  if (!config.databaseUrl)
    await writeFile(controlFile(config), JSON.stringify({ url, token }), { mode: 0o600 });
}

async function askServer(config: Config, action: Action, argument: string): Promise<Readable> {
  const response = await readFile(controlFile(config), 'utf8')
    .then((text) => JSON.parse(text) as { url: string; token: string })
    .then(({ url, token }) =>
      fetch(`${url}/control/${action}`, {
        method: 'POST',
        headers: { authorization: token },
        body: argument,
      }),
    )
    .catch(() => null);
  if (!response?.ok || !response.body) {
    throw new SetupError(
      'The process that holds the data folder did not do it. See its log, or try again once it has started.',
    );
  }
  return Readable.from(response.body);
}

export async function perform<Result>(
  config: Config,
  action: Action,
  argument: string,
  consume: (output: Readable) => Promise<Result>,
): Promise<Result> {
  // Opening a mistyped folder would create an empty database there.
  if (!config.databaseUrl && !existsSync(config.databaseDir))
    throw new SetupError(`${config.dataDir} holds no data`);
  const database = await openData(config).catch((error: unknown) => {
    if (error instanceof FolderInUse) return null;
    throw error;
  });
  if (!database) return consume(await askServer(config, action, argument));
  const publicUrl = () => config.publicUrl ?? `http://127.0.0.1:${config.port}`;
  try {
    return await consume(
      await actions[action]({ config, database, publicUrl, now: () => new Date() }, argument),
    );
  } finally {
    await database.close();
  }
}
