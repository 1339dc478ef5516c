import * as f from '@crm/domain/fields';
import { jobProfit } from '@crm/domain/jobs/profit';
import { job, jobForField, jobForSales, jobInput, jobStatuses } from '@crm/domain/jobs/records';
import * as z from 'zod';
import { defineCollections, defineEndpoints, pageQuery, pagesOf } from '../endpoint';

const jobShapes = { office: job, sales: jobForSales, field: jobForField };

export const collections = defineCollections({ jobs: { permission: 'jobs.read', record: jobShapes } });

export const endpoints = defineEndpoints({
  listJobs: {
    method: 'GET',
    path: '/jobs',
    summary: 'List jobs, newest first',
    access: 'jobs.read',
    query: pageQuery.extend({
      status: z.enum([...jobStatuses, 'active']).optional(),
      clientId: f.id.optional(),
    }),
    output: pagesOf(jobShapes),
  },
  getJob: { method: 'GET', path: '/jobs/:id', summary: 'Read a job', access: 'jobs.read', output: jobShapes },
  getJobProfit: {
    method: 'GET',
    path: '/jobs/:id/profit',
    summary: 'What a job has invoiced before tax, less its expenses and labor',
    access: 'invoices',
    output: jobProfit,
  },
  updateJob: {
    method: 'PATCH',
    path: '/jobs/:id',
    summary: 'Change a job; completing it bills all that is left',
    access: 'jobs.manage',
    write: 'queued',
    body: jobInput,
    output: job,
  },
  billMilestone: {
    method: 'POST',
    path: '/jobs/:id/milestones/:milestoneId/bill',
    summary: 'Make and send a milestone’s invoice',
    access: 'invoices',
    write: 'online',
    output: job,
  },
  revokePortalLink: {
    method: 'POST',
    path: '/jobs/:id/revoke-link',
    summary: 'Replace the portal link with a new one',
    access: 'jobs.portalLink',
    write: 'online',
    output: jobShapes,
  },
});
