import {
  categoryLabel,
  flattenCategories,
  joinCategory,
  splitCategory,
} from '@crm/domain/pricebook/categories';
import { categoryRename } from '@crm/domain/pricebook/records';
import { fold } from '@crm/domain/pricebook/words';
import { useState } from 'react';
import { countOf } from '@/components/count-of';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { matchesQuery } from '@/components/matches-query';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCatalogue } from '../hooks/useCatalogue';
import { NO_CATEGORY } from '../models/grid-rows';

interface CategorySheetProps {
  title: string;
  value?: string | null;
  onChoose: (category: string | null) => void;
  onClose: () => void;
}

interface Offer {
  path: string | null;
  title: string;
  subtitle?: string;
  isNew?: boolean;
}

/** Chooses a category, or makes one from what is typed: at the top, or inside any that exists. */
export function CategorySheet({ title, value, onChoose, onClose }: CategorySheetProps) {
  const { categories } = useCatalogue();
  const [typed, setTyped] = useState('');
  const known = flattenCategories(categories);
  const name = joinCategory(...typed.split(/[>›]/));
  const error = name === null ? undefined : categoryRename.shape.to.safeParse(name).error?.issues[0]?.message;

  const matching = known
    .filter(({ path }) => matchesQuery(typed, [path]))
    .map(({ path, count }): Offer => ({
      path,
      title: categoryLabel(path),
      subtitle: countOf(count, 'item'),
    }));

  const places =
    name === null
      ? []
      : splitCategory(name)[1] === null
        ? [null, ...categories.map(({ path }) => path)]
        : [null];
  const taken = new Set(known.map(({ path }) => fold(path)));
  const creatable = places.flatMap((parent): Offer[] => {
    const path = joinCategory(parent, name);
    if (!path || parent === name || taken.has(fold(path)) || !categoryRename.shape.to.safeParse(path).success)
      return [];
    return [{ path, title: `Create “${categoryLabel(path)}”`, isNew: true }];
  });

  const offers =
    name === null ? [...matching, { path: null, title: NO_CATEGORY }] : [...matching, ...creatable];

  function choose(offer: Offer | undefined) {
    if (!offer) return;
    onClose();
    onChoose(offer.path);
  }

  return (
    <Sheet
      title={title}
      scroll={false}
      onClose={onClose}
      header={
        <Field
          label="Find or create a category"
          placeholder="Water heaters"
          value={typed}
          error={error}
          enterKeyHint="done"
          onChangeText={setTyped}
          onSubmitEditing={() => name !== null && choose(offers[0])}
        />
      }
    >
      <List
        data={offers}
        gap={0}
        resetKey={typed}
        keyExtractor={({ path }) => path ?? ''}
        empty={<Text color="muted">Try a shorter name.</Text>}
        renderItem={({ item: offer }) => (
          <ListRow
            flush
            title={offer.title}
            subtitle={offer.subtitle}
            icon={offer.isNew ? 'folder-plus-outline' : offer.path ? 'folder-outline' : 'folder-off-outline'}
            tone={offer.isNew ? 'success' : 'neutral'}
            trailing={offer.path === value && <Icon name="check" color="brandText" />}
            chevron={false}
            onPress={() => choose(offer)}
          />
        )}
      />
    </Sheet>
  );
}
