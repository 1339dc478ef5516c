import { roles } from '@crm/domain/permissions';
import { expect, test } from 'vitest';
import { destinationsFor, mayOpen, tabsFor } from './destinations';

test.each(roles)('%s may open every tab and menu entry on offer', (role) => {
  const refused = [...tabsFor(role), ...destinationsFor(role)].filter(({ path }) => !mayOpen(role, path));
  expect(refused).toEqual([]);
});

test.each([
  ['/', ['owner', 'manager']],
  ['/estimates/[id]/present', ['owner', 'manager', 'sales']],
  ['/pricebook/[id]', ['owner', 'manager', 'sales']],
  ['/pricebook/import', ['owner', 'manager']],
  ['/invoices/[id]', ['owner', 'manager']],
  ['/settings', roles],
  ['/settings/company', ['owner', 'manager']],
  ['/settings/payments', ['owner']],
  ['/settings/accounting', ['owner']],
  ['/schedule', ['owner', 'manager', 'sales']],
  ['/today', roles],
  ['/timesheet', roles],
  ['/expenses', roles],
  ['/jobs/[id]', roles],
])('%s opens for %j', (path, allowed) => {
  expect(roles.filter((role) => mayOpen(role, path))).toEqual(allowed);
});
