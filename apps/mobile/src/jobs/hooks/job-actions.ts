import type { Job, JobInput } from '@crm/domain/jobs/records';
import { api } from '@/api/client';
import { changedFields } from '@/components/changed-fields';
import { enqueue } from '@/offline/outbox';
import { applyRecord, whenSent } from '@/offline/sync';

/** Works offline. Completing does not, since it bills: that is `completeJob`. */
export async function changeJob(job: Job, values: JobInput): Promise<void> {
  const { id, title } = job;
  const body = changedFields(job, values);
  if (Object.keys(body).length === 0) return;
  const effects = [{ collection: 'jobs' as const, id, patch: body }];
  await enqueue('updateJob', { params: { id }, body }, { label: `Changes to job ${title}`, effects });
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
