import type { CompanyInput } from '@crm/domain/company/records';
import { enqueue } from '@/offline/outbox';
import { getCompany } from '@/session/company';

/** Changes the given settings, with or without a connection. */
export function saveCompany(patch: CompanyInput, label: string): Promise<void> {
  const effects = [{ collection: 'company', id: getCompany().id, patch } as const];
  return enqueue('updateCompany', { body: patch }, { label, effects });
}
