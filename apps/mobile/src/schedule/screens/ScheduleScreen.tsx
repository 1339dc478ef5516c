import { addDays, formatDay, startOfWeek } from '@crm/domain/calendar';
import * as f from '@crm/domain/fields';
import { wallSpanFrom } from '@crm/domain/visits/form';
import type { VisitFormValues } from '@crm/domain/visits/form';
import type { Visit } from '@crm/domain/visits/records';
import { USUAL_START } from '@crm/domain/visits/times';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useToday } from '@/session/company';
import { ScheduleBoard } from '../components/ScheduleBoard';
import { ScheduleToolbar } from '../components/ScheduleToolbar';
import { VisitFormSheet } from '../components/VisitFormSheet';
import { VisitSheet } from '../components/VisitSheet';

export function ScheduleScreen() {
  const params = useLocalSearchParams<{ view?: string; day?: string }>();
  const today = useToday();
  const view = params.view === 'week' ? 'week' : 'day';
  const day = f.day.safeParse(params.day).data ?? today;
  const first = view === 'week' ? startOfWeek(day) : day;
  const [preset, setPreset] = useState<Partial<VisitFormValues> | null>(null);
  const [opened, setOpened] = useState<Visit | null>(null);

  return (
    <Screen
      title="Schedule"
      subtitle={
        view === 'week'
          ? `${formatDay(first, 'MMM D')} – ${formatDay(addDays(first, 6))}`
          : formatDay(day, 'dddd, MMM D, YYYY')
      }
      scroll={false}
      width="full"
      actions={
        <IconButton
          icon="plus"
          label="New visit"
          variant="primary"
          onPress={() => setPreset(wallSpanFrom(day, USUAL_START))}
        />
      }
      toolbar={<ScheduleToolbar view={view} day={day} onChange={(next) => router.setParams(next)} />}
    >
      <ScheduleBoard
        key={view}
        view={view}
        day={first}
        onSlot={(row, memberId) =>
          setPreset({ ...wallSpanFrom(row.day, row.minute), memberIds: memberId ? [memberId] : [] })
        }
        onVisit={setOpened}
        onOpenDay={(next) => router.setParams({ view: 'day', day: next })}
      />
      {preset && <VisitFormSheet preset={preset} onClose={() => setPreset(null)} />}
      {opened && <VisitSheet linked visit={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
