import * as f from '@crm/domain/fields';
import { DecimalField, type DecimalFieldProps } from './DecimalField';

/** Takes a unit price, with up to four decimals; pass `schema={f.amount}` for whole cents. */
export function MoneyField({ schema = f.unitPrice, ...props }: DecimalFieldProps) {
  return <DecimalField prefix="$" schema={schema} {...props} />;
}
