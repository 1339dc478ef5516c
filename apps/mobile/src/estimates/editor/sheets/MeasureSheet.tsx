import type { Measure } from '@crm/domain/estimates/content';
import { readQuantity } from '@crm/domain/estimates/quantity-expression';
import { limits } from '@crm/domain/limits';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Pills } from '@/components/Pills';
import { Sheet } from '@/components/Sheet';
import { confirmDiscard } from '@/components/useUnsavedGuard';
import { newId } from '@/offline/ids';
import { SumField } from '../lines/QuantityField';

const commonUnits = ['sq ft', 'ft', 'squares', 'cu yd', 'm²', 'm', 'each'];

export const describeMeasure = ({ value, unit }: Measure): string => `${value} ${unit ?? ''}`.trim();

interface MeasureSheetProps {
  /** Left out for a new one. */
  measure?: Measure;
  onSave: (measure: Measure) => void;
  onClose: () => void;
}

export function MeasureSheet({ measure, onSave, onClose }: MeasureSheetProps) {
  const initial = {
    name: measure?.name ?? '',
    formula: measure?.formula ?? '',
    unit: measure?.unit ?? 'sq ft',
  };
  const [form, setForm] = useState(initial);
  const [tried, setTried] = useState(false);
  const name = form.name.trim();

  function save() {
    const { value } = readQuantity(form.formula);
    setTried(true);
    if (name === '' || value === undefined) return;
    onSave({ ...form, id: measure?.id ?? newId(), name, value });
    onClose();
  }

  async function close() {
    const isUnchanged = form.name === initial.name && form.formula === initial.formula;
    if (isUnchanged || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={measure ? 'Measurement' : 'New measurement'}
      onClose={close}
      footer={<Button label="Save measurement" onPress={save} />}
    >
      <Field
        required
        label="What you measured"
        placeholder="Walls"
        autoFocus={!measure}
        maxLength={limits.nameLength}
        value={form.name}
        error={tried && name === '' ? 'Name the measurement' : null}
        onChangeText={(typed) => setForm({ ...form, name: typed })}
      />
      <SumField
        required
        label="Size"
        placeholder="2 × (12 + 14) × 8"
        hint="A number or a sum. Fractions, feet and inches work too."
        strict={tried}
        value={form.formula}
        onChangeText={(formula) => setForm({ ...form, formula })}
        onSubmitEditing={save}
      />
      <Pills
        wrap
        label="Unit"
        options={[...new Set([...commonUnits, form.unit])].map((unit) => ({ value: unit, label: unit }))}
        value={form.unit}
        onChange={(unit) => setForm({ ...form, unit })}
      />
    </Sheet>
  );
}
