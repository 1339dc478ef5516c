import type { Job } from '@crm/domain/jobs/records';
import type { Permission } from '@crm/domain/permissions';
import type { ComponentType } from 'react';
import { ChangeOrdersTab } from '@/change-orders/components/ChangeOrdersTab';
import { DocumentsTab } from '@/documents/components/DocumentsTab';
import { ExpensesTab } from '@/expenses/components/ExpensesTab';
import { InvoicesTab } from '@/invoices/components/InvoicesTab';
import { PhotosTab } from '@/photos/components/PhotosTab';
import { VisitsTab } from '@/schedule/components/VisitsTab';
import { TasksTab } from '@/tasks/components/TasksTab';
import { TimeTab } from '@/time/components/TimeTab';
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
  { value: 'schedule', label: 'Schedule', permission: 'jobs.read', Content: VisitsTab },
  { value: 'tasks', label: 'Tasks', permission: 'jobs.read', Content: TasksTab },
  { value: 'changes', label: 'Change orders', permission: 'changeOrders.read', Content: ChangeOrdersTab },
  { value: 'photos', label: 'Photos', permission: 'jobs.read', Content: PhotosTab },
  { value: 'documents', label: 'Documents', permission: 'jobs.read', Content: DocumentsTab },
  { value: 'invoices', label: 'Invoices', permission: 'invoices', Content: InvoicesTab },
  { value: 'expenses', label: 'Expenses', permission: 'expenses', Content: ExpensesTab },
  { value: 'time', label: 'Time', permission: 'time', Content: TimeTab },
];
