import type { Line } from '@crm/domain/estimates/content';
import { distinctLines, findLine, sectionOf, slotOf } from '@crm/domain/estimates/editing/lines';
import { sectionNames } from '@crm/domain/estimates/editing/sections';
import { lineAmount } from '@crm/domain/estimates/pricing';
import { limits } from '@crm/domain/limits';
import { formatMoney, isZero } from '@crm/domain/money';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { choose } from '@/components/dialog';
import { Divider } from '@/components/Divider';
import { Field } from '@/components/Field';
import { FieldFrame } from '@/components/FieldFrame';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { SplitRow } from '@/components/SplitRow';
import { Stack } from '@/components/Stack';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { EditedPhotos } from '../components/EditedPhotos';
import { SectionChooser } from '../components/SectionChooser';
import { lineName } from '../editing';
import type { Editing } from '../editing';
import { LineMeasure } from './LineMeasure';
import { LineOptions } from './LineOptions';
import { LinePriceFields } from './LinePriceFields';
import { LineTaxes } from './LineTaxes';
import { SaveToPricebook } from './SaveToPricebook';

const isUntouched = (line: Line) =>
  line.name === '' && isZero(line.unitPrice) && !line.description && !line.photoKeys?.length;

interface LineSheetProps extends Editing {
  lineId: string;
  optionId: string;
  /** False for a plain list of lines, which has no options, add-ons, measurements or photos. */
  tiers: boolean;
  /** Shows another line in this one's place, or closes the sheet. */
  onShow: (lineId: string | null) => void;
  onRemoved?: (name: string) => void;
}

/** Everything about one line. Changes apply as they are made. */
export function LineSheet({ lineId, optionId, tiers, onShow, onRemoved, content, dispatch }: LineSheetProps) {
  const found = findLine(content, lineId);
  const [first] = useState(found?.line);
  if (!found) return null;
  const { line, list } = found;
  const fields = { line, content, dispatch };
  const isAddOn = list === 'addOns';

  function close() {
    if (isUntouched(line)) dispatch({ type: 'removeLine', lineId });
    else if (tiers && !isAddOn && first?.name === '' && content.title === '')
      dispatch({ type: 'setDetails', patch: { title: line.name.trim() } });
    onShow(null);
  }

  async function remove() {
    const hasOtherLevels = distinctLines(content).some(
      (other) => other.id !== lineId && slotOf(other) === slotOf(line),
    );
    const options = [
      { value: 'all', label: 'Remove every level', variant: 'danger' },
      { value: 'one', label: 'Remove only this level', variant: 'secondary' },
    ] as const;
    const scope = hasOtherLevels
      ? await choose({ title: 'Other options hold other levels of this', options })
      : 'one';
    if (scope === null) return;
    dispatch({ type: 'removeLine', lineId, allLevels: scope === 'all' });
    onShow(null);
    onRemoved?.(lineName(line));
  }

  return (
    <Sheet
      tall
      title={isAddOn ? 'Add-on' : 'Line'}
      onClose={close}
      footer={
        <SplitRow>
          <Stack grow gap="none">
            <Text variant="caption" color="muted">
              Amount
            </Text>
            <Text variant="total">{formatMoney(lineAmount(line))}</Text>
          </Stack>
          <Row>
            <IconButton
              variant="secondary"
              icon="trash-can-outline"
              color="dangerText"
              label="Remove line"
              onPress={remove}
            />
            <Button label="Done" style={{ minWidth: 104 }} onPress={close} />
          </Row>
        </SplitRow>
      }
    >
      <Field
        required
        label="Name"
        autoFocus={first?.name === ''}
        maxLength={limits.nameLength}
        value={line.name}
        onChangeText={(name) => dispatch({ type: 'updateLine', lineId, patch: { name } }, `${lineId} name`)}
      />
      <LinePriceFields {...fields} startOnPrice={Boolean(first?.name && isZero(first.unitPrice))} />
      <SaveToPricebook {...fields} />
      {tiers && <LineMeasure {...fields} />}
      <LineOptions {...fields} optionId={optionId} onReplace={onShow} />
      <Field
        multiline
        label="Description"
        placeholder="What the client should know about it"
        maxLength={limits.textLength}
        value={line.description ?? ''}
        onChangeText={(typed) =>
          dispatch(
            { type: 'updateLine', lineId, patch: { description: typed || null } },
            `${lineId} description`,
          )
        }
      />
      <Divider />
      {tiers && (
        <SwitchRow
          label="Optional add-on"
          hint="The client ticks it to include it"
          value={isAddOn}
          onChange={(on) => dispatch({ type: 'moveToList', lineId, list: on ? 'addOns' : 'lines' })}
        />
      )}
      <LineTaxes {...fields} />
      {tiers && (
        <>
          <Divider />
          <SectionChooser
            names={sectionNames(content)}
            value={sectionOf(line)}
            onChange={(section) => dispatch({ type: 'setLineSection', lineId, section })}
          />
          <FieldFrame label="Photos">
            <EditedPhotos
              {...{ content, dispatch }}
              photoKeys={line.photoKeys}
              place={(photoKeys) => ({ type: 'updateLine', lineId, patch: { photoKeys } })}
            />
          </FieldFrame>
        </>
      )}
    </Sheet>
  );
}
