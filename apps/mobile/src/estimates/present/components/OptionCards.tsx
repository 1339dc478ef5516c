import type { ClientOption } from '@crm/domain/estimates/client-view';
import { formatMoney } from '@crm/domain/money';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ItemPicture } from '@/pricebook/components/ItemPicture';
import { makeStyles } from '@/theme/makeStyles';
import { useIsWide } from '@/theme/useIsWide';
import { featuredLine, optionPicture } from '../../shared/option-picture';

interface OptionCardsProps {
  options: ClientOption[];
  chosenId: string;
  onChoose: (optionId: string) => void;
}

/** Stacked on a phone, and side by side on a wide screen. */
export function OptionCards({ options, chosenId, onChoose }: OptionCardsProps) {
  const styles = useStyles();
  const wide = useIsWide();
  return (
    <View role="radiogroup" aria-label="Options" style={[styles.group, wide && styles.across]}>
      {options.map((option) => {
        const chosen = option.id === chosenId;
        const line = featuredLine(option);
        const about = option.description ?? line?.description;
        return (
          <Touchable
            key={option.id}
            role="radio"
            aria-checked={chosen}
            style={[styles.card, wide ? styles.column : styles.across, chosen && styles.chosen]}
            onPress={() => onChoose(option.id)}
          >
            <ItemPicture
              thing={optionPicture(option)}
              sharp={wide}
              {...(wide ? { glyphSize: 80, style: styles.cover } : { size: 76 })}
            />
            <Row style={styles.body}>
              <Stack grow gap="none">
                <Row wrap>
                  <Text variant="heading">{option.label}</Text>
                  {option.recommended && <Chip tone="success" label="Recommended" />}
                </Row>
                {line && <Text>{line.name}</Text>}
                {about ? (
                  <Text variant="caption" color="muted" numberOfLines={3}>
                    {about}
                  </Text>
                ) : null}
                <Text variant="title" color="brandText">
                  {formatMoney(option.totals.total)}
                </Text>
              </Stack>
              <Icon
                name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
                size={26}
                color={chosen ? 'brand' : 'faint'}
              />
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  group: { gap: space.md },
  across: { flexDirection: 'row' },
  column: { flex: 1 },
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.brandSoft },
  cover: { height: 160, borderRadius: radius.control },
  body: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto' },
}));
