import type { CallInput } from '@crm/contract/client';
import { sendBlockers } from '@crm/domain/estimates/blockers';
import { estimateContent } from '@crm/domain/estimates/content';
import type { EstimateContent } from '@crm/domain/estimates/content';
import { sameContent } from '@crm/domain/estimates/editing/same-content';
import { api } from '@/api/client';
import { useOnline } from '@/api/connection';
import { applyRecord } from '@/offline/sync';
import { useToday } from '@/session/company';
import { savedEstimate } from '../../shared/saved-estimate';
import type { Choice } from './useChoice';

type Evidence = Omit<CallInput<'acceptEstimate'>['body'], 'baseVersion' | 'optionId' | 'addOnIds' | 'total'>;

/** Signs the content that is on screen, in person or on the client's word. */
export function useAcceptance(id: string, shown: EstimateContent) {
  const online = useOnline();
  const [blocker] = sendBlockers(shown, useToday());

  async function accept({ option, addOnIds, pricing }: Choice, evidence: Evidence): Promise<void> {
    const saved = await savedEstimate(id);
    if (!saved || !sameContent(saved, estimateContent.parse(shown))) {
      throw new Error('This estimate has just changed. Look it over again before signing.');
    }
    const choice = { baseVersion: saved.version, optionId: option.id, addOnIds, total: pricing.total };
    applyRecord('estimates', await api.acceptEstimate({ params: { id }, body: { ...evidence, ...choice } }));
  }

  const unready = blocker && `It isn’t ready to sign yet. ${blocker.message}.`;
  /** Why it cannot be signed now. */
  const obstacle = unready ?? (online ? null : 'Signing needs a connection.');
  return { accept, obstacle };
}
