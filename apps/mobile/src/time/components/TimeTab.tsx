import type { Job } from '@crm/domain/jobs/records';
import type { TimeEntry } from '@crm/domain/time/records';
import { useState } from 'react';
import { useCan } from '@/authorization/useCan';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useToday } from '@/session/company';
import type { EntrySeed } from '../entry-form';
import { useJobEntries } from '../hooks/useTimeEntries';
import { ClockCard } from './ClockCard';
import { EntriesCard } from './EntriesCard';
import { EntrySheet } from './EntrySheet';
import { MissingEntries } from './MissingEntries';
import { PeopleCard } from './PeopleCard';
import { TotalCard } from './TotalCard';

export function TimeTab({ job }: { job: Job }) {
  const { entries, missing } = useJobEntries(job);
  const manages = useCan('time.edit');
  const day = useToday();
  const [editing, setEditing] = useState<TimeEntry | EntrySeed | null>(null);

  return (
    <>
      <ClockCard job={job} />
      {missing && <MissingEntries {...missing} />}
      {!missing && entries.length === 0 && (
        <EmptyState
          icon="clock-outline"
          title="No time on this job"
          message="Clock in when you start work here."
        />
      )}
      {!missing && entries.length > 0 && (
        <>
          <TotalCard title={manages ? 'Time on this job' : 'Your time on this job'} entries={entries} />
          {manages && <PeopleCard entries={entries} />}
        </>
      )}
      {manages && (
        <Button
          label="Add time"
          icon="plus"
          variant="soft"
          onPress={() => setEditing({ day, jobId: job.id })}
        />
      )}
      <EntriesCard title="Entries" onJob entries={entries} onEdit={setEditing} />
      {editing && <EntrySheet subject={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
