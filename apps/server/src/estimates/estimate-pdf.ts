import type { FastifyInstance } from 'fastify';
import type { FileOutput, Stages } from '../area';
import type { CompanyContext, Work } from '../context';
import { sendFile } from '../http/files';
import { openStaffLink } from '../http/staff-links';
import type { Services } from '../services';
import { companyStages } from '../stages';
import { currentDocument } from './document';
import type { LoadedDocument } from './document';
import { loadEstimate } from './rows';

export const PDF_ROUTE = '/files/estimates';
export const PREVIEW_ROUTE = '/p/preview';

/** Loads in a transaction, and draws after it. */
export async function estimatePdf<Context>(
  { services, read }: Stages<Context>,
  load: Work<Context, LoadedDocument>,
): Promise<FileOutput> {
  const loaded = await read(load);
  const { drawEstimate } = await import('../pdf/estimate/draw-estimate');
  return drawEstimate(services.mediaStore, loaded);
}

export const currentPdf = (stages: Stages<CompanyContext>, id: string) =>
  estimatePdf(stages, async (ctx) => currentDocument(ctx, await loadEstimate(ctx, id)));

export function serveEstimatePdfs(app: FastifyInstance, services: Services): void {
  app.get<{ Params: { grant: string } }>(`${PDF_ROUTE}/:grant`, async (request, reply) => {
    const { companyId, id } = openStaffLink(services, PDF_ROUTE, request.params.grant);
    const file = await currentPdf(companyStages(services, companyId), id);
    return sendFile(reply.header('cache-control', 'no-store'), file);
  });
}
