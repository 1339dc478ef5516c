// What staff can do to an estimate that has gone out, and what it said each time.
import type { Day } from '@crm/domain/calendar';
import type { Estimate } from '@crm/domain/estimates/records';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '@/api/client';
import { applyRecord } from '@/offline/sync';
import { savedEstimate } from '../../shared/saved-estimate';

export function useRevisions({ id, revision, timeline }: Estimate) {
  return useQuery({
    queryKey: ['estimate-revisions', id, revision, timeline.length],
    queryFn: async () => (await api.listRevisions({ params: { id } })).items,
  });
}

function useTransition<Input = void>(id: string, call: (input: Input) => Promise<Estimate>) {
  return useMutation({
    async mutationFn(input: Input) {
      await savedEstimate(id);
      applyRecord('estimates', await call(input));
    },
  });
}

export const useExtend = (id: string) =>
  useTransition(id, (expiresAt: Day) => api.extendEstimate({ params: { id }, body: { expiresAt } }));

export const useWithdraw = (id: string) => useTransition(id, () => api.withdrawEstimate({ params: { id } }));

export const useRevokeLink = (id: string) =>
  useTransition(id, () => api.revokeEstimateLink({ params: { id } }));
