import { endpoints } from '@crm/contract/areas/operations';
import { defineArea } from '../area';
import { exportUrl, serveExports } from './company-export';
import { serveControl } from './control';

export const area = defineArea(endpoints, {
  handlers: {
    getCompanyExportUrl: (ctx) => ({ url: exportUrl(ctx) }),
  },
  pages(app, services) {
    serveControl(app, services);
    serveExports(app, services);
  },
});
