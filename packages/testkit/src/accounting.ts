import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Client } from '@crm/contract/client';
import type { Values } from '@crm/domain/accounting/columns';
import type { DateOrder, Entity, PushScope } from '@crm/domain/accounting/records';
import { fileBody } from './http-client';

export const connectAccounting = (api: Client, connected = true) =>
  api.setAccounting({ body: { connected } });

/** The file's text, with its byte order mark. */
export const downloadCsv = async (api: Client, entity: Entity, scope?: PushScope): Promise<string> =>
  Buffer.from(await api.downloadAccountingFile({ body: { entity, scope } })).toString();

export const uploadCsv = (api: Client, entity: Entity, file: Uint8Array | string, dateOrder?: DateOrder) =>
  api.uploadAccountingFile({ query: { entity, dateOrder }, body: fileBody(file, `${entity}.csv`) });

type Books = Partial<Record<Entity, Values[]>> & { isDown?: boolean };

/** A copy of the sample package with empty books, for ACCOUNTING_SYNC. It refuses a name with a colon. */
export function samplePackage() {
  const folder = mkdtempSync(path.join(tmpdir(), 'crm-books-'));
  const [file, store] = [path.join(folder, 'package.mjs'), path.join(folder, 'books.json')];
  copyFileSync(new URL('sample-books.mjs', import.meta.url), file);
  writeFileSync(store, '{}');
  const readAll = () => JSON.parse(readFileSync(store, 'utf8')) as Record<string, Books>;
  return {
    file,
    folder,
    booksOf: (companyId: string): Books => readAll()[companyId] ?? {},
    change(companyId: string, changes: Books) {
      const all = readAll();
      writeFileSync(store, JSON.stringify({ ...all, [companyId]: { ...all[companyId], ...changes } }));
    },
    remove: () => rmSync(folder, { recursive: true, force: true }),
  };
}
