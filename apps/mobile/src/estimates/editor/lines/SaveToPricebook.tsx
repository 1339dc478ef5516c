import { limits } from '@crm/domain/limits';
import { compare } from '@crm/domain/money';
import { useState } from 'react';
import { useCan } from '@/authorization/useCan';
import { attempt } from '@/components/attempt';
import { Button } from '@/components/Button';
import { newId } from '@/offline/ids';
import { useCatalogue } from '@/pricebook/hooks/useCatalogue';
import { useSaveItem } from '@/pricebook/hooks/useSaveItem';
import type { LineFieldsProps } from './LinePriceFields';

/** Puts a typed line in the pricebook, or a changed price back on its item. */
export function SaveToPricebook({ line, dispatch }: LineFieldsProps) {
  const saveItem = useSaveItem();
  const [saving, setSaving] = useState(false);
  const entry = useCatalogue().byId.get(line.pricebookItemId ?? '');
  const item = entry?.kind === 'item' ? entry.item : undefined;
  const isAsInBook = item !== undefined && compare(item.price, line.unitPrice) === 0;
  if (!useCan('pricebook.edit') || isAsInBook || line.name.trim() === '') return null;

  async function save() {
    const { name, description, unit, taxable, unitPrice: price, unitCost: cost } = line;
    const photoKeys = line.photoKeys?.slice(0, limits.photosPerItem);
    const input = item ? { price } : { name, description, unit, taxable, price, cost, photoKeys };
    setSaving(true);
    await attempt(async () => {
      const { id } = await saveItem(item?.id ?? newId(), input);
      dispatch({ type: 'updateLine', lineId: line.id, patch: { pricebookItemId: id, bookPrice: price } });
    }, 'Saved to the pricebook');
    setSaving(false);
  }

  return (
    <Button
      size="small"
      variant="soft"
      icon="book-plus-outline"
      label={item ? 'Use this price in the pricebook' : 'Save to pricebook'}
      loading={saving}
      onPress={save}
    />
  );
}
