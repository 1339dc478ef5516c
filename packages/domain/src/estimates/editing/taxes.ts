import type { EstimateContent, Line, Tax } from '../content';
import { mapLines } from './lines';

/** How a line is taxed when it bears just these of the estimate's taxes. */
export function bearing(names: string[], taxes: readonly Tax[]): Pick<Line, 'taxable' | 'taxNames'> {
  const isPartial = names.length > 0 && names.length < taxes.length;
  return { taxable: names.length > 0, taxNames: isPartial ? names : null };
}

/** Lines name their taxes, so they follow a tax that is renamed in place and forget one that is removed. */
export function setTaxes(content: EstimateContent, taxes: Tax[]): EstimateContent {
  const nameNow = (name: string): string[] => {
    if (taxes.some((tax) => tax.name === name)) return [name];
    const index = content.taxes.findIndex((tax) => tax.name === name);
    const successor = taxes.length === content.taxes.length ? taxes[index] : undefined;
    return successor ? [successor.name] : [];
  };
  return mapLines({ ...content, taxes }, (line) => {
    if (!line.taxNames) return line;
    const taxNames = [...new Set(line.taxNames.flatMap(nameNow))];
    return taxNames.length > 0 ? { ...line, taxNames } : { ...line, taxable: false, taxNames: null };
  });
}
