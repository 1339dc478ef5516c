import { levelCount, pickedLines } from '@crm/domain/estimates/editing/picks';
import type { Entry } from '@crm/domain/pricebook/entries';
import { useCallback, useState } from 'react';
import { usePricebookEntries } from '@/pricebook/hooks/usePricebookEntries';
import { addTypedLine, pickOneLevel } from './picking';
import type { PickerProps } from './picking';

export type PickerSearch = ReturnType<typeof usePickerSearch>;

/** The tiles in view, and what choosing one does. */
export function usePickerSearch({ content, dispatch, to, tiers, onOpenLine }: PickerProps) {
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<string | null>(null);
  const isSearching = query.trim() !== '';
  const entries = usePricebookEntries({ query, category: isSearching ? null : category });
  const picked = pickedLines(content, to);
  // With one option that is to stay the only one, a set's level has to be asked. An add-on never makes options.
  const asksLevel =
    !tiers || (content.options.length === 1 && (to.list === 'addOns' || to.optionId !== null));

  const pick = useCallback(
    (entry: Entry, isAdded: boolean) => {
      if (asksLevel && !isAdded && levelCount(entry) > 1) void pickOneLevel(dispatch, entry, to);
      else dispatch({ type: 'pick', entry, to });
    },
    [asksLevel, dispatch, to],
  );

  const typeLine = useCallback(() => {
    onOpenLine(addTypedLine(dispatch, query, to));
    setQuery('');
  }, [dispatch, onOpenLine, query, to]);

  /** Enter takes the best match, or starts a line of that name when there is none. */
  function submit() {
    const [best] = entries;
    if (!isSearching) return;
    if (!best) return typeLine();
    pick(best, picked.has(best.id));
    setQuery('');
  }

  const fillsOptions = !asksLevel && to.optionId === null;
  return {
    query,
    setQuery,
    isSearching,
    category,
    setCategory,
    entries,
    picked,
    fillsOptions,
    pick,
    typeLine,
    submit,
  };
}
