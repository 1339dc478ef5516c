import { Select } from '@/components/Select';
import { useJobChoices } from '@/jobs/hooks/useJobChoices';
import { useNames } from '../hooks/useNames';
import { NO_JOB } from '../wording';

interface JobSelectProps {
  value: string | null;
  onChange: (jobId: string | null) => void;
  activeOnly?: boolean;
}

export function JobSelect({ value, onChange, activeOnly }: JobSelectProps) {
  const choices = useJobChoices({ activeOnly });
  const { jobTitle } = useNames();
  const isOffered = choices.some((choice) => choice.value === value);
  const chosen = value && !isOffered ? [{ value, label: jobTitle(value) }] : [];
  if (!value && choices.length === 0) return null;
  return (
    <Select
      label="Job"
      options={[{ value: '', label: NO_JOB }, ...chosen, ...choices]}
      value={value ?? ''}
      onChange={(jobId) => onChange(jobId || null)}
    />
  );
}
