import { signedMoney } from '@crm/domain/estimates/client-wording';
import { formatMoney, isZero } from '@crm/domain/money';
import type { Decimal } from '@crm/domain/money';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ItemPicture, type Pictured } from '@/pricebook/components/ItemPicture';
import { makeStyles } from '@/theme/makeStyles';
import { useIsWide } from '@/theme/useIsWide';

interface OptionHeadProps {
  name: string;
  picture: Pictured;
  total: Decimal;
  /** How far it lies above the first option; null for the first. */
  step: Decimal | null;
  taxed: boolean;
  recommended: boolean;
  onRecommend: () => void;
}

export function OptionHead({ name, picture, total, step, taxed, recommended, onRecommend }: OptionHeadProps) {
  const styles = useStyles();
  const wide = useIsWide();
  const difference = step && (isZero(step) ? 'same price' : signedMoney(step));
  return (
    <Touchable
      role="checkbox"
      aria-label={`Recommend ${name}, ${formatMoney(total)}`}
      aria-checked={recommended}
      style={styles.head}
      onPress={onRecommend}
    >
      <ItemPicture
        thing={picture}
        glyphSize={wide ? 72 : 44}
        sharp={wide}
        style={[styles.picture, wide && styles.widePicture]}
      />
      <Row gap="xs">
        <Text variant="heading" align="center" style={styles.name}>
          {name}
        </Text>
        <Icon
          name={recommended ? 'star' : 'star-outline'}
          size={16}
          color={recommended ? 'brandText' : 'faint'}
        />
      </Row>
      <Text variant={wide ? 'total' : 'heading'} color="brandText" align="center">
        {formatMoney(total)}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {difference ?? (taxed ? 'with tax' : 'no tax')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  head: { alignItems: 'center', paddingVertical: space.sm },
  picture: { alignSelf: 'stretch', height: 76, marginBottom: space.sm, borderRadius: radius.control },
  widePicture: { height: 140 },
  name: { flexShrink: 1 },
}));
