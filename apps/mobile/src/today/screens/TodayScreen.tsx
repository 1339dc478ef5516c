import { formatDay } from '@crm/domain/calendar';
import { router } from 'expo-router';
import { useCan } from '@/authorization/useCan';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { syncNow } from '@/offline/sync';
import { ZoneNote } from '@/schedule/components/ZoneNote';
import { useOwnVisitsToday } from '@/schedule/hooks/useVisits';
import { useToday } from '@/session/company';
import { ClockCard } from '@/time/components/ClockCard';
import { OpenTasksCard } from '../components/OpenTasksCard';
import { VisitCard } from '../components/VisitCard';

export function TodayScreen() {
  const today = useToday();
  const schedules = useCan('visits.edit');
  const visits = useOwnVisitsToday();

  return (
    <Screen title="Today" subtitle={formatDay(today, 'dddd, MMMM D')} onRefresh={syncNow}>
      <ClockCard />
      <Section
        title="Your visits"
        action={
          schedules && (
            <Button
              label="Open schedule"
              variant="ghost"
              size="small"
              onPress={() => router.push('/schedule')}
            />
          )
        }
      >
        {visits.length === 0 && (
          <Card flush>
            <ListRow
              icon="calendar-blank-outline"
              tone="neutral"
              title="No visits today"
              subtitle={
                schedules ? 'Book one on the schedule.' : 'Each job’s Schedule tab has its later ones.'
              }
            />
          </Card>
        )}
        {visits.map((visit) => (
          <VisitCard key={visit.id} visit={visit} today={today} />
        ))}
        {visits.length > 0 && <ZoneNote />}
      </Section>
      <OpenTasksCard />
    </Screen>
  );
}
