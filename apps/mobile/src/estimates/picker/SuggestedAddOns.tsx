import type { Destination } from '@crm/domain/estimates/editing/line-edits';
import { pickedLines } from '@crm/domain/estimates/editing/picks';
import { formatMoney, multiply } from '@crm/domain/money';
import { itemEntry, suggestedAddOns } from '@crm/domain/pricebook/entries';
import type { Item } from '@crm/domain/pricebook/records';
import { memo } from 'react';
import type { ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ItemPicture } from '@/pricebook/components/ItemPicture';
import { useCatalogue } from '@/pricebook/hooks/useCatalogue';
import { makeStyles } from '@/theme/makeStyles';
import type { Dispatch } from '../editor/editing';
import type { PickerProps } from './picking';
import { Strip } from './Strip';

const SHOWN_AT_MOST = 8;

/** The extras that the lines so far suggest. One that is taken stays in its place, ticked. */
export function SuggestedAddOns({
  content,
  dispatch,
  to: { optionId },
  style,
}: PickerProps & { style?: ViewStyle }) {
  const catalogue = useCatalogue();
  const lines = content.options.flatMap((option) =>
    (optionId ?? option.id) === option.id ? option.lines : [],
  );
  const itemIds = new Set(lines.flatMap(({ pricebookItemId }) => pricebookItemId ?? []));
  const items = suggestedAddOns(catalogue, [...itemIds]).slice(0, SHOWN_AT_MOST);
  const offered = pickedLines(content, asAddOn(optionId));
  if (items.length === 0) return null;

  return (
    <Stack gap="xs" role="group" aria-label="Offer as add-ons" style={style}>
      <Text variant="label">Offer as add-ons</Text>
      <Strip>
        {items.map((item) => (
          <Suggestion key={item.id} isOffered={offered.has(item.id)} {...{ item, optionId, dispatch }} />
        ))}
      </Strip>
    </Stack>
  );
}

const asAddOn = (optionId: string | null): Destination => ({ optionId, list: 'addOns', section: null });

interface SuggestionProps {
  item: Item;
  optionId: string | null;
  isOffered: boolean;
  dispatch: Dispatch;
}

const Suggestion = memo(function Suggestion({ item, optionId, isOffered, dispatch }: SuggestionProps) {
  const styles = useStyles();
  const amount = formatMoney(multiply(item.defaultQty, item.price));
  const price =
    item.defaultQty === '1' ? amount : `${amount} for ${item.defaultQty} ${item.unit ?? ''}`.trim();
  const pick = { entry: itemEntry(item), to: asAddOn(optionId) };
  return (
    <Touchable
      role="checkbox"
      aria-label={`${item.name}, ${price}`}
      aria-checked={isOffered}
      style={[styles.suggestion, isOffered && styles.offered]}
      onPress={() =>
        dispatch(isOffered ? { type: 'setPickedCount', ...pick, count: '0' } : { type: 'pick', ...pick })
      }
    >
      <ItemPicture thing={item} size={36} />
      <Stack gap="none" style={styles.words}>
        <Text variant="label" numberOfLines={1}>
          {item.name}
        </Text>
        <Text variant="caption" color="muted">
          {price}
        </Text>
      </Stack>
      <Icon name={isOffered ? 'check-circle' : 'plus-circle-outline'} size={22} color="brandText" />
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: 250,
    padding: 6,
    paddingRight: space.sm,
    borderRadius: radius.search,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  offered: { borderColor: colors.accent, backgroundColor: colors.brandSoft },
  words: { flexShrink: 1 },
}));
