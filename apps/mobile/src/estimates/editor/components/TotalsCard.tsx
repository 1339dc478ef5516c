import type { Option } from '@crm/domain/estimates/content';
import type { Pricing } from '@crm/domain/estimates/pricing';
import { formatMoney, formatPercent, negate } from '@crm/domain/money';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { countOf } from '@/components/count-of';
import { useCompany } from '@/session/company';
import { makeStyles } from '@/theme/makeStyles';
import { useMargin } from '../hooks/useMargin';
import type { EditorPlace } from '../store/editor-place';

interface TotalsCardProps {
  option: Option;
  pricing: Pricing;
  /** Left out, the card is only to read. */
  show?: (place: EditorPlace) => void;
}

export function TotalsCard({ option, pricing, show }: TotalsCardProps) {
  const styles = useStyles();
  const { currency } = useCompany();
  const margin = useMargin(option);
  const { discount } = option;
  const editDiscount = show && (() => show({ place: 'discount' }));
  const editTaxes = show && (() => show({ place: 'taxes' }));
  const uncosted = margin?.linesWithoutCost
    ? `, without ${countOf(margin.linesWithoutCost, 'line')} of unknown cost`
    : '';

  return (
    <Card style={styles.card} testID="totals">
      <Figure label="Subtotal" value={formatMoney(pricing.subtotal)} />
      {discount ? (
        <Figure
          label={discount.type === 'percent' ? `Discount ${formatPercent(discount.value)}` : 'Discount'}
          value={formatMoney(negate(pricing.discount))}
          onPress={editDiscount}
        />
      ) : (
        editDiscount && <Figure label="Add a discount" onPress={editDiscount} />
      )}
      {pricing.taxes.map(({ name, ratePercent, amount }) => (
        <Figure
          key={name}
          label={`${name} ${formatPercent(ratePercent)}`}
          value={formatMoney(amount)}
          onPress={editTaxes}
        />
      ))}
      {pricing.taxes.length === 0 && editTaxes && <Figure label="Add tax" onPress={editTaxes} />}
      <Divider />
      <Row wrap justify="space-between" style={styles.total}>
        <Text variant="heading">Total ({currency})</Text>
        <Text variant="title" color="brandText">
          {formatMoney(pricing.total)}
        </Text>
      </Row>
      {margin && (
        <View style={styles.margin}>
          {margin.missedFloor ? (
            <Banner
              tone="warning"
              message={`${margin.percent} margin${uncosted}. That is under your floor of ${margin.missedFloor}.`}
            />
          ) : (
            <Text variant="caption" color="muted">
              {margin.percent
                ? `${margin.percent} margin${uncosted}. Only staff see this.`
                : 'Give the lines a cost to see your margin.'}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}

function Figure({ label, value, onPress }: { label: string; value?: string; onPress?: () => void }) {
  const styles = useStyles();
  const content = (
    <>
      {onPress && !value && <Icon name="plus" size={16} color="brandText" />}
      <Text color={value ? 'muted' : 'brandText'} variant={value ? 'body' : 'strong'} style={styles.label}>
        {label}
      </Text>
      {onPress && value && <Icon name="pencil-outline" size={16} color="faint" />}
      <Text align="right" style={styles.value}>
        {value}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable style={styles.figure} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.figure}>{content}</View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  card: { gap: 0, paddingVertical: space.xs },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: size.touch },
  label: { flexShrink: 1 },
  value: { flexGrow: 1 },
  total: { paddingVertical: space.md },
  margin: { paddingBottom: space.md },
}));
