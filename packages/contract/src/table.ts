// The one table of endpoints and of mirrored collections. Each area declares its own part.
import * as accounting from './areas/accounting';
import * as accounts from './areas/accounts';
import * as changeOrders from './areas/change-orders';
import * as dashboard from './areas/dashboard';
import * as documents from './areas/documents';
import * as estimates from './areas/estimates';
import * as expenses from './areas/expenses';
import * as imports from './areas/imports';
import * as invoices from './areas/invoices';
import * as jobs from './areas/jobs';
import * as media from './areas/media';
import * as messages from './areas/messages';
import * as operations from './areas/operations';
import * as people from './areas/people';
import * as photos from './areas/photos';
import * as portal from './areas/portal';
import * as pricebook from './areas/pricebook';
import * as ratings from './areas/ratings';
import * as sync from './areas/sync';
import * as tasks from './areas/tasks';
import * as team from './areas/team';
import * as time from './areas/time';
import * as visits from './areas/visits';
import type { Shaped } from './endpoint';

export const endpoints = {
  ...accounts.endpoints,
  ...team.endpoints,
  ...people.endpoints,
  ...media.endpoints,
  ...messages.endpoints,
  ...pricebook.endpoints,
  ...imports.endpoints,
  ...estimates.endpoints,
  ...portal.endpoints,
  ...jobs.endpoints,
  ...invoices.endpoints,
  ...changeOrders.endpoints,
  ...ratings.endpoints,
  ...visits.endpoints,
  ...tasks.endpoints,
  ...photos.endpoints,
  ...documents.endpoints,
  ...expenses.endpoints,
  ...time.endpoints,
  ...accounting.endpoints,
  ...dashboard.endpoints,
  ...operations.endpoints,
  ...sync.endpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
export type QueuedName = {
  [Name in EndpointName]: Endpoints[Name] extends { write: 'queued' } ? Name : never;
}[EndpointName];

/** A sync sends collections in this order. */
export const collections = {
  ...team.collections,
  ...people.collections,
  ...messages.collections,
  ...pricebook.collections,
  ...estimates.collections,
  ...jobs.collections,
  ...invoices.collections,
  ...changeOrders.collections,
  ...visits.collections,
  ...tasks.collections,
  ...photos.collections,
  ...documents.collections,
  ...expenses.collections,
  ...time.collections,
};

export type Collections = typeof collections;
export type CollectionName = keyof Collections;
export type RecordOf<Name extends CollectionName> = Shaped<Collections[Name]['record']>;
