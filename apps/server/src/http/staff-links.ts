// Signed, short-lived addresses for what staff open in a browser, which carries no session.
import type { FastifyInstance } from 'fastify';
import type { FileOutput, Stages } from '../area';
import type { CompanyContext } from '../context';
import { later, MINUTE } from '../runtime/durations';
import type { Services } from '../services';
import { companyStages } from '../stages';
import { sendFile } from './files';
import { Refusal } from './refusal';

const LIFETIME = 15 * MINUTE;

type Grant = [companyId: string, id: string];

/** An address under `route` that opens this one record. The caller has checked that the member may see it. */
export function staffLink({ services, company, now }: CompanyContext, route: string, id: string): string {
  const grant = services.sealer.seal(route, [company.id, id] satisfies Grant, later(now, LIFETIME));
  return `${services.publicUrl()}${route}/${grant}`;
}

export function openStaffLink(services: Services, route: string, grant: string) {
  const opened = services.sealer.open<Grant>(route, grant);
  if (!opened) throw new Refusal(404, 'link_expired', 'This link has expired. Open it again from the app.');
  return { companyId: opened[0], id: opened[1] };
}

/** An area's `pages`, for the files that links under `route` open. */
export const serveStaffFiles =
  (route: string, fileOf: (stages: Stages<CompanyContext>, id: string) => Promise<FileOutput>) =>
  (app: FastifyInstance, services: Services): void => {
    app.get<{ Params: { grant: string } }>(`${route}/:grant`, async (request, reply) => {
      const { companyId, id } = openStaffLink(services, route, request.params.grant);
      const file = await fileOf(companyStages(services, companyId), id);
      return sendFile(reply.header('cache-control', 'no-store'), file);
    });
  };
