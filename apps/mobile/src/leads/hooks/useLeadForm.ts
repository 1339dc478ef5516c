import { wholeLead, type Lead } from '@crm/domain/people/leads';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

export function useLeadForm(lead?: Lead) {
  return useForm({
    resolver: zodResolver(wholeLead),
    defaultValues: {
      name: lead?.name ?? '',
      phone: lead?.phone ?? '',
      email: lead?.email ?? '',
      address: lead?.address ?? '',
      source: lead?.source ?? '',
    },
  });
}

export type LeadForm = ReturnType<typeof useLeadForm>;
