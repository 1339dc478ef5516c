import { gzipSync } from 'node:zlib';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ComponentProps } from 'preact';
import { render } from 'preact-render-to-string';
import { asClient, inCompany } from '../context';
import { currentDocument } from '../estimates/document';
import { PDF_ROUTE, PREVIEW_ROUTE } from '../estimates/estimate-pdf';
import { loadEstimate } from '../estimates/rows';
import { openStaffLink, staffLink } from '../http/staff-links';
import { browserScript } from '../runtime/browser-script';
import { sha256 } from '../runtime/seal';
import type { Services } from '../services';
import { jobTabs } from './job/tabs';
import { offerData } from './page/offer-data';
import { PortalPage } from './page/PortalPage';
import { pictureLinks } from './pictures';
import { portalData } from './portal-data';

const SCRIPT_PATH = '/p/assets/portal.js';

let script: Promise<{ text: string; gzipped: Buffer; url: string }> | undefined;

const loadScript = () =>
  (script ??= browserScript('portal/portal').then((text) => ({
    text,
    gzipped: gzipSync(text, { level: 9 }),
    url: `${SCRIPT_PATH}?v=${sha256(text).slice(0, 12)}`,
  })));

async function sendPage(reply: FastifyReply, props: Omit<ComponentProps<typeof PortalPage>, 'scriptUrl'>) {
  const page = render(<PortalPage {...props} scriptUrl={(await loadScript()).url} />);
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(`<!doctype html>${page}`);
}

/** A card processor's form is the one thing that the page may load from elsewhere. */
function allowFrame(reply: FastifyReply, url: string): void {
  const policy = String(reply.getHeader('content-security-policy'));
  reply.header('content-security-policy', policy.replace('frame-src', `frame-src ${new URL(url).origin}`));
}

export function servePortal(app: FastifyInstance, services: Services): void {
  app.get(SCRIPT_PATH, { compress: false }, async (request, reply) => {
    const { text, gzipped } = await loadScript();
    reply.type('text/javascript; charset=utf-8');
    reply.headers({ 'cache-control': 'public, max-age=31536000, immutable', vary: 'accept-encoding' });
    const takesGzip = /\bgzip\b/.test(String(request.headers['accept-encoding']));
    return takesGzip ? reply.header('content-encoding', 'gzip').send(gzipped) : reply.send(text);
  });

  app.get<{ Params: { token: string }; Querystring: { tab?: unknown } }>(
    '/p/:token',
    async (request, reply) => {
      const { token } = request.params;
      const portal = await asClient(services, token, 'read', portalData);
      const data = offerData(portal, { isPreview: false, pdfUrl: `/api/portal/${token}/pdf` });
      const card = portal.job?.waysToPay.card;
      if (card?.mode === 'live') allowFrame(reply, card.formUrl);
      const tabs = portal.job ? jobTabs(portal.job, portal.company, token) : [];
      return sendPage(reply, { data, jobTabs: tabs, openTabId: request.query.tab });
    },
  );

  app.get<{ Params: { grant: string } }>(`${PREVIEW_ROUTE}/:grant`, async (request, reply) => {
    const { companyId, id } = openStaffLink(services, PREVIEW_ROUTE, request.params.grant);
    const data = await inCompany(services, companyId, 'read', async (ctx) => {
      const { document, pictures } = await currentDocument(ctx, await loadEstimate(ctx, id));
      const { pathname: pdfUrl } = new URL(staffLink(ctx, PDF_ROUTE, id));
      return offerData(
        { ...document, job: null, pictures: pictureLinks(services, pictures) },
        { isPreview: true, pdfUrl },
      );
    });
    return sendPage(reply, { data, jobTabs: [], openTabId: undefined });
  });
}
