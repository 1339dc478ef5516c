import { endpoints } from '@crm/contract/areas/imports';
import { defineArea } from '../area';
import { exportPricebook } from './export-pricebook';
import { importPricebook, previewImport } from './import-pricebook';
import { installStarter, listStarters } from './install-starter';

export const area = defineArea(endpoints, {
  handlers: {
    previewImport: { staged: (stages, { file, query }) => previewImport(stages, file, query.choices) },
    importPricebook: { staged: (stages, { file, query }) => importPricebook(stages, file, query.choices) },
    exportPricebook: { staged: (stages, { query }) => exportPricebook(stages, query.format ?? 'csv') },
    listStarters: async (ctx) => ({ items: await listStarters(ctx) }),
    installStarter: (ctx, { body }) => installStarter(ctx, body.starter),
  },
});
