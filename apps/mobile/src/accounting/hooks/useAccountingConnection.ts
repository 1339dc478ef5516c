import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '@/api/client';
import { applyRecord } from '@/offline/sync';

/** Null when this server syncs through files. */
export const usePackageName = () =>
  useQuery({
    queryKey: ['accounting'],
    queryFn: () => api.getAccounting(),
    select: ({ packageName }) => packageName,
  });

export const useConnectAccounting = () =>
  useMutation({
    mutationFn: (connected: boolean) => api.setAccounting({ body: { connected } }),
    onSuccess: (company) => applyRecord('company', company),
  });
