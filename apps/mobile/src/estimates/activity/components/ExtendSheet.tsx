import { addDays, formatDay } from '@crm/domain/calendar';
import type { Estimate } from '@crm/domain/estimates/records';
import { useState } from 'react';
import { errorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { Pills } from '@/components/Pills';
import { Sheet } from '@/components/Sheet';
import { toast } from '@/components/toast';
import { useToday } from '@/session/company';
import { useExtend } from '../hooks/useEstimateLife';

const USUAL_DAYS = 14;
const OFFERED_DAYS = [7, USUAL_DAYS, 30];

export function ExtendSheet({ estimate, onClose }: { estimate: Estimate; onClose: () => void }) {
  const today = useToday();
  const [from] = useState(
    estimate.validThrough && estimate.validThrough > today ? estimate.validThrough : today,
  );
  const [day, setDay] = useState(addDays(from, USUAL_DAYS));
  const { mutate, isPending, error } = useExtend(estimate.id);

  function onSuccess() {
    toast.success(`Valid through ${formatDay(day)}`);
    onClose();
  }

  return (
    <Sheet
      title="Extend the estimate"
      onClose={onClose}
      footer={
        <Button label="Extend estimate" loading={isPending} onPress={() => mutate(day, { onSuccess })} />
      }
    >
      <Pills
        wrap
        label="Extend by"
        options={OFFERED_DAYS.map((days) => ({ value: addDays(from, days), label: `${days} more days` }))}
        value={day}
        onChange={setDay}
      />
      <DateField
        label="Valid through"
        hint="The client’s link stays the same."
        min={today}
        value={day}
        error={error ? errorMessage(error) : undefined}
        onChange={setDay}
      />
    </Sheet>
  );
}
