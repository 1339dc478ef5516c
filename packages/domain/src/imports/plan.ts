// Decides what an import creates and updates. A preview shows this plan, and an import writes it.
import { limits } from '../limits';
import { compare } from '../money';
import { blankItem } from '../pricebook/edits';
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

const newItem = Object.fromEntries(importedFields.map((field) => [field, blankItem[field]])) as ItemValues;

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

/** Xero and ServiceTitan require a code but no name, and show such an item by its description. */
function withName(row: ImportRow): ImportRow {
  const { name, code, description } = row.values;
  if (name || !code || !description) return row;
  const firstLine = description.split('\n', 1).join().trim();
  return { ...row, values: { ...row.values, name: firstLine.length > limits.nameLength ? code : firstLine } };
}

const TOTAL = /^(sub-?|grand )?totals?:?$/i;

function whyNotNew({ values, has }: ImportRow): string | null {
  if (!values.name) return 'The row has no name, which a new item needs.';
  if (TOTAL.test(values.name) && !values.code && !values.sourceId) return 'The row is a total, not an item.';
  return has.price ? null : 'No column is matched to Price, which a new item needs.';
}

/** Takes items and then rows a batch at a time, so that a server can answer others between batches. */
export class ImportPlanner {
  private readonly index: ItemIndex<Entry>;
  private readonly firstRows = new Map<Entry, ImportRow>();
  private readonly problems: ImportProblem[] = [];

  constructor(
    allRows: readonly ImportRow[],
    private readonly newId: () => string,
  ) {
    this.index = new ItemIndex(allRows);
  }

  know(items: readonly KnownItem[]): void {
    for (const { id, ...values } of items) this.index.add({ id, before: values, values });
  }

  take(rows: readonly ImportRow[]): void {
    for (const row of rows) this.takeRow(row);
  }

  private takeRow(given: ImportRow): void {
    const report = (message: string, refused: boolean) =>
      void this.problems.push({ row: given.row, sheet: given.sheet, message, refused });

    const [match, rival] = this.index.find(given);
    if (rival && rival.values.archived === match?.values.archived) {
      return report('The row fits several items. Add a code, category or description to say which.', true);
    }
    const row = match ? given : withName(given);
    const refusal = !match && whyNotNew(row);
    if (refusal) return report(refusal, true);

    if (match) this.index.remove(match);
    const entry = match ?? { id: this.newId(), before: null, values: newItem };
    entry.values = valuesFor(entry, row);
    this.index.add(entry);

    const first = this.firstRows.get(entry);
    if (first) {
      const where = first.sheet === row.sheet ? '' : ` of the sheet “${first.sheet}”`;
      report(`The same item as row ${first.row}${where}. The values of this row are used.`, false);
    } else {
      this.firstRows.set(entry, row);
    }
    if (!match && (row.values.price ?? row.priceOrCost) === undefined) {
      report('The price is blank, so the item comes in at 0.00.', false);
    }
  }

  finish(): ImportPlan {
    const planned = [...this.firstRows].map(([entry, { row, sheet }]) => ({ ...entry, row, sheet }));
    const created = planned.filter(({ before }) => !before);
    const updated = planned.filter((item) => item.before && changedFields(item).length > 0);
    return {
      created,
      updated,
      unchanged: planned.length - created.length - updated.length,
      problems: this.problems,
    };
  }
}
