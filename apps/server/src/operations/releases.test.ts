// Each folder under fixtures/ was made by a release, with scripts/make-release-fixture.ts. Every later one opens them all.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { addLead } from '@crm/testkit/builders';
import { digestOf, download } from '@crm/testkit/contents';
import { aSignature, pdfPages } from '@crm/testkit/estimates';
import { httpClient } from '@crm/testkit/http-client';
import { newInstallation } from '@crm/testkit/installation';
import { A_LATER_MIGRATION, copyOfRelease } from '@crm/testkit/later-release';
import { describe, expect, it } from 'vitest';
import { allMigrations } from '../db/database';
import { MINUTE } from '../runtime/durations';
import { serverPath } from '../runtime/paths';
import { restoreBackup } from './restore';

const fixtures = serverPath('src/operations/fixtures');

describe.each(readdirSync(fixtures))('the data of release %s', { timeout: 5 * MINUTE }, (release) => {
  const backup = path.join(fixtures, release, 'backup.tar.gz');
  const facts = JSON.parse(readFileSync(path.join(fixtures, release, 'facts.json'), 'utf8'));

  async function expectInWorkingOrder(url) {
    const visitor = httpClient(url);
    const api = httpClient(url, (await visitor.signIn({ body: facts.owner })).token);
    expect((await api.sync()).changed.items).toContainEqual(expect.objectContaining(facts.item));
    expect((await api.listInvoices()).items).toMatchObject(facts.invoices);
    const photo = await download((await api.getMedia({ params: facts.photo })).url);
    expect(digestOf(photo)).toBe(facts.photo.sha256);
    expect((await pdfPages(await visitor.getPortalPdf({ params: facts.contract }))).join()).toContain(
      'Dana Whitfield',
    );

    const params = facts.draft;
    const { portalUrl } = await api.sendEstimate({ params, body: { channels: [] } });
    const body = aSignature(await api.getEstimate({ params }));
    const link = { token: portalUrl.split('/').at(-1) };
    expect(await visitor.signEstimate({ params: link, body })).toEqual({ status: 'signed' });
    return api;
  }

  it('went through migrations that have not changed since', () => {
    for (const [name, sha256] of Object.entries(facts.migrations)) {
      const advice = `${name} was released, so add a migration instead of changing it`;
      expect(digestOf(readFileSync(path.join(allMigrations, `${name}.sql`))), advice).toBe(sha256);
    }
  });

  it('restores from its backup', async () => {
    const site = await newInstallation();
    await restoreBackup(site.config, backup);
    await expectInWorkingOrder((await site.start()).url);
    if (site.config.databaseUrl) return;
    const major = readFileSync(path.join(site.config.databaseDir, 'PG_VERSION'), 'utf8');
    expect(Number(major), 'Another major version cannot open that release’s data folders').toBe(
      facts.embeddedPostgres,
    );
  });

  // A restore leaves the database as that release had it.
  it('migrates in place under a later release, and is then refused by this one', async () => {
    const site = await newInstallation();
    await restoreBackup(site.config, backup);
    const later = await copyOfRelease();
    await later.extendMigration(...A_LATER_MIGRATION);

    const server = await site.start({}, later.cli);
    await addLead(await expectInWorkingOrder(server.url));
    await server.stop();
    const { rows } = await site.inspect(({ unsafe }) =>
      unsafe.execute('select distinct nickname from leads order by 1'),
    );
    expect(rows).toEqual([{ nickname: '' }, { nickname: 'DANA WHITFIELD' }]);
    expect(await site.run(['start'])).toEqual({
      code: 1,
      output: expect.stringMatching(/belongs to a later release/),
    });
  });

  it('restores under a later release too', async () => {
    const site = await newInstallation();
    const later = await copyOfRelease();
    await later.extendMigration(...A_LATER_MIGRATION);
    expect(await site.spawn(['restore', backup], {}, later.cli).exited).toBe(0);
    await expectInWorkingOrder((await site.start({}, later.cli)).url);
  });
});
