import { priceChange } from '@crm/domain/change-orders/pricing';
import type { ChangeOrderContent } from '@crm/domain/change-orders/records';
import type { Job } from '@crm/domain/jobs/records';
import { api } from '@/api/client';
import { changedFields } from '@/components/changed-fields';
import { enqueue } from '@/offline/outbox';
import { newStamps, queueDeletion } from '@/offline/record-writes';
import { getRecord } from '@/offline/records';
import { applyRecord, whenSent } from '@/offline/sync';

export async function saveChangeOrder(job: Job, id: string, content: ChangeOrderContent): Promise<void> {
  const before = getRecord('changeOrders', id);
  const { subtotal: amount, taxes, total } = priceChange(content.lines, job.taxes ?? []);
  const changes = before ? changedFields(before, content) : content;
  if (Object.keys(changes).length === 0) return;
  const fresh = { ...newStamps(id), jobId: job.id, number: null, status: 'draft' as const };
  const priced = { ...content, amount, taxes, total };
  const effect = before ? { patch: priced } : { create: { ...fresh, ...priced } };
  await enqueue(
    'putChangeOrder',
    { params: { id }, body: { ...changes, jobId: job.id } },
    { label: `Change order on ${job.title}`, effects: [{ collection: 'changeOrders', id, ...effect }] },
  );
}

export const deleteChangeOrder = (job: Job, id: string): Promise<void> =>
  queueDeletion('changeOrders', { id, label: `Delete a change order on ${job.title}` });

export async function sendChangeOrder(id: string): Promise<void> {
  await whenSent('changeOrders', id);
  applyRecord('changeOrders', await api.sendChangeOrder({ params: { id } }));
}

export async function withdrawChangeOrder(id: string): Promise<void> {
  applyRecord('changeOrders', await api.withdrawChangeOrder({ params: { id } }));
}
