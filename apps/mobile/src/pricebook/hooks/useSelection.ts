import type { Entry } from '@crm/domain/pricebook/entries';
import { useState } from 'react';
import { useCatalogue } from './useCatalogue';

/** The tiles that are ticked. It survives searching and filtering, so they can be gathered from anywhere. */
export function useSelection() {
  const { byId } = useCatalogue();
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);

  /** Ticks them all, or unticks them if they all are. */
  const toggle = (entries: readonly Entry[]) =>
    setIds((before) => {
      const after = new Set(before);
      const isWhole = entries.every(({ id }) => after.has(id));
      for (const { id } of entries) {
        if (isWhole) after.delete(id);
        else after.add(id);
      }
      return after;
    });

  return {
    /** Null outside selection mode. */
    ids,
    entries: [...(ids ?? [])].flatMap((id) => byId.get(id) ?? []),
    toggle,
    begin: () => setIds(new Set()),
    end: () => setIds(null),
  };
}

export type Selection = ReturnType<typeof useSelection>;
