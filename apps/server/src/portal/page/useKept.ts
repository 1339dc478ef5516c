import { useLayoutEffect, useState } from 'preact/hooks';

const keyOf = (name: string) => `${location.pathname} ${name}`;

/** A browser that refuses storage only loses the value at the next load. */
function quietly(action: () => void): void {
  try {
    action();
  } catch {
    return;
  }
}

/**
 * State that outlives a reload of this tab, as when the estimate was revised under the client's hands.
 * It starts as the server drew it, since hydration needs that; `early` is what was picked before then.
 */
export function useKept<Value>(name: string, initial: Value, early?: Value) {
  const [value, setValue] = useState(initial);
  useLayoutEffect(() => {
    if (early !== undefined) return setValue(early);
    quietly(() => {
      const kept = sessionStorage.getItem(keyOf(name));
      if (kept !== null) setValue(JSON.parse(kept) as Value);
    });
  }, [name, early]);
  function keep(next: Value) {
    setValue(next);
    quietly(() => sessionStorage.setItem(keyOf(name), JSON.stringify(next)));
  }
  return [value, keep] as const;
}
