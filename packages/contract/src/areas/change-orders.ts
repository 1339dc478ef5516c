import {
  changeOrder,
  changeOrderDecision,
  changeOrderForField,
  changeOrderInput,
} from '@crm/domain/change-orders/records';
import * as f from '@crm/domain/fields';
import { defineCollections, defineEndpoints, done, pageQuery, pagesOf } from '../endpoint';

const shapes = { office: changeOrder, sales: changeOrder, field: changeOrderForField };

export const collections = defineCollections({
  changeOrders: { permission: 'changeOrders.read', record: shapes },
});

const read = { method: 'GET', access: 'changeOrders.read' } as const;
const edit = { access: 'changeOrders.edit', output: changeOrder } as const;

export const endpoints = defineEndpoints({
  listChangeOrders: {
    ...read,
    path: '/change-orders',
    summary: 'List change orders, oldest first',
    query: pageQuery.extend({ jobId: f.id.optional() }),
    output: pagesOf(shapes),
  },
  getChangeOrder: { ...read, path: '/change-orders/:id', summary: 'Read a change order', output: shapes },
  putChangeOrder: {
    ...edit,
    method: 'PUT',
    path: '/change-orders/:id',
    summary: 'Create or change a draft',
    write: 'queued',
    body: changeOrderInput,
  },
  deleteChangeOrder: {
    ...edit,
    method: 'DELETE',
    path: '/change-orders/:id',
    summary: 'Delete a draft',
    write: 'queued',
    output: done,
  },
  sendChangeOrder: {
    ...edit,
    method: 'POST',
    path: '/change-orders/:id/send',
    summary: 'Put a change order in the portal and tell the client; for a sent one, tell them again',
    write: 'online',
  },
  withdrawChangeOrder: {
    ...edit,
    method: 'POST',
    path: '/change-orders/:id/withdraw',
    summary: 'Take a sent change order back as a draft',
    write: 'online',
  },
  decideChangeOrder: {
    method: 'POST',
    path: '/portal/:token/change-orders/:id/decision',
    summary: 'Approve or decline a change order; the same answer again succeeds',
    access: 'portal',
    write: 'online',
    body: changeOrderDecision,
    output: done,
  },
});
