import { dropBlock, MIN_BLOCK_HEIGHT, WORKDAY_TOP } from '@crm/domain/visits/board';
import type { Block, Board, Offset } from '@crm/domain/visits/board';
import { visitKindLabels } from '@crm/domain/visits/records';
import type { Visit } from '@crm/domain/visits/records';
import { describeHours, describeSpan } from '@crm/domain/visits/times';
import { useState } from 'react';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { usePending } from '@/offline/outbox';
import { makeStyles } from '@/theme/makeStyles';
import { useTheme } from '@/theme/useTheme';
import { useVisitSubject } from '../hooks/useVisits';
import { moveVisit } from '../hooks/visit-actions';
import { kindLooks } from '../kind-looks';
import { Draggable } from './Draggable';

const LINE_HEIGHT = 16;
const PADDING = 8;
const MAX_TEXT_SCALE = 1.2;

interface VisitBlockProps {
  board: Board<Visit>;
  block: Block<Visit>;
  laneName: string;
  onPress: () => void;
}

export function VisitBlock({ board, block, laneName, onPress }: VisitBlockProps) {
  const { visit, left, top, width, height } = block;
  const { title, client, address, mayEdit } = useVisitSubject(visit);
  const pending = usePending('visits', visit.id);
  const { icon, tone } = kindLooks[visit.kind];
  const { text: ink, fill } = useTheme().tones[pending?.state === 'attention' ? 'danger' : tone];
  const styles = useStyles();
  /** While it is carried: the hours that it would get. */
  const [landing, setLanding] = useState<string | null>(null);

  const preview = (offset: Offset | null) =>
    setLanding(offset && describeHours(dropBlock(board, block, offset), board.zone));
  // The words of a visit that runs on from the night stand where the day opens.
  const indent = top === 0 && height >= WORKDAY_TOP + MIN_BLOCK_HEIGHT ? WORKDAY_TOP : 0;
  const lineCount = Math.floor((height - indent - PADDING) / LINE_HEIGHT) - 1;
  const details = [landing ?? describeHours(visit, board.zone), client, address].filter(Boolean);
  const line = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TEXT_SCALE };
  const state = pending && (pending.state === 'attention' ? 'needs attention' : 'not synced yet');
  const label = [title, visitKindLabels[visit.kind], describeSpan(visit, board.zone), laneName, state];

  return (
    <Draggable
      box={{ left, top, width, height }}
      enabled={mayEdit}
      testID={`visit-${visit.id}`}
      onDrag={preview}
      onDrop={(offset) => moveVisit(visit, dropBlock(board, block, offset))}
    >
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        style={[styles.block, { backgroundColor: fill, borderColor: ink }, landing !== null && styles.lifted]}
        onPress={onPress}
      >
        <Row gap="xs" style={{ marginTop: indent }}>
          <Text {...line} variant="label" style={[styles.title, { color: ink }]}>
            {title}
          </Text>
          <Icon name={pending ? 'cloud-upload-outline' : icon} size={14} tint={ink} />
        </Row>
        {details.slice(0, lineCount).map((detail, index) => (
          <Text key={index} {...line} variant="caption" style={{ color: ink }}>
            {detail}
          </Text>
        ))}
      </Touchable>
    </Draggable>
  );
}

const useStyles = makeStyles(({ radius, shadow }) => ({
  block: {
    flex: 1,
    margin: 2,
    paddingHorizontal: 6,
    paddingVertical: 2,
    overflow: 'hidden',
    borderLeftWidth: 3,
    borderRadius: radius.small,
  },
  lifted: { boxShadow: shadow.floating },
  title: { flex: 1 },
}));
