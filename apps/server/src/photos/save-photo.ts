import { likelyPhase, mayChangePhoto } from '@crm/domain/photos/records';
import type { PhotoInput } from '@crm/domain/photos/records';
import type { StaffContext } from '../context';
import { insertRow, updateRow } from '../db/rows';
import { forbidden } from '../http/refusal';
import { admitJobFile, assertSameFile, demandToShowOrHide } from '../jobs/job-files';
import { assertPicture } from '../media/filing';
import { findForPut, getRow, removeRows } from '../sync/source';
import { photoSource } from './source';
import { photos } from './tables';

async function addPhoto(ctx: StaffContext, id: string, input: PhotoInput) {
  const { job, file } = await admitJobFile(ctx, photoSource, id, input);
  assertPicture(file, 'key');
  const { phase = likelyPhase(job.status), takenAt = ctx.now.toISOString(), clientVisible } = input;
  const row = { id, jobId: job.id, key: file.id, phase, takenAt, clientVisible, byMemberId: ctx.member.id };
  return insertRow(ctx.tx, photos, row);
}

export async function savePhoto(ctx: StaffContext, id: string, input: PhotoInput) {
  const before = await findForPut(ctx, photoSource, id);
  demandToShowOrHide(ctx, 'photos.visibility', before, input);
  if (!before) return addPhoto(ctx, id, input);

  assertSameFile(photoSource.noun, before, input);
  const { phase, takenAt, clientVisible } = { ...before, ...input };
  const isRelabelled = phase !== before.phase || takenAt !== before.takenAt;
  if (isRelabelled && !mayChangePhoto(ctx.member, before)) throw forbidden();
  return updateRow(ctx.tx, photos, id, { phase, takenAt, clientVisible });
}

export async function deletePhoto(ctx: StaffContext, id: string): Promise<void> {
  if (!mayChangePhoto(ctx.member, await getRow(ctx, photoSource, id))) throw forbidden();
  await removeRows(ctx, photoSource, [id]);
}
