import type { Placement } from '@crm/domain/visits/board';
import type { VisitDetails } from '@crm/domain/visits/form';
import type { Visit } from '@crm/domain/visits/records';
import { describeSpan } from '@crm/domain/visits/times';
import { attempt } from '@/components/attempt';
import { changedFields } from '@/components/changed-fields';
import { toast } from '@/components/toast';
import { deleteJobRecord } from '@/jobs/hooks/job-records';
import { newStamps, queueChanges, queueNew } from '@/offline/record-writes';
import { getRecord } from '@/offline/records';
import { getCompany } from '@/session/company';

type Details = Omit<VisitDetails, 'subjectId'>;
type Subject = Pick<Visit, 'jobId' | 'leadId'>;

const nameOf = ({ jobId, leadId }: Subject) =>
  getRecord('jobs', jobId)?.title ?? getRecord('leads', leadId)?.name ?? 'a client';

export function bookVisit(subject: Subject, details: Details): Promise<void> {
  const body = { ...subject, ...details };
  const record = { ...newStamps(), lead: null, ...body };
  return queueNew('visits', { record, body, label: `New visit for ${nameOf(subject)}` });
}

export async function changeVisit(visit: Visit, values: Partial<Details>): Promise<void> {
  const { id } = visit;
  const changes = changedFields(visit, values);
  // The two ends travel together: one alone could land on the wrong side of a colleague's other.
  const { start, end } = { ...visit, ...changes };
  const body = changes.start || changes.end ? { ...changes, start, end } : changes;
  await queueChanges('visits', { id, changes: body, label: `Changes to a visit for ${nameOf(visit)}` });
}

export const cancelVisit = (visit: Visit): Promise<void> =>
  deleteJobRecord('visits', visit, { label: `Cancel a visit for ${nameOf(visit)}` });

/** A drag is easily made by mistake, so its toast can undo it. */
export async function moveVisit(visit: Visit, placement: Placement): Promise<void> {
  if (Object.keys(changedFields(visit, placement)).length === 0) return;
  if (!(await attempt(() => changeVisit(visit, placement)))) return;
  const { start, end, memberIds } = visit;
  const undo = () => attempt(() => changeVisit({ ...visit, ...placement }, { start, end, memberIds }));
  toast.success(`Moved to ${describeSpan(placement, getCompany().timezone)}`, {
    action: { label: 'Undo', onPress: undo },
  });
}
