import { addDays, formatDay } from '@crm/domain/calendar';
import type { Day } from '@crm/domain/calendar';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';

interface WeekSwitchProps {
  monday: Day;
  /** The present week's Monday. */
  latest: Day;
  onChange: (monday: Day) => void;
}

export function WeekSwitch({ monday, latest, onChange }: WeekSwitchProps) {
  const step = (days: number) => () => onChange(addDays(monday, days));
  return (
    <Row>
      <Text variant="heading" aria-live="polite" style={{ flex: 1 }}>
        {formatDay(monday, 'MMM D')} – {formatDay(addDays(monday, 6))}
      </Text>
      {monday !== latest && (
        <Button label="This week" variant="ghost" size="small" onPress={() => onChange(latest)} />
      )}
      <IconButton icon="chevron-left" label="Previous week" variant="secondary" onPress={step(-7)} />
      <IconButton
        icon="chevron-right"
        label="Next week"
        variant="secondary"
        disabled={monday >= latest}
        onPress={step(7)}
      />
    </Row>
  );
}
