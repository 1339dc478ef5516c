import type { PortalData } from '@crm/contract/areas/portal';
import type { PortalContext } from '../context';
import { sentDocument } from '../estimates/document';
import { loadEstimate } from '../estimates/rows';
import { pictureLinks } from './pictures';

export async function portalData(ctx: PortalContext): Promise<PortalData> {
  const { document, pictures } = await sentDocument(ctx, await loadEstimate(ctx, ctx.link.estimateId));
  return { ...document, pictures: pictureLinks(ctx.services, pictures) };
}
