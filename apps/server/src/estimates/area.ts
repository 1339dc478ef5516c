import { endpoints } from '@crm/contract/areas/estimates';
import { defineArea } from '../area';
import type { StaffContext } from '../context';
import { staffLink } from '../http/staff-links';
import { listPage } from '../sync/list-page';
import { getRecord, getRow, presentRow, removeVisibleRow } from '../sync/source';
import { acceptEstimate } from './accept-estimate';
import { currentDocument } from './document';
import { currentPdf, estimatePdf, PDF_ROUTE, PREVIEW_ROUTE, serveEstimatePdfs } from './estimate-pdf';
import { expireEstimates } from './expire-estimates';
import { FOLLOW_UP, followUpEstimates, followUpKind } from './follow-ups';
import { listEstimates } from './list-estimates';
import { listRevisions } from './revisions';
import { saveEstimate } from './save-estimate';
import { saveTemplate } from './save-template';
import { ESTIMATE_SENT, estimateSentKind, sendEstimate } from './send-estimate';
import { estimateSource, templateSource } from './sources';
import { deleteDraft, extendEstimate, revokeLink, withdrawEstimate } from './staff-actions';
import { templates } from './tables';
import { SIGNED_COPY } from './wording';

async function linkTo(ctx: StaffContext, route: string, id: string) {
  await getRow(ctx, estimateSource, id);
  return { url: staffLink(ctx, route, id) };
}

export const area = defineArea(endpoints, {
  sources: [estimateSource, templateSource],
  tasks: [expireEstimates, followUpEstimates],
  pages: serveEstimatePdfs,
  messageKinds: {
    [ESTIMATE_SENT]: estimateSentKind,
    [FOLLOW_UP]: followUpKind,
    [SIGNED_COPY]: { attachments: async (stages, id) => [await currentPdf(stages, id)] },
  },
  handlers: {
    listEstimates: (ctx, { query }) => listEstimates(ctx, query),
    getEstimate: (ctx, { params }) => getRecord(ctx, estimateSource, params.id),
    putEstimate: async (ctx, { params, body }) =>
      presentRow(ctx, estimateSource, await saveEstimate(ctx, params.id, body)),
    async deleteEstimate(ctx, { params }) {
      await deleteDraft(ctx, params.id);
      return { ok: true };
    },
    sendEstimate: (ctx, { params, body }) => sendEstimate(ctx, params.id, body),
    extendEstimate: async (ctx, { params, body }) =>
      presentRow(ctx, estimateSource, await extendEstimate(ctx, params.id, body.expiresAt)),
    withdrawEstimate: async (ctx, { params }) =>
      presentRow(ctx, estimateSource, await withdrawEstimate(ctx, params.id)),
    revokeEstimateLink: async (ctx, { params }) =>
      presentRow(ctx, estimateSource, await revokeLink(ctx, params.id)),
    acceptEstimate: async (ctx, { params, body, request }) =>
      presentRow(ctx, estimateSource, await acceptEstimate(ctx, params.id, body, request)),
    async listRevisions(ctx, { params }) {
      await getRow(ctx, estimateSource, params.id);
      return { items: await listRevisions(ctx, params.id) };
    },
    getEstimatePdf: {
      staged: (stages, { params }) =>
        estimatePdf(stages, async (ctx) =>
          currentDocument(ctx, await getRow(ctx, estimateSource, params.id)),
        ),
    },
    getEstimatePdfUrl: (ctx, { params }) => linkTo(ctx, PDF_ROUTE, params.id),
    getEstimatePreviewUrl: (ctx, { params }) => linkTo(ctx, PREVIEW_ROUTE, params.id),
    listTemplates: (ctx, { query }) =>
      listPage(ctx, templateSource, query, { order: { by: templates.name } }),
    getTemplate: (ctx, { params }) => getRecord(ctx, templateSource, params.id),
    putTemplate: (ctx, { params, body }) => saveTemplate(ctx, params.id, body),
    async deleteTemplate(ctx, { params }) {
      await removeVisibleRow(ctx, templateSource, params.id);
      return { ok: true };
    },
  },
});
