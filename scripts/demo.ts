// Fills a sample company, in a data folder of its own that each run empties.
import { rmSync } from 'node:fs';
import path from 'node:path';
import { readConfig, settingNames } from '@crm/server/config';
import { lockFolder } from '@crm/server/db/folder-lock';
import { seedPricebook, sitePhoto, templatesOf, uploadJpeg } from '@crm/server/demo/pricebook';
import { addEstimate, addLead } from '@crm/testkit/builders';
import { newCompany } from '@crm/testkit/company';
import type { Owner } from '@crm/testkit/company';
import { openDeal, wonDeal } from '@crm/testkit/deals';
import { startServerProcess } from '@crm/testkit/process';
import envPaths from 'env-paths';

const DATA_DIR = path.join(envPaths('contractor-crm', { suffix: '' }).cache, 'demo');
const KEPT_SETTINGS = ['PORT', 'HOST', 'PUBLIC_URL'];

/** Returns the portal token of the estimate that is waiting for a signature. */
async function fill({ api }: Owner): Promise<string> {
  const taxes = [{ name: 'Sales tax', ratePercent: '8.25' }];
  const terms = 'Prices include labor, materials and clean-up. Our work is guaranteed for one year.';
  const { paymentSchedule } = await api.updateCompany({
    body: { taxes, terms, phone: '312 555 0100', address: '40 Mill Road, Chicago' },
  });
  await seedPricebook(api);
  const [template] = await templatesOf(api);
  const photoKeys = [await uploadJpeg(api, await sitePhoto('old-heater'))];
  const estimateFor = async (name: string, address: string) => {
    const email = `${name.toLowerCase().replace(' ', '.')}@example.com`;
    const lead = await addLead(api, { name, address, email });
    return { ...template?.content, leadId: lead.id, taxes, terms, photoKeys, paymentSchedule };
  };

  const { deposit } = await wonDeal(api, await estimateFor('Dana Whitfield', '18 Alder Street'));
  await api.recordPayment({ params: { id: deposit.id }, body: { amount: deposit.total, method: 'check' } });
  await addLead(api, { name: 'Noor Silva', email: 'noor@example.com', address: '7 Birch Lane' });
  await addEstimate(api, await estimateFor('Priya Castell', '230 Linden Row'));
  return (await openDeal(api, await estimateFor('Marcus Okafor', '95 Harbor View'))).token;
}

/** Leaves this process's settings pointing at the demo, and never at the operator's data or mail. */
export async function prepareDemo(): Promise<void> {
  // Refuses while another demo runs, before anything is removed.
  lockFolder(DATA_DIR)();
  rmSync(DATA_DIR, { recursive: true });
  console.log('Filling the demo company…');
  const server = await startServerProcess({ DATA_DIR });
  for (const name of settingNames) if (!KEPT_SETTINGS.includes(name)) process.env[name] = '';
  process.env.DATA_DIR = DATA_DIR;
  try {
    const owner = await newCompany(server.url);
    const token = await fill(owner);
    console.log(`Password for every sign-in: ${owner.password}\n  owner: ${owner.email}`);
    for (const role of ['manager', 'sales', 'field'] as const)
      console.log(`  ${role}: ${(await owner.hire(role)).email}`);
    const { publicUrl, port } = readConfig(process.env);
    console.log(`A client's page: ${publicUrl ?? `http://127.0.0.1:${port}`}/p/${token}`);
  } finally {
    await server.stop();
  }
}
