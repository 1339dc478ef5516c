// Small choices that belong to this device, such as the theme. They are not synced.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useState } from 'react';
import { create } from 'zustand';

const STORAGE_KEY = 'preferences';

const usePreferences = create<Record<string, unknown>>(() => ({}));

export async function restorePreferences(): Promise<void> {
  const saved = await AsyncStorage.getItem(STORAGE_KEY);
  usePreferences.setState(saved ? (JSON.parse(saved) as Record<string, unknown>) : {}, true);
}

export function getPreference<Value>(key: string, fallback: Value): Value {
  return (usePreferences.getState()[key] as Value | undefined) ?? fallback;
}

export function setPreference(key: string, value: unknown): void {
  usePreferences.setState({ [key]: value });
  // On a full disk the choice still holds until the app closes.
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(usePreferences.getState())).catch(() => undefined);
}

export function usePreference<Value>(key: string, fallback: Value): [Value, (value: Value) => void] {
  const [initial] = useState(fallback);
  const value = usePreferences((all) => all[key] as Value | undefined);
  return [value ?? initial, useCallback((next: Value) => setPreference(key, next), [key])];
}
