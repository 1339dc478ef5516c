import { endpoints } from '@crm/contract/areas/sync';
import { defineArea } from '../area';
import { readChanges } from './read-changes';

export const area = defineArea(endpoints, {
  handlers: { sync: (ctx, { query }) => readChanges(ctx, query.cursor) },
});
