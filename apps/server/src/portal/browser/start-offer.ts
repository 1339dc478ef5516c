import { h, hydrate } from 'preact';
import { Offer } from '../page/Offer';
import type { OfferProps } from '../page/Offer';
import { post } from './post';

/** The page's photo links last at least 30 minutes. */
const FRESH_MS = 25 * 60_000;

const isVisible = () => document.visibilityState === 'visible';

/** A page that a scanner or the browser loaded in the background has not been viewed. */
function reportView(): void {
  const report = () => {
    if (!isVisible()) return;
    post('/viewed').then(
      () => document.removeEventListener('visibilitychange', report),
      () => window.addEventListener('online', report, { once: true }),
    );
  };
  document.addEventListener('visibilitychange', report);
  report();
}

/** Someone who comes back to an old tab sees the estimate as it now stands, with their choices kept. */
function refreshOnReturn(): void {
  const loadedAt = Date.now();
  document.addEventListener('visibilitychange', () => {
    const isStale = Date.now() - loadedAt > FRESH_MS;
    if (isStale && isVisible() && navigator.onLine && !document.querySelector('dialog[open]'))
      location.reload();
  });
}

export function startOffer(): void {
  const root = document.getElementById('offer');
  const json = document.getElementById('offer-props')?.textContent;
  if (!root || !json) return;
  const props = JSON.parse(json) as OfferProps;
  const pickedByHand = (name: string) =>
    [...root.querySelectorAll<HTMLInputElement>(`[name=${name}]:checked:not([checked])`)].map(
      ({ value }) => value,
    );
  const addOnIds = pickedByHand('addOn');
  const picked = {
    optionId: pickedByHand('option')[0],
    addOnIds: addOnIds.length > 0 ? addOnIds : undefined,
  };
  hydrate(h(Offer, { ...props, picked }), root);
  if (props.data.isPreview) return;
  if (props.data.status === 'sent') reportView();
  refreshOnReturn();
}
