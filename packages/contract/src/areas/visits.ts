import * as f from '@crm/domain/fields';
import { visit, visitInput } from '@crm/domain/visits/records';
import { defineCollections, defineEndpoints, done, pageOf, pageQuery } from '../endpoint';

export const collections = defineCollections({ visits: { permission: 'jobs.read', record: visit } });

const read = { method: 'GET', access: 'jobs.read' } as const;
const edit = { path: '/visits/:id', access: 'visits.edit', write: 'queued' } as const;

export const endpoints = defineEndpoints({
  listVisits: {
    ...read,
    path: '/visits',
    summary: 'List visits, earliest first; `from` and `to` keep those that overlap that time',
    query: pageQuery.extend({
      jobId: f.id.optional(),
      leadId: f.id.optional(),
      memberId: f.id.optional(),
      from: f.instant.optional(),
      to: f.instant.optional(),
    }),
    output: pageOf(visit),
  },
  getVisit: { ...read, path: '/visits/:id', summary: 'Read a visit', output: visit },
  putVisit: {
    ...edit,
    method: 'PUT',
    summary: 'Book or change a visit to a job or a lead; the client is told of a new time',
    body: visitInput,
    output: visit,
  },
  deleteVisit: { ...edit, method: 'DELETE', summary: 'Cancel a visit and tell the client', output: done },
});
