// Which server this device talks to.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';

const STORAGE_KEY = 'server-address';

/** The web app is served by its server, so only phones choose one. */
export const canChooseServer = Platform.OS !== 'web';

const builtIn = canChooseServer ? (process.env.EXPO_PUBLIC_SERVER_URL ?? '') : window.location.origin;

export const useServerAddress = create<string>(() => builtIn);
export const getServerAddress = (): string => useServerAddress.getState();

export async function restoreServerAddress(): Promise<void> {
  const saved = canChooseServer ? await AsyncStorage.getItem(STORAGE_KEY) : null;
  if (saved) useServerAddress.setState(saved, true);
}

export async function saveServerAddress(address: string): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, address);
  useServerAddress.setState(address, true);
}

/** Signed links start at the server's public address, which may not be the one that this device reaches. */
export const rebaseUrl = (url: string): string => url.replace(/^https?:\/\/[^/]+/, getServerAddress);
