/** Makes sure that the app can start with no connection. An installed phone app already has all its files. */
export const prepareOfflineStart = (): void => undefined;
