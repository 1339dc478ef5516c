// A notice can name prices, so a member gets and keeps only those that their present role may read.
import { subjectKinds } from '@crm/domain/messages/records';
import type { SubjectKind } from '@crm/domain/messages/records';
import { can } from '@crm/domain/permissions';
import type { Permission, Role } from '@crm/domain/permissions';

const permissions: Record<SubjectKind, Permission> = {
  estimate: 'estimates',
  lead: 'leads',
  job: 'jobs.manage',
  invoice: 'invoices',
  change_order: 'changeOrders.edit',
  visit: 'visits.edit',
  time_entry: 'time.edit',
  account: 'member',
};

export const mayHearAbout = (role: Role, kind: SubjectKind): boolean => can(role, permissions[kind]);

export const readableKinds = (role: Role): SubjectKind[] =>
  subjectKinds.filter((kind) => mayHearAbout(role, kind));
