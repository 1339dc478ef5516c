import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Names the browser's tab while the screen is in front. */
export function usePageTitle(title: string) {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused && Platform.OS === 'web') document.title = `${title} · Contractor CRM`;
  }, [focused, title]);
}
