import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { queryClient } from '@/api/query-client';
import { Overlays } from '@/components/Overlays';
import { forgetLastKnown } from '@/offline/last-known';
import { startSession, useSession } from '@/session/session';
import { ThemeProvider } from '@/theme/ThemeProvider';

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const status = useSession((session) => session.status);

  useEffect(() => startSession(), []);
  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
    if (status === 'signedOut') void forgetLastKnown();
  }, [status]);

  return (
    <ThemeProvider>
      <QueryClientProvider client={queryClient}>
        <View role="main" style={{ flex: 1 }}>
          <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
          <Overlays root />
        </View>
      </QueryClientProvider>
    </ThemeProvider>
  );
}
