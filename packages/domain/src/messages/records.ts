import * as z from 'zod';
import { channels } from '../estimates/records';
import * as f from '../fields';

/** What a message or an inbox notice is about. */
export const subjectKinds = [
  'estimate',
  'lead',
  'job',
  'invoice',
  'change_order',
  'visit',
  'time_entry',
  'account',
] as const;
export type SubjectKind = (typeof subjectKinds)[number];

const about = { aboutKind: z.enum(subjectKinds), aboutId: f.out.text };

/** "cancelled" is an automatic message that no longer applied when its time came. */
export const messageStatuses = ['queued', 'sent', 'failed', 'cancelled'] as const;

/** A row of the message log. */
export const notification = z.object({
  ...f.recordFields,
  ...about,
  channel: z.enum(channels),
  to: f.out.text,
  template: f.out.text,
  subject: f.out.text,
  status: z.enum(messageStatuses),
  /** Why it failed or was cancelled. */
  reason: f.out.maybeText,
  sentAt: f.out.maybeText,
});
export type Notification = z.infer<typeof notification>;

/** An entry in a member's in-app inbox. */
export const notice = z.object({
  ...f.recordFields,
  ...about,
  title: f.out.text,
  body: f.out.text,
  readAt: f.out.maybeText,
});
export type Notice = z.infer<typeof notice>;
