import type { Job } from '@crm/domain/jobs/records';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/api/client';
import { useRecords } from '@/offline/records';

/** The server works it out, because a device holds only recent time. */
export function useProfit(job: Job) {
  const { data, error, refetch } = useQuery({
    queryKey: ['job-profit', job.id],
    queryFn: () => api.getJobProfit({ params: { id: job.id } }),
  });

  // Whatever moves a figure also changes one of these.
  const [invoices, expenses, time] = [
    useRecords('invoices'),
    useRecords('expenses'),
    useRecords('timeEntries'),
  ];
  useEffect(() => void refetch(), [job, invoices, expenses, time, refetch]);

  return { figures: data, error, retry: () => void refetch() };
}
