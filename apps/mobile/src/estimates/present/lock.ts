// Which estimate this device is showing to a client. It is stored, so a reload or a restart comes back to it.
import { setPreference, usePreference } from '@/offline/preferences';
import { useRecord } from '@/offline/records';

const KEY = 'presentedEstimateId';

export const setPresented = (id: string | null): void => setPreference(KEY, id);

export function usePresented(): string | undefined {
  const [id] = usePreference<string | null>(KEY, null);
  return useRecord('estimates', id)?.id;
}
