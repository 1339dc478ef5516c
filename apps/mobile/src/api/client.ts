import { createClient } from '@crm/contract/client';
import { setOnline } from './connection';
import { getServerAddress } from './server';
import { createTransport } from './transport';
import type { Credentials } from './transport';

let credentials: Credentials | null = null;

export function setCredentials(next: Credentials | null): void {
  credentials = next;
}

export const transport = createTransport({
  address: getServerAddress,
  credentials: () => credentials,
  onContact: setOnline,
});

/** The typed client, for reads and writes that need a connection. Queued writes go through `enqueue`. */
export const api = createClient(transport);
