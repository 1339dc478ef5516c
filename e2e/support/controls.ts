import type { Locator, Page } from '@playwright/test';

const byRole = (role: Parameters<Page['getByRole']>[0]) => (within: Page | Locator, name: string | RegExp) =>
  within.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const field = byRole('textbox');
export const heading = byRole('heading');
export const radio = byRole('radio');
export const dialog = byRole('dialog');
