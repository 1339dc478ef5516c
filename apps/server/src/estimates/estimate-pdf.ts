import type { FileOutput, Stages } from '../area';
import type { CompanyContext, Work } from '../context';
import { serveStaffFiles } from '../http/staff-links';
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

export const serveEstimatePdfs = serveStaffFiles(PDF_ROUTE, currentPdf);
