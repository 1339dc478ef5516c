import {
  dateOrders,
  entity,
  pullResult,
  pushResult,
  pushScope,
  syncLog,
  syncResults,
} from '@crm/domain/accounting/records';
import { company } from '@crm/domain/company/records';
import * as f from '@crm/domain/fields';
import * as z from 'zod';
import { defineEndpoints, pageOf, pageQuery } from '../endpoint';

const sync = { method: 'POST', access: 'billing', write: 'online' } as const;
const push = z.object({ entity, scope: pushScope.optional() });

export const endpoints = defineEndpoints({
  getAccounting: {
    method: 'GET',
    path: '/accounting',
    summary: 'The name of the accounting package that is plugged into this server, if there is one',
    access: 'billing',
    output: z.object({ packageName: f.out.maybeText }),
  },
  setAccounting: {
    method: 'PUT',
    path: '/accounting',
    summary: 'Connect or disconnect accounting; what has been synced is remembered',
    access: 'billing',
    write: 'online',
    body: z.object({ connected: z.boolean('Must be true or false') }),
    output: company,
  },
  downloadAccountingFile: {
    ...sync,
    path: '/accounting/download',
    summary: 'Push one kind of record to a CSV file',
    body: push,
    output: 'file',
  },
  uploadAccountingFile: {
    ...sync,
    path: '/accounting/upload',
    summary: 'Pull one kind of record from a CSV or XLSX file',
    upload: true,
    query: z.object({ entity, dateOrder: z.enum(dateOrders, 'Choose month_first or day_first').optional() }),
    output: pullResult,
  },
  pushToAccounting: {
    ...sync,
    path: '/accounting/push',
    summary: 'Push one kind of record to the package that is plugged in',
    body: push,
    output: pushResult,
  },
  pullFromAccounting: {
    ...sync,
    path: '/accounting/pull',
    summary: 'Pull one kind of record from the package that is plugged in',
    body: z.object({ entity }),
    output: pullResult,
  },
  listSyncLog: {
    method: 'GET',
    path: '/accounting/log',
    summary: 'The accounting sync log, newest first',
    access: 'billing',
    query: pageQuery.omit({ since: true }).extend({
      entity: entity.optional(),
      result: z.enum(syncResults, 'Choose ok or error').optional(),
    }),
    output: pageOf(syncLog),
  },
});
