import { sql } from 'drizzle-orm';
import { companyOf } from '../context';
import { defineSource } from '../sync/source';
import { companies, members } from './tables';

export const companySource = defineSource('company', {
  noun: 'company',
  table: companies,
  visible: () => undefined,
  present: (_ctx, rows) => rows.map(companyOf),
  mediaKeys: sql`array[${companies.settings} ->> 'logoKey']`,
});

export const memberSource = defineSource('members', {
  noun: 'team member',
  table: members,
  visible: () => undefined,
  present: (_ctx, rows) => rows,
});
