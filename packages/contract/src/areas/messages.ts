import * as f from '@crm/domain/fields';
import { limits } from '@crm/domain/limits';
import { messageStatuses, notice, notification } from '@crm/domain/messages/records';
import * as z from 'zod';
import { defineCollections, defineEndpoints, done, pageOf, pageQuery } from '../endpoint';

export const collections = defineCollections({
  inbox: { permission: 'member', record: notice },
});

export const endpoints = defineEndpoints({
  listInbox: {
    method: 'GET',
    path: '/inbox',
    summary: 'The member’s notices, newest first',
    access: 'member',
    query: pageQuery,
    output: pageOf(notice),
  },
  markInboxRead: {
    method: 'POST',
    path: '/inbox/read',
    summary: 'Mark notices as read',
    access: 'member',
    write: 'queued',
    body: z.object({ ids: z.array(f.id).max(limits.pageSize) }),
    output: done,
  },
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'The log of emails and texts, newest first',
    access: 'messages',
    query: pageQuery.extend({ aboutId: f.id.optional(), status: z.enum(messageStatuses).optional() }),
    output: pageOf(notification),
  },
  retryNotification: {
    method: 'POST',
    path: '/notifications/:id/retry',
    summary: 'Queue a failed message again',
    access: 'messages',
    write: 'online',
    output: notification,
  },
  getTransports: {
    method: 'GET',
    path: '/transports',
    summary: 'Which channels this server can send on, and whether its links open beyond its own computer',
    access: 'member',
    output: z.object({ email: z.boolean(), sms: z.boolean(), linksAreLocal: z.boolean() }),
  },
});
