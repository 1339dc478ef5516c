import { Tabs } from 'expo-router/js-tabs';
import { use } from 'react';
import { ChromeContext } from '@/components/chrome';
import { useIsWide } from '@/theme/useIsWide';
import { useTheme } from '@/theme/useTheme';
import { InboxButton } from './InboxButton';
import { MenuButton } from './MenuButton';
import { guardScreen } from './ScreenGuard';
import { TabBar } from './TabBar';

export function TabsLayout() {
  const { size, space } = useTheme();
  const { strip } = use(ChromeContext);
  const wide = useIsWide();
  const chrome = wide
    ? { leading: null, clearance: 0 }
    : { leading: <MenuButton />, clearance: size.tabBar + space.lg };

  return (
    <ChromeContext value={{ ...chrome, strip, trailing: <InboxButton /> }}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        screenLayout={guardScreen}
        tabBar={({ state }) => !wide && <TabBar routeName={state.routes[state.index]?.name ?? ''} />}
      />
    </ChromeContext>
  );
}
