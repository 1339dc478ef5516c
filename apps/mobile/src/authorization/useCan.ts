import { can } from '@crm/domain/permissions';
import type { Permission } from '@crm/domain/permissions';
import { useSession } from '@/session/session';

/** Hides what the server would refuse. */
export function useCan(permission: Permission): boolean {
  return useSession(({ identity }) => (identity?.member ? can(identity.member.role, permission) : false));
}
