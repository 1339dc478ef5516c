import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useLayers = create<{ open: string[] }>(() => ({ open: [] }));

/**
 * A native modal covers everything outside it, so the root and each open sheet hold their own dialog
 * and toast hosts. This says whether the caller's are the ones on top.
 */
export function useIsTopLayer(isRoot: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (isRoot) return;
    useLayers.setState(({ open }) => ({ open: [...open, id] }));
    return () => useLayers.setState(({ open }) => ({ open: open.filter((other) => other !== id) }));
  }, [id, isRoot]);
  return useLayers(({ open }) => (isRoot ? open.length === 0 : open.at(-1) === id));
}
