import type { CallOutput } from '@crm/contract/client';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/api/client';
import { setPreference, usePreference } from '@/offline/preferences';

export type Transports = CallOutput<'getTransports'>;

const KEY = 'transports';
const FRESH_MS = 5 * 60_000;
/** Before the server was ever asked, email is tried; its real result shows afterwards. */
const UNKNOWN: Transports = { email: true, sms: false, linksAreLocal: false };

async function fetchTransports(): Promise<Transports> {
  const transports = await api.getTransports();
  setPreference(KEY, transports);
  return transports;
}

/** What the server can send on. The last answer is kept for sending without a connection. */
export function useTransports(): Transports {
  const [remembered] = usePreference(KEY, UNKNOWN);
  return useQuery({ queryKey: [KEY], queryFn: fetchTransports, staleTime: FRESH_MS }).data ?? remembered;
}
