import { endpoints } from '@crm/contract/areas/photos';
import { urlOf } from '@crm/contract/client';
import type { ClientJobPhoto } from '@crm/domain/jobs/client-view';
import { and, eq } from 'drizzle-orm';
import type { FileOutput, Stages } from '../area';
import type { PortalContext } from '../context';
import { readShownFile, shownToClient } from '../jobs/job-files';
import type { MediaSize } from '../ports/media-store';
import { photos } from './tables';

export async function clientPhotos(ctx: PortalContext, jobId: string): Promise<ClientJobPhoto[]> {
  const rows = await ctx.tx
    .select()
    .from(photos)
    .where(shownToClient(photos, jobId))
    .orderBy(photos.takenAt, photos.id);
  return rows.map(({ id, phase, takenAt }) => {
    const pathTo = (size: MediaSize) =>
      urlOf(endpoints.getPortalPhoto, { params: { token: ctx.link.token, id }, query: { size } });
    return { id, phase, takenAt, url: pathTo('full'), thumbnailUrl: pathTo('thumbnail') };
  });
}

export async function clientPhotoFile(
  stages: Stages<PortalContext>,
  id: string,
  size?: MediaSize,
): Promise<FileOutput> {
  const { row, mime, bytes } = await readShownFile(
    stages,
    ({ tx }, jobId) =>
      tx
        .select()
        .from(photos)
        .where(and(eq(photos.id, id), shownToClient(photos, jobId))),
    size,
  );
  return { name: `${row.phase}.jpg`, mime, bytes };
}
