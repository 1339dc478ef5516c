import { addPhoto, newId } from '@crm/testkit/builders';
import { addBundle, addItem } from '@crm/testkit/pricebook';
import { serverForSuite } from '@crm/testkit/vitest';
import { describe, expect, it } from 'vitest';

const server = serverForSuite();
const names = ({ items }: { items: { name: string }[] }) => items.map(({ name }) => name);

describe('items', () => {
  it('needs only a name and a price', async () => {
    const { api } = await server.newCompany();
    expect(await addItem(api, 'Drywall patch', '45')).toMatchObject({
      price: '45.00',
      cost: null,
      defaultQty: '1',
      taxable: true,
      photoKey: null,
    });
    const refused = (body: object) => expect(api.putItem({ params: { id: newId() }, body })).rejects;
    await refused({ price: '1' }).toMatchObject({ status: 400, field: 'name', message: 'Enter a name' });
    await refused({ name: 'A' }).toMatchObject({ status: 400, field: 'price', message: 'Enter a price' });
    await refused({ name: 'A', price: '4,5' }).toMatchObject({ status: 400, field: 'price' });
  });

  it('keeps an omitted field, clears a null one, and drops the sample mark with a new price', async () => {
    const { api } = await server.newCompany();
    const params = await addItem(api, 'Paint', '0.875', { cost: '0.5', unit: 'sq ft', samplePrice: true });
    expect(await api.putItem({ params, body: { cost: null, price: '0.8750' } })).toMatchObject({
      price: '0.875',
      cost: null,
      unit: 'sq ft',
      samplePrice: true,
    });
    expect(await api.putItem({ params, body: { price: '0.9' } })).toMatchObject({
      price: '0.90',
      samplePrice: false,
    });
  });

  it('lets sales read items and their photos but change nothing, and field workers see nothing', async () => {
    const owner = await server.newCompany();
    const [sales, field] = [await owner.hire('sales'), await owner.hire('field')];
    const [key, unused] = [await addPhoto(owner.api), await addPhoto(owner.api)];
    const item = await addItem(owner.api, 'Tank', '165', { cost: '62', photoKey: key });

    expect(await sales.api.getItem({ params: item })).toMatchObject({ cost: '62.00', photoKeys: [key] });
    expect(await sales.api.getMedia({ params: { key } })).toHaveProperty('url');
    await expect(sales.api.getMedia({ params: { key: unused } })).rejects.toMatchObject({ status: 404 });
    await expect(field.api.getMedia({ params: { key } })).rejects.toMatchObject({ status: 404 });
    for (const call of [
      () => sales.api.putItem({ params: item, body: { price: '1' } }),
      () => addBundle(sales.api, 'kit', 'Kit', [item]),
      () => sales.api.changePrices({ body: { changes: [] } }),
      () => sales.api.editInBulk({ body: { ids: [item.id], set: { archived: true } } }),
      () => sales.api.renameCategory({ body: { from: 'A', to: 'B' } }),
      () => field.api.listItems({ query: { q: 'tank' } }),
    ]) {
      await expect(call()).rejects.toMatchObject({ status: 403 });
    }
  });

  it('takes no add-on, part or photo from another company', async () => {
    const [{ api }, other] = [await server.newCompany(), await server.newCompany()];
    const theirs = await addItem(other.api, 'Theirs', '1');
    await expect(addItem(api, 'A', '1', { addOnIds: [theirs.id] })).rejects.toMatchObject({
      field: 'addOnIds',
    });
    await expect(addBundle(api, 'kit', 'Kit', [theirs])).rejects.toMatchObject({ field: 'parts' });
    await expect(addItem(api, 'A', '1', { photoKey: await addPhoto(other.api) })).rejects.toMatchObject({
      status: 400,
    });
    await expect(api.getItem({ params: theirs })).rejects.toMatchObject({ status: 404 });
  });
});

describe('level sets and kits', () => {
  it('checks their parts, and never lets one become another kind', async () => {
    const { api } = await server.newCompany();
    const [good, best] = [await addItem(api, 'Good', '1'), await addItem(api, 'Best', '2')];
    const set = await addBundle(api, 'levels', 'Set', [good, best]);
    const kit = await addBundle(api, 'kit', 'Kit', [set, { id: good.id, qty: '2.50' }]);
    expect(kit.parts).toEqual([
      { id: set.id, qty: '1' },
      { id: good.id, qty: '2.5' },
    ]);
    expect(await api.putBundle({ params: kit, body: { name: 'Renamed' } })).toMatchObject({
      parts: kit.parts,
    });

    await expect(addBundle(api, 'levels', 'Lone', [good])).rejects.toMatchObject({
      message: 'Choose two or three items',
    });
    await expect(addBundle(api, 'kit', 'Nested', [kit])).rejects.toMatchObject({
      message: 'A kit cannot hold another kit',
    });
    await expect(api.putBundle({ params: set, body: { kind: 'kit' } })).rejects.toMatchObject({
      status: 409,
    });
    await expect(api.putItem({ params: set, body: { name: 'A', price: '1' } })).rejects.toMatchObject({
      status: 409,
    });
  });
});

describe('search', () => {
  it('forgives accents, order and a typo, and keeps to the company', async () => {
    const [{ api }, other] = [await server.newCompany(), await server.newCompany()];
    await addItem(api, 'Évier de cuisine', '1', { code: 'K-100' });
    await addItem(api, 'Drywall patch', '1', { note: 'cuisine' });
    for (const q of ['cuisine evier', 'cusine', 'k100']) {
      expect(names(await api.listItems({ query: { q } }))).toEqual(['Évier de cuisine']);
    }
    expect(names(await api.listItems({ query: { q: '%' } }))).toEqual([]);
    expect(names(await other.api.listItems({ query: { q: 'evier' } }))).toEqual([]);
  });

  it('sees every change at once', async () => {
    const { api } = await server.newCompany();
    const search = async (q: string) => (await api.listItems({ query: { q } })).items;
    expect(await search('valve')).toEqual([]);
    const params = await addItem(api, 'Ball valve', '10');
    expect(await search('valve')).toMatchObject([{ price: '10.00' }]);
    await api.putItem({ params, body: { price: '12' } });
    expect(await search('valve')).toMatchObject([{ price: '12.00' }]);
    await api.putItem({ params, body: { name: 'Hose bib' } });
    expect([await search('valve'), await search('hose')]).toMatchObject([[], [{ id: params.id }]]);
    await api.putItem({ params, body: { archived: true } });
    expect([await search('hose'), await search('')]).toEqual([[], []]);
  });

  it('pages its matches', async () => {
    const { api } = await server.newCompany();
    for (const size of [40, 5, 100]) await addItem(api, `${size} gal tank`, '1');
    const first = await api.listItems({ query: { q: 'tank', limit: 2 } });
    const second = await api.listItems({ query: { q: 'tank', limit: 2, cursor: first.cursor ?? '' } });
    expect([...names(first), ...names(second)]).toEqual(['5 gal tank', '40 gal tank', '100 gal tank']);
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    await expect(api.listItems({ query: { q: 'tank', cursor: 'made up' } })).rejects.toMatchObject({
      field: 'cursor',
    });
  });
});
