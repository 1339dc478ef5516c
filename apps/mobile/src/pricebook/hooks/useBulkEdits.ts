import {
  categoryLabel,
  isInCategory,
  orderAfterRename,
  renamedCategory,
} from '@crm/domain/pricebook/categories';
import { distinctItems, type Entry } from '@crm/domain/pricebook/entries';
import type { BulkEdit } from '@crm/domain/pricebook/records';
import { attempt } from '@/components/attempt';
import { countOf } from '@/components/count-of';
import { toast } from '@/components/toast';
import { enqueue, type Effect } from '@/offline/outbox';
import { getRecord } from '@/offline/records';
import { getCompany } from '@/session/company';
import { getCatalogue } from './useCatalogue';

const patchOf = (id: string, patch: BulkEdit['set']): Effect =>
  getRecord('bundles', id) ? { collection: 'bundles', id, patch } : { collection: 'items', id, patch };

const orderPatch = (categoryOrder: string[]): Effect => ({
  collection: 'company',
  id: getCompany().id,
  patch: { categoryOrder },
});

const nameOf = (things: readonly { name: string }[]) =>
  things.length === 1 && things[0] ? things[0].name : countOf(things.length, 'item');

function edit(label: string, things: readonly { id: string }[], set: BulkEdit['set']) {
  const ids = [...new Set(things.map(({ id }) => id))];
  return attempt(() =>
    enqueue('editInBulk', { body: { ids, set } }, { label, effects: ids.map((id) => patchOf(id, set)) }),
  );
}

const setFavourite = (entries: readonly Entry[], favourite: boolean) =>
  edit(`${favourite ? 'Star' : 'Unstar'} ${nameOf(entries)}`, entries, { favourite });

async function restore(entries: readonly Entry[]) {
  const stored = await edit(`Restore ${nameOf(entries)}`, entries, { archived: false });
  if (stored) toast.success(`Restored ${nameOf(entries)}`);
  return stored;
}

async function archive(entries: readonly Entry[]) {
  const stored = await edit(`Archive ${nameOf(entries)}`, entries, { archived: true });
  const action = { label: 'Undo', onPress: () => void restore(entries) };
  if (stored) toast.success(`Archived ${nameOf(entries)}`, { action });
  return stored;
}

/** A level set takes its levels along. A kit's parts stay where they are. */
async function move(entries: readonly Entry[], category: string | null) {
  const levels = distinctItems(entries.filter(({ kind }) => kind === 'levels'));
  const stored = await edit(`Move ${nameOf(entries)}`, [...entries, ...levels], { category });
  if (stored) toast.success(`Moved ${nameOf(entries)}${category ? ` to ${categoryLabel(category)}` : ''}`);
  return stored;
}

async function confirmPrices(entries: readonly Entry[]) {
  const samples = distinctItems(entries).filter(({ samplePrice }) => samplePrice);
  const stored = await edit(`Confirm the price of ${nameOf(samples)}`, samples, { samplePrice: false });
  if (stored) toast.success(`Confirmed ${countOf(samples.length, 'price')}`);
  return stored;
}

function renameCategory(from: string, to: string) {
  const patches = [...getCatalogue().byId.values()].flatMap(({ id, category }) =>
    category && isInCategory(category, from)
      ? [patchOf(id, { category: renamedCategory(category, from, to) })]
      : [],
  );
  const effects = [...patches, orderPatch(orderAfterRename(getCompany().categoryOrder, from, to))];
  return attempt(() =>
    enqueue('renameCategory', { body: { from, to } }, { label: `Rename ${categoryLabel(from)}`, effects }),
  );
}

const reorderCategories = (categoryOrder: string[]) =>
  attempt(() =>
    enqueue(
      'updateCompany',
      { body: { categoryOrder } },
      { label: 'Reorder categories', effects: [orderPatch(categoryOrder)] },
    ),
  );

const edits = { setFavourite, archive, restore, move, confirmPrices, renameCategory, reorderCategories };

export const useBulkEdits = () => edits;
