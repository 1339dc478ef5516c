import type { Job } from '@crm/domain/jobs/records';
import { maySchedule } from '@crm/domain/visits/records';
import type { Visit } from '@crm/domain/visits/records';
import { byStart } from '@crm/domain/visits/times';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { OlderRecordsNote } from '@/jobs/components/OlderRecordsNote';
import { useJobRecords } from '@/jobs/hooks/job-records';
import { useMember } from '@/session/company';
import { useNow } from '@/session/useNow';
import { useTeam } from '@/team/hooks/useTeam';
import { VisitFormSheet } from './VisitFormSheet';
import { VisitRow } from './VisitRow';
import { VisitSheet } from './VisitSheet';
import { ZoneNote } from './ZoneNote';

export function VisitsTab({ job }: { job: Job }) {
  const { records, older } = useJobRecords('visits', job);
  const visits = records.sort(byStart);
  const now = useNow().toISOString();
  const [adding, setAdding] = useState(false);
  const [opened, setOpened] = useState<Visit | null>(null);
  const mayAdd = maySchedule(useMember(), { jobId: job.id }) && job.status !== 'cancelled';
  const add = { label: 'New visit', icon: 'plus', onPress: () => setAdding(true) } as const;
  const crew = useTeam().filter(({ id, active }) => active && job.assignedMemberIds.includes(id));
  const groups = [
    { title: 'Upcoming', rows: visits.filter(({ end }) => end > now) },
    { title: 'Past', rows: visits.filter(({ end }) => end <= now).reverse() },
  ].filter(({ rows }) => rows.length > 0);

  return (
    <>
      <OlderRecordsNote noun="visits" older={older} />
      {visits.length === 0 && !older.loading ? (
        <EmptyState
          icon="calendar-month-outline"
          tone="info"
          title="No visits yet"
          message={
            mayAdd ? 'Book one, and the client is told when you are coming.' : 'The office books them.'
          }
          action={mayAdd ? add : undefined}
        />
      ) : (
        <>
          {mayAdd && <Button {...add} />}
          {groups.map(({ title, rows }) => (
            <Card key={title} flush title={title}>
              {rows.map((visit) => (
                <VisitRow key={visit.id} visit={visit} onPress={() => setOpened(visit)} />
              ))}
            </Card>
          ))}
          <ZoneNote />
        </>
      )}
      {opened && <VisitSheet visit={opened} onClose={() => setOpened(null)} />}
      {adding && (
        <VisitFormSheet
          preset={{ subjectId: job.id, memberIds: crew.map(({ id }) => id) }}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
