// Every place that the tab bar, rail and menu lead to, and who may go there.
import { can, type Permission, type Role } from '@crm/domain/permissions';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/tokens';

export interface Destination {
  path: (typeof places)[number]['path'];
  label: string;
  /** Shown under the label, and searched. */
  about: string;
  icon: IconName;
  tone: Tone;
  permission: Permission;
  /** 'main' is in the rail and the menu, 'settings' is listed in Settings, and search finds them all. */
  group: 'main' | 'settings' | 'action';
}

const place = <const Path extends string>(
  path: Path,
  label: string,
  about: string,
  icon: IconName,
  tone: Tone,
  permission: Permission,
  group: Destination['group'] = 'main',
) => ({ path, label, about, icon, tone, permission, group });

// prettier-ignore
const places = [
  place('/', 'Home', 'Dashboard and revenue', 'view-dashboard-outline', 'success', 'dashboard'),
  place('/today', 'Today', 'Visits, clock and open tasks', 'white-balance-sunny', 'warning', 'member'),
  place('/leads', 'Leads', 'People who may hire you', 'account-multiple-outline', 'info', 'leads'),
  place('/estimates', 'Estimates', 'Quotes and their options', 'file-document-outline', 'purple', 'estimates'),
  place('/pricebook', 'Pricebook', 'Services, materials and prices', 'view-grid-outline', 'cyan', 'pricebook.read'),
  place('/jobs', 'Jobs', 'Signed work', 'briefcase-outline', 'success', 'jobs.read'),
  place('/clients', 'Clients', 'Customers and their addresses', 'card-account-details-outline', 'pink', 'clients.edit'),
  place('/schedule', 'Schedule', 'Calendar of visits', 'calendar-month-outline', 'info', 'visits.edit'),
  place('/invoices', 'Invoices', 'Bills and payments', 'receipt-text-outline', 'warning', 'invoices'),
  place('/expenses', 'Expenses', 'Costs and receipts', 'cash-multiple', 'purple', 'expenses'),
  place('/timesheet', 'Timesheet', 'Hours by week', 'clock-outline', 'cyan', 'time'),
  place('/inbox', 'Inbox', 'Notices for you', 'bell-outline', 'pink', 'member'),
  place('/messages', 'Messages', 'Log of emails and texts', 'email-outline', 'info', 'messages'),
  place('/team', 'Team', 'Invitations, roles and hourly costs', 'account-hard-hat-outline', 'warning', 'team.costs'),
  place('/settings', 'Settings', 'Appearance and signing out', 'cog-outline', 'neutral', 'member'),
  place('/settings/company', 'Company profile', 'Logo, contacts, currency, time zone', 'domain', 'success', 'settings', 'settings'),
  place('/settings/estimates', 'Estimate defaults', 'Taxes, terms and payment schedule', 'file-cog-outline', 'purple', 'settings', 'settings'),
  place('/settings/reminders', 'Follow-ups and reminders', 'When clients hear from you', 'bell-ring-outline', 'warning', 'settings', 'settings'),
  place('/settings/reviews', 'Reviews', 'Ratings and your review link', 'star-outline', 'pink', 'settings', 'settings'),
  place('/settings/payments', 'Payments', 'Cards and payment instructions', 'credit-card-outline', 'info', 'billing', 'settings'),
  place('/settings/accounting', 'Accounting', 'Sync with your books', 'book-sync-outline', 'cyan', 'billing', 'settings'),
  place('/sync', 'Sync', 'Work that waits on this device', 'cloud-sync-outline', 'neutral', 'member', 'settings'),
  place('/estimates/new', 'New estimate', 'Start a quote', 'file-plus-outline', 'success', 'estimates', 'action'),
  place('/leads/new', 'Add lead', 'Enter a new contact', 'account-plus-outline', 'info', 'leads', 'action'),
  place('/pricebook/import', 'Import prices', 'From a spreadsheet', 'tray-arrow-down', 'cyan', 'pricebook.edit', 'action'),
];

export const destinationsFor = (role: Role): Destination[] =>
  places.filter(({ permission }) => can(role, permission));

const tabPaths: Record<Role, Destination['path'][]> = {
  owner: ['/', '/leads', '/estimates', '/pricebook', '/jobs'],
  manager: ['/', '/leads', '/estimates', '/pricebook', '/jobs'],
  sales: ['/today', '/leads', '/estimates', '/pricebook', '/jobs'],
  field: ['/today', '/jobs', '/timesheet'],
};

export const tabsFor = (role: Role): Destination[] =>
  places.filter(({ path }) => tabPaths[role].includes(path));

export const homeOf = (role: Role): Destination['path'] => tabPaths[role][0] ?? '/today';

/** Whether the tabs layout holds this screen, with or without a tab for it. */
export const isTabScreen = (path: Destination['path']): boolean =>
  Object.values(tabPaths).some((paths) => paths.includes(path));

export const isWithin = (pathname: string, path: string): boolean =>
  pathname === path || pathname.startsWith(`${path}/`);

const guarded: { path: string; permission: Permission }[] = [
  ...places,
  { path: '/change-orders', permission: 'changeOrders.read' },
  { path: '/pricebook/new', permission: 'pricebook.edit' },
  { path: '/pricebook/categories', permission: 'pricebook.edit' },
];

/** A screen needs the permission of every place that it lies within. */
export const mayOpen = (role: Role, pathname: string): boolean =>
  guarded.every(({ path, permission }) => !isWithin(pathname, path) || can(role, permission));
