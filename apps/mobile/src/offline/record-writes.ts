// The usual queued writes: one record is added, changed or deleted, and the device shows that at once.
import type { CallInput } from '@crm/contract/client';
import type { RecordOf } from '@crm/contract/table';
import { discardUpload } from '@/media/uploads';
import { newId } from './ids';
import { enqueue, type Effect } from './outbox';
import { getRecord } from './records';
import { dropRefusedChanges } from './removal';

const saves = {
  leads: 'putLead',
  clients: 'putClient',
  jobs: 'updateJob',
  visits: 'putVisit',
  tasks: 'putTask',
  photos: 'putPhoto',
  documents: 'putDocument',
  expenses: 'putExpense',
} as const;

const deletions = {
  changeOrders: 'deleteChangeOrder',
  visits: 'deleteVisit',
  tasks: 'deleteTask',
  photos: 'deletePhoto',
  documents: 'deleteDocument',
  expenses: 'deleteExpense',
} as const;

type Saved = keyof typeof saves;
type BodyOf<Name extends Saved> = CallInput<(typeof saves)[Name]>['body'];

/** The id and times of a record that is made on this device. */
export function newStamps(id = newId()) {
  const now = new Date().toISOString();
  return { id, createdAt: now, updatedAt: now };
}

const queueSave = (effect: Effect & { collection: Saved }, body: object, label: string) =>
  enqueue(saves[effect.collection], { params: { id: effect.id }, body }, { label, effects: [effect] });

/** The server gets `body`. Until it answers, the device shows `record`. */
export function queueNew<Name extends Saved>(
  collection: Name,
  {
    record,
    body,
    label,
  }: { record: RecordOf<Name> & { id: string }; body: BodyOf<Name> & object; label: string },
): Promise<void> {
  return queueSave(
    { collection, id: record.id, create: record } as Effect & { collection: Name },
    body,
    label,
  );
}

/** Queues nothing when `changes` is empty. */
export async function queueChanges<Name extends Saved>(
  collection: Name,
  { id, changes, label }: { id: string; changes: BodyOf<Name> & object; label: string },
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await queueSave({ collection, id, patch: changes } as Effect & { collection: Name }, changes, label);
}

/** A record that never reached the server is only taken off the device, and its file is not uploaded. */
export async function queueDeletion(
  collection: keyof typeof deletions,
  { id, label, mediaKey }: { id: string; label: string; mediaKey?: string | null },
): Promise<void> {
  const isOlderThanMirror = !getRecord(collection, id);
  if (mediaKey) await discardUpload(mediaKey);
  if ((await dropRefusedChanges(collection, id)) || isOlderThanMirror) {
    const effects = [{ collection, id, remove: true } as Effect];
    await enqueue(deletions[collection], { params: { id } }, { label, effects });
  }
}
