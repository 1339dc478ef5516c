// Only the server can end the refresh cookie. Until it has, a second cookie says that the first must not be used.
// It is a cookie so that it lasts as long as the first when the rest of the site's storage is cleared.
const MARK = 'crm_signed_out=1';
const YEAR_SECONDS = 365 * 24 * 60 * 60;

const tabs = new BroadcastChannel('sign-out');

export const isSignOutOwed = (): boolean => document.cookie.split('; ').includes(MARK);

export function setSignOutOwed(owed: boolean): void {
  document.cookie = `${MARK}; path=/; samesite=strict; max-age=${owed ? YEAR_SECONDS : 0}`;
  if (owed) tabs.postMessage(null);
}

export function onSignOutElsewhere(listener: () => void): () => void {
  tabs.addEventListener('message', listener);
  return () => tabs.removeEventListener('message', listener);
}
