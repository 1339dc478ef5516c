import { withStart } from '@crm/domain/visits/form';
import type { WallSpan } from '@crm/domain/visits/form';
import type { FieldErrors } from 'react-hook-form';
import { DateField } from '@/components/DateField';
import { Row } from '@/components/Row';
import { TimeField } from '@/components/TimeField';
import { ZoneNote } from './ZoneNote';

interface VisitTimeFieldsProps {
  span: WallSpan;
  errors: FieldErrors<WallSpan>;
  onChange: (span: WallSpan) => void;
}

/** On the narrowest phones a date and a time do not fit side by side. */
const half = { flexGrow: 1, flexBasis: 150 };

export function VisitTimeFields({ span, errors, onChange }: VisitTimeFieldsProps) {
  const field = (name: keyof WallSpan) => ({ value: span[name], error: errors[name]?.message, style: half });
  return (
    <>
      <Row wrap align="flex-start">
        <DateField
          {...field('startDay')}
          label="Start date"
          onChange={(day) => onChange(withStart(span, day, span.startClock))}
        />
        <TimeField
          {...field('startClock')}
          label="Start time"
          onChange={(clock) => onChange(withStart(span, span.startDay, clock))}
        />
      </Row>
      <Row wrap align="flex-start">
        <DateField
          {...field('endDay')}
          label="End date"
          onChange={(endDay) => onChange({ ...span, endDay })}
        />
        <TimeField
          {...field('endClock')}
          label="End time"
          onChange={(endClock) => onChange({ ...span, endClock })}
        />
      </Row>
      <ZoneNote />
    </>
  );
}
