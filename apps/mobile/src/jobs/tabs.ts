import type { Job } from '@crm/domain/jobs/records';
import type { Permission } from '@crm/domain/permissions';
import type { ComponentType } from 'react';
import { ChangeOrdersTab } from '@/change-orders/components/ChangeOrdersTab';
import { InvoicesTab } from '@/invoices/components/InvoicesTab';
import { OverviewTab } from './components/OverviewTab';

interface JobTab {
  /** Kept in `?tab=`. */
  value: string;
  label: string;
  permission: Permission;
  /** Cards, which the job's screen lays out in its scroll. */
  Content: ComponentType<{ job: Job }>;
}

export const overviewTab: JobTab = {
  value: 'overview',
  label: 'Overview',
  permission: 'jobs.read',
  Content: OverviewTab,
};

export const jobTabs: readonly JobTab[] = [
  overviewTab,
  { value: 'changes', label: 'Change orders', permission: 'changeOrders.read', Content: ChangeOrdersTab },
  { value: 'invoices', label: 'Invoices', permission: 'invoices', Content: InvoicesTab },
];
