import * as f from '@crm/domain/fields';
import {
  exportFormats,
  importChoices,
  importPreview,
  importResult,
  starterSummary,
} from '@crm/domain/imports/records';
import * as z from 'zod';
import { defineEndpoints } from '../endpoint';

const importQuery = z.object({
  choices: z
    .string()
    .describe(
      'Corrections to the proposal, as JSON: {sheets: [{included, columns}], splitNames, decimalMark}',
    )
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue('choices must be JSON');
        return z.NEVER;
      }
    })
    .pipe(importChoices)
    .optional(),
});

export const endpoints = defineEndpoints({
  previewImport: {
    method: 'POST',
    path: '/pricebook/import/preview',
    summary: 'See how a CSV or XLSX price list would be imported, without changing anything',
    access: 'pricebook.edit',
    upload: true,
    query: importQuery,
    output: importPreview,
  },
  importPricebook: {
    method: 'POST',
    path: '/pricebook/import',
    summary: 'Import a CSV or XLSX price list',
    access: 'pricebook.edit',
    write: 'online',
    upload: true,
    query: importQuery,
    output: importResult,
  },
  exportPricebook: {
    method: 'GET',
    path: '/pricebook/export',
    summary: 'Download every item as CSV or XLSX',
    access: 'pricebook.edit',
    query: z.object({ format: z.enum(exportFormats, 'Choose csv or xlsx').optional() }),
    output: 'file',
  },
  listStarters: {
    method: 'GET',
    path: '/starters',
    summary: 'List the starter pricebooks',
    access: 'pricebook.edit',
    output: z.object({ items: z.array(starterSummary) }),
  },
  installStarter: {
    method: 'POST',
    path: '/starters/install',
    summary: 'Add a starter’s items, level sets, kit and template. Installing it again adds nothing',
    access: 'pricebook.edit',
    write: 'online',
    body: z.object({ starter: f.shortText }),
    output: z.object({ created: z.int() }),
  },
});
