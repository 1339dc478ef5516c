import { isActive } from '@crm/domain/jobs/records';
import { Select } from '@/components/Select';
import { useClientNames, useJobs } from '@/jobs/hooks/useJobs';
import { useNames } from '../hooks/useNames';
import { NO_JOB } from '../wording';

interface JobSelectProps {
  value: string | null;
  onChange: (jobId: string | null) => void;
  /** Offers closed jobs too, after the active ones. */
  closed?: boolean;
}

export function JobSelect({ value, onChange, closed }: JobSelectProps) {
  const jobs = useJobs();
  const clientNames = useClientNames();
  const { jobTitle } = useNames();
  const active = jobs.filter(({ status }) => isActive(status));
  const offered = closed ? [...active, ...jobs.filter(({ status }) => !isActive(status))] : active;
  const options = offered.map(({ id, title, clientId }) => ({
    value: id,
    label: title,
    detail: clientNames.get(clientId),
  }));
  const chosen = value && !offered.some(({ id }) => id === value) ? [{ value, label: jobTitle(value) }] : [];
  if (!value && options.length === 0) return null;
  return (
    <Select
      label="Job"
      options={[{ value: '', label: NO_JOB }, ...chosen, ...options]}
      value={value ?? ''}
      onChange={(jobId) => onChange(jobId || null)}
    />
  );
}
