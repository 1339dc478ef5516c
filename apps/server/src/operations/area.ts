import { endpoints } from '@crm/contract/areas/operations';
import { defineArea } from '../area';
import { wrongLink } from '../context';
import { later, MINUTE } from '../runtime/durations';
import { serveControl } from './control';
import { writeArchive } from './write-archive';

export const area = defineArea(endpoints, {
  handlers: {
    getCompanyExportUrl: ({ services, company, now }) => ({
      url: `${services.publicUrl()}/exports/${services.sealer.seal('export', company.id, later(now, 5 * MINUTE))}`,
    }),
  },
  pages(app, services) {
    serveControl(app, services);
    app.get<{ Params: { grant: string } }>(
      '/exports/:grant',
      { exposeHeadRoute: false },
      async (request, reply) => {
        const companyId = services.sealer.open<string>('export', request.params.grant);
        if (!companyId) throw wrongLink();
        const archive = await writeArchive(services, companyId);
        return reply
          .type('application/gzip')
          .header('cache-control', 'no-store')
          .header('content-disposition', 'attachment; filename="company-export.tar.gz"')
          .send(archive);
      },
    );
  },
});
