import { jobInput } from '@crm/domain/jobs/records';
import type { Job } from '@crm/domain/jobs/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { changeJob } from '../hooks/job-actions';

const details = jobInput.pick({ title: true, address: true });

export function EditJobSheet({ job, onClose }: { job: Job; onClose: () => void }) {
  const [asOpened] = useState(job);
  const form = useForm({
    resolver: zodResolver(details),
    defaultValues: { title: job.title, address: job.address ?? '' },
  });
  return (
    <FormSheet
      title="Edit job"
      form={form}
      onSave={(values) => changeJob(asOpened, values)}
      onClose={onClose}
    >
      <FormField control={form.control} name="title" label="Title" required />
      <FormField control={form.control} name="address" label="Address" multiline />
    </FormSheet>
  );
}
