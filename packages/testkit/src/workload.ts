// Clients that upload, save, send, sign and pay without pause, and remember what the server acknowledged.
import type { Client } from '@crm/contract/client';
import type { Database } from '@crm/server/db/database';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { anOption, aPicture, newId } from './builders';
import { download } from './contents';
import { fileBody } from './http-client';
import { GOOD_CARD } from './jobs';

/** Every id is chosen beforehand, as a phone chooses them, so that any step can be sent again. */
const newDeal = () => ({
  /** How many steps have been acknowledged. */
  done: 0,
  photoKey: newId(),
  lead: { id: newId() },
  estimate: { id: newId() },
  option: anOption(),
  checkId: newId(),
  cardId: newId(),
  keys: { save: newId(), send: newId() },
  link: { token: '' },
  cardStatus: '',
});

export type Deal = ReturnType<typeof newDeal>;

interface Step {
  take(api: Client, deal: Deal): Promise<unknown>;
  expectKept(api: Client, deal: Deal): Promise<void>;
}

async function depositOf(api: Client, deal: Deal) {
  const { jobId } = await api.getEstimate({ params: deal.estimate });
  const { items } = await api.listInvoices({ query: { jobId: jobId ?? newId() } });
  const [deposit] = items;
  if (!deposit || items.length > 1) throw new Error(`A signed estimate has ${items.length} invoices`);
  return deposit;
}

const picture = aPicture();
const JPEG_END = 'ffd9';

const steps: Step[] = [
  {
    take: async (api, { photoKey: key }) =>
      api.uploadMedia({ query: { key }, body: fileBody(await picture, 'photo.jpg') }),
    async expectKept(api, { photoKey: key }) {
      const { url, thumbnailUrl } = await api.getMedia({ params: { key } });
      for (const address of [url, String(thumbnailUrl)])
        expect((await download(address)).subarray(-2).toString('hex')).toBe(JPEG_END);
    },
  },
  {
    take: (api, { lead }) => api.putLead({ params: lead, body: { name: 'Dana', email: 'dana@example.com' } }),
    expectKept: async (api, { lead }) => expect((await api.getLead({ params: lead })).name).toBe('Dana'),
  },
  {
    take: (api, { estimate, lead, option, photoKey, keys }) =>
      api.putEstimate(
        {
          params: estimate,
          body: { leadId: lead.id, title: 'Deck', taxes: [], options: [option], photoKeys: [photoKey] },
        },
        { idempotencyKey: keys.save },
      ),
    expectKept: async (api, { estimate, option }) =>
      expect(await api.getEstimate({ params: estimate })).toMatchObject({ version: 1, options: [option] }),
  },
  {
    async take(api, { estimate, keys, link }) {
      const send = { params: estimate, body: { channels: ['email' as const] } };
      const { portalUrl } = await api.sendEstimate(send, { idempotencyKey: keys.send });
      link.token = portalUrl.slice(portalUrl.lastIndexOf('/') + 1);
    },
    expectKept: async (api, { link }) => expect((await api.getPortal({ params: link })).revision).toBe(1),
  },
  {
    take: (api, { link, option }) =>
      api.signEstimate({
        params: link,
        body: { revision: 1, optionId: option.id, total: '1000.00', name: 'Dana', consent: true },
      }),
    expectKept: async (api, deal) => expect((await depositOf(api, deal)).total).toBe('300.00'),
  },
  {
    take: async (api, deal) =>
      api.recordPayment({
        params: await depositOf(api, deal),
        body: { id: deal.checkId, amount: '100.00', method: 'check' },
      }),
    expectKept: async (api, deal) =>
      expect((await depositOf(api, deal)).payments.filter(({ method }) => method === 'check')).toMatchObject([
        { id: deal.checkId, status: 'succeeded' },
      ]),
  },
  {
    async take(api, deal) {
      const { status } = await api.payByCard({
        params: { ...deal.link, id: (await depositOf(api, deal)).id },
        body: { id: deal.cardId, amount: '200.00', cardToken: GOOD_CARD },
      });
      deal.cardStatus = status;
    },
    expectKept: async (api, deal) =>
      expect((await depositOf(api, deal)).payments.filter(({ method }) => method === 'card')).toMatchObject([
        // One that was cut off before it reached the processor stays pending until the scheduler fails it.
        { id: deal.cardId, ...(deal.cardStatus === 'succeeded' && { status: 'succeeded' }) },
      ]),
  },
];

