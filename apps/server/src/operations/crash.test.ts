import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { addLead } from '@crm/testkit/builders';
import { newCompany } from '@crm/testkit/company';
import { postgresUrl } from '@crm/testkit/database';
import { httpClient } from '@crm/testkit/http-client';
import { newInstallation } from '@crm/testkit/installation';
import { connectCards } from '@crm/testkit/jobs';
import { A_LATER_MIGRATION, copyOfRelease } from '@crm/testkit/later-release';
import { sampleProcessor } from '@crm/testkit/processor';
import { expectKept, expectNothingHalfDone, finish, startWorkload } from '@crm/testkit/workload';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { payments } from '../invoices/tables';
import { gatewayKey } from '../payments/gateways';
import { HOUR, later, MINUTE } from '../runtime/durations';
import { startServer } from '../server';
import { migrationNames } from './migrations';

const ROUNDS = Number(process.env.CRASH_ROUNDS || 3);

const aKill = fc.record({
  afterWrites: fc.noBias(fc.integer({ min: 20, max: 60 })),
  thenMs: fc.noBias(fc.nat(30)),
  /** How far into the recovery it is killed again, as a share of the last start's time. */
  duringRecovery: fc.option(fc.noBias(fc.nat(100)), { freq: 2 }),
});

async function runSchedulerAnHourOn(config, database) {
  const server = await startServer({ config, database, clock: () => later(new Date(), HOUR) });
  await server.services.scheduler.run();
  await server.close();
}

it(
  `keeps every acknowledged write, and nothing half done, through ${ROUNDS} kills`,
  { timeout: (3 + ROUNDS) * MINUTE },
  async () => {
    const processor = sampleProcessor();
    onTestFinished(processor.remove);
    const site = await newInstallation({ PAYMENT_GATEWAY: processor.file });
    let server = await site.start();
    const { refreshToken, companyId, ...owner } = await newCompany(server.url);
    let { api } = owner;
    await connectCards(api, 'live');
    const deals = [];
    let startMs = 0;
    let [acknowledged, recoveriesKilled] = [0, 0];

    for (const kill of fc.sample(aKill, { numRuns: ROUNDS, seed: 8 })) {
      const workload = startWorkload(api);
      await workload.reach(kill.afterWrites);
      await setTimeout(kill.thenMs);
      await server.stop('SIGKILL');
      await workload.end();
      acknowledged += workload.acknowledged();
      expect(server.output()).toMatch(/^Contractor CRM is running.*\nData folder.*\n$/);

      if (kill.duringRecovery !== null) {
        const recovering = site.spawn(['start']);
        await setTimeout((startMs * kill.duringRecovery) / 100);
        await recovering.stop('SIGKILL');
        recoveriesKilled++;
      }
      const startedAt = performance.now();
      server = await site.start();
      startMs = performance.now() - startedAt;
      api = httpClient(server.url, (await httpClient(server.url).refresh({ body: { refreshToken } })).token);

      for (const deal of workload.deals) await expectKept(api, deal);
      for (const deal of workload.deals) await finish(api, deal);
      deals.push(...workload.deals);
    }

    for (const deal of deals) await expectKept(api, deal);
    expect(await server.stop()).toBe(0);
    await site.inspect(async (database) => {
      await runSchedulerAnHourOn(site.config, database);
      await expectNothingHalfDone(database);
      const cards = (await database.unsafe.select().from(payments)).filter(({ method }) => method === 'card');
      const charged = processor.callsFor(companyId).map(({ idempotencyKey }) => idempotencyKey);
      const paid = cards.filter(({ status }) => status === 'succeeded');
      expect(cards.filter(({ status }) => status === 'pending')).toEqual([]);
      expect(paid.map(({ id }) => gatewayKey('charge', companyId, id)).sort()).toEqual(charged.sort());
    });
    if (process.env.CRASH_ROUNDS) console.log({ acknowledged, recoveriesKilled, deals: deals.length });
  },
);

describe.skipIf(postgresUrl)('the data folder', { timeout: 5 * MINUTE }, () => {
  const appears = (...files) =>
    expect.poll(() => files.some(existsSync), { interval: 5, timeout: 2 * MINUTE }).toBe(true);

  /** Kills the server once the migration has run, and been written to disk, but not yet committed. */
  async function killInside(site, tag, ...statements) {
    const release = await copyOfRelease();
    await release.extendMigration(
      tag,
      ...statements,
      'checkpoint',
      `do $$ begin execute format('copy (select 1) to %L', current_setting('data_directory') || '/midway'); end $$`,
      'select pg_sleep(600)',
    );
    const migrating = site.spawn(['start'], {}, release.cli);
    await appears(path.join(site.config.databaseDir, 'midway'));
    await migrating.stop('SIGKILL');
  }

  it('opens after kills while it was being made, and in its first migration', async () => {
    const site = await newInstallation();
    const creating = site.spawn(['start']);
    await appears(`${site.config.databaseDir}.new/PG_VERSION`, site.config.databaseDir);
    await creating.stop('SIGKILL');
    await killInside(site, (await migrationNames()).at(-1));

    const { api } = await newCompany((await site.start()).url);
    expect((await addLead(api)).name).toBe('Dana Whitfield');
  });

  it('is as it was after a kill in a later migration, which then runs whole', async () => {
    const site = await newInstallation();
    const first = await site.start();
    const { api, token } = await newCompany(first.url);
    const lead = await addLead(api);
    await first.stop();
    await killInside(site, ...A_LATER_MIGRATION);

    const release = await copyOfRelease();
    await release.extendMigration(...A_LATER_MIGRATION);
    const { url } = await site.start({}, release.cli);
    expect(await httpClient(url, token).getLead({ params: lead })).toEqual(lead);
  });

  it('refuses a second process, and the first serves on', async () => {
    const site = await newInstallation();
    const { url } = await site.start();
    expect(await site.run(['start'])).toEqual({
      code: 1,
      output: `Another process is using the data folder ${site.config.dataDir}\n`,
    });
    expect((await addLead((await newCompany(url)).api)).name).toBe('Dana Whitfield');
  });
});
