// The one table of endpoints and of mirrored collections. Each area declares its own part.
import * as accounts from './areas/accounts';
import * as changeOrders from './areas/change-orders';
import * as dashboard from './areas/dashboard';
import * as estimates from './areas/estimates';
import * as imports from './areas/imports';
import * as invoices from './areas/invoices';
import * as jobs from './areas/jobs';
import * as media from './areas/media';
import * as messages from './areas/messages';
import * as operations from './areas/operations';
import * as people from './areas/people';
import * as portal from './areas/portal';
import * as pricebook from './areas/pricebook';
import * as ratings from './areas/ratings';
import * as sync from './areas/sync';
import * as team from './areas/team';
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
};

export type Collections = typeof collections;
export type CollectionName = keyof Collections;
export type RecordOf<Name extends CollectionName> = Shaped<Collections[Name]['record']>;
