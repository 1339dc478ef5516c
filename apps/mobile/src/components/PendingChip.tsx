import type { CollectionName } from '@crm/contract/table';
import { Chip } from './Chip';
import { usePending } from '@/offline/outbox';

/** Marks a record whose changes the server does not have yet. */
export function PendingChip({ collection, id }: { collection: CollectionName; id: string }) {
  const pending = usePending(collection, id);
  if (!pending) return null;
  return pending.state === 'attention' ? (
    <Chip label="Needs attention" tone="danger" icon="alert-outline" />
  ) : (
    <Chip label="Not synced yet" icon="cloud-upload-outline" />
  );
}
