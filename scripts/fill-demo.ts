// Fills the data folder that DATA_DIR names, and prints the ways in.
import { readConfig } from '@crm/server/config';
import { openDatabase } from '@crm/server/db/open';
import { PASSWORD } from '@crm/testkit/company';
import { fillSampleCompany } from '@crm/testkit/sample-company/fill';
import { startTestServer } from '@crm/testkit/server';

const config = readConfig(process.env);
const address = config.publicUrl ?? `http://127.0.0.1:${config.port}`;
const database = await openDatabase(config);
const server = await startTestServer({ DATA_DIR: config.dataDir }, database);
const { team, estimateToken, jobToken } = await fillSampleCompany(server);
await server.close();
await database.close();

console.log(`Password for every sign-in: ${PASSWORD}`);
for (const [role, { email }] of Object.entries(team)) console.log(`  ${role}: ${email}`);
console.log(`An estimate to sign: ${address}/p/${estimateToken}`);
console.log(`A client's job: ${address}/p/${jobToken}`);
