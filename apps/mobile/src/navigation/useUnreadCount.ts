import { useRecords } from '@/offline/records';

export const useUnreadCount = (): number => useRecords('inbox').filter(({ readAt }) => !readAt).length;
