import type { MediaLinks } from '@crm/contract/areas/media';
import { inArray } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { CompanyContext } from '../context';
import { sendFile } from '../http/files';
import { Refusal } from '../http/refusal';
import type { MediaSize } from '../ports/media-store';
import { HOUR } from '../runtime/durations';
import type { Services } from '../services';
import { media } from './tables';

export type MediaRow = typeof media.$inferSelect;
type Grant = [fileId: string, size: MediaSize, mime: MediaRow['mime']];

const WINDOW = HOUR / 2;

/** A signed path that works for 30 to 60 minutes. It stays the same within a window, so browsers can cache it. */
export function mediaPath(services: Services, { fileId, mime }: MediaRow, size: MediaSize): string {
  const expiresAt = new Date((Math.floor(services.now().getTime() / WINDOW) + 2) * WINDOW);
  return `/files/${services.sealer.seal('media', [fileId, size, mime] satisfies Grant, expiresAt)}`;
}

export function mediaLinks(services: Services, row: MediaRow): MediaLinks {
  const urlOf = (size: MediaSize) => services.publicUrl() + mediaPath(services, row, size);
  return {
    ...row,
    key: row.id,
    url: urlOf('full'),
    thumbnailUrl: row.mime === 'image/jpeg' ? urlOf('thumbnail') : null,
  };
}

/** The company's media by key, with no check of who is asking: for keys read from a record already allowed. */
export async function loadMedia(
  ctx: CompanyContext,
  keys: readonly string[],
): Promise<Map<string, MediaRow>> {
  const rows =
    keys.length > 0
      ? await ctx.tx
          .select()
          .from(media)
          .where(inArray(media.id, [...new Set(keys)]))
      : [];
  return new Map(rows.map((row) => [row.id, row]));
}

export function serveMedia(app: FastifyInstance, services: Services): void {
  app.get<{ Params: { grant: string } }>('/files/:grant', async (request, reply) => {
    const grant = services.sealer.open<Grant>('media', request.params.grant);
    if (!grant) throw new Refusal(404, 'link_expired', 'This link has expired. Open the file again.');
    const [fileId, size, mime] = grant;
    const bytes = await services.mediaStore.read(fileId, size);
    reply.header('cache-control', `private, max-age=${WINDOW / 1000}`);
    return sendFile(reply, { bytes, mime, name: mime === 'image/jpeg' ? 'photo.jpg' : 'document.pdf' });
  });
}
