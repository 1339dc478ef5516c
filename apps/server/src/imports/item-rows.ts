// Reads and writes the pricebook in batches.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { ImportPlan, KnownItem, PlannedItem } from '@crm/domain/imports/plan';
import { importedFields } from '@crm/domain/imports/rows';
import { getTableColumns, gt, sql } from 'drizzle-orm';
import type { Stages } from '../area';
import type { StaffContext } from '../context';
import { BATCH_SIZE, insertMany, updateMany } from '../db/bulk';
import { items } from '../pricebook/tables';

export type Read = Stages<StaffContext>['read'];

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

const rowsOf = (planned: readonly PlannedItem[]) => planned.map(({ id, values }) => ({ ...values, id }));

export async function writePlan({ tx }: StaffContext, { created, updated }: ImportPlan): Promise<void> {
  await insertMany(tx, items, fields, rowsOf(created));
  await updateMany(tx, items, importedFields, rowsOf(updated), {
    samplePrice: sql`${items.samplePrice} and ${items.price} = given.price`,
  });
}
