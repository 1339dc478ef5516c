import type { StarterSummary } from '@crm/domain/imports/records';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '@/api/client';
import { toast } from '@/components/toast';
import { syncNow } from '@/offline/sync';
import { useCompany } from '@/session/company';

export function useStarters() {
  const { trade } = useCompany();
  return useQuery({ queryKey: ['starters', trade], queryFn: async () => (await api.listStarters()).items });
}

export function useInstallStarter() {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ id, trade }: StarterSummary) {
      const { created } = await api.installStarter({ body: { starter: id } });
      await syncNow();
      void queryClient.invalidateQueries({ queryKey: ['starters'] });
      toast.success(
        created > 0 ? `Added ${created} items with sample prices` : `${trade} is already in your pricebook`,
      );
    },
  });
}
