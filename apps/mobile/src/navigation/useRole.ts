import type { Role } from '@crm/domain/permissions';
import { useSession } from '@/session/session';

export const useRole = (): Role => useSession(({ identity }) => identity?.member?.role ?? 'field');
