import type { Person } from '@crm/testkit/company';
import { httpClient } from '@crm/testkit/http-client';
import type { BrowserContext } from '@playwright/test';

/** Leaves in a browser what signing in does, the cookie and the identity, without loading the app. */
export async function giveSession(context: BrowserContext, origin: string, person: Person): Promise<void> {
  const { refreshToken = '', identity } = await httpClient(origin).signIn({ body: person });
  await context.addCookies([
    { name: 'crm_refresh', value: refreshToken, domain: '127.0.0.1', path: '/api/auth', httpOnly: true },
  ]);
  const page = await context.newPage();
  await page.goto(`${origin}/api/health`);
  await page.evaluate((saved) => localStorage.setItem('identity', saved), JSON.stringify(identity));
  await page.close();
}
