import { endpoints } from '@crm/contract/areas/portal';
import { defineArea } from '../area';
import { declineEstimate, markViewed, signEstimate } from '../estimates/client-actions';
import { readDrawing } from '../estimates/read-drawing';
import { portalData } from './portal-data';
import { servePortal } from './serve-portal';

const { getPortalPdf, ...served } = endpoints;

export const area = defineArea(served, {
  pages: servePortal,
  handlers: {
    getPortal: portalData,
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
