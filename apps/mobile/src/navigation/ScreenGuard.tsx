import { NOT_FOR_ROLE } from '@crm/domain/permissions';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useMirrorReady } from '@/offline/records';
import { Coverable } from './Coverable';
import { homeOf, mayOpen } from './destinations';
import { FirstSync } from './FirstSync';
import { openDestination } from './open-destination';
import { routePath } from './route-path';
import { useRole } from './useRole';

interface GuardProps {
  route: { name: string };
  children: ReactNode;
}

/** A navigator's `screenLayout`, so that no screen can forget its guard. */
export const guardScreen = (props: GuardProps) => (
  <Coverable>
    <ScreenGuard route={props.route}>{props.children}</ScreenGuard>
  </Coverable>
);

function ScreenGuard({ route, children }: GuardProps) {
  const role = useRole();
  const ready = useMirrorReady();
  const pathname = routePath(route.name);
  const allowed = mayOpen(role, pathname);
  // The dashboard's figures come from the server, so they need not wait for a large company's first copy.
  const needsMirror = pathname !== '/' && route.name !== '(tabs)';

  if (allowed && (ready || !needsMirror)) return children;
  if (allowed) {
    return (
      <Screen title="One moment">
        <FirstSync />
      </Screen>
    );
  }
  if (pathname === '/') return <Redirect href={homeOf(role)} />;

  return (
    <Screen title="Restricted">
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title={NOT_FOR_ROLE}
        message="The company’s owner can change your role."
        action={{ label: 'Go to the start', onPress: () => openDestination(homeOf(role)) }}
      />
    </Screen>
  );
}
