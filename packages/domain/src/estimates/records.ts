// An estimate as the API takes and returns it.
import * as z from 'zod';
import * as f from '../fields';
import { limits } from '../limits';
import { estimateContent, option } from './content';

export const estimateStatuses = [
  'draft',
  'sent',
  'viewed',
  'signed',
  'declined',
  'expired',
  'withdrawn',
] as const;
export type EstimateStatus = (typeof estimateStatuses)[number];

/** The client can still sign an estimate in one of these. */
const openStatuses = ['sent', 'viewed'] as const satisfies readonly EstimateStatus[];
export const isOpen = (status: EstimateStatus): boolean => openStatuses.some((open) => open === status);

export const estimateInput = estimateContent.partial().extend({
  leadId: f.id.nullish(),
  clientId: f.id.nullish(),
  baseVersion: z.int().min(0).nullish(),
});
export type EstimateInput = z.infer<typeof estimateInput>;

export const totals = z.object({
  subtotal: f.out.text,
  discount: f.out.text,
  tax: f.out.text,
  total: f.out.text,
});
export type Totals = z.infer<typeof totals>;

const estimateEventKinds = [
  'sent',
  'resent',
  'viewed',
  'signed',
  'declined',
  'extended',
  'withdrawn',
  'expired',
] as const;

export const estimateEvent = z.object({
  kind: z.enum(estimateEventKinds),
  at: f.out.text,
  revision: z.int(),
  detail: f.out.maybeText,
});
export type EstimateEvent = z.infer<typeof estimateEvent>;

export const signingMethods = ['portal', 'in_person', 'paper', 'phone'] as const;
export type SigningMethod = (typeof signingMethods)[number];

/** A list row: everything but the content. */
export const estimateSummary = z.object({
  ...f.recordFields,
  /** Null on a device until the server has numbered the draft. */
  number: z.int().nullable(),
  /** Rises with each saved edit; sending, viewing and signing leave it alone. */
  version: z.int(),
  status: z.enum(estimateStatuses),
  title: f.out.text,
  leadId: f.out.maybeText,
  clientId: f.out.maybeText,
  authorId: f.out.text,
  expiresAt: f.out.maybeText,
  /** The expiry date that the client has, which an unsent edit of `expiresAt` does not move. */
  validThrough: f.out.maybeText.optional(),
  /** The signed total, else the recommended option's, else the lowest. */
  total: f.out.text,
  /** The last revision sent, or 0. */
  revision: z.int(),
  hasUnsentChanges: z.boolean(),
  sentAt: f.out.maybeText,
  viewedAt: f.out.maybeText,
  signedAt: f.out.maybeText,
  jobId: f.out.maybeText,
});
export type EstimateSummary = z.infer<typeof estimateSummary>;

const content = estimateContent.shape;

export const estimate = estimateSummary.extend({
  terms: f.out.maybeText,
  taxes: f.stored(content.taxes),
  /** `totals` is without add-ons, and is absent from edits that a device has not sent yet. */
  options: f.stored(z.array(option.safeExtend({ totals: totals.optional() }))),
  recommendedOptionId: f.out.maybeText,
  paymentSchedule: f.stored(content.paymentSchedule),
  priceDisplay: content.priceDisplay,
  measures: f.stored(content.measures),
  photoKeys: f.stored(content.photoKeys),
  photoNotes: f.stored(content.photoNotes),
  portalUrl: f.out.maybeText,
  chosenOptionId: f.out.maybeText,
  chosenAddOnIds: z.array(f.out.text),
  signature: z.object({ name: f.out.text, method: z.enum(signingMethods) }).nullable(),
  timeline: z.array(estimateEvent),
});
export type Estimate = z.infer<typeof estimate>;

export const templateInput = z.object({
  name: f.requiredText('Name the template').optional(),
  content: estimateContent.optional(),
});

export const template = z.object({ ...f.recordFields, name: f.out.text, content: f.stored(estimateContent) });
export type Template = z.infer<typeof template>;

export const channels = ['email', 'sms'] as const;
export type Channel = (typeof channels)[number];

export const sendInput = z.object({
  channels: z.array(z.enum(channels)).max(channels.length),
  message: f.longText.nullish(),
  /** When given, the send is refused if the estimate has been edited since this version. */
  baseVersion: z.int().min(0).nullish(),
});

/** A drawn signature: strokes of [x, y] points in a box of the given size. */
export const drawing = z.object({
  width: z.number().min(1).max(10_000),
  height: z.number().min(1).max(10_000),
  strokes: z.array(z.array(z.tuple([z.number(), z.number()])).max(5000)).max(200),
});
export type Drawing = z.infer<typeof drawing>;

/** What a client picks, with the total that they were shown for it. */
export const choice = z.object({
  optionId: f.id,
  addOnIds: z.array(f.id).max(limits.addOnsPerOption).default([]),
  total: f.amount,
  name: f.requiredText('Enter your full name'),
});
export type Choice = z.infer<typeof choice>;

export const CONSENT_WORDING =
  'I accept this estimate and its terms, and agree that my electronic signature has the same effect as one written by hand.';
