// Figures that only the server can work out, kept for when it is out of reach. Signing out forgets them.
import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'last-known';

export interface LastKnown<Value> {
  value: Value;
  at: string;
}

/** `key` names the member as well as the figures. Only the latest key is kept. */
export function keepLastKnown<Value>(key: string, known: LastKnown<Value>): void {
  // On a full disk the figures are simply fetched again next time.
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ [key]: known })).catch(() => undefined);
}

export async function readLastKnown<Value>(key: string): Promise<LastKnown<Value> | null> {
  const saved = await AsyncStorage.getItem(STORAGE_KEY);
  return (JSON.parse(saved ?? '{}') as Record<string, LastKnown<Value>>)[key] ?? null;
}

export const forgetLastKnown = (): Promise<void> => AsyncStorage.removeItem(STORAGE_KEY);
