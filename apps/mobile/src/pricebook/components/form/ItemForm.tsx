import * as f from '@crm/domain/fields';
import type { Item } from '@crm/domain/pricebook/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Card } from '@/components/Card';
import { changedFields } from '@/components/changed-fields';
import { FormField } from '@/components/FormField';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SwitchRow';
import { useCostsHidden } from '../../hooks/useCostsHidden';
import { useSaveItem } from '../../hooks/useSaveItem';
import { itemForm, itemFormValues, type ItemFormOutput } from '../../models/item-form';
import { AddOnsCard } from './AddOnsCard';
import { CategoryField } from './CategoryField';
import { FormScreen } from './FormScreen';
import { GlyphButton } from './GlyphButton';
import { ItemPhotos } from './ItemPhotos';
import { PriceFields } from './PriceFields';

const EDITED = { shouldDirty: true };

interface ItemFormProps {
  item: Item;
  isNew: boolean;
  onDone?: () => void;
}

export function ItemForm({ item, isNew, onDone }: ItemFormProps) {
  const saveItem = useSaveItem();
  const [costsHidden] = useCostsHidden();
  const [opened] = useState(item);
  const form = useForm({ resolver: zodResolver(itemForm), defaultValues: itemFormValues(opened) });
  const { control, setValue } = form;
  const [name, category, icon, photoKeys, addOnIds, taxable] = useWatch({
    control,
    name: ['name', 'category', 'icon', 'photoKeys', 'addOnIds', 'taxable'],
  });

  function save({ margin, ...fields }: ItemFormOutput) {
    // A copy of a sample price is still a sample until it is changed.
    const samplePrice = opened.samplePrice && fields.price === opened.price;
    return saveItem(opened.id, isNew ? { ...fields, samplePrice } : changedFields(opened, fields));
  }

  return (
    <FormScreen title={isNew ? 'New item' : 'Edit item'} form={form} onSave={save} onDone={onDone}>
      <Card>
        <Row align="flex-start" gap="md">
          <GlyphButton
            thing={{ name, category, icon }}
            onChange={(glyph) => setValue('icon', glyph, EDITED)}
          />
          <FormField control={control} name="name" label="Name" placeholder="Drywall patch" required grow />
        </Row>
        <PriceFields form={form} />
      </Card>
      <ItemPhotos keys={photoKeys} onChange={(keys) => setValue('photoKeys', keys, EDITED)} />
      <Card title="Details">
        <CategoryField value={category} onChange={(path) => setValue('category', path, EDITED)} />
        <FormField
          control={control}
          name="description"
          label="Description"
          hint="The client reads this on the estimate."
          multiline
        />
        {!costsHidden && (
          <FormField
            control={control}
            name="note"
            label="Private note"
            hint="Only your team sees this."
            multiline
          />
        )}
        <Row align="flex-start" gap="md">
          <FormField control={control} name="code" label="Code" kind="code" grow />
          <FormField
            control={control}
            name="defaultQty"
            label="Default quantity"
            kind="decimal"
            schema={f.positiveQuantity}
            grow
          />
        </Row>
        <SwitchRow label="Taxable" value={taxable} onChange={(value) => setValue('taxable', value, EDITED)} />
      </Card>
      <AddOnsCard itemId={opened.id} ids={addOnIds} onChange={(ids) => setValue('addOnIds', ids, EDITED)} />
    </FormScreen>
  );
}
