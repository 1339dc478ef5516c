import {
  categoryLabel,
  flattenCategories,
  orderAfterMove,
  type Category,
} from '@crm/domain/pricebook/categories';
import { useState } from 'react';
import { Card } from '@/components/Card';
import { countOf } from '@/components/count-of';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { ItemPicture } from '../components/ItemPicture';
import { RenameCategorySheet } from '../components/RenameCategorySheet';
import { useBulkEdits } from '../hooks/useBulkEdits';
import { useCatalogue } from '../hooks/useCatalogue';

export function CategoriesScreen() {
  const { categories } = useCatalogue();
  const { reorderCategories } = useBulkEdits();
  const [renaming, setRenaming] = useState<string | null>(null);
  const renamed = flattenCategories(categories).find(({ path }) => path === renaming);

  function rowOf(category: Category, siblings: Category[]) {
    const isChild = siblings !== categories;
    const label = categoryLabel(category.path);
    const move = (step: -1 | 1) => reorderCategories(orderAfterMove(categories, category.path, step));
    return (
      <ListRow
        key={category.path}
        divider={isChild}
        aria-label={`Rename ${label}`}
        leading={
          isChild ? (
            <Icon name="subdirectory-arrow-right" color="faint" />
          ) : (
            <ItemPicture thing={category} size={40} />
          )
        }
        title={category.name}
        subtitle={countOf(category.count, 'item')}
        trailing={<Icon name="pencil-outline" color="faint" />}
        onPress={() => setRenaming(category.path)}
        action={
          <Row gap="none">
            <IconButton
              icon="arrow-up"
              label={`Move ${label} up`}
              disabled={category === siblings[0]}
              onPress={() => move(-1)}
            />
            <IconButton
              icon="arrow-down"
              label={`Move ${label} down`}
              disabled={category === siblings.at(-1)}
              onPress={() => move(1)}
            />
          </Row>
        }
      />
    );
  }

  return (
    <Screen title="Categories" backTo="/pricebook" scroll={false} width="form">
      <List
        data={categories}
        keyExtractor={({ path }) => path}
        header={
          <Text color="muted">
            The pricebook and the estimate’s picker follow this order. A category lasts for as long as it
            holds an item.
          </Text>
        }
        empty={
          <EmptyState
            icon="folder-outline"
            title="No categories yet"
            message="Give an item a category, or select several items and move them into one."
          />
        }
        renderItem={({ item: parent }) => (
          <Card flush>
            {rowOf(parent, categories)}
            {parent.children.map((child) => rowOf(child, parent.children))}
          </Card>
        )}
      />
      {renamed && <RenameCategorySheet category={renamed} onClose={() => setRenaming(null)} />}
    </Screen>
  );
}
