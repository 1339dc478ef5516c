import { dayIn } from '@crm/domain/calendar';
import type { Span } from '@crm/domain/visits/records';
import { describeSpan, overlaps } from '@crm/domain/visits/times';
import { View } from 'react-native';
import { FieldFrame } from '@/components/FieldFrame';
import { useRecords } from '@/offline/records';
import { useCompany } from '@/session/company';
import { MemberChecklist } from '@/team/components/MemberChecklist';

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
  const { timezone } = useCompany();
  const clashes = useRecords('visits').filter((other) => other.id !== visitId && overlaps(other, span));

  function busyNote(memberId: string) {
    const clash = clashes.find(({ memberIds }) => memberIds.includes(memberId));
    return clash && `Already booked ${describeSpan(clash, timezone, dayIn(span.start, timezone))}`;
  }

  return (
    <FieldFrame label="Who goes" error={error}>
      <View role="group" aria-label="Who goes">
        <MemberChecklist value={value} noteOf={busyNote} onChange={onChange} />
      </View>
    </FieldFrame>
  );
}
