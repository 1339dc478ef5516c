import type { SubjectKind } from '@crm/domain/messages/records';
import type { Href } from 'expo-router';

/** The screen that a notice or a message is about. */
export function subjectHref({
  aboutKind,
  aboutId,
}: {
  aboutKind: SubjectKind;
  aboutId: string;
}): Href | null {
  const screens: Record<SubjectKind, Href | null> = {
    estimate: `/estimates/${aboutId}`,
    lead: `/leads/${aboutId}`,
    job: `/jobs/${aboutId}`,
    invoice: `/invoices/${aboutId}`,
    change_order: `/change-orders/${aboutId}`,
    visit: '/schedule',
    time_entry: '/timesheet',
    account: null,
  };
  return screens[aboutKind];
}
