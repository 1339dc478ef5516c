import { formatDay } from '@crm/domain/calendar';
import type { Board, BoardRow, LaneId } from '@crm/domain/visits/board';
import { View } from 'react-native';
import { Touchable } from '@/components/Touchable';
import { useToday } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';
import { hourLabel } from './RowLabels';

interface BoardSlotsProps {
  board: Board;
  laneName: (memberId: LaneId) => string;
  onPress: (row: BoardRow, memberId: LaneId) => void;
}

/** The grid under the visits. The Tab key passes it by, since "New visit" does the same with one stop. */
export function BoardSlots({ board: { view, rows, lanes }, laneName, onPress }: BoardSlotsProps) {
  const styles = useStyles();
  const today = useToday();

  return rows.map((row) => {
    const when = view === 'week' ? formatDay(row.day, 'dddd') : hourLabel(row);
    const isToday = view === 'week' && row.day === today;
    return (
      <View key={when} style={[styles.row, isToday && styles.today, { height: row.height }]}>
        {lanes.map(({ memberId, width }) => (
          <Touchable
            key={memberId ?? ''}
            aria-label={`Book ${when}, ${laneName(memberId)}`}
            tabIndex={-1}
            style={[styles.slot, { width }]}
            onPress={() => onPress(row, memberId)}
          />
        ))}
      </View>
    );
  });
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  today: { backgroundColor: colors.fill },
  slot: { borderRightWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
}));
