import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { importLimits } from '@crm/domain/imports/records';
import { inMegabytes, limits } from '@crm/domain/limits';
import { serverForSuite } from '@crm/testkit/vitest';
import { expect, it } from 'vitest';
import { serverPath } from '../runtime/paths';

const server = serverForSuite();
const page = readFileSync(serverPath('../../docs/api.md'), 'utf8');

it('has an example that runs as written', async () => {
  const { email, password, api } = await server.newCompany();
  const [, script] = /```js\n([^]*?)```/.exec(page);
  const env = { CRM_URL: server.url, CRM_EMAIL: email, CRM_PASSWORD: password };
  const { stdout } = await promisify(execFile)(process.execPath, ['--input-type=module', '-e', script], {
    env,
  });
  expect(page).toContain(`It prints \`${stdout.trim()}\``);
  expect((await api.listJobs()).items).toHaveLength(1);
});

it('states every limit', () => {
  const { previewRows, ...fileLimits } = importLimits;
  const table = page.slice(page.indexOf('## Limits'));
  for (const [name, limit] of Object.entries({ ...limits, ...fileLimits })) {
    const figure = name.endsWith('Bytes') ? inMegabytes(limit) : limit.toLocaleString('en-US');
    expect.soft(table, name).toMatch(new RegExp(`[ |]${figure}(?![\\d,]\\d)`));
  }
});
