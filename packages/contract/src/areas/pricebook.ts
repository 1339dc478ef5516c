import * as f from '@crm/domain/fields';
import {
  bulkEdit,
  bundle,
  bundleInput,
  categoryRename,
  item,
  itemInput,
  priceChanges,
} from '@crm/domain/pricebook/records';
import * as z from 'zod';
import { defineCollections, defineEndpoints, pageOf, pageQuery } from '../endpoint';

export const collections = defineCollections({
  items: { permission: 'pricebook.read', record: item },
  bundles: { permission: 'pricebook.read', record: bundle },
});

const changeCount = z.object({ changed: z.int() });

export const endpoints = defineEndpoints({
  listItems: {
    method: 'GET',
    path: '/pricebook',
    summary: 'List or search the pricebook, without archived items',
    access: 'pricebook.read',
    query: pageQuery.extend({ q: f.shortText.optional() }),
    output: pageOf(item),
  },
  getItem: {
    method: 'GET',
    path: '/pricebook/:id',
    summary: 'Read an item',
    access: 'pricebook.read',
    output: item,
  },
  putItem: {
    method: 'PUT',
    path: '/pricebook/:id',
    summary: 'Create or change an item',
    access: 'pricebook.edit',
    write: 'queued',
    body: itemInput,
    output: item,
  },
  putBundle: {
    method: 'PUT',
    path: '/bundles/:id',
    summary: 'Create or change a level set or a kit',
    access: 'pricebook.edit',
    write: 'queued',
    body: bundleInput,
    output: bundle,
  },
  changePrices: {
    method: 'POST',
    path: '/pricebook/prices',
    summary: 'Change many prices, or undo such a change',
    access: 'pricebook.edit',
    write: 'queued',
    body: priceChanges,
    output: changeCount,
  },
  editInBulk: {
    method: 'POST',
    path: '/pricebook/bulk',
    summary: 'Move, star, archive or confirm the prices of many items, level sets and kits',
    access: 'pricebook.edit',
    write: 'queued',
    body: bulkEdit,
    output: changeCount,
  },
  renameCategory: {
    method: 'POST',
    path: '/pricebook/rename-category',
    summary: 'Rename a category, or merge it into another',
    access: 'pricebook.edit',
    write: 'queued',
    body: categoryRename,
    output: changeCount,
  },
});
