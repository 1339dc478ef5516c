// Lines that take their quantity from a named measurement.
import Big from 'big.js';
import type { Decimal } from '../../money';
import type { EstimateContent, Line, Measure } from '../content';
import { mapLines, patched } from './lines';
import { checkedQuantity } from './refusal';

export type Measured = NonNullable<Line['measured']>;

/** A line that changes measures keeps its waste, coverage and rounding. */
export const following = (line: Line, measureId: string): Measured => ({
  roundUp: false,
  ...line.measured,
  measureId,
});

/** 416 sq ft + 10%, at 350 a gallon, rounded up: 2. */
export function measuredQuantity(value: Decimal, { wastePercent, coverage, roundUp }: Measured): Decimal {
  const withWaste = new Big(value).times(new Big(wastePercent ?? 0).plus(100)).times('0.01');
  const units = withWaste.div(coverage ?? 1);
  return checkedQuantity(roundUp ? units.round(0, Big.roundUp) : units);
}

/** Adds or changes a measure, and updates the lines that follow it in every option. */
export function putMeasure(content: EstimateContent, measure: Measure): EstimateContent {
  const measures = content.measures.some(({ id }) => id === measure.id)
    ? content.measures.map((other) => (other.id === measure.id ? measure : other))
    : [...content.measures, measure];
  return mapLines({ ...content, measures }, (line) =>
    line.measured?.measureId === measure.id
      ? patched(line, { qty: measuredQuantity(measure.value, line.measured) })
      : line,
  );
}

/** Its lines keep the quantities they have. */
export function removeMeasure(content: EstimateContent, measureId: string): EstimateContent {
  const measures = content.measures.filter(({ id }) => id !== measureId);
  return mapLines({ ...content, measures }, (line) =>
    line.measured?.measureId === measureId ? { ...line, measured: null } : line,
  );
}
