import { estimateContent } from '@crm/domain/estimates/content';
import { compare } from '@crm/domain/money';
import { openBook } from '@crm/domain/pricebook/entries';
import { glyphNames } from '@crm/domain/pricebook/look';
import { itemInput } from '@crm/domain/pricebook/records';
import { addEstimate } from '@crm/testkit/builders';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, test } from 'vitest';
import { inCompany } from '../context';
import { templatesOf } from '../demo/pricebook';
import { bundles } from '../pricebook/tables';
import { starterForTrade, starters } from './starter-data';

const server = serverForSuite();

test('there is a starter for each of ten trades', () => {
  expect(new Set(starters.map(({ id }) => id)).size).toBe(10);
});

test.each(starters)(
  'the $id starter makes a whole pricebook and a template that can be sent',
  async ({ id, trade }) => {
    const { api, companyId } = await server.newCompany({ trade });
    expect((await api.listStarters()).items.filter(({ fitsTrade }) => fitsTrade)).toMatchObject([{ id }]);
    await api.installStarter({ body: { starter: id } });

    const { items } = await api.listItems();
    const sets = await inCompany(server.services, companyId, 'read', ({ tx }) => tx.select().from(bundles));
    const book = openBook(items, sets);
    expect(items.length).toBeGreaterThanOrEqual(20);
    for (const item of items) {
      expect(item).toMatchObject({
        ...itemInput.parse(item),
        samplePrice: true,
        description: expect.stringMatching(/\.$/),
      });
      expect(compare(item.price, item.cost ?? item.price)).toBe(1);
    }
    expect(sets.map(({ kind }) => kind).sort()).toEqual(['kit', 'levels', 'levels']);
    expect(glyphNames).toEqual(expect.arrayContaining([...items, ...sets].map(({ icon }) => icon)));

    const suggested = items.flatMap(({ addOnIds }) => addOnIds);
    const named = [...suggested, ...sets.flatMap(({ parts }) => parts.map((part) => part.id))];
    expect(suggested).not.toEqual([]);
    expect(named.filter((partId) => !book.byId.has(partId))).toEqual([]);

    const [template] = await templatesOf(api);
    const estimate = await addEstimate(api, estimateContent.parse(template?.content));
    const [good = '', better = '', best = ''] = estimate.options.map(({ totals }) => totals?.total);
    expect([compare(good, better), compare(better, best)]).toEqual([-1, -1]);
    expect(estimate.options.map(({ addOns }) => addOns.length)).toEqual([2, 2, 2]);
    expect(await api.sendEstimate({ params: estimate, body: { channels: [] } })).toMatchObject({
      revision: 1,
    });
  },
);

test('the pricebook stays empty until asked, and a starter goes in once', async () => {
  const { api } = await server.newCompany();
  expect((await api.listItems()).items).toEqual([]);

  const taps = await Promise.all([1, 2, 3].map(() => api.installStarter({ body: { starter: 'plumbing' } })));

  expect(taps.map(({ created }) => created).sort()).toEqual([0, 0, 24]);
  expect(await templatesOf(api)).toHaveLength(1);
  expect((await api.listStarters()).items.filter(({ installed }) => installed)).toMatchObject([
    { id: 'plumbing' },
  ]);
  await expect(api.installStarter({ body: { starter: 'juggling' } })).rejects.toMatchObject({ status: 404 });
});

test.each([
  ['Plumbing & Heating', 'plumbing'],
  ['heating and plumbing', 'hvac'],
  ['Contractor (roofing)', 'roofing'],
  ['General contractor', 'general'],
  ['Électricien', 'electrical'],
  ['Handyman', 'handyperson'],
  ['Street signs', undefined],
])('the trade “%s” fits %s', (trade, id) => {
  expect(starterForTrade(trade)?.id).toBe(id);
});
