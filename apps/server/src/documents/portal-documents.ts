import { endpoints } from '@crm/contract/areas/documents';
import { urlOf } from '@crm/contract/client';
import { PDF_MIME } from '@crm/domain/documents/records';
import type { ClientJobDocument } from '@crm/domain/jobs/client-view';
import { and, desc, eq } from 'drizzle-orm';
import type { FileOutput, Stages } from '../area';
import type { PortalContext } from '../context';
import { readShownFile, shownToClient } from '../jobs/job-files';
import { documents } from './tables';

export async function clientDocuments(ctx: PortalContext, jobId: string): Promise<ClientJobDocument[]> {
  const rows = await ctx.tx
    .select()
    .from(documents)
    .where(shownToClient(documents, jobId))
    .orderBy(desc(documents.createdAt), documents.id);
  return rows.map(({ id, name, mime, createdAt }) => ({
    ...{ id, name, mime, createdAt },
    url: urlOf(endpoints.getPortalDocument, { params: { token: ctx.link.token, id } }),
  }));
}

export async function clientDocumentFile(stages: Stages<PortalContext>, id: string): Promise<FileOutput> {
  const { row, mime, bytes } = await readShownFile(stages, ({ tx }, jobId) =>
    tx
      .select()
      .from(documents)
      .where(and(eq(documents.id, id), shownToClient(documents, jobId))),
  );
  // The ending follows the bytes, whatever the document is called.
  const stem = row.name.replace(/\.(pdf|jpe?g|png|webp|hei[cf]|gif|tiff?|avif)$/i, '');
  return { name: `${stem}.${mime === PDF_MIME ? 'pdf' : 'jpg'}`, mime, bytes };
}
