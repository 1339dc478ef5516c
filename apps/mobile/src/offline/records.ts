// Reads of the mirror, with unsent work laid over it. Lists come in no particular order.
import type { CollectionName, RecordOf } from '@crm/contract/table';
import { useWorkspace } from './workspace';

const NONE: never[] = [];

/** The same array until a record of this collection changes. Copy it before sorting. */
export function getRecords<Name extends CollectionName>(collection: Name): RecordOf<Name>[] {
  return useWorkspace.getState().workspace?.device.table(collection).list ?? NONE;
}

export function getRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return id ? useWorkspace.getState().workspace?.device.table(collection).byId.get(id) : undefined;
}

export function useRecords<Name extends CollectionName>(collection: Name): RecordOf<Name>[] {
  return useWorkspace(() => getRecords(collection));
}

export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
): RecordOf<Name> | undefined {
  return useWorkspace(() => getRecord(collection, id));
}

/** False until this device has had one full copy. */
export function useMirrorReady(): boolean {
  return useWorkspace(({ snapshot }) => Boolean(snapshot?.mirror.cursor));
}

/** How many records of the first copy have arrived. */
export function useCopiedCount(): number {
  return useWorkspace(({ snapshot }) =>
    Object.values(snapshot?.mirror.shards ?? {}).reduce((count, rows) => count + rows.length, 0),
  );
}
