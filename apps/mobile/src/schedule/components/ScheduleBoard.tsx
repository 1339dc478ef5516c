import type { Day } from '@crm/domain/calendar';
import { HOUR_HEIGHT, WORKDAY_TOP } from '@crm/domain/visits/board';
import type { Board, BoardRow, LaneId } from '@crm/domain/visits/board';
import type { Visit } from '@crm/domain/visits/records';
import { MINUTES_A_DAY, minutesInto } from '@crm/domain/visits/times';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Animated, Platform, ScrollView, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { ChromeContext } from '@/components/chrome';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useCompany } from '@/session/company';
import { useNow } from '@/session/useNow';
import { makeStyles } from '@/theme/makeStyles';
import { useBoard } from '../hooks/useBoard';
import { BoardSlots } from './BoardSlots';
import { DragArea } from './Draggable';
import { RowLabels } from './RowLabels';
import { VisitBlock } from './VisitBlock';

const LABELS_WIDTH = 52;
const NAMES_HEIGHT = 44;

interface ScheduleBoardProps {
  view: Board['view'];
  /** The day, or the week's first. */
  day: Day;
  onSlot: (row: BoardRow, memberId: LaneId) => void;
  onVisit: (visit: Visit) => void;
  onOpenDay: (day: Day) => void;
}

/** Scrolls both ways, while the names stay above it and the hours or days beside it. */
export function ScheduleBoard({ view, day, onSlot, onVisit, onOpenDay }: ScheduleBoardProps) {
  const styles = useStyles();
  const { clearance } = use(ChromeContext);
  const [room, setRoom] = useState(0);
  const { board, laneName } = useBoard(view, day, room);
  const scroller = useRef<ScrollView>(null);
  const [scrolled] = useState(() => new Animated.Value(0));

  // A day opens at its working hours, or at a visit that starts before them.
  const showStart = useEffectEvent(() => {
    const starts = board.blocks.filter(({ visit }) => minutesInto(day, visit.start, board.zone) >= 0);
    const y = view === 'day' ? Math.min(WORKDAY_TOP, ...starts.map(({ top }) => top)) : 0;
    scroller.current?.scrollTo({ y, animated: false });
  });
  const isMeasured = room > 0;
  useEffect(() => showStart(), [day, isMeasured]);

  return (
    <DragArea style={[styles.frame, { marginBottom: clearance }]}>
      <View style={styles.labels}>
        <View style={styles.names} />
        <View style={styles.window}>
          <Animated.View style={{ transform: [{ translateY: Animated.multiply(scrolled, -1) }] }}>
            <RowLabels board={board} onOpenDay={onOpenDay} />
          </Animated.View>
        </View>
      </View>
      <ScrollView horizontal bounces={false} onLayout={(event) => setRoom(event.nativeEvent.layout.width)}>
        <View>
          <Row gap="none" style={styles.names}>
            {board.lanes.map(({ memberId, width }) => (
              <Row key={memberId ?? ''} style={[styles.name, { width }]}>
                {memberId && <Avatar name={laneName(memberId)} size={24} />}
                <Text
                  variant="label"
                  color={memberId ? 'text' : 'muted'}
                  numberOfLines={1}
                  style={styles.fill}
                >
                  {laneName(memberId)}
                </Text>
              </Row>
            ))}
          </Row>
          <Animated.ScrollView
            ref={scroller}
            tabIndex={0}
            aria-label="Visits by team member"
            style={styles.fill}
            showsVerticalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrolled } } }], {
              useNativeDriver: Platform.OS !== 'web',
            })}
          >
            <BoardSlots board={board} laneName={laneName} onPress={onSlot} />
            {view === 'day' && <NowLine day={day} />}
            {board.blocks.map((block) => (
              <VisitBlock
                key={`${block.visit.id} ${block.memberId} ${block.day}`}
                board={board}
                block={block}
                laneName={laneName(block.memberId)}
                onPress={() => onVisit(block.visit)}
              />
            ))}
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </DragArea>
  );
}

function NowLine({ day }: { day: Day }) {
  const styles = useStyles();
  const minute = minutesInto(day, useNow(), useCompany().timezone);
  if (minute < 0 || minute >= MINUTES_A_DAY) return null;
  return <View style={[styles.now, { top: (minute * HOUR_HEIGHT) / 60 }]} />;
}

const useStyles = makeStyles(({ colors, space }) => ({
  frame: {
    flex: 1,
    flexDirection: 'row',
    marginTop: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  labels: { width: LABELS_WIDTH, borderRightWidth: 1, borderColor: colors.border },
  window: { flex: 1, overflow: 'hidden' },
  names: { height: NAMES_HEIGHT, borderBottomWidth: 1, borderColor: colors.border },
  name: { height: '100%', paddingHorizontal: space.sm, borderRightWidth: 1, borderColor: colors.border },
  now: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
