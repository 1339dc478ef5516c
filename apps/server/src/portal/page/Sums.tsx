import type { PricedChoice } from '@crm/domain/estimates/client-choice';
import type { ClientOption } from '@crm/domain/estimates/client-view';
import { totalRows, triggerLabels } from '@crm/domain/estimates/client-wording';
import { formatMoney, isZero } from '@crm/domain/money';

interface Props {
  option: ClientOption;
  priced: PricedChoice;
  currency: string;
}

export function Sums({ option, priced, currency }: Props) {
  const bills = priced.bills.filter(({ total }) => !isZero(total));
  return (
    <div class="card stack">
      <dl class="facts">
        {totalRows(option, priced).map(([label, amount]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{amount}</dd>
          </div>
        ))}
        <div class="total">
          <dt>Total ({currency})</dt>
          <dd>{formatMoney(priced.total)}</dd>
        </div>
      </dl>
      {bills.length > 0 && <h3>How you pay</h3>}
      <ol class="payments">
        {bills.map(({ milestoneId, name, trigger, total }) => (
          <li key={milestoneId} class="spread">
            <span class="words">
              {name || 'Payment'}
              <span class="muted">{triggerLabels[trigger]}</span>
            </span>
            <span class="amount">{formatMoney(total)}</span>
          </li>
        ))}
      </ol>
    </div>
  );
}
