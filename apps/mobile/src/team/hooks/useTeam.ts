import { useRecords } from '@/offline/records';

/** Active members first, then by name. */
export const useTeam = () =>
  [...useRecords('members')].sort(
    (a, b) => Number(b.active) - Number(a.active) || a.name.localeCompare(b.name),
  );
