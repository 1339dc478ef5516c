export const roles = ['owner', 'manager', 'sales', 'field'] as const;
export type Role = (typeof roles)[number];

/** Which rows a permission covers. "assigned" means on jobs that the member is assigned to or created. */
export type Reach = 'all' | 'assigned' | 'own' | 'none';

const row = (owner: Reach, manager: Reach, sales: Reach, field: Reach) => ({ owner, manager, sales, field });

/** The role table. The server's filters and the app's menus both read it. */
const table = {
  member: row('all', 'all', 'all', 'all'),
  prices: row('all', 'all', 'all', 'none'),
  leads: row('all', 'all', 'own', 'none'),
  estimates: row('all', 'all', 'own', 'none'),
  'clients.read': row('all', 'all', 'all', 'assigned'),
  'clients.edit': row('all', 'all', 'all', 'none'),
  'pricebook.read': row('all', 'all', 'all', 'none'),
  'pricebook.edit': row('all', 'all', 'none', 'none'),
  'jobs.read': row('all', 'all', 'assigned', 'assigned'),
  'jobs.manage': row('all', 'all', 'none', 'none'),
  'jobs.portalLink': row('all', 'all', 'assigned', 'none'),
  'visits.edit': row('all', 'all', 'own', 'none'),
  'tasks.edit': row('all', 'all', 'assigned', 'none'),
  'tasks.tick': row('all', 'all', 'assigned', 'assigned'),
  'photos.edit': row('all', 'all', 'assigned', 'assigned'),
  'photos.change': row('all', 'all', 'assigned', 'own'),
  'photos.visibility': row('all', 'all', 'none', 'assigned'),
  'documents.edit': row('all', 'all', 'assigned', 'none'),
  'documents.visibility': row('all', 'all', 'none', 'none'),
  'changeOrders.read': row('all', 'all', 'assigned', 'assigned'),
  'changeOrders.edit': row('all', 'all', 'assigned', 'none'),
  invoices: row('all', 'all', 'none', 'none'),
  dashboard: row('all', 'all', 'none', 'none'),
  messages: row('all', 'all', 'own', 'none'),
  expenses: row('all', 'all', 'own', 'own'),
  time: row('all', 'all', 'own', 'own'),
  'time.edit': row('all', 'all', 'none', 'none'),
  settings: row('all', 'all', 'none', 'none'),
  'team.costs': row('all', 'all', 'none', 'none'),
  'team.manage': row('all', 'none', 'none', 'none'),
  billing: row('all', 'none', 'none', 'none'),
  refunds: row('all', 'none', 'none', 'none'),
  export: row('all', 'none', 'none', 'none'),
} satisfies Record<string, Record<Role, Reach>>;

export type Permission = keyof typeof table;

export const reachOf = (role: Role, permission: Permission): Reach => table[permission][role];
export const can = (role: Role, permission: Permission): boolean => reachOf(role, permission) !== 'none';

/** Whom a response is shaped for. */
export type Audience = 'office' | 'sales' | 'field';
export const audienceOf = (role: Role): Audience =>
  role === 'owner' || role === 'manager' ? 'office' : role;

export const roleLabels: Record<Role, string> = {
  owner: 'Owner',
  manager: 'Manager',
  sales: 'Sales',
  field: 'Field worker',
};

export const NOT_FOR_ROLE = 'Not available for your role';
