import { isActive } from '@crm/domain/jobs/records';
import { joinFacts } from '@crm/domain/join-facts';
import { maySchedule } from '@crm/domain/visits/records';
import type { Choice } from '@/components/choice';
import { newestFirst } from '@/components/newest-first';
import { useClientNames, useJobs } from '@/jobs/hooks/useJobs';
import { isOpenLead } from '@/leads/stages';
import { useRecords } from '@/offline/records';
import { useMember } from '@/session/company';

/** The active jobs and open leads that this member may book a visit for. */
export function useSubjectChoices(): Choice<string>[] {
  const member = useMember();
  const clientNames = useClientNames();
  const jobs = useJobs().filter(({ id, status }) => isActive(status) && maySchedule(member, { jobId: id }));
  const leads = newestFirst(useRecords('leads').filter(isOpenLead));

  return [
    ...jobs.map(({ id, title, clientId, address }) => ({
      value: id,
      label: title,
      detail: joinFacts(clientNames.get(clientId), address),
      icon: 'briefcase-outline' as const,
    })),
    ...leads.map(({ id, name, address }) => ({
      value: id,
      label: name,
      detail: joinFacts('Lead', address),
      icon: 'account-outline' as const,
    })),
  ];
}
