import { startOfWeek } from '@crm/domain/calendar';
import * as f from '@crm/domain/fields';
import { periodOf } from '@crm/domain/time/hours';
import type { TimeEntry } from '@crm/domain/time/records';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCan } from '@/authorization/useCan';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Select } from '@/components/Select';
import { syncNow } from '@/offline/sync';
import { ZoneNote } from '@/schedule/components/ZoneNote';
import { useCompany, useToday } from '@/session/company';
import { useTeam } from '@/team/hooks/useTeam';
import { ClockCard } from '../components/ClockCard';
import { EntriesCard } from '../components/EntriesCard';
import { EntrySheet } from '../components/EntrySheet';
import { MissingEntries } from '../components/MissingEntries';
import { PeopleCard } from '../components/PeopleCard';
import { TotalCard } from '../components/TotalCard';
import { WeekDays } from '../components/WeekDays';
import { WeekSwitch } from '../components/WeekSwitch';
import type { EntrySeed } from '../entry-form';
import { useEntriesToReview } from '../hooks/useEntriesToReview';
import { useWeekEntries } from '../hooks/useTimeEntries';

export function TimesheetScreen() {
  const { timezone } = useCompany();
  const manages = useCan('time.edit');
  const today = useToday();
  const latest = startOfWeek(today);
  const monday = startOfWeek(f.day.catch(today).parse(useLocalSearchParams().week));
  const week = periodOf(monday, 7, timezone);
  const [memberId, setMemberId] = useState('');
  const [editing, setEditing] = useState<TimeEntry | EntrySeed | null>(null);
  const people = useTeam().map(({ id, name }) => ({ value: id, label: name }));
  const toReview = useEntriesToReview();
  const { entries: everyones, missing } = useWeekEntries(monday);
  const entries = everyones.filter((entry) => !memberId || entry.memberId === memberId);
  const add = () => setEditing({ day: monday === latest ? today : monday, memberId });

  return (
    <Screen
      title="Timesheet"
      onRefresh={syncNow}
      actions={manages && <IconButton icon="plus" label="Add time" onPress={add} />}
    >
      {manages ? <EntriesCard title="To review" entries={toReview} onEdit={setEditing} /> : <ClockCard />}
      <WeekSwitch monday={monday} latest={latest} onChange={(day) => router.setParams({ week: day })} />
      {manages && (
        <Select
          label="Whose time"
          hideLabel
          options={[{ value: '', label: 'Everyone' }, ...people]}
          value={memberId}
          onChange={setMemberId}
        />
      )}
      {missing ? (
        <MissingEntries {...missing} />
      ) : (
        <>
          <TotalCard title="Week total" entries={entries} period={week}>
            <WeekDays monday={monday} entries={entries} />
            <ZoneNote />
          </TotalCard>
          {manages && !memberId && <PeopleCard entries={entries} period={week} onPick={setMemberId} />}
          <EntriesCard title="Entries" entries={entries} week={week} onEdit={setEditing} />
          {entries.length === 0 && (
            <EmptyState
              icon="clock-outline"
              title="No time this week"
              message={
                manages
                  ? 'Time shows here when people clock in from Today or a job.'
                  : 'Clock in when you start work. A manager can add time that you missed.'
              }
            />
          )}
        </>
      )}
      {editing && <EntrySheet subject={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
