import type { Invoice } from '@crm/domain/invoices/records';
import { statusOn } from '@crm/domain/invoices/standing';
import { useWithHistory } from '@/jobs/hooks/useHistory';
import { useToday } from '@/session/company';

/** Newest first. Lateness is worked out here too, since a device may not have synced today. */
export function useInvoices(): Invoice[] {
  const today = useToday();
  return useWithHistory('invoices')
    .map((invoice) => ({ ...invoice, status: statusOn(invoice, today) }))
    .sort((a, b) => b.number - a.number);
}

export const useInvoice = (id: string): Invoice | undefined =>
  useInvoices().find((invoice) => invoice.id === id);
