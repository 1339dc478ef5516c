import { endpoints } from '@crm/contract/areas/pricebook';
import { eq } from 'drizzle-orm';
import { defineArea } from '../area';
import { listPage } from '../sync/list-page';
import { getRecord } from '../sync/source';
import { changePrices } from './change-prices';
import { editInBulk } from './edit-in-bulk';
import { renameCategory } from './rename-category';
import { saveBundle } from './save-bundle';
import { saveItem } from './save-item';
import { searchItems } from './search-items';
import { bundleSource, itemSource } from './sources';
import { items } from './tables';

export const area = defineArea(endpoints, {
  sources: [itemSource, bundleSource],
  handlers: {
    listItems: (ctx, { query }) =>
      query.q
        ? searchItems(ctx, query.q, query)
        : listPage(ctx, itemSource, query, { where: eq(items.archived, false), order: { by: items.name } }),
    getItem: (ctx, { params }) => getRecord(ctx, itemSource, params.id),
    putItem: (ctx, { params, body }) => saveItem(ctx, params.id, body),
    putBundle: (ctx, { params, body }) => saveBundle(ctx, params.id, body),
    changePrices: async (ctx, { body }) => ({ changed: await changePrices(ctx, body.changes) }),
    editInBulk: async (ctx, { body }) => ({ changed: await editInBulk(ctx, body) }),
    renameCategory: async (ctx, { body }) => ({ changed: await renameCategory(ctx, body.from, body.to) }),
  },
});
