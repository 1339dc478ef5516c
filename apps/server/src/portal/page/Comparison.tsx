import type { ClientLine, ClientOption } from '@crm/domain/estimates/client-view';
import { cellText } from '@crm/domain/estimates/client-wording';
import { compareOptions } from '@crm/domain/estimates/compare';
import type { ComparisonRow } from '@crm/domain/estimates/compare';
import { formatMoney } from '@crm/domain/money';
import { useMemo } from 'preact/hooks';

const Sign = ({ symbol, meaning }: { symbol: string; meaning: string }) => (
  <span class={symbol === '✓' ? 'brand' : 'muted'} role="img" aria-label={meaning}>
    {symbol}
  </span>
);

function cellOf(row: ComparisonRow<ClientLine>, line: ClientLine | null) {
  if (!line) return <Sign symbol="—" meaning="Not included" />;
  return cellText(row, line) ?? <Sign symbol="✓" meaning="Included" />;
}

export function Comparison({ options, chosen }: { options: ClientOption[]; chosen: ClientOption }) {
  const { different, shared } = useMemo(() => compareOptions(options), [options]);
  const columnClass = (column: number) => (options[column] === chosen ? 'chosen' : undefined);
  return (
    <details class="card comparison">
      <summary>Compare side by side</summary>
      <table>
        <thead>
          <tr>
            {options.map(({ id, label, totals }, column) => (
              <th key={id} scope="col" class={columnClass(column)}>
                {label}
                <span class="brand">{formatMoney(totals.total)}</span>
              </th>
            ))}
          </tr>
        </thead>
        {[...different, ...shared].map((row) => (
          <tbody key={row.key}>
            <tr>
              <th scope="rowgroup" colSpan={options.length}>
                {row.name ?? 'What differs'}
              </th>
            </tr>
            <tr>
              {row.cells.map((line, column) => (
                <td key={column} class={columnClass(column)}>
                  {cellOf(row, line)}
                </td>
              ))}
            </tr>
          </tbody>
        ))}
      </table>
    </details>
  );
}
