import type { PriceChange } from '@crm/domain/pricebook/records';
import { changesOf, undoOf, type RepricePlan } from '@crm/domain/pricebook/reprice';
import { create } from 'zustand';
import { countOf } from '@/components/count-of';
import { enqueue } from '@/offline/outbox';
import { getRecord } from '@/offline/records';
import { getMember, useMember } from '@/session/company';

/** It outlives the screen, so that the new prices can be looked over before they are kept. */
const useLastChange = create<{ last: { memberId: string; undo: PriceChange[] } | null }>(() => ({
  last: null,
}));

function save(label: string, changes: PriceChange[]): Promise<void> {
  const effects = changes.map(({ id, to, samplePrice = false }) => ({
    collection: 'items' as const,
    id,
    patch: { price: to, samplePrice },
  }));
  return enqueue('changePrices', { body: { changes } }, { label, effects });
}

const keep = () => useLastChange.setState({ last: null });

async function apply(plan: RepricePlan): Promise<void> {
  await save(`Change ${countOf(plan.changes.length, 'price')}`, changesOf(plan));
  useLastChange.setState({ last: { memberId: getMember().id, undo: undoOf(plan) } });
}

/** A price that was edited since keeps that edit. Resolves to how many were put back. */
async function undo(): Promise<number> {
  const changes = useLastChange.getState().last?.undo ?? [];
  const untouched = changes.filter(({ id, from }) => getRecord('items', id)?.price === from);
  await save(`Put back ${countOf(untouched.length, 'price')}`, untouched);
  keep();
  return untouched.length;
}

export function usePriceChanges() {
  const { id } = useMember();
  const undoable = useLastChange(({ last }) => (last?.memberId === id ? last.undo.length : 0));
  return { apply, undo, keep, undoable };
}
