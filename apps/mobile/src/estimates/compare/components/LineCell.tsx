import { quantityText, signedMoney } from '@crm/domain/estimates/client-wording';
import type { ComparisonRow } from '@crm/domain/estimates/compare';
import type { Line } from '@crm/domain/estimates/content';
import { lineAmount } from '@crm/domain/estimates/pricing';
import { formatMoney } from '@crm/domain/money';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';

interface LineCellProps {
  row: ComparisonRow<Line>;
  column: number;
  optionName: string;
  isAddOn?: boolean;
  /** Opens the line in the editor. */
  onOpen: (line: Line) => void;
}

export function LineCell({ row, column, optionName, isAddOn, onOpen }: LineCellProps) {
  const styles = useStyles();
  const line = row.cells[column];
  const mark = (icon: 'check' | 'minus', label: string) => (
    <View accessible role="img" aria-label={label} style={styles.mark}>
      <Icon name={icon} color={icon === 'check' ? 'brandText' : 'faint'} />
    </View>
  );
  if (!line) return mark('minus', `Not in ${optionName}`);
  if (!row.differs && !isAddOn) return mark('check', `In ${optionName}`);

  const amount = lineAmount(line);
  const varies = (field: 'description' | 'qty') =>
    row.cells.some((other) => other && other[field] !== line[field]);
  const price = (isAddOn ? signedMoney : formatMoney)(amount);
  return (
    <Touchable
      accessibilityHint={`Edits this line of ${optionName}`}
      style={styles.detail}
      onPress={() => onOpen(line)}
    >
      {row.name === null ? (
        <Text variant="strong" align="center">
          {line.name}
        </Text>
      ) : (
        !isAddOn && <Icon name="check" color="brandText" />
      )}
      {line.description && varies('description') ? (
        <Text variant="caption" color="muted" align="center" numberOfLines={4}>
          {line.description}
        </Text>
      ) : null}
      <Text variant="label" color="muted" align="center" style={styles.price}>
        {line.qty !== '1' || varies('qty')
          ? `${quantityText({ qty: line.qty, unit: line.unit ?? null })} · ${price}`
          : price}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  price: { marginTop: 'auto' },
  mark: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 6 },
  detail: { flexGrow: 1, alignItems: 'center', gap: 2, minHeight: size.touch, paddingVertical: space.md },
}));
