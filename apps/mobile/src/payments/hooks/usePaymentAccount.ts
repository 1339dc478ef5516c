import type { Company } from '@crm/domain/company/records';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '@/api/client';
import { applyRecord } from '@/offline/sync';

export function usePaymentAccount() {
  const { data } = useQuery({ queryKey: ['payment-account'], queryFn: () => api.getPaymentAccount() });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (paymentAccount: Company['paymentAccount']) =>
      api.setPaymentAccount({ body: { paymentAccount } }),
    onSuccess: (company) => applyRecord('company', company),
  });
  return { hasProcessor: data?.hasProcessor, connect: mutate, busy: isPending, error };
}
