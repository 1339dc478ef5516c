import { compare, formatMoney, isPositive, multiply, subtract } from '@crm/domain/money';
import { levelNames } from '@crm/domain/pricebook/edits';
import {
  portionsOf,
  priceLabel,
  type Entry,
  type KitEntry,
  type KitPart,
  type LevelsEntry,
} from '@crm/domain/pricebook/entries';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { countOf } from '@/components/count-of';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { unitPriceLabel } from '../../models/captions';
import { openEntry } from '../../models/routes';
import { EntryRow } from '../EntryRow';
import { ItemPicture } from '../ItemPicture';
import { KitTotal } from '../KitTotal';

const levelTones = { Good: 'neutral', Better: 'info', Best: 'warning' } as const;

function LeftOut({ count }: { count: number }) {
  return (
    count > 0 && (
      <Banner tone="warning" message={`Left out of new estimates: ${countOf(count, 'archived item')}.`} />
    )
  );
}

export function Levels({ set: { levels, bundle } }: { set: LevelsEntry }) {
  return (
    <>
      {levels.map(({ item }, index) => {
        const level = levelNames(levels.length)[index] ?? 'Good';
        const below = levels[index - 1]?.item;
        const step = below && below.unit === item.unit ? subtract(item.price, below.price) : null;
        return (
          <Card
            key={item.id}
            label={`${level}: ${item.name}, ${unitPriceLabel(item)}`}
            onPress={() => openEntry(item.id)}
          >
            <Row gap="md" align="flex-start">
              <ItemPicture thing={item} size={88} />
              <Stack grow gap="xs">
                <Chip label={level} tone={levelTones[level]} />
                <Text variant="heading">{item.name}</Text>
                <Row wrap>
                  <Text variant="heading" color="brandText">
                    {unitPriceLabel(item)}
                  </Text>
                  {step && isPositive(step) && (
                    <Text variant="caption" color="muted">
                      +{formatMoney(step)}
                    </Text>
                  )}
                </Row>
                {item.description && (
                  <Text variant="caption" color="muted" numberOfLines={3}>
                    {item.description}
                  </Text>
                )}
              </Stack>
            </Row>
          </Card>
        );
      })}
      <LeftOut count={bundle.parts.length - levels.length} />
    </>
  );
}

function amountOf(part: KitPart): string {
  const amounts = portionsOf(part).map(({ item, qty }) => multiply(qty, item.price));
  const [lowest = '0'] = amounts.sort(compare);
  return `${amounts.length > 1 ? 'from ' : ''}${formatMoney(lowest)}`;
}

export function KitParts({ kit }: { kit: KitEntry }) {
  return (
    <Card title="What’s in it">
      <View>
        {kit.parts.map((part, index) => (
          <EntryRow
            key={part.entry.id}
            entry={part.entry}
            divider={index > 0}
            subtitle={`${part.qty} × ${priceLabel(part.entry)}`}
            trailing={<Text variant="strong">{amountOf(part)}</Text>}
            chevron={false}
            onPress={() => openEntry(part.entry.id)}
          />
        ))}
      </View>
      <LeftOut count={kit.bundle.parts.length - kit.parts.length} />
      <KitTotal kit={kit} />
    </Card>
  );
}

export function RelatedEntries({ title, entries }: { title: string; entries: Entry[] }) {
  if (entries.length === 0) return null;
  return (
    <Card title={title}>
      <View>
        {entries.map((entry, index) => (
          <EntryRow key={entry.id} entry={entry} divider={index > 0} onPress={() => openEntry(entry.id)} />
        ))}
      </View>
    </Card>
  );
}
