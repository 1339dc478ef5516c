import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { attempt } from '@/components/attempt';
import type { StepSchedule } from '../step-schedules';
import { StepSheet } from './StepSheet';

interface ScheduleCardProps {
  schedule: StepSchedule;
  days: number[];
  onChange: (days: number[]) => Promise<unknown>;
}

export function ScheduleCard({ schedule, days, onChange }: ScheduleCardProps) {
  const { title, about, noun, describe, rule } = schedule;
  const [editing, setEditing] = useState<number | 'new' | null>(null);
  const without = (step: number | 'new') => days.filter((day) => day !== step);
  const hasRoom = rule.safeParse([...days, 1]).success;

  return (
    <Card title={title}>
      <Text color="muted">{about}</Text>
      <Stack gap="none">
        {days.map((day) => (
          <ListRow
            key={day}
            flush
            divider
            title={describe(day)}
            action={
              <IconButton
                icon="trash-can-outline"
                color="muted"
                label={`Remove ${describe(day)}`}
                onPress={() => attempt(() => onChange(without(day)))}
              />
            }
            onPress={() => setEditing(day)}
          />
        ))}
        {days.length === 0 && <Text variant="strong">Off: none are sent.</Text>}
      </Stack>
      {hasRoom && (
        <Button
          label={`Add a ${noun}`}
          icon="plus"
          variant="soft"
          size="small"
          onPress={() => setEditing('new')}
        />
      )}
      {editing !== null && (
        <StepSheet
          schedule={schedule}
          day={editing === 'new' ? undefined : editing}
          onSave={(day) => onChange([...new Set([...without(editing), day])].sort((a, b) => a - b))}
          onClose={() => setEditing(null)}
        />
      )}
    </Card>
  );
}
