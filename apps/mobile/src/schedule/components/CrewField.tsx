import { dayIn } from '@crm/domain/calendar';
import { roleLabels } from '@crm/domain/permissions';
import type { Span } from '@crm/domain/visits/records';
import { describeSpan, overlaps } from '@crm/domain/visits/times';
import { useState } from 'react';
import { View } from 'react-native';
import { Checkbox } from '@/components/Checkbox';
import { FieldFrame } from '@/components/FieldFrame';
import { useTeam } from '@/jobs/hooks/useJobs';
import { useRecords } from '@/offline/records';
import { useCompany } from '@/session/company';

interface CrewFieldProps {
  value: string[];
  error?: string;
  /** The visit being edited, which does not clash with itself. */
  visitId?: string;
  span: Span;
  onChange: (memberIds: string[]) => void;
}

/** Shows who is already busy then, but allows it: a crew lead may well cover two sites. */
export function CrewField({ value, error, visitId, span, onChange }: CrewFieldProps) {
  const [asOpened] = useState(value);
  const team = useTeam().filter(({ id, active }) => active || asOpened.includes(id));
  const { timezone } = useCompany();
  const clashes = useRecords('visits').filter((other) => other.id !== visitId && overlaps(other, span));

  function busyNote(memberId: string) {
    const clash = clashes.find(({ memberIds }) => memberIds.includes(memberId));
    return clash && `Already booked ${describeSpan(clash, timezone, dayIn(span.start, timezone))}`;
  }

  return (
    <FieldFrame label="Who goes" error={error}>
      <View role="group" aria-label="Who goes">
        {team.map(({ id, name, role }) => (
          <Checkbox
            key={id}
            label={name}
            hint={busyNote(id) ?? roleLabels[role]}
            value={value.includes(id)}
            onChange={(on) => onChange(on ? [...value, id] : value.filter((other) => other !== id))}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
