// Decides what an import creates and updates. A preview shows this plan, and an import writes it.
import { compare, ZERO } from '../money';
import type { Item } from '../pricebook/records';
import { ItemIndex } from './item-index';
import type { ImportProblem } from './records';
import { importedFields } from './rows';
import type { ImportedField, ImportRow, RowValues } from './rows';

export type ItemValues = Pick<Item, ImportedField>;
export type KnownItem = ItemValues & { id: string };

export interface PlannedItem {
  id: string;
  /** The first row that names it. */
  row: number;
  sheet: string | null;
  before: ItemValues | null;
  values: ItemValues;
}

export interface ImportPlan {
  created: PlannedItem[];
  updated: PlannedItem[];
  unchanged: number;
  problems: ImportProblem[];
}

type Entry = Pick<PlannedItem, 'id' | 'before' | 'values'>;

const blankItem: ItemValues = {
  name: '',
  category: null,
  description: null,
  unit: null,
  price: ZERO,
  cost: null,
  code: null,
  defaultQty: '1',
  taxable: true,
  archived: false,
  note: null,
  sourceId: null,
};

export const changedFields = ({ before, values }: Entry): ImportedField[] =>
  importedFields.filter((field) => before?.[field] !== values[field]);

function valuesFor({ id, before, values }: Entry, row: ImportRow): ItemValues {
  const given: RowValues = { ...row.values };
  if (given.sourceId === id) given.sourceId = undefined;
  if (row.priceOrCost !== undefined) {
    if (!before) given.price ??= row.priceOrCost;
    // The same figure as the price is this file's earlier import, and no news about the cost.
    else if (compare(row.priceOrCost, before.price) !== 0) given.cost ??= row.priceOrCost;
  }
  return {
    ...values,
    ...Object.fromEntries(Object.entries(given).filter(([, value]) => value !== undefined)),
  };
}

function whyNotNew({ values, has }: ImportRow): string | null {
  if (!values.name) return 'The row has no name, which a new item needs.';
  return has.price ? null : 'No column is matched to Price, which a new item needs.';
}

export function planImport(
  rows: readonly ImportRow[],
  known: readonly KnownItem[],
  newId: () => string,
): ImportPlan {
  const index = new ItemIndex<Entry>(rows);
  for (const { id, ...values } of known) index.add({ id, before: values, values });

  const firstRows = new Map<Entry, ImportRow>();
  const problems: ImportProblem[] = [];

  for (const row of rows) {
    const report = (message: string, refused: boolean) =>
      problems.push({ row: row.row, sheet: row.sheet, message, refused });

    const candidates = index.find(row);
    const inUse = candidates.filter(({ values }) => !values.archived);
    const [match, rival] = inUse.length > 0 ? inUse : candidates;
    const refusal = rival
      ? `The row fits ${candidates.length} items. Add a code, category or description to say which.`
      : !match && whyNotNew(row);
    if (refusal) {
      report(refusal, true);
      continue;
    }

    if (match) index.remove(match);
    const entry = match ?? { id: newId(), before: null, values: blankItem };
    entry.values = valuesFor(entry, row);
    index.add(entry);

    const first = firstRows.get(entry);
    if (first) {
      const where = first.sheet === row.sheet ? '' : ` of the sheet “${first.sheet}”`;
      report(`The same item as row ${first.row}${where}. The values of this row are used.`, false);
    } else {
      firstRows.set(entry, row);
    }
    if (!match && (row.values.price ?? row.priceOrCost) === undefined) {
      report('The price is blank, so the item comes in at 0.00.', false);
    }
  }

  const planned = [...firstRows].map(([entry, { row, sheet }]) => ({ ...entry, row, sheet }));
  const created = planned.filter(({ before }) => !before);
  const updated = planned.filter((item) => item.before && changedFields(item).length > 0);
  return { created, updated, unchanged: planned.length - created.length - updated.length, problems };
}
