import { blankContent } from '@crm/domain/estimates/content';
import type { Line, Tax } from '@crm/domain/estimates/content';
import { applyEdit } from '@crm/domain/estimates/editing/edits';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Row';
import { newId } from '@/offline/ids';
import { PickerSheet } from '../../picker/PickerSheet';
import { addTypedLine, EVERY_OPTION } from '../../picker/picking';
import { tryEdit } from '../editing';
import type { Dispatch } from '../editing';
import { LineRows } from '../lines/LineRows';
import { LineSheet } from '../lines/LineSheet';

const OPTION_ID = 'only';

interface LineListEditorProps {
  lines: Line[];
  onChange: (lines: Line[]) => void;
  taxes: Tax[];
  readOnly?: boolean;
}

/** The estimate editor's lines, picker and line sheet over one plain list, such as a change order's. */
export function LineListEditor({ lines, onChange, taxes, readOnly }: LineListEditorProps) {
  const [picking, setPicking] = useState(false);
  const [to, setTo] = useState(EVERY_OPTION);
  const [lineId, setLineId] = useState<string | null>(null);
  const content = { ...blankContent, taxes, options: [{ id: OPTION_ID, label: '', lines, addOns: [] }] };
  const dispatch: Dispatch = (edit) =>
    tryEdit(() => onChange(applyEdit(content, edit, newId).options[0]?.lines ?? []));
  const editing = { content, dispatch, tiers: false };
  const lineSheet = lineId && (
    <LineSheet {...editing} lineId={lineId} optionId={OPTION_ID} onShow={setLineId} />
  );

  return (
    <Card flush>
      <LineRows content={content} lines={lines} list="lines" onOpen={readOnly ? undefined : setLineId} />
      {!readOnly && (
        <>
          {lines.length > 0 && <Divider />}
          <Row wrap gap="none">
            <Button
              grow
              variant="ghost"
              icon="plus"
              label="Add from pricebook"
              onPress={() => setPicking(true)}
            />
            <Button
              grow
              variant="ghost"
              icon="pencil-plus-outline"
              label="Type a line"
              onPress={() => setLineId(addTypedLine(dispatch, '', to))}
            />
          </Row>
        </>
      )}
      {picking ? (
        <PickerSheet
          {...editing}
          to={to}
          onChangeDestination={setTo}
          onOpenLine={setLineId}
          onClose={() => setPicking(false)}
        >
          {lineSheet}
        </PickerSheet>
      ) : (
        lineSheet
      )}
    </Card>
  );
}