/** Takes a deal through the steps that it has left. The first of them may have reached the server before. */
export async function finish(api: Client, deal: Deal): Promise<void> {
  for (const step of steps.slice(deal.done)) {
    await step.take(api, deal);
    deal.done++;
  }
}

export async function expectKept(api: Client, deal: Deal): Promise<void> {
  for (const step of steps.slice(0, deal.done)) await step.expectKept(api, deal);
}

const CLIENTS = 4;

export function startWorkload(api: Client) {
  const deals: Deal[] = [];
  let isStopping = false;
  const clients = Array.from({ length: CLIENTS }, async () => {
    while (!isStopping) {
      const deal = newDeal();
      deals.push(deal);
      await finish(api, deal);
    }
  });
  const ended = Promise.allSettled(clients);
  const acknowledged = () => deals.reduce((sum, { done }) => sum + done, 0);

  return {
    deals,
    acknowledged,
    async reach(count: number) {
      const enough = expect
        .poll(acknowledged, { interval: 5, timeout: 100_000 })
        .toBeGreaterThanOrEqual(count);
      await Promise.race([enough, ...clients]);
    },
    /** Clients finish their deals, or lose the server, which fetch reports as a TypeError. Nothing else may stop one. */
    async end() {
      isStopping = true;
      const faults = (await ended).flatMap((end) => (end.status === 'rejected' ? [end.reason] : []));
      expect(faults.filter((fault) => !(fault instanceof TypeError))).toEqual([]);
    },
  };
}

const halfDone = {
  'a signature, a job, a deposit and a won lead come together': sql`
    select from estimates e join leads l on l.id = e.lead_id
    where (select count(*) from signatures where estimate_id = e.id)
        + (select count(*) from jobs where estimate_id = e.id and id = e.job_id)
        + (select count(*) from invoices where job_id = e.job_id)
        + (select count(*) from notifications where about_id = e.id and template = 'estimate_signed_copy')
        + (l.stage = 'won')::int <> case when e.status = 'signed' then 5 else 0 end`,
  'a sent estimate has one revision, one link and one email': sql`
    select from estimates e
    where (select count(*) from estimate_revisions where estimate_id = e.id)
        + (select count(*) from portal_links where estimate_id = e.id)
        + (select count(*) from notifications where about_id = e.id and template = 'estimate_sent')
        <> case when e.status = 'draft' then 0 else 3 end`,
  'every client has a job': sql`select from clients c where not exists (select from jobs where client_id = c.id)`,
  'an invoice agrees with its payments': sql`
    select from invoices i
    where balance <> total - paid
      or paid <> (select coalesce(sum(amount), 0) from payments where invoice_id = i.id and status = 'succeeded')`,
  'numbers have no gaps': sql`
    select from counters
    where last_estimate_number - 1000 <> (select count(*) from estimates)
      or last_invoice_number - 1000 <> (select count(*) from invoices)`,
  'no row is ahead of the sync counter': sql`select from estimates where rev > (select rev from counters)`,
  'an estimate’s photo exists': sql`
    select from estimates, unnest(media_keys) key where not exists (select from media where id::text = key)`,
};

/** For a database with one company, in which only workloads have written. */
export async function expectNothingHalfDone({ unsafe }: Database): Promise<void> {
  for (const [rule, breaches] of Object.entries(halfDone))
    expect((await unsafe.execute(breaches)).rows.length, rule).toBe(0);
}
