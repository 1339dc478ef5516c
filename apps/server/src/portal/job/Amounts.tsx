import type { StatementRow } from '@crm/domain/invoices/labels';
import { formatMoney } from '@crm/domain/money';

/** Labelled amounts, and under them the one that matters. */
export function Amounts({ rows, total }: { rows: readonly StatementRow[]; total?: StatementRow }) {
  return (
    <dl class="facts">
      {[...rows, ...(total ? [total] : [])].map((row, index) => (
        <div key={index} class={row === total ? 'total' : undefined}>
          <dt>{row.label}</dt>
          <dd>{formatMoney(row.amount)}</dd>
        </div>
      ))}
    </dl>
  );
}
