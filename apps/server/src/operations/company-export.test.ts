import { randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { AWKWARD_TEXT, fillBusyCompany } from '@crm/testkit/busy-company';
import { digestOf, download, filesOf } from '@crm/testkit/contents';
import { folderForTest } from '@crm/testkit/installation';
import { aPdf, uploadDocument } from '@crm/testkit/site';
import { serverForSuite } from '@crm/testkit/vitest';
import { extract } from 'tar';
import { beforeAll, expect, it } from 'vitest';
import { serverSecrets, sessions, users } from '../accounts/tables';
import { MINUTE } from '../runtime/durations';
import { invites } from '../team/tables';

const server = serverForSuite();
let owner, made, other;

beforeAll(async () => {
  [owner, other] = [await server.newCompany(), await server.newCompany({ name: 'Rival Roofing' })];
  made = await fillBusyCompany(owner);
  await fillBusyCompany(other);
});

async function exported() {
  const folder = await folderForTest();
  extract({ cwd: folder, sync: true }).end(await download((await owner.api.getCompanyExportUrl()).url));
  const tables = {};
  for (const name of await readdir(path.join(folder, 'rows'))) {
    const lines = (await readFile(path.join(folder, 'rows', name), 'utf8')).split('\n');
    tables[path.basename(name, '.jsonl')] = lines.filter(Boolean).map((line) => JSON.parse(line));
  }
  return { tables, files: await filesOf(path.join(folder, 'files')) };
}

it('holds the company’s records, and its files under their keys', async () => {
  const { tables, files } = await exported();
  expect(tables.items).toContainEqual(
    expect.objectContaining({ id: made.item.id, description: AWKWARD_TEXT }),
  );
  expect(tables.estimates.map(({ content }) => content.terms)).toContain(AWKWARD_TEXT);
  expect(tables.payments.map(({ amount }) => amount).sort()).toEqual([300, 400]);
  expect(files).toEqual({
    [`${made.photoKey}.jpg`]: digestOf(
      await download((await owner.api.getMedia({ params: { key: made.photoKey } })).url),
    ),
    [`${made.documentKey}.pdf`]: digestOf(aPdf()),
  });
});

it('holds no row of another company', async () => {
  const { companies, ...tables } = (await exported()).tables;
  expect(companies).toMatchObject([{ id: owner.companyId }]);
  const owners = Object.values(tables).flatMap((rows) => rows.map((row) => row.company_id));
  expect([...new Set(owners)]).toEqual([owner.companyId]);
});

it('holds nothing that would let its reader in', async () => {
  const all = (table) => server.services.database.unsafe.select().from(table);
  const secrets = [
    made.inviteToken,
    made.open.token,
    made.job.token,
    ...(await all(users)).map(({ passwordHash }) => passwordHash),
    ...(await all(sessions)).flatMap(({ id, refreshTokenHash }) => [id, refreshTokenHash]),
    ...(await all(invites)).map(({ tokenHash }) => tokenHash),
    ...(await all(serverSecrets)).flatMap(({ signingKey, setupCode }) => [signingKey, setupCode]),
  ];
  const { tables } = await exported();
  const text = JSON.stringify(tables);
  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  const columns = Object.values(tables).flatMap(([row = {}]) => Object.keys(row));
  expect(columns.filter((name) => /token|secret|password/.test(name))).toEqual([]);
});

it('is for the owner alone, by a link that expires', async () => {
  await expect((await owner.hire('manager')).api.getCompanyExportUrl()).rejects.toMatchObject({
    status: 403,
  });
  const { url } = await owner.api.getCompanyExportUrl();
  server.clock.advance(16 * MINUTE);
  expect((await fetch(url)).status).toBe(404);
});

it('leaves nothing behind when its download is abandoned', async () => {
  for (let count = 0; count < 3; count++)
    await uploadDocument(other.api, Buffer.concat([aPdf(), randomBytes(10_000_000)]));
  const response = await fetch((await other.api.getCompanyExportUrl()).url);
  await response.body.cancel();
  await expect.poll(() => readdir(server.services.config.dataDir), { timeout: MINUTE }).toEqual(['media']);
});
