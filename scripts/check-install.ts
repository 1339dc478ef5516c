// Installs the package outside the checkout and takes an estimate from pricebook to signature on it.
// `pack` installs the file of `npm pack`; `git` installs the last commit by its git URL; `checkout` runs `npm start`.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { lineFromItem } from '@crm/domain/estimates/editing/picks';
import { addPhoto, anOption, newId } from '@crm/testkit/builders';
import { newCompany } from '@crm/testkit/company';
import { addSentEstimate, pdfPages } from '@crm/testkit/estimates';
import { fileBody } from '@crm/testkit/http-client';
import { spawnWithSettings, whenServing } from '@crm/testkit/process';
import { chromium } from '@playwright/test';
import type { Page } from '@playwright/test';
import { launchOptions } from '../e2e/support/chromium';
import { drawOn } from '../e2e/support/offers';

const PATIENCE_MS = 60_000;
const checkout = fileURLToPath(new URL('..', import.meta.url));
const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: 'inherit' });

type Launch = [program: string, args: string[], cwd: string];

function install(folder: string, source: string): Launch {
  writeFileSync(path.join(folder, 'package.json'), '{}');
  npm(folder, 'install', source);
  return [path.join(folder, 'node_modules/.bin/contractor-crm'), ['start'], folder];
}

const ways: Record<string, (folder: string) => Launch> = {
  pack(folder) {
    npm(checkout, 'pack', '--pack-destination', folder);
    return install(folder, `./${readdirSync(folder).join()}`);
  },
  git: (folder) => install(folder, `git+${pathToFileURL(checkout)}`),
  checkout: () => ['npm', ['start'], checkout],
};

/** Touches each thing that is loaded late from the package: workers, native modules, fonts and both web builds. */
async function sellAJob(url: string, page: Page): Promise<void> {
  const faults: string[] = [];
  page.on('pageerror', ({ message }) => faults.push(message));
  page.on('response', (response) => response.status() === 404 && faults.push(`${response.url()} is missing`));

  const { api, email, password } = await newCompany(url);
  await api.importPricebook({ body: fileBody('Name,Price\nDrywall patch,45.00\n', 'prices.csv') });
  const [imported] = (await api.listItems()).items;
  assert(imported);
  const item = await api.putItem({ params: imported, body: { photoKey: await addPhoto(api) } });
  await api.installStarter({ body: { starter: 'plumbing' } });
  const options = [anOption({ lines: [lineFromItem(item, '2', newId())] })];
  const { estimate, portalUrl, link } = await addSentEstimate(api, { options });

  await page.goto(url);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByText('Open estimates').first().waitFor();
  await page.goto(`${url}/estimates/${estimate.id}`);
  await page.getByText('$90.00').first().waitFor();

  await page.goto(portalUrl);
  await page.getByRole('button', { name: 'Review and sign' }).click();
  await page.getByLabel('Your full name').fill('Dana Whitfield');
  await drawOn(page.getByRole('img', { name: 'Draw your signature here' }), [0.2, 0.6], [0.8, 0.4]);
  await page.getByLabel('I accept').check();
  await page.getByRole('button', { name: 'Sign for $90.00' }).click();
  await page.getByRole('link', { name: 'Contract' }).waitFor();
  assert.equal((await api.getEstimate({ params: estimate })).status, 'signed');
  assert.match((await pdfPages(await api.getPortalPdf({ params: link }))).join(), /Drywall patch/);
  assert.deepEqual(faults, []);
}

async function check(way: (folder: string) => Launch, page: Page): Promise<void> {
  const folder = mkdtempSync(path.join(tmpdir(), 'crm-install-'));
  try {
    const [program, args, cwd] = way(folder);
    const started = spawnWithSettings(program, args, { DATA_DIR: path.join(folder, 'data') }, cwd);
    const { url, stop, output } = await whenServing(started);
    await sellAJob(url, page).finally(() => void stop());
    const overdue = setTimeout(PATIENCE_MS, 'still running after SIGTERM', { ref: false });
    assert.equal(await Promise.race([started.exited, overdue]), 0);
    assert.match(output(), /\nStopped\n$/);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(ways);
const browser = await chromium.launch(launchOptions);
try {
  for (const name of names) {
    const way = ways[name];
    assert(way, `Choose among ${Object.keys(ways).join(', ')}`);
    const context = await browser.newContext({ viewport: { width: 390, height: 844 } });
    context.setDefaultTimeout(PATIENCE_MS);
    await check(way, await context.newPage());
    console.log(`${name}: served the app, took a signature and stopped cleanly`);
  }
} finally {
  await browser.close();
}
