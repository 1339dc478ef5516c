import * as z from 'zod';
import * as f from '../fields';
import type { JobStatus } from '../jobs/records';
import { reachOf } from '../permissions';
import type { Role } from '../permissions';

export const photoPhases = ['before', 'progress', 'after'] as const;
export type PhotoPhase = (typeof photoPhases)[number];

export const photoPhaseLabels: Record<PhotoPhase, string> = {
  before: 'Before',
  progress: 'Progress',
  after: 'After',
};

/** What a photo taken now most likely shows. */
export function likelyPhase(status: JobStatus): PhotoPhase {
  if (status === 'scheduled') return 'before';
  return status === 'completed' ? 'after' : 'progress';
}

export const photoInput = z
  .object({
    jobId: f.id,
    key: f.mediaKey,
    phase: z.enum(photoPhases, `Choose one of: ${photoPhases.join(', ')}`),
    clientVisible: z.boolean('Must be true or false'),
    takenAt: f.instant,
  })
  .partial();
export type PhotoInput = z.infer<typeof photoInput>;

export const photo = z.object({
  ...f.recordFields,
  jobId: f.out.text,
  key: f.out.text,
  phase: z.enum(photoPhases),
  clientVisible: z.boolean(),
  takenAt: f.out.text,
  byMemberId: f.out.text,
});
export type JobPhoto = z.infer<typeof photo>;

/** Whether a member who sees a photo may also relabel or delete it. */
export const mayChangePhoto = (
  member: { id: string; role: Role },
  { byMemberId }: Pick<JobPhoto, 'byMemberId'>,
): boolean => reachOf(member.role, 'photos.change') !== 'own' || byMemberId === member.id;
