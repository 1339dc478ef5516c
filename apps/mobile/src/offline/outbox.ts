// Writes that work without a connection.
import type { CallInput } from '@crm/contract/client';
import type { CollectionName, QueuedName } from '@crm/contract/table';
import { useShallow } from 'zustand/react/shallow';
import { countOf } from '@/components/count-of';
import type { Description } from './engine/device';
import { isUnsent, problemsOf, touches } from './engine/operations';
import type { Outbox } from './engine/operations';
import { currentWorkspace, useWorkspace } from './workspace';

export type { Effect } from './engine/operations';

/**
 * Shows the effects at once, and resolves when the operation is stored on the device. If it cannot be
 * stored, the effects are taken back and this rejects with a message for the user.
 *
 * An editor that holds an estimate's content passes the `version` it read that content at as
 * `body.baseVersion`, and may pass the same one for all its saves. Left out, it is the version now shown.
 * Such an editor saves its whole content, because the server accepts a save that changes nothing at any version.
 */
export async function enqueue<Name extends QueuedName>(
  name: Name,
  input: CallInput<Name>,
  description: Description,
): Promise<void> {
  await currentWorkspace().device.enqueue(name, input, description);
}

export interface Pending {
  /** 'attention' stays until the user acts on the Sync screen. */
  state: 'waiting' | 'attention';
  reason?: string;
  /** The estimate was also changed elsewhere. */
  conflict: boolean;
}

function pendingOf(outbox: Outbox, collection: string, id: string, name?: QueuedName): Pending | null {
  const unsent = outbox.operations.filter(
    (operation) =>
      isUnsent(operation) && touches(operation, collection, id) && (!name || operation.name === name),
  );
  if (unsent.length === 0) return null;
  const problems = problemsOf(outbox);
  const [problem] = unsent.flatMap((operation) => problems.get(operation) ?? []);
  return {
    state: problem ? 'attention' : 'waiting',
    reason: problem?.message,
    conflict: problem?.code === 'version_conflict',
  };
}

/** Null when the server has all of this record's changes; with `name`, all changes of that kind. */
export function getPending(
  collection: CollectionName,
  id: string | null | undefined,
  name?: QueuedName,
): Pending | null {
  const { snapshot } = useWorkspace.getState();
  return snapshot && id ? pendingOf(snapshot.outbox, collection, id, name) : null;
}

export function usePending(...record: Parameters<typeof getPending>): Pending | null {
  return useWorkspace(useShallow(() => getPending(...record)));
}

/** A send of this estimate that has not gone yet. */
export const useQueuedSend = (estimateId: string): Pending | null =>
  usePending('estimates', estimateId, 'sendEstimate');

/** Rejects if the send may already have reached the server. */
export async function cancelSend(estimateId: string): Promise<void> {
  const { device } = currentWorkspace();
  const sends = () =>
    device.snapshot.outbox.operations.filter(
      (o) => o.name === 'sendEstimate' && touches(o, 'estimates', estimateId),
    );
  const queued = sends().filter(isUnsent);
  await device.commit(queued.map(({ id }) => ({ type: 'cancelled', id })));
  if (queued.length === 0 || sends().some(({ id }) => queued.some((send) => send.id === id))) {
    throw new Error(
      'Too late to cancel: it may already have gone. You can withdraw it once it shows as sent.',
    );
  }
}

function countsOf(outbox: Outbox | undefined): { waiting: number; attention: number } {
  const entries = [...(outbox?.operations.filter(isUnsent) ?? []), ...(outbox?.uploads ?? [])];
  const attention = entries.filter(({ problem }) => problem).length;
  return { waiting: entries.length - attention, attention };
}

export const useOutboxCounts = () => useWorkspace(useShallow(({ snapshot }) => countsOf(snapshot?.outbox)));

/** How many changes and files exist only on this device. */
export function unsentCount(): number {
  const { waiting, attention } = countsOf(useWorkspace.getState().snapshot?.outbox);
  return waiting + attention;
}

export const countChanges = (count: number): string => countOf(count, 'change');
