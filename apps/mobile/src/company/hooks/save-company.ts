import type { CompanyInput } from '@crm/domain/company/records';
import { api } from '@/api/client';
import { enqueue } from '@/offline/outbox';
import { applyRecord } from '@/offline/sync';
import { getCompany } from '@/session/company';

/** Changes the given settings. All but the currency, which the server may refuse, can wait in the outbox. */
export async function saveCompany({ currency, ...patch }: CompanyInput, label: string): Promise<void> {
  if (currency) applyRecord('company', await api.updateCompany({ body: { currency } }));
  if (Object.keys(patch).length === 0) return;
  const effects = [{ collection: 'company', id: getCompany().id, patch } as const];
  await enqueue('updateCompany', { body: patch }, { label, effects });
}
