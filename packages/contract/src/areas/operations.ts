import { defineEndpoints, link } from '../endpoint';

export const endpoints = defineEndpoints({
  getCompanyExportUrl: {
    method: 'GET',
    path: '/company/export-url',
    summary: 'A signed, short-lived link to an archive of all the company’s rows and files',
    access: 'export',
    output: link,
  },
});
