// Reads and writes the pricebook in batches. The embedded database runs on the server's own thread, so
// other requests get their turn only between statements.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { ImportPlan, KnownItem, PlannedItem } from '@crm/domain/imports/plan';
import { importedFields } from '@crm/domain/imports/rows';
import { getTableColumns, gt, sql } from 'drizzle-orm';
import type { Stages } from '../area';
import type { StaffContext } from '../context';
import { items } from '../pricebook/tables';

const BATCH_SIZE = 1000;

export type Read = Stages<StaffContext>['read'];

export async function* inBatches<Row>(rows: readonly Row[]): AsyncGenerator<Row[]> {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    yield rows.slice(start, start + BATCH_SIZE);
    await letOthersRun();
  }
}

const fields = ['id', ...importedFields] as const;
type Field = (typeof fields)[number];

const columns = getTableColumns(items);
const selection = Object.fromEntries(fields.map((field) => [field, columns[field]])) as Pick<
  typeof columns,
  Field
>;

/** Every item, archived ones too. */
export async function* readItems(read: Read): AsyncGenerator<KnownItem[]> {
  for (let after: string | undefined; ;) {
    const rest = after === undefined ? undefined : gt(items.id, after);
    const page = await read(({ tx }) =>
      tx.select(selection).from(items).where(rest).orderBy(items.id).limit(BATCH_SIZE),
    );
    yield page;
    if (page.length < BATCH_SIZE) return;
    after = page.at(-1)?.id;
    await letOthersRun();
  }
}

export async function itemsChangedSince({ tx }: StaffContext, revision: number): Promise<boolean> {
  const changed = await tx.select({ id: items.id }).from(items).where(gt(items.rev, revision)).limit(1);
  return changed.length > 0;
}

const nameOf = (field: Field) =>
  sql.identifier(field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`));
const listOf = (each: (field: Field) => ReturnType<typeof sql>, list: readonly Field[] = fields) =>
  sql.join(list.map(each), sql`, `);

/** One JSON parameter for a whole batch is many times quicker than a parameter for each cell. */
function recordsOf(batch: readonly PlannedItem[]) {
  const json = JSON.stringify(batch.map(({ id, values }) => ({ ...values, id })));
  const shape = listOf((field) => sql`${sql.identifier(field)} ${sql.raw(columns[field].getSQLType())}`);
  return sql`json_to_recordset(${json}::text::json) as given(${shape})`;
}

export async function writePlan({ tx }: StaffContext, { created, updated }: ImportPlan): Promise<void> {
  for await (const batch of inBatches(created)) {
    await tx.execute(
      sql`insert into ${items} (${listOf((field) => sql`${nameOf(field)}`)}) select * from ${recordsOf(batch)}`,
    );
  }
  const given = Object.fromEntries(
    importedFields.map((field) => [field, sql`given.${sql.identifier(field)}`]),
  );
  for await (const batch of inBatches(updated)) {
    await tx
      .update(items)
      .set({ ...given, samplePrice: sql`${items.samplePrice} and ${items.price} = given.price` })
      .from(recordsOf(batch))
      .where(sql`${items.id} = given.id`);
  }
}
