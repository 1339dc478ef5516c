import type { PortalData } from '@crm/contract/areas/portal';
import type { PortalContext } from '../context';
import { sentDocument } from '../estimates/document';
import type { LoadedDocument } from '../estimates/document';
import { loadEstimate } from '../estimates/rows';
import { mediaPath } from '../media/links';
import type { Services } from '../services';

export function withPictureLinks(services: Services, { document, pictures }: LoadedDocument): PortalData {
  const linked = [...pictures].map(([key, row]) => {
    const picture = {
      width: row.width ?? 1,
      height: row.height ?? 1,
      full: mediaPath(services, row, 'full'),
      medium: mediaPath(services, row, 'medium'),
      thumbnail: mediaPath(services, row, 'thumbnail'),
    };
    return [key, picture] as const;
  });
  return { ...document, pictures: Object.fromEntries(linked) };
}

export async function portalData(ctx: PortalContext): Promise<PortalData> {
  const row = await loadEstimate(ctx, ctx.link.estimateId);
  return withPictureLinks(ctx.services, await sentDocument(ctx, row));
}
