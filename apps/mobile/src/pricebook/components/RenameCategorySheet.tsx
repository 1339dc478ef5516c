import {
  categoryLabel,
  flattenCategories,
  joinCategory,
  renamedCategory,
  splitCategory,
  type Category,
} from '@crm/domain/pricebook/categories';
import { categoryRename } from '@crm/domain/pricebook/records';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Select } from '@/components/Select';
import { Sheet } from '@/components/Sheet';
import { useBulkEdits } from '../hooks/useBulkEdits';
import { useCatalogue } from '../hooks/useCatalogue';

const TOP_LEVEL = '';

export function RenameCategorySheet({ category, onClose }: { category: Category; onClose: () => void }) {
  const { categories } = useCatalogue();
  const { renameCategory } = useBulkEdits();
  const [first, second] = splitCategory(category.path);
  const [name, setName] = useState(category.name);
  const [parent, setParent] = useState(second === null ? TOP_LEVEL : first);
  const [error, setError] = useState<string>();

  const from = category.path;
  const to = name.trim() === '' ? '' : (joinCategory(parent, name) ?? '');
  const merges = to !== from && flattenCategories(categories).some(({ path }) => path === to);
  const parents = [
    { value: TOP_LEVEL, label: 'Nothing: a main category' },
    ...categories.filter(({ path }) => path !== from).map(({ path }) => ({ value: path, label: path })),
  ];

  async function save() {
    const paths = [to, ...category.children.map(({ path }) => renamedCategory(path, from, to))];
    const [problem] = paths.flatMap((path) => categoryRename.shape.to.safeParse(path).error?.issues ?? []);
    setError(problem?.message);
    if (!problem && (to === from || (await renameCategory(from, to)))) onClose();
  }

  return (
    <Sheet
      title="Rename category"
      onClose={onClose}
      footer={<Button label={merges ? 'Merge' : 'Save'} onPress={save} />}
    >
      <Field
        label="Category name"
        required
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={save}
      />
      {category.children.length === 0 && (
        <Select label="Inside" options={parents} value={parent} onChange={setParent} />
      )}
      {merges && <Banner message={`“${categoryLabel(to)}” already exists, so the two will become one.`} />}
    </Sheet>
  );
}
