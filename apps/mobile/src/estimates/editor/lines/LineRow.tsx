import type { Line } from '@crm/domain/estimates/content';
import { lineAmount } from '@crm/domain/estimates/pricing';
import { joinFacts } from '@crm/domain/join-facts';
import { formatMoney, isNegative } from '@crm/domain/money';
import { memo } from 'react';
import { View } from 'react-native';
import { SplitRow } from '@/components/SplitRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ItemPicture } from '@/pricebook/components/ItemPicture';
import { makeStyles } from '@/theme/makeStyles';
import { lineName } from '../editing';

interface LineRowProps {
  line: Line;
  isAddOn: boolean;
  /** How many options there are, and one bit for each that holds the line. Numbers, so that rows can be memoised. */
  optionCount: number;
  holders: number;
  measureName: string | undefined;
  divider: boolean;
  onOpen?: (lineId: string) => void;
}

export const LineRow = memo(function LineRow(props: LineRowProps) {
  const { line, isAddOn, optionCount, holders, measureName, divider, onOpen } = props;
  const styles = useStyles();
  const amount = lineAmount(line);
  const shownAmount = `${isAddOn && !isNegative(amount) ? '+' : ''}${formatMoney(amount)}`;
  const quantity = `${line.qty}${line.unit ? ` ${line.unit}` : ''} × ${formatMoney(line.unitPrice)}`;
  const level = line.level && `level ${line.level.index + 1} of ${line.level.count}`;
  const details = joinFacts(quantity, measureName && `from ${measureName}`, level);
  const marks = Array.from({ length: optionCount > 1 ? optionCount : 0 }, (_, index) => ({
    number: index + 1,
    held: Boolean(holders & (1 << index)),
  }));
  const heldBy = marks.flatMap(({ number, held }) => (held ? [number] : []));
  const where = heldBy.length > 0 && `in option ${heldBy.join(' and ')}`;
  const frame = { style: [styles.row, divider && styles.divider] };

  const content = (
    <>
      <ItemPicture thing={line} size={44} />
      <SplitRow grow gap="md">
        <View style={styles.words}>
          <Text variant="strong" color={line.name ? 'text' : 'dangerText'} numberOfLines={2}>
            {lineName(line)}
          </Text>
          <Text variant="caption" color="muted">
            {details}
          </Text>
        </View>
        <View style={styles.end}>
          <Text variant="strong">{shownAmount}</Text>
          <View style={styles.marks}>
            {marks.map(({ number, held }) => (
              <Text key={number} variant="label" style={[styles.mark, held ? styles.held : styles.absent]}>
                {number}
              </Text>
            ))}
          </View>
        </View>
      </SplitRow>
    </>
  );

  if (!onOpen) return <View {...frame}>{content}</View>;
  const label = [lineName(line), details, shownAmount, where].filter(Boolean).join(', ');
  return (
    <Touchable {...frame} aria-label={label} onPress={() => onOpen(line.id)}>
      {content}
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors, space, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  words: { flex: 1, minWidth: 0, gap: 2 },
  end: { alignItems: 'flex-end', gap: 2 },
  marks: { flexDirection: 'row', gap: 3 },
  mark: {
    minWidth: 20,
    paddingVertical: 1,
    borderRadius: 6,
    borderWidth: 1,
    overflow: 'hidden',
    textAlign: 'center',
  },
  held: { color: tones.success.text, backgroundColor: tones.success.fill, borderColor: tones.success.fill },
  absent: { color: colors.faint, borderColor: colors.border },
}));
