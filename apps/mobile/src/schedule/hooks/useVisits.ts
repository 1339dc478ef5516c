import type { Day } from '@crm/domain/calendar';
import { maySchedule } from '@crm/domain/visits/records';
import type { Visit } from '@crm/domain/visits/records';
import { byStart, overlaps, spanOfDays } from '@crm/domain/visits/times';
import { useMemo } from 'react';
import { useRecord, useRecords } from '@/offline/records';
import { useCompany, useMember, useToday } from '@/session/company';

/** The visits that touch these days in the company's zone, earliest first. */
export function useVisitsBetween(first: Day, last: Day): Visit[] {
  const visits = useRecords('visits');
  const { timezone } = useCompany();
  return useMemo(() => {
    const span = spanOfDays(first, last, timezone);
    return visits.filter((visit) => overlaps(visit, span)).sort(byStart);
  }, [visits, first, last, timezone]);
}

export function useOwnVisitsToday(): Visit[] {
  const [today, me] = [useToday(), useMember()];
  return useVisitsBetween(today, today).filter(({ memberIds }) => memberIds.includes(me.id));
}

export const useVisitsOfLead = (id: string): Visit[] =>
  useRecords('visits')
    .filter((visit) => visit.leadId === id)
    .sort(byStart);

/** What a visit is for and where, from its job when the member can see that, or else from its lead. */
export function useVisitSubject(visit: Visit) {
  const job = useRecord('jobs', visit.jobId);
  const client = useRecord('clients', job?.clientId);
  const ownLead = useRecord('leads', visit.leadId);
  const mayEdit = maySchedule(useMember(), { jobId: visit.jobId, leadOwnerId: ownLead?.ownerMemberId });

  if (job) {
    const link = { label: 'Open job', href: `/jobs/${job.id}` } as const;
    return {
      mayEdit,
      link,
      title: job.title,
      client: client?.name,
      address: job.address,
      phone: client?.phone,
    };
  }
  const { name = 'Visit', address, phone } = ownLead ?? visit.lead ?? {};
  const link = ownLead && ({ label: 'Open lead', href: `/leads/${ownLead.id}` } as const);
  return { mayEdit, link, title: name, client: undefined, address, phone };
}

export function useCrewNames(memberIds: readonly string[]): string {
  const names = useRecords('members')
    .filter(({ id }) => memberIds.includes(id))
    .map(({ name }) => name);
  return names.sort().join(', ') || 'Unassigned';
}
