import { shelves } from '@crm/domain/pricebook/browse';
import { isInCategory } from '@crm/domain/pricebook/categories';
import { View } from 'react-native';
import type { Choice } from '@/components/choice';
import { Pills } from '@/components/Pills';
import { useCatalogue } from '../hooks/useCatalogue';

const ALL = '';

interface CategoryPillsProps {
  /** A category's path or one of `shelves`; null is the whole book. */
  value: string | null;
  onChange: (category: string | null) => void;
  /** Offers the archive too, when it holds anything. */
  withArchive?: boolean;
}

/** Shelves and categories in one row, and the chosen category's subcategories in a second. */
export function CategoryPills({ value, onChange, withArchive }: CategoryPillsProps) {
  const { tiles, archived, categories } = useCatalogue();
  const parent = categories.find(({ path }) => isInCategory(value, path));
  const shelf = (isStocked: boolean, choice: Choice) => (isStocked || value === choice.value ? [choice] : []);

  const options: Choice[] = [
    { value: ALL, label: 'All' },
    ...shelf(
      tiles.some(({ favourite }) => favourite),
      { value: shelves.favourites, label: 'Favourites', icon: 'star' },
    ),
    ...shelf(
      tiles.some(({ useCount }) => useCount > 0),
      { value: shelves.mostUsed, label: 'Most used' },
    ),
    ...categories.map(({ path, name }) => ({ value: path, label: name })),
    ...shelf(Boolean(withArchive) && archived.length > 0, {
      value: shelves.archived,
      label: 'Archived',
      icon: 'archive-outline',
    }),
  ];
  if (options.length === 1) return null;

  return (
    <View>
      <Pills
        label="Category"
        options={options}
        value={parent?.path ?? value ?? ALL}
        onChange={(chosen) => onChange(chosen === ALL ? null : chosen)}
      />
      {parent && parent.children.length > 0 && (
        <Pills
          label="Subcategory"
          options={[
            { value: parent.path, label: `All ${parent.name}` },
            ...parent.children.map(({ path, name }) => ({ value: path, label: name })),
          ]}
          value={value}
          onChange={onChange}
        />
      )}
    </View>
  );
}
