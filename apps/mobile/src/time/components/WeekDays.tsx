import { addDays, formatDay } from '@crm/domain/calendar';
import type { Day } from '@crm/domain/calendar';
import { formatMinutes, minutesWorked, periodOf } from '@crm/domain/time/hours';
import type { TimeEntry } from '@crm/domain/time/records';
import { View } from 'react-native';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useCompany, useToday } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';

/** Each day's time, midnight to midnight. */
export function WeekDays({ monday, entries }: { monday: Day; entries: readonly TimeEntry[] }) {
  const { timezone } = useCompany();
  const today = useToday();
  const styles = useStyles();
  return (
    <Row gap="xs" align="stretch">
      {Array.from({ length: 7 }, (_, index) => addDays(monday, index)).map((day) => {
        const minutes = minutesWorked(entries, periodOf(day, 1, timezone));
        const total = formatMinutes(minutes);
        return (
          <View
            key={day}
            accessible
            role="group"
            aria-label={`${formatDay(day, 'dddd')}, ${total}`}
            style={[styles.day, minutes > 0 && styles.worked, day === today && styles.today]}
          >
            <Text variant="caption" color="muted">
              {formatDay(day, 'ddd')}
            </Text>
            <Text variant="strong">{formatDay(day, 'D')}</Text>
            <Text variant="label" color={minutes > 0 ? 'brandText' : 'muted'} align="center">
              {minutes > 0 ? total.replace(' ', '\n') : '–'}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.fill,
  },
  worked: { backgroundColor: colors.brandSoft },
  today: { borderColor: colors.accent },
}));
