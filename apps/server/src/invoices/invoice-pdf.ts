import { clientInvoice } from '@crm/domain/jobs/client-view';
import { portalTabUrl } from '@crm/domain/jobs/portal-tabs';
import type { FileOutput, Stages } from '../area';
import type { CompanyContext, Work } from '../context';
import { letterheadOf } from '../estimates/document';
import { serveStaffFiles } from '../http/staff-links';
import { jobContact } from '../jobs/rows';
import { loadMedia } from '../media/links';
import { loadInvoice } from './rows';
import type { LoadedInvoice } from './rows';

export const PDF_ROUTE = '/files/invoices';

/** Loads in a transaction, and draws after it. */
export async function invoicePdf<Context extends CompanyContext>(
  { services, read }: Stages<Context>,
  find: Work<Context, LoadedInvoice>,
): Promise<FileOutput> {
  const { logoRow, ...document } = await read(async (ctx) => {
    const invoice = await find(ctx);
    const { job, client, portalUrl } = await jobContact(ctx, invoice.jobId);
    const { logoKey, paymentInstructions, payLink } = ctx.company;
    const [logoRow] = (await loadMedia(ctx, logoKey ? [logoKey] : [])).values();
    return {
      logoRow,
      company: letterheadOf(ctx.company),
      client: { name: client.name, address: job.address },
      jobTitle: job.title,
      invoice: clientInvoice(invoice, ctx.today),
      portalUrl: portalTabUrl(portalUrl, 'invoices'),
      paymentInstructions,
      payLink,
    };
  });
  const logo =
    logoRow?.mime === 'image/jpeg' ? await services.mediaStore.read(logoRow.fileId, 'thumbnail') : undefined;
  const { drawInvoice } = await import('../pdf/draw-invoice');
  return drawInvoice({ ...document, logo });
}

export const pdfOf = <Context extends CompanyContext>(stages: Stages<Context>, id: string) =>
  invoicePdf(stages, (ctx) => loadInvoice(ctx, id));

export const serveInvoicePdfs = serveStaffFiles(PDF_ROUTE, pdfOf);
