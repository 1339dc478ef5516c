import { createClient } from '@crm/contract/client';
import { serverAddress } from '@/api/address';
import { setOnline } from '@/api/connection';
import { queryClient } from '@/api/query-client';
import { getServerAddress, saveServerAddress } from '@/api/server';
import { createTransport } from '@/api/transport';
import { useSession } from './session';

/** Checks that a server answers at the typed address, and keeps it. Rejects with a message for the field. */
export async function chooseServer(typed: string): Promise<void> {
  const parsed = serverAddress.safeParse(typed);
  if (!parsed.success) throw new Error(parsed.error.issues[0]?.message);
  const address = parsed.data;
  if (useSession.getState().identity && address !== getServerAddress())
    throw new Error('Sign out before changing the server.');
  const candidate = createTransport({
    address: () => address,
    credentials: () => null,
    onContact: () => undefined,
  });
  await createClient(candidate)
    .health()
    .catch(() => Promise.reject(new Error(`No Contractor CRM server answers at ${address}`)));
  await saveServerAddress(address);
  setOnline(true);
  void queryClient.resetQueries();
}
