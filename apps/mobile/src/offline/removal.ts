import type { CollectionName } from '@crm/contract/table';
import { isUnsent, problemsOf, touches } from './engine/operations';
import { currentWorkspace } from './workspace';

/**
 * Drops a record's changes that the server refused, ahead of its deletion, which would otherwise wait behind them.
 * Resolves to whether the record is still there to be deleted.
 */
export async function dropRefusedChanges(collection: CollectionName, id: string): Promise<boolean> {
  const { device } = currentWorkspace();
  const { outbox } = device.snapshot;
  const problems = problemsOf(outbox);
  const refused = outbox.operations.filter(
    (operation) => isUnsent(operation) && touches(operation, collection, id) && problems.has(operation),
  );
  if (refused.length > 0)
    await device.commit(refused.map((operation) => ({ type: 'discarded', id: operation.id })));
  return device.table(collection).byId.has(id);
}
