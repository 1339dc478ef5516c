import { document, documentInput } from '@crm/domain/documents/records';
import * as f from '@crm/domain/fields';
import { defineCollections, defineEndpoints, done, pageOf, pageQuery } from '../endpoint';

export const collections = defineCollections({ documents: { permission: 'jobs.read', record: document } });

const edit = { path: '/documents/:id', access: 'documents.edit', write: 'queued' } as const;

export const endpoints = defineEndpoints({
  listDocuments: {
    method: 'GET',
    path: '/documents',
    summary: 'List job documents, newest first',
    access: 'jobs.read',
    query: pageQuery.extend({ jobId: f.id.optional() }),
    output: pageOf(document),
  },
  getDocument: {
    method: 'GET',
    path: '/documents/:id',
    summary: 'Read a job document',
    access: 'jobs.read',
    output: document,
  },
  putDocument: {
    ...edit,
    method: 'PUT',
    summary: 'Add an uploaded file to a job, hidden from the client unless it says otherwise, or change it',
    body: documentInput,
    output: document,
  },
  deleteDocument: { ...edit, method: 'DELETE', summary: 'Delete a job document', output: done },
  getPortalDocument: {
    method: 'GET',
    path: '/portal/:token/documents/:id',
    summary: 'The file of a job document, for as long as it is visible to the client',
    access: 'portal',
    output: 'file',
  },
});
