import { sql } from 'drizzle-orm';
import type { Services } from '../../services';

/** Changes whenever a row is added, updated or deleted: in any table, or in one company's. */
export async function fingerprint({ database: { unsafe: db } }: Services, companyId?: string) {
  const { rows: tables } = await db.execute<{ name: string }>(sql`
    select distinct table_name as name from information_schema.columns
    where table_schema = 'public' ${companyId ? sql`and column_name = 'company_id'` : undefined}`);
  const counts = tables.map(({ name }) => {
    // The courier updates messages in the background, so those are only counted.
    const versions = name === 'notifications' ? sql`0` : sql`sum(xmin::text::bigint)`;
    return sql`select ${name}::text as name, count(*)::text as rows, ${versions}::text as versions
      from ${sql.identifier(name)} ${companyId ? sql`where company_id = ${companyId}` : undefined}`;
  });
  return (await db.execute(sql`${sql.join(counts, sql` union all `)} order by name`)).rows;
}
