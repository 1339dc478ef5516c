import type { PortalData } from '@crm/contract/areas/portal';
import type { PortalContext } from '../context';
import { sentDocument } from '../estimates/document';
import { loadEstimate } from '../estimates/rows';
import { loadJobView } from './job/job-view';
import { pictureLinks } from './pictures';

export const linkedDocument = async (ctx: PortalContext) =>
  sentDocument(ctx, await loadEstimate(ctx, ctx.link.estimateId));

export async function portalData(ctx: PortalContext): Promise<PortalData> {
  const { document, pictures } = await linkedDocument(ctx);
  const job = document.signing && (await loadJobView(ctx));
  return { ...document, job, pictures: pictureLinks(ctx.services, pictures) };
}
