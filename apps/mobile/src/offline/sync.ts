import type { CallOutput } from '@crm/contract/client';
import type { CollectionName, QueuedName, RecordOf } from '@crm/contract/table';
import type { Effect } from './engine/operations';
import { currentWorkspace, useWorkspace } from './workspace';

/** Sends what is waiting and fetches changes. Never rejects: a failure shows in `useSyncError`. */
export async function syncNow(): Promise<void> {
  await useWorkspace.getState().workspace?.wake();
}

export const useSyncError = (): string | null => useWorkspace(({ syncError }) => syncError);

/** Resolves once the server has all of a record's changes and photos. Rejects with the reason if it cannot now. */
export async function whenSent(collection: CollectionName, id: string): Promise<void> {
  await currentWorkspace().syncer.whenSent(collection, id);
}

/** What the server last answered this tab for a queued write on the record in `params.id`. */
export function lastReply<Name extends QueuedName>(name: Name, id: string): CallOutput<Name> | undefined {
  return currentWorkspace().replies.get(`${name}/${id}`) as CallOutput<Name> | undefined;
}

/** Shows the record that an online call returned, and fetches whatever else that call changed. */
export function applyRecord<Name extends CollectionName>(collection: Name, record: RecordOf<Name>): void {
  const { workspace } = useWorkspace.getState();
  const { id } = record as { id: string };
  workspace?.device.receive({ collection, id, create: record } as Effect);
  void workspace?.wake();
}
