import { formatDay } from '@crm/domain/calendar';
import type { Day } from '@crm/domain/calendar';
import type { Board, BoardRow } from '@crm/domain/visits/board';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useToday } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';

export function hourLabel({ minute }: BoardRow): string {
  const hour = minute / 60;
  return `${hour % 12 || 12} ${hour < 12 ? 'am' : 'pm'}`;
}

const fitted = { align: 'center', numberOfLines: 1, maxFontSizeMultiplier: 1.2 } as const;

/** The hours of a day, or the days of a week, each of which opens that day. */
export function RowLabels({ board, onOpenDay }: { board: Board; onOpenDay: (day: Day) => void }) {
  const styles = useStyles();
  const today = useToday();

  return board.rows.map((row) => {
    const { day, minute, height } = row;
    if (board.view === 'day') {
      return (
        <View key={minute} style={[styles.label, { height }]}>
          <Text {...fitted} variant="caption" color="muted">
            {hourLabel(row)}
          </Text>
        </View>
      );
    }
    return (
      <Touchable
        key={day}
        aria-label={`Open ${formatDay(day, 'dddd, MMM D')}`}
        style={[styles.label, { height }]}
        onPress={() => onOpenDay(day)}
      >
        <Text {...fitted} variant="label" color={day === today ? 'brandText' : 'muted'}>
          {formatDay(day, 'ddd')}
        </Text>
        <Text {...fitted} variant="title" color={day === today ? 'brandText' : 'text'}>
          {formatDay(day, 'D')}
        </Text>
      </Touchable>
    );
  });
}

const useStyles = makeStyles(({ colors, space }) => ({
  label: { paddingTop: space.xs, borderBottomWidth: 1, borderColor: colors.border },
}));
