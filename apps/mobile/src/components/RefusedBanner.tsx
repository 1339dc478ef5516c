import type { CollectionName } from '@crm/contract/table';
import { usePending } from '@/offline/outbox';
import { Banner } from './Banner';

/** Says why the server has not taken a record's changes. */
export function RefusedBanner({ collection, id }: { collection: CollectionName; id: string }) {
  const reason = usePending(collection, id)?.reason;
  return reason ? <Banner tone="danger" title="Saved only on this device" message={reason} /> : null;
}
