import type { Job } from '@crm/domain/jobs/records';
import { photoPhases } from '@crm/domain/photos/records';
import { useState } from 'react';
import { IconLine } from '@/components/IconLine';
import { OlderRecordsNote } from '@/jobs/components/OlderRecordsNote';
import { useJobRecords } from '@/jobs/hooks/job-records';
import { PhaseCard } from './PhaseCard';
import { PhotoSheet } from './PhotoSheet';

export function PhotosTab({ job }: { job: Job }) {
  const { records, older } = useJobRecords('photos', job);
  const [openId, setOpenId] = useState<string | null>(null);
  const byTime = records.sort((a, b) => a.takenAt.localeCompare(b.takenAt));
  const groups = photoPhases.map((phase) => ({
    phase,
    photos: byTime.filter((photo) => photo.phase === phase),
  }));
  const open = records.find(({ id }) => id === openId);
  const shown = records.filter(({ clientVisible }) => clientVisible).length;

  return (
    <>
      <OlderRecordsNote noun="photos" older={older} />
      <IconLine
        icon={shown > 0 ? 'eye-outline' : 'eye-off-outline'}
        text={
          shown > 0
            ? `The client sees ${shown} of ${records.length}.`
            : 'Photos start hidden from the client.'
        }
      />
      {groups.map((group) => (
        <PhaseCard key={group.phase} job={job} {...group} onOpen={({ id }) => setOpenId(id)} />
      ))}
      {open && (
        <PhotoSheet
          job={job}
          photo={open}
          album={groups.flatMap(({ photos }) => photos)}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
