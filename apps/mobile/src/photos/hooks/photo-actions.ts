import type { Job } from '@crm/domain/jobs/records';
import { photoPhaseLabels } from '@crm/domain/photos/records';
import type { JobPhoto, PhotoPhase } from '@crm/domain/photos/records';
import { deleteJobRecord } from '@/jobs/hooks/job-records';
import { newId } from '@/offline/ids';
import { queueChanges, queueNew } from '@/offline/record-writes';
import { getMember } from '@/session/company';

export async function addPhotos(job: Job, phase: PhotoPhase, keys: readonly string[]): Promise<void> {
  const start = Date.now();
  const label = `${photoPhaseLabels[phase]} photo on ${job.title}`;
  const saves = keys.map((key, position) => {
    const id = newId();
    // A millisecond apart, so that they keep the order in which they were picked.
    const takenAt = new Date(start + position).toISOString();
    const body = { jobId: job.id, key, phase, takenAt };
    const fresh = { id, createdAt: takenAt, updatedAt: takenAt, byMemberId: getMember().id };
    const record = { ...fresh, ...body, clientVisible: false };
    return queueNew('photos', { record, body, label });
  });
  await Promise.all(saves);
}

export const changePhoto = (
  job: Job,
  { id }: JobPhoto,
  changes: Partial<Pick<JobPhoto, 'phase' | 'clientVisible'>>,
): Promise<void> => queueChanges('photos', { id, changes, label: `Changes to a photo on ${job.title}` });

export const deletePhoto = (job: Job, photo: JobPhoto): Promise<void> =>
  deleteJobRecord('photos', photo, { label: `Delete a photo on ${job.title}`, mediaKey: photo.key });
