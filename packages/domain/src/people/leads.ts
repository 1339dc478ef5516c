import * as z from 'zod';
import * as f from '../fields';

export const leadStages = ['new', 'contacted', 'estimate_sent', 'won', 'lost'] as const;
export type LeadStage = (typeof leadStages)[number];

const leadForm = z.object({
  name: f.requiredText('Enter a name'),
  phone: f.clearable(f.phone),
  email: f.clearable(f.email),
  address: f.clearable(f.text(500).trim()),
  source: f.clearable(f.shortText),
});

/** The rule for a whole lead: the form checks it, and the server checks it after applying an edit. */
export const wholeLead = leadForm.refine((lead) => Boolean(lead.phone ?? lead.email), {
  path: ['phone'],
  error: 'Enter a phone number or an email address',
});

export const leadInput = leadForm
  .extend({
    notes: f.clearable(f.longText),
    stage: z.enum(leadStages),
    lostReason: f.clearable(f.longText),
    nextFollowUpAt: f.instant.nullable(),
    clientId: f.id.nullable(),
    ownerMemberId: f.id,
  })
  .partial();
export type LeadInput = z.infer<typeof leadInput>;

export const lead = z.object({
  ...f.recordFields,
  name: f.out.text,
  phone: f.out.maybeText,
  email: f.out.maybeText,
  address: f.out.maybeText,
  source: f.out.maybeText,
  notes: f.out.maybeText,
  stage: z.enum(leadStages),
  lostReason: f.out.maybeText,
  nextFollowUpAt: f.out.maybeText,
  followUpsSent: z.int(),
  clientId: f.out.maybeText,
  ownerMemberId: f.out.text,
});
export type Lead = z.infer<typeof lead>;
