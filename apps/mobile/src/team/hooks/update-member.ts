import type { CallInput } from '@crm/contract/client';
import { api } from '@/api/client';
import { applyRecord } from '@/offline/sync';

export async function updateMember(id: string, body: CallInput<'updateMember'>['body']): Promise<void> {
  applyRecord('members', await api.updateMember({ params: { id }, body }));
}
