import { changesOf, planRepricing, undoOf } from '@crm/domain/pricebook/reprice';
import { newId } from '@crm/testkit/builders';
import { addBundle, addItem } from '@crm/testkit/pricebook';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';

const server = serverForSuite();

it('changes prices together, and undoes all but those edited since', async () => {
  const { api } = await server.newCompany();
  const pipe = await addItem(api, 'Pipe', '0.875', { samplePrice: true });
  const tank = await addItem(api, 'Tank', '165');
  const plan = planRepricing([pipe, tank], { method: 'raise', percent: '10', rounding: 'none' });

  expect(await api.changePrices({ body: { changes: changesOf(plan) } })).toEqual({ changed: 2 });
  expect((await api.listItems()).items).toMatchObject([
    { price: '0.9625', samplePrice: false },
    { price: '181.50' },
  ]);

  await api.putItem({ params: tank, body: { price: '199' } });
  expect(await api.changePrices({ body: { changes: undoOf(plan) } })).toEqual({ changed: 1 });
  expect((await api.listItems()).items).toMatchObject([
    { price: '0.875', samplePrice: true },
    { price: '199.00' },
  ]);
});

it('moves and confirms items and kits in one call, and tells devices', async () => {
  const { api } = await server.newCompany();
  const item = await addItem(api, 'Pipe', '1', { samplePrice: true });
  const kit = await addBundle(api, 'kit', 'Kit', [item]);
  await addItem(api, 'Bystander', '1');
  const { cursor } = await api.sync();

  const ids = [item.id, kit.id, ...Array.from({ length: 40_000 }, newId)];
  expect(
    await api.editInBulk({ body: { ids, set: { category: 'Parts > Copper', samplePrice: false } } }),
  ).toEqual({ changed: 2 });
  expect((await api.sync({ query: { cursor } })).changed).toMatchObject({
    items: [{ category: 'Parts > Copper', samplePrice: false }],
    bundles: [{ category: 'Parts > Copper' }],
  });
  await expect(api.editInBulk({ body: { ids: [item.id], set: {} } })).rejects.toMatchObject({ field: 'set' });
});

it('changes nothing of another company’s', async () => {
  const [{ api }, other] = [await server.newCompany(), await server.newCompany()];
  const theirs = await addItem(other.api, 'Theirs', '1', { category: 'Parts' });
  await api.changePrices({ body: { changes: [{ id: theirs.id, from: '1', to: '2' }] } });
  await api.editInBulk({ body: { ids: [theirs.id], set: { archived: true } } });
  await api.renameCategory({ body: { from: 'Parts', to: 'Mine' } });
  expect(await other.api.getItem({ params: theirs })).toEqual(theirs);
});

it('renames a category with its subcategories, in its place', async () => {
  const { api } = await server.newCompany();
  for (const category of ['Panels', 'Panels > Upgrades', 'Panels 2'])
    await addItem(api, category, '1', { category });
  await api.updateCompany({ body: { categoryOrder: ['Panels 2', 'Panels', 'Panels > Upgrades'] } });

  expect(await api.renameCategory({ body: { from: 'Panels', to: 'Service' } })).toEqual({ changed: 2 });
  const categories = (await api.listItems()).items.map(({ category }) => category);
  expect(categories.sort()).toEqual(['Panels 2', 'Service', 'Service > Upgrades']);
  expect((await api.getCompany()).categoryOrder).toEqual(['Panels 2', 'Service', 'Service > Upgrades']);
});
