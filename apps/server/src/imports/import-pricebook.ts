import { randomUUID } from 'node:crypto';
import { changedFields, ImportPlanner } from '@crm/domain/imports/plan';
import type { ImportPlan, PlannedItem } from '@crm/domain/imports/plan';
import { importLimits, roleLabels } from '@crm/domain/imports/records';
import type { ImportChoices, ImportPreview, ImportResult, PreviewRow } from '@crm/domain/imports/records';
import type { Stages, Upload } from '../area';
import type { StaffContext } from '../context';
import { inBatches, UPKEEP_ROWS } from '../db/bulk';
import { runInWorker } from '../runtime/worker';
import { unreadable } from '../spreadsheets/unreadable';
import { itemsChangedSince, readItems, writePlan } from './item-rows';
import type { Read } from './item-rows';
import type { PriceList, PriceListFile } from './read-price-list';

const readInWorker = ({ bytes }: Upload, choices: ImportChoices) =>
  runInWorker<PriceList>('imports/read-price-list', { bytes, choices } satisfies PriceListFile);

async function planFor({ rows }: PriceList, read: Read): Promise<ImportPlan> {
  const planner = new ImportPlanner(rows, randomUUID);
  for await (const batch of readItems(read)) planner.know(batch);
  for await (const batch of inBatches(rows)) planner.take(batch);
  return planner.finish();
}

function resultOf(list: PriceList, plan: ImportPlan): ImportResult {
  const sheetOrder = list.sheets.map(({ name }) => name);
  return {
    created: plan.created.length,
    updated: plan.updated.length,
    unchanged: plan.unchanged,
    problems: [...list.problems, ...plan.problems].sort(
      (a, b) => sheetOrder.indexOf(a.sheet) - sheetOrder.indexOf(b.sheet) || a.row - b.row,
    ),
    notices: list.notices,
  };
}

function previewRowOf(item: PlannedItem): PreviewRow {
  const { row, sheet, before, values } = item;
  const changed = before ? changedFields(item) : [];
  return {
    row,
    sheet,
    name: values.name,
    category: values.category,
    price: values.price,
    oldPrice: before && changed.includes('price') ? before.price : null,
    changes: changed.filter((field) => field !== 'price').map((field) => roleLabels[field]),
  };
}

export async function previewImport(
  { read }: Stages<StaffContext>,
  file: Upload,
  choices: ImportChoices = {},
): Promise<ImportPreview> {
  const list = await readInWorker(file, choices);
  const plan = await planFor(list, read);
  return {
    ...list,
    ...resultOf(list, plan),
    createdRows: plan.created.slice(0, importLimits.previewRows).map(previewRowOf),
    updatedRows: plan.updated.slice(0, importLimits.previewRows).map(previewRowOf),
  };
}

/** Safe to retry: the same file again matches the items that it made. */
export async function importPricebook(
  { read, write, services }: Stages<StaffContext>,
  file: Upload,
  choices: ImportChoices = {},
): Promise<ImportResult> {
  const list = await readInWorker(file, choices);
  if (list.blocker) throw unreadable(list.blocker);

  // Planning stays outside the write, unless the pricebook changes meanwhile.
  const revision = await read(async (ctx) => ctx.revision);
  const firstPlan = await planFor(list, read);
  const plan = await write(async (ctx) => {
    const current = (await itemsChangedSince(ctx, revision))
      ? await planFor(list, (work) => work(ctx))
      : firstPlan;
    await writePlan(ctx, current);
    return current;
  });

  if (plan.created.length + plan.updated.length >= UPKEEP_ROWS) void services.upkeep.run();
  return resultOf(list, plan);
}
