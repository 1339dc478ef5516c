import { firstChoice } from '@crm/domain/estimates/client-choice';
import { clientView } from '@crm/domain/estimates/client-view';
import type { Template } from '@crm/domain/estimates/records';
import { compare, formatMoney } from '@crm/domain/money';
import { IconBadge } from '@/components/IconBadge';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { ItemPicture } from '@/pricebook/components/ItemPicture';
import { makeStyles } from '@/theme/makeStyles';
import { optionPicture } from '../../shared/option-picture';

const PICTURE = 44;

function summaryOf({ content }: Template) {
  const { options } = clientView(content);
  const [lowest] = options.map(({ totals }) => totals.total).sort(compare);
  const price = lowest === undefined ? '' : formatMoney(lowest);
  return {
    picture: optionPicture(firstChoice(options)),
    detail: options.length > 1 ? `${options.length} options from ${price}` : price,
  };
}

interface StartingPointProps extends Omit<TouchableProps, 'children'> {
  /** Left out, it is the blank estimate. */
  template?: Template;
}

export function StartingPoint({ template, style, ...props }: StartingPointProps) {
  const styles = useStyles();
  const summary = template && summaryOf(template);
  const name = template?.name ?? 'Blank estimate';
  return (
    <Touchable
      aria-label={name}
      style={[styles.card, props['aria-checked'] && styles.chosen, style]}
      {...props}
    >
      {summary ? (
        <ItemPicture thing={summary.picture} size={PICTURE} />
      ) : (
        <IconBadge name="file-plus-outline" size={PICTURE} />
      )}
      <Stack gap="none" style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {summary?.detail ?? 'From the pricebook'}
        </Text>
      </Stack>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.brandSoft },
  words: { flexShrink: 1 },
}));
