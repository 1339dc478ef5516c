import { addDays } from '@crm/domain/calendar';
import type { Day } from '@crm/domain/calendar';
import { reachOf } from '@crm/domain/permissions';
import type { Board } from '@crm/domain/visits/board';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { DateField } from '@/components/DateField';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useMember, useToday } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';
import { ZoneNote } from './ZoneNote';

const views = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

interface Position {
  view: Board['view'];
  day: Day;
}

export function ScheduleToolbar(props: Position & { onChange: (next: Partial<Position>) => void }) {
  const { view, day, onChange } = props;
  const styles = useStyles();
  const today = useToday();
  const seesAll = reachOf(useMember().role, 'jobs.read') === 'all';
  const step = (times: number) => onChange({ day: addDays(day, times * (view === 'week' ? 7 : 1)) });

  return (
    <>
      <Row wrap justify="space-between">
        <Row style={styles.group}>
          <IconButton
            icon="chevron-left"
            variant="secondary"
            label={`Previous ${view}`}
            onPress={() => step(-1)}
          />
          <DateField
            grow
            hideLabel
            label="Go to date"
            value={day}
            onChange={(next) => onChange({ day: next })}
          />
          <IconButton
            icon="chevron-right"
            variant="secondary"
            label={`Next ${view}`}
            onPress={() => step(1)}
          />
        </Row>
        <Row style={styles.group}>
          <View style={styles.fill}>
            <Segmented
              tabs
              label="View"
              options={views}
              value={view}
              onChange={(next) => onChange({ view: next })}
            />
          </View>
          <Button label="Today" variant="secondary" onPress={() => onChange({ day: today })} />
        </Row>
      </Row>
      <Text variant="caption" color="muted">
        Tap a slot to book it. Hold a visit to drag it.
        {!seesAll && ' Only your own leads and jobs show here.'}
      </Text>
      <ZoneNote />
    </>
  );
}

const useStyles = makeStyles(() => ({
  group: { flexGrow: 1, flexBasis: 280, maxWidth: 420 },
  fill: { flex: 1 },
}));
