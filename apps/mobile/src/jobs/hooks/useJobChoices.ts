import { isActive, jobStatusLabels } from '@crm/domain/jobs/records';
import { joinFacts } from '@crm/domain/join-facts';
import { useClientNames, useJobs } from './useJobs';

/** Jobs for a `Select`. Active ones come first, since most time and spending is on those. */
export function useJobChoices({ activeOnly = false } = {}) {
  const clientNames = useClientNames();
  const jobs = useJobs();
  const active = jobs.filter(({ status }) => isActive(status));
  const closed = activeOnly ? [] : jobs.filter(({ status }) => !isActive(status));
  return [...active, ...closed].map(({ id, title, clientId, status }) => ({
    value: id,
    label: title,
    detail: joinFacts(clientNames.get(clientId), jobStatusLabels[status]),
  }));
}
