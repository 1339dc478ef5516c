import { dayIn, deviceTimeZone, formatClock, formatDay, wallClockIn } from '@crm/domain/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '@/theme/useTheme';
import { Button } from './Button';
import type { CalendarInputProps } from './calendar-input';
import { PickerBox } from './PickerBox';
import { Sheet } from './Sheet';

// The pickers work in UTC, which has no clock changes, so the digits chosen are the digits stored.
const UTC = 'UTC';
const atNoon = (day: string) => new Date(`${day}T12:00:00Z`);
const atClock = (clock: string) => new Date(`2000-01-01T${clock}:00Z`);

export function CalendarInput({ mode, value, onChange, min, ...box }: CalendarInputProps) {
  const theme = useTheme();
  const [choosing, setChoosing] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const commit = (date: Date) => onChange(isDate ? dayIn(date, UTC) : wallClockIn(date, UTC));
  const picker = { mode, timeZoneName: UTC, minimumDate: min ? new Date(`${min}T00:00:00Z`) : undefined };

  function open() {
    const start = isDate ? atNoon(value || dayIn(new Date(), deviceTimeZone())) : atClock(value || '09:00');
    if (Platform.OS !== 'android') return setChoosing(start);
    DateTimePickerAndroid.open({ ...picker, value: start, onValueChange: (_event, date) => commit(date) });
  }

  return (
    <>
      <PickerBox
        shown={value ? (isDate ? formatDay(value) : formatClock(atClock(value), UTC)) : undefined}
        placeholder={isDate ? 'Choose a date' : 'Choose a time'}
        icon={isDate ? 'calendar-outline' : 'clock-outline'}
        onPress={open}
        {...box}
      />
      {choosing && (
        <Sheet
          title={box.label}
          onClose={() => setChoosing(null)}
          footer={
            <Button
              label="Done"
              onPress={() => {
                commit(choosing);
                setChoosing(null);
              }}
            />
          }
        >
          <DateTimePicker
            {...picker}
            value={choosing}
            display={isDate ? 'inline' : 'spinner'}
            themeVariant={theme.dark ? 'dark' : 'light'}
            accentColor={theme.colors.brand}
            style={{ alignSelf: 'center' }}
            onValueChange={(_event, date) => setChoosing(date)}
          />
        </Sheet>
      )}
    </>
  );
}
