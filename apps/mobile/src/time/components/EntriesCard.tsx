import { formatMinutes, isOpen, minutesWorked } from '@crm/domain/time/hours';
import type { Period } from '@crm/domain/time/hours';
import type { TimeEntry } from '@crm/domain/time/records';
import { isTooLong, needsReview, REVIEW_AFTER_HOURS } from '@crm/domain/time/rules';
import { useState } from 'react';
import { useCan } from '@/authorization/useCan';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { PendingChip } from '@/components/PendingChip';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useCompany } from '@/session/company';
import { useNow } from '@/session/useNow';
import { useNames } from '../hooks/useNames';
import { describeTimes } from '../wording';

const ROWS_AT_A_TIME = 40;

interface EntriesCardProps {
  title: string;
  entries: readonly TimeEntry[];
  /** Leaves out the job, which the screen names already. */
  onJob?: boolean;
  /** An entry that crosses this week's edge says how much of it is inside. */
  week?: Period;
  onEdit: (entry: TimeEntry) => void;
}

export function EntriesCard({ title, entries, onJob, week, onEdit }: EntriesCardProps) {
  const { timezone } = useCompany();
  const { memberName, jobTitle } = useNames();
  const manages = useCan('time.edit');
  const now = useNow();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const byPerson = manages || onJob;

  function details(entry: TimeEntry): string {
    const { jobId, editedNote, editedById } = entry;
    const inWeek = minutesWorked([entry], week);
    const isLong = needsReview(entry, now) && isTooLong(entry.clockIn, entry.clockOut ?? now);
    const lines = [
      describeTimes(entry, timezone),
      isLong && `More than ${REVIEW_AFTER_HOURS} hours`,
      inWeek < minutesWorked([entry]) && `${formatMinutes(inWeek)} of it in this week`,
      byPerson && !onJob && jobId && jobTitle(jobId),
      editedNote && (editedById ? `${memberName(editedById)}: “${editedNote}”` : editedNote),
    ];
    return lines.filter(Boolean).join('\n');
  }

  if (entries.length === 0) return null;
  return (
    <Card flush title={title}>
      {entries.slice(0, shown).map((entry) => (
        <ListRow
          key={entry.id}
          divider
          title={byPerson ? memberName(entry.memberId) : jobTitle(entry.jobId)}
          subtitle={details(entry)}
          trailing={<Standing entry={entry} now={now} />}
          onPress={manages && !entry.removed ? () => onEdit(entry) : undefined}
        />
      ))}
      {entries.length > shown && (
        <Button
          label="Show earlier entries"
          variant="ghost"
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </Card>
  );
}

function Standing({ entry, now }: { entry: TimeEntry; now: Date }) {
  const isFlagged = needsReview(entry, now);
  return (
    <Stack gap="xs" align="flex-end">
      {entry.clockOut && !entry.removed && (
        <Text variant="strong">{formatMinutes(minutesWorked([entry]))}</Text>
      )}
      {entry.removed && <Chip label="Removed" />}
      {isOpen(entry) && !isFlagged && <Chip label="Running" tone="success" />}
      {isFlagged && <Chip label="Needs review" tone="warning" />}
      <PendingChip collection="timeEntries" id={entry.id} />
    </Stack>
  );
}
