import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { enterCompany } from '../context';
import type { CompanyContext } from '../context';
import { openStaffLink, staffLink } from '../http/staff-links';
import type { Services } from '../services';
import { mediaFile } from './archive';
import { writeArchive } from './write-archive';
import type { Contents } from './write-archive';

const ROUTE = '/exports';

/** The server's bookkeeping, and whatever would let a reader in. A message's content holds its link. */
const NOT_EXPORTED = new Set([
  'counters',
  'invites',
  'notifications.content',
  'portal_links',
  'receipts',
  'sessions',
  'tombstones',
]);

const oneCompany = (companyId: string, now: Date): Contents => ({
  kind: 'company_export',
  enter: (tx) => enterCompany(tx, companyId, now, 'read'),
  select: (table, columns) =>
    columns
      .filter(({ name }) => !NOT_EXPORTED.has(table) && !NOT_EXPORTED.has(`${table}.${name}`))
      .map(({ name }) => sql`${sql.identifier(name)}`),
  files: ({ id, fileId, mime }) => [
    [mediaFile(fileId, 'full'), `files/${id}.${mime === 'image/jpeg' ? 'jpg' : 'pdf'}`],
  ],
});

export const exportUrl = (ctx: CompanyContext): string => staffLink(ctx, ROUTE, ctx.company.id);

export function serveExports(app: FastifyInstance, services: Services): void {
  app.get<{ Params: { grant: string } }>(
    `${ROUTE}/:grant`,
    { exposeHeadRoute: false, compress: false },
    async (request, reply) => {
      const { companyId } = openStaffLink(services, ROUTE, request.params.grant);
      const archive = await writeArchive(services, oneCompany(companyId, services.now()));
      return reply
        .type('application/gzip')
        .header('cache-control', 'no-store')
        .header('content-disposition', 'attachment; filename="company-export.tar.gz"')
        .send(archive);
    },
  );
}
