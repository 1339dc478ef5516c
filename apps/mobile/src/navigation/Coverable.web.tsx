// The web's stack gives a covered screen no size. FlashList then measures its rows as 0 high, and loses
// them and its place. So covered screens stay laid out, and are only made invisible.
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

export const stackOptions = { headerShown: false, presentation: 'transparentModal' } as const;

export function Coverable({ children }: { children: ReactNode }) {
  const visibility = useIsFocused() ? undefined : 'hidden';
  return (
    <div style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, visibility }}>
      {children}
    </div>
  );
}
