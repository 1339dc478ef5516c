import * as SecureStore from 'expo-secure-store';

const KEY = 'refresh-token';

/** Whether the server keeps the refresh token in a cookie instead of handing it over. */
export const cookieOnly: boolean = false;

export const readRefreshToken = async (): Promise<string | undefined> =>
  (await SecureStore.getItemAsync(KEY)) ?? undefined;

export const writeRefreshToken = (token: string | undefined): Promise<void> =>
  token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY);
