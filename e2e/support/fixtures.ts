import AxeBuilder from '@axe-core/playwright';
import type { Owner, Person } from '@crm/testkit/company';
import { startTestServer } from '@crm/testkit/server';
import type { TestServer } from '@crm/testkit/server';
import { test as base, expect } from '@playwright/test';
import type { Page } from '@playwright/test';
import { giveSession } from './earlier-session';

export { expect };

/** Gives the browser a session, as if this person had signed in earlier, and opens an address. */
export async function openAs(page: Page, server: Pick<TestServer, 'url'>, person: Person, address = '/') {
  await giveSession(page.context(), server.url, person);
  await page.goto(server.url + address);
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(' | ')}`)).toEqual([]);
}

interface Fixtures {
  /** Settings for this test's server: `test.use({ env })`. */
  env: Record<string, string>;
  server: TestServer;
  owner: Owner;
  /** Opens an address signed in, as the owner unless another person is given. */
  open(address?: string, person?: Person): Promise<void>;
}

export const test = base.extend<Fixtures>({
  env: [{}, { option: true }],
  async server({ env }, use) {
    const server = await startTestServer(env);
    await use(server);
    await server.close();
  },
  baseURL: ({ server }, use) => use(server.url),
  owner: async ({ server }, use) => use(await server.newCompany()),
  open: ({ page, server, owner }, use) =>
    use((address, person = owner) => openAs(page, server, person, address)),
  async page({ page }, use) {
    const uncaught: string[] = [];
    page.on('pageerror', (error) => uncaught.push(error.message));
    await use(page);
    expect(uncaught).toEqual([]);
  },
});
