// Saves a small backup made by this version, and what is true of it, for operations/releases.test.ts.
// Run it as the last step before a release, and never again for a version that is out.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { allMigrations, onlyRow } from '@crm/server/db/database';
import { openInMemory } from '@crm/server/db/embedded';
import { migrationNames } from '@crm/server/operations/migrations';
import { everything, writeArchive } from '@crm/server/operations/write-archive';
import { serverPath } from '@crm/server/runtime/paths';
import { fillBusyCompany } from '@crm/testkit/busy-company';
import { digestOf, download } from '@crm/testkit/contents';
import { startTestServer } from '@crm/testkit/server';
import { sql } from 'drizzle-orm';
import manifest from '../package.json';

const folder = serverPath('src/operations/fixtures', manifest.version);
const database = await openInMemory();
const server = await startTestServer({}, database);
const owner = await server.newCompany();
const { item, photoKey, draft, job } = await fillBusyCompany(owner);
await server.deliver();

const migrations: Record<string, string> = {};
for (const name of await migrationNames())
  migrations[name] = digestOf(await readFile(path.join(allMigrations, `${name}.sql`)));
const { rows } = await database.unsafe.execute<{ major: number }>(
  sql`select current_setting('server_version_num')::int / 10000 as major`,
);
const photo = await download((await owner.api.getMedia({ params: { key: photoKey } })).url);

const facts = {
  migrations,
  embeddedPostgres: onlyRow(rows).major,
  owner: { email: owner.email, password: owner.password },
  item: { id: item.id, name: item.name, description: item.description, price: item.price },
  photo: { key: photoKey, sha256: digestOf(photo) },
  draft: { id: draft.id },
  contract: { token: job.token },
  invoices: (await owner.api.listInvoices()).items.map(({ number, total, balance }) => ({
    number,
    total,
    balance,
  })),
};

await mkdir(folder, { recursive: true });
await writeFile(path.join(folder, 'backup.tar.gz'), await writeArchive(server.services, everything));
await writeFile(path.join(folder, 'facts.json'), `${JSON.stringify(facts, null, 2)}\n`);
await server.close();
await database.close();
console.log(`Wrote ${folder}`);
