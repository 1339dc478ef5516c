import { KIT_GLYPH } from '@crm/domain/pricebook/look';
import type { Bundle, BundlePart } from '@crm/domain/pricebook/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { Card } from '@/components/Card';
import { changedFields } from '@/components/changed-fields';
import { FormField } from '@/components/FormField';
import { Row } from '@/components/Row';
import { getCatalogue } from '../../hooks/useCatalogue';
import { useSaveBundle } from '../../hooks/useSaveBundle';
import { bundleForm } from '../../models/bundle-form';
import { kindNames } from '../../models/captions';
import { CategoryField } from './CategoryField';
import { FormScreen } from './FormScreen';
import { GlyphButton } from './GlyphButton';
import { PartsCard } from './PartsCard';

const schema = bundleForm(getCatalogue);
const examples = { levels: 'Gas water heater', kit: 'Standard install' };
const EDITED = { shouldDirty: true };

interface BundleFormProps {
  bundle: Bundle;
  isNew: boolean;
  onDone?: () => void;
}

export function BundleForm({ bundle, isNew, onDone }: BundleFormProps) {
  const saveBundle = useSaveBundle();
  const [opened] = useState(bundle);
  const { id, kind } = opened;
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...opened, description: opened.description ?? '' },
  });
  const { control, setValue } = form;
  const [name, category, icon] = useWatch({ control, name: ['name', 'category', 'icon'] });
  const parts = useController({ control, name: 'parts' });

  const save = (fields: z.output<typeof schema>) =>
    saveBundle(id, isNew ? fields : { ...changedFields(opened, fields), kind });

  function changeParts(next: BundlePart[]) {
    parts.field.onChange(next);
    // A new set or kit belongs with its parts until it is given a category of its own.
    if (isNew && category === null)
      setValue('category', getCatalogue().byId.get(next[0]?.id ?? '')?.category ?? null);
  }

  return (
    <FormScreen
      title={`${isNew ? 'New' : 'Edit'} ${kindNames[kind]}`}
      form={form}
      onSave={save}
      onDone={onDone}
    >
      <Card>
        <Row align="flex-start" gap="md">
          <GlyphButton
            thing={{ name, category, icon: icon ?? (kind === 'kit' ? KIT_GLYPH : null) }}
            onChange={(glyph) => setValue('icon', glyph, EDITED)}
          />
          <FormField control={control} name="name" label="Name" placeholder={examples[kind]} required grow />
        </Row>
      </Card>
      <PartsCard
        bundle={{ ...opened, parts: parts.field.value }}
        error={parts.fieldState.error?.message}
        onChange={changeParts}
      />
      <Card title="Details">
        <CategoryField value={category} onChange={(path) => setValue('category', path, EDITED)} />
        <FormField
          control={control}
          name="description"
          label="Description"
          hint="Shown in the pricebook. On an estimate, each item brings its own."
          multiline
        />
      </Card>
    </FormScreen>
  );
}
