import type { PriceChange } from '@crm/domain/pricebook/records';
import { changesOf, undoOf, type RepricePlan } from '@crm/domain/pricebook/reprice';
import { attempt } from '@/components/attempt';
import { countOf } from '@/components/count-of';
import { keepNote, useNote } from '@/offline/notes';
import { enqueue } from '@/offline/outbox';
import { getRecord } from '@/offline/records';

/** It stays on the device, so that the new prices can be looked over at leisure before they are kept. */
const UNDO_NOTE = 'undo prices';

function save(label: string, changes: PriceChange[]): Promise<void> {
  const effects = changes.map(({ id, to, samplePrice = false }) => ({
    collection: 'items' as const,
    id,
    patch: { price: to, samplePrice },
  }));
  return enqueue('changePrices', { body: { changes } }, { label, effects });
}

const keep = () => attempt(() => keepNote(UNDO_NOTE, undefined));

async function apply(plan: RepricePlan): Promise<void> {
  await save(`Change ${countOf(plan.changes.length, 'price')}`, changesOf(plan));
  // The prices are saved by now, so a failure here must not invite a second change.
  await attempt(() => keepNote(UNDO_NOTE, undoOf(plan)));
}

export function usePriceChanges() {
  const changes = useNote<PriceChange[]>(UNDO_NOTE) ?? [];

  /** A price that was edited since keeps that edit. Resolves to how many were put back. */
  async function undo(): Promise<number> {
    const untouched = changes.filter(({ id, from }) => getRecord('items', id)?.price === from);
    if (untouched.length > 0) await save(`Put back ${countOf(untouched.length, 'price')}`, untouched);
    await keep();
    return untouched.length;
  }

  return { apply, undo, keep, undoable: changes.length };
}
