import { existsSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { addLead, addPhoto } from '@crm/testkit/builders';
import { fillBusyCompany } from '@crm/testkit/busy-company';
import { newCompany } from '@crm/testkit/company';
import { download, filesOf, rowsOf } from '@crm/testkit/contents';
import { aSignature, pdfPages } from '@crm/testkit/estimates';
import { httpClient } from '@crm/testkit/http-client';
import { engines, folderForTest, newInstallation } from '@crm/testkit/installation';
import { connectCards } from '@crm/testkit/jobs';
import { serverForSuite } from '@crm/testkit/vitest';
import { expectKept, expectNothingHalfDone, startWorkload } from '@crm/testkit/workload';
import { sql } from 'drizzle-orm';
import { create, extract } from 'tar';
import { beforeAll, describe, expect, it } from 'vitest';
import { MINUTE } from '../runtime/durations';
import { restoreBackup } from './restore';
import { everything, writeArchive } from './write-archive';

const slow = { timeout: 5 * MINUTE };

describe('a backup of two companies', slow, () => {
  const server = serverForSuite();
  let owner, made, archive, rows, files, photo;

  beforeAll(async () => {
    owner = await server.newCompany();
    made = await fillBusyCompany(owner);
    await fillBusyCompany(await server.newCompany({ currency: 'CAD' }));
    await server.deliver();
    const { database, config } = server.services;
    // Text that was cut in the middle of an emoji, and a number that no float holds.
    await database.unsafe.execute(
      sql`update receipts set response = ${'["\\ud83d", 0.10000000000000000001]'}::text::json`,
    );
    archive = await buffer(await writeArchive(server.services, everything));
    [rows, files] = [await rowsOf(database), await filesOf(config.mediaDir)];
    photo = await download((await owner.api.getMedia({ params: { key: made.photoKey } })).url);
  });

  async function saved(site, bytes = archive) {
    await writeFile(site.file('backup.tar.gz'), bytes);
    return site.file('backup.tar.gz');
  }

  async function expectEqualContents(site) {
    expect(await site.inspect(rowsOf)).toEqual({ ...rows, server_secrets: [expect.any(String)] });
    expect(await filesOf(site.config.mediaDir)).toEqual(files);
  }

  it.each(engines)('restores into %s, where sessions, links and contracts still work', async (engine) => {
    const site = await newInstallation({}, engine);
    const file = await saved(site);
    expect(await site.run(['restore', file])).toEqual({ code: 0, output: `Restored ${file}\n` });
    await expectEqualContents(site);

    const { url } = await site.start();
    const [api, visitor] = [httpClient(url, owner.token), httpClient(url)];
    expect((await visitor.refresh({ body: owner })).identity.email).toBe(owner.email);
    expect((await visitor.signIn({ body: made.worker })).identity.member.role).toBe('field');
    expect(await download((await api.getMedia({ params: { key: made.photoKey } })).url)).toEqual(photo);
    const contract = { params: { token: made.job.token } };
    expect(await pdfPages(await visitor.getPortalPdf(contract))).toEqual(
      await pdfPages(await server.visitor.getPortalPdf(contract)),
    );
    const body = aSignature(await api.getEstimate({ params: made.open.estimate }));
    expect(await visitor.signEstimate({ params: made.open, body })).toEqual({ status: 'signed' });
    expect((await api.listInvoices()).items.map(({ number }) => number).sort()).toEqual([1001, 1002, 1003]);
  });

  async function repacked(change) {
    const folder = await folderForTest();
    extract({ cwd: folder, sync: true }).end(archive);
    await change((name) => path.join(folder, name));
    return create({ cwd: folder, gzip: true }, await readdir(folder)).concat();
  }

  const editManifest = (patch) =>
    repacked(async (at) => {
      const manifest = JSON.parse(await readFile(at('manifest.json'), 'utf8'));
      await writeFile(at('manifest.json'), JSON.stringify({ ...manifest, ...patch }));
    });

  it('is refused when damaged, with nothing restored, and a sound copy then restores there', async () => {
    const site = await newInstallation();
    const flipped = (at) => archive.map((byte, index) => (index === at ? byte ^ 0x10 : byte));
    const [aFile] = Object.keys(files);
    const damaged = [
      [Buffer.alloc(0), 'is damaged'],
      [Buffer.from('name,price\n'), 'is damaged'],
      [archive.subarray(0, archive.length >> 1), 'is damaged'],
      [archive.subarray(0, -1), 'is damaged'],
      [flipped(archive.length >> 1), 'is damaged'],
      [flipped(archive.length - 6), 'is damaged'],
      [await editManifest({ kind: 'company_export' }), 'not a backup of a server'],
      [await editManifest({ migration: '9999_later' }), 'made by a later release'],
      [await repacked((at) => rm(at('rows/payments.jsonl'))), 'it lacks the table payments'],
      [await repacked((at) => writeFile(at('rows/payments.jsonl'), '')), 'it lacks rows of payments'],
      [await repacked((at) => writeFile(at('rows/payments.jsonl'), '{"id": \n')), 'was not restored'],
      [await repacked((at) => rm(at(`media/${aFile}`))), 'it lacks the file'],
    ];
    for (const [bytes, reason] of damaged)
      await expect(restoreBackup(site.config, await saved(site, bytes))).rejects.toThrow(reason);

    await restoreBackup(site.config, await saved(site));
    await expect(restoreBackup(site.config, await saved(site))).rejects.toThrow('This database is in use');
    await expectEqualContents(site);
    expect((await readdir(site.config.dataDir)).filter((name) => name.startsWith('scratch'))).toEqual([]);
  });
});

it(
  'is consistent though taken during writes, and phones that were ahead of it copy afresh',
  slow,
  async () => {
    const [site, restored] = [await newInstallation(), await newInstallation()];
    const { api, token } = await newCompany((await site.start()).url);
    await connectCards(api);
    const file = site.file('backup.tar.gz');

    const workload = startWorkload(api);
    await workload.reach(40);
    const before = structuredClone(workload.deals);
    expect(await site.run(['backup', file])).toEqual({ code: 0, output: `Saved ${file}\n` });
    await workload.end();
    const lostLead = await addLead(api);
    let page = await api.sync();
    while (page.hasMore) page = await api.sync({ query: { cursor: page.cursor } });

    await restoreBackup(restored.config, file);
    await restored.inspect(expectNothingHalfDone);
    const again = httpClient((await restored.start()).url, token);
    for (const deal of before) await expectKept(again, deal);

    // Its revision is one that the phone's cursor has already passed.
    const newLead = await addLead(again);
    page = await again.sync({ query: { cursor: page.cursor } });
    expect(page.reset).toBe(true);
    const leadIds = [];
    for (; ; page = await again.sync({ query: { cursor: page.cursor } })) {
      leadIds.push(...(page.changed.leads ?? []).map(({ id }) => id));
      if (!page.hasMore) break;
    }
    expect(leadIds).toContain(newLead.id);
    expect(leadIds).not.toContain(lostLead.id);
  },
);

it(
  'never replaces a backup with an empty one, and saves what is left when files are lost',
  slow,
  async () => {
    const [site, restored] = [await newInstallation(), await newInstallation()];
    const file = site.file('backup.tar.gz');
    await writeFile(file, 'last night’s');
    expect(await site.run(['backup', file])).toEqual({
      code: 1,
      output: expect.stringMatching(/holds no .*\n$/),
    });
    expect(await readFile(file, 'utf8')).toBe('last night’s');
    expect(existsSync(`${file}.partial`)).toBe(false);

    const server = await site.start();
    await addPhoto((await newCompany(server.url)).api);
    await server.stop();
    const [lost] = Object.keys(await filesOf(site.config.mediaDir));
    await rm(path.join(site.config.mediaDir, lost));
    expect(await site.run(['backup', file])).toEqual({
      code: 1,
      output: expect.stringMatching(/^Saved .* lacks 1 of its files/),
    });
    await restoreBackup(restored.config, file);
    expect(await filesOf(restored.config.mediaDir)).toEqual(await filesOf(site.config.mediaDir));
  },
);
