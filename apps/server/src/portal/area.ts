import { endpoints } from '@crm/contract/areas/portal';
import { defineArea } from '../area';
import { declineEstimate, markViewed, signEstimate } from '../estimates/client-actions';
import { estimatePdf } from '../estimates/estimate-pdf';
import { readDrawing } from '../estimates/read-drawing';
import { linkedDocument, portalData } from './portal-data';
import { servePortal } from './serve-portal';

export const area = defineArea(endpoints, {
  pages: servePortal,
  handlers: {
    getPortal: portalData,
    getPortalPdf: { staged: (stages) => estimatePdf(stages, linkedDocument) },
    markPortalViewed: markViewed,
    signEstimate: {
      async staged({ read, write }, { body, request }) {
        // A picture is decoded outside the transaction, and only for someone who holds a link.
        if (typeof body.drawing === 'string') await read(async () => undefined);
        const drawing = await readDrawing(body.drawing);
        return write((ctx) => signEstimate(ctx, { ...body, drawing }, request));
      },
    },
    declineEstimate: (ctx, { body }) => declineEstimate(ctx, body),
  },
});
