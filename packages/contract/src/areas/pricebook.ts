import * as f from '@crm/domain/fields';
import { bundle, bundleInput, item, itemInput } from '@crm/domain/pricebook/records';
import { defineCollections, defineEndpoints, pageOf, pageQuery } from '../endpoint';

export const collections = defineCollections({
  items: { permission: 'pricebook.read', record: item },
  bundles: { permission: 'pricebook.read', record: bundle },
});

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
});
