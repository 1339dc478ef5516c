import type { Estimate } from '@crm/domain/estimates/records';
import type { Device } from '@/offline/engine/device';
import { isUnsent, latestDraft, problemsOf } from '@/offline/engine/operations';
import type { Operation, Outbox } from '@/offline/engine/operations';
import type { Snapshot } from '@/offline/engine/view';
import { useWorkspace } from '@/offline/workspace';

export interface Conflict {
  operation: Operation;
  mine: Estimate;
  /** Absent when the estimate has been deleted. */
  theirs: Estimate | undefined;
}

export interface WaitingChange {
  operation: Operation;
  status: string;
}

function statusOf(operation: Operation, { uploads }: Outbox, isHeld: boolean): string {
  if (isHeld) return 'Waits for a change that needs attention';
  if (uploads.some(({ key }) => operation.needs.includes(key))) return 'Waits for its photos';
  return operation.state === 'sent' ? 'Waiting for the server’s answer' : 'Will send when online';
}

function sortOut(device: Device, { outbox }: Snapshot) {
  const stuck = problemsOf(outbox);
  const conflicts: Conflict[] = [];
  const refused: Operation[] = [];
  const waiting: WaitingChange[] = [];
  for (const operation of outbox.operations.filter(isUnsent)) {
    if (!operation.problem) {
      waiting.push({ operation, status: statusOf(operation, outbox, stuck.has(operation)) });
      continue;
    }
    const mine = operation.name === 'putEstimate' ? latestDraft(outbox, operation.id) : undefined;
    const theirs = mine && device.serverCopy('estimates', mine.id);
    const hasMovedOn = theirs ? theirs.status === 'signed' : Boolean(operation.lineage?.base);
    if (mine && (hasMovedOn || operation.problem.code === 'version_conflict'))
      conflicts.push({ operation, mine, theirs });
    else refused.push(operation);
  }
  return {
    conflicts,
    refused,
    waiting,
    refusedFiles: outbox.uploads.filter(({ problem }) => problem),
    waitingFiles: outbox.uploads.filter(({ problem }) => !problem),
  };
}

/** All unsent work, by what it needs from the user. */
export function useSyncQueue() {
  const snapshot = useWorkspace((state) => state.snapshot);
  const workspace = useWorkspace((state) => state.workspace);
  return snapshot && workspace && sortOut(workspace.device, snapshot);
}
