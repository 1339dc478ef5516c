import { jobStatusLabels } from '@crm/domain/jobs/records';
import type { JobStatus } from '@crm/domain/jobs/records';
import { Chip } from '@/components/Chip';
import type { Tone } from '@/theme/tokens';

const tones: Record<JobStatus, Tone> = {
  scheduled: 'info',
  in_progress: 'cyan',
  on_hold: 'warning',
  completed: 'success',
  cancelled: 'neutral',
};

export const JobStatusChip = ({ status }: { status: JobStatus }) => (
  <Chip label={jobStatusLabels[status]} tone={tones[status]} />
);
