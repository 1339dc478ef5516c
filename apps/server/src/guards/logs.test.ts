// The log of a real server process, after calls that carry secrets have succeeded, been refused and failed.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { newCompany, PASSWORD } from '@crm/testkit/company';
import { connectCards, DECLINED_CARD, GOOD_CARD } from '@crm/testkit/jobs';
import { startServerProcess } from '@crm/testkit/process';
import { prepareCall } from '@crm/testkit/world/samples';
import { buildWorld } from '@crm/testkit/world/world';
import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { logFault } from '../runtime/log';
import { serverPath } from '../runtime/paths';
import { ask, open } from './testing/ask';
import { withValue } from './testing/fields';

const REAL_CARD = '5555555555554444';
const SERVICE_PASSWORD = 'service-password';

/** Plugged-in modules whose errors quote all that they were given. */
const CARELESS_MODULE = `
const fail = async (...given) => {
  throw new Error('POST https://crm:${SERVICE_PASSWORD}@service.example failed for ' + JSON.stringify(given));
};
export default {
  supports: () => true, send: fail,
  cardFormUrl: 'https://cards.example/form', charge: fail, refund: fail, lookUp: fail,
};`;

async function startCarelessServer() {
  const folder = mkdtempSync(path.join(tmpdir(), 'crm-logs-'));
  const module = path.join(folder, 'careless.mjs');
  writeFileSync(module, CARELESS_MODULE);
  const env = { DATA_DIR: folder, MESSENGER: module, PAYMENT_GATEWAY: module, NODE_OPTIONS: '--import tsx' };
  const server = await startServerProcess(env, serverPath('src/cli.ts'));
  onTestFinished(async () => {
    await server.stop();
    rmSync(folder, { recursive: true, force: true });
  });
  return { ...server, folder };
}

it('holds no password, token, link or card number', { timeout: 300_000 }, async () => {
  const { url, output, folder } = await startCarelessServer();
  const world = await buildWorld({ url }, await newCompany(url));
  const { owner, job, shownPhoto } = world;
  const secrets = [PASSWORD, SERVICE_PASSWORD, GOOD_CARD, DECLINED_CARD, REAL_CARD, job.token];
  secrets.push(owner.token, owner.refreshToken);

  const names = [
    'signUp',
    'signIn',
    'refresh',
    'acceptInvite',
    'requestPasswordReset',
    'signEstimate',
    'payByCard',
  ];
  for (const name of names) {
    const call = await prepareCall(world, name);
    secrets.push(...[call.params?.token, call.body.inviteToken, call.body.refreshToken].filter(Boolean));
    const json = JSON.stringify(call.body);
    expect((await ask(url, { ...call, rawBody: `${json.slice(0, -1)},}` })).status).toBe(400);
    expect((await ask(url, call)).status).toBe(200);
  }
  const pay = async (cardToken) =>
    (await ask(url, withValue(await prepareCall(world, 'payByCard'), ['body', 'cardToken'], cardToken))).text;
  expect(await pay(DECLINED_CARD)).toContain('failed');
  await connectCards(owner.api, 'live');
  expect(await pay(REAL_CARD)).toContain('pending');

  // With the files gone, addresses that hold a link's token fail on the server.
  const signed = (await owner.api.getMedia({ params: shownPhoto })).url;
  secrets.push(signed.split('.').at(-1));
  rmSync(path.join(folder, 'media'), { recursive: true });
  for (const address of [signed, `${url}/api/portal/${job.token}/photos/${shownPhoto.id}`]) {
    expect((await open(address)).status).toBe(500);
  }

  const faults = [
    '/files/:grant',
    '/portal/:token/photos',
    'payment gateway',
    'password reset',
    'invitation',
    'invoice',
  ];
  await expect
    .poll(() => faults.filter((fault) => !output().includes(fault)), { timeout: 60_000 })
    .toEqual([]);
  expect(secrets.filter((secret) => output().includes(secret))).toEqual([]);
  expect(output()).not.toMatch(/\/(p|invite|reset)\/[\w-]{20}/);
});

it('tells of a failed query without its values, and keeps ids readable', () => {
  const log = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  onTestFinished(() => log.mockRestore());
  const id = '12345678-1234-4123-8123-123456789012';
  logFault('saving', new DrizzleQueryError('insert into users values ($1)', [PASSWORD], new Error(PASSWORD)));
  logFault('charging', new Error(`Card 5555 5555 5555 4444 for ${id}`));

  const [query, charge] = log.mock.calls.flat();
  expect([query.includes('insert into users'), query.includes(PASSWORD)]).toEqual([true, false]);
  expect(charge).toContain(`Card [hidden] for ${id}`);
});
