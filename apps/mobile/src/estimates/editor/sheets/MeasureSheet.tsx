import type { Line, Measure } from '@crm/domain/estimates/content';
import type { Edit } from '@crm/domain/estimates/editing/edits';
import { slotLines, slotOf } from '@crm/domain/estimates/editing/lines';
import { following } from '@crm/domain/estimates/editing/measures';
import { readQuantity } from '@crm/domain/estimates/quantity-expression';
import { joinFacts } from '@crm/domain/join-facts';
import { limits } from '@crm/domain/limits';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { Field } from '@/components/Field';
import { FieldFrame } from '@/components/FieldFrame';
import { Pills } from '@/components/Pills';
import { Sheet } from '@/components/Sheet';
import { confirmDiscard } from '@/components/useUnsavedGuard';
import { newId } from '@/offline/ids';
import { lineName } from '../editing';
import type { Editing } from '../editing';
import { SumField } from '../lines/QuantityField';

const commonUnits = ['sq ft', 'ft', 'square', 'cu yd', 'm²', 'm'];

export const describeMeasure = ({ value, unit }: Measure): string => `${value} ${unit ?? ''}`.trim();

interface MeasureSheetProps extends Editing {
  /** Left out for a new one. */
  measure?: Measure;
  /** The line that a new one is for. */
  forLine?: Line;
  onClose: () => void;
}

/** A measurement, and the lines that follow it. */
export function MeasureSheet({ content, dispatch, measure, forLine, onClose }: MeasureSheetProps) {
  const lines = slotLines(content);
  const likelyUnit = [forLine, ...lines]
    .map((line) => line?.unit)
    .find((unit) => unit && commonUnits.includes(unit));
  const initial = {
    name: measure?.name ?? '',
    formula: measure?.formula ?? '',
    unit: measure?.unit ?? likelyUnit ?? 'sq ft',
  };
  const [form, setForm] = useState(initial);
  const [ticks, setTicks] = useState<Record<string, boolean>>(forLine ? { [slotOf(forLine)]: true } : {});
  const [tried, setTried] = useState(false);
  const name = form.name.trim();
  const follows = (line: Line) => measure !== undefined && line.measured?.measureId === measure.id;
  const isTicked = (line: Line) => ticks[slotOf(line)] ?? follows(line);

  function save() {
    const { value } = readQuantity(form.formula);
    setTried(true);
    if (name === '' || value === undefined) return;
    const id = measure?.id ?? newId();
    const link = (line: Line, linked: boolean): Edit => ({
      type: 'followMeasure',
      lineId: line.id,
      measured: linked ? following(line, id) : null,
    });
    const edits: Edit[] = [
      // Lines that leave go first, so that they keep the quantity they had.
      ...lines.filter((line) => follows(line) && !isTicked(line)).map((line) => link(line, false)),
      { type: 'putMeasure', measure: { ...form, id, name, value } },
      ...lines.filter((line) => !follows(line) && isTicked(line)).map((line) => link(line, true)),
    ];
    dispatch({ type: 'together', edits });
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
      />
      <Pills
        label="Unit"
        options={[...new Set([...commonUnits, form.unit])].map((unit) => ({ value: unit, label: unit }))}
        value={form.unit}
        onChange={(unit) => setForm({ ...form, unit })}
      />
      {lines.length > 0 && (
        <FieldFrame
          label="Lines that take their quantity from it"
          hint="Waste and coverage are set on each line."
        >
          <View>
            {lines.map((line) => (
              <Checkbox
                key={line.id}
                label={lineName(line)}
                hint={joinFacts(
                  `${line.qty} ${line.unit ?? ''}`.trim(),
                  line.section,
                  line.level && 'every level',
                )}
                value={isTicked(line)}
                onChange={(ticked) => setTicks({ ...ticks, [slotOf(line)]: ticked })}
              />
            ))}
          </View>
        </FieldFrame>
      )}
    </Sheet>
  );
}
