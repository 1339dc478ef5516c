import { Redirect, Stack, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChromeContext } from '@/components/chrome';
import { Loading } from '@/components/Loading';
import { OfflineStrip } from '@/offline/OfflineStrip';
import { useMirrorReady } from '@/offline/records';
import { useSession } from '@/session/session';
import { useIsWide } from '@/theme/useIsWide';
import { stackOptions } from './Coverable';
import { setReturnPath } from './return-path';
import { guardScreen } from './ScreenGuard';
import { SideRail } from './SideRail';

const chrome = { strip: <OfflineStrip />, clearance: 0 };

/** Its children mount once the mirror and the navigator are ready. */
export function SignedInLayout({ children }: { children: ReactNode }) {
  const status = useSession((session) => session.status);
  const ready = useMirrorReady();
  const wide = useIsWide();
  const [arrivedAt] = useState(useUnstableGlobalHref());

  useEffect(() => setReturnPath(arrivedAt), [arrivedAt]);
  useEffect(() => {
    if (status === 'signedIn') setReturnPath('/');
  }, [status]);

  if (status === 'loading') return <Loading />;
  if (status !== 'signedIn')
    return <Redirect href={status === 'signedOut' ? '/sign-in' : '/create-company'} />;

  return (
    <ChromeContext value={chrome}>
      <View style={{ flex: 1, flexDirection: 'row' }}>
        {wide && <SideRail />}
        <View style={{ flex: 1 }}>
          <Stack screenOptions={stackOptions} screenLayout={guardScreen} />
          {ready && children}
        </View>
      </View>
    </ChromeContext>
  );
}
