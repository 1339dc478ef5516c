// Each stated limit: the most that is allowed goes through, and one more gets a refusal that names the limit.
import { endpoints } from '@crm/contract/table';
import { limits } from '@crm/domain/limits';
import { addEstimate, aLine, anOption, newId } from '@crm/testkit/builders';
import { PASSWORD } from '@crm/testkit/company';
import { addSentEstimate, aSignature } from '@crm/testkit/estimates';
import { fileBody } from '@crm/testkit/http-client';
import { addSignedJob, aMilestone } from '@crm/testkit/jobs';
import { addItem } from '@crm/testkit/pricebook';
import { endpointNames, prepareCall, sendCall } from '@crm/testkit/world/samples';
import { worldForSuite } from '@crm/testkit/world/vitest';
import { describe, expect, it } from 'vitest';
import { parseInput } from '../http/refusal';
import { compiled } from '../runtime/compiled';
import { ask, open } from './testing/ask';
import { expectRefusal } from './testing/expect-refusal';
import { expectNoFaults } from './testing/faults';
import { withValue } from './testing/fields';

const { server, world } = worldForSuite({ TRUST_PROXY: 'true' });
expectNoFaults();

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const refusal = (status, text) => ({ status, message: expect.stringContaining(text) });

describe('the size of a request', () => {
  it('takes a body up to the limit, and refuses one byte more', async () => {
    const call = await prepareCall(world, 'putLead');
    const ofSize = (size) => ask(server.url, { ...call, rawBody: JSON.stringify(call.body).padEnd(size) });
    expect((await ofSize(limits.bodyBytes)).status).toBe(200);
    for (const size of [limits.bodyBytes + 1, limits.bodyBytes * 4]) {
      expect(await ofSize(size)).toMatchObject({ status: 413, text: expect.stringContaining('8 MB') });
    }
  });

  it.each(endpointNames.filter((name) => endpoints[name].upload))(
    '%s refuses too large a file',
    async (name) => {
      const call = {
        ...(await prepareCall(world, name)),
        body: fileBody(Buffer.alloc(limits.uploadBytes + 1), 'a'),
      };
      await expect(sendCall(world, call)).rejects.toMatchObject(refusal(413, '40 MB'));
    },
  );

  it('refuses too long an address', async () => {
    expectRefusal(await open(`${server.url}/api/pricebook?q=${'x'.repeat(20_000)}`), 'a long address');
  });

  it('refuses too many rows in a page or an import', async () => {
    const { api } = world.owner;
    const page = (limit) => api.listItems({ query: { limit } });
    expect((await page(limits.pageSize)).hasMore).toBe(false);
    await expect(page(limits.pageSize + 1)).rejects.toMatchObject(refusal(400, '500'));
    const body = fileBody(`Name,Price\n${'A,1\n'.repeat(limits.importRows + 1)}`, 'prices.csv');
    await expect(api.importPricebook({ body })).rejects.toMatchObject(refusal(413, '60,000 rows'));
  });

  it('stops reading a body at its first fault', () => {
    let reads = 0;
    const stroke = new Proxy(Array(5000).fill('not a point'), { get: (list, key) => (reads++, list[key]) });
    const drawing = { width: 1, height: 1, strokes: Array(200).fill(stroke) };
    const body = { ...aSignature(world.sent.estimate), drawing };
    expect(() => parseInput(compiled(endpoints.signEstimate.body), body)).toThrow('Send the drawing as');
    expect(reads).toBeLessThan(100);
  });
});

