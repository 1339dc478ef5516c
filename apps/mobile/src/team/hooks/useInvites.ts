import type { CallInput } from '@crm/contract/client';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '@/api/client';
import { useRecords } from '@/offline/records';

const queryKey = ['invites'];

export function useInvites() {
  // An accepted invitation leaves this list when its member arrives.
  const memberCount = useRecords('members').length;
  return useQuery({ queryKey: [...queryKey, memberCount], queryFn: () => api.listInvites() });
}

export function useCreateInvite() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body: CallInput<'createInvite'>['body']) => api.createInvite({ body }),
    onSuccess: () => client.invalidateQueries({ queryKey }),
  });
}

export function useWithdrawInvite() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.deleteInvite({ params: { id } }),
    onSettled: () => client.invalidateQueries({ queryKey }),
  });
}
