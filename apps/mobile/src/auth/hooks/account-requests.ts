import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '@/api/client';

export const useSignUpPolicy = (enabled = true) =>
  useQuery({ queryKey: ['sign-up-policy'], queryFn: () => api.getSignUpPolicy(), staleTime: 0, enabled });

export const useInvitation = (token: string) =>
  useQuery({ queryKey: ['invitation', token], queryFn: () => api.getInvitation({ params: { token } }) });

export const useRequestPasswordReset = () =>
  useMutation({ mutationFn: (body: { email: string }) => api.requestPasswordReset({ body }) });

export const useResetPassword = () =>
  useMutation({
    mutationFn: (body: { resetToken: string; password: string }) => api.resetPassword({ body }),
  });
