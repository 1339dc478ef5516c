import { fileURLToPath } from 'node:url';
import { addDays, dayIn, instantAt } from '@crm/domain/calendar';
import { addEstimate, addLead, addPhoto, newId } from '@crm/testkit/builders';
import { newCompany } from '@crm/testkit/company';
import { download } from '@crm/testkit/contents';
import { postgresUrl } from '@crm/testkit/database';
import { openDeal, wonDeal } from '@crm/testkit/deals';
import { addSentEstimate, aSignature } from '@crm/testkit/estimates';
import { httpClient } from '@crm/testkit/http-client';
import { newInstallation } from '@crm/testkit/installation';
import { addSignedJob, connectCards, GOOD_CARD } from '@crm/testkit/jobs';
import { startMailbox } from '@crm/testkit/mailbox';
import { spawnWithSettings, whenServing } from '@crm/testkit/process';
import { sampleProcessor } from '@crm/testkit/processor';
import { clockIn } from '@crm/testkit/time';
import { describe, expect, it, onTestFinished } from 'vitest';
import { MINUTE } from '../runtime/durations';

const RACERS = 50;
const many = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

function tally(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

/** Two servers, started at the same moment on a new database. */
async function startPair(settings) {
  const site = await newInstallation(settings);
  const servers = await many(2, () => site.start());
  const owner = await newCompany(servers[0].url);
  const clients = servers.map(({ url }) => httpClient(url, owner.token));
  /** Counts the outcomes of calls that go to each server in turn: "ok", or a refusal's code. */
  const race = async (call) =>
    tally(
      await many(RACERS, (index) =>
        call(clients[index % 2], index).then(
          () => 'ok',
          (error) => error.code ?? error,
        ),
      ),
    );
  return { site, servers, owner, api: owner.api, clients, race };
}

describe.skipIf(!postgresUrl)('two processes on one PostgreSQL database', { timeout: 5 * MINUTE }, () => {
  it('sign an estimate once, for whichever choice came first', async () => {
    const { api, race } = await startPair();
    const { estimate, link } = await addSentEstimate(api);
    const outcomes = await race((client, index) =>
      client.signEstimate({ params: link, body: aSignature(estimate, index < RACERS / 2 ? 0 : 1) }),
    );

    expect(outcomes).toEqual({ ok: RACERS / 2, already_signed: RACERS / 2 });
    const { timeline } = await api.getEstimate({ params: estimate });
    expect(timeline.filter(({ kind }) => kind === 'signed')).toHaveLength(1);
    for (const list of [api.listJobs, api.listClients, api.listInvoices])
      expect((await list()).items).toHaveLength(1);
  });

  it('charge a card once, and record a payment once', async () => {
    const processor = sampleProcessor();
    onTestFinished(processor.remove);
    const { api, owner, race } = await startPair({ PAYMENT_GATEWAY: processor.file });
    await connectCards(api, 'live');
    const byCard = (client, { token }, { id }, body) =>
      client.payByCard({ params: { token, id }, body: { ...body, cardToken: GOOD_CARD } });
    const byCheck = (client, _job, params, body) =>
      client.recordPayment({ params, body: { ...body, method: 'check' } });

    for (const pay of [byCard, byCheck]) {
      const retried = { id: newId(), amount: '100.00' };
      for (const attempt of [() => retried, () => ({ id: newId(), amount: '500.00' })]) {
        const job = await addSignedJob(api);
        const deposit = await job.invoice();
        const outcomes = await race((client) => pay(client, job, deposit, attempt()));
        expect(outcomes).not.toHaveProperty('server_fault');
        const { amount } = attempt();
        expect(await job.invoice()).toMatchObject({
          paid: amount,
          payments: [{ amount, status: 'succeeded' }],
        });
      }
    }
    expect(processor.callsFor(owner.companyId).map(({ amount }) => amount)).toEqual(['100.00', '500.00']);
  });

  it('clock a member in once', async () => {
    const { api, race } = await startPair();
    expect(await race((client) => clockIn(client))).toEqual({ ok: 1, already_clocked_in: RACERS - 1 });
    expect((await api.listTimeEntries()).items).toHaveLength(1);
  });

  it('give no number twice, and see each other’s changes at once', async () => {
    const { api, clients, owner, servers, race } = await startPair();
    const { id: leadId } = await addLead(api);
    const { cursor } = await clients[1].sync();
    expect(await race((client) => addEstimate(client, { leadId }))).toEqual({ ok: RACERS });
    const { changed } = await clients[1].sync({ query: { cursor } });
    expect(new Set(changed.estimates.map(({ number }) => number)).size).toBe(RACERS);

    const { url } = await clients[1].getMedia({ params: { key: await addPhoto(api) } });
    expect((await download(url)).length).toBeGreaterThan(0);

    const manager = await owner.hire('manager');
    const elsewhere = httpClient(servers[1].url, manager.token);
    const item = { params: { id: newId() }, body: { name: 'Drywall patch', price: '45.00' } };
    const search = () => elsewhere.listItems({ query: { q: 'drywall' } });
    expect((await search()).items).toEqual([]);
    await api.putItem(item);
    expect((await search()).items).toHaveLength(1);
    await api.updateMember({ params: { id: manager.memberId }, body: { active: false } });
    await expect(search()).rejects.toMatchObject({ status: 401 });
  });

  it('send each reminder and follow-up once', async () => {
    const { site, servers, api } = await startPair();
    const { timezone } = await api.getCompany();
    const inDays = (days) => addDays(dayIn(new Date(), timezone), days);
    const { deposit } = await wonDeal(api);
    const open = await openDeal(api);
    const lapsing = await openDeal(api, { expiresAt: inDays(3) });
    await addLead(api, { name: 'Noor Silva' });
    await many(2, (index) => servers[index].stop());

    const mailbox = await startMailbox();
    onTestFinished(mailbox.close);
    const script = fileURLToPath(
      new URL('../../../../packages/testkit/src/scheduler-process.ts', import.meta.url),
    );
    const args = [
      '--import',
      'tsx',
      script,
      instantAt(inDays(8), '12:00', timezone).toISOString(),
      `${RACERS / 2}`,
    ];
    const schedulers = [0, 1].map(() =>
      spawnWithSettings(process.execPath, args, { ...site.env, ...mailbox.env }),
    );
    onTestFinished(() => many(2, (index) => schedulers[index].stop('SIGKILL')));
    await Promise.all(schedulers.map(whenServing));
    for (const { child } of schedulers) child.stdin.write('go');
    for (const { exited, output } of schedulers) {
      expect(await exited).toBe(0);
      expect(output()).toMatch(/^The scheduler is running at \S+\n$/);
    }

    expect(mailbox.emails.map(({ subject }) => subject).sort()).toEqual([
      'Follow up with Noor Silva',
      `Following up on estimate ${open.estimate.number}`,
      expect.stringContaining(`${deposit.number}`),
    ]);
    await site.inspect(async ({ unsafe }) => {
      const rowsOf = async (query) => (await unsafe.execute(query)).rows;
      expect(await rowsOf('select status, reminders_sent from invoices')).toEqual([
        { status: 'overdue', reminders_sent: 1 },
      ]);
      expect(await rowsOf('select sum(follow_ups_sent)::int from leads')).toEqual([{ sum: 1 }]);
      const [{ timeline }] = await rowsOf(
        `select timeline from estimates where id = '${lapsing.estimate.id}'`,
      );
      expect(timeline.filter(({ kind }) => kind === 'expired')).toHaveLength(1);
    });
  });
});
