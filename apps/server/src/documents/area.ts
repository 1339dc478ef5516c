import { endpoints } from '@crm/contract/areas/documents';
import { defineArea } from '../area';
import { eqIfGiven } from '../db/rows';
import { listPage } from '../sync/list-page';
import { getRow, removeVisibleRow } from '../sync/source';
import { clientDocumentFile } from './portal-documents';
import { saveDocument } from './save-document';
import { documentSource as source } from './source';
import { documents } from './tables';

export const area = defineArea(endpoints, {
  sources: [source],
  handlers: {
    listDocuments: (ctx, { query }) =>
      listPage(ctx, source, query, { where: eqIfGiven(documents.jobId, query.jobId) }),
    getDocument: (ctx, { params }) => getRow(ctx, source, params.id),
    putDocument: (ctx, { params, body }) => saveDocument(ctx, params.id, body),
    async deleteDocument(ctx, { params }) {
      await removeVisibleRow(ctx, source, params.id);
      return { ok: true };
    },
    getPortalDocument: { staged: (stages, { params }) => clientDocumentFile(stages, params.id) },
  },
});
