import { reachOf, type Permission, type Role } from '@crm/domain/permissions';
import { useSession } from '@/session/session';

export const useRole = (): Role => useSession(({ identity }) => identity?.member?.role ?? 'field');

/** Whether the permission covers everyone's rows, and not only the member's own. */
export const useReachesAll = (permission: Permission): boolean => reachOf(useRole(), permission) === 'all';
