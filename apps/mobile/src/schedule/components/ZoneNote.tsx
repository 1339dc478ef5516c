import { clockIn, deviceTimeZone } from '@crm/domain/calendar';
import { Text } from '@/components/Text';
import { useCompany } from '@/session/company';
import { useNow } from '@/time/hooks/useNow';

/** Says whose clock the times are on, when it is not this device's. */
export function ZoneNote() {
  const { timezone } = useCompany();
  const now = useNow();
  if (clockIn(now, timezone) === clockIn(now, deviceTimeZone())) return null;
  return (
    <Text variant="caption" color="muted">
      Times are in the company’s zone, {timezone.replaceAll('_', ' ')}.
    </Text>
  );
}
