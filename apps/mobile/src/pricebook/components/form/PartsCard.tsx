import { isPositive } from '@crm/domain/money';
import { levelNames, MOST_LEVELS } from '@crm/domain/pricebook/edits';
import { bundleEntry, priceLabel } from '@crm/domain/pricebook/entries';
import { MOST_PARTS, type Bundle, type BundlePart } from '@crm/domain/pricebook/records';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { getCatalogue, useCatalogue } from '../../hooks/useCatalogue';
import { partsFrom } from '../../models/bundle-form';
import { EntryRow } from '../EntryRow';
import { KitTotal } from '../KitTotal';
import { PartChooser } from './PartChooser';

const wording = {
  levels: {
    title: 'Levels',
    about: 'Two or three items, lowest first. One tap on an estimate puts each level into its own option.',
    choose: 'Choose levels',
  },
  kit: {
    title: 'What’s in it',
    about: 'Items and level sets that go on an estimate in one tap. Their quantities scale together.',
    choose: 'Choose items',
  },
};

interface PartsCardProps {
  bundle: Bundle;
  error?: string;
  onChange: (parts: BundlePart[]) => void;
}

export function PartsCard({ bundle, error, onChange }: PartsCardProps) {
  const { kind, parts } = bundle;
  const book = useCatalogue();
  const [choosing, setChoosing] = useState(false);
  const draft = bundleEntry(bundle, book.byId);
  const { title, about, choose } = wording[kind];

  const remove = (id: string) => onChange(parts.filter((part) => part.id !== id));
  const setQty = (id: string, qty: string) =>
    isPositive(qty) ? onChange(parts.map((part) => (part.id === id ? { id, qty } : part))) : remove(id);
  const moveUp = (index: number) =>
    onChange(parts.map((part, at) => parts[at === index ? at - 1 : at === index - 1 ? index : at] ?? part));

  function rowOf({ id, qty }: BundlePart, index: number) {
    const entry = book.byId.get(id);
    if (!entry) return null;
    const controls =
      kind === 'kit' ? (
        <Stepper label={`${entry.name} quantity`} value={qty} onChange={(next) => setQty(id, next)} />
      ) : (
        <Row gap="none">
          {index > 0 && (
            <IconButton
              icon="arrow-up"
              label={`Move ${entry.name} up`}
              color="muted"
              onPress={() => moveUp(index)}
            />
          )}
          <IconButton icon="close" label={`Remove ${entry.name}`} color="muted" onPress={() => remove(id)} />
        </Row>
      );
    const level = kind === 'levels' && {
      subtitle: `${levelNames(parts.length)[index]} · ${priceLabel(entry)}${entry.archived ? ' · Archived' : ''}`,
    };
    return <EntryRow key={id} entry={entry} divider={index > 0} action={controls} {...level} />;
  }

  return (
    <Card
      title={title}
      action={
        draft.kind === 'levels' &&
        draft.levels.length > 1 && <Chip tone="success" label={priceLabel(draft)} />
      }
    >
      <Text color="muted">{about}</Text>
      {parts.length > 0 && <View>{parts.map(rowOf)}</View>}
      {draft.kind === 'kit' && parts.length > 0 && <KitTotal kit={draft} />}
      {error && (
        <Text variant="label" color="dangerText" role="alert">
          {error}
        </Text>
      )}
      <Button label={choose} icon="plus" variant="soft" onPress={() => setChoosing(true)} />
      {choosing && (
        <PartChooser
          title={choose}
          chosenIds={parts.map(({ id }) => id)}
          max={kind === 'kit' ? MOST_PARTS : MOST_LEVELS}
          withLevelSets={kind === 'kit'}
          onChange={(ids) => onChange(partsFrom(ids, parts, kind, getCatalogue()))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
