import * as z from 'zod';
import * as f from '../fields';
import { MAX_ASSIGNEES } from '../jobs/records';
import { reachOf } from '../permissions';
import type { Role } from '../permissions';

export const visitKinds = ['site_visit', 'work'] as const;
export type VisitKind = (typeof visitKinds)[number];

export const visitKindLabels: Record<VisitKind, string> = { site_visit: 'Site visit', work: 'Work visit' };

export const MAX_VISIT_DAYS = 366;

export const visitInput = z
  .object({
    jobId: f.id.nullable(),
    leadId: f.id.nullable(),
    kind: z.enum(visitKinds, `Choose one of: ${visitKinds.join(', ')}`),
    start: f.instant,
    end: f.instant,
    memberIds: z.array(f.id).max(MAX_ASSIGNEES, `Assign at most ${MAX_ASSIGNEES} people`),
  })
  .partial();
export type VisitInput = z.infer<typeof visitInput>;

export const visit = z.object({
  ...f.recordFields,
  /** Null on a site visit to a lead that has no job yet. */
  jobId: f.out.maybeText,
  leadId: f.out.maybeText,
  /** All that someone who goes there may know of a lead that is not theirs. */
  lead: z.object({ name: f.out.text, address: f.out.maybeText, phone: f.out.maybeText }).nullable(),
  kind: z.enum(visitKinds),
  start: f.out.text,
  end: f.out.text,
  memberIds: z.array(f.out.text),
});
export type Visit = z.infer<typeof visit>;
export type Span = Pick<Visit, 'start' | 'end'>;

/** What is wrong with a visit's end, if anything. */
export function whyNotSpan({ start, end }: Span): string | null {
  const days = (Date.parse(end) - Date.parse(start)) / 86_400_000;
  if (days <= 0) return 'The end must be after the start';
  return days > MAX_VISIT_DAYS ? `A visit lasts at most ${MAX_VISIT_DAYS} days` : null;
}

/** The office schedules anything. Sales schedule their own leads, until the visit belongs to a job. */
export function maySchedule(
  member: { id: string; role: Role },
  { jobId, leadOwnerId }: { jobId: string | null; leadOwnerId?: string },
): boolean {
  const reach = reachOf(member.role, 'visits.edit');
  return reach === 'all' || (reach === 'own' && jobId === null && leadOwnerId === member.id);
}
