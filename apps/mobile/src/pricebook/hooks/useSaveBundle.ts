import { blankBundle, bundleChanges } from '@crm/domain/pricebook/edits';
import type { Bundle, BundleInput } from '@crm/domain/pricebook/records';
import { enqueue } from '@/offline/outbox';
import { newStamps } from '@/offline/record-writes';
import { getRecord } from '@/offline/records';

async function saveBundle(id: string, body: BundleInput & Pick<Bundle, 'kind'>): Promise<void> {
  const before = getRecord('bundles', id);
  const patch = bundleChanges(body);
  const bundle = {
    ...(before ?? { ...blankBundle, ...newStamps(id), kind: body.kind }),
    ...patch,
  };
  await enqueue(
    'putBundle',
    { params: { id }, body },
    {
      label: `Save ${bundle.name}`,
      effects: [{ collection: 'bundles', id, ...(before ? { patch } : { create: bundle }) }],
    },
  );
}

/** Creates a level set or a kit, or changes the given fields of one. */
export const useSaveBundle = () => saveBundle;
