import { newestFirst } from '@/components/newest-first';
import { useRecord, useRecords } from '@/offline/records';

export const useLeads = () => newestFirst(useRecords('leads'));

export const useLead = (id: string) => useRecord('leads', id);
