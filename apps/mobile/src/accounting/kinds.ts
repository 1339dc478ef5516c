import type { Entity } from '@crm/domain/accounting/records';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/tokens';

export const kinds: Record<Entity, { title: string; text: string; icon: IconName; tone: Tone }> = {
  customers: {
    title: 'Customers',
    text: 'Accounting can add clients and update their details.',
    icon: 'card-account-details-outline',
    tone: 'pink',
  },
  jobs: {
    title: 'Jobs',
    text: 'Accounting can change a job’s name and address.',
    icon: 'briefcase-outline',
    tone: 'success',
  },
  invoices: {
    title: 'Invoices',
    text: 'Accounting never changes an invoice or a payment. Differences are logged.',
    icon: 'receipt-text-outline',
    tone: 'warning',
  },
  expenses: {
    title: 'Expenses',
    text: 'Accounting can add a job’s expenses and correct them.',
    icon: 'cash-multiple',
    tone: 'cyan',
  },
};
