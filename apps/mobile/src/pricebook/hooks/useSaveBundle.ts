import { blankBundle, bundleChanges } from '@crm/domain/pricebook/edits';
import type { Bundle, BundleInput } from '@crm/domain/pricebook/records';
import { enqueue } from '@/offline/outbox';
import { getRecord } from '@/offline/records';

async function saveBundle(id: string, body: BundleInput & Pick<Bundle, 'kind'>): Promise<void> {
  const before = getRecord('bundles', id);
  const now = new Date().toISOString();
  const patch = bundleChanges(body);
  const bundle = {
    ...(before ?? { ...blankBundle, id, kind: body.kind, createdAt: now, updatedAt: now }),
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
