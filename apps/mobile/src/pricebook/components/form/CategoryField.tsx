import { categoryLabel } from '@crm/domain/pricebook/categories';
import { useState } from 'react';
import { PickerBox } from '@/components/PickerBox';
import { NO_CATEGORY } from '../../models/grid-rows';
import { CategorySheet } from '../CategorySheet';

export function CategoryField({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (category: string | null) => void;
}) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox
        label="Category"
        shown={value ? categoryLabel(value) : undefined}
        placeholder={NO_CATEGORY}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <CategorySheet title="Category" value={value} onChoose={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
