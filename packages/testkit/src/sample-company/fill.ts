// A year in the life of a plumbing company, made through the API.
import { connectAccounting, downloadCsv } from '../accounting';
import type { TestServer } from '../server';
import { openOffice } from './office';
import { runOpenJobs } from './open-jobs';
import { livePastYear } from './past-year';
import { fillPipeline } from './pipeline';

export async function fillSampleCompany(server: TestServer) {
  const office = await openOffice(server);
  await livePastYear(office);
  const jobToken = await runOpenJobs(office);
  const estimateToken = await fillPipeline(office);
  const { api } = office.team.owner;
  await api.createInvite({ body: { email: 'lee.navarro@example.com', role: 'field' } });
  await connectAccounting(api);
  await downloadCsv(api, 'customers');
  await server.runScheduler();
  await server.deliver();
  return { team: office.team, estimateToken, jobToken };
}
