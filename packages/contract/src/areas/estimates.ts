import { estimateContent } from '@crm/domain/estimates/content';
import {
  choice,
  drawing,
  estimate,
  estimateInput,
  estimateStatuses,
  estimateSummary,
  sendInput,
  template,
  templateInput,
} from '@crm/domain/estimates/records';
import * as f from '@crm/domain/fields';
import { notification } from '@crm/domain/messages/records';
import * as z from 'zod';
import { defineCollections, defineEndpoints, done, link, pageOf, pageQuery } from '../endpoint';

export const collections = defineCollections({
  estimates: { permission: 'estimates', record: estimate },
  templates: { permission: 'estimates', record: template },
});

const sent = z.object({ portalUrl: f.out.text, revision: z.int(), notifications: z.array(notification) });

const revision = z.object({
  revision: z.int(),
  sentAt: f.out.text,
  sha256: f.out.text,
  content: estimateContent,
});

const acceptance = choice.extend({
  /** The version on the device's screen. It is frozen as a revision, unless it is the one last sent. */
  baseVersion: z.int().min(0),
  method: z.enum(['in_person', 'paper', 'phone']),
  name: f.requiredText('Enter the client’s full name'),
  /** Required in person. */
  consent: z.boolean().optional(),
  drawing: drawing.nullish(),
  note: f.longText.nullish(),
});

export type Acceptance = z.infer<typeof acceptance>;

const read = { method: 'GET', access: 'estimates' } as const;
const action = { method: 'POST', access: 'estimates', write: 'online' } as const;
const queued = { access: 'estimates', write: 'queued' } as const;

export const endpoints = defineEndpoints({
  listEstimates: {
    ...read,
    path: '/estimates',
    summary: 'List estimates, newest first',
    query: pageQuery.extend({ status: z.enum(estimateStatuses).optional(), q: f.shortText.optional() }),
    output: pageOf(estimateSummary),
  },
  getEstimate: { ...read, path: '/estimates/:id', summary: 'Read an estimate', output: estimate },
  putEstimate: {
    ...queued,
    method: 'PUT',
    path: '/estimates/:id',
    summary: 'Create or change an estimate; a stale `baseVersion` gets 409 version_conflict',
    body: estimateInput,
    output: estimate,
  },
  deleteEstimate: {
    ...queued,
    method: 'DELETE',
    path: '/estimates/:id',
    summary: 'Delete a draft',
    output: done,
  },
  sendEstimate: {
    ...queued,
    method: 'POST',
    path: '/estimates/:id/send',
    summary: 'Freeze a revision and send it; with nothing changed, send the last one again',
    body: sendInput,
    output: sent,
  },
  extendEstimate: {
    ...action,
    path: '/estimates/:id/extend',
    summary: 'Move the expiry date of a sent or expired estimate',
    body: z.object({ expiresAt: f.day }),
    output: estimate,
  },
  withdrawEstimate: {
    ...action,
    path: '/estimates/:id/withdraw',
    summary: 'Withdraw a sent estimate',
    output: estimate,
  },
  revokeEstimateLink: {
    ...action,
    path: '/estimates/:id/revoke-link',
    summary: 'Give a sent estimate a new portal link; the old one stops working',
    output: estimate,
  },
  acceptEstimate: {
    ...action,
    path: '/estimates/:id/accept',
    summary: 'Sign in person, or record an acceptance given on paper or by phone',
    body: acceptance,
    output: estimate,
  },
  listRevisions: {
    ...read,
    path: '/estimates/:id/revisions',
    summary: 'Every revision sent, oldest first',
    output: z.object({ items: z.array(revision) }),
  },
  getEstimatePdf: { ...read, path: '/estimates/:id/pdf', summary: 'The PDF', output: 'file' },
  getEstimatePdfUrl: {
    ...read,
    path: '/estimates/:id/pdf-url',
    summary: 'A signed, short-lived link to the PDF',
    output: link,
  },
  getEstimatePreviewUrl: {
    ...read,
    path: '/estimates/:id/preview-url',
    summary: 'A signed, short-lived link to the client’s page, which does not count as a view',
    output: link,
  },
  listTemplates: {
    ...read,
    path: '/templates',
    summary: 'List templates by name',
    query: pageQuery,
    output: pageOf(template),
  },
  getTemplate: { ...read, path: '/templates/:id', summary: 'Read a template', output: template },
  putTemplate: {
    ...queued,
    method: 'PUT',
    path: '/templates/:id',
    summary: 'Create or change a template',
    body: templateInput,
    output: template,
  },
  deleteTemplate: {
    ...queued,
    method: 'DELETE',
    path: '/templates/:id',
    summary: 'Delete a template',
    output: done,
  },
});
