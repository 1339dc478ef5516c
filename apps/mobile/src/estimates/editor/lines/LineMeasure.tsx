import { following } from '@crm/domain/estimates/editing/measures';
import type { Measured } from '@crm/domain/estimates/editing/measures';
import * as f from '@crm/domain/fields';
import { useState } from 'react';
import { DecimalField } from '@/components/DecimalField';
import { FieldFrame } from '@/components/FieldFrame';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { describeMeasure, MeasureSheet } from '../sheets/MeasureSheet';
import type { LineFieldsProps } from './LinePriceFields';

/** Lets a line take its quantity from a measurement, with waste, coverage and rounding. */
export function LineMeasure({ line, content, dispatch }: LineFieldsProps) {
  const [adding, setAdding] = useState(false);
  const { id: lineId, measured } = line;
  const measure = content.measures.find(({ id }) => id === measured?.measureId);
  const follow = (next: Measured | null, field?: string) =>
    dispatch({ type: 'followMeasure', lineId, measured: next }, field && `${lineId} ${field}`);

  return (
    <Stack gap="sm">
      <FieldFrame label="Quantity from a measurement">
        <Row wrap style={{ rowGap: 0 }}>
          {content.measures.map((other) => (
            <Pill
              key={other.id}
              role="checkbox"
              label={other.name}
              detail={describeMeasure(other)}
              aria-checked={other === measure}
              filled={other === measure}
              onPress={() => follow(other === measure ? null : following(line, other.id))}
            />
          ))}
          <Pill icon="ruler" label="New measurement" onPress={() => setAdding(true)} />
        </Row>
      </FieldFrame>
      {measure && measured && (
        <>
          <Row align="flex-start">
            <DecimalField
              grow
              label="Waste"
              suffix="%"
              placeholder="0"
              schema={f.percent}
              value={measured.wastePercent}
              onChange={(wastePercent) => follow({ ...measured, wastePercent }, 'waste')}
            />
            <DecimalField
              grow
              label="Coverage"
              placeholder="1"
              hint={
                measure.unit === line.unit
                  ? undefined
                  : `${measure.unit || 'Amount'} for each ${line.unit || 'unit'}`
              }
              schema={f.positiveQuantity}
              value={measured.coverage}
              onChange={(coverage) => follow({ ...measured, coverage }, 'coverage')}
            />
          </Row>
          <SwitchRow
            label="Round up to a whole number"
            value={measured.roundUp}
            onChange={(roundUp) => follow({ ...measured, roundUp })}
          />
          <Text variant="label" color="brandText">
            {describeMeasure(measure)}
            {measured.wastePercent ? ` + ${measured.wastePercent}%` : ''}
            {measured.coverage ? ` ÷ ${measured.coverage}` : ''} → {line.qty} {line.unit}
          </Text>
        </>
      )}
      {adding && <MeasureSheet {...{ content, dispatch }} forLine={line} onClose={() => setAdding(false)} />}
    </Stack>
  );
}
