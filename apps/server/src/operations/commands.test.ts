import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { createServer } from 'node:net';
import path from 'node:path';
import { newId } from '@crm/testkit/builders';
import { newCompany } from '@crm/testkit/company';
import { postgresUrl } from '@crm/testkit/database';
import { httpClient } from '@crm/testkit/http-client';
import { newInstallation } from '@crm/testkit/installation';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE } from '../runtime/durations';

vi.setConfig({ testTimeout: 5 * MINUTE });

/** A port that this test holds, and on which it hangs up on every caller. */
async function heldPort() {
  const holder = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void holder.close());
  await once(holder, 'listening');
  return String(holder.address().port);
}

function expectOneLine({ code, output }, reason) {
  expect(output).toContain(reason);
  expect(output).toMatch(/^.+\n$/);
  expect(code).toBe(1);
}

it('gives a one-line reason when it cannot start', async () => {
  const site = await newInstallation();
  const [port, file, damaged] = [await heldPort(), site.file('file'), site.file('damaged')];
  await writeFile(file, '');
  await mkdir(path.join(damaged, 'database'), { recursive: true });
  await writeFile(path.join(damaged, 'database/PG_VERSION'), '9\n');

  for (const [settings, reason] of [
    [{ PORT: 'eighty' }, 'PORT must be a number'],
    [{ PUBLIC_URL: 'crm.example.com', OPEN_SIGNUP: 'maybe' }, 'PUBLIC_URL must be an address'],
    [{ DATABASE_URL: `postgres://crm:hunter2@127.0.0.1:${port}/crm` }, 'DATABASE_URL could not be reached'],
    [{ DATABASE_URL: 'postgres://crm:hunter2@127.0.0.1:port/crm' }, 'DATABASE_URL'],
    [{ DATA_DIR: file }, file],
    [{ DATA_DIR: damaged, DATABASE_URL: '' }, `The database in ${damaged} could not be opened`],
    [{ PAYMENT_GATEWAY: site.file('missing.mjs') }, 'PAYMENT_GATEWAY could not be loaded'],
    [{ PORT: port }, `127.0.0.1:${port} is already in use`],
  ]) {
    const result = await site.run(['start'], settings);
    expectOneLine(result, reason);
    expect(result.output).not.toContain('hunter2');
  }
  expectOneLine(await site.run(['restore', site.file('missing.tar.gz')]), 'no such file');
  expectOneLine(await site.run(['backup', site.file('missing/backup.tar.gz')]), 'no such file');
  expect(await site.run(['backup'])).toEqual({ code: 2, output: expect.stringMatching(/^Usage/) });
});

describe.skipIf(!postgresUrl)('on PostgreSQL', () => {
  it('gives a one-line reason for a database that is missing, or that holds other tables', async () => {
    const site = await newInstallation();
    expectOneLine(
      await site.run(['start'], { DATABASE_URL: `${site.env.DATABASE_URL}_x` }),
      'does not exist',
    );
    await site.inspect(({ unsafe }) => unsafe.execute('drop schema drizzle cascade'));
    expectOneLine(await site.run(['start']), 'already exists');
  });

  it('serves on after the database has dropped its connections', async () => {
    const site = await newInstallation();
    const { api } = await newCompany((await site.start()).url);
    await site.inspect(({ unsafe }) =>
      unsafe.execute(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`),
    );
    await expect.poll(() => api.getCompany(), { timeout: MINUTE }).toMatchObject({ name: 'Hale Plumbing' });
  });
});

it('on SIGTERM, finishes the request in progress and stops cleanly', async () => {
  const site = await newInstallation();
  const server = await site.start();
  const { token } = await newCompany(server.url);
  const params = { id: newId() };
  const saving = request(`${server.url}/api/leads/${params.id}`, {
    method: 'PUT',
    agent: false,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(saving, 'continue');

  const exited = server.stop('SIGTERM');
  const isAnswering = () =>
    fetch(`${server.url}/api/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isAnswering, { timeout: MINUTE }).toBe(false);
  const [response] = await once(
    saving.end(JSON.stringify({ name: 'Dana', email: 'dana@example.com' })),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  expect(await exited).toBe(0);
  expect(server.output()).toMatch(/\nData folder.*\nStopped\n$/);

  const { url } = await site.start();
  expect((await httpClient(url, token).getLead({ params })).name).toBe('Dana');
});

it('prints a link that sets a password, whether or not the server runs', async () => {
  const site = await newInstallation();
  const server = await site.start();
  const { email } = await newCompany(server.url);
  const printedToken = async () =>
    /\/reset\/(\S+)/.exec((await site.run(['reset-password', email.toUpperCase()])).output)[1];
  async function expectToWork(url, token, password) {
    await httpClient(url).resetPassword({ body: { resetToken: token, password } });
    expect((await httpClient(url).signIn({ body: { email, password } })).identity.email).toBe(email);
  }

  await expectToWork(server.url, await printedToken(), 'a second long password');
  expectOneLine(await site.run(['reset-password', 'nobody@example.com']), 'No account has the address');
  for (const action of ['backup', 'reset-password'])
    expect((await fetch(`${server.url}/control/${action}`, { method: 'POST', body: email })).status).toBe(
      401,
    );

  await server.stop();
  const token = await printedToken();
  await expectToWork((await site.start()).url, token, 'a third long password');
});
