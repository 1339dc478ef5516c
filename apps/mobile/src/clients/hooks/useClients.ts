import { isUnpaid } from '@crm/domain/invoices/records';
import { sum, ZERO, type Decimal } from '@crm/domain/money';
import { useJobs } from '@/jobs/hooks/useJobs';
import { useRecord, useRecords } from '@/offline/records';

const byName = new Intl.Collator('en').compare;

export const useClients = () => [...useRecords('clients')].sort((a, b) => byName(a.name, b.name));

export const useClient = (id: string) => useRecord('clients', id);

export const useJobsOfClient = (id: string) => useJobs().filter(({ clientId }) => clientId === id);

/** Unpaid invoices are always on the device, and only for roles that may see them. */
export const useUnpaidInvoices = () => useRecords('invoices').filter(({ status }) => isUnpaid(status));

/** What each client owes. Those who owe nothing are absent. */
export function useBalances(): ReadonlyMap<string, Decimal> {
  const balances = new Map<string, Decimal>();
  for (const { clientId, balance } of useUnpaidInvoices()) {
    balances.set(clientId, sum([balances.get(clientId) ?? ZERO, balance]));
  }
  return balances;
}
