import * as z from 'zod';
import { line, taxShare } from '../estimates/content';
import * as f from '../fields';
import { limits } from '../limits';

export const changeOrderStatuses = ['draft', 'sent', 'approved', 'declined'] as const;
export type ChangeOrderStatus = (typeof changeOrderStatuses)[number];

export const changeOrderStatusLabels: Record<ChangeOrderStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  approved: 'Approved',
  declined: 'Declined',
};

const MAX_DAYS_CHANGED = 3650;

export const changeOrderContent = z.object({
  description: f.longText,
  lines: z.array(line).max(limits.linesPerOption, `Use at most ${limits.linesPerOption} lines`),
  /** Negative when the change shortens the job. */
  daysAdded: z
    .int('Enter a whole number of days')
    .min(-MAX_DAYS_CHANGED, `Enter −${MAX_DAYS_CHANGED} or more`)
    .max(MAX_DAYS_CHANGED, `Enter ${MAX_DAYS_CHANGED} or less`),
});
export type ChangeOrderContent = z.infer<typeof changeOrderContent>;

export const changeOrderInput = changeOrderContent.extend({ jobId: f.id }).partial();

export const changeOrderForField = z.object({
  ...f.recordFields,
  jobId: f.out.text,
  /** Counts from 1 on each job. Null on a device until the server has numbered the draft. */
  number: z.int().nullable(),
  description: f.out.text,
  status: z.enum(changeOrderStatuses),
});

export const changeOrder = changeOrderForField.extend({
  lines: f.stored(z.array(line)),
  daysAdded: z.int(),
  /** The sum of the lines, before tax. */
  amount: f.out.text,
  taxes: f.stored(z.array(taxShare)),
  total: f.out.text,
  sentAt: f.out.maybeText,
  decidedAt: f.out.maybeText,
  declineReason: f.out.maybeText,
});
export type PricedChangeOrder = z.infer<typeof changeOrder>;
export type ChangeOrder = z.infer<typeof changeOrderForField> & Partial<PricedChangeOrder>;

export const changeOrderDecision = z.object({
  decision: z.enum(['approved', 'declined']),
  /** The `sentAt` of the change order that the page showed. One sent again since is refused. */
  sentAt: f.instant.optional(),
  reason: f.clearable(f.longText),
});
export type ChangeOrderDecision = z.infer<typeof changeOrderDecision>;

export const changeOrderName = ({ number }: Pick<ChangeOrder, 'number'>): string =>
  number === null ? 'New change order' : `Change order ${number}`;

/** "Adds 3 days", "Saves 1 day", or null when the timing stays as it is. */
export function describeDays(days: number): string | null {
  if (days === 0) return null;
  return `${days > 0 ? 'Adds' : 'Saves'} ${Math.abs(days)} ${Math.abs(days) === 1 ? 'day' : 'days'}`;
}
