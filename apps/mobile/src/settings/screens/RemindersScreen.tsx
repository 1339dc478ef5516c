import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { saveCompany } from '@/company/hooks/save-company';
import { TransportNote } from '@/messages/components/TransportNote';
import { useCompany } from '@/session/company';
import { ScheduleCard } from '../components/ScheduleCard';
import { followUps, reminders } from '../step-schedules';

export function RemindersScreen() {
  const company = useCompany();

  return (
    <Screen title="Follow-ups and reminders" backTo="/settings">
      <TransportNote />
      <ScheduleCard
        schedule={followUps}
        days={company.followUpDays}
        onChange={(followUpDays) => saveCompany({ followUpDays }, followUps.title)}
      />
      <ScheduleCard
        schedule={reminders}
        days={company.reminderDays}
        onChange={(reminderDays) => saveCompany({ reminderDays }, reminders.title)}
      />
      <Text variant="caption" color="muted">
        Automatic messages leave between 9 am and 8 pm in your company’s time zone, and each lets the client
        opt out.
      </Text>
    </Screen>
  );
}
