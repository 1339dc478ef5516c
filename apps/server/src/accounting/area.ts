import { endpoints } from '@crm/contract/areas/accounting';
import { exportMimeTypes } from '@crm/domain/imports/records';
import { defineArea } from '../area';
import { saveSettings } from '../team/update-company';
import { packageNameOf, packageOf, setUpPackage } from './connection';
import { csvAdapter } from './csv-adapter';
import { listSyncLog } from './log';
import { pull } from './pull';
import { push } from './push';

export const area = defineArea(endpoints, {
  setUp: setUpPackage,
  handlers: {
    getAccounting: ({ services }) => ({ packageName: packageNameOf(services) }),
    setAccounting: (ctx, { body }) => saveSettings(ctx, { accountingConnected: body.connected }),
    downloadAccountingFile: {
      async staged(stages, { body }) {
        const tray = { bytes: Buffer.alloc(0) };
        await push(stages, csvAdapter(tray), body);
        return { ...tray, name: `${body.entity}.csv`, mime: exportMimeTypes.csv, download: true };
      },
    },
    uploadAccountingFile: {
      staged: (stages, { file, query: { entity, dateOrder } }) =>
        pull(stages, csvAdapter({ bytes: file.bytes, dateOrder }), entity),
    },
    pushToAccounting: { staged: (stages, { body }) => push(stages, packageOf(stages.services), body) },
    pullFromAccounting: {
      staged: (stages, { body }) => pull(stages, packageOf(stages.services), body.entity),
    },
    listSyncLog: (ctx, { query }) => listSyncLog(ctx, query),
  },
});
