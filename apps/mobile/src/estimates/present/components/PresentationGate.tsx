import { router, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { usePresented } from '../lock';

// On a phone, a view that is not displayed would take the presentation's modal with it.
const concealed = Platform.OS === 'web' ? ({ display: 'none' } as const) : ({ opacity: 0 } as const);

/** While a client holds the device, the rest of the app is out of sight and every way out leads back. */
export function PresentationGate({ children }: { children: ReactNode }) {
  const id = usePresented();
  const pathname = usePathname();

  useEffect(() => {
    if (id && pathname !== `/estimates/${id}/present`)
      router.push({ pathname: '/estimates/[id]/present', params: { id } });
  }, [id, pathname]);

  return <View style={[{ flex: 1 }, id !== undefined && concealed]}>{children}</View>;
}
