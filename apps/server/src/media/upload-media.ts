import { randomUUID } from 'node:crypto';
import type { Stages, Upload } from '../area';
import type { StaffContext } from '../context';
import { conflict, Refusal } from '../http/refusal';
import { isOurPdf } from '../pdf/creator';
import { mediaLinks } from './links';
import { media } from './tables';
import { visibleMedia } from './visibility';

async function prepare(bytes: Buffer, acceptsPdf: boolean) {
  if (acceptsPdf && bytes.subarray(0, 5).toString() === '%PDF-') {
    return { mime: 'application/pdf' as const, priced: isOurPdf(bytes), files: { full: bytes } };
  }
  // sharp is loaded at the first upload, which keeps start-up quick.
  const { preparePicture } = await import('./prepare-picture');
  return preparePicture(bytes).catch((error: unknown) => {
    if (!(acceptsPdf && error instanceof Refusal && error.status === 415)) throw error;
    throw new Refusal(
      415,
      'not_a_document',
      'That file is neither a PDF nor a picture, or is damaged.',
      'file',
    );
  });
}

/** Uploading a key again changes nothing, so a device may retry freely. */
export async function uploadMedia(
  { services, write }: Stages<StaffContext>,
  file: Upload,
  { key = randomUUID(), accept }: { key?: string; accept?: string },
) {
  const { files, ...facts } = await prepare(file.bytes, accept === 'document');
  const fileId = randomUUID();
  await services.mediaStore.write(fileId, files);

  const [stored] = await write(async (ctx) => {
    await ctx.tx
      .insert(media)
      .values({ ...facts, id: key, fileId, uploadedBy: ctx.member.id })
      .onConflictDoNothing();
    return visibleMedia(ctx, [key]);
  });
  if (stored?.fileId !== fileId) await services.mediaStore.remove(fileId);
  if (!stored) throw conflict('key_taken', 'That key belongs to another file');
  return mediaLinks(services, stored);
}
