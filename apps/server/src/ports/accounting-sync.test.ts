import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { samplePackage } from '@crm/testkit/accounting';
import { accountingSyncContract } from '@crm/testkit/accounting-sync-contract';
import { afterAll, expect, it } from 'vitest';
import { csvAdapter } from '../accounting/csv-adapter';
import { loadAccountingPackage } from './accounting-sync';

const sample = samplePackage();
afterAll(sample.remove);

accountingSyncContract('CSV files', () => csvAdapter({ bytes: Buffer.alloc(0) }));
accountingSyncContract('A plugged-in module', () => loadAccountingPackage(sample.file));

it.each([
  ['no-methods', '{}', 'push, pull'],
  ['no-name', '{ push() {}, pull() {} }', 'must have a name'],
])('refuses a module with %s, and says what it lacks', async (name, source, lacks) => {
  const file = path.join(sample.folder, `${name}.mjs`);
  writeFileSync(file, `export default ${source}`);
  await expect(loadAccountingPackage(file)).rejects.toThrow(lacks);
});
