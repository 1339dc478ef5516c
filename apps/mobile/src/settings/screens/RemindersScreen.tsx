import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TransportNote } from '@/messages/components/TransportNote';
import { enqueue } from '@/offline/outbox';
import { useCompany } from '@/session/company';
import { ScheduleCard } from '../components/ScheduleCard';
import { followUps, reminders } from '../step-schedules';

export function RemindersScreen() {
  const company = useCompany();
  const save = (body: { followUpDays: number[] } | { reminderDays: number[] }) =>
    enqueue(
      'updateCompany',
      { body },
      {
        label: 'Follow-ups and reminders',
        effects: [{ collection: 'company', id: company.id, patch: body }],
      },
    );

  return (
    <Screen title="Follow-ups and reminders" backTo="/settings">
      <TransportNote />
      <ScheduleCard
        schedule={followUps}
        days={company.followUpDays}
        onChange={(followUpDays) => save({ followUpDays })}
      />
      <ScheduleCard
        schedule={reminders}
        days={company.reminderDays}
        onChange={(reminderDays) => save({ reminderDays })}
      />
      <Text variant="caption" color="muted">
        Automatic messages leave between 9 am and 8 pm in your company’s time zone, and each lets the client
        opt out.
      </Text>
    </Screen>
  );
}
