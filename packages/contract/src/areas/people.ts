import { client, clientForField, clientInput } from '@crm/domain/people/clients';
import { lead, leadInput, leadStages } from '@crm/domain/people/leads';
import * as z from 'zod';
import { defineCollections, defineEndpoints, done, pageOf, pageQuery, pagesOf } from '../endpoint';

const clientShapes = { office: client, sales: client, field: clientForField };

export const collections = defineCollections({
  leads: { permission: 'leads', record: lead },
  clients: { permission: 'clients.read', record: clientShapes },
});

export const endpoints = defineEndpoints({
  listLeads: {
    method: 'GET',
    path: '/leads',
    summary: 'List leads, newest first',
    access: 'leads',
    query: pageQuery.extend({ stage: z.enum(leadStages).optional() }),
    output: pageOf(lead),
  },
  getLead: { method: 'GET', path: '/leads/:id', summary: 'Read a lead', access: 'leads', output: lead },
  putLead: {
    method: 'PUT',
    path: '/leads/:id',
    summary: 'Create or change a lead',
    access: 'leads',
    write: 'queued',
    body: leadInput,
    output: lead,
  },
  listClients: {
    method: 'GET',
    path: '/clients',
    summary: 'List clients by name',
    access: 'clients.read',
    query: pageQuery,
    output: pagesOf(clientShapes),
  },
  getClient: {
    method: 'GET',
    path: '/clients/:id',
    summary: 'Read a client',
    access: 'clients.read',
    output: clientShapes,
  },
  putClient: {
    method: 'PUT',
    path: '/clients/:id',
    summary: 'Create or change a client',
    access: 'clients.edit',
    write: 'queued',
    body: clientInput,
    output: client,
  },
  deleteClient: {
    method: 'DELETE',
    path: '/clients/:id',
    summary: 'Delete a client who has no estimate, job or invoice',
    access: 'clients.edit',
    write: 'online',
    output: done,
  },
});