describe('the size of an estimate', () => {
  const photo = () => world.itemPhotoKey;
  const inOption = (option) => ({ options: [anOption(option)] });
  const measure = () => ({ id: newId(), name: 'Wall', formula: '1', value: '1' });
  const mark = () => ({ kind: 'text', at: { x: 0, y: 0 }, text: 'Here' });
  const estimateWith = {
    nameLength: (count) => ({ title: 'x'.repeat(count) }),
    textLength: (count) => ({ terms: 'x'.repeat(count) }),
    options: (count) => ({ options: times(count, () => anOption()) }),
    linesPerOption: (count) => inOption({ lines: times(count, () => aLine()) }),
    addOnsPerOption: (count) => inOption({ addOns: times(count, () => aLine()) }),
    taxes: (count) => ({ taxes: times(count, (index) => ({ name: `Tax ${index}`, ratePercent: '1' })) }),
    milestones: (count) => ({ paymentSchedule: times(count, () => aMilestone('Step', '1', 'manual')) }),
    measures: (count) => ({ measures: times(count, measure) }),
    photosPerEstimate: (count) => ({ photoKeys: times(count, photo) }),
    marksPerPhoto: (count) => ({ photoNotes: [{ key: photo(), marks: times(count, mark) }] }),
  };

  it.each(Object.keys(estimateWith))('%s', async (name) => {
    const save = (count) => addEstimate(world.owner.api, estimateWith[name](count));
    expect((await save(limits[name])).version).toBe(1);
    const named = `at most ${limits[name].toLocaleString('en-US')} `;
    await expect(save(limits[name] + 1)).rejects.toMatchObject(refusal(400, named));
  });

  it('photosPerItem', async () => {
    const photoKeys = times(limits.photosPerItem + 1, photo);
    await expect(addItem(world.owner.api, 'Tank', '1', { photoKeys })).rejects.toMatchObject(
      refusal(400, 'at most 6'),
    );
  });

  it('takes the largest figures from signature to the books', async () => {
    const { api } = await server.newCompany();
    const most = '999999999.9999';
    const lines = times(20, () => aLine({ qty: most, unitPrice: most, unitCost: most }));
    const beyond = addSentEstimate(api, { options: [anOption({ lines })] });
    await expect(beyond).rejects.toThrow('The total of the estimate is too large');

    const largest = aLine({ qty: '1000', unitPrice: '999999999.9999' });
    const job = await addSignedJob(api, { options: [anOption({ lines: [largest] })] });
    await job.update({ status: 'completed' });
    for (const invoice of await job.invoices()) await job.record(invoice, invoice.total);
    expect((await api.getDashboard()).revenueTwelveMonths).toBe('999999999999.90');
  });
});

describe('rates', () => {
  let addresses = 0;
  const fromNewAddress = (call) => ({ ...call, headers: { 'x-forwarded-for': `192.0.2.${++addresses}` } });
  const statusesOf = async (calls) =>
    (await Promise.all(calls.map((call) => ask(server.url, call)))).map(({ status }) => status).sort();
  const allowed = (count, status) => [...Array(count).fill(status), 429, 429];

  it('never limits calls that succeed, however many arrive at once', async () => {
    const signIn = await prepareCall(world, 'signIn');
    const portal = await prepareCall(world, 'getPortal');
    const save = await prepareCall(world, 'putLead');
    const calls = [
      ...times(120, () => signIn),
      ...times(60, () => portal),
      ...times(300, () => withValue(save, ['params', 'id'], newId())),
    ];
    expect(new Set(await statusesOf(calls))).toEqual(new Set([200]));
  });

  it('limits wrong passwords for an account from one address, and lets its owner in from another', async () => {
    const right = fromNewAddress(await prepareCall(world, 'signIn'));
    const wrong = withValue(right, ['body', 'password'], `not ${PASSWORD}`);
    expect(await statusesOf(times(12, () => wrong))).toEqual(allowed(10, 401));
    expect(await ask(server.url, right)).toMatchObject({
      status: 429,
      text: expect.stringMatching(/in \d+ min/),
    });
    expect((await ask(server.url, fromNewAddress(right))).status).toBe(200);
  });

  it('limits guesses across accounts', async () => {
    const call = fromNewAddress(await prepareCall(world, 'signIn'));
    const guesses = times(102, (index) => withValue(call, ['body', 'email'], `nobody${index}@example.com`));
    expect(await statusesOf(guesses)).toEqual(allowed(100, 401));
  });

  it('limits wrong links, and still opens a right one', async () => {
    const right = fromNewAddress(await prepareCall(world, 'getPortal'));
    const wrong = times(32, () => withValue(right, ['params', 'token'], newId()));
    expect(await statusesOf(wrong)).toEqual(allowed(30, 404));
    expect((await ask(server.url, right)).status).toBe(200);
  });

  it('limits password reset emails to one address', async () => {
    const call = await prepareCall(world, 'requestPasswordReset');
    expect(await statusesOf(times(5, () => fromNewAddress(call)))).toEqual(allowed(3, 200));
  });
});
