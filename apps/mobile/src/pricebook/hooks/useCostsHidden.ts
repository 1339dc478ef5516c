import { usePreference } from '@/offline/preferences';

/** One switch for the whole app, for when a client is looking: it hides cost, margin and private notes. */
export const useCostsHidden = () => usePreference('costsHidden', false);
