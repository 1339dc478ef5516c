import { NOT_FOR_ROLE } from '@crm/domain/permissions';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { mayOpen } from './destinations';
import { openDestination } from './open-destination';
import { routePath } from './route-path';
import { useRole } from './useRole';

interface GuardProps {
  route: { name: string };
  children: ReactNode;
}

/** A navigator's `screenLayout`, so that no screen can forget its guard. */
export const guardByRole = (props: GuardProps) => <RoleGuard route={props.route}>{props.children}</RoleGuard>;

function RoleGuard({ route, children }: GuardProps) {
  const role = useRole();
  const pathname = routePath(route.name);
  if (mayOpen(role, pathname)) return children;
  if (pathname === '/') return <Redirect href="/today" />;

  return (
    <Screen title="Restricted">
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title={NOT_FOR_ROLE}
        message="The company’s owner can change your role."
        action={{ label: 'Go to Today', onPress: () => openDestination('/today') }}
      />
    </Screen>
  );
}
