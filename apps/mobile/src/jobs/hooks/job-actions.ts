import type { Job, JobInput } from '@crm/domain/jobs/records';
import { api } from '@/api/client';
import { changedFields } from '@/components/changed-fields';
import { queueChanges } from '@/offline/record-writes';
import { applyRecord, whenSent } from '@/offline/sync';

/** Works offline. Completing does not, since it bills: that is `completeJob`. */
export async function changeJob(job: Job, values: JobInput): Promise<void> {
  const { id, title } = job;
  await queueChanges('jobs', { id, changes: changedFields(job, values), label: `Changes to job ${title}` });
}

export async function completeJob({ id }: Job): Promise<void> {
  await whenSent('jobs', id);
  applyRecord('jobs', await api.updateJob({ params: { id }, body: { status: 'completed' } }));
}

export async function billMilestone({ id }: Job, milestoneId: string): Promise<void> {
  await whenSent('jobs', id);
  applyRecord('jobs', await api.billMilestone({ params: { id, milestoneId } }));
}

export async function revokePortalLink({ id }: Job): Promise<void> {
  applyRecord('jobs', await api.revokePortalLink({ params: { id } }));
}
