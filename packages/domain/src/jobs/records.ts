import * as z from 'zod';
import { tax } from '../estimates/content';
import * as f from '../fields';
import { rating } from '../ratings/records';
import { jobMilestone } from './milestones';

export const jobStatuses = ['scheduled', 'in_progress', 'on_hold', 'completed', 'cancelled'] as const;
export type JobStatus = (typeof jobStatuses)[number];

export const activeStatuses = ['scheduled', 'in_progress', 'on_hold'] as const satisfies JobStatus[];
export const isActive = (status: JobStatus): boolean => activeStatuses.some((active) => active === status);

export const jobStatusLabels: Record<JobStatus, string> = {
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  on_hold: 'On hold',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

/** A job closes from any active status, and a closed one can only be reopened. */
export function whyNotStatus(from: JobStatus, to: JobStatus): string | null {
  if (from === to || isActive(from) || isActive(to)) return null;
  return `This job is ${jobStatusLabels[from].toLowerCase()}. Reopen it first.`;
}

/** Devices start with the jobs and invoices that are open, or that changed within this many days. */
export const MIRRORED_DAYS = 400;

export const MAX_ASSIGNEES = 200;

export const jobInput = z
  .object({
    title: f.requiredText('Enter a title'),
    address: f.clearable(f.text(500)),
    status: z.enum(jobStatuses, `Choose one of: ${jobStatuses.join(', ')}`),
    assignedMemberIds: z.array(f.id).max(MAX_ASSIGNEES, `Assign at most ${MAX_ASSIGNEES} people`),
  })
  .partial();
export type JobInput = z.infer<typeof jobInput>;

export const statusChange = z.object({ status: z.enum(jobStatuses), at: f.out.text });
export type StatusChange = z.infer<typeof statusChange>;

export const jobForField = z.object({
  ...f.recordFields,
  clientId: f.out.text,
  title: f.out.text,
  address: f.out.maybeText,
  status: z.enum(jobStatuses),
  assignedMemberIds: z.array(f.out.text),
  /** The days of approved change orders. */
  daysAdded: z.int(),
  completedAt: f.out.maybeText,
});

export const jobForSales = jobForField.extend({
  estimateId: f.out.text,
  /** The estimate's author. */
  authorId: f.out.text,
  /** Before tax, with approved change orders. */
  contractValue: f.out.text,
  /** The contract's rates, which change orders bear too. */
  taxes: f.stored(z.array(tax)),
  portalUrl: f.out.maybeText,
});

export const job = jobForSales.extend({
  milestones: f.stored(z.array(jobMilestone)),
  /** What negative change orders took off beyond all that was unpaid, less refunds since. */
  owedToClient: f.out.text,
  rating: rating.nullable(),
  accountingId: f.out.maybeText,
});
export type OfficeJob = z.infer<typeof job>;
export type Job = z.infer<typeof jobForField> & Partial<OfficeJob>;
