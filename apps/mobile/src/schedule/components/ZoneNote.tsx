import { deviceTimeZone, wallClockIn } from '@crm/domain/calendar';
import { Text } from '@/components/Text';
import { useCompany } from '@/session/company';
import { useNow } from '@/session/useNow';

/** Says whose clock the times are on, when it is not this device's. */
export function ZoneNote() {
  const { timezone } = useCompany();
  const now = useNow();
  if (wallClockIn(now, timezone) === wallClockIn(now, deviceTimeZone())) return null;
  return (
    <Text variant="caption" color="muted">
      Times are in the company’s zone, {timezone.replaceAll('_', ' ')}.
    </Text>
  );
}
