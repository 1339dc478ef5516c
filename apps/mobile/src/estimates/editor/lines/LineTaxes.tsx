import { bearing } from '@crm/domain/estimates/editing/taxes';
import { bearsTax } from '@crm/domain/estimates/pricing';
import { SwitchRow } from '@/components/SwitchRow';
import { describeTaxes } from '../components/TaxesEditor';
import type { LineFieldsProps } from './LinePriceFields';

export function LineTaxes({ line, content: { taxes }, dispatch }: LineFieldsProps) {
  const lineId = line.id;
  if (taxes.length < 2) {
    const taxable = taxes[0] ? bearsTax(line, taxes[0]) : line.taxable;
    return (
      <SwitchRow
        label="Taxable"
        hint={describeTaxes(taxes)}
        value={taxable}
        onChange={() =>
          dispatch({ type: 'updateLine', lineId, patch: { taxable: !taxable, taxNames: null } })
        }
      />
    );
  }
  return taxes.map((tax) => (
    <SwitchRow
      key={tax.name}
      label={`Charge ${describeTaxes([tax])}`}
      value={bearsTax(line, tax)}
      onChange={(on) => {
        const names = taxes
          .filter((other) => (other === tax ? on : bearsTax(line, other)))
          .map(({ name }) => name);
        dispatch({ type: 'updateLine', lineId, patch: bearing(names, taxes) });
      }}
    />
  ));
}
