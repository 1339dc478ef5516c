import { addPhoto } from '@crm/testkit/builders';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, test } from 'vitest';
import { itemPictures } from './pictures/scenes';
import { seedPricebook, sitePhoto, templatesOf } from './pricebook';

const server = serverForSuite();

test('every picture finds its item, and the template shows them', async () => {
  const { api } = await server.newCompany();
  const items = await seedPricebook(api);
  expect(items.filter(({ photoKey }) => photoKey)).toHaveLength(Object.keys(itemPictures).length);

  const [template] = await templatesOf(api);
  const lines = template?.content.options.flatMap((option) => [...option.lines, ...option.addOns]) ?? [];
  expect(new Set(lines.map(({ photoKeys }) => photoKeys?.length))).toEqual(new Set([1]));
});

test('a site photo uploads like any other', async () => {
  const { api } = await server.newCompany();
  const key = await addPhoto(api, await sitePhoto('old-heater'));
  expect(await api.getMedia({ params: { key } })).toMatchObject({ mime: 'image/jpeg' });
});
