import { isActive } from '@crm/domain/jobs/records';
import { maySchedule, whyNotSpan } from '@crm/domain/visits/records';
import type { VisitInput } from '@crm/domain/visits/records';
import { eq } from 'drizzle-orm';
import type { StaffContext } from '../context';
import { insertRow, updateRow } from '../db/rows';
import { conflict, forbidden, invalid } from '../http/refusal';
import { assignToJob } from '../jobs/access';
import { jobSource } from '../jobs/source';
import { jobs } from '../jobs/tables';
import { leadSource } from '../people/sources';
import { assertNotDeleted } from '../sync/deleted';
import { findForPut, findRow, getRow, removeRows, touchRows } from '../sync/source';
import { accessChanged, assertActiveMembers } from '../team/members';
import { visitSource } from './source';
import { visits } from './tables';
import type { VisitRow } from './tables';
import { tellClient } from './tell-client';

type Subject = Pick<VisitRow, 'jobId' | 'leadId'>;

async function demandScheduling(ctx: StaffContext, { jobId, leadId }: Subject): Promise<void> {
  const lead = leadId ? await findRow(ctx, leadSource, leadId) : undefined;
  if (!maySchedule(ctx.member, { jobId, leadOwnerId: lead?.ownerMemberId })) throw forbidden();
}

async function newSubject(ctx: StaffContext, { jobId, leadId }: VisitInput): Promise<Subject> {
  if (jobId && leadId) throw invalid('Choose a job or a lead, not both', 'leadId');
  if (jobId) {
    const job = await getRow(ctx, jobSource, jobId);
    if (job.status === 'cancelled') throw conflict('job_cancelled', 'Reopen this job to book a visit.');
    // Devices may have left a long-closed job out of their copy.
    if (!isActive(job.status)) await touchRows(ctx, jobs, eq(jobs.id, jobId));
    return { jobId, leadId: null };
  }
  if (!leadId) throw invalid('Choose a job or a lead', 'jobId');
  const { stage } = await getRow(ctx, leadSource, leadId);
  if (stage === 'lost') throw conflict('lead_lost', 'This lead is lost. Reopen it to book a visit.');
  return { jobId: null, leadId };
}

function sameSubject({ jobId, leadId }: VisitRow, input: VisitInput): Subject {
  if (input.jobId && input.jobId !== jobId) throw invalid('A visit cannot move to another job', 'jobId');
  if (input.leadId && input.leadId !== leadId) throw invalid('A visit cannot move to another lead', 'leadId');
  return { jobId, leadId };
}

function detailsOf(subject: Subject, before: VisitRow | undefined, input: VisitInput) {
  const {
    start,
    end,
    memberIds = [],
    kind = subject.jobId ? 'work' : 'site_visit',
  } = { ...before, ...input };
  if (!start) throw invalid('Enter a start', 'start');
  if (!end) throw invalid('Enter an end', 'end');
  const problem = whyNotSpan({ start, end });
  if (problem) throw invalid(problem, 'end');
  if (kind === 'work' && !subject.jobId) throw invalid('A lead can have only a site visit', 'kind');
  return { start, end, kind, memberIds: [...new Set(memberIds)] };
}

async function seatMembers(ctx: StaffContext, visit: VisitRow, former: readonly string[]): Promise<void> {
  const added = visit.memberIds.filter((id) => !former.includes(id));
  await assertActiveMembers(ctx, added, 'memberIds');
  const isOver = new Date(visit.end) <= ctx.now;
  if (visit.jobId) await assignToJob(ctx, visit.jobId, isOver ? added : visit.memberIds);
  // Being on a lead's visit may be all that let them see it.
  const removed = former.filter((id) => !visit.memberIds.includes(id));
  if (visit.leadId) await accessChanged(ctx, removed);
}

export async function saveVisit(ctx: StaffContext, id: string, input: VisitInput): Promise<VisitRow> {
  const before = await findForPut(ctx, visitSource, id);
  if (!before) await assertNotDeleted(ctx, visitSource, id);
  const subject = before ? sameSubject(before, input) : await newSubject(ctx, input);
  await demandScheduling(ctx, subject);
  const details = detailsOf(subject, before, input);

  const visit = before
    ? await updateRow(ctx.tx, visits, id, details)
    : await insertRow(ctx.tx, visits, { id, ...subject, ...details });
  await seatMembers(ctx, visit, before?.memberIds ?? []);
  if (visit.start !== before?.start || visit.end !== before.end) await tellClient(ctx, visit, 'booked');
  return visit;
}

export async function cancelVisit(ctx: StaffContext, visit: VisitRow): Promise<void> {
  await demandScheduling(ctx, visit);
  await removeRows(ctx, visitSource, [visit.id]);
  await tellClient(ctx, visit, 'cancelled');
}
