// A phone deletes its refresh token on signing out, so nothing is left to sign in with, and it has no other tabs.
export const isSignOutOwed = (): boolean => false;
export const setSignOutOwed = (_owed: boolean): void => undefined;
export const onSignOutElsewhere =
  (_listener: () => void): (() => void) =>
  () =>
    undefined;
